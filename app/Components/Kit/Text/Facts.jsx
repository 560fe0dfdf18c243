import { StyleSheet, View } from 'react-native';
import { Txt } from '../Txt';

/** The `[label, text]` lines at the head of a card, such as a stat block's speed or a spell's range. `inline` ones share a line. */
export const Facts = ({ lines, inline }) => (
  <View style={[styles.lines, inline && styles.inline]}>
    {lines.map(([label, text]) => (
      <Txt key={label} style={styles.line}>
        <Txt kind="strong" color="gold">
          {label}
        </Txt>{' '}
        {text}
      </Txt>
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { rowGap: 2 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  line: { maxWidth: '100%' },
});
