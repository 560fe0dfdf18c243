import { useCallback } from 'react';
import { useApp } from '../../hooks/useApp';
import { useLoaded } from '../../hooks/useLoaded';
import { useRecordStore } from '../../hooks/useRecords';
import { Backdrop } from '../Kit';

/** Draws the editor of a large kind once its record is in memory. `params` are the screen's. */
export function WholeRecord({ collection, params = {}, children }) {
  const { records } = useApp();
  const id = params.id ?? params.savedId;
  const ready = useRecordStore(() => !id || Boolean(records.get(collection, id)));
  const load = useCallback((key) => records.loadWhole(collection, [key]), [records, collection]);
  const { loading, error } = useLoaded(load, id);
  if (error) throw error;
  return ready || !loading ? children : <Backdrop />;
}
