import { StyleSheet } from 'react-native';
import { shortName } from '../../rules/statblock/entries';
import { leadIn } from '../../rules/statblock/layout';
import { splitRollable } from '../../rules/statblock/rollable';
import { Txt } from '../Kit';

function rollableText({ name, text }, onRoll) {
  const label = shortName(name) || 'Roll';
  return splitRollable(text).map((piece, at) => {
    if (!piece.dice && piece.toHit === undefined) return piece.text;
    const roll = piece.dice
      ? { label, dice: piece.dice, type: piece.type }
      : { label, bonus: piece.toHit, attack: true };
    return (
      <Txt
        key={at}
        kind="strong"
        color="link"
        role="button"
        aria-label={`Roll ${piece.text} for ${label}`}
        onPress={() => onRoll(roll)}
        style={styles.roll}
      >
        {piece.text}
      </Txt>
    );
  });
}

/** One trait or action. Its text is never read as markup. */
export function BlockEntry({ entry, onRoll }) {
  const lead = leadIn(entry.name);
  return (
    <Txt>
      {lead ? <Txt kind="strong">{`${lead} `}</Txt> : null}
      {onRoll ? rollableText(entry, onRoll) : entry.text}
    </Txt>
  );
}

const styles = StyleSheet.create({ roll: { textDecorationLine: 'underline' } });
