import { useCallback } from 'react';
import { Empty, LinkButton, Screen } from '../../Components/Kit';
import { WrapUp } from '../../Components/WrapUp/WrapUp';
import { useApp } from '../../hooks/useApp';
import { useFightCampaign } from '../../hooks/useFight';
import { useFightActions } from '../../hooks/useFightActions';
import { useLoaded } from '../../hooks/useLoaded';
import { nightOfFight } from '../../services/wrapUp';

/** The wrap-up of one ended fight. */
export function FightSummaryScreen({ navigation, route: { params } }) {
  const app = useApp();
  const { reopen } = useFightActions();
  const campaign = useFightCampaign(params.id);
  const { value: night, error } = useLoaded(
    useCallback((id) => nightOfFight(app, id), [app]),
    params.id,
  );
  if (!night)
    return <Screen title="Summary">{error ? <Empty title="This fight has been deleted" /> : null}</Screen>;

  const reopening = night.canReopen && (
    <LinkButton
      title="Reopen"
      label="Reopen the fight"
      once
      onPress={async () => (await reopen(params.id)) && navigation.popToTop()}
    />
  );
  return <WrapUp title="Summary" subtitle={campaign?.name} actions={reopening || null} night={night} />;
}
