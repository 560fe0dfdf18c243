import { useFeedback } from '../../hooks/useFeedback';
import { matchingLine, opening } from '../../rules/search/excerpt';
import { linesOf } from '../../rules/notes';
import { markedText, Row, Sheet } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';

const RuleSheet = ({ rule: { name, panel, body }, close }) => (
  <Sheet title={name} subtitle={panel === name ? undefined : panel} close={close}>
    <Markdown>{body}</Markdown>
  </Sheet>
);

/** A found rule, which opens over the search. It shows where the folded `words` are, or else how it starts. */
export function RuleRow({ rule, words }) {
  const { open } = useFeedback();
  const lines = linesOf(rule.text);
  const pieces = words.every((word) => rule.key.includes(word)) ? undefined : matchingLine(lines, words);
  return (
    <Row
      once
      icon="book-open-variant"
      title={rule.name}
      detail={pieces ? markedText(pieces) : opening(lines.join(' '))}
      onPress={() => open(RuleSheet, { rule })}
    />
  );
}
