import { StyleSheet, View } from 'react-native';
import { colors, frames } from '../../theme/palette';
import { styleCache } from '../../theme/styleCache';
import { Txt } from './Txt';

const SIZE = 38;

/** A number to scan a list by, such as a CR or an initiative, in a ring of a Frame's `tone`. `active` is solid gold. */
export function Medallion({ text, tone = 'ally', active }) {
  return (
    <View style={[styles.disc, active ? styles.active : ringOf(tone)]}>
      <Txt
        kind={String(text).length > 2 ? 'tab' : 'name'}
        color={active ? 'ink' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Txt>
    </View>
  );
}

const ringOf = styleCache((tone) => ({ backgroundColor: colors.well, borderColor: frames[tone].lit }));
const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: colors.gold, borderColor: colors.gold },
});
