import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFight';
import { findIn } from '../../rules/combat/fight';
import { addLairAction } from '../../store/fightActions';
import { idsOf, rowOf, standingIn } from '../../rules/combat/mobs';
import { CombatantSheet } from './Sheets/CombatantSheet';
import { ConditionSheet } from './Sheets/ConditionSheet';
import { RollSheet } from './Sheets/RollSheet';

/** What the parts of a row do. While a pad is choosing targets, a tap anywhere on a row adds or removes it. */
export function useCombatHandlers(controls, reorder) {
  const navigation = useNavigation();
  const { open, run } = useFeedback();
  const { fight } = useFightActions();

  function follow(outcome) {
    if (outcome?.table) navigation.navigate('CritTables', { table: outcome.table });
    if (outcome?.parts) controls.open('hp', null, { handed: outcome.parts, critical: outcome.critical });
  }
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
    row: unlessPicking((id) => open(CombatantSheet, { id }).then(follow)),
    hp: unlessPicking((id) => controls.open('hp', id)),
    conditions: unlessPicking((id) => controls.open('conditions', id)),
    initiative: unlessPicking((id) => controls.open('initiative', id)),
    condition: unlessPicking((id, condition, ids) => open(ConditionSheet, { id, condition, ids })),
    attack: unlessPicking((id, attack) => open(RollSheet, { ...attack, attack: true }).then(follow)),
    saved: controls.toggleSaved,
    addLair: () => run(addLairAction),
    reorder,
  };
}
