import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../Kit';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function Digits({ controls, length, signed }) {
  const roomy = useWindowDimensions().height > 700;
  const edit = (change) => controls.update({ digits: change(controls.get().digits) });
  const append = (key) => (digits) => (digits.length < length ? String(Number(digits + key)) : digits);
  const digit = (key) => (
    <Button key={key} title={key} grow large={roomy} onPress={() => edit(append(key))} />
  );
  const flip = () => controls.update({ negative: !controls.get().negative });
  return (
    <View style={styles.digits}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(digit)}
        </View>
      ))}
      <View style={styles.row}>
        {signed ? (
          <Button icon="plus-minus-variant" label="Change the sign" grow onPress={flip} />
        ) : (
          <Button title="Clear" grow onPress={() => edit(() => '')} />
        )}
        {digit('0')}
        <Button
          icon="backspace-outline"
          label="Delete a digit"
          grow
          onPress={() => edit((text) => text.slice(0, -1))}
        />
      </View>
    </View>
  );
}

/** The app's own number keys, which type into a pad's `digits`, with a column of actions under the thumb. */
export function Keypad({ controls, length, signed, children }) {
  return (
    <View style={styles.row}>
      <Digits controls={controls} length={length} signed={signed} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  digits: { flex: 2.2, gap: 4 },
  actions: { flex: 1, gap: 4 },
});
