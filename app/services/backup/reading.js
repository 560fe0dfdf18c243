import { explained, FileForBringIn, NotABackup, refuseIfTooLarge } from '../../rules/backup/failures';
import { readBackup } from '../../rules/backup/validate';
import { isForBringIn } from '../../rules/bringIn/recognise';
import { upgradeRecord } from '../../rules/records/upgrade';
import { logAs } from '../errors';
import { decode } from './codec';
import { isBundle, unbundled } from './pieces';
import { unzipped } from './unzipping';

/** A file's bytes as a validated backup. Rejects with an InvalidBackup. */
export async function openBackup({ yieldToUi }, file, onProgress) {
  const bytes = await unzipped(file, yieldToUi);
  return readBackup(await decode([{ bytes }], { yieldToUi, onProgress, limited: true }), yieldToUi);
}

/** No limit applies to a snapshot: whatever the app wrote, it must read back. */
const decodeSnapshot = ({ yieldToUi }, bytes, onProgress) =>
  decode(isBundle(bytes) ? unbundled(bytes) : [{ bytes }], { yieldToUi, onProgress, limited: false });

export const openSnapshot = async (parts, bytes, onProgress) =>
  readBackup(await decodeSnapshot(parts, bytes, onProgress), parts.yieldToUi);

/** A snapshot's records of one collection, in today's shape. Quicker than opening it, since none is checked. */
export async function listInSnapshot(parts, bytes, collection, onProgress) {
  const { data } = await decodeSnapshot(parts, bytes, onProgress);
  return (data[collection] ?? []).map((record) => upgradeRecord(collection, record));
}

/** Reads what `files.pick` gave, unless it is too large, and lets go of the picker's copy. */
export async function openPicked(app, picked, onProgress) {
  try {
    refuseIfTooLarge(picked.size);
    const bytes = await explained('Couldn’t read the file.', picked.read);
    return await openBackup(app, bytes, onProgress).catch((error) => {
      throw error instanceof NotABackup && isForBringIn(bytes) ? new FileForBringIn() : error;
    });
  } finally {
    await picked.release().catch(logAs('removing a picked file'));
  }
}

export const pickFile = ({ files }) => explained('Couldn’t open the file.', files.pick);
