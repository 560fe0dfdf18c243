import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFightActions } from '../../hooks/useFight';
import { everyEnemyIsDown } from '../../rules/combat/fight';
import { lastDone } from '../../rules/combat/history';
import { canGoBack, canGoOn, upNext } from '../../rules/combat/turns';
import { Button, Empty, Inline, Notice, Screen } from '../Kit';
import { CombatList } from './CombatList';
import { ConditionPad } from './ConditionPad';
import { DamagePad } from './DamagePad';
import { InitiativePad } from './InitiativePad';
import { SavePrompts } from './SavePrompts';
import { useAdding } from './useAdding';
import { useCombatHandlers } from './useCombatHandlers';
import { useFightMenu } from './useFightMenu';
import { usePad } from './usePad';

const PADS = { hp: DamagePad, conditions: ConditionPad, initiative: InitiativePad };

const HeaderButtons = memo(function HeaderButtons({ canUndo }) {
  const { undo, end } = useFightActions();
  const adding = useAdding();
  const roomy = useWindowDimensions().width >= 380;
  return (
    <>
      <Button icon="undo-variant" label="Undo" disabled={!canUndo} onPress={undo} />
      <Button
        icon={roomy ? 'plus' : 'paw'}
        title={roomy ? 'Monster' : ''}
        label="Add monster"
        onPress={adding.monster}
      />
      <Button title="End" once onPress={end} />
    </>
  );
});

const TurnButtons = memo(function TurnButtons({ back, on, nextName, reorder }) {
  const { act } = useFightActions();
  const showMenu = useFightMenu(reorder);
  return (
    <Inline>
      <Button large icon="dots-vertical" label="More" onPress={showMenu} />
      <Button large title="Previous" disabled={!back} onPress={() => act({ type: 'previousTurn' })} />
      <Button
        large
        grow
        tone="primary"
        title="Next"
        caption={nextName}
        disabled={!on}
        onPress={() => act({ type: 'nextTurn' })}
      />
    </Inline>
  );
});

/** The fight under way. */
export function CombatView({ session: { fight, steps }, failure, reorder }) {
  const { encounter, combatants } = fight;
  const { end } = useFightActions();
  const [pad, controls] = usePad(fight);
  const handlers = useCombatHandlers(controls, reorder);
  const Pad = pad && PADS[pad.kind];

  const footer = (
    <>
      <SavePrompts fight={fight} />
      {everyEnemyIsDown(fight) ? (
        <Notice
          text="Every enemy is down."
          actions={[{ title: 'End the fight', once: true, onPress: end }]}
        />
      ) : null}
      <TurnButtons
        back={canGoBack(fight)}
        on={canGoOn(fight)}
        nextName={upNext(fight)?.name}
        reorder={reorder}
      />
    </>
  );

  return (
    <Screen
      title={`Round ${encounter.round}`}
      subtitle={combatants.length ? `Turn ${encounter.turnIndex + 1} of ${combatants.length}` : undefined}
      actions={<HeaderButtons canUndo={Boolean(lastDone(steps))} />}
      pinned={failure && <Notice danger text={failure} />}
      scroll={false}
      footer={pad ? null : footer}
      panel={pad && <Pad fight={fight} pad={pad} controls={controls} />}
    >
      {combatants.length ? (
        <CombatList fight={fight} pad={pad} handlers={handlers} />
      ) : (
        <Empty icon="sword-cross" title="Nobody is left" text="Add a monster, undo, or end the fight." />
      )}
    </Screen>
  );
}
