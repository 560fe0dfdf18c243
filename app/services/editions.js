import { idInEdition, pairId, resolveEdition } from '../rules/edition';

/** The edition in force in a campaign, or outside any. `entry` is a boss's or bundled entry's own override. */
export const editionFor = ({ records }, campaignId, entry) =>
  resolveEdition({
    entry,
    campaign: records.get('campaigns', campaignId)?.editionOverride,
    fallback: records.settings().defaultEdition,
  });

/**
 * The index row to show or run for a bundled 'monster' or 'item' where `edition` is in force:
 * its own override wins. Undefined for an id that the catalogue lacks.
 */
export function resolveEntry({ records, catalogue }, kind, id, edition) {
  const row = catalogue[kind](id);
  if (!row) return undefined;
  const entry = records.get('overrides', pairId(row))?.edition;
  return catalogue[kind](idInEdition(row, resolveEdition({ entry, fallback: edition })));
}
