import { CampaignEntriesScreen } from './CampaignEntriesScreen';
import { CampaignHubScreen } from './CampaignHubScreen';
import { CampaignListScreen } from './CampaignListScreen';
import { CampaignNamesScreen } from './CampaignNamesScreen';
import { MentionsScreen } from './MentionsScreen';

export const campaignRoutes = {
  CampaignList: () => CampaignListScreen,
  CampaignHub: () => CampaignHubScreen,
  CampaignEntries: () => CampaignEntriesScreen,
  CampaignNames: () => CampaignNamesScreen,
  Mentions: () => MentionsScreen,
};
