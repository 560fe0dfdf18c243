import { matchingLine } from '../../rules/search/excerpt';
import { RECORD_TYPES } from '../../services/kinds';
import { markedText, Row } from '../Kit';

/** A found entry, with the one of its `lines` that best matches the folded `words`. */
export function MatchRow({ entry, lines, words, ...row }) {
  const { icon, caption } = RECORD_TYPES[entry.type];
  const pieces = matchingLine(lines, words) ?? [];
  const detail = (
    <>
      {caption(entry.record)}
      {pieces.length ? ' · ' : null}
      {markedText(pieces)}
    </>
  );
  return <Row icon={icon} title={entry.name} detail={detail} once {...row} />;
}
