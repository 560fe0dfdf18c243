// What one line of Markdown is, as far as its start tells.
import { capitalised } from '../text';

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
    .replace(/^\|.*/, (row) =>
      row
        .split('|')
        .map((cell) => cell.trim())
        .filter(Boolean)
        .join(' · '),
    )
    .replace(/\*\*+|__+|~~|`/g, '')
    .replace(/(?<![\w*])[*_](\S[^*_]{0,200})[*_](?![\w*])/g, '$1')
    .trim();

/** The callouts, task lists and highlights of other note apps, in Markdown that every parser draws. */
export const inCommonMarkdown = (text) =>
  text
    .replace(
      /^(> ?)\[!(\w+)\][+-]?(.*)/gm,
      (_, quote, sort, title) => `${quote}**${title.trim() || capitalised(sort)}**`,
    )
    .replace(/^([ \t>]*[-*+] )\[([ xX])\](?= )/gm, (_, bullet, tick) => bullet + (tick === ' ' ? '☐' : '☑'))
    .replace(/(?<!=)==([^\s=][^=\n]{0,500})==(?!=)/g, '**$1**');

/** Without the blank lines round it. The first line keeps its indent. */
export const withoutBlankEnds = (text) => text.trimEnd().replace(/^\s*\n/, '');

/** Whether this is one line that Markdown would show just as it is typed. */
export const isPlainLine = (text) => !/^$|^[\s\d#>+-]|[\0\n\r*_`~&\\]|\s$/.test(text);
