/** Works something out once for each object. Records and lists are never mutated, so the result holds for their life. */
export function weakMemo(work) {
  const known = new WeakMap();
  return (source) => {
    if (!known.has(source)) known.set(source, work(source));
    return known.get(source);
  };
}

/** A function that does `work` when first called, and gives the same result after that. */
export function lazy(work) {
  let result;
  return () => (result ??= work());
}
