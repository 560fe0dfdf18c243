import { useState } from 'react';
import { equal } from '../rules/equal';
import { useRecordStore } from './useRecords';

function createKeeper(same) {
  let kept;
  return (derive, basis, app) => {
    if (kept?.derive !== derive || kept.basis !== basis) {
      const value = derive(app);
      kept = { derive, basis, value: same(kept?.value, value) ? kept?.value : value };
    }
    return kept.value;
  };
}

/** Follows plain data that `derive(app)` works out from the records. Only a different result re-renders. */
export function useDerived(derive) {
  const [keep] = useState(() => createKeeper(equal));
  return useRecordStore((records, app) => keep(derive, records.version(), app));
}

/** The same for what is too large to compare: `build(app)` runs again only if it or `basisOf(records)` changes. */
export function useBuilt(build, basisOf) {
  const [keep] = useState(() => createKeeper(Object.is));
  return useRecordStore((records, app) => keep(build, basisOf(records), app));
}
