import { toEntry } from '../rules/browse/entries';
import { sourceIn } from '../rules/browse/facets';
import { pairId } from '../rules/edition';
import { remove, save } from '../rules/records/changes';
import { resolveEntry } from './editions';

/** One list entry for each of the library's `rows`, however many editions have it. */
export function browseEntries(app, type, rows, edition) {
  return rows
    .filter((row) => pairId(row) === row.id)
    .map((first) => {
      if (!first.counterpartId) return toEntry(first);
      const row = resolveEntry(app, type, first.id, edition);
      return toEntry(row, app.library.find(type, row.counterpartId));
    });
}

/** The book that a row is from, as `{ title, short }`. */
export const sourceOf = ({ library }, row) => sourceIn(library.sources, row.source);

/** Stores "Always use this edition" for a bundled entry, or with null clears it. */
export const setEditionOverride = ({ records }, row, edition) =>
  records.commit([
    edition ? save('overrides', { id: pairId(row), edition }) : remove('overrides', pairId(row)),
  ]);
