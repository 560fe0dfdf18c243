import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { ratingsOf } from '../../rules/group/difficulty';
import { CREATURE_TYPES } from '../../rules/group/suggest';
import { countedAs } from '../../rules/plural';
import terms from '../../rules/terms.json';
import { capitalised } from '../../rules/text';
import { assessGroup, suggestFor, withCreatures } from '../../services/groups';
import { Button, Chip, Chips, Inline, LiveText, SectionHeader, Segmented, Sheet, Toggle } from '../Kit';
import { DifficultyLine } from './DifficultyLine';

const isAlly = ({ ally }) => ally;

/** One of `options`, or with a second tap, none. */
function OneOrAny({ title, options, value, onChange }) {
  return (
    <>
      <SectionHeader title={title} count={value ? null : 'any'} />
      <Chips>
        {options.map((option) => (
          <Chip
            key={option}
            text={capitalised(option)}
            selected={option === value}
            onPress={() => onChange(option === value ? null : option)}
          />
        ))}
      </Chips>
    </>
  );
}

/**
 * Proposes foes that fill a group to a difficulty. It takes what GroupPicker does, once the bestiary has loaded,
 * and resolves to the group's new `lines` and a `name` for what was added.
 */
export function SuggestSheet({ lines, against, close }) {
  const app = useApp();
  const { edition, xp } = useDerived(() => assessGroup(app, lines, against));

  function propose(wanted) {
    const kept = wanted.keep
      ? lines
      : { entries: lines.entries.filter(isAlly), bosses: lines.bosses.filter(isAlly) };
    const found = suggestFor(app, assessGroup(app, kept, against), wanted);
    const name = found?.map(({ row, qty }) => countedAs(qty, row.name)).join(' and ');
    return { wanted, name, filled: found ? withCreatures(app, kept, found, edition) : lines };
  }

  const [{ wanted, name, filled }, setProposal] = useState(() =>
    propose({ rating: ratingsOf(edition)[1], habitat: null, type: null, keep: true }),
  );
  const assessment = useDerived(() => assessGroup(app, filled, against));
  const choice = (key) => ({
    value: wanted[key],
    onChange: (to) => setProposal(propose({ ...wanted, [key]: to })),
  });
  const hint =
    xp > 0 && wanted.keep ? 'Try a harder fight, or do not keep the foes.' : 'Try another habitat or type.';

  const footer = (
    <>
      <LiveText kind={name ? 'name' : 'body'} color={name ? 'gold' : 'muted'}>
        {name ?? `Nothing fits. ${hint}`}
      </LiveText>
      <DifficultyLine assessment={assessment} />
      <Inline>
        <Button large icon="dice-d20" title="Another" onPress={() => setProposal(propose(wanted))} />
        <Button
          large
          grow
          once
          tone="primary"
          title={wanted.keep ? 'Add them' : 'Use them'}
          disabled={!name}
          onPress={() => close({ lines: filled, name })}
        />
      </Inline>
    </>
  );

  return (
    <Sheet tall title="Suggest" close={close} footer={footer}>
      <Segmented
        label="Difficulty"
        options={ratingsOf(edition).map((value) => ({ value, title: capitalised(value) }))}
        {...choice('rating')}
      />
      {xp > 0 ? <Toggle label="Keep the foes that are in it" {...choice('keep')} /> : null}
      <OneOrAny title="Habitat" options={terms.habitats} {...choice('habitat')} />
      <OneOrAny title="Type" options={CREATURE_TYPES} {...choice('type')} />
    </Sheet>
  );
}
