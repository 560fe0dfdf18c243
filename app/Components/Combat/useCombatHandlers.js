import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFightActions';
import { findIn } from '../../rules/combat/fight';
import { rowOf, standingIn } from '../../rules/combat/mobs';
import { idsOf } from '../../rules/lists';
import { CombatantSheet } from './Sheets/CombatantSheet';
import { ConditionSheet } from './Sheets/ConditionSheet';

/** What the parts of a row do, for `one` combatant and for a `mob`. While a pad is choosing targets, a tap anywhere on a row adds or removes it. */
export function useCombatHandlers(controls, reorder) {
  const { open } = useFeedback();
  const { fight } = useFightActions();

  const unlessPicking =
    (handle) =>
    (id, ...rest) => {
      if (!controls.isPicking()) handle(id, ...rest);
      else if (controls.get().kind !== 'hp' || !findIn(fight(), id).noHp) controls.toggleTarget(id);
    };
  const mobOf = (id) => {
    const row = rowOf(fight(), id);
    return idsOf(standingIn(row).length ? standingIn(row) : row);
  };
  const forMob = (handle) => (id) => (controls.isPicking() ? controls.toggleTargets(mobOf(id)) : handle(id));
  const allOf = (id) => ({ targets: mobOf(id).map((each) => ({ id: each })) });
  const openSheet = unlessPicking((id) => open(CombatantSheet, { id }));
  const condition = unlessPicking((id, name, ids) => open(ConditionSheet, { id, condition: name, ids }));
  return {
    one: {
      name: openSheet,
      hp: unlessPicking((id) => controls.open('hp', id)),
      conditions: unlessPicking((id) => controls.open('conditions', id)),
      initiative: unlessPicking((id) => controls.open('initiative', id)),
      saved: controls.toggleSaved,
      condition,
      reorder,
    },
    mob: {
      name: forMob((id) => open(CombatantSheet, { id, wholeMob: true })),
      hp: forMob((id) => controls.open('hp', id, allOf(id))),
      conditions: forMob((id) => controls.open('conditions', id, { ...allOf(id), narrows: mobOf(id) })),
      initiative: forMob((id) => controls.open('initiative', id)),
      pip: (id) => (controls.isPicking() ? controls.tapPip(id) : controls.open('hp', id)),
      member: openSheet,
      condition,
      reorder,
    },
  };
}
