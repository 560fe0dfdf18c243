import { useDeferredValue, useState } from 'react';
import { CampaignScope } from '../../Components/Campaigns/CampaignScope';
import { EntryRow } from '../../Components/Campaigns/EntryRow';
import { MatchRow } from '../../Components/Campaigns/MatchRow';
import { useEntryActions } from '../../Components/Campaigns/useEntryActions';
import { Button, Empty, Inline, ResultList, Screen, SearchField, WellList } from '../../Components/Kit';
import { NO_MATCH } from '../../Components/Records/SearchSheet';
import { useSearchIndex } from '../../hooks/useHub';
import { useRecordStore } from '../../hooks/useRecords';
import { search } from '../../rules/search/search';
import { RECORD_TYPES } from '../../services/kinds';
import { pageEntries } from '../../services/notes/names';

const NOTHING_TYPED = {
  icon: 'magnify',
  title: 'Search this campaign',
  text: 'Find a word in any of its notes, parties, groups, bosses or items.',
};

function Matches({ index, query, type, actions }) {
  const { found, words } = search(index(), query);
  // Within one linked section a match keeps its usual row, and so its Run and its menu.
  const drawMatch = (match) =>
    type && match.entry.link ? (
      <EntryRow entry={match.entry} actions={actions} />
    ) : (
      <MatchRow match={match} words={words} actions={actions} />
    );
  return (
    <ResultList
      lines={found}
      drawLine={drawMatch}
      topKey={query}
      ListEmptyComponent={<Empty {...NO_MATCH} />}
    />
  );
}

function Section({ entries, type, actions }) {
  const { title, icon, hint } = RECORD_TYPES[type];
  return (
    <WellList
      data={entries}
      renderItem={({ item }) => <EntryRow entry={item} actions={actions} />}
      ListEmptyComponent={<Empty icon={icon} title={`No ${title.toLowerCase()} yet`} text={hint} />}
    />
  );
}

function Entries({ campaign, contents, type, firstQuery }) {
  const [typed, setTyped] = useState(firstQuery ?? '');
  const query = useDeferredValue(typed).trim();
  const actions = useEntryActions(campaign.id);
  const pages = useRecordStore((_, app) => pageEntries(app, campaign.id));
  const entries = type ? contents.entries[type] : [...pages, ...Object.values(contents.entries).flat()];
  const index = useSearchIndex(entries);
  const title = RECORD_TYPES[type]?.title ?? 'Search';
  const label = type ? `Search ${title.toLowerCase()}` : NOTHING_TYPED.title;

  const idle = type ? (
    <Section entries={entries} type={type} actions={actions} />
  ) : (
    <Empty {...NOTHING_TYPED} />
  );
  const footer = type && !query && (
    <Inline>
      <Button large grow title="Link existing" onPress={() => actions.linkExisting(type)} />
      <Button large grow once tone="primary" title={`New ${type}`} onPress={() => actions.create(type)} />
    </Inline>
  );

  return (
    <Screen
      title={title}
      subtitle={campaign.name}
      scroll={false}
      pinned={
        <SearchField label={label} value={typed} onChangeText={setTyped} autoFocus={!type && !firstQuery} />
      }
      footer={footer}
    >
      {query ? <Matches index={index} query={query} type={type} actions={actions} /> : idle}
    </Screen>
  );
}

/** All of one section of a hub or, with no `type`, a search of every section. */
export const CampaignEntriesScreen = ({ route: { params } }) => (
  <CampaignScope campaignId={params.id} Body={Entries} type={params.type} firstQuery={params.query} />
);
