import { useWindowDimensions } from 'react-native';
import { useFightActions } from '../../hooks/useFight';
import { lastDone } from '../../rules/combat/history';
import { Button, Empty, Notice, Screen } from '../Kit';
import { CombatList } from './CombatList';
import { FightControls } from './FightControls';
import { useAdding } from './useAdding';
import { useCombatHandlers } from './useCombatHandlers';
import { usePadControls } from './usePad';

function HeaderButtons({ canUndo }) {
  const { undo, end } = useFightActions();
  const adding = useAdding();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= 380;
  return (
    <>
      <Button icon="undo-variant" label="Undo" disabled={!canUndo} onPress={undo} />
      <Button
        icon={roomy ? 'plus' : 'paw'}
        title={roomy ? 'Monster' : ''}
        label="Add monster"
        once
        onPress={adding.monster}
      />
      <Button title="End" once onPress={end} />
    </>
  );
}

/** The fight under way. */
export function CombatView({ session: { fight, steps }, failure, reorder }) {
  'use memo';
  const { encounter, combatants } = fight;
  const controls = usePadControls();
  const handlers = useCombatHandlers(controls, reorder);

  return (
    <Screen
      title={`Round ${encounter.round}`}
      subtitle={combatants.length ? `Turn ${encounter.turnIndex + 1} of ${combatants.length}` : undefined}
      actions={<HeaderButtons canUndo={Boolean(lastDone(steps))} />}
      pinned={failure && <Notice danger text={failure} />}
      scroll={false}
      panel={<FightControls fight={fight} controls={controls} reorder={reorder} />}
    >
      {combatants.length ? (
        <CombatList fight={fight} controls={controls} handlers={handlers} />
      ) : (
        <Empty icon="sword-cross" title="Nobody is left" text="Add a monster, undo, or end the fight." />
      )}
    </Screen>
  );
}
