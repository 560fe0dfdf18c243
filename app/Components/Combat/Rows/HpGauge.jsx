import { Fragment, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { motionIsReduced } from '../../../theme/motion';
import { colors } from '../../../theme/palette';
import { Tap, Txt } from '../../Kit';

const POP_MS = 900;
const animation = (animationName, animationDuration) => ({
  animationName,
  animationDuration,
  animationFillMode: 'both',
});
const LATE_FADE = { '60%': { opacity: 1 }, to: { opacity: 0 } };
const FLASH = animation({ to: { opacity: 0 } }, 270);
const FADE = animation(LATE_FADE, POP_MS);
const RISE = animation({ from: { transform: [{ translateY: 10 }] }, ...LATE_FADE }, POP_MS);

/** The amount of each new hit floats up from the bar, which flashes under it. */
function Pop({ hit }) {
  const [finishedWith, setFinishedWith] = useState(hit);
  const showing = hit !== finishedWith;
  useEffect(() => {
    if (!showing) return undefined;
    const timer = setTimeout(() => setFinishedWith(hit), POP_MS);
    return () => clearTimeout(timer);
  }, [hit, showing]);
  if (!showing) return null;

  const still = motionIsReduced();
  return (
    <Fragment key={hit.number}>
      {still ? null : <Animated.View style={[styles.flash, FLASH]} />}
      <Animated.View aria-hidden style={[styles.pop, still ? FADE : RISE]}>
        <Txt kind="dice" color={hit.heals ? 'heal' : 'gold'} lines={1} style={styles.popText}>
          {hit.text}
        </Txt>
      </Animated.View>
    </Fragment>
  );
}

export const barColor = (share) => (share > 0.6 ? colors.hpHigh : share > 0.3 ? colors.hpMid : colors.hpLow);

export const hpLabel = ({ name, hp, maxHp, tempHp }) =>
  `HP of ${name}: ${hp} of ${maxHp}${tempHp ? `, and ${tempHp} temporary` : ''}`;

/** While `hidden` it keeps its place in the tree, so that the hit that follows still floats up. */
export function HpGauge({ combatant, hit, hidden, onPress }) {
  const { id, hp, maxHp, tempHp } = combatant;
  const share = Math.min(1, hp / (maxHp || 1));
  return (
    <View style={hidden ? styles.hidden : styles.gauge}>
      <Txt aria-hidden kind="heading" lines={1} maxFontSizeMultiplier={1.3} style={styles.numbers}>
        {tempHp ? <Txt kind="label" color="link">{`+${tempHp} `}</Txt> : null}
        {hp}
        <Txt kind="small" color="muted">{` /${maxHp}`}</Txt>
      </Txt>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: barColor(share) }]} />
      </View>
      <Pop hit={hit} />
      {/* It lies over the figures, since a button's label must repeat any text inside it. */}
      <Tap
        label={hpLabel(combatant)}
        once
        onPress={() => onPress(id)}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { minWidth: 88, minHeight: 48, justifyContent: 'center', paddingLeft: 4, paddingRight: 9 },
  hidden: { display: 'none' },
  pressed: { backgroundColor: colors.shade, borderRadius: 10 },
  numbers: { textAlign: 'right' },
  track: { height: 10, padding: 1, borderRadius: 5, backgroundColor: colors.well },
  fill: { height: 8, borderRadius: 4 },
  flash: {
    position: 'absolute',
    left: 4,
    right: 9,
    bottom: 6,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.text,
  },
  pop: {
    position: 'absolute',
    right: '100%',
    top: 0,
    width: 130,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  popText: { backgroundColor: colors.well, borderRadius: 12, paddingHorizontal: 6, overflow: 'hidden' },
});
