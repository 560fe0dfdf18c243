import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { canTakeForm } from '../../../rules/combat/forms';
import { holds, rowOf, rowsOf } from '../../../rules/combat/mobs';
import { Chip, Chips, Menu } from '../../Kit';
import { useFormChange } from '../useFormChange';

export const placeOfRow = (fight, id) => rowsOf(fight.combatants).findIndex(holds(id));

export function MoveChips({ fight, id }) {
  const { act } = useFightActions();
  const place = placeOfRow(fight, id);
  const move = (by) => ({
    disabled: !rowsOf(fight.combatants)[place + by],
    onPress: () => act({ type: 'moveCombatant', id, to: place + by }),
  });
  return (
    <>
      <Chip grow icon="arrow-up" text="Up" label="Move up" {...move(-1)} />
      <Chip grow icon="arrow-down" text="Down" label="Move down" {...move(1)} />
    </>
  );
}

/** `leaving(command)` gives the props of a chip that closes the sheet and acts. */
export function useLeaving(id, close) {
  const { actAloud } = useFightActions();
  return (command) => ({
    once: true,
    onPress() {
      close();
      actAloud({ id, ...command });
    },
  });
}

/** A combatant's ways out of its mob, and into or out of another form. */
export function ShapeChips({ fight, combatant, close }) {
  const { id, form } = combatant;
  const leaving = useLeaving(id, close);
  const forms = useFormChange();
  function choose() {
    close();
    forms.choose(combatant);
  }
  return (
    <>
      {rowOf(fight, id).length > 1 ? (
        <Chip icon="call-split" text="Leave the mob" {...leaving({ type: 'leaveMob' })} />
      ) : null}
      {form ? <Chip icon="undo-variant" text="Change back" {...leaving({ type: 'dropForm' })} /> : null}
      {canTakeForm(combatant) ? <Chip icon="paw" text="Change form" once onPress={choose} /> : null}
    </>
  );
}

/** What can be done to a whole mob. `onMember(id)` opens one of it. */
export function MobOptions({ fight, id, onMember, close }) {
  const { open } = useFeedback();
  const leaving = useLeaving(id, close);
  const members = rowOf(fight, id);
  const options = members.map((member) => ({ title: member.name, onPress: () => onMember(member.id) }));
  const half = Math.ceil(members.length / 2);
  return (
    <Chips>
      <Chip
        icon="account"
        text="One of them…"
        once
        onPress={() => open(Menu, { title: 'Which one?', options })}
      />
      {half > 1 ? (
        <Chip icon="call-split" text="Split in two" {...leaving({ type: 'splitMob', size: half })} />
      ) : null}
      <Chip text="Split all" {...leaving({ type: 'splitMob', size: 1 })} />
    </Chips>
  );
}
