import { RATINGS } from '../../boss/crBands';
import { asInteger, asText, lookUp, quoted } from '../values';

/** A figure within its range. Otherwise `fallback`, with a sentence in `doubts` that says so. */
export function readFigure(label, value, { min, max, fallback }, doubts) {
  const number = asInteger(value);
  if (number !== null && number >= min && number <= max) return number;
  const given = asText(value);
  const used = number > max ? max : fallback;
  const outcome = used ? `it is set to ${used}` : 'it is left blank';
  doubts.push(
    given ? `${label} reads ${quoted(given)}, so ${outcome}.` : `No ${label} is given, so ${outcome}.`,
  );
  return used;
}

/** What follows a figure, out of its brackets: "hide" in "15 (hide)". */
export const noteAfterFigure = (text) =>
  text
    .replace(/^\d+(?:,\d{3})*[\s,]*/, '')
    .replace(/^\(([^()]*)\)$/, '$1')
    .trim();

const FRACTIONS = { 0.125: '1/8', 0.13: '1/8', 0.25: '1/4', 0.5: '1/2' };

/** "1/4" from "1/4 (50 XP)", "¼" or 0.25. Null if it is no listed rating. */
export function readRating(value) {
  const text = asText(value).slice(0, 20).normalize('NFKC');
  const [, top, bottom] = /^(?:CR ?)?(\d*[.,]?\d+)(?: ?[/⁄] ?(\d+))?/i.exec(text) ?? [];
  if (!top) return null;
  const number = Number(top.replace(',', '.'));
  const rating = bottom ? `${top}/${bottom}` : (lookUp(FRACTIONS, number) ?? String(number));
  return RATINGS.includes(rating) ? rating : null;
}
