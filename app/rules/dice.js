// Dice are `{ count, sides, bonus }`. A sum with several kinds of dice also has `more: [{ count, sides }]`,
// where a negative count is subtracted. A flat number has a count of 0.

const MAX_COUNT = 200;
const MAX_SIDES = 1000;
const MAX_BONUS = 9999;
const MAX_TERMS = 20;

/** Regex source for a sign: people and books write minus as a hyphen, any dash or a true minus. */
export const SIGN = '[-+−‐‑‒–—―]';

const DIE = '\\d{0,6}d\\d{1,6}';
const TERM = `(?:${DIE}|\\d{1,6})`;

/** Regex source for a sum that holds dice, as it stands in a sentence: "2d6 + 3", "1d12 + 1d8 + 4". */
export const DICE = `(?:\\d{1,6} ?\\+ ?)?${DIE}(?: ?${SIGN} ?${TERM}(?!\\d|d\\d| ?\\(\\d*d\\d)){0,${MAX_TERMS}}`;

/** Regex source for any sum that is set apart, as in brackets. There "plus" is a sign too. */
export const SUM = `${TERM}(?: ?(?:${SIGN}|plus|minus) ?${TERM}){0,${MAX_TERMS - 1}}`;

const WHOLE = new RegExp(`^\\+? ?${SUM}$`);
const TERMS = new RegExp(`(${SIGN}|minus)? ?(?:(\\d*)d(\\d+)|(\\d+))`, 'g');

/** "+6" or "− 1" as a number. */
export function parseBonus(text) {
  const size = Number(text.replace(/\D/g, ''));
  return text.trim().startsWith('+') ? size : 0 - size;
}

const termsOf = ({ count, sides, more = [] }) => (count ? [{ count, sides }, ...more] : more);

/** Dice of one kind and sign are counted together, and those that are added come first. */
function fromTerms(terms, bonus) {
  const merged = [];
  for (const { count, sides } of terms) {
    const same = merged.find((term) => term.sides === sides && term.count * count > 0);
    if (same) same.count += count;
    else if (count) merged.push({ count, sides });
  }
  const [first = { count: 0, sides: 0 }, ...added] = merged.filter(({ count }) => count > 0);
  const more = [...added, ...merged.filter(({ count }) => count < 0)];
  return { ...first, bonus, ...(more.length > 0 && { more }) };
}

/** Any sum of dice and numbers, such as "1d12 + 4 plus 1d8", as dice. Null if it is none, or is past the limits. */
export function parseDice(text) {
  const plain = String(text ?? '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
  if (!WHOLE.test(plain)) return null;

  const terms = [];
  let bonus = 0;
  for (const [, sign = '+', count, sides, flat] of plain.matchAll(TERMS)) {
    const factor = sign === '+' ? 1 : -1;
    if (flat) bonus += factor * Number(flat);
    else terms.push({ count: factor * Number(count || 1), sides: Number(sides) });
  }
  const sensible =
    terms.every(({ count, sides }) => count !== 0 && sides >= 1 && sides <= MAX_SIDES) &&
    terms.reduce((sum, { count }) => sum + Math.abs(count), 0) <= MAX_COUNT &&
    Math.abs(bonus) <= MAX_BONUS;
  return sensible ? fromTerms(terms, bonus) : null;
}

export function formatDice(dice) {
  const terms = termsOf(dice).map(({ count, sides }) => `${count}d${sides}`);
  const parts = dice.count ? [...terms, dice.bonus || ''] : [String(dice.bonus), ...terms];
  return parts.filter(Boolean).join('+').replaceAll('+-', '-');
}

/** `dice` with `extra` added so many times, as when a spell is cast from a higher slot. */
export function addDice(dice, extra, times = 1) {
  const added = termsOf(extra).map(({ count, sides }) => ({ count: count * times, sides }));
  return fromTerms([...termsOf(dice), ...added], dice.bonus + extra.bonus * times);
}

/** Rounded down, as stat blocks print it. */
export const averageOf = (dice) =>
  Math.floor(termsOf(dice).reduce((sum, { count, sides }) => sum + (count * (sides + 1)) / 2, dice.bonus));

/**
 * `die(sides)` gives 1 to sides. A critical hit doubles the dice and not the bonus. A die that is
 * subtracted is negative in `rolls`.
 */
export function rollDice(dice, die, { critical = false } = {}) {
  const rolls = termsOf(dice).flatMap(({ count, sides }) =>
    Array.from({ length: Math.abs(count) * (critical ? 2 : 1) }, () => Math.sign(count) * die(sides)),
  );
  const total = rolls.reduce((sum, roll) => sum + roll, dice.bonus);
  return { total: Math.max(0, total), rolls };
}

/** `mode` is 'normal', 'advantage' or 'disadvantage'. `natural` is the die that counts. */
export function rollD20(bonus, die, mode = 'normal') {
  const rolls = mode === 'normal' ? [die(20)] : [die(20), die(20)];
  const natural = mode === 'disadvantage' ? Math.min(...rolls) : Math.max(...rolls);
  return { natural, rolls, total: natural + bonus };
}
