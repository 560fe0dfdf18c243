import { StyleSheet, Text, View } from 'react-native';
import { GAP } from '../../../theme/metrics';
import { colors } from '../../../theme/palette';
import { LinkedText, withoutMarks } from './markdownLinks';
import { tableLayout } from './markdownTables';

const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
export const forHeadings = (value) => Object.fromEntries(HEADINGS.map((name) => [name, value]));

/** An item keeps the number that was typed, as in an order of initiative, unless it repeats the one above. */
function markOf(item, list) {
  if (list.type !== 'ordered_list') return '•';
  const first = list.children.findLastIndex(
    (other, at) => at <= item.index && other.sourceInfo !== list.children[at - 1]?.sourceInfo,
  );
  return `${Number(item.sourceInfo) + item.index - first}${item.markup}`;
}

/** How each part of Markdown is drawn. `growth` is the props that limit its text's size; see `tableLayout` for `space`. */
export function rulesFor(growth, space, words) {
  const isStacked = (parents) => tableLayout(parents, space).stacked;

  function renderCell(node, children, parents, look) {
    const { columns, stacked } = tableLayout(parents, space);
    const { heading, flexBasis, flexGrow } = columns[node.index];
    return (
      <View key={node.key} style={stacked ? styles.stackedCell : [styles.cell, { flexBasis, flexGrow }]}>
        {stacked && (
          <Text {...growth} style={[look.th, styles.half]}>
            {heading}
          </Text>
        )}
        <View style={stacked && styles.half}>{children}</View>
      </View>
    );
  }

  const renderCode = (node, children, parents, look, inherited) => (
    <Text key={node.key} {...growth} style={[inherited, look[node.type]]}>
      {withoutMarks(node.content).replace(/\n$/, '')}
    </Text>
  );

  return {
    textgroup: (node, children) => (
      <Text key={node.key} {...growth}>
        {children}
      </Text>
    ),
    text: (node, children, parents, look, inherited) => (
      <Text key={node.key} {...growth} style={inherited}>
        <LinkedText text={node.content} words={words} />
      </Text>
    ),
    list_item: (node, children, [list], look, inherited) => (
      <View key={node.key} style={styles.item}>
        <Text {...growth} style={inherited}>
          {markOf(node, list)}
        </Text>
        <View style={styles.half}>{children}</View>
      </View>
    ),
    code_inline: renderCode,
    fence: renderCode,
    ...forHeadings((node, children) => (
      <View key={node.key} accessible role="heading" aria-level={3} style={styles.heading}>
        {children}
      </View>
    )),
    thead: (node, children, parents) => !isStacked(parents) && <View key={node.key}>{children}</View>,
    tr: (node, children, parents) => (
      <View key={node.key} style={isStacked(parents) ? styles.stackedRow : styles.row}>
        {children}
      </View>
    ),
    th: renderCell,
    td: renderCell,
  };
}

const divider = { borderBottomWidth: 1, borderColor: colors.line };

const styles = StyleSheet.create({
  heading: { marginTop: 4, marginBottom: -4 },
  item: { flexDirection: 'row', gap: GAP },
  row: { ...divider, flexDirection: 'row' },
  cell: { minWidth: 0, padding: 6 },
  stackedRow: { ...divider, padding: 6 },
  stackedCell: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
