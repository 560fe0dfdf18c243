import { useEffect, useState } from 'react';
import { useApp } from './useApp';
import { useRecordStore } from './useRecords';

/**
 * What `load(app, first, second, third)` reads from the database, read again after every change. It is undefined
 * at first, and then stays in place while it reloads. `load` must keep its identity. A failure shows the error screen.
 */
export function useStoredData(load, first, second, third) {
  const app = useApp();
  const version = useRecordStore((records) => records.version());
  const [result, setResult] = useState({});
  useEffect(() => {
    let wanted = true;
    load(app, first, second, third).then(
      (value) => wanted && setResult({ value }),
      (failure) => wanted && setResult({ failure }),
    );
    return () => {
      wanted = false;
    };
  }, [load, app, first, second, third, version]);
  if (result.failure) throw result.failure;
  return result.value;
}
