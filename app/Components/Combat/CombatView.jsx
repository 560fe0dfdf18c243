import { StyleSheet, View } from 'react-native';
import { useFight, useFightCampaign, useFightState } from '../../hooks/useFight';
import { useTextWidth } from '../../hooks/useTextWidth';
import { turnOf, turnsOf } from '../../rules/combat/order/playOrder';
import { Button, Empty, IconButton, Notice, Screen } from '../Kit';
import { useQuickNote } from '../Notes/useQuickNote';
import { SearchButton } from '../Records/SearchButton';
import { ActiveBlock } from './ActiveBlock';
import { CombatList } from './Rows/CombatList';
import { useEnding } from './Disputes';
import { FightControls } from './FightControls';
import { TacticsLine } from './Prepared/Tactics';
import { useAdding } from './useAdding';
import { useCombatHandlers } from './useCombatHandlers';
import { usePadControls } from './Pads/usePad';

/** From this width, the active creature's stat block has room beside the order. */
const TABLET = 720;

const TurnCount = () =>
  useFight((fight) => `Turn ${turnOf(fight, fight.encounter.activeId) + 1} of ${turnsOf(fight).length}`);

function HeaderButtons() {
  const campaignId = useFightCampaign(useFight(({ encounter }) => encounter.id))?.id;
  const edition = useFight(({ encounter }) => encounter.edition);
  const end = useEnding();
  const quickNote = useQuickNote();
  const adding = useAdding();
  const width = useTextWidth();
  const roomy = width >= 390;
  return (
    <>
      <SearchButton inFight campaignId={campaignId} edition={edition} />
      <IconButton once icon="pencil-plus" label="Quick note" onPress={() => quickNote(campaignId)} />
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
  const width = useTextWidth();
  const tablet = width >= TABLET;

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
      wide={tablet}
      panel={<FightControls controls={controls} reorder={reorder} />}
    >
      {peopled ? (
        <View style={styles.panes}>
          <View style={styles.pane}>
            <CombatList controls={controls} handlers={handlers} />
          </View>
          {tablet ? (
            <View style={styles.pane}>
              <ActiveBlock />
            </View>
          ) : null}
        </View>
      ) : (
        <Empty icon="sword-cross" title="Nobody is left" text="Add a monster, undo, or end the fight." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' }, pane: { flex: 1 } });
