import { Screen } from '../../Components/Kit';

export function CampaignListScreen() {
  return <Screen title="Campaigns" />;
}
