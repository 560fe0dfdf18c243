import { CONDITIONS } from '../../../app/rules/reference/conditionText';
import {
  CRIT_TABLES,
  critRows,
  findCritRow,
  formatRange,
  parsePercentile,
} from '../../../app/rules/dice/critTables';

describe.each(CRIT_TABLES)('$name', ({ id }) => {
  const rows = critRows(id);

  test('covers 1 to 100 in order, with no gap or overlap', () => {
    const covered = rows.flatMap(({ min, max }) =>
      Array.from({ length: max - min + 1 }, (_, at) => min + at),
    );
    expect(covered).toEqual(Array.from({ length: 100 }, (_, at) => at + 1));
  });

  test('has at least 20 rows, each with a title and an effect of its own', () => {
    expect(rows.length).toBeGreaterThanOrEqual(20);
    expect(new Set(rows.map((row) => row.title)).size).toBe(rows.length);
    expect(new Set(rows.map((row) => row.effect)).size).toBe(rows.length);
  });

  test('finds a row from both of its ends', () => {
    for (const row of rows) expect([findCritRow(id, row.min), findCritRow(id, row.max)]).toEqual([row, row]);
  });

  test('keeps its last and severest rows to one roll in a hundred each', () => {
    expect(rows.slice(-2).map(formatRange)).toEqual(['99', '100']);
  });

  test('spells conditions as the tracker does', () => {
    const effects = rows.map((row) => row.effect).join(' ');
    expect(CONDITIONS.filter((name) => effects.includes(name.toLowerCase()))).toEqual([]);
  });
});

test('a range reads as percentile dice do', () => {
  expect(formatRange({ min: 1, max: 8 })).toBe('01–08');
});

test.each([
  ['1', 1],
  ['07', 7],
  [' 42 ', 42],
  ['100', 100],
  ['00', 100],
])('typing "%s" is a roll of %i', (text, roll) => {
  expect(parsePercentile(text)).toBe(roll);
});

test.each(['', '0', '000', '101', '-5', '4.5', '1e1', '0x10', 'ten', '1 2'])('"%s" is not a roll', (text) => {
  expect(parsePercentile(text)).toBeNull();
});
