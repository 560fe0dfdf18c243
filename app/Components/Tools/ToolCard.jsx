import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Frame, Icon, Tap, Txt } from '../Kit';

const MEDAL = 64;

export function ToolCard({ icon, title, detail, onPress }) {
  return (
    <Tap label={title} spoken={[title, detail]} onPress={onPress}>
      <Frame style={styles.card}>
        <View style={styles.medal}>
          <Icon name={icon} size={34} color="gold" />
        </View>
        <View style={styles.words}>
          <Txt kind="heading">{title}</Txt>
          <Txt kind="small" color="muted">
            {detail}
          </Txt>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Frame>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER, minHeight: 116 },
  medal: {
    width: MEDAL,
    height: MEDAL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: MEDAL / 2,
    borderColor: colors.gold,
    backgroundColor: colors.well,
  },
  words: { flex: 1, gap: 2 },
});
