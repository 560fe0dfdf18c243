import { StyleSheet, View } from 'react-native';
import { formatRange } from '../../rules/dice/critTables';
import { DISPLAY_GROWTH, GAP, RADIUS } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Frame, Icon, Txt } from '../Kit';

/** One result. Being `rolled` never changes its size, so the rows stay where they were measured. */
export function CritRow({ row, rolled, onLayout }) {
  const range = formatRange(row);
  return (
    <View
      accessible
      role="group"
      aria-label={`${rolled ? 'Rolled: ' : ''}${range}, ${row.title}. ${row.effect}`}
      onLayout={onLayout}
    >
      <Frame tone={rolled ? 'wood' : 'ally'} style={styles.row}>
        <View style={[styles.range, rolled && styles.lit]}>
          {rolled ? <Icon name="dice-d10" size={16} color="ink" /> : null}
          <Txt kind="label" color={rolled ? 'ink' : 'gold'} lines={1} maxFontSizeMultiplier={DISPLAY_GROWTH}>
            {range}
          </Txt>
        </View>
        <View style={styles.words}>
          <Txt kind="name">{row.title}</Txt>
          <Txt kind="small" color={rolled ? 'text' : 'muted'}>
            {row.effect}
          </Txt>
        </View>
      </Frame>
      {rolled ? <View style={styles.ring} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: GAP },
  range: {
    width: 62,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.well,
  },
  lit: { backgroundColor: colors.gold },
  words: { flex: 1 },
  ring: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderRadius: RADIUS.frame + 3,
    borderColor: colors.gold,
    pointerEvents: 'none',
  },
});
