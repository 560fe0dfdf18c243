import { describeUnexported } from '../../rules/backup/preview';
import { Inline, Frame, Icon, Notice, Stack, Txt } from '../Kit';
import { useDerived } from '../../hooks/useDerived';
import { useFeedback } from '../../hooks/useFeedback';
import { useDeviceValue, useRecords } from '../../hooks/useRecords';
import { sizeWarning } from '../../rules/backup/thinning';
import { showDateTime } from '../../rules/dates';
import { markExported } from '../../services/backup/exporting';
import { exportStatusOf, SHARED, storeDeviceValue } from '../../services/backup/deviceValues';

const Fact = ({ icon, color = 'muted', children }) => (
  <Inline top>
    <Icon name={icon} size={19} color={color} />
    <Stack grow>
      <Txt kind="small">{children}</Txt>
    </Stack>
  </Inline>
);

function exportFact(lastExportAt, changed) {
  if (!lastExportAt) return 'No export yet. An export is the copy that you keep away from this phone.';
  return `Last export: ${showDateTime(lastExportAt)}. ${changed ? 'There are changes since.' : 'No changes since.'}`;
}

function snapshotFact(snapshots) {
  if (!snapshots) return 'Looking for snapshots…';
  if (snapshots.length === 0) return 'No snapshot yet. One is taken each day that your data changes.';
  return `Last snapshot: ${showDateTime(snapshots[0].takenAt)}.`;
}

/** What is known about this phone's backups, and nothing more. */
export function BackupStatus({ snapshots, databaseBytes, failure }) {
  const { run } = useFeedback();
  const status = useDerived(({ records, now }) => exportStatusOf(records, now()));
  const lastExportAt = status.exportedAt;
  const changed = status.dataChanged || status.settingsChanged;
  const shared = useDeviceValue(SHARED);
  const drafts = useRecords('drafts');
  const exported = Boolean(lastExportAt) && !changed;
  return (
    <>
      <Frame tone="wood" padded>
        <Fact icon={exported ? 'check-circle' : 'export-variant'} color={exported ? 'heal' : 'gold'}>
          {exportFact(lastExportAt, changed)}
        </Fact>
        {drafts.length > 0 ? (
          <Fact icon="pencil" color="gold">
            {describeUnexported(drafts)}
          </Fact>
        ) : null}
        <Fact icon="history" color={snapshots?.length ? 'heal' : 'muted'}>
          {snapshotFact(snapshots)}
        </Fact>
        <Fact icon="cloud-outline">
          Included in your phone’s backup if that is switched on. This app can’t check.
        </Fact>
      </Frame>
      {shared ? (
        <Notice
          text={`Did you save the export of ${showDateTime(shared.exportedAt)}?`}
          actions={[
            { title: 'I saved it', once: true, onPress: () => run(markExported, shared) },
            { title: 'No', once: true, onPress: () => run(storeDeviceValue, SHARED, null) },
          ]}
        />
      ) : null}
      <Notice danger text={failure} />
      <Notice text={sizeWarning(databaseBytes)} />
    </>
  );
}
