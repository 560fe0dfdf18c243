import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNames } from '../../hooks/useNames';
import { grouped } from '../../rules/text';
import { HUB_SECTIONS } from '../../services/kinds';
import { DISPLAY_GROWTH, RADIUS, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Icon, Tap, Txt } from '../Kit';

const Tile = ({ title, label = title, icon, count, onPress }) => (
  <Tap label={label} spoken={[count, title]} once onPress={onPress} style={styles.tile}>
    <Txt kind="smallStrong" maxFontSizeMultiplier={DISPLAY_GROWTH}>
      <Icon name={icon} size={15} color="gold" /> {count}
    </Txt>
    <Txt kind="tiny" maxFontSizeMultiplier={DISPLAY_GROWTH}>
      {title}
    </Txt>
  </Tap>
);

function CountedNames({ campaignId, ...tile }) {
  const names = useNames(campaignId);
  return <Tile {...tile} count={names && grouped(names.pages.length)} />;
}

/** A way to the whole of each section, and to the campaign's NPCs and places. */
export function SectionTiles({ campaignId, contents }) {
  const navigation = useNavigation();
  // Counting the names reads every note, so it follows the first frame.
  const counting = useDeferredValue(true, false);
  const names = {
    title: 'Names',
    icon: 'account-search',
    onPress: () => navigation.navigate('CampaignNames', { id: campaignId }),
  };
  return (
    <View style={styles.tiles}>
      {HUB_SECTIONS.map(({ type, title, plural, icon }) => (
        <Tile
          key={type}
          title={title}
          label={`See all ${plural}`}
          icon={icon}
          count={grouped(contents.entries[type].length)}
          onPress={() => navigation.navigate('CampaignEntries', { id: campaignId, type })}
        />
      ))}
      {counting ? <CountedNames campaignId={campaignId} {...names} /> : <Tile {...names} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: TOUCH,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.frame,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
});
