import { CampaignEntriesScreen } from './CampaignEntriesScreen';
import { CampaignHubScreen } from './CampaignHubScreen';
import { CampaignListScreen } from './CampaignListScreen';
import { CampaignNamesScreen } from './CampaignNamesScreen';
import { NoteScreen } from './NoteScreen';
import { PageScreen } from './PageScreen';
import { WrapUpScreen } from './WrapUpScreen';

export const campaignRoutes = {
  CampaignList: () => CampaignListScreen,
  CampaignHub: () => CampaignHubScreen,
  CampaignEntries: () => CampaignEntriesScreen,
  CampaignNames: () => CampaignNamesScreen,
  Note: () => NoteScreen,
  Page: () => PageScreen,
  WrapUp: () => WrapUpScreen,
};
