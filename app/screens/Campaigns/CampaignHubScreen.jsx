import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { HubSection, NameSection } from '../../Components/Campaigns/HubSection';
import { NAME_LISTS } from '../../Components/Campaigns/sections';
import { Tonight } from '../../Components/Campaigns/Tonight';
import { useCampaignActions } from '../../Components/Campaigns/useCampaignActions';
import { useEntryActions } from '../../Components/Campaigns/useEntryActions';
import { Chip, IconButton, Screen } from '../../Components/Kit';
import { useEdition } from '../../hooks/useRecords';
import { SECTIONS } from '../../rules/campaigns';
import { namesIn } from '../../services/hub';

const SECTIONS_AT_FIRST = 3;

function Hub({ campaign: { id, name }, contents }) {
  const navigation = useNavigation();
  const edition = useEdition(id);
  const { showMenu, chooseEdition } = useCampaignActions();
  const actions = useEntryActions(id);
  // What is usually below the fold is drawn a moment later. Nothing above it moves.
  const whole = useDeferredValue(true, false);
  const sections = whole ? SECTIONS : SECTIONS.slice(0, SECTIONS_AT_FIRST);

  const header = (
    <View style={styles.header}>
      <Chip
        text={edition}
        label={`Rules edition: ${edition}`}
        color="gold"
        onPress={() => chooseEdition(id)}
      />
      <IconButton
        icon="magnify"
        label="Search this campaign"
        once
        onPress={() => navigation.navigate('CampaignEntries', { id })}
      />
      <IconButton icon="dots-vertical" label={`More for ${name}`} onPress={() => showMenu(id)} />
    </View>
  );

  return (
    <Screen title={name} actions={header}>
      <Tonight fights={contents.fights} planned={contents.planned} />
      {sections.map(({ type }) => (
        <HubSection
          key={type}
          type={type}
          campaignId={id}
          entries={contents.entries[type]}
          actions={actions}
        />
      ))}
      {(whole ? Object.keys(NAME_LISTS) : []).map((field) => (
        <NameSection key={field} field={field} campaignId={id} names={namesIn(contents, field)} />
      ))}
    </Screen>
  );
}

export const CampaignHubScreen = ({ route }) => <CampaignScope campaignId={route.params.id} Body={Hub} />;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
