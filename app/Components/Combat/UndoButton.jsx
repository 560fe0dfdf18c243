import { useEndedBefore, useFight } from '../../hooks/useFight';
import { useFightActions } from '../../hooks/useFightActions';
import { lastDone } from '../../rules/combat/history';
import { Button } from '../Kit';

/** It has the same place in a setup as in a fight, since a run of taps on it can cross Begin or End. */
export function UndoButton() {
  const { undo } = useFightActions();
  const hasSteps = useFight((_, steps) => Boolean(lastDone(steps)));
  const ended = useEndedBefore(useFight(({ encounter }) => encounter.status === 'setup' && encounter.id));
  return <Button large icon="undo-variant" label="Undo" disabled={!hasSteps && !ended} onPress={undo} />;
}
