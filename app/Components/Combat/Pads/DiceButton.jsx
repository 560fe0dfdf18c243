import { useFeedback } from '../../../hooks/useFeedback';
import { LIMITS } from '../../../rules/limits';
import { DiceSheet } from '../../Dice/DiceSheet';
import { IconButton } from '../../Kit';

export const wasRolled = ({ digits, rolled }) => rolled?.digits === digits;

/** Rolls a sum for the keypad's number. A number that is typed already starts the sum. */
export function DiceButton({ controls }) {
  const { open } = useFeedback();
  async function roll() {
    const rolled = await open(DiceSheet, { initial: wasRolled(controls.get()) ? '' : controls.get().digits });
    if (!rolled || !controls.get()) return;
    const digits = String(Math.min(LIMITS.hitPoints, rolled.total));
    controls.update({ digits, rolled: { digits, working: rolled.working } });
  }
  return <IconButton icon="dice-multiple" color="link" label="Roll dice" once onPress={roll} />;
}
