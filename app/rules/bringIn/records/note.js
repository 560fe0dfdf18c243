import { LIMITS } from '../../limits';
import { NOTE_SECTIONS } from '../../notes';
import { found } from '../findings';

/** Stands in a note's record until the import is planned, which dates it by its neighbours. */
const PLACEHOLDER_DAY = '2000-01-01';
const PART_LABEL = ' (part 999)';

/** A cut between the halves of a surrogate pair would leave a broken character. */
const cutBefore = (text, at) => (/[\udc00-\udfff]/.test(text[at]) ? at - 1 : at);

export const shortened = (text, max) =>
  text.length <= max ? text : `${text.slice(0, cutBefore(text, max - 1)).trimEnd()}…`;

/** A text in pieces that each fit a field, cut at the end of a line where there is one. */
function inPieces(text) {
  const pieces = [];
  let rest = text;
  while (rest.length > LIMITS.text) {
    const lineEnd = rest.lastIndexOf('\n', LIMITS.text);
    const cut = lineEnd > LIMITS.text / 2 ? lineEnd : cutBefore(rest, LIMITS.text);
    pieces.push(rest.slice(0, cut));
    rest = rest.slice(cut).trimStart();
  }
  return [...pieces, rest];
}

/** The finding for a note, or one for each part if a section is too long. It is `undated` without a `day`. */
export function noteFindings({ title, day, doubts = [], ...sections }) {
  const shortTitle = shortened(title, LIMITS.noteTitle - PART_LABEL.length);
  const texts = { ...sections };
  if (shortTitle !== title) texts.summary = `${title}\n\n${texts.summary ?? ''}`.trim();
  const pieces = NOTE_SECTIONS.map(({ key }) => [key, inPieces(texts[key] ?? '')]);
  const count = Math.max(...pieces.map(([, each]) => each.length));
  return Array.from({ length: count }, (_, at) => {
    const fields = {
      title: count > 1 ? `${shortTitle} (part ${at + 1})` : shortTitle,
      sessionDate: day ?? PLACEHOLDER_DAY,
      ...Object.fromEntries(pieces.map(([key, each]) => [key, each[at] ?? ''])),
    };
    return { ...found('notes', fields, doubts), undated: !day };
  });
}
