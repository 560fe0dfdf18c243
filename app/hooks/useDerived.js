import { useState } from 'react';
import { equal } from '../rules/equal';
import { useRecordStore } from './useRecords';

function createKeeper() {
  let kept;
  return (derive, app) => {
    const version = app.records.version();
    if (kept?.derive !== derive || kept.version !== version) {
      const value = derive(app);
      kept = { derive, version, value: equal(kept?.value, value) ? kept?.value : value };
    }
    return kept.value;
  };
}

/** Follows plain data that `derive(app)` works out from the records. Only a different result re-renders. */
export function useDerived(derive) {
  const [keep] = useState(createKeeper);
  return useRecordStore((_, app) => keep(derive, app));
}
