import { decodeEntities } from '../values';

const PAGE_FURNITURE =
  /^(?:(?:\d+ )?System Reference Document [\d.]+(?: \d+)?|Not for resale\. Permission granted.*|Page \d+(?: of \d+)?|\d+ (?:chapter|appendix) \w+ ?[|:].*|(?:chapter|appendix) \w+ ?[|:].* \d+)$/i;
const LAYOUT_ONLY = /^(?:[\s_*|:=-]*|\\(?:page|column)\w*|`{3,}\w*)$/;
const BOLD_LEAD = /^([*_]{2,3})(?=[^\s*_])(.{1,160}?)[*_]{2,3}/;
const HTML_TAG = /<\/?[a-z][a-z\d]{0,10}(?:\s[^<>]{0,500})?\/?>/gi;

/** A text without the stretches from `opening` to `closing`. One that never closes stays. */
function withoutSpans(text, opening, closing) {
  let kept = '';
  let from = 0;
  for (let start = text.indexOf(opening); start >= 0; start = text.indexOf(opening, from)) {
    const end = text.indexOf(closing, start);
    if (end < 0) break;
    kept += text.slice(from, start);
    from = end + closing.length;
  }
  return kept + text.slice(from);
}

/** What a page never shows. A comment can hold a whole stat block, or sit inside a name. */
export const withoutHiddenText = (text) =>
  withoutSpans(withoutSpans(text, '<!--', '-->'), '<style', '</style>');

/** Mends what PDF readers and scanners do to characters. */
const mendCharacters = (line) =>
  line
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(/-\u00ad\u2010|[\u2010\u2011]/g, '-')
    // A soft hyphen can be the only dash in "Recharge 5-6".
    .replace(/(\d)\u00ad(?=\d)/g, '$1–')
    .replace(/\u00ad(?!$)|[\u200b\ufeff]/g, '')
    .replace(/\b([\dlI]{1,2})d([lI][\dO]|\d[\dO]?)\b/g, (dice) =>
      dice.replace(/[lI]/g, '1').replace('O', '0'),
    )
    .replace(/\b(\d)[jf]Day\b/g, '$1/Day');

const withoutMarkup = (line) =>
  line
    .replace(/!\[[^[\]]{0,2000}\]\([^()]{0,2000}\)(?: ?\{[^{}]{0,300}\})?/g, '')
    .replace(/\[([^[\]]{1,200})\]\([^()]{0,2000}\)/g, '$1')
    .replace(HTML_TAG, '')
    .replace(/\{\{[^\s{}]*|\}\}|::/g, ' ');

function readLine(raw) {
  const marked = withoutMarkup(mendCharacters(raw.replace(/\s+/g, ' ').trim()).replace(/^[> ]+/, '')).trim();
  const [prefix, hashes = '', bullet] = /^(?:(#{1,6}) ?|([-*+] |• ?))?/.exec(marked);
  const content = marked.slice(prefix.length);
  const [, leadMarks = '', lead = ''] = BOLD_LEAD.exec(content) ?? [];
  const plain = (text) =>
    decodeEntities(text)
      .replace(/\\(?=[^\w\s])|\*+|\b_+|_\b/g, '')
      .replace(/ +/g, ' ')
      .replace(/ (?=[,;]|\.(?: |$))/g, '')
      .trim();
  return {
    text: LAYOUT_ONLY.test(marked) ? '' : plain(content),
    heading: hashes.length,
    bullet: Boolean(bullet),
    lead: lead && plain(lead),
    leadMarks,
  };
}

/**
 * The lines of a text that say something, as `{ text, at, heading, bullet, quoted, lead, leadMarks, afterGap }`.
 * `text` has no markup, `at` is where the line starts, and `lead` is its opening words if those are in bold.
 */
export function readLines(source) {
  const lines = [];
  let gap = false;
  let pageBreak = false;
  let quoted = false;
  for (const { 1: raw, index: at } of source.matchAll(/([^\n]*?)(?:\n|<br ?\/?>|$)/gi)) {
    if (at === 0 || source[at - 1] === '\n') quoted = /^\s*>/.test(raw);
    const line = raw ? readLine(raw) : {};
    if (!line.text) gap = true;
    else if (PAGE_FURNITURE.test(line.text)) pageBreak = true;
    else {
      // A page can end in the middle of a sentence, so the blank lines around its footer mean nothing.
      lines.push(Object.assign(line, { at, quoted, afterGap: gap && !pageBreak }));
      [gap, pageBreak] = [false, false];
    }
  }
  return lines;
}

/** Joins a wrapped line to the text before it, and mends a word that was split between them. */
export function unwrap(text, next) {
  const end = text.slice(-12);
  if (end.endsWith('\u00ad')) return text.slice(0, -1) + next;
  if (!/\w[-/]$/.test(end)) return text ? `${text} ${next}` : next;
  const compound = /(?:\d|\/|\b(?:foot|non|half|self|shape))-?$/i.test(end) || !/^[a-z]/.test(next);
  return compound ? text + next : text.slice(0, -1) + next;
}

export const endsSentence = (text) => /[.!?:…][)”"’']?$/.test(text.slice(-2));

/** Text from around a stat block as Markdown, without what only lays out a page. */
export function proseMarkdown(source) {
  return readLines(source).reduce((markdown, { text, heading, bullet, lead, afterGap }, at, lines) => {
    const bold = lead && text.startsWith(lead) ? `**${lead}**${text.slice(lead.length)}` : text;
    const line = heading ? `### ${text}` : `${bullet ? '- ' : ''}${bold}`;
    const previous = lines[at - 1];
    if (text[0] === '|') {
      if (previous?.text[0] === '|') return `${markdown}\n${line}`;
      return `${markdown}\n\n${line}\n${line.replace(/[^|]+/g, ' --- ')}`.trimStart();
    }
    if (!previous) return line;
    const apart = afterGap || heading || previous.heading || bullet || lead || endsSentence(previous.text);
    return apart ? `${markdown}\n\n${line}` : unwrap(markdown, line);
  }, '');
}
