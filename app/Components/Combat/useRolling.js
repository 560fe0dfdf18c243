import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFightActions';
import { announce } from '../../platform/announce';
import { Confirm } from '../Kit';

/** Rolls initiative, asking first once combat has begun. Each resolves to whether it rolled. */
export function useRolling() {
  const { records } = useApp();
  const { open } = useFeedback();
  const { act, fight } = useFightActions();

  async function roll(command, text) {
    const begun = fight().encounter.status === 'active';
    if (begun && !(await open(Confirm, { title: 'Roll again?', text, confirm: 'Roll again' }))) return false;
    const step = act(command);
    if (step) announce(step.label);
    return true;
  }
  return {
    rollOne: (id) =>
      roll({ type: 'rollInitiative', id }, 'Combat has begun. The order may change; the turn stays.'),
    rollAll() {
      const { rollEnemiesOnly } = records.settings();
      const text = 'Combat has begun. Numbers that you typed stay, and so does the turn.';
      return roll({ type: 'rollAll', rollEnemiesOnly }, text);
    },
  };
}
