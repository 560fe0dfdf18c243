import { BossEditorScreen } from './BossEditorScreen';
import { CampaignEntriesScreen } from './CampaignEntriesScreen';
import { CampaignHubScreen } from './CampaignHubScreen';
import { CampaignListScreen } from './CampaignListScreen';
import { CampaignNamesScreen } from './CampaignNamesScreen';
import { GroupEditorScreen } from './GroupEditorScreen';
import { ItemHolderScreen } from './ItemHolderScreen';
import { MentionsScreen } from './MentionsScreen';
import { NoteEditorScreen } from './NoteEditorScreen';

export const campaignRoutes = {
  CampaignList: () => CampaignListScreen,
  CampaignHub: () => CampaignHubScreen,
  CampaignEntries: () => CampaignEntriesScreen,
  CampaignNames: () => CampaignNamesScreen,
  Mentions: () => MentionsScreen,
  ItemHolder: () => ItemHolderScreen,
  NoteEditor: () => NoteEditorScreen,
  GroupEditor: () => GroupEditorScreen,
  BossEditor: () => BossEditorScreen,
};
