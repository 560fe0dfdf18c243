import { concentrationDc, petrifiedIgnoresPoison } from '../edition';
import { CONCENTRATING, has } from './conditions';
import { withEffects } from './effects';
import { effectsAfterDamage } from './effects/rules';
import { askSavesOnDamage } from './effects/saves';
import { changeEach, changeOne, isCharacter } from './fight';
import { hasFormHp, reverted } from './forms';
import { withWounds } from './regeneration';

const NO_DEATH_SAVES = { successes: 0, failures: 0 };
const DCS_KEPT = 20;

/** At 0 HP and not dead, and so unconscious: a character, or a monster that may yet regenerate. */
export const isKnockedOut = ({ hp, defeated, noHp }) => hp === 0 && !defeated && !noHp;

/** A character at 0 HP who is not dead. */
export const isDown = (combatant) => isCharacter(combatant) && combatant.hp === 0 && !combatant.defeated;

export const isDead = (combatant) => isCharacter(combatant) && combatant.defeated;

export const isStable = (combatant) => isDown(combatant) && combatant.successes === 3;

/** The conditions ("from nonmagical attacks") under which a target's defences would meet these parts. */
export const conditionalDefences = (combatant, parts) =>
  combatant.defences.filter(({ type, when }) => when && parts.some((part) => part.type === type));

/**
 * What damage comes to for one target, and why. `parts` are `{ amount, type }`; `met` lists the conditions
 * of conditional defences that hold. Each type is halved for a save, then for resistance, then doubled.
 */
export function workOutDamage(combatant, { parts, saved, met = [], edition }) {
  const byType = new Map();
  for (const { amount, type } of parts) byType.set(type, (byType.get(type) ?? 0) + amount);
  const petrified = has(combatant, 'Petrified');
  const reasons = [];
  let total = 0;
  for (const [type, whole] of byType) {
    const applies = (effect) =>
      combatant.defences.some(
        (it) => it.effect === effect && it.type === type && (!it.when || met.includes(it.when)),
      ) && reasons.push(`${effect} to ${type}`);
    if (applies('immune')) continue;
    if (petrified && type === 'poison' && petrifiedIgnoresPoison(edition)) {
      reasons.push('immune to poison while Petrified');
      continue;
    }
    if (petrified) reasons.push('resistant while Petrified');
    let amount = saved ? Math.floor(whole / 2) : whole;
    if (petrified || applies('resistant')) amount = Math.floor(amount / 2);
    total += applies('vulnerable') ? amount * 2 : amount;
  }
  const pastTempHp = Math.max(0, total - combatant.tempHp);
  const reverts = hasFormHp(combatant) && pastTempHp >= combatant.hp;
  if (reverts) reasons.push('back in its own form');
  const [body, past] = reverts ? [reverted(combatant), pastTempHp - combatant.hp] : [combatant, pastTempHp];
  return {
    total,
    reasons: [...new Set(reasons)],
    tempHp: Math.max(0, combatant.tempHp - total),
    hp: Math.max(0, body.hp - past),
    reverts,
    massive: isCharacter(combatant) && !combatant.defeated && past - body.hp >= body.maxHp,
  };
}

function failDeathSaves(combatant, count) {
  const failures = Math.min(3, combatant.failures + count);
  return { failures, successes: isStable(combatant) ? 0 : combatant.successes, defeated: failures === 3 };
}

/** `targets` are `{ id, saved }`. */
export function damage(fight, { targets, parts, met, critical }) {
  const { edition } = fight.encounter;
  return changeEach(fight, (combatant) => {
    const target = targets.find(({ id }) => id === combatant.id);
    if (!target || combatant.noHp) return null;
    const { total, hp, tempHp, reverts } = workOutDamage(combatant, {
      parts,
      met,
      saved: target.saved,
      edition,
    });
    if (total === 0) return null;
    const hurt = { ...(reverts ? reverted(combatant) : combatant), hp, tempHp };
    if (hurt.effects.some(({ rules }) => rules?.onDamage))
      Object.assign(hurt, withEffects(hurt, effectsAfterDamage(hurt)));
    Object.assign(hurt, askSavesOnDamage(hurt), withWounds(fight, combatant, parts));
    if (isDown(combatant)) Object.assign(hurt, failDeathSaves(combatant, critical ? 2 : 1));
    if (hp === 0 && !isCharacter(combatant)) hurt.defeated = true;
    if (has(combatant, CONCENTRATING)) {
      const dc = concentrationDc(total, edition);
      hurt.concentrationDcs = [...combatant.concentrationDcs, dc].slice(-DCS_KEPT);
    }
    return hurt;
  });
}

const healed = ({ hp, maxHp }, amount) => ({
  hp: Math.max(hp, Math.min(maxHp, hp + amount)),
  defeated: false,
  ...NO_DEATH_SAVES,
});

/** A dead character stays dead, unless the healing is said to `revive`. */
export function heal(fight, { ids, amount, revive }) {
  const heals = (combatant) => amount > 0 && !combatant.noHp && (revive || !isDead(combatant));
  return changeEach(fight, (combatant) => (heals(combatant) ? healed(combatant, amount) : null), ids);
}

/** Temporary HP does not stack: the higher amount stays. Zero clears it. */
export const grantTempHp = (fight, { ids, amount }) =>
  changeEach(
    fight,
    ({ noHp, tempHp }) => (noHp ? null : { tempHp: amount && Math.max(amount, tempHp) }),
    ids,
  );

/** For a foe that flees or rises again. One that rises at 0 HP has 1. */
export const setDefeated = (fight, { id, defeated }) =>
  changeOne(fight, id, (combatant) => {
    if (combatant.noHp) return null;
    return defeated ? { defeated } : healed(combatant, combatant.hp ? 0 : 1);
  });

/** When a fight ends, a monster that is still at 0 HP has been finished off. */
export const finishOff = (fight) =>
  changeEach(fight, (each) => isKnockedOut(each) && !isCharacter(each) && { defeated: true });

/** Sets HP and its maximum outright, as an edit or a drain does. It neither kills a character nor revives one. */
export function withHp(combatant, hp, maxHp = combatant.maxHp) {
  const capped = Math.min(hp, maxHp);
  const maxHpChange = isCharacter(combatant) ? combatant.maxHpChange + maxHp - combatant.maxHp : 0;
  const resized = { ...combatant, maxHp, maxHpChange };
  if (combatant.noHp || capped === combatant.hp) return resized;
  const defeated = isCharacter(combatant) ? combatant.defeated : capped === 0 && !hasFormHp(combatant);
  return { ...resized, hp: capped, defeated, ...NO_DEATH_SAVES };
}

/** `natural` is the d20's face: 10 or more succeeds. */
export const deathSave = (fight, { id, natural }) =>
  changeOne(fight, id, (combatant) => {
    if (!isDown(combatant) || isStable(combatant)) return null;
    if (natural === 20) return healed(combatant, 1);
    if (natural < 10) return failDeathSaves(combatant, natural === 1 ? 2 : 1);
    const successes = combatant.successes + 1;
    return { successes, failures: successes === 3 ? 0 : combatant.failures };
  });

export const stabilise = (fight, { id }) =>
  changeOne(fight, id, (combatant) => (isDown(combatant) ? { successes: 3, failures: 0 } : null));
