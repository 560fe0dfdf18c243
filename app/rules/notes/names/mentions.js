import { excerptAt, opening } from '../../search/excerpt';
import { withoutMarkup } from '../../markdown/lines';
import { NOTE_SECTIONS } from '../../notes';
import { capitalised, fold } from '../../text';
import { weakMemo } from '../../weakMemo';
import { readSecrets } from '../secrets';
import { withWikiNames } from '../wikiLinks';
import { listedIn } from './directory';
import { findNames, wordsIn } from './matching';

/** A note's words, so that a page reads only the notes that could mention it. */
export const vocabularyOf = weakMemo(
  (note) => new Set(wordsIn([note.title, ...NOTE_SECTIONS.map(({ key }) => note[key])].join('\n'))),
);

/** A note's lines, with the open and the secret part of one line apart. */
const linesIn = weakMemo((note) =>
  [{ key: 'title' }, ...NOTE_SECTIONS].flatMap(({ key: section }) =>
    readSecrets(note[section]).flatMap(({ open, secret }, number) =>
      [open, secret].flatMap((text, at) => (text ? { section, number, text, secret: at === 1 } : [])),
    ),
  ),
);

const plainOf = weakMemo(({ text }) => withoutMarkup(withWikiNames(text)));

/** A line can mention the page only if it holds one of the folded `clues`. */
function mentionsIn(note, page, { table, pageAt }, clues) {
  const entries = listedIn(note).filter(({ handle }) => pageAt(handle) === page);
  const isListing = ({ section, number }) =>
    section === page.field && entries.some(({ lines }) => lines.includes(number));
  const told = linesIn(note).flatMap((line) => {
    const folded = fold(line.text);
    if (!clues.some((clue) => folded.includes(clue)) || isListing(line)) return [];
    const hit = findNames(plainOf(line), [table]).find(({ target }) => target === page);
    if (!hit) return [];
    const found = plainOf(line).slice(hit.start, hit.end);
    return { ...line, found, pieces: excerptAt(plainOf(line), hit.start, hit.end) };
  });
  const listed = entries.flatMap(({ name: found, description, secret }) => {
    const row = (words, isSecret) => ({
      ...{ section: page.field, text: found, found, secret: isSecret },
      pieces: [{ text: opening(capitalised(words)) }],
    });
    const open = description || (told.length === 0 && !secret && 'Listed');
    return [open && row(open, false), secret && row(secret, true)].filter(Boolean);
  });
  return [...listed, ...told].map((mention, at) => ({ ...mention, note, id: `${note.id} ${at}` }));
}

/**
 * The lines about a page, newest first, as `{ id, note, section, text, found, secret, pieces }`. `found` is the name as
 * it stands there. It stops once it has `wanted` of these `mentions`, and says whether the list `isWhole`.
 */
export function firstMentions(page, directory, wanted = Infinity) {
  const names = page.keys.map(wordsIn);
  const clues = names.map((words) => fold(words.at(-1) ?? ''));
  const mentions = [];
  let noteCount = 0;
  for (const note of directory.notes) {
    if (mentions.length >= wanted) return { mentions, noteCount, isWhole: false };
    const vocabulary = vocabularyOf(note);
    if (!names.some((words) => words.every((word) => vocabulary.has(word)))) continue;
    const found = mentionsIn(note, page, directory, clues);
    mentions.push(...found);
    noteCount += Math.sign(found.length);
  }
  return { mentions, noteCount, isWhole: true };
}
