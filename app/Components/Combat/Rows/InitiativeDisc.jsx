import { StyleSheet, View } from 'react-native';
import { isEnemy } from '../../../rules/combat/fight';
import { TOUCH } from '../../../theme/metrics';
import { buttons, colors } from '../../../theme/palette';
import { Tap, Txt } from '../../Kit';

export const showInitiative = (initiative) => String(initiative ?? '–').replace('-', '−');

export const toneOf = (combatant) => (combatant.defeated ? 'dim' : isEnemy(combatant) ? 'foe' : 'ally');

export function InitiativeDisc({ name, initiative, tone, active, ...tap }) {
  'use memo';
  return (
    <Tap label={`Initiative of ${name}: ${initiative ?? 'not set'}`} once {...tap} style={styles.target}>
      <View style={[styles.disc, styles[tone], active && styles.active]}>
        <Txt kind="name" color={active ? 'ink' : 'text'} maxFontSizeMultiplier={1.2}>
          {showInitiative(initiative)}
        </Txt>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH + 4, minHeight: TOUCH + 4, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  ally: { borderColor: buttons.plain.lit },
  foe: { borderColor: buttons.danger.lit },
  dim: { borderColor: colors.line },
  active: { backgroundColor: colors.gold, borderColor: buttons.primary.lit },
});
