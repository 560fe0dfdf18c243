// What a creature can do, sorted for its row and its menus, and the uses that come from no stat block entry.
import { textOnly } from '../actions/action';
import { counterNamed, usesLeft } from '../combat/counters';
import { counted, dotted } from '../text';

const isLegendary = ({ section }) => section === 'legendary' || section === 'mythic';
const isSpellList = ({ spellcasting, section, name }) =>
  spellcasting && (section === 'traits' || /^(?:innate )?spellcasting/i.test(name));
const doesSomething = ({ steps, choices, routines, spellcasting, counter, isHeading }) =>
  steps.length + choices.length + routines.length > 0 || spellcasting || (counter && !isHeading);

/** `{ main, others, spellLists, legendary, lair }`. `main` are the actions that a turn is likely to need. */
export function sortActions(creature) {
  const sorted = { main: [], others: [], spellLists: [], legendary: [], lair: [] };
  for (const action of creature?.actions ?? []) {
    const isMain = /^(?:actions|bonusActions)$/.test(action.section) && doesSomething(action);
    const list = isLegendary(action)
      ? 'legendary'
      : action.section === 'lair'
        ? 'lair'
        : isSpellList(action)
          ? 'spellLists'
          : isMain
            ? 'main'
            : 'others';
    sorted[list].push(action);
  }
  return sorted;
}

/** A mob attacks together. What is limited, or no attack, is left to the first member who still has it. */
export function actorsFor(members, action, counter = action.counter) {
  const attacks = action.routines.length > 0 || action.steps.some(({ kind }) => kind === 'attack');
  if (attacks && !counter && !action.cost) return members;
  const hasIt = (member) => !counterNamed(member, counter) || usesLeft(counterNamed(member, counter)) > 0;
  return [members.find(hasIt) ?? members[0]];
}

/** "DC 14 · 7 slots left". */
export function spellListSummary(spellLists, combatant) {
  const dc = spellLists.map(({ spellcasting }) => spellcasting.dc).find(Boolean);
  const slots = combatant.counters.filter(({ kind }) => kind === 'slot');
  const left = slots.reduce((sum, slot) => sum + usesLeft(slot), 0);
  const known = spellLists.reduce((sum, { spellcasting }) => sum + spellcasting.spells.length, 0);
  return dotted(
    dc && `DC ${dc}`,
    slots.length > 0 ? `${counted(left, 'slot')} left` : counted(known, 'spell'),
  );
}

export const actionOf = (name, steps, unread = []) => ({ ...textOnly(name, unread), steps });

export const damageStep = (parts) => ({ kind: 'damage', parts, options: [] });

/** Damage typed on the keypad, behind a save. */
export function keypadSave({ parts, ability, dc, half }) {
  const flat = parts.map(({ amount, type }) => ({ dice: { count: 0, sides: 0, bonus: amount }, type }));
  return {
    ...actionOf('Saving throw', [{ kind: 'save', abilities: [ability], dc, half, fail: [damageStep(flat)] }]),
    isMagical: true,
  };
}

/** What a tap in a stat block asks for: `{ label, dice, type }`, or `{ label, bonus }` with `attack` or `save`. */
export function tappedAction({ label, dice, type, bonus, attack, save }, creature) {
  if (dice) return actionOf(label, [damageStep([{ dice, type }])]);
  if (!attack) return actionOf(label, [{ kind: 'check', bonus, save }]);
  const entry = creature?.actions.find(({ name, steps }) => name === label && steps[0]?.toHit === bonus);
  return entry ?? actionOf(label, [{ kind: 'attack', toHit: bonus, range: 'melee', hit: [] }]);
}

/** For a combatant whose stat block this app lacks: the attacks that were stored with it. */
export function creatureFromAttacks(attacks) {
  const actions = attacks.map(({ name, toHit, spell, damage, extras }) => {
    const options = extras.map(({ label, dice, type, replaces }) => ({
      label,
      parts: [{ dice, type }],
      replaces,
    }));
    return {
      ...actionOf(name, [
        { kind: 'attack', toHit, range: 'melee', spell, hit: [{ ...damageStep(damage), options }] },
      ]),
      title: name,
      section: 'actions',
    };
  });
  return { actions, reminders: [], spells: {} };
}
