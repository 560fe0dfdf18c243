import { idInEdition, pairId, resolveEdition } from '../rules/edition';

/** The edition in force in a campaign, or outside any. `entry` is a boss's or bundled entry's own override. */
export const editionFor = ({ records }, campaignId, entry) =>
  resolveEdition({
    entry,
    campaign: records.get('campaigns', campaignId)?.editionOverride,
    fallback: records.settings().defaultEdition,
  });

/**
 * The index row to show or run for one of the library's entries where `edition` is in force:
 * its own override wins, and over that the edition `pinned` for this one use. Undefined for an id that the library lacks.
 */
export function resolveEntry({ records, library }, type, id, edition, pinned) {
  const row = library.find(type, id);
  if (!row) return undefined;
  const entry = pinned ?? records.get('overrides', pairId(row))?.edition;
  return library.find(type, idInEdition(row, resolveEdition({ entry, fallback: edition })));
}

/** What to store for the monster on screen. Where `edition` would swap it for its counterpart, it keeps its own. */
export function monsterChoice(app, row, edition) {
  const isSwapped = row.counterpartId && resolveEntry(app, 'monster', row.id, edition).id !== row.id;
  return isSwapped ? { monsterId: row.id, edition: row.edition } : { monsterId: row.id };
}
