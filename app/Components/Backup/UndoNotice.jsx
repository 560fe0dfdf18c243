import { useDeviceValue, useRecordStore } from '../../hooks/useRecords';
import { DAY, showDateTime } from '../../rules/dates';
import { UNDO } from '../../services/backup/deviceValues';
import { Notice } from '../Kit';
import { useBackupActions } from './useBackupActions';

const OFFERED_FOR = 7 * DAY;
const DONE = { import: 'Imported', restore: 'Restored', delete: 'All data deleted' };

/** The way back from the last import, restore or "Delete all data". Later it is only in the list of snapshots. */
export function UndoNotice() {
  const { undo } = useBackupActions();
  const last = useDeviceValue(UNDO);
  const lapsed = useRecordStore(
    (_, { now }) => Math.abs(Date.parse(now()) - Date.parse(last?.at)) > OFFERED_FOR,
  );
  if (!last || lapsed) return null;
  return (
    <Notice
      text={`${DONE[last.reason]} ${showDateTime(last.at)}.`}
      actions={[{ title: `Undo ${last.reason}`, once: true, onPress: undo }]}
    />
  );
}
