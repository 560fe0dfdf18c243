import { useCallback } from 'react';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { Empty, Notice, Screen, Txt } from '../../Components/Kit';
import { WrapUp } from '../../Components/WrapUp/WrapUp';
import { useApp } from '../../hooks/useApp';
import { useLoaded } from '../../hooks/useLoaded';
import { useRecordStore } from '../../hooks/useRecords';
import { fightName } from '../../rules/combat/summary';
import { nightOf, showDate } from '../../rules/dates';
import { dotted } from '../../rules/text';
import { endingsOf, nightOfCampaign } from '../../services/wrapUp';

function Night({ campaign, contents: { fights: underWay } }) {
  const app = useApp();
  const { value: night, error } = useLoaded(
    useCallback((id) => nightOfCampaign(app, id), [app]),
    campaign.id,
  );
  const screen = { title: 'Wrap up', subtitle: dotted(night && showDate(nightOf(night.at)), campaign.name) };
  if (!night)
    return <Screen {...screen}>{error ? <Empty title="The fights could not be read" /> : null}</Screen>;
  return (
    <WrapUp {...screen} night={night}>
      <Notice
        text={underWay.length > 0 && `Not counted until it ends: ${underWay.map(fightName).join(', ')}.`}
      />
      {night.fights.length + underWay.length === 0 ? (
        <Txt color="muted">No fight is waiting to be wrapped up. Anything that you award here is extra.</Txt>
      ) : null}
    </WrapUp>
  );
}

/** The sheet starts again when a fight ends or is reopened, as one may in another tab. */
function LatestNight(props) {
  const endings = useRecordStore((_, app) => endingsOf(app, props.campaign.id));
  return <Night key={endings} {...props} />;
}

/** The wrap-up of a campaign's last game night. */
export const WrapUpScreen = ({ route }) => (
  <CampaignScope campaignId={route.params.campaignId} Body={LatestNight} />
);
