import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme/palette';
import { Chip, Chips, Stepper, Txt } from '../../Kit';

/** How long a condition lasts. Null is until removed; see `addCondition` for the rest. */
export function DurationChoice({ fight, ownerId, value, onChange }) {
  const anchorId = value?.anchorId ?? fight.encounter.activeId ?? ownerId;
  const options = [
    ['Until removed', null],
    ['Rounds', { kind: 'rounds', rounds: 1 }],
    ['Until saved', { kind: 'save' }],
    ['End of turn', { kind: 'turn', edge: 'end', anchorId }],
    ['Start of turn', { kind: 'turn', edge: 'start', anchorId }],
    ['This turn only', { kind: 'turn', edge: 'end', anchorId: fight.encounter.activeId, thisTurn: true }],
  ];
  const setRounds = (rounds) => onChange({ ...value, rounds });
  return (
    <View style={styles.duration}>
      <Chips scroll>
        {options.map(([text, duration]) => (
          <Chip
            key={text}
            text={text}
            selected={['kind', 'edge', 'thisTurn'].every((key) => duration?.[key] === value?.[key])}
            onPress={() => onChange(duration)}
          />
        ))}
      </Chips>
      {value?.kind === 'rounds' ? (
        <Chips scroll>
          <Stepper label="rounds" value={value.rounds} min={1} max={600} onChange={setRounds} />
          <Chip text="1 minute" selected={value.rounds === 10} onPress={() => setRounds(10)} />
          <Chip text="10 minutes" selected={value.rounds === 100} onPress={() => setRounds(100)} />
        </Chips>
      ) : null}
      {value?.kind === 'turn' && !value.thisTurn ? (
        <Chips scroll>
          <Txt kind="small" color="muted">
            Next turn of
          </Txt>
          {fight.combatants.map(({ id, name }) => (
            <Chip
              key={id}
              text={name}
              label={`Turn of ${name}`}
              selected={id === anchorId}
              onPress={() => onChange({ ...value, anchorId: id })}
            />
          ))}
        </Chips>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { borderBottomWidth: 1, borderColor: colors.line, marginBottom: 2 },
});
