import { useFeedback } from '../../hooks/useFeedback';
import { useApp } from '../../hooks/useApp';
import { Menu } from '../Kit';
import { useBackupActions } from './useBackupActions';

/** `showExports(campaign)` offers the ways to take one campaign elsewhere. */
export function useCampaignExport() {
  const { files } = useApp();
  const { open } = useFeedback();
  const { exportCampaign } = useBackupActions();
  return ({ id, name }) => {
    const option = (title, icon, what, toFolder) => ({
      title,
      icon,
      onPress: () => exportCampaign(id, what, toFolder),
    });
    return open(Menu, {
      title: `Export ${name}`,
      subtitle: 'Both include your plans and secrets. Neither is for players.',
      options: [
        option('Share as a backup file', 'export-variant', 'backup'),
        option('Share notes as Markdown', 'language-markdown', 'notes'),
        files.hasFolders && option('Save backup file to folder', 'folder-download', 'backup', true),
        files.hasFolders && option('Save Markdown to folder', 'folder-download', 'notes', true),
      ],
    });
  };
}
