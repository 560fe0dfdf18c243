import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { kindLine, layOutBlock } from '../../rules/statblock/layout';
import { COLUMN } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Facts, Frame, Later, Stack, Txt } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';
import { useSpellLinks } from '../Spells/useSpellLinks';
import { Abilities } from './Abilities';
import { BlockEntry } from './BlockEntry';
import { Skills } from './Skills';

/** The least height of a block's head, and the least area that a character of its text takes. */
const [HEAD, CHARACTER_AREA] = [250, 150];

const lengthOf = (sections) =>
  sections
    .flatMap(({ entries }) => entries)
    .reduce((sum, { name, text }) => sum + name.length + text.length, 0);

/**
 * A whole monster or boss, in its edition's order. With `onRoll`, saves, skills, dice and to-hit bonuses are tappable
 * and call it with `{ label, dice, type }` or `{ label, bonus, attack, save }`. `unnamed` is for a block
 * under a heading that names it.
 */
export function StatBlock({ block, unnamed, onRoll }) {
  const { top, details, sections } = layOutBlock(block);
  const kind = kindLine(block);
  const linksIn = useSpellLinks(block.edition);
  const width = Math.min(useWindowDimensions().width, COLUMN);
  const topAfter = (above) => HEAD + (lengthOf(above) * CHARACTER_AREA) / width;

  const drawSection = ({ title, intro, entries }) => (
    <Frame tone="dim" padded style={styles.section}>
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
      {sections.map((section, at) => (
        <Later key={section.title} top={topAfter(sections.slice(0, at))}>
          {drawSection(section)}
        </Later>
      ))}
      <Later top={topAfter(sections)}>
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
