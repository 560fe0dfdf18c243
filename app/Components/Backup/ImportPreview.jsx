import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSingleton } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { isTaken, toggled, toggledField, withAllTicked } from '../../rules/backup/choices';
import { countsOf } from '../../rules/backup/format';
import { cautions, describeChanges, describeKept, sections } from '../../rules/backup/preview';
import { counted } from '../../rules/text';
import { createImportStore } from '../../store/importStore';
import { GAP, TOUCH } from '../../theme/metrics';
import {
  Button,
  Icon,
  Inline,
  LinkButton,
  Notice,
  Screen,
  Segmented,
  Stack,
  Tap,
  Txt,
  WellList,
} from '../Kit';
import { BackupSummary } from './BackupSummary';
import { FieldRow, ImportRow } from './ImportRow';
import { useBackupActions } from './useBackupActions';

const MODES = [
  { value: 'merge', title: 'Merge' },
  { value: 'replace', title: 'Replace all' },
];
const EXPLAINED = {
  merge: 'Merge adds what is new and keeps the newer edit of anything on both sides. It deletes nothing.',
  replace: 'Replace all leaves only what is in this backup, its settings included. Anything else is erased.',
};
const HINT = '\nTick an older copy to take back what yours has lost, or open it to choose.';
const KEPT = { id: 'kept' };
const typeOf = (item) => (item === KEPT ? 'divider' : item.row ? 'field' : 'row');

function Header({ pending, changes, acted }) {
  const imports = useSingleton(createImportStore);
  const { backup, local, plan } = pending;
  const drafts = useDerived(() => imports.draftsToClear(pending));
  const merging = plan.mode === 'merge';
  const erasesAll = !merging && !countsOf(backup.data).some(Boolean) && countsOf(local).some(Boolean);
  const all = changes.every((row) => isTaken(row, pending.choices));
  return (
    <Stack style={styles.header}>
      <BackupSummary backup={backup} />
      <Segmented label="How to import" options={MODES} value={plan.mode} onChange={imports.setMode} />
      <Txt kind="small" color="muted">
        {EXPLAINED[plan.mode]}
      </Txt>
      {erasesAll ? <Notice danger text="This backup is empty. Replace all would erase everything." /> : null}
      {cautions(plan, { ...backup, drafts }).map((text) => (
        <Notice key={text} text={text} />
      ))}
      <Inline style={styles.line}>
        <Txt kind="name" role="heading" style={styles.grow}>
          {acted.length === 0 && changes.length > 0 ? 'Nothing is ticked' : describeChanges(acted)}
        </Txt>
        {merging && changes.length > 1 ? (
          <LinkButton
            title={all ? 'Untick all' : 'Tick all'}
            onPress={() => imports.choose(all ? new Set() : withAllTicked(pending.choices, changes))}
          />
        ) : null}
      </Inline>
    </Stack>
  );
}

const Divider = ({ text, expanded, onPress }) => (
  <Tap label={text} aria-expanded={expanded} onPress={onPress} style={[styles.line, styles.divider]}>
    <Txt kind="small" color="muted" style={styles.grow}>
      {text}
    </Txt>
    <Icon name={expanded ? 'chevron-up' : 'chevron-down'} color="muted" />
  </Tap>
);

function Footer({ merging, count }) {
  const { applyImport } = useBackupActions();
  const changes = counted(count, 'change');
  return (
    <>
      <Inline>
        <Icon name="shield-check" size={20} color="heal" />
        <Txt kind="small" color="muted" style={styles.grow}>
          A snapshot is taken first, so you can undo this.
        </Txt>
      </Inline>
      <Button
        large
        once
        tone={merging ? 'primary' : 'danger'}
        title={merging ? `Merge ${changes}` : 'Replace everything'}
        disabled={merging && count === 0}
        onPress={() => applyImport(merging ? `Merged ${changes}.` : 'Everything was replaced.')}
      />
    </>
  );
}

/** Shows what a backup would change, by name, and lets the user choose how much of it to take. */
export function ImportPreview({ pending }) {
  const imports = useSingleton(createImportStore);
  const { plan, choices, reason } = pending;
  const source = reason === 'restore' ? 'snapshot' : 'file';
  const merging = plan.mode === 'merge';
  const { changes, kept } = sections(plan);
  const hasOlder = kept[0]?.status === 'older';
  const [expanded, setExpanded] = useState({ [KEPT.id]: reason === 'restore' && hasOlder });
  const onExpand = (id) => setExpanded((open) => ({ ...open, [id]: !open[id] }));
  const onToggle = (item) => imports.choose((item.row ? toggledField : toggled)(imports.get().choices, item));

  const withContents = (row) =>
    expanded[row.id] ? [row, ...row.children, ...(merging ? row.fields : [])] : row;
  const items = [
    ...changes.flatMap(withContents),
    ...(kept.length > 0 ? [KEPT] : []),
    ...(expanded[KEPT.id] ? kept.flatMap(withContents) : []),
  ];
  const acted = merging ? [...changes, ...kept].filter((row) => isTaken(row, choices)) : changes;

  function renderItem({ item }) {
    if (item === KEPT) {
      return (
        <Divider
          text={describeKept(kept) + (hasOlder && expanded[KEPT.id] ? HINT : '')}
          expanded={Boolean(expanded[KEPT.id])}
          onPress={() => onExpand(KEPT.id)}
        />
      );
    }
    if (item.row)
      return <FieldRow field={item} source={source} taken={choices.has(item.id)} onToggle={onToggle} />;
    return (
      <ImportRow
        row={item}
        plan={plan}
        source={source}
        taken={isTaken(item, choices)}
        expanded={Boolean(expanded[item.id])}
        onToggle={onToggle}
        onExpand={onExpand}
      />
    );
  }

  return (
    <Screen
      title={reason === 'restore' ? 'Restore snapshot' : 'Import backup'}
      scroll={false}
      footer={<Footer merging={merging} count={acted.length} />}
    >
      <WellList
        data={items}
        renderItem={renderItem}
        getItemType={typeOf}
        tabIndex={0}
        ListHeaderComponent={<Header pending={pending} changes={changes} acted={acted} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  line: { minHeight: TOUCH },
  divider: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  grow: { flex: 1 },
});
