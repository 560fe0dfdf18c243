// Typing a sum of dice on the app's own keys.
import { formatDice } from '../dice';
import { signed } from '../text';

const LAST_DIE = /(\d*)d(\d+)$/i;

/** A die's key takes the number before it as its count, and tapping it again adds one more. */
function withDie(text, key) {
  const [last, count, sides] = LAST_DIE.exec(text) ?? [];
  if (!last) return text + (/\d$/.test(text) ? key : `1${key}`);
  return `d${sides}` === key
    ? `${text.slice(0, -last.length)}${Number(count || 1) + 1}${key}`
    : `${text}+1${key}`;
}

/** The sum after a key: a digit, a sign, a die such as "d6", or "delete". */
export function withKey(typed, key) {
  const text = typed.trimEnd();
  if (key === 'delete') return text.replace(/(d\d+|.)$/i, '');
  if (key.startsWith('d')) return withDie(text, key);
  if (/\d/.test(key)) return text + (LAST_DIE.test(text) ? `+${key}` : key);
  return text && text.replace(/[-+−]$/, '') + key;
}

/** "2d6+3: 4, 5, +3" */
export const describeRoll = (dice, { rolls }) =>
  `${formatDice(dice)}: ${[...rolls, ...(dice.bonus ? [signed(dice.bonus)] : [])].join(', ')}`;
