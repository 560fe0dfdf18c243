import { CampaignListScreen } from './CampaignListScreen';

export const campaignRoutes = {
  CampaignList: () => CampaignListScreen,
};
