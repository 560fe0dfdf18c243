import { linesOf, newestFirst } from '../notes';
import { fold } from '../text';

const BULLET = /^\s*(?:[-*•·–—]\s+|•|\d+[.)]\s+)/;
/** A hyphen inside a word, as in "Jean-Luc", is part of the name. */
const DIVIDER = /[:：—]|--|\s[-–]|[-–]\s/;

/** The entries of an NPCs or locations field: one a line, with any description after a colon or dash. */
export const entriesOf = (text) =>
  linesOf(text).flatMap((typed) => {
    const line = typed.replace(BULLET, '');
    const divider = DIVIDER.exec(line);
    const name = line.slice(0, divider?.index).trim().replace(/\s+/g, ' ');
    const description = divider ? line.slice(divider.index).replace(/^[\s:：—–-]+/, '') : '';
    return /[^\s*•·–—-]/.test(name) ? [{ name, description: description.trim() }] : [];
  });

/**
 * Everyone or everywhere in a field ('npcs' or 'locations') of these notes, the most recently seen first.
 * Each has the newest spelling and the newest description given.
 */
export function gatherNames(notes, field) {
  const found = new Map();
  for (const note of newestFirst(notes)) {
    for (const { name, description } of entriesOf(note[field])) {
      const id = fold(name);
      if (found.has(id)) found.get(id).description ||= description;
      else found.set(id, { id, name, description });
    }
  }
  return [...found.values()];
}

/** Letters with case, and digits. Scripts without case are often written without spaces between words. */
const continuesWord = (character = '') => /\d/.test(character) || character !== character.toUpperCase();

/** Whether folded text holds a folded name as whole words: "Ann" is in "Ann’s boat" but not in "Annex". */
export function mentions(folded, name) {
  const spaced = folded.replace(/[^\S\n]+/g, ' ');
  for (let at = spaced.indexOf(name); at >= 0 && name; at = spaced.indexOf(name, at + 1)) {
    const end = at + name.length;
    const next = spaced[end] === 's' ? spaced[end + 1] : spaced[end];
    if (!continuesWord(spaced[at - 1]) && !continuesWord(next)) return true;
  }
  return false;
}
