import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useSnapshots } from '../../hooks/useSnapshots';
import { useStoredData } from '../../hooks/useStoredData';
import { describeReason, holdsRecords } from '../../rules/backup/snapshots';
import { showMoment } from '../../rules/history/wording';
import { COLLECTIONS } from '../../rules/kinds';
import { compareWithSnapshot, snapshotReader } from '../../store/historyActions';
import { Notice, SectionHeader, Stack, Txt } from '../Kit';
import { Changes } from './Changes';
import { OpenableRows } from './OpenableRows';
import { useNow } from '../../hooks/useNow';

function SinceSnapshot({ name, collection, id }) {
  const app = useApp();
  const [listOf] = useState(() => snapshotReader(app, name));
  const found = useStoredData(compareWithSnapshot, listOf, collection, id);
  const { noun } = COLLECTIONS[collection];
  if (!found) return <Txt color="muted">Reading…</Txt>;
  if (found.failure) return <Notice danger text={found.failure} />;
  if (!found.entries) return <Txt color="muted">This {noun} is not in this snapshot.</Txt>;
  if (found.entries.length === 0) return <Txt color="muted">This {noun} is the same as it was then.</Txt>;
  return found.entries.map((entry) => (
    <Stack key={entry.id}>
      {entry.rowName || entry.changes.length === 1 ? (
        <Txt kind="strong">{entry.rowName ?? entry.changes[0].label}</Txt>
      ) : null}
      <Changes entry={entry} />
    </Stack>
  ));
}

/** The snapshots, each of which opens to how a record has changed since. */
export function InSnapshots({ collection, id, openId, onOpen }) {
  const now = useNow();
  const { snapshots = [] } = useSnapshots();
  const rows = snapshots.filter(holdsRecords).map(({ name, takenAt, reason }) => ({
    id: name,
    when: showMoment(takenAt, now),
    what: describeReason(reason),
  }));
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="In snapshots" />
      <OpenableRows
        rows={rows}
        openId={openId}
        onOpen={onOpen}
        drawOpen={(row) => <SinceSnapshot name={row.id} collection={collection} id={id} />}
      />
    </>
  );
}
