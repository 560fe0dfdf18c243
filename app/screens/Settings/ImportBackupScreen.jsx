import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { ImportPreview } from '../../Components/Backup/ImportPreview';
import { useBackupActions } from '../../Components/Backup/useBackupActions';
import { Backdrop } from '../../Components/Kit';
import { useSingleton, useStore } from '../../hooks/useApp';
import { createImportStore } from '../../store/importStore';

/** Confirms the backup in the import store, and returns to Settings once there is none. */
export function ImportBackupScreen({ navigation }) {
  const imports = useSingleton(createImportStore);
  const pending = useStore(imports);
  const { refreshPreview } = useBackupActions();

  useEffect(() => navigation.addListener('beforeRemove', imports.close), [navigation, imports]);
  // Records can be edited in another tab while this waits.
  useEffect(() => navigation.addListener('focus', refreshPreview), [navigation, refreshPreview]);
  const done = !pending;
  useFocusEffect(
    useCallback(() => {
      if (done && navigation.getState().routes.at(-1).name === 'ImportBackup') navigation.popToTop();
    }, [done, navigation]),
  );

  return pending ? <ImportPreview pending={pending} /> : <Backdrop />;
}
