import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { HubSection } from '../../Components/Campaigns/HubSection';
import { Tonight } from '../../Components/Campaigns/Tonight';
import { useCampaignActions } from '../../Components/Campaigns/useCampaignActions';
import { useEntryActions } from '../../Components/Campaigns/useEntryActions';
import { Button, Chip, IconButton, Later, Screen } from '../../Components/Kit';
import { SearchButton } from '../../Components/Records/SearchButton';
import { useEdition } from '../../hooks/useRecords';
import { HUB_SECTIONS } from '../../services/kinds';

const SECTIONS_AT_FIRST = 3;

function Hub({ campaign: { id, name }, contents }) {
  const navigation = useNavigation();
  const edition = useEdition(id);
  const { showMenu, chooseEdition } = useCampaignActions();
  const actions = useEntryActions(id);

  const drawSection = ({ type }) => (
    <HubSection key={type} type={type} campaignId={id} entries={contents.entries[type]} actions={actions} />
  );

  const header = (
    <View style={styles.header}>
      <Chip
        text={edition}
        label={`Rules edition: ${edition}`}
        color="gold"
        onPress={() => chooseEdition(id)}
      />
      <SearchButton campaignId={id} />
      <IconButton icon="dots-vertical" label={`More for ${name}`} onPress={() => showMenu(id)} />
    </View>
  );

  return (
    <Screen title={name} actions={header}>
      <Tonight fights={contents.fights} planned={contents.planned} />
      {HUB_SECTIONS.slice(0, SECTIONS_AT_FIRST).map(drawSection)}
      <Later>
        {HUB_SECTIONS.slice(SECTIONS_AT_FIRST).map(drawSection)}
        <Button
          once
          icon="account-search"
          title="Names"
          onPress={() => navigation.navigate('CampaignNames', { id })}
        />
        <Button
          once
          icon="import"
          title="Bring in"
          onPress={() => navigation.navigate('BringIn', { campaignId: id })}
        />
      </Later>
    </Screen>
  );
}

export const CampaignHubScreen = ({ route }) => <CampaignScope campaignId={route.params.id} Body={Hub} />;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
