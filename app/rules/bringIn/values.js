// Other tools' files put any type in any field. These read a value as the type that is wanted.
import { isObject } from '../equal';

export const asObject = (value) => (isObject(value) ? value : {});

export function asList(value) {
  if (Array.isArray(value)) return value;
  return value === undefined || value === null || value === '' ? [] : [value];
}

export function asText(value) {
  if (typeof value === 'string') return value.trim();
  return typeof value === 'number' ? String(value) : '';
}

/** The whole number that a value starts with, such as 15 in "15 (hide)", or null. */
export function asInteger(value) {
  const match = /^([+−–-]?) ?(\d{1,3}(?:,\d{3})+(?!\d)|\d+)/.exec(asText(value));
  if (!match) return null;
  const number = Number(match[2].replaceAll(',', ''));
  return match[1] && match[1] !== '+' ? 0 - number : number;
}

export const joined = (parts, separator) => parts.filter(Boolean).join(separator);

export const paragraphs = (...parts) => joined(parts, '\n\n');

export const commaList = (value) => joined(asList(value).map(asText), ', ');

/** A table's own value for a key from a file, which could be "constructor". */
export const lookUp = (table, key) => (Object.hasOwn(table, key) ? table[key] : undefined);

/** Enough of a text to recognise it in a message. */
export const quoted = (text) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

const ENTITIES = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
  ensp: ' ',
  emsp: ' ',
  ndash: '–',
  mdash: '—',
  minus: '−',
  rsquo: '’',
  times: '×',
};

/** saxen's own decoder garbles references above U+FFFF, and leaves the HTML names that authors type. */
export function decodeEntities(text) {
  if (!text.includes('&')) return text;
  return text.replace(/&(?:#(\d{1,7}|x[\da-f]{1,6})|([a-z]{2,5}));/gi, (whole, code, name) => {
    if (name) return lookUp(ENTITIES, name) ?? whole;
    const point = Number(`0${code}`);
    return point > 0 && point <= 0x10ffff ? String.fromCodePoint(point) : whole;
  });
}

export function countLineBreaks(text) {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}

/** Undefined if the text is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
