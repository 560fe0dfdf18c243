import { StyleSheet, View } from 'react-native';
import { useMusic } from '../../hooks/useMusic';
import { COLUMN, GUTTER, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Icon, IconButton, Tap, Txt } from '../Kit';
import { CATEGORIES } from './categories';

/** A bar that takes its own room in the layout, so it covers nothing. Absent until a track is chosen. */
export function MiniPlayer({ onOpen }) {
  const { track, playing, failed, toggle, close } = useMusic();
  if (!track) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <Tap label={`Open music: ${track.title}`} onPress={onOpen} style={styles.track}>
          <Icon name={CATEGORIES[track.category].icon} color="gold" />
          <Txt kind="label" color={failed ? 'danger' : 'text'} lines={1} style={styles.title}>
            {failed ? `Couldn’t play ${track.title}` : track.title}
          </Txt>
        </Tap>
        <IconButton
          icon={playing ? 'pause-circle' : 'play-circle'}
          size={32}
          color="link"
          label={playing ? 'Pause music' : 'Play music'}
          onPress={() => toggle(track)}
        />
        <IconButton icon="close" color="muted" label="Close music" once onPress={close} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.line },
  column: { flexDirection: 'row', width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingRight: 4 },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
    paddingLeft: GUTTER,
  },
  title: { flexShrink: 1 },
});
