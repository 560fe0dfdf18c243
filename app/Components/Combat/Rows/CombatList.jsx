import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSingleton, useStore } from '../../../hooks/useApp';
import { createHitsStore, useFight } from '../../../hooks/useFight';
import { useFirstScreenful } from '../../../hooks/useFirstScreenful';
import { selfContained, stackedRows } from '../../../platform/ui/browserStyles';
import { chipText } from '../../../rules/combat/conditions';
import { workOutDamage } from '../../../rules/combat/hitPoints';
import { dotted } from '../../../rules/text';
import { GUTTER } from '../../../theme/metrics';
import { CombatantRow } from './CombatantRow';
import { partsOf, usePad } from '../Pads/usePad';
import { useReveal, useRevealer } from './useReveal';

const FIRST_SCREENFUL = 12;

function previewOf(combatant, pad, saved) {
  const parts = partsOf(pad);
  const { hp, tempHp, reasons } = workOutDamage(combatant, { parts, saved, met: pad.met });
  const pool = (points, temporary) => (temporary ? `${points}+${temporary}` : points);
  const before = pool(combatant.hp, combatant.tempHp);
  if (!parts.some((part) => part.amount)) return dotted(`${before} of ${combatant.maxHp} HP`, ...reasons);
  return dotted(`${before} → ${pool(hp, tempHp)}`, ...reasons);
}

/** A large fight shows its first screenful at once, and the rest follow without blocking. */
function Rows({ controls, on, reveal }) {
  const fight = useFight();
  const pad = usePad(controls, fight);
  const { combatants, encounter } = fight;
  const hits = useStore(useSingleton(createHitsStore));
  const { width, fontScale } = useWindowDimensions();
  const drawn = useFirstScreenful(combatants, FIRST_SCREENFUL);
  const hasLair = combatants.some((combatant) => combatant.losesTies);

  useReveal(reveal, encounter.activeId, `${encounter.tick} ${drawn === combatants}`);
  useReveal(reveal, pad?.openerId);

  function drawRow(combatant) {
    const active = combatant.id === encounter.activeId;
    const target = pad?.targets.find(({ id }) => id === combatant.id);
    const hurting = target && pad.kind === 'hp';
    return (
      <CombatantRow
        key={combatant.id}
        combatant={combatant}
        tick={active ? encounter.tick : undefined}
        chips={combatant.conditions.map((condition) => chipText(fight, combatant, condition)).join('\n')}
        target={target && (hurting ? (target.saved ? 'saved' : 'full') : 'chosen')}
        preview={hurting ? previewOf(combatant, pad, target.saved) : undefined}
        hit={hits[combatant.id]}
        narrow={width / fontScale < 350}
        offerLair={!hasLair && combatant.counters[0]?.kind === 'legendary'}
        on={on}
      />
    );
  }

  return drawn.map(drawRow);
}

export function CombatList({ controls, handlers }) {
  const { reveal, place, holdContent, scrollProps } = useRevealer();
  const on = useMemo(() => ({ ...handlers, place }), [handlers, place]);
  return (
    <ScrollView style={styles.scroller} {...scrollProps}>
      <View ref={holdContent} role="list" collapsable={false} style={styles.rows}>
        <Rows controls={controls} on={on} reveal={reveal} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, ...selfContained },
  rows: { ...stackedRows, paddingHorizontal: GUTTER - 2, paddingBottom: 4 },
});
