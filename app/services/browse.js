import { sortEntries, toEntry } from '../rules/browse/entries';
import { sourceIn } from '../rules/browse/facets';
import { pairId } from '../rules/edition';
import { remove, save } from '../rules/records/changes';
import { weakMemo } from '../rules/weakMemo';
import { resolveEntry } from './editions';

function toEntries(app, type, rows, edition) {
  // With one edition's book hidden, the other's rows stand alone.
  const paired = new Set(rows.filter((row) => row.counterpartId).map((row) => row.id));
  return rows
    .filter((row) => pairId(row) === row.id || !paired.has(row.counterpartId))
    .map((first) => {
      if (!paired.has(first.counterpartId)) return toEntry(first, null, edition);
      const row = resolveEntry(app, type, first.id, edition);
      return toEntry(row, app.library.find(type, row.counterpartId));
    });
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
    kept[edition] = { overrides, entries: sortEntries(toEntries(app, type, rows, edition)) };
  }
  return kept[edition].entries;
}

/** The book that a row is from, as `{ title, short }`. One that was brought in may have been removed since. */
export const sourceOf = ({ library }, row) =>
  row.bookName ? { title: row.bookName, short: row.bookName } : sourceIn(library.sources, row.source);

/** Stores "Always use this edition" for a bundled entry, or with null clears it. */
export const setEditionOverride = ({ records }, row, edition) =>
  records.commit([
    edition ? save('overrides', { id: pairId(row), edition }) : remove('overrides', pairId(row)),
  ]);
