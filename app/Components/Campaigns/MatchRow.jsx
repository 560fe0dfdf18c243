import { linesOf } from '../../rules/notes';
import { matchingLine } from '../../rules/search/excerpt';
import { matchedWords } from '../../rules/search/search';
import { RECORD_TYPES } from '../../services/kinds';
import { markedText, Row } from '../Kit';

/** A found entry, with the line of its text that best matches the query's `words`. `actions` are `useEntryActions`. */
export function MatchRow({ match, words, actions }) {
  const { entry, text } = match;
  const { icon, caption } = RECORD_TYPES[entry.type];
  const matched = matchedWords(match, words);
  const pieces = matchingLine(linesOf(text), matched) ?? [];
  const detail = (
    <>
      {caption(entry.record)}
      {pieces.length ? ' · ' : null}
      {markedText(pieces)}
    </>
  );
  return (
    <Row icon={icon} title={entry.name} detail={detail} once onPress={() => actions.show(entry, matched)} />
  );
}
