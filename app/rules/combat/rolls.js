import { rollD20, rollDice } from '../dice';

/**
 * Throws every die that an attack or save could need. Choosing advantage or an extra afterwards
 * then reads the same throw differently, and is never a second chance.
 */
export function throwDice({ damage = [], extras = [] }, die) {
  const thrown = (part) => ({
    ...part,
    plain: rollDice(part.dice, die),
    again: rollDice({ ...part.dice, bonus: 0 }, die),
  });
  return { d20s: [die(20), die(20)], damage: damage.map(thrown), extras: extras.map(thrown) };
}

/** `toHit` is null for plain dice. `chosen` holds the places of the extras that apply. Only an attack can be critical. */
export function readThrow({ d20s, damage, extras }, { toHit, attack, mode, chosen }) {
  const faces = [...d20s];
  const d20 = toHit === null ? null : rollD20(toHit, () => faces.shift(), mode);
  const critical = Boolean(attack && d20?.natural === 20);
  const picked = extras.filter((_, at) => chosen.includes(at));
  const replacement = picked.findLast((extra) => extra.replaces);
  const base = replacement ? [replacement, ...damage.slice(1)] : damage;
  const parts = [...base, ...picked.filter((extra) => !extra.replaces)].map(
    ({ dice, type, plain, again, doubles }) => {
      const rolls = critical && doubles !== false ? [...plain.rolls, ...again.rolls] : plain.rolls;
      return {
        type,
        rolls,
        bonus: dice.bonus,
        amount: Math.max(
          0,
          rolls.reduce((sum, roll) => sum + roll, dice.bonus),
        ),
      };
    },
  );
  return { d20, critical, parts };
}

const MOMENTUM = { table: 'arcaneMomentum', title: 'Momentum table' };

/** The crit table that a d20's face leads to, as `{ text, table, title }`, if any. */
export function critOffer({ natural, attack, spell }) {
  if (attack && natural === 20) {
    const table = spell ? MOMENTUM : { table: 'martialCrit', title: 'Critical table' };
    return { text: 'Natural 20: the damage dice are doubled.', ...table };
  }
  if (natural !== 1) return undefined;
  return attack
    ? { text: 'Natural 1: a miss.', table: 'martialFumble', title: 'Fumble table' }
    : { text: 'Natural 1. Against a spell, its caster gains momentum.', ...MOMENTUM };
}
