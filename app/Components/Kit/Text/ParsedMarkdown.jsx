import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { COLUMN, GAP, GUTTER, SMALLEST_TEXT, ScaleContext } from '../../../theme/metrics';
import { colors } from '../../../theme/palette';
import { fonts, type } from '../../../theme/type';
import { forHeadings, rulesFor } from './markdownRules';

/** With these rules off, HTML, links and images stay as they were typed, and an indented line is not code. */
const parser = MarkdownIt({ html: false, linkify: false }).disable([
  'link',
  'image',
  'autolink',
  'reference',
  'code',
]);

/** Bold and italic are a typeface and a colour: Android drops a bundled font that is asked for a style. */
function lookAt(scale) {
  const sized = ({ fontFamily, fontSize, lineHeight }, color = colors.text) => ({
    color,
    fontFamily,
    fontSize: Math.max(SMALLEST_TEXT, Math.round(fontSize * scale)),
    lineHeight: Math.round(lineHeight * scale),
  });
  const code = { ...sized(type.small), backgroundColor: colors.well, borderWidth: 0, padding: 0 };
  return {
    ...forHeadings(sized(type.name, colors.gold)),
    body: { ...sized(type.body), gap: GAP },
    paragraph: { marginTop: 0, marginBottom: 0, flexDirection: 'column', flexWrap: 'nowrap' },
    strong: { fontFamily: fonts.strong, fontWeight: 'normal' },
    em: { color: colors.gold, fontStyle: 'normal' },
    hr: { backgroundColor: colors.line },
    blockquote: { backgroundColor: colors.well, borderColor: colors.line, marginLeft: 0, padding: GAP },
    code_inline: code,
    fence: code,
    table: { backgroundColor: colors.well, borderColor: colors.line, borderRadius: GAP, overflow: 'hidden' },
    th: { ...sized(type.small, colors.gold), fontFamily: fonts.strong, padding: 0 },
    td: sized(type.small),
  };
}

/** A screen's gutters and a frame's padding. */
const USUAL_EDGES = 4 * GUTTER + 2;

/** A `Markdown` that needs parsing. In a file of its own, the library loads only when such a text is first drawn. */
export function ParsedMarkdown({ source, words, room, growth }) {
  const look = lookAt(useContext(ScaleContext));
  const { width, fontScale } = useWindowDimensions();
  const space = {
    room: room ?? Math.min(width, COLUMN) - USUAL_EDGES,
    fontSize: look.td.fontSize * Math.min(fontScale, growth.maxFontSizeMultiplier),
  };
  return (
    <MarkdownDisplay markdownit={parser} rules={rulesFor(growth, space, words)} style={look}>
      {source}
    </MarkdownDisplay>
  );
}
