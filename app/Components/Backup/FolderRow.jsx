import { useFeedback } from '../../hooks/useFeedback';
import { useDeviceValue } from '../../hooks/useRecords';
import { FOLDER } from '../../services/backup/deviceValues';
import { Menu, Notice, Row } from '../Kit';
import { useBackupActions } from './useBackupActions';

const TITLE = 'Daily copy to a folder';

/** Android only: a folder that gets each daily snapshot, and outlives an uninstall. */
export function FolderRow({ failure }) {
  const { open } = useFeedback();
  const { chooseFolder, forgetFolder } = useBackupActions();
  const folder = useDeviceValue(FOLDER);
  const options = [
    { title: 'Choose another folder', icon: 'folder-search', onPress: chooseFolder },
    { title: 'Stop copying', icon: 'folder-off', onPress: forgetFolder },
  ];
  return (
    <>
      <Row
        icon="folder-sync"
        title={TITLE}
        detail={folder ? `Copies go to “${folder.name}”` : 'Off. Copies in a folder outlive an uninstall.'}
        once
        onPress={folder ? () => open(Menu, { title: TITLE, options }) : chooseFolder}
      />
      <Notice
        danger
        text={failure}
        actions={[{ title: 'Choose folder', once: true, onPress: chooseFolder }]}
      />
    </>
  );
}
