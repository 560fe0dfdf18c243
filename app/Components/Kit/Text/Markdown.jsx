import { isPlainLine } from '../../../rules/markdown/lines';
import { TEXT_GROWTH } from '../../../theme/metrics';
import { Txt } from '../Txt';
import { LinkedText, MarkdownLinks, markLinks } from './markdownLinks';
import { ParsedMarkdown } from './ParsedMarkdown';

const NONE = [];
const GROWING = { maxFontSizeMultiplier: TEXT_GROWTH };
const FIXED = { allowFontScaling: false, maxFontSizeMultiplier: 1 };

/**
 * `links` are the app's own, as `{ start, end, label, onPress }` in order, by their place in the source. One with a
 * `text` shows that instead. The folded `words` are highlighted. `room` is the width for tables, if not a frame's.
 * `fixedSize` ignores the phone's text size.
 */
export function Markdown({ links = NONE, words = NONE, room, fixedSize, children }) {
  const growth = fixedSize ? FIXED : GROWING;
  const source = markLinks(children, links);
  // Most of a note's paragraphs are plain, and the library makes all of its styles again for each text.
  return (
    <MarkdownLinks value={links}>
      {isPlainLine(source) ? (
        <Txt {...growth}>
          <LinkedText text={source} words={words} />
        </Txt>
      ) : (
        <ParsedMarkdown source={source} words={words} room={room} growth={growth} />
      )}
    </MarkdownLinks>
  );
}
