const MAX_COUNT = 200;
const MAX_SIDES = 1000;
const MAX_BONUS = 9999;

/** Regex source for a sign: people and books write minus as a hyphen, an en dash or a true minus. */
export const SIGN = '[-+−–]';

/** Regex source for dice such as "2d6 + 3". In "1d8 + 2d6", the 2 is not a bonus. */
export const DICE = `\\d*d\\d+(?: ?${SIGN} ?\\d+(?!\\d|d\\d))?`;

const WHOLE = new RegExp(`^(?:(\\d*)d(\\d+)(${SIGN}\\d+)?|(\\d+))$`, 'i');

/** "+6" or "− 1" as a number. */
export function parseBonus(text) {
  const size = Number(text.replace(/\D/g, ''));
  return text.trim().startsWith('+') ? size : 0 - size;
}

/** "2d6 + 2" as {count, sides, bonus}, or null. A flat "1" has a count of 0. */
export function parseDice(text) {
  const match = WHOLE.exec(
    String(text ?? '')
      .trim()
      .replace(/\s*([-+−–])\s*/, '$1'),
  );
  if (!match) return null;
  const [, count, sides, bonus, flat] = match;
  if (flat) return Number(flat) <= MAX_BONUS ? { count: 0, sides: 0, bonus: Number(flat) } : null;

  const dice = { count: Number(count || 1), sides: Number(sides), bonus: bonus ? parseBonus(bonus) : 0 };
  const within = (value, max) => value >= 1 && value <= max;
  const sensible =
    within(dice.count, MAX_COUNT) && within(dice.sides, MAX_SIDES) && Math.abs(dice.bonus) <= MAX_BONUS;
  return sensible ? dice : null;
}

export function formatDice({ count, sides, bonus }) {
  if (count === 0) return String(bonus);
  return `${count}d${sides}${bonus > 0 ? '+' : ''}${bonus || ''}`;
}

/** `die(sides)` gives 1 to sides. A critical hit doubles the dice and not the bonus. */
export function rollDice({ count, sides, bonus }, die, { critical = false } = {}) {
  const rolls = Array.from({ length: critical ? count * 2 : count }, () => die(sides));
  const total = rolls.reduce((sum, roll) => sum + roll, bonus);
  return { total: Math.max(0, total), rolls };
}

/** `mode` is 'normal', 'advantage' or 'disadvantage'. `natural` is the die that counts. */
export function rollD20(bonus, die, mode = 'normal') {
  const rolls = mode === 'normal' ? [die(20)] : [die(20), die(20)];
  const natural = mode === 'disadvantage' ? Math.min(...rolls) : Math.max(...rolls);
  return { natural, rolls, total: natural + bonus };
}
