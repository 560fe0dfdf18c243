// The comments of Obsidian and of HTML, which their writer expects nobody else to see.

const OPENING = /(?<!\d)%%|<!--/;
const CLOSING = { '%%': '%%', '<!--': '-->' };

/** Each line as `{ line, comment }`, with the comments taken out. One that is never closed runs to the end. */
export function splitComments(lines) {
  let closing = null;
  return lines.map((whole) => {
    const comments = [];
    let [line, rest] = ['', whole];
    for (;;) {
      if (!closing) {
        const opening = OPENING.exec(rest);
        line += rest.slice(0, opening?.index);
        if (!opening) break;
        [closing, rest] = [CLOSING[opening[0]], rest.slice(opening.index + opening[0].length)];
      }
      const end = rest.indexOf(closing);
      comments.push((end < 0 ? rest : rest.slice(0, end)).trim());
      if (end < 0) break;
      rest = rest.slice(end + closing.length);
      if (line === '' || line.endsWith(' ')) rest = rest.trimStart();
      closing = null;
    }
    return comments.length ? { line: line.trimEnd(), comment: comments.join(' ').trim() } : { line };
  });
}

export const withoutCommentMarks = (text) => text.split(OPENING).join(' ');
