import { useFightState } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import {
  CONCENTRATING,
  DEADLY_EXHAUSTION,
  effectsGiving,
  EXHAUSTION,
  exhaustionOf,
  has,
} from '../../../rules/combat/conditions';
import { describeEffect } from '../../../rules/combat/effects/words';
import { findIn } from '../../../rules/combat/fight';
import { namesOf } from '../../../rules/combat/logWords';
import { conditionRule } from '../../../rules/reference/conditionText';
import { dotted } from '../../../rules/text';
import { Button, Inline, LinkButton, Notice, Stack, Sheet, Stepper, Txt } from '../../Kit';

const CONCENTRATION_RULE =
  'Damage calls for a Constitution save, and the fight shows its DC. It ends at 0 HP or on being incapacitated.';

/** A condition's rule in the fight's edition, each effect that gives it, and the ways to remove them. In a mob, `ids` all have it. */
export function ConditionSheet({ id, condition, ids = [id], close }) {
  const { act } = useFightActions();
  const { openFight, failure } = useFightState();
  const fight = openFight?.fight;
  const combatant = fight && findIn(fight, id);
  if (!combatant) return <Sheet title={condition} subtitle="No longer in the fight" close={close} />;
  const { edition } = fight.encounter;
  const rule = condition === CONCENTRATING ? CONCENTRATION_RULE : conditionRule(condition, edition);

  const effects = effectsGiving(combatant, condition);

  function remove() {
    close();
    act({ type: 'removeCondition', ids, condition });
  }

  return (
    <Sheet
      title={condition}
      subtitle={dotted(
        namesOf(fight.combatants.filter((each) => ids.includes(each.id))),
        rule && `${edition} rules`,
      )}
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
            max={DEADLY_EXHAUSTION}
            onChange={(level) => act({ type: 'setExhaustion', ids, level })}
          />
        </Inline>
      ) : null}
      {effects.map((effect) => (
        <Inline key={effect.id}>
          <Stack grow>
            <Txt color="muted">{describeEffect(fight, effect)}</Txt>
          </Stack>
          {ids.length === 1 && (effects.length > 1 || effect.conditions.length > 1) ? (
            <LinkButton
              title="End"
              label={`End this: ${describeEffect(fight, effect)}`}
              once
              onPress={() => act({ type: 'endEffect', id, effectId: effect.id })}
            />
          ) : null}
        </Inline>
      ))}
    </Sheet>
  );
}
