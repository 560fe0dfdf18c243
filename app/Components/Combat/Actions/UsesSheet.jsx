import { useCombatant, useFightState } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import { usesLeft } from '../../../rules/combat/counters';
import { Notice, Row, Sheet, Stepper, Well } from '../../Kit';

/** Every counter of a combatant, to spend or give back by hand. */
export function UsesSheet({ id, close }) {
  const combatant = useCombatant(id);
  const { act } = useFightActions();
  const failure = useFightState((state) => state.failure);
  return (
    <Sheet title="Uses left" subtitle={combatant?.name} close={close}>
      <Notice danger text={failure} />
      <Well>
        {combatant?.counters.map((counter) => (
          <Row key={counter.name} title={counter.name} detail={`of ${counter.max}`}>
            <Stepper
              label={counter.name}
              value={usesLeft(counter)}
              max={counter.max}
              onChange={(left) =>
                act({ type: 'spendCounter', id, name: counter.name, count: usesLeft(counter) - left })
              }
            />
          </Row>
        ))}
      </Well>
    </Sheet>
  );
}
