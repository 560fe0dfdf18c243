import { useNavigation } from '@react-navigation/native';
import { useSingleton, useStore } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useDeviceValue, useRecordStore } from '../../hooks/useRecords';
import { reminderDue } from '../../rules/backup/reminder';
import { holdsRecords } from '../../rules/backup/snapshots';
import { sizeWarning } from '../../rules/backup/thinning';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import {
  dismissReminder,
  SIZE_NOTED,
  storeDeviceValue,
  unexportedSince,
} from '../../services/backup/deviceValues';
import { createSnapshotStore } from '../../store/snapshotStore';
import { Notice } from '../Kit';

/** A dismissed size warning returns once the data has grown by this much. */
const REGROWTH_BYTES = 2_000_000;

/** At most one line about backups, for the top of the campaign list. Usually it is nothing. */
export function BackupReminder() {
  const navigation = useNavigation();
  const { run } = useFeedback();
  const { snapshots, databaseBytes, failure, folderFailure } = useStore(useSingleton(createSnapshotStore));
  const untouched = useRecordStore((records) => !records.device(LAST_CHANGE));
  const due = useRecordStore((records, app) => {
    const since = unexportedSince(records, app.now());
    return Boolean(since) && reminderDue(since, app.now());
  });
  const sizeNoted = useDeviceValue(SIZE_NOTED) ?? 0;
  const go = (title, screen) => ({
    title,
    onPress: () => navigation.navigate('Settings', { screen, initial: false, pop: true }),
  });

  if (untouched && snapshots?.some(holdsRecords)) {
    const text = 'The app’s data is empty, but this phone has snapshots of earlier work.';
    return <Notice text={text} actions={[go('Restore', 'Snapshots')]} />;
  }
  if (failure ?? folderFailure) {
    return <Notice text={failure ?? folderFailure} actions={[go('Review', 'SettingsHome')]} />;
  }
  if (sizeWarning(databaseBytes) && databaseBytes >= sizeNoted + REGROWTH_BYTES) {
    return (
      <Notice
        text={sizeWarning(databaseBytes)}
        actions={[go('Back up', 'SettingsHome')]}
        onDismiss={() => run(storeDeviceValue, SIZE_NOTED, databaseBytes)}
      />
    );
  }
  if (!due) return null;
  const dismiss = { title: 'Later', label: 'Remind me later', onPress: () => run(dismissReminder) };
  return (
    <Notice text="Two weeks of changes have no export." actions={[go('Back up', 'SettingsHome'), dismiss]} />
  );
}
