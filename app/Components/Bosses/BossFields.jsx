import { ABILITIES } from '../../rules/abilities';
import { copiedCr } from '../../rules/boss';
import { estimateCr } from '../../rules/boss/challenge';
import { toggledIn } from '../../rules/lists';
import terms from '../../rules/terms.json';
import { signed } from '../../rules/text';
import { ratedFigures } from '../../services/kinds/boss';
import { Chip, Chips, Field, FieldError, Inline, Later, NumberField, SectionHeader } from '../Kit';
import { CrPanel } from './CrPanel';
import { EntryFields } from './EntryFields';
import { OffenceProposal } from './OffenceProposal';

const DEFENCE = [
  { path: 'ac', label: 'AC' },
  { path: 'hp', label: 'HP' },
  { path: 'dpr', label: 'Damage per round', grow: 2 },
];
const OFFENCE = [
  { path: 'attackBonus', label: 'Attack bonus', signed: true },
  { path: 'saveDc', label: 'Save DC' },
];
const initiative = (extra) => [
  {
    path: 'initBonus',
    label: 'Initiative bonus',
    signed: true,
    placeholder: extra ? `As Dexterity ${signed(extra)}` : 'As Dexterity',
  },
];
const LEGENDARY = [
  { path: 'legendaryUses', label: 'Legendary actions a round', placeholder: '3', grow: 2 },
  { path: 'legendaryUsesInLair', label: 'In its lair' },
];
const SCORES = ABILITIES.map((key) => ({ path: `abilities.${key}`, label: key.toUpperCase() }));
const LINES = [
  ['size', 'Size'],
  ['type', 'Type'],
  ['subtype', 'Tags', 'Such as goblinoid'],
  ['alignment', 'Alignment'],
  ['acNote', 'AC note', 'Such as natural armor'],
  ['hpDice', 'Hit dice', 'Such as 12d10 + 48'],
  ['speed', 'Speed'],
  ['saves', 'Saves', 'Such as Con +7, Wis +4'],
  ['skills', 'Skills'],
  ['senses', 'Senses'],
  ['languages', 'Languages'],
  ['gear', 'Gear'],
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
  { section: 'mythic', noun: 'mythic action' },
  { section: 'lair', noun: 'lair action' },
];

/** The least heights, which tell what is in the first screenful. */
const HEIGHTS = { aboveAbilities: 350, estimate: 135, abilities: 270 };
const LINES_ON_A_TABLET = 8;

const Numbers = ({ editor, fields }) => (
  <>
    <Inline top>
      {fields.map(({ path, ...look }) => (
        <NumberField key={path} grow quiet {...look} {...editor.field(path)} />
      ))}
    </Inline>
    {fields.map(({ path }) => {
      const { error } = editor.field(path);
      return error ? <FieldError key={path} error={error} /> : null;
    })}
  </>
);

function Habitats({ chosen, onChange }) {
  const flip = (habitat) => onChange(toggledIn(chosen, habitat).sort());
  return (
    <Chips>
      {[...new Set([...terms.habitats, ...chosen])].map((habitat) => (
        <Chip
          key={habitat}
          text={habitat}
          selected={chosen.includes(habitat)}
          onPress={() => flip(habitat)}
        />
      ))}
    </Chips>
  );
}

/** A boss's figures and text, with what the estimate needs first. */
export function BossFields({ editor }) {
  const { values, errors, setField } = editor;
  const figures = ratedFigures(values, errors);
  const estimate = estimateCr(figures);
  const abilitiesTop = HEIGHTS.aboveAbilities + (estimate ? HEIGHTS.estimate : 0);
  const drawLine = ([path, label, placeholder]) => (
    <Field key={path} label={label} placeholder={placeholder} {...editor.field(path)} />
  );
  return (
    <>
      <Numbers editor={editor} fields={DEFENCE} />
      <Numbers editor={editor} fields={OFFENCE} />
      <OffenceProposal values={values} figures={figures} onUse={editor.set} />
      <CrPanel
        estimate={estimate}
        copied={copiedCr({ ...figures, basedOn: values.basedOn })}
        basedOn={values.basedOn}
        override={values.crOverride}
        onChange={editor.set}
      />
      <Later top={abilitiesTop}>
        <SectionHeader title="Abilities" />
        <Numbers editor={editor} fields={SCORES.slice(0, 3)} />
        <Numbers editor={editor} fields={SCORES.slice(3)} />
        <Numbers editor={editor} fields={initiative(values.initExtra)} />
      </Later>
      <Later top={abilitiesTop + HEIGHTS.abilities}>
        <SectionHeader title="Details" />
        {LINES.slice(0, LINES_ON_A_TABLET).map(drawLine)}
      </Later>
      <Later>
        {LINES.slice(LINES_ON_A_TABLET).map(drawLine)}
        {SECTIONS.map((list) => (
          <EntryFields
            key={list.section}
            {...list}
            entries={values[list.section]}
            errors={editor.valid ? undefined : errors}
            handlersOf={editor.handlersOf}
            editList={editor.editList}
            removeRow={editor.removeRow}
          />
        ))}
        <Numbers editor={editor} fields={LEGENDARY} />
        <SectionHeader title="Habitats" />
        <Habitats chosen={values.habitats} onChange={(habitats) => setField('habitats', habitats)} />
        <Field multiline label="Description" {...editor.field('description')} />
      </Later>
    </>
  );
}
