import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { GroupSection } from '../../Components/Campaigns/GroupSection';
import { PlainSection } from '../../Components/Campaigns/HubSection';
import { PartySection } from '../../Components/Campaigns/PartySection';
import { SectionTiles } from '../../Components/Campaigns/SectionTiles';
import { Tonight } from '../../Components/Campaigns/Tonight';
import { useCampaignActions } from '../../Components/Campaigns/useCampaignActions';
import { useEntryActions } from '../../Components/Campaigns/useEntryActions';
import { Button, IconButton, Inline, Later, LinkButton, Notice, Screen } from '../../Components/Kit';
import { useQuickNote } from '../../Components/Notes/useQuickNote';
import { SearchButton } from '../../Components/Records/SearchButton';
import { useEdition } from '../../hooks/useRecords';
import { isSample } from '../../rules/sample';
import { HUB_SECTIONS } from '../../services/kinds';

const PLAIN_SECTIONS = HUB_SECTIONS.filter(({ type }) => type !== 'group' && type !== 'party');

function Hub({ campaign: { id, name }, contents }) {
  const navigation = useNavigation();
  const edition = useEdition(id);
  const { showMenu, chooseEdition, removeSample } = useCampaignActions();
  const actions = useEntryActions(id);
  const quickNote = useQuickNote();
  const { entries, fights, planned } = contents;

  const header = (
    <View style={styles.header}>
      <LinkButton
        title={edition}
        label={`Rules edition: ${edition}`}
        color="gold"
        onPress={() => chooseEdition(id)}
      />
      <SearchButton campaignId={id} />
      <IconButton icon="dots-vertical" label={`More for ${name}`} onPress={() => showMenu(id)} />
    </View>
  );

  const footer = (
    <Inline>
      <Button large once title="Wrap up" onPress={() => navigation.navigate('WrapUp', { campaignId: id })} />
      <Button
        large
        grow
        once
        tone="primary"
        icon="pencil-plus"
        title="Quick note"
        onPress={() => quickNote(id)}
      />
    </Inline>
  );

  return (
    <Screen title={name} actions={header} footer={footer}>
      {isSample(id) ? (
        <Notice
          text="This is a sample. Try anything."
          actions={[{ title: 'Remove it', once: true, onPress: () => removeSample(id) }]}
        />
      ) : null}
      <SectionTiles campaignId={id} contents={contents} />
      <Tonight fights={fights} planned={planned} />
      <GroupSection campaignId={id} entries={entries.group} actions={actions} />
      <Later>
        <PartySection campaignId={id} entries={entries.party} actions={actions} />
        {PLAIN_SECTIONS.map(({ type }) => (
          <PlainSection key={type} type={type} campaignId={id} entries={entries[type]} actions={actions} />
        ))}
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
