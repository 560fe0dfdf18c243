import { readDay } from '../../notes/typedDay';
import { quoted } from '../values';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?';
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
/** A year outside these belongs to the game's own calendar. */
const YEAR = '(?:19[7-9]|20\\d)\\d';
const DATE = new RegExp(
  `(?<![\\da-z])(?:${YEAR}[-/._]\\d\\d?[-/._]\\d\\d?|\\d\\d?[-/.]\\d\\d?[-/.]${YEAR}|${DAY} (?:of )?${MONTH},? ${YEAR}|${MONTH} ${DAY},? ${YEAR})(?!\\d)`,
  'i',
);
const DATE_LABEL =
  /^[\s>*_-]{0,9}(?:(?:session|real|play|irl)[ -])?(?:date(?: of play| played)?|played(?: on)?)\b/i;
const LINES_NEAR_THE_TOP = 8;

export const hasDate = (text) => DATE.test(text);

function givesSessionDate(line) {
  const date = DATE.exec(line)?.[0];
  return (
    date &&
    (line[0] === '#' ||
      DATE_LABEL.test(line) ||
      !/[a-z\d]/i.test(line.replace(date, '').replace(/\w+day\b/i, '')))
  );
}

/**
 * `{ day }` from the first of `labels` (front matter, a title) that holds a date, or else from the top of the text.
 * A date that could mean two days gives `{ doubt }`.
 */
export function findDay(labels, text) {
  const top = text.slice(0, 1000).split('\n').filter(Boolean).slice(0, LINES_NEAR_THE_TOP);
  const [written] = DATE.exec(labels.find(hasDate) ?? top.find(givesSessionDate) ?? '') ?? [];
  if (!written) return {};
  const { value } = readDay(written);
  return value
    ? { day: value }
    : { doubt: `Its date, ${quoted(written)}, could be read in more than one way.` };
}
