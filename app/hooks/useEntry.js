import { useCallback, useState } from 'react';
import { idInEdition, pairId } from '../rules/edition';
import { setEditionOverride } from '../services/browse';
import { editionFor, resolveEntry } from '../services/editions';
import { itemRow } from '../services/items';
import { useApp } from './useApp';
import { useFeedback } from './useFeedback';
import { useLoaded } from './useLoaded';
import { useRecord, useRecordStore } from './useRecords';

const KINDS = {
  monster: { resolve: (app, id, edition) => resolveEntry(app, 'monster', id, edition), load: 'loadMonster' },
  item: { resolve: itemRow, load: 'loadItem' },
};

/**
 * The 'monster' or 'item' that a screen shows: its `row` at once, and the `whole` record when it has loaded.
 * It opens in `edition` if that is given, or else as resolved. `view` changes only what is shown.
 */
export function useEntry(kind, { id, campaignId, edition }) {
  const { catalogue } = useApp();
  const { run } = useFeedback();
  const [viewed, view] = useState(edition);
  const resolved = useRecordStore((_, app) => KINDS[kind].resolve(app, id, editionFor(app, campaignId)));
  const row = viewed && resolved?.counterpartId ? catalogue[kind](idInEdition(resolved, viewed)) : resolved;
  const override = useRecord('overrides', row && pairId(row))?.edition;

  const load = useCallback(async (key) => key && catalogue[KINDS[kind].load](key), [catalogue, kind]);
  const { value, error } = useLoaded(load, row?.custom ? undefined : row?.id);
  if (error) throw error;

  function setAlways(always) {
    view(row.edition);
    return run(setEditionOverride, row, always ? row.edition : null);
  }

  return { row, whole: row?.custom ? row : value, override, view, setAlways };
}
