import { sortEntries, toEntry } from '../rules/browse/entries';
import { sourceOfRow } from '../rules/browse/facets';
import { pairId, resolveEdition } from '../rules/edition';
import { remove, save } from '../rules/records/changes';
import { weakMemo } from '../rules/weakMemo';

function toEntries({ records }, rows, edition) {
  // With one edition's book hidden, the other's rows stand alone.
  const paired = new Map(rows.filter((row) => row.counterpartId).map((row) => [row.id, row]));
  const entries = [];
  for (const row of rows) {
    const twin = row.counterpartId && paired.get(row.counterpartId);
    if (!twin) entries.push(toEntry(row, null, edition));
    else {
      const entry = records.get('overrides', pairId(row))?.edition;
      if (row.edition === resolveEdition({ entry, fallback: edition })) entries.push(toEntry(row, twin));
    }
  }
  return entries;
}

const keptFor = weakMemo(() => ({}));

/**
 * One of the library's types as list entries by name, one for each however many editions have it, or undefined
 * until its list has loaded. They keep their identity until the list or an override changes.
 */
export function browseEntries(app, type, edition) {
  const rows = app.library.list(type);
  if (!rows) return undefined;
  const overrides = app.records.all('overrides');
  const kept = keptFor(rows);
  if (kept[edition]?.overrides !== overrides) {
    kept[edition] = { overrides, entries: sortEntries(toEntries(app, rows, edition)) };
  }
  return kept[edition].entries;
}

/** The book that a row is from, as `{ title, short }`. */
export const sourceOf = ({ library }, row) => sourceOfRow(library.sources, row);

/** Stores "Always use this edition" for a bundled entry, or with null clears it. */
export const setEditionOverride = ({ records }, row, edition) =>
  records.commit([
    edition ? save('overrides', { id: pairId(row), edition }) : remove('overrides', pairId(row)),
  ]);
