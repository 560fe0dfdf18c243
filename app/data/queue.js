/** Runs jobs one after another. A failed job does not stop the next. */
export function createQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
