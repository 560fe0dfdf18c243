import { StyleSheet, View } from 'react-native';
import { HubContents } from '../../Components/Campaigns/HubContents';
import { useCampaignActions } from '../../Components/Campaigns/useCampaignActions';
import { Button, IconButton, Inline, LinkButton, Notice, Screen } from '../../Components/Kit';
import { useQuickNote } from '../../Components/Notes/useQuickNote';
import { SearchButton } from '../../Components/Records/SearchButton';
import { useLeaveIfGone } from '../../hooks/useLeave';
import { useEdition, useRecord } from '../../hooks/useRecords';
import { isSample } from '../../rules/sample';

export function CampaignHubScreen({ navigation, route }) {
  const { id } = route.params;
  const name = useRecord('campaigns', id)?.name;
  const edition = useEdition(id);
  const { showMenu, chooseEdition, removeSample } = useCampaignActions();
  const quickNote = useQuickNote();
  useLeaveIfGone(!name);
  if (!name) return <Screen />;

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
      <HubContents campaignId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
