import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useApp';
import { useFight } from '../../hooks/useFight';
import { useFightActions } from '../../hooks/useFightActions';
import { useTextWidth } from '../../hooks/useTextWidth';
import { everyEnemyIsDown } from '../../rules/combat/fight';
import { rowName } from '../../rules/combat/mobs';
import { canGoBack, canGoOn, upNext } from '../../rules/combat/turns';
import { GAP, GUTTER } from '../../theme/metrics';
import { Button, Inline, Notice } from '../Kit';
import { DisputeNotice, useEnding } from './Disputes';
import { ConditionPad } from './Pads/ConditionPad';
import { DamagePad } from './Pads/DamagePad';
import { InitiativePad } from './Setup/InitiativePad';
import { ArrivalNotice } from './Prepared/ArrivalNotice';
import { SavePrompts } from './SavePrompts';
import { UndoButton } from './UndoButton';
import { useFightMenu } from './useFightMenu';
import { usePad } from './Pads/usePad';

const PADS = { hp: DamagePad, conditions: ConditionPad, initiative: InitiativePad };

function MoreButton({ reorder }) {
  return <Button large icon="dots-vertical" label="More" once onPress={useFightMenu(reorder)} />;
}

function TurnButton({ command, isPossible, captionOf, ...look }) {
  const { act } = useFightActions();
  const possible = useFight(isPossible);
  const caption = useFight((fight) => captionOf?.(fight));
  return (
    <Button large {...look} caption={caption} disabled={!possible} onPress={() => act({ type: command })} />
  );
}

function Victory() {
  const end = useEnding();
  if (!useFight((fight) => everyEnemyIsDown(fight) && fight.encounter.waves.every(({ ally }) => ally)))
    return null;
  return (
    <Notice text="Every enemy is down." actions={[{ title: 'End the fight', once: true, onPress: end }]} />
  );
}

function OpenPad({ controls }) {
  const fight = useFight();
  const pad = usePad(controls, fight);
  const Pad = PADS[pad?.kind];
  return Pad ? <Pad fight={fight} pad={pad} controls={controls} /> : null;
}

/** What is under the thumb: Next, or a pad. */
export function FightControls({ controls, reorder }) {
  const padOpen = useStore(controls, () => Boolean(controls.get()));
  const width = useTextWidth();
  const narrow = width < 350;
  if (padOpen) return <OpenPad controls={controls} />;
  return (
    <View style={styles.footer}>
      <DisputeNotice />
      <SavePrompts />
      <ArrivalNotice />
      <Victory />
      <Inline>
        <MoreButton reorder={reorder} />
        <UndoButton />
        <TurnButton command="previousTurn" title="Previous" tight={narrow} isPossible={canGoBack} />
        <TurnButton
          command="nextTurn"
          title="Next"
          grow
          tone="primary"
          isPossible={canGoOn}
          captionOf={(fight) => (canGoOn(fight) && !narrow ? rowName(upNext(fight)) : undefined)}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
});
