import { LinkButton } from '../Kit';
import { useBackupActions } from './useBackupActions';

export function DeleteAllButton() {
  const { deleteAll } = useBackupActions();
  return <LinkButton title="Delete all data" color="danger" once onPress={deleteAll} />;
}
