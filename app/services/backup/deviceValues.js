import { exportStatus, firstUnexported } from '../../rules/backup/reminder';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { setDeviceValue } from '../../rules/records/changes';

// What this phone remembers about its backups, as device values.

/** `{ snapshot, reason, at, exports }`: the last import or delete, and the snapshot and `exportMemory` from before it. */
export const UNDO = 'backup.undo';
/** `{ uri, name }`: the folder that gets a copy of each daily snapshot. */
export const FOLDER = 'backup.folder';
/** The name of the last snapshot that was copied there. */
export const COPIED = 'backup.copied';
/** `{ exportedAt, changedAt, settings }`: the newest export that is somewhere safe, and the state that it holds. */
export const EXPORTED = 'backup.exported';
/** The same for one that went to the share sheet, until the user says whether they saved it. */
export const SHARED = 'backup.awaitingAnswer';
/** When the first change was made that is in no export, and that no reminder was dismissed for. */
export const UNEXPORTED = 'backup.firstUnexported';
/** The data's last change when the reminder was dismissed. */
const DISMISSED = 'backup.reminderDismissed';
/** The database's size when its warning was dismissed. */
export const SIZE_NOTED = 'backup.sizeNoted';

export const storeDeviceValue = ({ records }, id, value) => records.commit([setDeviceValue(id, value)]);

/** `{ exportedAt, dataChanged, settingsChanged }`. */
export const exportStatusOf = (records, now) =>
  exportStatus({
    exported: records.device(EXPORTED),
    changedAt: records.device(LAST_CHANGE),
    settings: records.settings(),
    now,
  });

/** What is known of the data's exports, which no snapshot holds. */
export function exportMemory({ records, now }) {
  const { exportedAt, dataChanged } = exportStatusOf(records, now());
  const settings = records.device(EXPORTED)?.settings ?? records.settings();
  return { exportedAt, dataChanged, settings, unexported: records.device(UNEXPORTED) ?? null };
}

/** The changes that bring back an `exportMemory`, once its data is back. With none, only the settings can tell. */
export function recallingExport(records, { exportedAt, dataChanged, settings, unexported = null } = {}) {
  const changedAt = dataChanged ? null : records.device(LAST_CHANGE);
  return [
    setDeviceValue(EXPORTED, exportedAt ? { exportedAt, changedAt, settings } : null),
    setDeviceValue(UNEXPORTED, unexported),
  ];
}

export const unexportedSince = (records, now) =>
  exportStatusOf(records, now).dataChanged
    ? firstUnexported({
        changedAt: records.device(LAST_CHANGE),
        noted: records.device(UNEXPORTED),
        dismissed: records.device(DISMISSED),
        now,
      })
    : null;

/** Holds on to the first change since the last export, before later ones hide it. */
export async function noteUnexported(app) {
  const since = unexportedSince(app.records, app.now());
  if (since && since !== app.records.device(UNEXPORTED)) await storeDeviceValue(app, UNEXPORTED, since);
}

export const dismissReminder = ({ records }) =>
  records.commit([setDeviceValue(DISMISSED, records.device(LAST_CHANGE)), setDeviceValue(UNEXPORTED, null)]);
