import { StyleSheet, View } from 'react-native';
import { Txt } from './Txt';

/** The `[label, text]` lines at the head of a card, such as a stat block's speed or a spell's range. */
export const Facts = ({ lines }) => (
  <View style={styles.lines}>
    {lines.map(([label, text]) => (
      <Txt key={label}>
        <Txt kind="strong" color="gold">
          {label}
        </Txt>{' '}
        {text}
      </Txt>
    ))}
  </View>
);

const styles = StyleSheet.create({ lines: { gap: 2 } });
