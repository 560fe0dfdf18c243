import { useEffect, useState } from 'react';
import { editionFor } from '../services/editions';
import { useApp, useStore } from './useApp';

/** Follows anything read from the record store. `read` must return a primitive or something the store holds. */
export function useRecordStore(read) {
  const app = useApp();
  return useStore(app.records, () => read(app.records, app));
}

/**
 * The same for what is read on demand: while `read` gives undefined, `load(app, first, second)` fetches it.
 * `load` must keep its identity. A failure shows the error screen.
 */
export function useOnDemand(read, load, first, second) {
  const app = useApp();
  const value = useRecordStore(read);
  const [failure, setFailure] = useState(null);
  const missing = value === undefined;
  useEffect(() => {
    if (missing) load(app, first, second).catch(setFailure);
  }, [missing, load, app, first, second]);
  if (failure) throw failure;
  return value;
}

const loadIndex = ({ records }, collection) => records.loadIndex(collection);
const loadChildren = ({ records }, collection, parentId) => records.load(collection, parentId);

/** Every record of a small kind. Of a large one, its index rows, which are undefined at first. */
export const useRecords = (collection) =>
  useOnDemand((records) => records.all(collection), loadIndex, collection);

/** A record or, for a large kind, its index row. */
export const useRecord = (collection, key) => useRecordStore((records) => records.find(collection, key));

export const useSettings = () => useRecordStore((records) => records.settings());

export const useDeviceValue = (id) => useRecordStore((records) => records.device(id));

export const useEdition = (campaignId, entry) =>
  useRecordStore((_, app) => editionFor(app, campaignId, entry));

/** A parent's records. Notes are loaded on demand, so they are undefined at first. */
export const useChildren = (collection, parentId) =>
  useOnDemand((records) => records.children(collection, parentId), loadChildren, collection, parentId);
