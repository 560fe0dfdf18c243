import { strFromU8, strToU8 } from 'fflate';
import { COLLECTIONS } from '../../kinds';
import { fingerprintOf, fingerprintOfBytes } from './fingerprint';

function packEntry({ record, ...finding }, { index, library }) {
  const bytes = strToU8(JSON.stringify(record));
  const indexRow = {};
  for (const field of index) indexRow[field] = record[field];
  const fingerprint = fingerprintOfBytes(bytes);
  return Object.assign(finding, { name: record.name, type: library.type, fingerprint, indexRow, bytes });
}

/**
 * A finding with its `name`, and the `fingerprint` that its id is made from, so that importing it again finds it.
 * A monster, item or spell is held as its `bytes` and its `indexRow`, which is what a book stores:
 * thousands of them as objects would fill the heap.
 */
export function pack(finding) {
  if (!finding.record) return finding;
  const kind = COLLECTIONS[finding.collection];
  if (kind.library) return packEntry(finding, kind);
  const { record } = finding;
  const members = finding.members?.map(({ monster, name, qty }) => ({
    monster: monster && pack(monster),
    name,
    qty,
  }));
  const roster = members?.map(({ monster, name, qty }) => [monster?.fingerprint ?? name, qty]);
  // A character who has been hurt since the last export is the same character.
  const fingerprint = fingerprintOf([{ ...record, currentHp: null }, roster]);
  return { ...finding, name: record.name ?? record.title, fingerprint, members };
}

export const recordOf = (find) => find.record ?? JSON.parse(strFromU8(find.bytes));
