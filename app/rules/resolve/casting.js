// A cast is a spell as one caster has it: `{ name, spell, caster, castLevel, counter, usesSlot, level, note }`.
// `spell` is undefined where the library lacks its text.
import { allSteps, textOnly } from '../actions/action';
import { usesLeft } from '../combat/counters';
import { formatDice } from '../dice';
import { readSpell } from '../spells/spellAction';
import { proficiencyBonus } from '../statblock/layout';
import { fold } from '../text';

const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** The spells of one of a creature's entries. */
export function castsOf(creature, { spellcasting }) {
  const { spells, dc, toHit, modifier, casterLevel } = spellcasting;
  return spells.map((listed) => ({
    ...listed,
    spell: creature.spells[listed.name],
    caster: { dc, toHit, modifier, casterLevel },
  }));
}

/** The entry in which a stat block prints its own text for a spell of its list, if it does. */
export const printedEntryOf = (creature, { name, usesSlot }) =>
  creature.actions.find(
    (action) => usesSlot && action.slotLevel && action.steps.length > 0 && fold(action.title) === fold(name),
  );

/** A character keeps count of their own slots, so any level is on offer. */
export const characterCast = (spell, casterLevel) => ({
  name: spell.name,
  spell,
  anyLevel: true,
  caster: { casterLevel },
});

/** A character's attack bonus and modifier follow from their DC and level. */
export function withDc(cast, dc) {
  const { casterLevel } = cast.caster;
  const modifier = dc && casterLevel ? dc - 8 - proficiencyBonus(String(casterLevel)) : null;
  return { ...cast, caster: { casterLevel, dc, toHit: dc ? dc - 8 : null, modifier } };
}

/** Whether a spell's action depends on how good its caster is. */
export const needsDc = (action) =>
  action.addsModifier ||
  allSteps([action, ...action.choices].flatMap(({ steps }) => steps)).some(({ kind }) =>
    ['attack', 'save'].includes(kind),
  );

/** The slots that a spell of `level` can be cast from, as `{ level, left, counter }`. */
export const slotsFor = (actor, level) =>
  actor.counters
    .filter((counter) => counter.kind === 'slot' && counter.level >= level)
    .map((counter) => ({ level: counter.level, left: usesLeft(counter), counter: counter.name }));

export const lowestSlot = (slots) => slots.find(({ left }) => left > 0) ?? slots[0];

/** Some lists give a spell's dice and not its level: "hellish rebuke (5d10)". */
function levelOfNote({ spell, caster, note }) {
  if (!/^\d+d\d+$/.test(note ?? '')) return {};
  const tries = spell.level
    ? LEVELS.map((castLevel) => ({ castLevel }))
    : [1, 5, 11, 17].map((casterLevel) => ({ casterLevel }));
  const deals = (levels) =>
    allSteps(readSpell(spell, { ...caster, ...levels }).steps).some(({ parts }) =>
      parts?.some(({ dice }) => formatDice(dice) === note),
    );
  return tries.find(deals) ?? {};
}

/** A cast as `{ action, levels, level, counter }`, at the `chosen` level if that is one of the `levels` on offer. */
export function readCast(cast, actor, chosen) {
  const { name, spell, caster, note } = cast;
  const least = spell?.level ?? cast.level;
  let levels = [];
  if (least > 0 && cast.usesSlot) levels = slotsFor(actor, least);
  if (least > 0 && cast.anyLevel && spell.higherLevel)
    levels = LEVELS.slice(least - 1).map((level) => ({ level }));
  const slot = levels.find(({ level }) => level === chosen) ?? lowestSlot(levels);
  const castLevel = slot?.level ?? cast.castLevel;
  const action = spell
    ? readSpell(spell, { ...caster, castLevel, ...levelOfNote(cast) })
    : {
        ...textOnly(name, ['The Library has no text for this spell.']),
        castLevel: castLevel ?? least ?? null,
      };
  return {
    action: note ? { ...action, unread: [`Its stat block adds: ${note}.`, ...action.unread] } : action,
    levels,
    level: slot?.level,
    counter: slot?.counter ?? cast.counter,
  };
}
