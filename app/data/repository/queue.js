/** Runs jobs one after another. A failed job does not stop the next. */
export function createQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}

/** A repository from its table methods and its way of making work atomic. */
export function queuedRepository(tables, atomically) {
  const enqueue = createQueue();
  const transaction = (work) => enqueue(() => atomically(() => work(tables)));
  return {
    list: (...args) => enqueue(() => tables.list(...args)),
    get: (...args) => enqueue(() => tables.get(...args)),
    tally: (...args) => enqueue(() => tables.tally(...args)),
    upsert: (...args) => transaction((tx) => tx.upsert(...args)),
    delete: (...args) => transaction((tx) => tx.delete(...args)),
    transaction,
  };
}
