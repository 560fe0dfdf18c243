// The commands that exist only as parts of a resolved action, and that action's line of the log.
import { effectName } from '../combat/effects/words';
import { changeOne, findIn } from '../combat/fight';
import { reverted } from '../combat/forms';
import { damage, withHp, workOutDamage } from '../combat/hitPoints';
import { namesOf } from '../combat/logWords';
import { rowName } from '../combat/mobs';
import { counted } from '../text';

const LISTED_SINGLY = 8;

/** A blow that would fell its target, and leaves it at 1 HP. It breaks concentration as the whole blow would. */
export function endureDamage(fight, { id, ...blow }) {
  const { total } = workOutDamage(findIn(fight, id), { ...blow, edition: fight.encounter.edition });
  const braced = changeOne(fight, id, ({ tempHp }) => ({ hp: total - tempHp + 1 }));
  return damage(braced, { targets: [{ id }], ...blow });
}

/** A creature whose maximum is drained to nothing dies. */
export const drainMaxHp = (fight, { id, amount }) =>
  changeOne(fight, id, (combatant) => {
    const maxHp = combatant.maxHp - amount;
    if (combatant.noHp) return null;
    return maxHp > 0
      ? withHp(combatant, combatant.hp, maxHp)
      : { ...withHp(combatant, 0, 1), defeated: true };
  });

/** Death with no damage, and so with no save to stay up. */
export const slay = (fight, { id }) =>
  changeOne(fight, id, (combatant) =>
    combatant.noHp ? null : { ...reverted(combatant), hp: 0, defeated: true },
  );

/** Takes a reminder off the row for the rest of the round. */
export function markHandled(fight, { id, key }) {
  const { round } = fight.encounter;
  return changeOne(fight, id, ({ handled }) => ({
    handled: [...handled.filter((each) => each.round === round), { key, round }],
  }));
}

function describeHp(before, after) {
  const pool = ({ hp, tempHp }) => hp + tempHp;
  const changed = after.combatants
    .map((now) => [findIn(before, now.id), now])
    .filter(([was, now]) => pool(was) !== pool(now));
  if (changed.length <= LISTED_SINGLY) {
    const shown = ({ hp, tempHp }) => (tempHp ? `${hp}+${tempHp}` : hp);
    return changed.map(([was, now]) => `${now.name} ${shown(was)} → ${shown(now)}`);
  }
  const lost = changed.reduce((sum, [was, now]) => sum + pool(was) - pool(now), 0);
  const fallen = changed.filter(([, now]) => now.hp === 0).length;
  return [
    `${counted(changed.length, 'target')} ${lost > 0 ? 'lost' : 'gained'} ${Math.abs(lost)} HP${fallen ? `, and ${fallen} fell` : ''}`,
  ];
}

function describeEffects(before, after) {
  const bearers = new Map();
  for (const now of after.combatants) {
    const known = findIn(before, now.id).effects.map(({ id }) => id);
    for (const effect of now.effects.filter(({ id }) => !known.includes(id))) {
      const name = effect.conditions.join(', ') || effectName(effect);
      bearers.set(name, [...(bearers.get(name) ?? []), now]);
    }
  }
  return [...bearers].map(([name, combatants]) => `${namesOf(combatants)}: ${name}`);
}

/** "Lich: Fireball. Aria 38 → 3, Borin 49 → 32". */
export function describeAction({ ids, name }, { before, after }) {
  const hp = describeHp(before, after).join(', ');
  const who = rowName(ids.map((id) => findIn(before, id)));
  return [`${who}: ${name}`, hp, ...describeEffects(before, after)].filter(Boolean).join('. ');
}
