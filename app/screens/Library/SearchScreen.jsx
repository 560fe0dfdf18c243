import { useState } from 'react';
import { Empty, Screen, SearchField } from '../../Components/Kit';
import { SEARCH_LABEL, SearchResults } from '../../Components/Search/SearchResults';
import { useRecord } from '../../hooks/useRecords';

const NOTHING_TYPED = {
  icon: 'magnify',
  title: 'Look anything up',
  text: 'A monster, a spell, an item, a rule, or a word in your notes.',
};

/** The Library's search, opened from a hub or a fight. Takes `{ campaignId, edition, inFight, query }`. */
export function SearchScreen({ route: { params = {} } }) {
  const [text, setText] = useState(params.query ?? '');
  const campaign = useRecord('campaigns', params.campaignId);
  return (
    <Screen
      title="Search"
      subtitle={campaign?.name}
      scroll={false}
      pinned={<SearchField autoFocus label={SEARCH_LABEL} value={text} onChangeText={setText} />}
    >
      <SearchResults text={text} campaignId={campaign?.id} edition={params.edition} inFight={params.inFight}>
        <Empty {...NOTHING_TYPED} />
      </SearchResults>
    </Screen>
  );
}
