import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { BackupReminder } from '../../Components/Backup/BackupReminder';
import { MissingBooks } from '../../Components/Books/MissingBooks';
import { CampaignRow } from '../../Components/Campaigns/CampaignRow';
import { useNewCampaign } from '../../Components/Records/useNewCampaign';
import { Button, Empty, Screen } from '../../Components/Kit';
import { useDerived } from '../../hooks/useDerived';
import { campaignSummaries } from '../../services/campaignSummary';
import { GAP, GUTTER } from '../../theme/metrics';

const Notices = () => (
  <>
    <BackupReminder />
    <MissingBooks />
  </>
);

function NoCampaigns() {
  const navigation = useNavigation();
  return (
    <Empty
      icon="map-legend"
      title="Create your first campaign"
      text="A campaign keeps your party, prepared fights, bosses, session notes and magic items in one place."
      action={{
        tone: 'plain',
        once: true,
        icon: 'import',
        title: 'Bring in',
        onPress: () => navigation.navigate('BringIn'),
      }}
    />
  );
}

export function CampaignListScreen() {
  const summaries = useDerived(campaignSummaries);
  const newCampaign = useNewCampaign();

  return (
    <Screen
      title="Campaigns"
      scroll={false}
      footer={<Button large once tone="primary" icon="plus" title="New campaign" onPress={newCampaign} />}
    >
      {/* The Kit's List reuses its rows, which would hand one campaign's open swipe to another. */}
      <FlatList
        data={summaries}
        renderItem={({ item }) => <CampaignRow summary={item} />}
        ListHeaderComponent={Notices}
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={NoCampaigns}
        initialNumToRender={5}
        windowSize={3}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: GAP },
  rows: { paddingHorizontal: GUTTER, paddingBottom: 20, gap: GAP + 2 },
});
