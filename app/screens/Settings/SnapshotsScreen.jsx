import { useBackupActions } from '../../Components/Backup/useBackupActions';
import { Button, Empty, Notice, Row, Screen, Txt, Well } from '../../Components/Kit';
import { useSnapshots } from '../../hooks/useSnapshots';
import { describeCounts } from '../../rules/backup/format';
import { describeReason, isSafety } from '../../rules/backup/snapshots';
import { MANUAL_KEPT } from '../../rules/backup/thinning';
import { showDateTime } from '../../rules/dates';

function SnapshotRow({ snapshot, onPress }) {
  const reason = describeReason(snapshot.reason);
  const date = showDateTime(snapshot.takenAt);
  return (
    <Row
      icon={isSafety(snapshot) ? 'shield-check' : 'calendar-clock'}
      title={date}
      label={`${reason}, ${date}`}
      detail={`${reason}\n${describeCounts(snapshot.counts)}`}
      detailLines={5}
      chevron
      once
      onPress={onPress}
    />
  );
}

export function SnapshotsScreen({ navigation }) {
  const { snapshots, failure } = useSnapshots();
  const { previewSnapshot, takeSnapshot } = useBackupActions();
  const restore = async (name) => (await previewSnapshot(name)) && navigation.navigate('ImportBackup');
  return (
    <Screen
      title="Snapshots"
      footer={<Button large title="Take a snapshot now" icon="plus" once onPress={takeSnapshot} />}
    >
      <Notice danger text={failure} />
      {snapshots?.length === 0 ? (
        <Empty
          icon="history"
          title="No snapshots yet"
          text="The app takes one each day that your data changes, and before an import or a large delete."
        />
      ) : (
        <Txt kind="small" color="muted">
          Open one to see how it differs from today. You can bring back a single campaign or note, or
          everything. The latest {MANUAL_KEPT} that you take yourself are kept; the rest thin out with age.
        </Txt>
      )}
      <Well>
        {snapshots?.map((snapshot) => (
          <SnapshotRow key={snapshot.name} snapshot={snapshot} onPress={() => restore(snapshot.name)} />
        ))}
      </Well>
    </Screen>
  );
}
