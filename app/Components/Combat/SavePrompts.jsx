import { StyleSheet } from 'react-native';
import { useFight, useFightActions } from '../../hooks/useFight';
import { waitingSaves } from '../../rules/combat/conditions';
import { Button, Frame, LiveText } from '../Kit';

/** The first save that waits for an answer. It sits above Next and never blocks it. */
export function SavePrompts() {
  const { act } = useFightActions();
  const waiting = waitingSaves(useFight());
  if (!waiting.length) return null;
  const { combatant, dc, condition } = waiting.find((save) => save.dc) ?? waiting[0];
  const { id, name } = combatant;
  const answer = (passed) => () =>
    act(
      dc
        ? { type: 'answerConcentration', id, kept: passed }
        : { type: 'answerSave', id, condition, saved: passed },
    );
  const more = waiting.length > 1 ? ` (${waiting.length - 1} more)` : '';
  return (
    <Frame tone="wood" style={styles.prompt}>
      <LiveText kind="small" style={styles.words}>
        {dc ? `${name}: concentration save, DC ${dc}${more}` : `${name}: save against ${condition}${more}`}
      </LiveText>
      <Button title={dc ? 'Kept' : 'Saved'} tone="heal" once onPress={answer(true)} />
      <Button title={dc ? 'Lost' : 'Failed'} tone="danger" once onPress={answer(false)} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 5, paddingLeft: 10 },
  words: { flex: 1, minWidth: 0 },
});
