import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../hooks/useApp';
import { useFight, useFightActions } from '../../hooks/useFight';
import { everyEnemyIsDown } from '../../rules/combat/fight';
import { canGoBack, canGoOn, upNext } from '../../rules/combat/turns';
import { GAP, GUTTER } from '../../theme/metrics';
import { Button, Inline, Notice, Standby } from '../Kit';
import { ConditionPad } from './Pads/ConditionPad';
import { DamagePad } from './Pads/DamagePad';
import { InitiativePad } from './Setup/InitiativePad';
import { SavePrompts } from './SavePrompts';
import { useFightMenu } from './useFightMenu';
import { usePad } from './Pads/usePad';

const OTHER_PADS = { conditions: ConditionPad, initiative: InitiativePad };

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
  const { end } = useFightActions();
  if (!useFight(everyEnemyIsDown)) return null;
  return (
    <Notice text="Every enemy is down." actions={[{ title: 'End the fight', once: true, onPress: end }]} />
  );
}

function Pads({ controls }) {
  'use memo';
  const fight = useFight();
  const pad = usePad(controls, fight);
  const hurting = pad?.kind === 'hp' && { fight, pad };
  // The hidden damage pad is first drawn, and each time wiped, after the frame that the user is waiting for.
  const last = useDeferredValue(hurting, null);
  const OtherPad = OTHER_PADS[pad?.kind];
  return (
    <>
      {hurting || last !== null ? (
        <DamagePad controls={controls} hidden={!hurting} {...(hurting || last)} />
      ) : null}
      {OtherPad ? <OtherPad fight={fight} pad={pad} controls={controls} /> : null}
    </>
  );
}

/** What is under the thumb: Next, or a pad. Next and the damage pad swap all the time, so both stay drawn. */
export function FightControls({ controls, reorder }) {
  'use memo';
  const padOpen = useStore(controls, () => Boolean(controls.get()));
  return (
    <>
      <Standby hidden={padOpen} style={styles.footer}>
        <SavePrompts />
        <Victory />
        <Inline>
          <MoreButton reorder={reorder} />
          <TurnButton command="previousTurn" title="Previous" isPossible={canGoBack} />
          <TurnButton
            command="nextTurn"
            title="Next"
            grow
            tone="primary"
            isPossible={canGoOn}
            captionOf={(fight) => upNext(fight)?.name}
          />
        </Inline>
      </Standby>
      <Pads controls={controls} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
});
