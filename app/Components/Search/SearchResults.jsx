import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSearchEverything } from '../../hooks/library/useSearchEverything';
import { sectionLines } from '../../rules/browse/sectionLines';
import { matchedWords } from '../../rules/search/search';
import { grouped } from '../../rules/text';
import { monsterRowLook } from '../Bestiary/monsterLook';
import { useLines } from '../Browse/useLines';
import { MatchRow } from '../Campaigns/MatchRow';
import { useEntryActions } from '../Campaigns/useEntryActions';
import { itemRowLook } from '../Items/itemLook';
import { Empty, LinkButton, LiveText, ResultList, SectionHeader, Stack } from '../Kit';
import { NO_MATCH } from '../Records/SearchSheet';
import { spellRowLook } from '../Spells/spellLook';
import { RuleRow } from './RuleRow';
import { useAddMonsterButton } from './useAddMonsterButton';

const CATALOGUES = {
  monster: { lookOf: monsterRowLook, list: 'MonsterList', viewer: 'StatBlock' },
  spell: { lookOf: spellRowLook, list: 'SpellList', viewer: 'SpellDetail' },
  item: { lookOf: itemRowLook, list: 'ItemList', viewer: 'ItemDetail' },
};
const NONE = [];

function summaryOf(sections, loading) {
  if (sections.length === 0) return loading ? 'Searching…' : null;
  return sections[0].corrected ? 'Nothing is spelt that way. These are close.' : null;
}

const Heading = ({ title, count, onAll }) => (
  <SectionHeader title={title}>
    {count ? (
      <LinkButton
        once
        title={`All ${grouped(count)}`}
        label={`All ${grouped(count)}: ${title}`}
        onPress={onAll}
      />
    ) : null}
  </SectionHeader>
);

const RecordRow = ({ campaignId, ...row }) => <MatchRow {...row} actions={useEntryActions(campaignId)} />;

/** The `describe` of an EntryRow, for each catalogue by its type. */
function useDescribers(campaignId, inFight) {
  const navigation = useNavigation();
  const addButton = useAddMonsterButton(campaignId, inFight);
  const describer = (type) => (row) => ({
    ...CATALOGUES[type].lookOf(row),
    action: type === 'monster' ? addButton(row) : null,
    once: true,
    onPress: () =>
      navigation.navigate(CATALOGUES[type].viewer, { id: row.id, edition: row.edition, campaignId }),
  });
  return { monster: describer('monster'), spell: describer('spell'), item: describer('item') };
}

/** What `query` finds, in sections, or with no query its children. The other props are those of SearchEverything. */
export function SearchResults({ query, campaignId, edition, inFight, children }) {
  const navigation = useNavigation();
  const { sections, loading } = useSearchEverything(query, campaignId, edition);
  const describers = useDescribers(campaignId, inFight);
  const { openIds, drawLine } = useLines();
  const [whole, setWhole] = useState(null);
  const wholeIds = whole?.query === query ? whole.ids : NONE;

  // A section with no screen of its own shows the rest in place, until the query changes.
  function showAll({ id, type, campaignId: ownerId }) {
    if (CATALOGUES[type]) navigation.navigate(CATALOGUES[type].list, { query, campaignId, edition, inFight });
    else if (ownerId) navigation.navigate('CampaignEntries', { id: ownerId, query });
    else setWhole({ query, ids: [...wholeIds, id] });
  }

  function draw({ section, isHeading, count, match }) {
    const { type, title, words } = section;
    if (isHeading) return <Heading title={title} count={count} onAll={() => showAll(section)} />;
    if (type === 'record') return <RecordRow match={match} words={words} campaignId={section.campaignId} />;
    if (type === 'rule') return <RuleRow rule={match} words={matchedWords(match, words)} />;
    return drawLine(match, describers[type]);
  }

  const summary = query && summaryOf(sections, loading);
  const nothing = loading ? null : <Empty {...NO_MATCH} />;
  return (
    <ResultList
      lines={sectionLines(sections, wholeIds, openIds)}
      topKey={query}
      drawLine={draw}
      ListHeaderComponent={
        summary ? (
          <LiveText kind="small" color="muted">
            {summary}
          </LiveText>
        ) : null
      }
      ListEmptyComponent={query ? nothing : <Stack>{children}</Stack>}
    />
  );
}
