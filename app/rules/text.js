/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ð: 'd', đ: 'd', þ: 'th', ł: 'l', ı: 'i' };

/** Text as searching and sorting compare it: no case, accents or apostrophes. */
export const fold = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`øæœßðđþłı]/g, (sign) => PLAIN_LETTERS[sign] ?? '');

export const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** A sorted copy, with each key worked out once. */
export const sortBy = (rows, keyOf) =>
  rows
    .map((row) => [keyOf(row), row])
    .sort((a, b) => compare(a[0], b[0]))
    .map(([, row]) => row);

export const byName = (rows) => sortBy(rows, (row) => fold(row.name));

export const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count, one, many = `${one}s`) => `${grouped(count)} ${count === 1 ? one : many}`;

export const signed = (number) => (number < 0 ? `−${-number}` : `+${number}`);

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** The parts that are present, as one detail line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "15 (natural armor)", or the value alone. */
export const noted = (value, note) => (note ? `${value} (${note})` : String(value));

/** The trimmed parts of a text that are not blank. */
export const splitList = (text, separator) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits together, from zero up. */
function digitValue(digit) {
  let below = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - below - 1))) below += 1;
  return below % 10;
}

/** Text with the digits of any script, such as ١٢ or १२, as 0 to 9. */
export const plainDigits = (text) => text.normalize('NFKC').replace(/(?![0-9])\p{Nd}/gu, digitValue);

/** A whole number as people type it (" 12", "+2", "−1", "1,200", "١٢"): null when blank, NaN when it is not one. */
export function readInteger(typed) {
  const text = plainDigits(typed)
    .trim()
    .replaceAll('٬', ',')
    .replace(/^[−–—]/, '-');
  if (text === '') return null;
  if (!/^[+-]?\s*(\d+|\d{1,3}(,\d{3})+)$/.test(text)) return NaN;
  return Number(text.replace(/[\s,]/g, '')) + 0;
}

/** A stored number as a form shows it. */
export const typedInteger = (number) => (number === null ? '' : String(number));
