import { useWindowDimensions } from 'react-native';
import { useFight, useFightActions, useFightCampaign, useFightState } from '../../hooks/useFight';
import { lastDone } from '../../rules/combat/history';
import { turnOf, turnsOf } from '../../rules/combat/order/playOrder';
import { Button, Empty, Notice, Screen } from '../Kit';
import { SearchButton } from '../Records/SearchButton';
import { CombatList } from './Rows/CombatList';
import { useEnding } from './Disputes';
import { FightControls } from './FightControls';
import { TacticsLine } from './Prepared/Tactics';
import { useAdding } from './useAdding';
import { useCombatHandlers } from './useCombatHandlers';
import { usePadControls } from './Pads/usePad';

const TurnCount = () =>
  useFight((fight) => `Turn ${turnOf(fight, fight.encounter.activeId) + 1} of ${turnsOf(fight).length}`);

function UndoButton() {
  const { undo } = useFightActions();
  const canUndo = useFight((_, steps) => Boolean(lastDone(steps)));
  return <Button icon="undo-variant" label="Undo" disabled={!canUndo} onPress={undo} />;
}

function HeaderButtons() {
  const campaignId = useFightCampaign(useFight(({ encounter }) => encounter.id))?.id;
  const edition = useFight(({ encounter }) => encounter.edition);
  const end = useEnding();
  const adding = useAdding();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= 420;
  return (
    <>
      <SearchButton inFight campaignId={campaignId} edition={edition} />
      <UndoButton />
      <Button icon="plus" title={roomy ? 'Monster' : ''} label="Add monster" once onPress={adding.monster} />
      <Button title="End" once onPress={end} />
    </>
  );
}

/** The fight under way. Each part follows what it shows, so an action redraws only what it changes. */
export function CombatView({ reorder }) {
  const round = useFight(({ encounter }) => encounter.round);
  const peopled = useFight(({ combatants }) => combatants.length > 0);
  const failure = useFightState((state) => state.failure);
  const controls = usePadControls();
  const handlers = useCombatHandlers(controls, reorder);

  return (
    <Screen
      title={`Round ${round}`}
      subtitle={peopled && <TurnCount />}
      actions={<HeaderButtons />}
      pinned={
        <>
          <Notice danger text={failure} />
          <TacticsLine />
        </>
      }
      scroll={false}
      panel={<FightControls controls={controls} reorder={reorder} />}
    >
      {peopled ? (
        <CombatList controls={controls} handlers={handlers} />
      ) : (
        <Empty icon="sword-cross" title="Nobody is left" text="Add a monster, undo, or end the fight." />
      )}
    </Screen>
  );
}
