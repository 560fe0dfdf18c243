import { StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useFight } from '../../hooks/useFight';
import { useFightActions } from '../../hooks/useFightActions';
import { answerTo, waitingSaves } from '../../rules/combat/effects/saves';
import { saveQuestion } from '../../rules/combat/effects/words';
import { hasStatBlock } from '../../rules/combat/fight';
import { rollWaitingSave } from '../../services/fights/effects';
import { Button, Frame, Inline, LiveText } from '../Kit';

/** The first save that waits for an answer. It sits above Next and never blocks it. */
export function SavePrompts() {
  const { act, actAloud } = useFightActions();
  const { run } = useFeedback();
  const fight = useFight();
  const [save, ...others] = waitingSaves(fight);
  if (!save) return null;
  const { combatant, ability, dc, effect } = save;
  const question = effect ? saveQuestion(effect) : `concentration save, DC ${dc}`;

  async function roll() {
    const command = await run(rollWaitingSave, save, fight.encounter.edition);
    if (command) actAloud(command);
  }

  return (
    <Frame tone="wood" style={styles.prompt}>
      <LiveText kind="small" style={styles.words}>
        {`${combatant.name}: ${question}${others.length ? ` (${others.length} more)` : ''}`}
      </LiveText>
      <Inline style={styles.answers}>
        {ability && dc && hasStatBlock(combatant) ? (
          <Button title="Roll" label="Roll the save" once onPress={roll} />
        ) : null}
        <Button
          title={effect ? 'Saved' : 'Kept'}
          tone="heal"
          once
          onPress={() => act(answerTo(save, true))}
        />
        <Button
          title={effect ? 'Failed' : 'Lost'}
          tone="danger"
          once
          onPress={() => act(answerTo(save, false))}
        />
      </Inline>
    </Frame>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    padding: 5,
    paddingLeft: 10,
  },
  words: { flex: 1, minWidth: 120 },
  answers: { gap: 6 },
});
