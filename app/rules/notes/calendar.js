// Months are 'yyyy-MM' and days 'yyyy-MM-dd'. The sums are done in UTC, where every day exists.

const startOf = (month) => new Date(`${month}-01T00:00:00Z`);

export const monthOf = (day) => day.slice(0, 7);

export function monthAfter(month, by) {
  const date = startOf(month);
  date.setUTCMonth(date.getUTCMonth() + by);
  return monthOf(date.toISOString());
}

/** Six weeks from Monday, with null outside the month, so the grid keeps its height. */
export function weeksOf(month) {
  const lead = (startOf(month).getUTCDay() + 6) % 7;
  const cell = (at) => {
    const date = startOf(month);
    date.setUTCDate(at - lead + 1);
    const day = date.toISOString().slice(0, 10);
    return monthOf(day) === month ? day : null;
  };
  return Array.from({ length: 6 }, (_, week) => Array.from({ length: 7 }, (__, at) => cell(week * 7 + at)));
}
