import { useEffect, useMemo } from 'react';
import { loadEverything, searchEverything, searchSections } from '../../services/search';
import { useApp } from '../useApp';
import { useBuilt } from '../useDerived';
import { useLoaded } from '../useLoaded';

/**
 * What `text` finds in the Library, the rules, and one campaign or all. `sections` are those with a match, and
 * `loading` says that more may follow. The lists are prepared from the first draw, so that no keystroke pays for it.
 */
export function useSearchEverything(text, campaignId, edition) {
  const app = useApp();
  const { loading, error } = useLoaded((id) => loadEverything(app, id), campaignId);
  const all = useBuilt(
    () => searchSections(app, campaignId, edition),
    (records) => records.version(),
  );

  useEffect(() => {
    let timer;
    const prepare = (at) => {
      timer = setTimeout(() => all[at]?.entries() && prepare(at + 1));
    };
    if (!loading) prepare(0);
    return () => clearTimeout(timer);
  }, [all, loading]);

  const sections = useMemo(() => searchEverything(all, text), [all, text]);
  if (error) throw error;
  return { sections, loading };
}
