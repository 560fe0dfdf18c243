import { useState } from 'react';
import { useLoaded } from '../../hooks/useLoaded';
import { openPicked, pickFile } from '../../services/backup/reading';
import { newestGoodSnapshot } from '../../services/backup/recovery';
import { Button, LinkButton, Notice, SectionHeader, Txt } from '../Kit';
import { BackupSummary } from './BackupSummary';

/** The ways to go on without the old database. `attempt(work)` runs one and shows its failure. */
export function RecoveryOptions({ storage, recover, attempt, busy }) {
  const snapshot = useLoaded(newestGoodSnapshot, storage);
  const [picked, setPicked] = useState(null);
  const [asking, setAsking] = useState(false);
  const backup = picked ?? snapshot.value;
  const control = (work) => ({ once: true, disabled: busy, onPress: () => attempt(work) });

  async function pick() {
    const file = await pickFile(storage);
    if (file) setPicked(await openPicked(storage, file));
  }

  return (
    <>
      <SectionHeader title={picked ? 'The file that you chose' : 'Newest good snapshot'} />
      {backup ? (
        <>
          <BackupSummary backup={backup} />
          <Button
            tone="primary"
            large
            title={picked ? 'Restore this backup' : 'Restore this snapshot'}
            {...control(() => recover({ startOver: true, backup, isExport: Boolean(picked) }))}
          />
        </>
      ) : (
        <Txt color="muted">
          {snapshot.loading ? 'Looking for snapshots…' : 'This phone has none that can be read.'}
        </Txt>
      )}
      <Button title="Import backup" icon="tray-arrow-down" {...control(pick)} />
      {asking ? (
        <>
          <Notice text="The app will start empty. The old data file and your snapshots stay on this phone." />
          <Button title="Start empty" tone="danger" {...control(() => recover({ startOver: true }))} />
        </>
      ) : (
        <LinkButton title="Start without my data" once onPress={() => setAsking(true)} />
      )}
    </>
  );
}
