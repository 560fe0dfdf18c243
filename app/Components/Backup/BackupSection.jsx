import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useSnapshots } from '../../hooks/useSnapshots';
import { Button, Inline, Row, SectionHeader, Well } from '../Kit';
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
      <Well>
        <Row
          chevron
          icon="history"
          title="Snapshots"
          detail="All of your data, as it was on earlier days"
          onPress={() => navigation.navigate('Snapshots')}
        />
        <Row
          chevron
          icon="delete-restore"
          title="Recently deleted"
          detail="Bring back anything from the last 90 days"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Well>
      {files.hasFolders ? <FolderRow failure={folderFailure} /> : null}
    </>
  );
}
