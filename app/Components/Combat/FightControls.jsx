import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFightActions } from '../../hooks/useFight';
import { everyEnemyIsDown } from '../../rules/combat/fight';
import { canGoBack, canGoOn, upNext } from '../../rules/combat/turns';
import { GAP, GUTTER } from '../../theme/metrics';
import { Button, Inline, Notice } from '../Kit';
import { ConditionPad } from './ConditionPad';
import { DamagePad } from './DamagePad';
import { InitiativePad } from './InitiativePad';
import { SavePrompts } from './SavePrompts';
import { useFightMenu } from './useFightMenu';
import { usePad } from './usePad';

const OTHER_PADS = { conditions: ConditionPad, initiative: InitiativePad };

const MoreButton = memo(function MoreButton({ reorder }) {
  return <Button large icon="dots-vertical" label="More" once onPress={useFightMenu(reorder)} />;
});

const TurnButton = memo(function TurnButton({ command, ...look }) {
  const { act } = useFightActions();
  return <Button large {...look} onPress={() => act({ type: command })} />;
});

/** What is under the thumb: Next, or a pad. Next and the damage pad swap all the time, so both stay drawn. */
export function FightControls({ fight, controls, reorder }) {
  const { end } = useFightActions();
  const pad = usePad(controls, fight);
  const settled = useDeferredValue(true, false);
  const hurting = pad?.kind === 'hp';
  const OtherPad = OTHER_PADS[pad?.kind];
  return (
    <>
      <View style={[styles.footer, pad && styles.hidden]}>
        <SavePrompts fight={fight} />
        {everyEnemyIsDown(fight) ? (
          <Notice
            text="Every enemy is down."
            actions={[{ title: 'End the fight', once: true, onPress: end }]}
          />
        ) : null}
        <Inline>
          <MoreButton reorder={reorder} />
          <TurnButton command="previousTurn" title="Previous" disabled={!canGoBack(fight)} />
          <TurnButton
            command="nextTurn"
            title="Next"
            grow
            tone="primary"
            caption={upNext(fight)?.name}
            disabled={!canGoOn(fight)}
          />
        </Inline>
      </View>
      {settled || hurting ? <DamagePad controls={controls} {...(hurting && { fight, pad })} /> : null}
      {OtherPad ? <OtherPad fight={fight} pad={pad} controls={controls} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
  hidden: { display: 'none' },
});
