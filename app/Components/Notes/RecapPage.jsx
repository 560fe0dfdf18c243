import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { showDate } from '../../rules/dates';
import { dotted } from '../../rules/text';
import { ScaleContext } from '../../theme/metrics';
import { frames } from '../../theme/palette';
import { Txt } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';
import { useCardRoom } from '../ShareImage/useCardRoom';

/** An image reads the same whatever size of text its maker's phone uses. */
const Ink = (props) => <Txt allowFontScaling={false} {...props} />;

/** One image of a shared note. `parts` is one of `recapPages`, and `place` says which. */
export function RecapPage({ campaignName, title, sessionDate, parts, place }) {
  const room = useCardRoom();
  return (
    <ScaleContext value={1}>
      <View style={styles.mat}>
        <Gradient colors={frames.wood.face} style={styles.card}>
          <Ink kind="label" color="muted" center>
            {campaignName}
          </Ink>
          <Ink kind="title" color="gold" center>
            {title}
          </Ink>
          <Ink kind="small" color="muted" center>
            {dotted(showDate(sessionDate), place)}
          </Ink>
          {parts.map((part) => (
            <View key={part.key} style={styles.part}>
              <Ink kind="name" color="gold">
                {part.continued ? `${part.title}, continued` : part.title}
              </Ink>
              <Markdown fixedSize room={room}>
                {part.text}
              </Markdown>
            </View>
          ))}
        </Gradient>
      </View>
    </ScaleContext>
  );
}

const styles = StyleSheet.create({
  mat: { padding: 8 },
  card: { padding: 16, gap: 2, borderWidth: 2, borderRadius: 8, borderColor: frames.wood.lit },
  part: { marginTop: 10, paddingTop: 10, gap: 2, borderTopWidth: 1, borderColor: frames.wood.edge },
});
