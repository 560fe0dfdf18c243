import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFightActions';
import { findIn } from '../../rules/combat/fight';
import { rowOf, standingIn } from '../../rules/combat/mobs';
import { idsOf } from '../../rules/lists';
import { CombatantSheet } from './Sheets/CombatantSheet';
import { ConditionSheet } from './Sheets/ConditionSheet';

/** What the parts of a row do. While a pad is choosing targets, a tap anywhere on a row adds or removes it. */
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
  return {
    mob: forMob((id) => open(CombatantSheet, { id, wholeMob: true })),
    mobHp: forMob((id) => controls.open('hp', id, allOf(id))),
    mobConditions: forMob((id) => controls.open('conditions', id, { ...allOf(id), narrows: mobOf(id) })),
    mobInitiative: forMob((id) => controls.open('initiative', id)),
    pip: (id) => (controls.isPicking() ? controls.tapPip(id) : controls.open('hp', id)),
    row: unlessPicking((id) => open(CombatantSheet, { id })),
    hp: unlessPicking((id) => controls.open('hp', id)),
    conditions: unlessPicking((id) => controls.open('conditions', id)),
    initiative: unlessPicking((id) => controls.open('initiative', id)),
    condition: unlessPicking((id, condition, ids) => open(ConditionSheet, { id, condition, ids })),
    saved: controls.toggleSaved,
    reorder,
  };
}
