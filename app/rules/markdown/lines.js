// What one line of Markdown is, as far as its start tells.

export const isBlank = (text) => !/\S/.test(text);

export const linesOf = (text) => text.split(/\r\n|[\n\r\u2028\u2029]/);

export const indentOf = (line) => /^[ \t]*/.exec(line)[0].replaceAll('\t', '    ').length;

/** From 1 to 6, or 0 if it is no heading. */
export const headingLevel = (line) => /^ {0,3}(#{1,6})\s/.exec(line)?.[1].length ?? 0;

/** The bullet or number that opens an item of a list, as people type them. */
export const LIST_MARK = /^\s*(?:[-*+·–—]\s+|•\s*|\d{1,9}[.)]\s+)/;

export const isListItem = (line) => LIST_MARK.test(line);

/** A line's words, for a place that draws no Markdown. */
export const withoutMarkup = (line) =>
  line
    .replace(/^[\s>]*(?:#{1,6}\s+)?/, '')
    .replace(LIST_MARK, '')
    .replace(/\*\*+|__+|~~|`/g, '')
    .replace(/(?<![\w*])[*_](\S[^*_]{0,200})[*_](?![\w*])/g, '$1')
    .trim();
