import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { parseDice, rollDice } from '../../rules/dice';
import { describeRoll, withKey } from '../../rules/dice/diceKeys';
import { Button, Field, IconButton } from '../Kit';

const ROWS = [
  ['1', '2', '3', 'd4', 'd6'],
  ['4', '5', '6', 'd8', 'd10'],
  ['7', '8', '9', 'd12', 'd20'],
  ['+', '0', '−', 'delete', 'd100'],
];
const NAMES = { '+': 'Plus', '−': 'Minus' };

/** Takes any sum of dice, and gives `onRoll` its `{ total, working }`. After a roll, a key starts a new sum. */
export function DiceKeys({ initial = '', onRoll }) {
  const { die } = useApp();
  const [{ text, rolled, error }, setEntry] = useState({ text: initial });
  const press = (key) =>
    setEntry((entry) => ({ text: withKey(entry.rolled && /^d?\d/.test(key) ? '' : entry.text, key) }));

  function roll() {
    const dice = parseDice(text);
    if (!dice) return setEntry({ text, error: 'Type a sum such as 2d6 + 3, with at most 200 dice.' });
    const thrown = rollDice(dice, die);
    setEntry({ text, rolled: true });
    return onRoll({ total: thrown.total, working: describeRoll(dice, thrown) });
  }

  return (
    <View style={styles.keys}>
      <Field
        name="Dice to roll"
        placeholder="2d6 + 3"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={(typed) => setEntry({ text: typed })}
        onSubmitEditing={roll}
        after={
          text ? (
            <IconButton
              icon="close"
              size={20}
              label="Clear the dice"
              onPress={() => setEntry({ text: '' })}
            />
          ) : null
        }
      />
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((key) =>
            key === 'delete' ? (
              <Button
                key={key}
                grow
                icon="backspace-outline"
                label="Delete the last key"
                onPress={() => press(key)}
              />
            ) : (
              <Button key={key} grow tight title={key} label={NAMES[key]} onPress={() => press(key)} />
            ),
          )}
        </View>
      ))}
      <Button
        large
        tone="primary"
        icon="dice-multiple"
        title={rolled ? 'Roll again' : 'Roll'}
        disabled={!text.trim()}
        onPress={roll}
      />
    </View>
  );
}

const styles = StyleSheet.create({ keys: { gap: 4 }, row: { flexDirection: 'row', gap: 6 } });
