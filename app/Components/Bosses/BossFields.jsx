import { useMemo } from 'react';
import { ABILITIES } from '../../rules/abilities';
import { estimateCr } from '../../rules/challenge';
import { ratedFigures } from '../../services/kinds/boss';
import { Field, FieldError, Inline, Later, NumberField, SectionHeader } from '../Kit';
import { CrPanel } from './CrPanel';
import { EntryFields } from './EntryFields';

const DEFENCE = [
  { path: 'ac', label: 'AC' },
  { path: 'hp', label: 'HP' },
  { path: 'dpr', label: 'Damage per round', grow: 2 },
];
const OFFENCE = [
  { path: 'attackBonus', label: 'Attack bonus', signed: true },
  { path: 'saveDc', label: 'Save DC' },
];
const TURNS = [{ path: 'initBonus', label: 'Initiative bonus', signed: true, placeholder: 'As Dexterity' }];
const LEGENDARY = [{ path: 'legendaryUses', label: 'Legendary actions a round', placeholder: '3' }];
const SCORES = ABILITIES.map((key) => ({ path: `abilities.${key}`, label: key.toUpperCase() }));
const LINES = [
  ['size', 'Size'],
  ['type', 'Type'],
  ['alignment', 'Alignment'],
  ['speed', 'Speed'],
  ['saves', 'Saves', 'Such as Con +7, Wis +4'],
  ['skills', 'Skills'],
  ['senses', 'Senses'],
  ['languages', 'Languages'],
  ['resistances', 'Resistances', 'Damage types, such as cold, fire'],
  ['immunities', 'Immunities'],
  ['vulnerabilities', 'Vulnerabilities'],
  ['conditionImmunities', 'Condition immunities'],
];
const SECTIONS = [
  { section: 'traits', noun: 'trait' },
  { section: 'actions', noun: 'action', example: 'Such as +6 to hit, 2d10+4 slashing' },
  { section: 'bonusActions', noun: 'bonus action' },
  { section: 'reactions', noun: 'reaction' },
  { section: 'legendary', noun: 'legendary action' },
];

const Numbers = ({ editor, fields }) => (
  <>
    <Inline top>
      {fields.map(({ path, ...look }) => (
        <NumberField key={path} grow quiet {...look} {...editor.field(path)} />
      ))}
    </Inline>
    {fields.map(({ path }) => (
      <FieldError key={path} error={editor.field(path).error} />
    ))}
  </>
);

/** A boss's figures and text, with what the estimate needs first. */
export function BossFields({ editor }) {
  const { values, errors, setField } = editor;
  const { hp, ac, dpr, attackBonus, saveDc } = ratedFigures(values, errors);
  const panel = useMemo(
    () => (
      <CrPanel
        estimate={estimateCr({ hp, ac, dpr, attackBonus, saveDc })}
        override={values.crOverride}
        onOverride={(cr) => setField('crOverride', cr)}
      />
    ),
    [hp, ac, dpr, attackBonus, saveDc, values.crOverride, setField],
  );
  return (
    <>
      <Numbers editor={editor} fields={DEFENCE} />
      <Numbers editor={editor} fields={OFFENCE} />
      {panel}
      <Later>
        <SectionHeader title="Abilities" />
        <Numbers editor={editor} fields={SCORES.slice(0, 3)} />
        <Numbers editor={editor} fields={SCORES.slice(3)} />
        <Numbers editor={editor} fields={TURNS} />
        <SectionHeader title="Details" />
        {LINES.map(([path, label, placeholder]) => (
          <Field key={path} label={label} placeholder={placeholder} {...editor.field(path)} />
        ))}
        {SECTIONS.map((list) => (
          <EntryFields
            key={list.section}
            {...list}
            entries={values[list.section]}
            errors={editor.valid ? undefined : errors}
            setField={setField}
            editList={editor.editList}
            removeRow={editor.removeRow}
          />
        ))}
        <Numbers editor={editor} fields={LEGENDARY} />
      </Later>
    </>
  );
}
