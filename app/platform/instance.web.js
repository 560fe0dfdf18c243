/** One tab holds the database's files, so a second cannot open them. */
export const isOpenElsewhere = (error) =>
  /NoModificationAllowed|Access Handle|Invalid VFS state/.test(`${error?.name} ${error?.message}`);

/** SQLite's worker does not recover from a failed start. Never settles, as the page goes away. */
export const relaunch = () => new Promise(() => window.location.reload());
