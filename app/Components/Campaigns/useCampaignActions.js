import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { describeDelete } from '../../rules/campaigns';
import { isSample } from '../../rules/sample';
import { deleteCampaign, renameCampaign, unfinishedIn } from '../../services/campaigns';
import { summariseCampaign } from '../../services/campaigns/campaignSummary';
import { isSampleChanged } from '../../services/sample';
import { removeSample as removeWholeSample, restoreFight } from '../../store/fightActions';
import { createProgressStore } from '../../store/progressStore';
import { useCampaignExport } from '../Backup/useCampaignExport';
import { useSafetySnapshot } from '../Backup/useSafetySnapshot';
import { Confirm, Menu, Prompt } from '../Kit';
import { useHistoryOption } from '../Records/useHistoryOption';
import { CampaignEdition } from './CampaignEdition';

/** What the list and the hub can do to a campaign, each given its id. */
export function useCampaignActions() {
  const app = useApp();
  const { open, run, runDelete, offerRestore } = useFeedback();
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

  /** It asks first once the user has put anything into it. */
  async function removeSample(id, asks = isSampleChanged(app, id)) {
    const text =
      'Its party, groups, boss, notes and fights go with it, and so do your changes to them. Each stays in Recently deleted, in Settings.';
    if (
      asks &&
      !(await open(Confirm, { title: 'Remove the sample?', text, confirm: 'Remove', danger: true }))
    )
      return;
    const undo = await app
      .singleton(createProgressStore)
      .during('Deleting', () => run(removeWholeSample, id));
    if (undo) offerRestore('Removed', 'the sample', () => run(restoreFight, undo));
  }

  async function confirmDelete(id) {
    if (isSample(id)) return removeSample(id, true);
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

  return { showMenu, chooseEdition, confirmDelete, removeSample };
}
