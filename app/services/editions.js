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
 * its own override wins. Undefined for an id that the library lacks.
 */
export function resolveEntry({ records, library }, type, id, edition) {
  const row = library.find(type, id);
  if (!row) return undefined;
  const entry = records.get('overrides', pairId(row))?.edition;
  return library.find(type, idInEdition(row, resolveEdition({ entry, fallback: edition })));
}
