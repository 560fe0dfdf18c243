import { StyleSheet } from 'react-native';
import { isEnemy } from '../../../rules/combat/fight';
import { TOUCH } from '../../../theme/metrics';
import { Medallion, Tap } from '../../Kit';

export const showInitiative = (initiative) => String(initiative ?? '–').replace('-', '−');

export const toneOf = (combatant) => (combatant.defeated ? 'dim' : isEnemy(combatant) ? 'foe' : 'ally');

export function InitiativeDisc({ name, initiative, tone, active, ...tap }) {
  return (
    <Tap label={`Initiative of ${name}: ${initiative ?? 'not set'}`} once {...tap} style={styles.target}>
      <Medallion text={showInitiative(initiative)} tone={tone} active={active} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH + 4, minHeight: TOUCH + 4, alignItems: 'center', justifyContent: 'center' },
});
