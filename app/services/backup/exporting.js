import { strToU8 } from 'fflate';
import { InvalidBackup, refuseIfTooLarge } from '../../rules/backup/failures';
import { backupName, envelope, jsonPieces } from '../../rules/backup/format';
import { readBackup } from '../../rules/backup/validate';
import { setDeviceValue, save } from '../../rules/records/changes';
import { logAs } from '../errors';
import { writeVerified } from './codec';
import { SHARED } from './deviceValues';
import { currentState } from './state';

const MIME_TYPE = 'application/json';

/** `{ name, text, bytes, exportedAt, problem }`. `problem` says why the file would not import, if so. */
export async function prepareExport(app) {
  const { data } = await currentState(app);
  const exportedAt = app.now();
  const text = [...jsonPieces(envelope(data, exportedAt))].join('');
  const file = { name: backupName(exportedAt), text, bytes: strToU8(text), exportedAt };
  try {
    refuseIfTooLarge(file.bytes.length);
    await readBackup(text, app.yieldToUi);
    return file;
  } catch (error) {
    if (!(error instanceof InvalidBackup)) throw error;
    return { ...file, problem: error.detail };
  }
}

/** The export made at this time is now somewhere safe. */
export const markExported = ({ records }, exportedAt) =>
  records.commit([save('settings', { lastExportAt: exportedAt }), setDeviceValue(SHARED, null)]);

/** The file is out, so a full disk here must not be reported as a failed export. */
const ifPossible = (writing) => writing.catch(logAs('recording an export'));

/** A download counts as an export. A share sheet counts once the user says that they saved the file. */
export async function shareExport(app, { name, text, exportedAt }) {
  await app.files.share({ name, mimeType: MIME_TYPE, text });
  await ifPossible(
    app.files.sharingSaves
      ? markExported(app, exportedAt)
      : app.records.commit([setDeviceValue(SHARED, exportedAt)]),
  );
}

export async function saveExport(app, { name, bytes, exportedAt }, folder) {
  await writeVerified(await app.files.createInFolder(folder.uri, name, MIME_TYPE), bytes);
  await ifPossible(markExported(app, exportedAt));
}
