import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFight';
import { findIn } from '../../rules/combat/fight';
import { addLairAction } from '../../store/fightActions';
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
  return {
    row: unlessPicking((id) => open(CombatantSheet, { id }).then(follow)),
    hp: unlessPicking((id) => controls.open('hp', id)),
    conditions: unlessPicking((id) => controls.open('conditions', id)),
    initiative: unlessPicking((id) => controls.open('initiative', id)),
    condition: unlessPicking((id, condition) => open(ConditionSheet, { id, condition })),
    attack: unlessPicking((id, attack) => open(RollSheet, { ...attack, attack: true }).then(follow)),
    saved: controls.toggleSaved,
    addLair: () => run(addLairAction),
    reorder,
  };
}
