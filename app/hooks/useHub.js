import { useEffect } from 'react';
import { logAs } from '../services/errors';
import { hubContents, isHubLoaded, lazyIndex, loadHub, loadSearchText } from '../services/campaigns/hub';
import { useApp } from './useApp';
import { useBuilt, useDerived } from './useDerived';
import { useOnDemand, useRecord } from './useRecords';

/** A campaign and its `contents`, which are undefined until its notes have loaded. */
export function useHub(campaignId) {
  const isLoaded = useOnDemand((_, app) => isHubLoaded(app, campaignId) || undefined, loadHub, campaignId);
  const contents = useDerived((app) => hubContents(app, campaignId));
  return { campaign: useRecord('campaigns', campaignId), contents: isLoaded && contents };
}

/** Gives the search index of a hub's entries. It is built after the screen has opened and before the first key. */
export function useSearchIndex(entries) {
  const app = useApp();
  // An entry's text also comes from other records, such as a party's characters, so any write makes it stale.
  const index = useBuilt(
    () => lazyIndex(app, entries),
    (records) => records.lastWrites(),
  );
  useEffect(() => void loadSearchText(app, entries).catch(logAs('loading text to search')), [app, entries]);
  useEffect(() => {
    const timer = setTimeout(index, 100);
    return () => clearTimeout(timer);
  }, [index]);
  return index;
}
