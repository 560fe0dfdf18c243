import { useFightActions } from '../../../hooks/useFightActions';
import { findIn } from '../../../rules/combat/fight';
import { rowName, rowOf } from '../../../rules/combat/mobs';
import { dotted, signed } from '../../../rules/text';
import { Button } from '../../Kit';
import { showInitiative } from '../Rows/InitiativeDisc';
import { Keypad } from '../Pads/Keypad';
import { Panel } from '../Pads/Panel';
import { useRolling } from '../useRolling';

/** Types or rolls one initiative, then moves on to whoever is still blank. */
export function InitiativePad({ fight, pad, controls }) {
  const actions = useFightActions();
  const { rollOne } = useRolling();
  const { id, initBonus, initiative } = findIn(fight, pad.openerId);
  const typed = pad.digits === '' ? null : Number(`${pad.negative ? '-' : ''}${pad.digits}`) + 0;

  function moveOn() {
    const blank = actions.fight().combatants.find((each) => each.initiative === null && !each.defeated);
    if (blank) controls.open('initiative', blank.id);
    else controls.close();
  }

  function set() {
    actions.act({ type: 'setInitiative', id, initiative: typed });
    moveOn();
  }

  return (
    <Panel
      title={rowName(rowOf(fight, id))}
      hint={dotted(
        `Type the total of d20 ${signed(initBonus)}`,
        initiative !== null && `now ${showInitiative(initiative)}`,
      )}
      value={`${pad.negative ? '−' : ''}${pad.digits}`}
      close={controls.close}
    >
      <Keypad controls={controls} length={2} signed>
        <Button
          title="Roll"
          icon="dice-d20"
          grow
          once
          onPress={async () => (await rollOne(id)) && moveOn()}
        />
        <Button title="Set" tone="primary" large grow={3.2} once disabled={typed === null} onPress={set} />
      </Keypad>
    </Panel>
  );
}
