import { linesOf } from '../../markdown/lines';
import { readSecrets } from '../../notes/secrets';

const TITLES = {
  summary: '(?:session )?(?:summary|recap)',
  keyEvents: 'key events|detailed notes',
  npcs: '(?:key |notable |new )?npcs?(?: met| encountered)?',
  locations: '(?:key |notable |new )?(?:locations?|places)(?: visited)?',
  plans:
    'next steps|(?:notes|plans|hooks) for (?:the )?next (?:session|time)|next[ -]session(?: hooks| plans)?',
};
const FIELDS = Object.keys(TITLES);
const TITLE = new RegExp(
  `^[^a-z\\d]{0,6}(?:${FIELDS.map((key) => `(${TITLES[key]})`).join('|')})[^a-z\\d]{0,6}$`,
  'i',
);
const HEADING = /^(#{1,6}) (.*)/;
const BOLD_LABEL = /^\*\*([^*]{1,40})\*\*:? ?(.*)/;
const CALLOUT = /^> ?\[!\w+\][+-]? (.*)/;
const BELOW_HEADINGS = 7;
const LONGEST_NAME = 60;

/** `{ field, level, rest }` if a line is a heading, a bold label or a callout's title. `field` may be unknown. */
function labelOf(line) {
  const heading = HEADING.exec(line);
  const bold = !heading && BOLD_LABEL.exec(line);
  const callout = !heading && !bold && CALLOUT.exec(line);
  if (!heading && !bold && !callout) return null;
  const match = TITLE.exec(heading ? heading[2] : (bold || callout)[1]);
  return {
    field: match && FIELDS.find((_, at) => match[at + 1]),
    level: heading ? heading[1].length : BELOW_HEADINGS,
    rest: bold ? bold[2] : '',
    isCallout: Boolean(callout),
  };
}

const isList = ({ field }) => field === 'npcs' || field === 'locations';

function ends(part, line, label) {
  if (part.isCallout) return line[0] !== '>';
  if (part.level < BELOW_HEADINGS) return label?.level <= part.level;
  if (isList(part) && part.rest && !/^\s*[-*+•] /.test(line)) return true;
  return Boolean(label) || (!line.trim() && part.body.some((each) => each.trim()));
}

/** The name that opens a line, without its bold or its link. An alias follows in brackets. */
const plainName = (line) =>
  line
    .replace(/\*\*|__/g, '')
    .replace(/^\[\[([^[\]|]*)(?:\|([^[\]]*))?\]\]/, (_, name, alias) =>
      alias ? `${name} (${alias})` : name,
    );

/** Each secret under a label of its own, since the blank lines and emphasis that marked it out are about to go. */
const withPlainSecrets = (lines) =>
  readSecrets(lines.join('\n')).flatMap(({ open = '', secret }) => [open, secret ? `Secret: ${secret}` : '']);

/** A list as one "Name: who they are" a line, or null if the lines are prose and so name nobody. */
function asNameLines({ body, rest }) {
  const lines = [];
  const inline = body.length === 1 && rest && !/[:—(]| [-–] /.test(rest);
  const typed = inline ? rest.split(/[,;] ?| \| /) : body;
  for (const line of withPlainSecrets(typed)) {
    const text = plainName(line.trim().replace(/^(?:[-*+•]|\d+[.)]) /, ''));
    if (!/[^\s*_-]/.test(text)) continue;
    const last = lines.length - 1;
    if (/^\s\s|^\t/.test(line) && last >= 0)
      lines[last] += `${lines[last].includes(':') ? ';' : ':'} ${text}`;
    else lines.push(text);
  }
  const namesSomeone = (line) =>
    !/^[#|>`!]/.test(line) && line.split(/[:—]| [-–] /)[0].length <= LONGEST_NAME;
  return lines.every(namesSomeone) ? lines.join('\n') : null;
}

/** Sorts a note's Markdown into its sections by their headings. All other text stays in the summary, in order. */
export function readNoteSections(markdown) {
  const parts = [];
  let part = null;
  let inCode = false;
  const lines = linesOf(markdown);
  const secrets = readSecrets(markdown);
  const isSecret = (at) => secrets[at]?.secret !== undefined && !secrets[at].open;
  for (const [at, line] of lines.entries()) {
    if (line.startsWith('```')) inCode = !inCode;
    // A secret stays in one piece, with the label or the comment marks that hide it.
    const isWithinSecret = isSecret(at - 1) && isSecret(at) && (line.trim() !== '' || isSecret(at + 1));
    const label = inCode || isWithinSecret ? null : labelOf(line);
    if (part?.field && !isWithinSecret && ends(part, line, label)) part = null;
    if (label?.field && !(part?.field && part.field !== 'summary' && label.level === BELOW_HEADINGS)) {
      parts.push((part = { ...label, lines: [line], body: label.rest ? [label.rest] : [] }));
    } else {
      if (!part) parts.push((part = { lines: [], body: [] }));
      part.lines.push(line);
      part.body.push(part.isCallout ? line.replace(/^> ?/, '') : line);
    }
  }

  const sections = {};
  for (const each of parts) {
    // Without its heading, a recap would read as more of whatever came before it.
    const keepsHeading = each.field === 'summary' && /^#{1,6} .*\n+[^#\n]/m.test(sections.summary ?? '');
    const own = isList(each) ? asNameLines(each) : (keepsHeading ? each.lines : each.body).join('\n');
    const field = own === null ? 'summary' : (each.field ?? 'summary');
    const text = (own ?? each.lines.join('\n')).trim();
    if (text)
      sections[field] = sections[field]
        ? `${sections[field]}${field === each.field && isList(each) ? '\n' : '\n\n'}${text}`
        : text;
  }
  return sections;
}
