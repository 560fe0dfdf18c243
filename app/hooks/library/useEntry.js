import { useCallback, useState } from 'react';
import { idInEdition, pairId } from '../../rules/edition';
import { setEditionOverride } from '../../services/browse';
import { editionFor, resolveEntry } from '../../services/editions';
import { useApp } from '../useApp';
import { useFeedback } from '../useFeedback';
import { useLoaded } from '../useLoaded';
import { useRecord, useRecordStore } from '../useRecords';

/**
 * The library's entry that a screen shows: its `row`, at once if it is listed, and the `whole` when it has loaded.
 * It opens in `edition` if that is given, or else as resolved. `view` changes only what is shown.
 */
export function useEntry(type, { id, campaignId, edition }) {
  const { library } = useApp();
  const { run } = useFeedback();
  const [viewed, view] = useState(edition);
  const row = useRecordStore((_, app) => {
    const resolved = resolveEntry(app, type, id, editionFor(app, campaignId));
    return viewed && resolved?.counterpartId ? library.find(type, idInEdition(resolved, viewed)) : resolved;
  });
  const override = useRecord('overrides', row && pairId(row))?.edition;

  // An own entry's row is new after each edit, so the row is the key.
  const load = useCallback((listed) => library.load(type, listed?.id ?? id), [library, type, id]);
  const { value: whole, error, loading } = useLoaded(load, row);
  if (error) throw error;

  function setAlways(always) {
    view(row.edition);
    return run(setEditionOverride, row, always ? row.edition : null);
  }

  return { row, whole, loading, override, view, setAlways };
}
