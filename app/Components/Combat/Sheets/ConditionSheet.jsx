import { useFightActions, useFightState } from '../../../hooks/useFight';
import {
  CONCENTRATING,
  describeDuration,
  EXHAUSTION,
  exhaustionOf,
  has,
} from '../../../rules/combat/conditions';
import { findIn } from '../../../rules/combat/fight';
import { conditionRule } from '../../../rules/conditionText';
import { dotted } from '../../../rules/text';
import { Button, Inline, Notice, Sheet, Stepper, Txt } from '../../Kit';

const CONCENTRATION_RULE =
  'Damage calls for a Constitution save, and the fight shows its DC. It ends at 0 HP or on being incapacitated.';

/** A condition's rule in the fight's edition, how long it lasts, and the way to remove it. */
export function ConditionSheet({ id, condition, close }) {
  const { act } = useFightActions();
  const { openFight, failure } = useFightState();
  const fight = openFight?.fight;
  const combatant = fight && findIn(fight, id);
  if (!combatant) return <Sheet title={condition} subtitle="No longer in the fight" close={close} />;
  const { edition } = fight.encounter;
  const rule = condition === CONCENTRATING ? CONCENTRATION_RULE : conditionRule(condition, edition);

  function remove() {
    close();
    act({ type: 'removeCondition', ids: [id], condition });
  }

  return (
    <Sheet
      title={condition}
      subtitle={dotted(combatant.name, rule && `${edition} rules`)}
      close={close}
      pinned={failure && <Notice danger text={failure} />}
      footer={
        has(combatant, condition) && <Button title="Remove condition" tone="danger" once onPress={remove} />
      }
    >
      {rule ? <Txt>{rule}</Txt> : null}
      {condition === EXHAUSTION ? (
        <Inline>
          <Txt kind="strong">Level</Txt>
          <Stepper
            label="exhaustion"
            value={exhaustionOf(combatant)}
            min={1}
            max={6}
            onChange={(level) => act({ type: 'setExhaustion', id, level })}
          />
        </Inline>
      ) : null}
      {has(combatant, condition) ? (
        <Txt color="muted">{describeDuration(fight, combatant, condition)}</Txt>
      ) : null}
    </Sheet>
  );
}
