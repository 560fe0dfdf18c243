import { firstUnexported } from '../../rules/backup/reminder';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { setDeviceValue } from '../../rules/records/changes';

// What this phone remembers about its backups, as device values.

/** `{ snapshot, reason, at }`: the last import or delete, and the snapshot from just before it. */
export const UNDO = 'backup.undo';
/** `{ uri, name }`: the folder that gets a copy of each daily snapshot. */
export const FOLDER = 'backup.folder';
/** The name of the last snapshot that was copied there. */
export const COPIED = 'backup.copied';
/** When the export that last went to the share sheet was made. */
export const SHARED = 'backup.shared';
const UNEXPORTED = 'backup.unexportedSince';
const DISMISSED = 'backup.reminderDismissed';

export const storeDeviceValue = ({ records }, id, value) => records.commit([setDeviceValue(id, value)]);

export const unexportedSince = (records) =>
  firstUnexported({
    changedAt: records.device(LAST_CHANGE),
    noted: records.device(UNEXPORTED),
    lastExportAt: records.settings().lastExportAt,
    dismissedAt: records.device(DISMISSED),
  });

/** Holds on to the first change since the last export, before later ones hide it. */
export async function noteUnexported(app) {
  const since = unexportedSince(app.records);
  if (since && since !== app.records.device(UNEXPORTED)) await storeDeviceValue(app, UNEXPORTED, since);
}

export const dismissReminder = (app) => storeDeviceValue(app, DISMISSED, app.now());
