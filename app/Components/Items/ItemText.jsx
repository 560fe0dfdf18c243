import { StyleSheet, View } from 'react-native';
import { useEdition } from '../../hooks/useRecords';
import { attunementText, rarityText, typeText } from '../../rules/items';
import { dotted } from '../../rules/text';
import { colors } from '../../theme/palette';
import { Frame, Icon, Inline, Txt } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';
import { useSpellLinks } from '../Spells/useSpellLinks';
import { iconOf, inkOf } from './itemLook';

/** A whole item, as the game master reads it. */
export function ItemText({ item, campaignId }) {
  const linksIn = useSpellLinks(useEdition(campaignId, item.edition));
  const attunement = attunementText(item);
  return (
    <Frame tone="wood" padded>
      <Inline>
        <Icon name={iconOf(item)} size={36} color={inkOf(item)} />
        <View style={styles.words}>
          <Txt kind="heading" role="heading">
            {item.name}
          </Txt>
          <Txt kind="small" color={inkOf(item)}>
            {dotted(rarityText(item), typeText(item))}
          </Txt>
          {attunement ? (
            <Txt kind="small" color="muted">
              {attunement}
            </Txt>
          ) : null}
        </View>
      </Inline>
      <View style={styles.rule} />
      {item.description.trim() ? (
        <Markdown links={linksIn(item.description)}>{item.description}</Markdown>
      ) : (
        <Txt color="muted">No description yet.</Txt>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  rule: { height: 1, marginVertical: 4, backgroundColor: colors.gold, opacity: 0.4 },
});
