import { plainDigits } from '../text';
import rows from '../../../assets/data/critTables.json';

export const PERCENTILE_SIDES = 100;

export const CRIT_TABLES = [
  {
    id: 'martialCrit',
    name: 'Martial critical',
    when: 'After a natural 20 with a weapon, on top of the doubled dice.',
  },
  { id: 'martialFumble', name: 'Martial fumble', when: 'After a natural 1 with a weapon.' },
  {
    id: 'arcaneMomentum',
    name: 'Arcane momentum',
    when: 'After a natural 20 on a spell attack, or a natural 1 on a save against a spell.',
  },
];

/** A table's rows, as {table, min, max, title, effect}, lowest first. */
export function critRows(table) {
  return rows.filter((row) => row.table === table);
}

export function findCritRow(table, roll) {
  return critRows(table).find(({ min, max }) => min <= roll && roll <= max);
}

/** "01–08", or "100" for a row of one number. */
export function formatRange({ min, max }) {
  const face = (number) => String(number).padStart(2, '0');
  return min === max ? face(min) : `${face(min)}–${face(max)}`;
}

/** A typed d100 roll as 1 to 100, or null. Percentile dice show 100 as "00". */
export function parsePercentile(text) {
  const digits = plainDigits(text).trim();
  if (digits === '00') return PERCENTILE_SIDES;
  const roll = /^\d{1,3}$/.test(digits) ? Number(digits) : 0;
  return roll >= 1 && roll <= PERCENTILE_SIDES ? roll : null;
}
