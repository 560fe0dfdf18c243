import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { useNames } from '../../hooks/useNames';
import { grouped } from '../../rules/text';
import { HUB_SECTIONS } from '../../services/kinds';
import { DISPLAY_GROWTH, RADIUS, SMALLEST_TEXT, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { fonts } from '../../theme/type';
import { InlineIcon, Tap, Txt } from '../Kit';

/** A way to the whole of each section, and to the campaign's NPCs and places. */
export function SectionTiles({ campaignId, entries }) {
  const navigation = useNavigation();
  const names = useNames(campaignId);
  const tiles = [
    ...HUB_SECTIONS.map(({ type, title, plural, icon }) => ({
      title,
      label: `See all ${plural}`,
      icon,
      count: grouped(entries[type].length),
      open: () => navigation.navigate('CampaignEntries', { id: campaignId, type }),
    })),
    {
      title: 'Names',
      label: 'Names',
      icon: 'account-search',
      count: names && grouped(names.pages.length),
      open: () => navigation.navigate('CampaignNames', { id: campaignId }),
    },
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ title, label, icon, count, open }) => (
        <Tap key={title} label={label} spoken={[count, title]} once onPress={open} style={styles.tile}>
          <Txt kind="smallStrong" center maxFontSizeMultiplier={DISPLAY_GROWTH}>
            <InlineIcon name={icon} color="gold" /> {count}
            <Text style={styles.title}>{`\n${title}`}</Text>
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  title: { fontFamily: fonts.body, fontSize: SMALLEST_TEXT },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: TOUCH,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.frame,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
});
