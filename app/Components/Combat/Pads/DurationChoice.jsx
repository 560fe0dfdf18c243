import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { likelyCasters } from '../../../rules/combat/effects/casters';
import { holds, rowName, rowsOf } from '../../../rules/combat/mobs';
import { colors } from '../../../theme/palette';
import { Chip, Chips, Menu, Stepper, Txt } from '../../Kit';
import { AbilityChips } from '../AbilityChips';

const USUAL_DC = 13;

/** A chip that shows a choice, and opens the others in a menu. `options` are `{ title, onPress }`. */
function MenuChip({ title, chosen, options }) {
  const { open } = useFeedback();
  return (
    <Chip
      text={`${title}: ${chosen}`}
      label={title}
      spoken={[`${title}: ${chosen}`]}
      icon="menu-down"
      iconColor="gold"
      once
      onPress={() => open(Menu, { title, options })}
    />
  );
}

const WhoseChoice = ({ title, rows, value, onChange }) => (
  <MenuChip
    title={title}
    chosen={rowName(rows.find(holds(value)) ?? rows[0])}
    options={rows.map((row) => ({ title: rowName(row), onPress: () => onChange(row[0].id) }))}
  />
);

function SaveChoice({ value, onChange }) {
  const choose = (ability) =>
    onChange(ability === value.ability ? { kind: 'save' } : { dc: USUAL_DC, ...value, ability });
  return (
    <Chips>
      <AbilityChips value={value.ability} onChoose={choose} />
      {value.ability ? (
        <View style={styles.dc}>
          <Txt kind="small" color="muted">
            DC
          </Txt>
          <Stepper
            label="DC"
            value={value.dc}
            min={1}
            max={40}
            onChange={(dc) => onChange({ ...value, dc })}
          />
        </View>
      ) : null}
    </Chips>
  );
}

/**
 * What ends a condition, as `{ duration, casterId }`. A null duration is until removed: see `addCondition` for the
 * rest. With a caster, it also ends with that one's concentration.
 */
export function DurationChoice({ fight, ownerId, value: { duration: value, casterId }, onChange }) {
  const { activeId } = fight.encounter;
  // On a short screen, a second line of durations would leave no room for the conditions.
  const roomy = useWindowDimensions().height > 700;
  const casters = likelyCasters(fight);
  const anchorId = value?.anchorId ?? activeId ?? ownerId;
  const options = [
    ['Until removed', null],
    ['Rounds', { kind: 'rounds', rounds: 1 }],
    ['Until saved', { kind: 'save' }],
    ['End of turn', { kind: 'turn', edge: 'end', anchorId }],
    ['Start of turn', { kind: 'turn', edge: 'start', anchorId }],
    ['This turn only', { kind: 'turn', edge: 'end', anchorId: activeId, thisTurn: true }],
  ];
  const setDuration = (duration) => onChange({ duration, casterId });
  const isChosen = (duration) =>
    ['kind', 'edge', 'thisTurn'].every((key) => duration?.[key] === value?.[key]);
  const setCaster = (id) => onChange({ duration: value, casterId: id });
  const setRounds = (rounds) => setDuration({ ...value, rounds });
  return (
    <View style={styles.duration}>
      <Chips>
        <Chip
          text="Spell"
          label="Held by a caster’s concentration"
          spoken={['Spell', 'held by a caster’s concentration']}
          icon="link-variant"
          selected={Boolean(casterId)}
          onPress={() => setCaster(casterId ? null : casters[0]?.id)}
        />
        {roomy ? (
          options.map(([text, duration]) => (
            <Chip
              key={text}
              text={text}
              selected={isChosen(duration)}
              onPress={() => setDuration(duration)}
            />
          ))
        ) : (
          <MenuChip
            title="Lasts"
            chosen={options.find(([, duration]) => isChosen(duration))[0]}
            options={options.map(([title, duration]) => ({ title, onPress: () => setDuration(duration) }))}
          />
        )}
      </Chips>
      {value?.kind === 'rounds' ? (
        <Chips>
          <Stepper label="rounds" value={value.rounds} min={1} max={600} onChange={setRounds} />
          <Chip text="1 minute" selected={value.rounds === 10} onPress={() => setRounds(10)} />
          <Chip text="10 minutes" selected={value.rounds === 100} onPress={() => setRounds(100)} />
        </Chips>
      ) : null}
      {value?.kind === 'save' ? <SaveChoice value={value} onChange={setDuration} /> : null}
      <Chips>
        {value?.kind === 'turn' && !value.thisTurn ? (
          <WhoseChoice
            title="Next turn of"
            rows={rowsOf(fight.combatants)}
            value={anchorId}
            onChange={(id) => setDuration({ ...value, anchorId: id })}
          />
        ) : null}
        {casterId ? (
          <WhoseChoice
            title="Concentration of"
            rows={casters.map((each) => [each])}
            value={casterId}
            onChange={setCaster}
          />
        ) : null}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { borderBottomWidth: 1, borderColor: colors.line, marginBottom: 2 },
  dc: { flexDirection: 'row', alignItems: 'center' },
});
