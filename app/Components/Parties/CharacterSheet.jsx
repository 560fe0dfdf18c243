import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { toggledIn } from '../../rules/lists';
import { characterValues, checkCharacterState } from '../../rules/party/characterForms';
import { DEADLY_EXHAUSTION } from '../../rules/combat/conditions';
import { CONDITIONS } from '../../rules/reference/conditionText';
import { DAMAGE_TYPES } from '../../rules/statblock/defences';
import { capitalised, readInteger } from '../../rules/text';
import { reportError } from '../../services/errors';
import { changeCharacter, editionOfParty } from '../../services/parties';
import {
  Button,
  Chip,
  Chips,
  Inline,
  Notice,
  NumberField,
  SectionHeader,
  Sheet,
  Stack,
  Stepper,
  Toggle,
  Txt,
} from '../Kit';
import { LastingChoice } from './LastingChoice';

function DefenceChoice({ title, word, options, value, onChange }) {
  return (
    <>
      <SectionHeader title={title} />
      <Chips>
        {options.map((name) => (
          <Chip
            key={name}
            text={capitalised(name)}
            label={`${word} to ${name}`}
            selected={value.includes(name)}
            onPress={() => onChange(toggledIn(value, name))}
          />
        ))}
      </Chips>
    </>
  );
}

/** A stored character's state and defences. Takes `{ character, campaignId }`. */
export function CharacterSheet({ character, campaignId, close }) {
  const app = useApp();
  const [values, setValues] = useState(() => characterValues(character));
  const [failure, setFailure] = useState(null);
  const edition = useDerived((app) => editionOfParty(app, character.partyId, campaignId));
  const { value, errors } = checkCharacterState(character, values, edition);
  const choice = (key) => ({
    value: values[key],
    onChange: (to) => setValues((all) => ({ ...all, [key]: to })),
  });
  const number = (key) => ({
    grow: true,
    value: values[key],
    onChangeText: choice(key).onChange,
    error: errors?.[key],
  });

  function save() {
    if (!value) return;
    changeCharacter(app, character.id, value).then(
      () => close(),
      (error) => setFailure(reportError(error, 'changing a character')),
    );
  }

  return (
    <Sheet
      title={character.name}
      close={close}
      pinned={failure && <Notice danger text={failure} />}
      footer={<Button large once tone="primary" title="Save" disabled={!value} onPress={save} />}
    >
      <Inline top>
        <NumberField label="Current HP" selectTextOnFocus onSubmitEditing={save} {...number('hp')} />
        <NumberField label="Temporary" name="Temporary HP" placeholder="0" {...number('tempHp')} />
        <NumberField label="Max for now" name="Max HP for now" selectTextOnFocus {...number('maxHp')} />
      </Inline>
      <Inline>
        <Stack grow>
          <Txt>Exhaustion</Txt>
        </Stack>
        <Stepper label="exhaustion" max={DEADLY_EXHAUSTION} {...choice('exhaustion')} />
      </Inline>
      {readInteger(values.hp) === 0 && !values.dead ? <Toggle label="Stable" {...choice('stable')} /> : null}
      <Toggle label="Dead" {...choice('dead')} />
      <LastingChoice stored={character.lasting} {...choice('lasting')} />
      <DefenceChoice title="Resistances" word="Resistant" options={DAMAGE_TYPES} {...choice('resistances')} />
      <DefenceChoice
        title="Immunities"
        word="Immune"
        options={[...DAMAGE_TYPES, ...CONDITIONS]}
        {...choice('immunities')}
      />
    </Sheet>
  );
}
