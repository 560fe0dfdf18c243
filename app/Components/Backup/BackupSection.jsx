import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useSnapshots } from '../../hooks/useSnapshots';
import { Button, Icon, Inline, Row, SectionHeader } from '../Kit';
import { BackupStatus } from './BackupStatus';
import { FolderRow } from './FolderRow';
import { UndoNotice } from './UndoNotice';
import { useBackupActions } from './useBackupActions';

/** The backup part of Settings. */
export function BackupSection() {
  const navigation = useNavigation();
  const { files } = useApp();
  const { exportBackup, saveToFolder, previewFile } = useBackupActions();
  const { snapshots, databaseBytes, failure, folderFailure } = useSnapshots();
  const importBackup = async () => (await previewFile()) && navigation.navigate('ImportBackup');
  return (
    <>
      <SectionHeader title="Backup" />
      <UndoNotice />
      <BackupStatus snapshots={snapshots} databaseBytes={databaseBytes} failure={failure} />
      <Button title="Export backup" icon="export-variant" tone="primary" large once onPress={exportBackup} />
      <Inline>
        {files.hasFolders ? (
          <Button title="Save to folder" icon="folder-download" grow once onPress={saveToFolder} />
        ) : null}
        <Button title="Import backup" icon="tray-arrow-down" grow once onPress={importBackup} />
      </Inline>
      <Row
        icon="history"
        title="Snapshots"
        detail="Bring back something deleted or changed"
        badge={<Icon name="chevron-right" color="muted" />}
        onPress={() => navigation.navigate('Snapshots')}
      />
      {files.hasFolders ? <FolderRow failure={folderFailure} /> : null}
    </>
  );
}
