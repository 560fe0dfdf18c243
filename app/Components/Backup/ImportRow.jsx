import { StyleSheet, View } from 'react-native';
import { useRecordStore } from '../../hooks/useRecords';
import { fieldDetail, partLabel } from '../../rules/backup/comparison';
import { rowDetail, rowTitle } from '../../rules/backup/preview';
import { Badge, Row, RowAction } from '../Kit';

const BOTH = { text: 'Conflict' };
const BADGES = {
  merge: {
    new: { text: 'New', color: 'heal' },
    newer: { text: 'Newer' },
    both: BOTH,
    older: { text: 'Older', color: 'muted' },
    unused: { text: 'Unused', color: 'muted' },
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
const DELETED = { text: 'Deleted here' };

/** One record in the import preview. In a merge, one that the file would change can be ticked. */
export function ImportRow({ row, plan, source, taken, expanded, onToggle, onExpand }) {
  const title = useRecordStore((_, { library }) =>
    rowTitle(row, plan, (id) => (library.find('item', id) ?? library.find('monster', id))?.name),
  );
  const merging = plan.mode === 'merge';
  const tickable = merging && !['same', 'absent'].includes(row.status);
  const label = row.collection === 'links' ? `Link to ${title}` : title;
  return (
    <View style={row.under && styles.child}>
      <Row
        title={title}
        detail={rowDetail(row, plan, source)}
        detailLines={0}
        badge={<Badge {...(row.deleted ? DELETED : BADGES[plan.mode][row.status])} />}
        {...(tickable && { label, checked: taken, onPress: () => onToggle(row) })}
      >
        {row.children.length > 0 || (merging && row.fields.length > 0) ? (
          <RowAction
            icon={expanded ? 'chevron-up' : 'chevron-down'}
            color="muted"
            label={`Contents of ${title}`}
            aria-expanded={expanded}
            onPress={() => onExpand(row.id)}
          />
        ) : null}
      </Row>
    </View>
  );
}

/** One field that differs. Ticked, it comes from the backup. */
export function FieldRow({ field, source, taken, onToggle }) {
  const usual = BADGES.merge[field.fromFile ? 'newer' : 'older'];
  return (
    <View style={styles.child}>
      <Row
        title={partLabel(field)}
        label={`Take ${partLabel(field)} from the ${source}`}
        detail={fieldDetail(field, source)}
        detailLines={8}
        badge={<Badge {...(field.conflict ? BOTH : usual)} />}
        checked={taken}
        onPress={() => onToggle(field)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ child: { paddingLeft: 20 } });
