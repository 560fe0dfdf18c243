import { useNavigation } from '@react-navigation/native';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { MatchRow } from '../../Components/Campaigns/MatchRow';
import { NAME_LISTS } from '../../Components/Campaigns/nameLists';
import { Empty, List, Screen, SectionHeader, Txt } from '../../Components/Kit';
import { counted } from '../../rules/text';
import { linesMentioning, namesIn, notesMentioning } from '../../services/hub';

function Mentions({ campaign, contents, field, id }) {
  const navigation = useNavigation();
  const notes = contents.entries.note;
  const found = notesMentioning(notes, id);
  const { icon, title } = NAME_LISTS[field];
  const { name = title, description } = namesIn(contents, field).find((each) => each.id === id) ?? {};

  const drawNote = ({ item }) => (
    <MatchRow
      entry={item.entry}
      lines={linesMentioning(item, id)}
      words={[id]}
      onPress={() => navigation.navigate('NoteEditor', { id: item.entry.id, campaignId: campaign.id })}
    />
  );
  const header = (
    <>
      {description ? <Txt>{description}</Txt> : null}
      <SectionHeader icon={icon} title={`In ${counted(found.length, 'note')}`} />
    </>
  );

  return (
    <Screen title={name} subtitle={campaign.name} scroll={false}>
      <List
        data={found}
        keyExtractor={({ entry }) => entry.id}
        renderItem={drawNote}
        ListHeaderComponent={found.length ? header : null}
        ListEmptyComponent={<Empty icon={icon} title="No note mentions this any more" />}
      />
    </Screen>
  );
}

/** The notes that mention one NPC or location. Its `id` is its folded name. */
export const MentionsScreen = ({ route: { params } }) => <CampaignScope Body={Mentions} {...params} />;
