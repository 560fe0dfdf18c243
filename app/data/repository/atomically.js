/** Runs work between BEGIN and COMMIT. expo-sqlite's own wrappers let unrelated queries join in. */
export async function atomically(db, work) {
  await db.execAsync('BEGIN');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk may have rolled back already, and that second error would hide the first.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
