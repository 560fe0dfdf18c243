import { useFeedback } from '../../hooks/useFeedback';
import { conditionNamed } from '../../rules/combat/conditions';
import { ENDS_WITH_FIGHT } from '../../rules/combat/effects/lasting';
import { conditionName } from '../../rules/combat/effects/schema';
import { CONDITIONS } from '../../rules/reference/conditionText';
import { parseOrThrow } from '../../rules/records/forms';
import { Refusal } from '../../rules/refusal';
import { Chip, Chips, Prompt, SectionHeader } from '../Kit';

const USUAL = CONDITIONS.filter((name) => !ENDS_WITH_FIGHT.includes(name));

/** A character's lasting conditions. One of those `stored` can be switched off and on again. */
export function LastingChoice({ stored, value, onChange }) {
  const { open } = useFeedback();
  const names = [...new Set([...USUAL, ...[...stored, ...value].map(({ name }) => name)])];
  const without = (name) => value.filter((each) => each.name !== name);
  const isOn = (name) => value.some((each) => each.name === name);
  const add = (name) =>
    onChange([...without(name), stored.find((each) => each.name === name) ?? { name, untilRest: false }]);

  function addTyped(text) {
    const name = conditionNamed(parseOrThrow(conditionName, text));
    if (ENDS_WITH_FIGHT.includes(name)) throw new Refusal(`Add ${name} in a fight.`);
    add(name);
  }

  return (
    <>
      <SectionHeader title="Lasting conditions" />
      <Chips>
        {names.map((name) => (
          <Chip
            key={name}
            text={name}
            color="arcane"
            selected={isOn(name)}
            onPress={() => (isOn(name) ? onChange(without(name)) : add(name))}
          />
        ))}
        <Chip
          text="Custom…"
          icon="pencil"
          once
          onPress={() =>
            open(Prompt, { title: 'Lasting condition', label: 'Condition', confirm: 'Add', submit: addTyped })
          }
        />
      </Chips>
    </>
  );
}
