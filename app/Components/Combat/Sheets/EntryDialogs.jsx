import { useState } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { checkEdit, checkManualEntry } from '../../../rules/combat/entryForms';
import { isCharacter, isEnemy } from '../../../rules/combat/fight';
import { addManualEntry } from '../../../store/fightActions';
import { Dialog, DialogButtons, Field, Inline, NumberField, Segmented, Toggle } from '../../Kit';

const SIDES = [
  { value: 'enemy', title: 'Enemy' },
  { value: 'ally', title: 'Ally' },
];

/** A name, a side, and `rows` of number fields. */
function EntryDialog({ title, confirm, initial, rows, validate, submit, close }) {
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const { value, errors } = validate(values);
  const field = (key) => ({
    value: values[key],
    onChangeText: (text) => setValues((all) => ({ ...all, [key]: text })),
    error: tried ? errors?.[key] : undefined,
  });

  function send() {
    setTried(true);
    if (!value) return;
    close();
    submit(value);
  }

  return (
    <Dialog
      title={title}
      close={close}
      footer={<DialogButtons close={close} title={confirm} onPress={send} />}
    >
      <Field
        label="Name"
        autoFocus={!initial.name}
        autoCapitalize="words"
        onSubmitEditing={send}
        {...field('name')}
      />
      <Segmented label="Side" options={SIDES} value={values.side} onChange={field('side').onChangeText} />
      {rows.map((row) => (
        <Inline top key={row[0].id}>
          {row.map(({ id, ...look }) => (
            <NumberField key={id} grow {...look} {...field(id)} />
          ))}
        </Inline>
      ))}
      {'character' in values && values.side === 'enemy' ? (
        <NumberField label="XP" placeholder="0" {...field('xp')} />
      ) : null}
      {'character' in values && values.side === 'ally' ? (
        <Toggle
          label="A character"
          detail="Makes death saves and shares the XP."
          value={values.character}
          onChange={field('character').onChangeText}
        />
      ) : null}
    </Dialog>
  );
}

const AC = { id: 'ac', label: 'AC' };
const OPTIONAL_HP = { id: 'maxHp', label: 'HP', placeholder: 'None' };

export function ManualEntryDialog({ close }) {
  const { run } = useFeedback();
  const initiative = [
    { id: 'initBonus', label: 'Initiative bonus', signed: true, placeholder: '0' },
    { id: 'initiative', label: 'Initiative', signed: true, placeholder: 'Roll' },
  ];
  return (
    <EntryDialog
      title="Manual entry"
      confirm="Add"
      initial={{
        name: '',
        side: 'enemy',
        ac: '',
        maxHp: '',
        initBonus: '',
        initiative: '',
        xp: '',
        character: false,
      }}
      rows={[[AC, OPTIONAL_HP], initiative]}
      validate={checkManualEntry}
      submit={(fields) => run(addManualEntry, fields)}
      close={close}
    />
  );
}

export function EditCombatantDialog({ combatant, close }) {
  const { act } = useFightActions();
  const { id, name, ac, hp, maxHp, noHp } = combatant;
  const points = noHp ? { maxHp: '' } : { hp: String(hp), maxHp: String(maxHp) };
  const typedIn = !combatant.sourceId && {
    xp: combatant.xp ? String(combatant.xp) : '',
    character: isCharacter(combatant),
  };
  return (
    <EntryDialog
      title="Edit combatant"
      confirm="Save"
      initial={{
        name,
        side: isEnemy(combatant) ? 'enemy' : 'ally',
        ac: ac ? String(ac) : '',
        ...points,
        ...typedIn,
      }}
      rows={[noHp ? [AC, OPTIONAL_HP] : [AC, { id: 'hp', label: 'HP' }, { id: 'maxHp', label: 'Max HP' }]]}
      validate={checkEdit}
      submit={(fields) => act({ type: 'editCombatant', id, fields })}
      close={close}
    />
  );
}
