import { StyleSheet, View } from 'react-native';
import { isDown, isStable } from '../../../rules/combat/hitPoints';
import { formatDice } from '../../../rules/dice';
import { dotted, signed } from '../../../rules/text';
import { Button, Chip, Chips } from '../../Kit';
import { CounterChip, DeathSaveChips } from './Trackers';

const figuresOf = ({ toHit, damage }) => dotted(signed(toHit), damage[0] && formatDice(damage[0].dice));

const OFF_TURN = ['legendary', 'resistance'];

/**
 * A row's death saves, counters and attacks.
 * A target keeps them, though `inert`, so that no row moves while targets are being tapped.
 */
export function RowExtras({ combatant, tick, offerLair, inert, on }) {
  const { id, counters, attacks, defeated } = combatant;
  const active = tick !== undefined;
  const shown = defeated ? [] : counters.filter((counter) => active || OFF_TURN.includes(counter.kind));
  const dying = isDown(combatant) && !isStable(combatant);
  const armed = active && !defeated && attacks.length > 0;
  if (!shown.length && !dying && !armed) return null;
  return (
    <View style={[styles.extras, inert && styles.inert]}>
      {dying ? (
        <Chips>
          <DeathSaveChips combatant={combatant} active={active} />
        </Chips>
      ) : null}
      {shown.length ? (
        <Chips scroll>
          {shown.map((counter) => (
            <CounterChip key={counter.name} combatant={combatant} counter={counter} tick={tick} />
          ))}
          {offerLair ? (
            <Chip text="Lair" label="Add a lair action" icon="plus" once onPress={on.addLair} />
          ) : null}
        </Chips>
      ) : null}
      {armed ? (
        <View style={styles.attacks}>
          {attacks.map((attack) => (
            <Button
              key={attack.name}
              title={attack.name}
              detail={figuresOf(attack)}
              label={`Attack with ${attack.name}`}
              style={styles.attack}
              once
              onPress={() => on.attack(id, attack)}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none', opacity: 0.5 },
  extras: { paddingHorizontal: 8, marginTop: -3 },
  attacks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: 2,
    paddingTop: 3,
    paddingBottom: 6,
  },
  attack: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
