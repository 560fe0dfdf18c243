import { fileName } from '../fileName';
import { isBlank, linesOf, newestFirst, NOTE_SECTIONS } from '../notes';

/** A title is plain text, so what Markdown would act on is escaped. */
const escaped = (title) => title.replace(/[\\`*_[\]<>|~$#]|&(?=#?\w+;)/g, '\\$&');

/** A note is Markdown already, but one that keeps its line breaks and shows HTML as typed. */
const body = (text) =>
  linesOf(text.trim())
    .map((line) => line.trimEnd().replace(/(?<!\\)<(?=[a-z/!?])/gi, '\\<'))
    .join('\n')
    .replace(/(?<=[^\n])\n(?=[^\n])/g, '  \n');

export const noteAsMarkdown = (note) =>
  `${[
    `# ${escaped(linesOf(note.title).join(' '))}`,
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
