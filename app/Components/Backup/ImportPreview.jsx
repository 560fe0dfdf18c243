import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSingleton } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { isTaken, toggled, usualChoices } from '../../rules/backup/choices';
import { countsOf } from '../../rules/backup/format';
import { cautions, describeChanges, describeKept, sections } from '../../rules/backup/preview';
import { counted } from '../../rules/text';
import { createImportStore } from '../../store/importStore';
import { GAP, TOUCH } from '../../theme/metrics';
import { Button, Icon, Inline, LinkButton, List, Notice, Screen, Segmented, Stack, Tap, Txt } from '../Kit';
import { BackupSummary } from './BackupSummary';
import { ImportRow } from './ImportRow';
import { useBackupActions } from './useBackupActions';

const MODES = [
  { value: 'merge', title: 'Merge' },
  { value: 'replace', title: 'Replace all' },
];
const EXPLAINED = {
  merge: 'Merge adds what is new and keeps the newer copy of anything on both sides. It deletes nothing.',
  replace: 'Replace all leaves only what is in this backup, its settings included. Anything else is erased.',
};
const HINT = '\nTick an older copy to take it in place of yours.';
const KEPT = { id: 'kept' };
const typeOf = (row) => (row === KEPT ? 'divider' : 'row');

function Header({ pending, changes, acted }) {
  const imports = useSingleton(createImportStore);
  const { backup, local, plan } = pending;
  const drafts = useDerived(() => imports.draftsToClear(pending));
  const merging = plan.mode === 'merge';
  const erasesAll = !merging && !countsOf(backup.data).some(Boolean) && countsOf(local).some(Boolean);
  const all = changes.every((row) => acted.has(row));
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
          {describeChanges(changes)}
        </Txt>
        {merging && changes.length > 1 ? (
          <LinkButton
            title={all ? 'Untick all' : 'Tick all'}
            onPress={() =>
              imports.choose(all ? new Set() : new Set([...pending.choices, ...usualChoices(plan)]))
            }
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
  const { changes, kept } = useMemo(() => sections(plan), [plan]);
  const hasOlder = kept[0]?.status === 'older';
  const [expanded, setExpanded] = useState({ [KEPT.id]: reason === 'restore' && hasOlder });
  const onExpand = useCallback((id) => setExpanded((open) => ({ ...open, [id]: !open[id] })), []);
  const onToggle = useCallback((row) => imports.choose(toggled(imports.get().choices, row)), [imports]);

  const rows = useMemo(() => {
    const withChildren = (row) => (expanded[row.id] ? [row, ...row.children] : row);
    const rest = kept.length > 0 ? [KEPT, ...(expanded[KEPT.id] ? kept : [])] : [];
    return [...changes, ...rest].flatMap((row) => (row === KEPT ? row : withChildren(row)));
  }, [changes, kept, expanded]);
  const acted = new Set([...changes, ...kept].filter((row) => isTaken(row, choices)));

  const renderItem = ({ item: row }) =>
    row === KEPT ? (
      <Divider
        text={describeKept(kept) + (hasOlder && expanded[KEPT.id] ? HINT : '')}
        expanded={Boolean(expanded[KEPT.id])}
        onPress={() => onExpand(KEPT.id)}
      />
    ) : (
      <ImportRow
        row={row}
        plan={plan}
        taken={isTaken(row, choices)}
        expanded={Boolean(expanded[row.id])}
        onToggle={onToggle}
        onExpand={onExpand}
      />
    );

  return (
    <Screen
      title={reason === 'restore' ? 'Restore snapshot' : 'Import backup'}
      scroll={false}
      footer={<Footer merging={plan.mode === 'merge'} count={acted.size} />}
    >
      <List
        data={rows}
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
