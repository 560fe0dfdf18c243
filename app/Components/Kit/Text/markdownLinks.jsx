// The parser's own links are off, so the app's are marked in the source with characters from the private use area.
import { createContext, Fragment, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { withHits } from '../../../rules/search/excerpt';
import { colors } from '../../../theme/palette';
import { markedText } from './markedText';
import { TextLink } from './TextLink';

const MARKS = /[\ue000-\ue002]/g;
const MARKED_LINK = /\ue000(\d+)\ue001([^\ue002]*)\ue002/;

/** `source` with its `links` marked. They are `{ start, end }`, in order, and each lies inside one run of text. */
export function markLinks(source, links) {
  const clean = source.replace(MARKS, ' ');
  const marked = links.map(
    ({ start, end, text = clean.slice(start, end) }, at) =>
      `${clean.slice(links[at - 1]?.end ?? 0, start)}\ue000${at}\ue001${text.replace(MARKS, ' ')}\ue002`,
  );
  return marked.join('') + clean.slice(links.at(-1)?.end ?? 0);
}

export const withoutMarks = (text) => text.replace(/\ue000\d+\ue001|\ue002/g, '');

export const MarkdownLinks = createContext([]);

/** A run of marked text, as plain words and TextLinks, with the folded `words` highlighted. */
export function LinkedText({ text, words }) {
  const links = useContext(MarkdownLinks);
  const shown = (part) => (words.length > 0 ? markedText(withHits(part, words), styles.found) : part);
  const parts = text.split(MARKED_LINK);
  return parts.map((part, at) => {
    if (at % 3 === 0) return <Fragment key={at}>{shown(withoutMarks(part))}</Fragment>;
    if (at % 3 === 1) return null;
    const { label, onPress } = links[parts[at - 1]];
    return (
      <TextLink key={at} label={label} onPress={onPress}>
        {shown(part)}
      </TextLink>
    );
  });
}

const styles = StyleSheet.create({ found: { color: colors.ink, backgroundColor: colors.gold } });
