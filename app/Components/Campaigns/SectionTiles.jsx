import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNames } from '../../hooks/useNames';
import { grouped } from '../../rules/text';
import { HUB_SECTIONS } from '../../services/kinds';
import { DISPLAY_GROWTH, RADIUS, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Icon, Later, Tap, Txt } from '../Kit';

const Tile = ({ title, label = title, icon, count, onPress, children }) => (
  <Tap label={label} spoken={[count, title]} once onPress={onPress} style={styles.tile}>
    <Txt kind="smallStrong" maxFontSizeMultiplier={DISPLAY_GROWTH}>
      <Icon name={icon} size={15} color="gold" /> {children ?? count}
    </Txt>
    <Txt kind="tiny" maxFontSizeMultiplier={DISPLAY_GROWTH}>
      {title}
    </Txt>
  </Tap>
);

/** Counting these reads every note, so it follows the first frame. */
function NameCount({ campaignId }) {
  const names = useNames(campaignId);
  return names ? grouped(names.pages.length) : null;
}

/** A way to the whole of each section, and to the campaign's NPCs and places. */
export function SectionTiles({ campaignId, contents }) {
  const navigation = useNavigation();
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
      <Tile
        title="Names"
        icon="account-search"
        onPress={() => navigation.navigate('CampaignNames', { id: campaignId })}
      >
        <Later>
          <NameCount campaignId={campaignId} />
        </Later>
      </Tile>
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
