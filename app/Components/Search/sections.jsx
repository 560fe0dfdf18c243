import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { linesOf } from '../../rules/notes';
import { matchedWords } from '../../rules/search/search';
import { grouped } from '../../rules/text';
import { monsterRowLook } from '../Bestiary/monsterLook';
import { foldedLines, ListLine, useFolding } from '../Browse/ListLine';
import { MatchRow } from '../Campaigns/MatchRow';
import { useEntryActions } from '../Campaigns/useEntryActions';
import { itemRowLook } from '../Items/itemLook';
import { LinkButton, SectionHeader, Stack, Well } from '../Kit';
import { spellRowLook } from '../Spells/spellLook';
import { AddMonsterAction } from './AddMonsterAction';
import { RuleRow } from './RuleRow';

// Each draws the first `most` matches of one section of a search. Rows are keyed by place, so a keystroke reuses them.

const CATALOGUES = {
  monster: { lookOf: monsterRowLook, list: 'MonsterList', viewer: 'StatBlock', Action: AddMonsterAction },
  spell: { lookOf: spellRowLook, list: 'SpellList', viewer: 'SpellDetail' },
  item: { lookOf: itemRowLook, list: 'ItemList', viewer: 'ItemDetail' },
};

const Section = ({ title, count, most, onAll, children }) => (
  <Stack>
    <SectionHeader title={title}>
      {count > most ? (
        <LinkButton
          once
          title={`All ${grouped(count)}`}
          label={`All ${grouped(count)}: ${title}`}
          onPress={onAll}
        />
      ) : null}
    </SectionHeader>
    <Well>{children}</Well>
  </Stack>
);

export function CatalogueSection({
  section: { type, title, found },
  most,
  query,
  campaignId,
  edition,
  inFight,
}) {
  const navigation = useNavigation();
  const { shown, folding } = useFolding();
  const { lookOf, list, viewer, Action } = CATALOGUES[type];
  const lines = foldedLines(type, found);
  const describe = (row) => ({
    ...lookOf(row),
    action: Action ? <Action monster={row} campaignId={campaignId} inFight={inFight} /> : null,
    once: true,
    onPress: () => navigation.navigate(viewer, { id: row.id, edition: row.edition, campaignId }),
  });
  return (
    <Section
      title={title}
      count={lines.length}
      most={most}
      onAll={() => navigation.navigate(list, { query, campaignId, edition, inFight })}
    >
      {shown(lines.slice(0, most)).map((line, at) => (
        <ListLine key={at} line={line} describe={describe} folding={folding} />
      ))}
    </Section>
  );
}

/** A section with no screen of its own shows the rest of its matches in place, until the query changes. */
function useShown(found, most, query) {
  const [wholeFor, setWholeFor] = useState(null);
  const limit = wholeFor === query ? found.length : most;
  return {
    shown: found.slice(0, limit),
    header: { count: found.length, most: limit, onAll: () => setWholeFor(query) },
  };
}

export function RecordSection({ section: { title, found, words, campaignId }, most, query }) {
  const navigation = useNavigation();
  const actions = useEntryActions(campaignId);
  const { shown, header } = useShown(found, most, query);
  const onAll = campaignId
    ? () => navigation.navigate('CampaignEntries', { id: campaignId, query })
    : header.onAll;
  return (
    <Section title={title} {...header} onAll={onAll}>
      {shown.map((match, at) => {
        const matched = matchedWords(match, words);
        return (
          <MatchRow
            key={at}
            entry={match.entry}
            lines={linesOf(match.text)}
            words={matched}
            onPress={() => actions.show(match.entry, matched)}
          />
        );
      })}
    </Section>
  );
}

export function RuleSection({ section: { title, found, words }, most, query }) {
  const { shown, header } = useShown(found, most, query);
  return (
    <Section title={title} {...header}>
      {shown.map((rule, at) => (
        <RuleRow key={at} rule={rule} words={matchedWords(rule, words)} />
      ))}
    </Section>
  );
}
