import { useEffect } from 'react';
import { logAs } from '../services/errors';
import { directoryOf, indexNotes, loadNames } from '../services/notes/names';
import { useApp } from './useApp';
import { useOnDemand } from './useRecords';

/** Long enough for the screen to have slid in. */
const INDEX_AFTER_MS = 400;

/** A campaign's directory of NPCs and places (`buildDirectory`). Undefined until its notes have loaded. */
export function useNames(campaignId) {
  const app = useApp();
  const directory = useOnDemand((_, current) => directoryOf(current, campaignId), loadNames, campaignId);
  useEffect(() => {
    if (!directory?.pages.length) return undefined;
    let wanted = true;
    const index = () => indexNotes(app, directory, () => wanted).catch(logAs('indexing notes'));
    const timer = setTimeout(index, INDEX_AFTER_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [app, directory]);
  return directory;
}
