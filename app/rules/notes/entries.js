// Reads the NPCs or locations field of a note.
import { LIMITS } from '../limits';
import { headingLevel, indentOf, isBlank, withoutMarkup } from '../markdown/lines';
import { isCapitalised, PARTICLES } from './names/words';
import { readSecrets } from './secrets';
import { withoutWikiLinks } from './wikiLinks';

/** A hyphen inside a word, as in "Jean-Luc", is part of the name. */
const DIVIDER = /[:：—=→]|--|->|\s[-–|~/]|[-–]\s/;
const BRACKETS = /[([（][^)\]）]*[)\]）]?/g;
const ARTICLE = /^(?:the|a|an|we|they|he|she|it)$/i;
const VERB =
  /^(?:is|was|are|were|isn['’]t|has|had|have|will|can|who|which|where|that|aka|knows|knew|lies|hides|wants|now|still|secretly|really)$/;
const LONGEST_LISTED = 3;
const LONGEST_PLAIN = 6;

const isParticle = (word) => PARTICLES.has(word.toLowerCase()) || /^an?$/i.test(word);

/** Brackets blanked out, so that a comma or dash inside them divides nothing. */
const masked = (text) => text.replace(BRACKETS, (inside) => `(${'x'.repeat(inside.length - 1)}`);

/** How many of a phrase's words are the name. The rest is a sentence about it, which players must not be shown. */
function nameLength(words, field, isDivided) {
  const verb = words.findIndex((word, at) => at > 0 && VERB.test(word));
  let run = words.findIndex((word) => !isCapitalised(word) && !isParticle(word));
  if (run < 0) return words.length;
  const next = words.slice(run).join(' ');
  const acts = field === 'npcs' && !isDivided && /^\w+(?:ed|ly)\b|^\w+s \w/.test(next);
  while (run > 0 && isParticle(words[run - 1])) run -= 1;
  const hasName = run > 1 || (run === 1 && !ARTICLE.test(words[0]));
  if (hasName && acts) return run;
  if (verb > 0 && verb <= LONGEST_PLAIN) return verb === 1 && !hasName && ARTICLE.test(words[0]) ? 0 : verb;
  if (words.length <= LONGEST_PLAIN) return words.length;
  return hasName ? run : 0;
}

function readPart(part, field, isDivided) {
  const end = part.search(/[([（]|(?<=\p{Ll}{5})[.!?] /u);
  const words = (end < 0 ? part : part.slice(0, end)).trim().split(' ');
  const length = nameLength(words, field, isDivided);
  const aside = end < 0 ? '' : part.slice(end).replace(/^[([（.!?]|[)\]）]$/g, '');
  return {
    name: words.slice(0, length).join(' ').replace(/\.$/, ''),
    description: [...words.slice(length), aside.trim()].join(' ').trim(),
  };
}

function partsOf(head, field) {
  const plain = masked(head);
  const joins = field === 'npcs' || plain.includes(',') ? /[,;，、] ?(?:and |& )?| and | & /g : /[;，、] ?/g;
  const cuts = [...plain.matchAll(joins)];
  const starts = [0, ...cuts.map((cut) => cut.index + cut[0].length)];
  return starts.map((start, at) => ({ start, text: head.slice(start, cuts[at]?.index).trim() }));
}

/** "Ros, Will, Jan" is three names. "Ysolde, the ferrywoman" and "Ysolde, Keeper of the Ferry" are one. */
function readLine(line, field) {
  const divider = DIVIDER.exec(masked(line));
  const head = line.slice(0, divider?.index);
  const parts = partsOf(head, field).filter(({ text }) => text);
  const allLowerCase = head === head.toLowerCase();
  const isName = ({ text }) => {
    const words = text.replace(BRACKETS, '').trim().split(' ');
    if (allLowerCase && !isCapitalised(head)) return parts.length > 2 && words.length === 1;
    const isTitle = parts.length === 2 && field === 'npcs' && words.some(isParticle);
    return isCapitalised(words[0]) && !isTitle && words.length <= LONGEST_LISTED + (parts.length > 2 ? 2 : 0);
  };
  const rest = parts.find((part, at) => at > 0 && !isName(part));
  const named = rest ? parts.slice(0, parts.indexOf(rest)) : parts;
  const shared = divider ? line.slice(divider.index).replace(/^[\s:：—–=→>|~/-]+/, '') : '';
  return named
    .map(({ text }, at) => {
      const { name, description } = readPart(text, field, Boolean(divider));
      const own = rest && at === named.length - 1 ? head.slice(rest.start).trim() : '';
      const isDivided = Boolean(divider) && !description;
      return { name, description: [description, own, shared].filter(Boolean).join('; '), isDivided };
    })
    .filter(({ name }) => name.length <= LIMITS.name && /[^\s*•·–—_-]/.test(name));
}

/**
 * The entries of the field 'npcs' or 'locations', as `{ name, description, secret, lines, isDivided }`. An indented
 * line or a secret is about the entry above it. `lines` are the numbers of the lines that an entry was read from, and
 * `isDivided` says that a colon or the like marks where its name ends.
 */
export function entriesOf(text, field = 'npcs') {
  const entries = [];
  let [latest, indent] = [[], 0];
  function addTo(key, words, line) {
    for (const entry of latest) {
      entry[key] = [entry[key], words].filter(Boolean).join('; ');
      entry.lines.push(line);
    }
  }
  readSecrets(text).forEach(({ open = '', secret = '' }, at) => {
    const words = withoutMarkup(withoutWikiLinks(open)).replace(/\s+/g, ' ');
    if (headingLevel(open) || /^\s*[|!]/.test(open)) latest = [];
    else if (words && latest.length > 0 && indentOf(open) > indent + 1) addTo('description', words, at);
    else if (words) {
      latest = readLine(words, field).map((entry) => ({ ...entry, secret: '', lines: [at] }));
      indent = indentOf(open);
      for (const entry of latest) entries.push(entry);
    }
    if (!isBlank(secret)) addTo('secret', withoutMarkup(secret), at);
  });
  return entries;
}
