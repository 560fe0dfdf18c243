import { DAY, ms } from '../../dates';

/** The day before a campaign's first note, or before today: old notes must not pass for the latest session's. */
export function dayBeforeNotes(notes, today) {
  const first = notes.reduce((day, { sessionDate }) => (sessionDate < day ? sessionDate : day), today);
  return new Date(ms(first) - DAY).toISOString().slice(0, 10);
}

/** Fills the gaps in a list of days: each takes the day before it, or at the start the first, so the order holds. */
export function fillDays(days, fallback) {
  let last = days.find(Boolean) ?? fallback;
  return days.map((day) => (last = day ?? last));
}
