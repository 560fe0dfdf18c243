import { Refusal } from '../refusal';
import { skipped } from './findings';
import { createJsonReader } from './json';
import { BRING_IN_LIMITS, TOO_MANY_NOTES } from './limits';
import { createLionsDenReader } from './lionsDen';
import { isSessionTitle, readNotes, readsAsNote, titleOfPath, titleOfText } from './notes';
import { recogniseText } from './recognise';
import { readStatBlocks } from './statText';

/** Enough of a text to tell its format, even after a comment. */
const HEAD_CHARACTERS = 4096;

/** The path of text from the clipboard. */
export const PASTED = 'Pasted text';

/** Text gives a monster for each stat block in it. It is also a note, unless the cards hold all that it says. */
function createProseReader({ path, title, inVault }) {
  const pieces = [];
  return {
    write(piece) {
      if (piece.includes('\0')) throw new Refusal('It is not a text file.');
      pieces.push(piece);
      return [];
    },
    *end() {
      const text = pieces
        .splice(0)
        .join('')
        .replace(/\r\n?|[\u2028\u2029]/g, '\n');
      if (!/\S/.test(text)) throw new Refusal('It is empty.');
      const allOnCards = yield* readStatBlocks(text);
      if (allOnCards && !inVault && !isSessionTitle(title) && !readsAsNote(text)) return;
      if (text.length <= BRING_IN_LIMITS.noteCharacters)
        yield* readNotes(text, path, path === PASTED ? titleOfText(text) : title);
      else yield skipped(title, TOO_MANY_NOTES);
    },
  };
}

const READERS = { xml: createLionsDenReader, json: createJsonReader, prose: createProseReader };

/**
 * Reads one file's text, in pieces of any size, in whichever format its start shows. `write(piece)` and `end()`
 * each give an iterable of findings, which does its work as it is iterated. Both throw a Refusal for a wrong file.
 * `spellLevelOf(name)` is the level of a known spell, for files that list a creature's spells by name alone.
 */
export function createReader({ path, inVault = false, spellLevelOf }) {
  let head = '';
  let reader = null;

  function start() {
    reader = READERS[recogniseText(head.slice(0, HEAD_CHARACTERS))]({
      path,
      inVault,
      spellLevelOf,
      title: titleOfPath(path),
    });
    return reader.write(head.replace(/^\ufeff/, ''));
  }

  return {
    write(piece) {
      if (reader) return reader.write(piece);
      head += piece;
      return head.length < HEAD_CHARACTERS ? [] : start();
    },
    *end() {
      if (!reader) yield* start();
      yield* reader.end();
    },
  };
}
