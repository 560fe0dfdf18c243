import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiceKeys } from '../../Components/Dice/DiceKeys';
import { Frame, LiveView, Screen, Txt } from '../../Components/Kit';

const EARLIER_SHOWN = 10;

export function DiceScreen() {
  const [[last, ...earlier], setRolls] = useState([]);
  const add = (roll) => setRolls((rolls) => [roll, ...rolls.slice(0, EARLIER_SHOWN)]);
  return (
    <Screen title="Dice" footer={<DiceKeys onRoll={add} />}>
      <Frame tone="dim" padded>
        <LiveView says={last && `${last.total}, from ${last.working}`} style={styles.result}>
          <Txt kind="dice" color="gold" testID="dice-total">
            {last?.total ?? '–'}
          </Txt>
          <Txt kind="small" color="muted" center lines={3}>
            {last?.working ?? 'Tap dice, or type any sum'}
          </Txt>
        </LiveView>
      </Frame>
      <View>
        {earlier.map(({ total, working }, at) => (
          <Txt key={at} kind="small" color="muted" lines={1}>{`${total} · ${working}`}</Txt>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center' } });
