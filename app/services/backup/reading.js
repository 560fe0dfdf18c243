import { explained, refuseIfTooLarge } from '../../rules/backup/failures';
import { readBackup } from '../../rules/backup/validate';
import { logAs } from '../errors';
import { decode } from './codec';

/** An export's or a snapshot's bytes as a validated backup. Rejects with an InvalidBackup. */
export const openBackup = async ({ yieldToUi }, bytes, onProgress) =>
  readBackup(await decode(bytes, yieldToUi, onProgress), yieldToUi);

/** Reads what `files.pick` gave, unless it is too large, and lets go of the picker's copy. */
export async function openPicked(app, picked, onProgress) {
  try {
    refuseIfTooLarge(picked.size);
    return await openBackup(app, await explained('Couldn’t read the file.', picked.read), onProgress);
  } finally {
    await picked.release().catch(logAs('removing a picked file'));
  }
}

export const pickFile = ({ files }) => explained('Couldn’t open the file.', files.pick);
