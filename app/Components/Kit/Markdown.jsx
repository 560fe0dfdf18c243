import { useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { GAP, SMALLEST_TEXT, ScaleContext } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { fonts, type } from '../../theme/type';
import { hasLinks, LinkedText, MarkdownLinks, markLinks, withoutMarks } from './markdownLinks';
import { tableLayout } from './markdownTables';

/** With these rules off, HTML, links and images are never parsed, so they stay as they were typed. */
const parser = MarkdownIt({ html: false, linkify: false }).disable([
  'link',
  'image',
  'autolink',
  'reference',
]);

const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
const forHeadings = (value) => Object.fromEntries(HEADINGS.map((name) => [name, value]));

function renderCell(node, children, parents, look) {
  const { columns, stacked } = tableLayout(parents);
  const { heading, flexBasis, flexGrow } = columns[node.index];
  return (
    <View key={node.key} style={stacked ? styles.stackedCell : [styles.cell, { flexBasis, flexGrow }]}>
      {stacked && <Text style={[look.th, styles.half]}>{withoutMarks(heading)}</Text>}
      <View style={stacked && styles.half}>{children}</View>
    </View>
  );
}

const renderCode = (node, children, parents, look, inherited) => (
  <Text key={node.key} style={[inherited, look[node.type]]}>
    {withoutMarks(node.content).replace(/\n$/, '')}
  </Text>
);

const rules = {
  text: (node, children, parents, look, inherited) => (
    <Text key={node.key} style={inherited}>
      {hasLinks(node.content) ? <LinkedText text={node.content} /> : withoutMarks(node.content)}
    </Text>
  ),
  code_inline: renderCode,
  code_block: renderCode,
  fence: renderCode,
  ...forHeadings((node, children) => (
    <View key={node.key} accessible role="heading" aria-level={3} style={styles.heading}>
      {children}
    </View>
  )),
  thead: (node, children, parents) => !tableLayout(parents).stacked && <View key={node.key}>{children}</View>,
  tr: (node, children, parents) => (
    <View key={node.key} style={tableLayout(parents).stacked ? styles.stackedRow : styles.row}>
      {children}
    </View>
  ),
  th: renderCell,
  td: renderCell,
};

/** Bold and italic are a typeface and a colour: Android drops a bundled font that is asked for a style. */
function lookAt(scale) {
  const sized = ({ fontFamily, fontSize, lineHeight }, color = colors.text) => ({
    color,
    fontFamily,
    fontSize: Math.max(SMALLEST_TEXT, fontSize * scale),
    lineHeight: lineHeight * scale,
  });
  const code = { ...sized(type.small), backgroundColor: colors.well, borderWidth: 0, padding: 0 };
  return {
    ...forHeadings(sized(type.name, colors.gold)),
    body: { ...sized(type.body), gap: GAP },
    paragraph: { marginTop: 0, marginBottom: 0, flexDirection: 'column', flexWrap: 'nowrap' },
    strong: { fontFamily: fonts.strong, fontWeight: 'normal' },
    em: { color: colors.gold, fontStyle: 'normal' },
    hr: { backgroundColor: colors.line },
    blockquote: { backgroundColor: colors.well, borderColor: colors.line, marginLeft: 0, padding: GAP },
    bullet_list_icon: { marginLeft: 0 },
    ordered_list_icon: { marginLeft: 0 },
    code_inline: code,
    code_block: code,
    fence: code,
    table: { backgroundColor: colors.well, borderColor: colors.line, borderRadius: GAP, overflow: 'hidden' },
    th: { ...sized(type.small, colors.gold), fontFamily: fonts.strong, padding: 0 },
    td: sized(type.small),
  };
}

const NO_LINKS = [];

/** `links` are the app's own, as `{ start, end, label, onPress }` in order, by their place in the source. */
export function Markdown({ links = NO_LINKS, children }) {
  const scale = useContext(ScaleContext);
  const look = lookAt(scale);
  return (
    <MarkdownLinks value={links}>
      <MarkdownDisplay markdownit={parser} rules={rules} style={look}>
        {markLinks(children, links)}
      </MarkdownDisplay>
    </MarkdownLinks>
  );
}

const divider = { borderBottomWidth: 1, borderColor: colors.line };

const styles = StyleSheet.create({
  heading: { marginTop: 4, marginBottom: -4 },
  row: { ...divider, flexDirection: 'row' },
  cell: { flexShrink: 1, minWidth: 0, padding: 6 },
  stackedRow: { ...divider, padding: 6 },
  stackedCell: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
