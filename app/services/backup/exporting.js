import { InvalidBackup, refuseIfTooLarge } from '../../rules/backup/failures';
import { backupName } from '../../rules/backup/format';
import { setDeviceValue, save } from '../../rules/records/changes';
import { logAs } from '../errors';
import { writeVerified } from './codec';
import { EXPORTED, SHARED, UNEXPORTED } from './deviceValues';
import { fileOf, piecesOf } from './pieces';
import { openBackup } from './reading';
import { currentDump } from './state';

export const MIME_TYPE = 'application/json';

/** `{ bytes, problem }`. `problem` says why the file would not import, if so. */
export async function checkedFile(app, state, head) {
  const bytes = await fileOf(piecesOf(state, head), app.yieldToUi);
  try {
    refuseIfTooLarge(bytes.length);
    await openBackup(app, bytes);
    return { bytes };
  } catch (error) {
    if (!(error instanceof InvalidBackup)) throw error;
    return { bytes, problem: error.detail };
  }
}

/** `{ name, bytes, problem, holds }`, where `holds` is what `markExported` takes. */
export async function prepareExport(app) {
  const state = await currentDump(app);
  const exportedAt = app.now();
  return {
    name: backupName(exportedAt),
    ...(await checkedFile(app, state, { exportedAt })),
    holds: { exportedAt, changedAt: state.changedAt, settings: state.settings },
  };
}

/** The changes that record that a file with this state is somewhere safe. */
export const exportedChanges = (holds) => [setDeviceValue(EXPORTED, holds), setDeviceValue(UNEXPORTED, null)];

export const markExported = ({ records }, holds) =>
  records.commit([
    save('settings', { lastExportAt: holds.exportedAt }),
    ...exportedChanges(holds),
    setDeviceValue(SHARED, null),
  ]);

/** The file is out, so a full disk here must not be reported as a failed export. */
const ifPossible = (writing) => writing.catch(logAs('recording an export'));

/** A download counts as an export. A share sheet counts once the user says that they saved the file. */
export async function shareExport(app, { name, bytes, holds }) {
  await app.files.share({ name, mimeType: MIME_TYPE, bytes });
  await ifPossible(
    app.files.sharingSaves ? markExported(app, holds) : app.records.commit([setDeviceValue(SHARED, holds)]),
  );
}

export async function saveToFolder({ files, yieldToUi }, { name, mimeType = MIME_TYPE, bytes }, folder) {
  await writeVerified(await files.createInFolder(folder.uri, name, mimeType), bytes, yieldToUi);
}

export async function saveExport(app, file, folder) {
  await saveToFolder(app, file, folder);
  await ifPossible(markExported(app, file.holds));
}
