import { useMemo, useState } from 'react';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { EntryRow } from '../../Components/Campaigns/EntryRow';
import { MatchRow } from '../../Components/Campaigns/MatchRow';
import { NO_MATCH } from '../../Components/Campaigns/PickSheet';
import { HUB_SECTIONS } from '../../Components/Campaigns/sections';
import { useEntryActions } from '../../Components/Campaigns/useEntryActions';
import { Button, Empty, Inline, List, Screen, SearchField } from '../../Components/Kit';
import { useSearchIndex } from '../../hooks/useHub';
import { linesOf } from '../../rules/notes';
import { counted, dotted, searchWords } from '../../rules/text';
import { searchIndex } from '../../services/hub';

const EVERYTHING = {
  title: 'Search',
  icon: 'magnify',
  hint: 'Find a word in any note, party, group, boss or item of this campaign.',
};

function Entries({ campaign, contents, type }) {
  const [query, setQuery] = useState('');
  const actions = useEntryActions(campaign.id);
  const { title, icon, hint } = HUB_SECTIONS[type] ?? EVERYTHING;
  const entries = useMemo(
    () => (type ? contents.entries[type] : Object.values(contents.entries).flat()),
    [contents, type],
  );
  const index = useSearchIndex(entries);
  const words = searchWords(query);
  const searching = words.length > 0;
  const found = searching ? searchIndex(index(), words) : [];

  const drawMatch = ({ item: { entry, text } }) => (
    <MatchRow
      entry={entry}
      lines={linesOf(text)}
      words={words}
      onPress={() => actions.show(entry)}
      onMenu={() => actions.showMenu(entry)}
    />
  );
  const drawEntry = ({ item }) => <EntryRow entry={item} actions={actions} />;
  const idle = { icon, title: type ? `No ${title.toLowerCase()} yet` : 'Search this campaign', text: hint };
  const footer = type && !searching && (
    <Inline>
      <Button large grow title="Link existing" onPress={() => actions.linkExisting(type)} />
      <Button large grow once tone="primary" title={`New ${type}`} onPress={() => actions.create(type)} />
    </Inline>
  );
  const label = type ? `Search ${title.toLowerCase()}` : 'Search this campaign';

  return (
    <Screen
      title={title}
      subtitle={dotted(searching && counted(found.length, 'match', 'matches'), campaign.name)}
      scroll={false}
      pinned={<SearchField label={label} value={query} onChangeText={setQuery} autoFocus={!type} />}
      footer={footer}
    >
      {searching ? (
        // Keyed by place, so a keystroke changes the words in the rows that are there and makes no new ones.
        <List
          key="found"
          data={found}
          renderItem={drawMatch}
          keyExtractor={(_, at) => String(at)}
          ListEmptyComponent={<Empty {...NO_MATCH} />}
        />
      ) : (
        <List data={type ? entries : []} renderItem={drawEntry} ListEmptyComponent={<Empty {...idle} />} />
      )}
    </Screen>
  );
}

/** All of one section of a hub or, with no `type`, a search of every section. */
export const CampaignEntriesScreen = ({ route: { params } }) => (
  <CampaignScope campaignId={params.id} Body={Entries} type={params.type} />
);
