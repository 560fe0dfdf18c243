import { useCallback } from 'react';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { Empty, Notice, Screen } from '../../Components/Kit';
import { WrapUp } from '../../Components/WrapUp/WrapUp';
import { useApp } from '../../hooks/useApp';
import { useLoaded } from '../../hooks/useLoaded';
import { fightName } from '../../rules/combat/summary';
import { nightOfCampaign } from '../../services/wrapUp';

function Night({ campaign, contents: { fights: underWay } }) {
  const app = useApp();
  const { value: night, error } = useLoaded(
    useCallback((id) => nightOfCampaign(app, id), [app]),
    campaign.id,
  );
  const screen = { title: 'Wrap up', subtitle: campaign.name };
  if (!night)
    return <Screen {...screen}>{error ? <Empty title="The fights could not be read" /> : null}</Screen>;
  return (
    <WrapUp {...screen} night={night}>
      <Notice
        text={underWay.length > 0 && `Not counted until it ends: ${underWay.map(fightName).join(', ')}.`}
      />
    </WrapUp>
  );
}

/** The wrap-up of a campaign's last game night. */
export const WrapUpScreen = ({ route }) => (
  <CampaignScope campaignId={route.params.campaignId} Body={Night} />
);
