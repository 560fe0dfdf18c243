import { StyleSheet, View } from 'react-native';
import { ABILITIES } from '../../rules/abilities';
import { abilityModifier, readSaves } from '../../rules/statblock/rollable';
import { capitalised, signed } from '../../rules/text';
import { colors } from '../../theme/palette';
import { Tap, Txt } from '../Kit';

/** The six scores. The 2024 block lists each save here, and so does any block whose saves can be rolled. */
export function Abilities({ block, onRoll }) {
  const saves = readSaves(block);
  const withSaves = Boolean(onRoll) || block.edition === '2024';
  const Cell = onRoll ? Tap : View;
  return (
    <View style={styles.grid}>
      {ABILITIES.map((key) => {
        const score = block.abilities[key];
        const scored = `${score} (${signed(abilityModifier(score))})`;
        const label = `${capitalised(key)} save`;
        const tap = onRoll && {
          label: `Roll ${label}, ${signed(saves[key])}`,
          spoken: [`Roll ${key.toUpperCase()} ${scored}`, `save ${signed(saves[key])}`],
          onPress: () => onRoll({ label, bonus: saves[key], save: key }),
        };
        return (
          <Cell key={key} {...tap} style={styles.cell}>
            <Txt kind="label" color="gold">
              {key.toUpperCase()}
            </Txt>
            <Txt kind="strong" center>
              {scored}
            </Txt>
            {withSaves ? (
              <Txt kind="tiny" color={onRoll ? 'link' : 'muted'}>{`Save ${signed(saves[key])}`}</Txt>
            ) : null}
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 4 },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.shade,
  },
});
