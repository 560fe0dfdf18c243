import { showDate } from '../dates';
import { check, day } from '../records/fields';
import { fold, plainDigits } from '../text';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const EXAMPLE = '31 Jan 2027';
const UNREADABLE = { error: `Date must be a day, month and year, such as ${EXAMPLE}` };

const realDay = day('Date');

const dayFrom = (year, month, date) =>
  check(realDay, `${year}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`).value;

/** The calendar days that a year and these other parts could mean. */
function readings(year, month, numbers, yearLeads) {
  const [first, second] = numbers;
  if (month) return [dayFrom(year, month, first)];
  return [dayFrom(year, first, second), !yearLeads && dayFrom(year, second, first)];
}

/**
 * A date as people type it ("31 Jan 2027", "Jan 31st, 2027", "2027-01-31", "31/1/2027"): `{ value }` or `{ error }`,
 * with `choices` if it could be either of two days. It never becomes an instant, so no time zone can move it.
 */
export function readDay(typed) {
  const parts =
    fold(plainDigits(typed))
      .trim()
      .replace(WEEKDAY, '')
      .replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1 ')
      .match(/\d+|\p{L}+/gu) ?? [];
  if (typed.trim() === '') return { error: 'Date is required' };

  const words = parts.filter((part) => !/\d/.test(part));
  const month = words.length === 1 ? MONTHS.findIndex((name) => name.startsWith(words[0])) + 1 : 0;
  if (words.length > 0 && (!month || words[0].length < 3)) return UNREADABLE;

  const years = parts.filter((part) => /^[1-9]\d{3}$/.test(part));
  const numbers = parts.filter((part) => /^\d\d?$/.test(part));
  if (words.length + years.length + numbers.length < parts.length) return UNREADABLE;
  if (years.length === 0 && [2, 3].includes(parts.length)) {
    return { error: `Date needs its year in four digits, such as ${EXAMPLE}` };
  }
  if (years.length !== 1 || parts.length !== 3) return UNREADABLE;

  const days = [...new Set(readings(years[0], month, numbers, parts[0] === years[0]))].filter(Boolean);
  if (days.length === 0) return { error: 'Date is not a day in the calendar' };
  if (days.length > 1) {
    return { error: `Date could be ${days.map(showDate).join(' or ')}`, choices: days };
  }
  return { value: days[0] };
}
