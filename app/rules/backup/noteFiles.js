import { fileName } from '../fileName';
import { isBlank, linesOf, newestFirst, NOTE_SECTIONS } from '../notes';

/** A note is plain text, so what Markdown would act on is escaped. A list stays a list. */
const escaped = (line) =>
  line
    .replace(/[\\`*_[\]<>|~$]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^(\s*(?:(?:[-+]|\d+[.)])\s+)*)(#|=+\s*$|-[-\s]*$)/, '$1\\$2')
    .replace(/^( {4}|\t)\s*/, '   ');

/** Two spaces end a line without ending its paragraph. */
const body = (text) =>
  linesOf(text.trim())
    .map((line) => escaped(line.trimEnd()))
    .join('\n')
    .replace(/(?<=[^\n])\n(?=[^\n])/g, '  \n');

export const noteAsMarkdown = (note) =>
  `${[
    `# ${escaped(linesOf(note.title).join(' ')).replace(/(?<!\\)#$/, '\\#')}`,
    note.sessionDate,
    ...NOTE_SECTIONS.flatMap(({ key, title }) =>
      isBlank(note[key]) ? [] : [`## ${title}`, body(note[key])],
    ),
  ].join('\n\n')}\n`;

/** `[file name, Markdown]` for each note, oldest first. No two names are alike, even where case is ignored. */
export function noteFiles(notes) {
  const taken = new Set();
  return newestFirst(notes)
    .reverse()
    .map((note) => {
      const stem = fileName(`${note.sessionDate} ${note.title}`, '');
      let name = `${stem}.md`;
      for (let number = 2; taken.has(name.toLowerCase()); number += 1) name = `${stem}-${number}.md`;
      taken.add(name.toLowerCase());
      return [name, noteAsMarkdown(note)];
    });
}
