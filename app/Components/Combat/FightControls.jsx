import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useFightActions } from '../../hooks/useFight';
import { everyEnemyIsDown } from '../../rules/combat/fight';
import { canGoBack, canGoOn, upNext } from '../../rules/combat/turns';
import { GAP, GUTTER } from '../../theme/metrics';
import { Button, Inline, Notice, Standby } from '../Kit';
import { ConditionPad } from './ConditionPad';
import { DamagePad } from './DamagePad';
import { InitiativePad } from './InitiativePad';
import { SavePrompts } from './SavePrompts';
import { useFightMenu } from './useFightMenu';
import { usePad } from './usePad';

const OTHER_PADS = { conditions: ConditionPad, initiative: InitiativePad };

function MoreButton({ reorder }) {
  return <Button large icon="dots-vertical" label="More" once onPress={useFightMenu(reorder)} />;
}

function TurnButton({ command, ...look }) {
  const { act } = useFightActions();
  return <Button large {...look} onPress={() => act({ type: command })} />;
}

/** What is under the thumb: Next, or a pad. Next and the damage pad swap all the time, so both stay drawn. */
export function FightControls({ fight, controls, reorder }) {
  'use memo';
  const { end } = useFightActions();
  const pad = usePad(controls, fight);
  const settled = useDeferredValue(true, false);
  const hurting = pad?.kind === 'hp';
  const OtherPad = OTHER_PADS[pad?.kind];
  const [won, goesBack, goesOn] = [everyEnemyIsDown(fight), canGoBack(fight), canGoOn(fight)];
  return (
    <>
      <Standby hidden={Boolean(pad)} style={styles.footer}>
        <SavePrompts fight={fight} />
        {won ? (
          <Notice
            text="Every enemy is down."
            actions={[{ title: 'End the fight', once: true, onPress: end }]}
          />
        ) : null}
        <Inline>
          <MoreButton reorder={reorder} />
          <TurnButton command="previousTurn" title="Previous" disabled={!goesBack} />
          <TurnButton
            command="nextTurn"
            title="Next"
            grow
            tone="primary"
            caption={upNext(fight)?.name}
            disabled={!goesOn}
          />
        </Inline>
      </Standby>
      {settled || hurting ? <DamagePad controls={controls} {...(hurting && { fight, pad })} /> : null}
      {OtherPad ? <OtherPad fight={fight} pad={pad} controls={controls} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
});
