import { Sheet } from '../Kit';
import { DiceKeys } from './DiceKeys';

/** Resolves to the roll's `{ total, working }`. */
export function DiceSheet({ initial, close }) {
  return (
    <Sheet title="Roll dice" subtitle="The total goes to the keypad" close={close}>
      <DiceKeys initial={initial} onRoll={close} />
    </Sheet>
  );
}
