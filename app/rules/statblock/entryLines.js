const BULLET = /^\s*[•*-] +/;

/**
 * An entry's text as lines of `{ bulleted, pieces }`. A piece is `{ text, link }`, with the one of `links`
 * (`{ start, end }`) that covers it, if any does. Where links overlap, the earlier is kept.
 */
export function entryLines(text, links) {
  const ordered = [...links].sort((a, b) => a.start - b.start);
  let lineStart = 0;
  return text.split('\n').map((line) => {
    const bullet = BULLET.exec(line)?.[0] ?? '';
    const lineEnd = lineStart + line.length;
    const pieces = [];
    let at = lineStart + bullet.length;
    for (const link of ordered) {
      if (link.start < at || link.end > lineEnd) continue;
      pieces.push({ text: text.slice(at, link.start) }, { text: text.slice(link.start, link.end), link });
      at = link.end;
    }
    pieces.push({ text: text.slice(at, lineEnd) });
    lineStart = lineEnd + 1;
    return { bulleted: Boolean(bullet), pieces: pieces.filter((piece) => piece.text) };
  });
}
