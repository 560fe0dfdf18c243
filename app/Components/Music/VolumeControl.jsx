import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { dragsByTouch } from '../../platform/ui/browserStyles';
import { TOUCH } from '../../theme/metrics';
import { buttons, colors } from '../../theme/palette';
import { Button, Inline, Txt } from '../Kit';

const THUMB = 28;
const NOTCHES = 20;
const STEP = 0.1;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const toNotch = (volume) => Math.round(Math.min(1, Math.max(0, volume)) * NOTCHES) / NOTCHES;

/** A slider between two buttons. `onChange` follows the finger, and `onDone` comes when it lifts. */
export function VolumeControl({ volume, onChange, onDone }) {
  const rail = useRef({ left: 0, width: 0 });
  const percent = Math.round(volume * 100);

  function nudge(change) {
    onChange(toNotch(volume + change));
    onDone();
  }
  function slide({ nativeEvent }) {
    const { left, width } = rail.current;
    onChange(toNotch((nativeEvent.pageX - left - THUMB / 2) / (width - THUMB)));
  }
  function grab(event) {
    // Once the finger leaves the slider, Android measures locationX from whatever lies under it.
    rail.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    slide(event);
  }

  return (
    <View>
      <Inline aria-hidden style={styles.caption}>
        <Txt kind="name">Volume</Txt>
        <Txt kind="name" color="gold">{`${percent}%`}</Txt>
      </Inline>
      <Inline>
        <Button icon="volume-minus" label="Quieter" disabled={volume === 0} onPress={() => nudge(-STEP)} />
        <View
          accessible
          role="slider"
          aria-label="Volume"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nudge(nativeEvent.actionName === 'increment' ? STEP : -STEP)
          }
          onLayout={({ nativeEvent }) => (rail.current.width = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={grab}
          onResponderMove={slide}
          onResponderRelease={onDone}
          onResponderTerminate={onDone}
          style={[styles.slider, dragsByTouch]}
        >
          <View style={styles.groove}>
            <Gradient colors={buttons.primary.face} style={[styles.fill, { width: `${percent}%` }]} />
            <Gradient colors={buttons.primary.face} style={styles.thumb} />
          </View>
        </View>
        <Button icon="volume-plus" label="Louder" disabled={volume === 1} onPress={() => nudge(STEP)} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between', paddingBottom: 4 },
  slider: {
    flex: 1,
    height: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    userSelect: 'none',
  },
  groove: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.well,
    boxShadow: `0 0 0 1px ${colors.line}`,
    pointerEvents: 'none',
  },
  fill: { height: 12, borderRadius: 6 },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: -THUMB / 2,
    borderRadius: THUMB / 2,
    borderWidth: 2,
    borderColor: buttons.primary.lit,
    boxShadow: `0 2px 0 ${buttons.primary.ledge}`,
  },
});
