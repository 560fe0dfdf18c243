import { useNavigation } from '@react-navigation/native';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { NAME_LISTS } from '../../Components/Campaigns/nameLists';
import { Empty, List, Row, Screen, SearchField } from '../../Components/Kit';
import { NO_MATCH } from '../../Components/Records/SearchSheet';
import { useSearch } from '../../hooks/useSearch';
import { opening } from '../../rules/excerpt';
import { byName } from '../../rules/text';
import { namesIn } from '../../services/hub';

const textOf = ({ name, description }) => `${name} ${description}`;

function Names({ campaign, contents, field }) {
  const navigation = useNavigation();

  const { title, plural, icon } = NAME_LISTS[field];
  const names = namesIn(contents, field);
  const sorted = byName(names);
  const { found, search } = useSearch(sorted, textOf);
  const none = { icon, title: `No ${plural} yet`, text: 'List them in a note, one a line.' };

  const drawName = ({ item: { id, name, description } }) => (
    <Row
      tone="wood"
      title={name}
      detail={opening(description)}
      once
      onPress={() => navigation.navigate('Mentions', { id, campaignId: campaign.id, field })}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={campaign.name}
      scroll={false}
      pinned={<SearchField label={`Search ${plural}`} {...search} />}
    >
      <List
        data={found}
        topKey={search.value}
        renderItem={drawName}
        ListEmptyComponent={<Empty {...(names.length ? NO_MATCH : none)} />}
      />
    </Screen>
  );
}

/** Every NPC or every location in a campaign's notes. */
export const CampaignNamesScreen = ({ route: { params } }) => (
  <CampaignScope campaignId={params.id} Body={Names} field={params.field} />
);
