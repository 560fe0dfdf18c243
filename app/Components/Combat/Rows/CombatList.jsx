import { StyleSheet } from 'react-native';
import { useSingleton, useStore } from '../../../hooks/useApp';
import { useFight } from '../../../hooks/useFight';
import { createHitsStore } from '../../../hooks/useFightActions';
import { useCreatures } from '../../../hooks/useProposal';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { chipText } from '../../../rules/combat/effects/words';
import { workOutDamage } from '../../../rules/combat/hitPoints';
import { leadersOf, rowOf, rowsOf } from '../../../rules/combat/mobs';
import { dotted } from '../../../rules/text';
import { GUTTER } from '../../../theme/metrics';
import { List, SHORT_ROWS } from '../../Kit';
import { CombatantRow } from './CombatantRow';
import { mobChips, MobRow } from './MobRow';
import { partsOf, usePad } from '../Pads/usePad';
import { useReveal } from './useReveal';

function previewOf(combatant, pad, saved, edition) {
  const parts = partsOf(pad);
  const { hp, tempHp, reasons } = workOutDamage(combatant, { parts, saved, met: pad.met, edition });
  const pool = (points, temporary) => (temporary ? `${points}+${temporary}` : points);
  const before = pool(combatant.hp, combatant.tempHp);
  if (!parts.some((part) => part.amount)) return dotted(`${before} of ${combatant.maxHp} HP`, ...reasons);
  return dotted(`${before} → ${pool(hp, tempHp)}`, ...reasons);
}

/** The order of a fight under way. It keeps the active row in view, and the row that a pad was opened for. */
export function CombatList({ controls, handlers }) {
  const fight = useFight();
  const pad = usePad(controls, fight);
  const { combatants, encounter } = fight;
  const activeId = rowOf(fight, encounter.activeId)[0]?.id;
  const mobs = new Map(rowsOf(combatants).flatMap((row) => (row.length > 1 ? [[row[0].id, row]] : [])));
  const hits = useStore(useSingleton(createHitsStore));
  const width = useTextWidth();
  const creatureOf = useCreatures();
  const isRead = rowOf(fight, activeId).some(creatureOf);
  const listProps = useReveal({ activeId, tick: encounter.tick, isRead }, rowOf(fight, pad?.openerId)[0]?.id);

  function drawRow({ item: combatant }) {
    const tick = combatant.id === activeId ? encounter.tick : undefined;
    const narrow = width < 350;
    const members = mobs.get(combatant.id);
    if (members)
      return (
        <MobRow
          members={members}
          chips={mobChips(fight, members)}
          tick={tick}
          pad={pad}
          edition={encounter.edition}
          narrow={narrow}
          on={handlers}
        />
      );
    const target = pad?.targets.find(({ id }) => id === combatant.id);
    const hurting = target && pad.kind === 'hp';
    return (
      <CombatantRow
        key={combatant.id}
        combatant={combatant}
        tick={tick}
        chips={combatant.conditions.map((condition) => chipText(fight, combatant, condition)).join('\n')}
        target={target && (hurting ? (target.saved ? 'saved' : 'full') : 'chosen')}
        preview={hurting ? previewOf(combatant, pad, target.saved, encounter.edition) : undefined}
        hit={hits[combatant.id]}
        narrow={narrow}
        on={handlers}
      />
    );
  }

  return (
    <List
      {...listProps}
      role="list"
      data={leadersOf(combatants)}
      getItemType={({ id }) => (mobs.has(id) ? 'mob' : 'one')}
      renderItem={drawRow}
      overrideProps={SHORT_ROWS}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: GUTTER - 2, paddingBottom: 4 } });
