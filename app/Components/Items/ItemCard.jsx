import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../platform/ui/Gradient';
import { attunementText, rarityText, typeText } from '../../rules/items';
import { dotted } from '../../rules/text';
import { frames } from '../../theme/palette';
import { Txt } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';
import { useCardRoom } from '../ShareImage/useCardRoom';
import { Corners, Crest, Flourish } from './cardShapes';
import { iconOf, inkOf } from './itemLook';

/** One page of the card that players get. `text` is its share of the description, and `credit` its last line. */
export function ItemCard({ item, text, first, credit }) {
  const room = useCardRoom();
  const ink = inkOf(item);
  const attunement = attunementText(item);
  return (
    <View style={styles.mat}>
      <Gradient colors={frames.wood.face} style={styles.card}>
        <Corners />
        {first ? <Crest icon={iconOf(item)} ink={ink} /> : null}
        <Txt kind={first ? 'title' : 'heading'} color="gold" center>
          {item.name}
        </Txt>
        {first ? (
          <Txt kind="label" color={ink} center>
            {dotted(rarityText(item), typeText(item))}
          </Txt>
        ) : null}
        {first && attunement ? (
          <Txt kind="small" color="muted" center>
            {attunement}
          </Txt>
        ) : null}
        <Flourish ink={ink} />
        <Markdown room={room}>{text}</Markdown>
        <Txt kind="tiny" color="muted" center style={styles.credit}>
          {credit}
        </Txt>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  mat: { padding: 8 },
  card: {
    gap: 4,
    paddingHorizontal: 18,
    paddingTop: 22,
    paddingBottom: 16,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: frames.wood.lit,
  },
  credit: { minHeight: 17, marginTop: 10, marginHorizontal: 10 },
});
