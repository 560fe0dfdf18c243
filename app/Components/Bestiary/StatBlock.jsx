import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { kindLine, layOutBlock } from '../../rules/statblock/layout';
import { colors } from '../../theme/palette';
import { Facts, Frame, Later, Stack, Txt } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';
import { useSpellLinks } from '../Spells/useSpellLinks';
import { Abilities } from './Abilities';
import { BlockEntry } from './BlockEntry';
import { Skills } from './Skills';

/** The points of screen for each character of text that fits under a block's head. */
const AREA_PER_CHARACTER = 450;

/** How many sections may start within the first screenful. One more than there are if what follows them may too. */
function sectionsInSight(sections, { width, height }) {
  let room = (width * height) / AREA_PER_CHARACTER;
  for (const [at, { entries }] of sections.entries()) {
    room -= entries.reduce((sum, { name, text }) => sum + name.length + text.length, 0);
    if (room < 0) return at + 1;
  }
  return sections.length + 1;
}

/**
 * A whole monster or boss, in its edition's order. With `onRoll`, saves, skills, dice and to-hit bonuses are tappable
 * and call it with `{ label, dice, type }` or `{ label, bonus, attack, save }`. `unnamed` is for a block
 * under a heading that names it.
 */
export function StatBlock({ block, unnamed, onRoll }) {
  const { top, details, sections } = layOutBlock(block);
  const kind = kindLine(block);
  const linksIn = useSpellLinks(block.edition);
  const first = sectionsInSight(sections, useWindowDimensions());

  const drawSection = ({ title, intro, entries }) => (
    <Frame key={title} tone="dim" padded style={styles.section}>
      <Txt kind="heading" color="gold" role="heading">
        {title}
      </Txt>
      {intro ? (
        <Txt kind="small" color="muted">
          {intro}
        </Txt>
      ) : null}
      {entries.map((entry, at) => (
        <BlockEntry key={at} entry={entry} linksIn={linksIn} onRoll={onRoll} />
      ))}
    </Frame>
  );

  return (
    <Stack testID="stat-block">
      <Frame padded>
        <View>
          {unnamed ? null : <Txt kind="heading">{block.name}</Txt>}
          {kind ? (
            <Txt kind="small" color="muted">
              {kind}
            </Txt>
          ) : null}
        </View>
        <View style={styles.rule} />
        <Facts inline lines={top} />
        <Abilities block={block} onRoll={onRoll} />
        {onRoll ? <Skills block={block} onRoll={onRoll} /> : null}
        <Facts lines={details} />
      </Frame>
      {sections.slice(0, first).map(drawSection)}
      <Later now={first > sections.length}>
        {sections.slice(first).map(drawSection)}
        {block.description?.trim() ? (
          <Frame tone="dim" padded>
            <Markdown links={linksIn(block.description)}>{block.description}</Markdown>
          </Frame>
        ) : null}
        {block.habitats?.length ? (
          <Txt kind="small" color="muted">{`Habitat: ${block.habitats.join(', ')}`}</Txt>
        ) : null}
      </Later>
    </Stack>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colors.gold, opacity: 0.4 },
  section: { gap: 10 },
});
