import { useEffect, useState } from 'react';
import { editionFor } from '../services/editions';
import { useApp, useStore } from './useApp';

/** Follows anything read from the record store. `read` must return a primitive or something the store holds. */
export function useRecordStore(read) {
  const app = useApp();
  return useStore(app.records, () => read(app.records, app));
}

export const useRecords = (collection) => useRecordStore((records) => records.all(collection));

export const useRecord = (collection, key) => useRecordStore((records) => records.get(collection, key));

export const useSettings = () => useRecordStore((records) => records.settings());

export const useDeviceValue = (id) => useRecordStore((records) => records.device(id));

export const useEdition = (campaignId, entry) =>
  useRecordStore((_, app) => editionFor(app, campaignId, entry));

/** A parent's records. Notes are loaded on demand, so they are undefined at first. */
export function useChildren(collection, parentId) {
  const { records } = useApp();
  const rows = useRecordStore(() => records.children(collection, parentId));
  const [failure, setFailure] = useState(null);
  const missing = !rows;
  useEffect(() => {
    if (missing) records.load(collection, parentId).catch(setFailure);
  }, [records, collection, parentId, missing]);
  if (failure) throw failure;
  return rows;
}
