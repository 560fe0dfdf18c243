import { StyleSheet, View } from 'react-native';
import { isDown, isStable } from '../../../rules/combat/hitPoints';
import { Chips } from '../../Kit';
import { LegendaryChip, TurnActions } from '../Actions/TurnActions';
import { CounterChip, DeathSaveChips } from './Trackers';

const OFF_TURN = ['legendary', 'resistance'];

/**
 * A row's death saves and legendary counters, and on its turn, what it can do.
 * A target keeps them, though `inert`, so that no row moves while targets are being tapped.
 */
export function RowExtras({ combatant, active, inert }) {
  const { counters, defeated } = combatant;
  const shown = defeated ? [] : counters.filter((counter) => OFF_TURN.includes(counter.kind));
  const dying = isDown(combatant) && !isStable(combatant);
  const acts = active && !defeated;
  if (!shown.length && !dying && !acts) return null;
  return (
    <View style={[styles.extras, inert && styles.inert]}>
      {dying ? (
        <Chips>
          <DeathSaveChips combatant={combatant} active={active} />
        </Chips>
      ) : null}
      {acts ? <TurnActions /> : null}
      {shown.length ? (
        <Chips>
          {shown.map((counter) => {
            const Counter = counter.kind === 'legendary' ? LegendaryChip : CounterChip;
            return <Counter key={counter.name} combatant={combatant} counter={counter} />;
          })}
        </Chips>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none', opacity: 0.5 },
  extras: { paddingHorizontal: 8 },
});
