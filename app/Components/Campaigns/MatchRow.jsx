import { showDate } from '../../rules/dates';
import { matchingLine } from '../../rules/search/excerpt';
import { capitalised } from '../../rules/text';
import { RECORD_TYPES } from '../../services/kinds';
import { markedText, Row } from '../Kit';
import { PAGE_LOOKS } from '../Pages/pageLooks';

/** A found entry, with the one of its `lines` that best matches the folded `words`. */
export function MatchRow({ entry, lines, words, ...row }) {
  const { icon } = RECORD_TYPES[entry.type];
  const pieces = matchingLine(lines, words) ?? [];
  const detail = (
    <>
      {entry.type === 'note'
        ? showDate(entry.record.sessionDate)
        : capitalised(PAGE_LOOKS[entry.record?.field]?.noun ?? entry.type)}
      {pieces.length ? ' · ' : null}
      {markedText(pieces)}
    </>
  );
  return <Row icon={icon} title={entry.name} detail={detail} once {...row} />;
}
