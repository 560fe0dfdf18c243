import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { NO_MATCH } from '../../Components/Campaigns/PickSheet';
import { NAME_LISTS } from '../../Components/Campaigns/sections';
import { Empty, List, Row, Screen, SearchField } from '../../Components/Kit';
import { opening } from '../../rules/excerpt';
import { byName, fold, hasWords, searchWords } from '../../rules/text';
import { namesIn } from '../../services/hub';

function Names({ campaign, contents, field }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { title, plural, icon } = NAME_LISTS[field];
  const names = namesIn(contents, field);
  const indexed = useMemo(
    () => byName(names).map((name) => ({ ...name, folded: `${name.id} ${fold(name.description)}` })),
    [names],
  );
  const words = searchWords(query);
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
      pinned={<SearchField label={`Search ${plural}`} value={query} onChangeText={setQuery} />}
    >
      <List
        data={indexed.filter(({ folded }) => hasWords(folded, words))}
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
