import { StyleSheet, View } from 'react-native';
import { shortName } from '../../rules/statblock/entries';
import { entryLines } from '../../rules/statblock/entryLines';
import { leadIn } from '../../rules/statblock/layout';
import { splitRollable } from '../../rules/statblock/rollable';
import { TextLink, Txt } from '../Kit';

function rollLinks({ name, text }, onRoll) {
  const label = shortName(name) || 'Roll';
  const links = [];
  let start = 0;
  for (const { text: words, dice, type, toHit } of splitRollable(text)) {
    const end = start + words.length;
    const roll = dice ? { label, dice, type } : { label, bonus: toHit, attack: true };
    if (dice || toHit !== undefined)
      links.push({ start, end, label: `Roll ${words} for ${label}`, onPress: () => onRoll(roll) });
    start = end;
  }
  return links;
}

const drawPiece = ({ text, link }, at) =>
  link ? (
    <TextLink key={at} label={link.label} onPress={link.onPress}>
      {text}
    </TextLink>
  ) : (
    text
  );

const drawLine = ({ bulleted, pieces }, at) =>
  bulleted ? (
    <View key={at} style={styles.listed}>
      <Txt aria-hidden>•</Txt>
      <Txt style={styles.hanging}>{pieces.map(drawPiece)}</Txt>
    </View>
  ) : (
    <Txt key={at}>{pieces.map(drawPiece)}</Txt>
  );

/** One trait or action, with the links that `linksIn(text)` finds. Its text is never read as markup. */
export function BlockEntry({ entry, linksIn, onRoll }) {
  const lead = leadIn(entry.name);
  const lines = entryLines(entry.text, [...linksIn(entry.text), ...(onRoll ? rollLinks(entry, onRoll) : [])]);
  const opening = lines[0].bulleted ? [] : lines[0].pieces;
  const first = (
    <Txt>
      {lead ? <Txt kind="strong">{`${lead} `}</Txt> : null}
      {opening.map(drawPiece)}
    </Txt>
  );
  const others = lines[0].bulleted ? lines : lines.slice(1);
  if (others.length === 0) return first;
  return (
    <View style={styles.lines}>
      {first}
      {others.map(drawLine)}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  listed: { flexDirection: 'row', gap: 7 },
  hanging: { flex: 1 },
});
