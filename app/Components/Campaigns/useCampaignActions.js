import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { describeDelete } from '../../rules/campaigns';
import { deleteCampaign, renameCampaign, unfinishedIn } from '../../services/campaigns';
import { summariseCampaign } from '../../services/campaignSummary';
import { useCampaignExport } from '../Backup/useCampaignExport';
import { useSafetySnapshot } from '../Backup/useSafetySnapshot';
import { Confirm, Menu, Prompt } from '../Kit';
import { useHistoryOption } from '../Records/useHistoryOption';
import { CampaignEdition } from './CampaignEdition';

/** What the list and the hub can do to a campaign, each given its id. */
export function useCampaignActions() {
  const app = useApp();
  const { open, runDelete } = useFeedback();
  const showExports = useCampaignExport();
  const protect = useSafetySnapshot();
  const historyOption = useHistoryOption();

  const campaignOf = (id) => app.records.get('campaigns', id);
  const chooseEdition = (id) => open(CampaignEdition, { id });

  const rename = (id) =>
    open(Prompt, {
      title: 'Rename campaign',
      label: 'Campaign name',
      autoCapitalize: 'words',
      initial: campaignOf(id).name,
      submit: (name) => renameCampaign(app, id, name),
    });

  async function confirmDelete(id) {
    const summary = summariseCampaign(app, campaignOf(id));
    const text = describeDelete({ ...summary, drafts: unfinishedIn(app, id).length });
    const question = { title: 'Delete this campaign?', text };
    if (!(await open(Confirm, { ...question, confirm: 'Delete', danger: true }))) return;
    if (await protect('campaign delete')) await runDelete(summary.name, deleteCampaign, id);
  }

  const showMenu = (id) =>
    open(Menu, {
      title: campaignOf(id).name,
      options: [
        { title: 'Rename', icon: 'pencil', onPress: () => rename(id) },
        { title: 'Rules edition', icon: 'book-open-variant', onPress: () => chooseEdition(id) },
        { title: 'Export', icon: 'export-variant', onPress: () => showExports(campaignOf(id)) },
        historyOption('campaigns', id),
        { title: 'Delete', icon: 'delete-outline', danger: true, onPress: () => confirmDelete(id) },
      ],
    });

  return { showMenu, chooseEdition, confirmDelete };
}
