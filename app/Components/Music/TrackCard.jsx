import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { RADIUS, TOUCH } from '../../theme/metrics';
import { buttons, colors } from '../../theme/palette';
import { Frame, Icon, Tap, Txt } from '../Kit';
import { CATEGORIES } from './categories';

/** The whole card plays its track, or pauses it. */
export function TrackCard({ track, chosen, playing, onPress }) {
  const { name, icon, sounds } = CATEGORIES[track.category];
  const knob = playing ? buttons.primary : buttons.plain;
  const state = playing ? 'Playing on a loop' : 'Paused';
  const label = `${playing ? 'Pause' : 'Play'} ${name}: ${track.title}`;
  const note = chosen ? state : sounds;
  return (
    <Tap label={label} spoken={[label, note]} once onPress={onPress}>
      <Frame style={[styles.card, chosen && styles.chosen]}>
        <Icon name={icon} size={34} color="gold" />
        <View style={styles.words}>
          <Txt kind="heading">{name}</Txt>
          <Txt kind="small">{track.title}</Txt>
          <Txt kind="tiny" color={chosen ? 'gold' : 'muted'}>
            {note}
          </Txt>
        </View>
        <Gradient colors={knob.face} style={[styles.knob, { borderColor: knob.lit }]}>
          <Icon name={playing ? 'pause' : 'play'} size={26} color={knob.text} />
        </Gradient>
      </Frame>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 8, paddingHorizontal: 14 },
  chosen: { boxShadow: `0 0 0 2px ${colors.gold}` },
  words: { flex: 1 },
  knob: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.sheet,
  },
});
