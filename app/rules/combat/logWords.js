// The longer lines of the log. Each says what happened, which may be less than what was asked for.
import { counted } from '../text';
import { effectName } from './effects/words';
import { findIn } from './fight';
import { workOutDamage } from './hitPoints';

export function namesOf(combatants) {
  const names = combatants.map((combatant) => combatant.name);
  return names.length > 4 ? `${names.slice(0, 3).join(', ')} and ${names.length - 3} more` : names.join(', ');
}

const LISTED_SINGLY = 8;

/** "8 damage to Aria (20 → 12)" for each of a few, and for many, "28 damage to 7 targets" for each amount. */
function describeAmounts(what, amounts, { before, after }) {
  if (amounts.length <= LISTED_SINGLY) {
    const line = ({ id, amount }) => {
      const { name, hp } = findIn(before, id);
      return `${amount} ${what} to ${name} (${hp} → ${findIn(after, id).hp})`;
    };
    return amounts.map(line).join(', ');
  }
  const counts = new Map();
  for (const { amount } of amounts) counts.set(amount, (counts.get(amount) ?? 0) + 1);
  return [...counts].map(([amount, count]) => `${amount} ${what} to ${counted(count, 'target')}`).join(', ');
}

export function describeDamage({ targets, parts, met }, context) {
  const { before } = context;
  const types = [...new Set(parts.map((part) => part.type).filter(Boolean))].join(' and ');
  const { edition } = before.encounter;
  const amounts = targets.map(({ id, saved }) => ({
    id,
    amount: workOutDamage(findIn(before, id), { parts, met, saved, edition }).total,
  }));
  return describeAmounts(`${types} damage`.trim(), amounts, context);
}

export function describeHealing({ ids }, context) {
  const gained = (id) => findIn(context.after, id).hp - findIn(context.before, id).hp;
  const amounts = [...new Set(ids)].map((id) => ({ id, amount: gained(id) }));
  return describeAmounts('healing', amounts, context);
}

export function describeTempHp({ ids, amount }, { before, after }) {
  const changed = ids.filter((id) => findIn(before, id).tempHp !== findIn(after, id).tempHp);
  const who = namesOf(changed.map((id) => findIn(before, id)));
  return amount ? `${amount} temporary HP to ${who}` : `Temporary HP cleared from ${who}`;
}

const FACE_WORDS = { 1: 'a natural 1', 20: 'a natural 20' };

export function describeDeathSave({ natural, rolled }, { who }) {
  const outcome = FACE_WORDS[natural] ?? (natural < 10 ? 'a failure' : 'a success');
  return `Death save for ${who}: ${rolled ? `rolled ${natural}, ` : ''}${outcome}`;
}

export const nameOfEffect = ({ id, effectId }, before) =>
  effectName(findIn(before, id).effects.find((effect) => effect.id === effectId));

/** The start of the line for a save, with its `total` if the app rolled it. */
export const whoRolled = (who, total) => (total === undefined ? who : `${who} rolled ${total} and`);
