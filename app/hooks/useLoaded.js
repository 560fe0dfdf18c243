import { useEffect, useState } from 'react';
import { reportError } from '../services/errors';

/** What `load(key)` resolves to: `{ value, error, loading }`. `load` must keep its identity. */
export function useLoaded(load, key) {
  const [result, setResult] = useState(null);
  useEffect(() => {
    let wanted = true;
    const settle = (outcome) => wanted && setResult({ key, ...outcome });
    load(key).then(
      (value) => settle({ value }),
      (error) => {
        reportError(error, 'loading');
        settle({ error });
      },
    );
    return () => {
      wanted = false;
    };
  }, [load, key]);
  return result && result.key === key ? result : { loading: true };
}
