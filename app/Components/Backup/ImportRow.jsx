import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecordStore } from '../../hooks/useRecords';
import { rowDetail, rowTitle } from '../../rules/backup/preview';
import { Badge, IconButton, Row } from '../Kit';

const BADGES = {
  merge: {
    new: { text: 'New', color: 'heal' },
    newer: { text: 'Newer' },
    older: { text: 'Older', color: 'muted' },
    same: { text: 'Same', color: 'muted' },
    absent: { text: 'Kept', color: 'muted' },
  },
  replace: {
    new: { text: 'New', color: 'heal' },
    newer: { text: 'Newer' },
    older: { text: 'Older', color: 'danger' },
    same: { text: 'Same', color: 'muted' },
    absent: { text: 'Erased', color: 'danger' },
  },
};

function toneOf({ status }, mode) {
  if (status === 'absent') return mode === 'replace' ? 'foe' : 'dim';
  return status === 'same' ? 'dim' : 'ally';
}

/** One record in the import preview. In a merge, one that the file would change can be ticked. */
export const ImportRow = memo(function ImportRow({ row, plan, taken, expanded, onToggle, onExpand }) {
  const title = useRecordStore((_, { library }) =>
    rowTitle(row, plan, (id) => (library.find('item', id) ?? library.find('monster', id))?.name),
  );
  const detail = rowDetail(row, plan);
  const tickable = plan.mode === 'merge' && !['same', 'absent'].includes(row.status);
  const label = row.collection === 'links' ? `Link to ${title}` : title;
  return (
    <View style={row.under && styles.child}>
      <Row
        tone={toneOf(row, plan.mode)}
        title={title}
        detail={detail}
        detailLines={8}
        badge={<Badge {...BADGES[plan.mode][row.status]} />}
        {...(tickable && { label, checked: taken, onPress: () => onToggle(row) })}
      >
        {row.children.length > 0 ? (
          <IconButton
            icon={expanded ? 'chevron-up' : 'chevron-down'}
            color="muted"
            label={`Contents of ${title}`}
            aria-expanded={expanded}
            style={styles.expand}
            onPress={() => onExpand(row.id)}
          />
        ) : null}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({ child: { paddingLeft: 20 }, expand: { marginHorizontal: -8 } });
