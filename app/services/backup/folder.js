import { whyFailed } from '../../rules/backup/failures';
import { backupName } from '../../rules/backup/format';
import { setDeviceValue } from '../../rules/records/changes';
import { isDiskFull } from '../../rules/refusal';
import { reportError } from '../errors';
import { COPIED, FOLDER, storeDeviceValue } from './deviceValues';
import { saveToFolder } from './exporting';
import { FRESH } from './snapshots';

/** Gives the chosen folder the newest daily snapshot, unless it has it. Resolves to what went wrong, or null. */
export async function copyToFolder(app, snapshots) {
  const { files, records } = app;
  const folder = records.device(FOLDER);
  if (!folder || !files.hasFolders) return null;
  const daily = snapshots.find(({ reason, place }) => reason === 'daily' && place !== FRESH);
  const lost = `Daily copies have stopped: the folder “${folder.name}” can’t be reached. Choose it again.`;
  try {
    if (!(await files.folderExists(folder.uri))) return lost;
    if (!daily || records.device(COPIED) === daily.name) return null;
    const bytes = await files.read(daily.place, daily.name);
    const name = `${backupName(daily.takenAt)}.gz`;
    await saveToFolder(app, { name, mimeType: 'application/gzip', bytes }, folder);
    await storeDeviceValue(app, COPIED, daily.name);
    return null;
  } catch (error) {
    reportError(error, 'copying to the backup folder');
    return isDiskFull(error) ? `The daily copy to “${folder.name}” failed. ${whyFailed(error)}` : lost;
  }
}

/** Chooses the folder for daily copies, or with null stops them. */
export const setCopyFolder = ({ records }, folder) =>
  records.commit([setDeviceValue(FOLDER, folder), setDeviceValue(COPIED, null)]);
