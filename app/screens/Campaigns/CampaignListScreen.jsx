import { StyleSheet, View } from 'react-native';
import { BackupReminder } from '../../Components/Backup/BackupReminder';
import { CampaignRow } from '../../Components/Campaigns/CampaignRow';
import { useLateSwipe } from '../../Components/Campaigns/useLateSwipe';
import { useNewCampaign } from '../../Components/Campaigns/useNewCampaign';
import { Button, Empty, Screen } from '../../Components/Kit';
import { useDerived } from '../../hooks/useDerived';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { campaignSummaries } from '../../services/campaignSummary';
import { GAP } from '../../theme/metrics';

export function CampaignListScreen() {
  const summaries = useDerived(campaignSummaries);
  const drawn = useFirstScreenful(summaries, 6);
  const newCampaign = useNewCampaign();
  const [Swipe, touches] = useLateSwipe(summaries.length > 0);

  return (
    <Screen
      title="Campaigns"
      footer={<Button large once tone="primary" icon="plus" title="New campaign" onPress={newCampaign} />}
    >
      <BackupReminder />
      {summaries.length === 0 ? (
        <Empty
          icon="map-legend"
          title="Create your first campaign"
          text="A campaign keeps your party, prepared fights, bosses, session notes and magic items in one place."
        />
      ) : null}
      <View style={styles.rows} {...touches}>
        {drawn.map((summary) => (
          <CampaignRow key={summary.id} summary={summary} Swipe={Swipe} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: GAP + 2 } });
