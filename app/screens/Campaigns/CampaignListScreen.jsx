import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { BackupReminder } from '../../Components/Backup/BackupReminder';
import { MissingBooks } from '../../Components/Books/MissingBooks';
import { CampaignRow } from '../../Components/Campaigns/CampaignRow';
import { useNewCampaign } from '../../Components/Records/useNewCampaign';
import { Button, Empty, Inline, Screen } from '../../Components/Kit';
import { useDerived } from '../../hooks/useDerived';
import { useFeedback } from '../../hooks/useFeedback';
import { campaignSummaries } from '../../services/campaigns/campaignSummary';
import { addSample } from '../../services/sample';
import { GAP, GUTTER } from '../../theme/metrics';

const Notices = () => (
  <>
    <BackupReminder />
    <MissingBooks />
  </>
);

function useOpening() {
  const navigation = useNavigation();
  return (id) => id && navigation.navigate('CampaignHub', { id });
}

function NoCampaigns() {
  const navigation = useNavigation();
  const { run } = useFeedback();
  const show = useOpening();
  return (
    <>
      <Empty
        icon="map-legend"
        title="Create your first campaign"
        text="A campaign keeps your party, prepared fights, bosses, session notes and magic items in one place."
      />
      <Inline wrap style={styles.starts}>
        <Button once icon="compass-outline" title="Try a sample" onPress={() => run(addSample).then(show)} />
        <Button once icon="import" title="Bring in" onPress={() => navigation.navigate('BringIn')} />
      </Inline>
    </>
  );
}

export function CampaignListScreen() {
  const summaries = useDerived(campaignSummaries);
  const newCampaign = useNewCampaign();
  const show = useOpening();

  return (
    <Screen
      title="Campaigns"
      scroll={false}
      footer={
        <Button
          large
          once
          tone="primary"
          icon="plus"
          title="New campaign"
          onPress={() => newCampaign().then(show)}
        />
      }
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
  starts: { justifyContent: 'center', marginTop: -24 },
  notices: { gap: GAP },
  rows: { paddingHorizontal: GUTTER, paddingBottom: 20, gap: GAP + 2 },
});
