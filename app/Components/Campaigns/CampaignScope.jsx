import { useHub } from '../../hooks/useHub';
import { useLeaveIfGone } from '../../hooks/useLeave';
import { Screen } from '../Kit';

/**
 * Draws `<Body campaign contents />` once a campaign's notes are in, so nothing moves under a finger.
 * If the campaign is deleted, here or in another tab, the screen leaves.
 */
export function CampaignScope({ campaignId, Body, ...props }) {
  const { campaign, contents } = useHub(campaignId);
  useLeaveIfGone(!campaign);
  if (!campaign || !contents) return <Screen title={campaign?.name} />;
  return <Body campaign={campaign} contents={contents} {...props} />;
}
