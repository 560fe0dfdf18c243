import { linesOf } from '../../rules/notes';
import { matchedWords } from '../../rules/search/search';
import { MatchRow } from '../Campaigns/MatchRow';
import { useEntryActions } from '../Campaigns/useEntryActions';

/** One of the user's own records that the query's `words` found. */
export function RecordRow({ match, words, campaignId }) {
  const actions = useEntryActions(campaignId);
  const matched = matchedWords(match, words);
  return (
    <MatchRow
      entry={match.entry}
      lines={linesOf(match.text)}
      words={matched}
      onPress={() => actions.show(match.entry, matched)}
    />
  );
}
