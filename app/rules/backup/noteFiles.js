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

const documentOf = (title, lead, sections) =>
  `${[
    `# ${escaped(linesOf(title).join(' '))}`,
    ...lead,
    ...sections.flatMap(([heading, text]) => (isBlank(text) ? [] : [`## ${heading}`, body(text)])),
  ].join('\n\n')}\n`;

export const noteAsMarkdown = (note) =>
  documentOf(
    note.title,
    [note.sessionDate],
    NOTE_SECTIONS.map(({ key, title }) => [title, note[key]]),
  );

const pageAsMarkdown = ({ name, aliases, about, secret }) =>
  documentOf(
    name,
    [],
    [
      ['Other names', aliases.join('\n')],
      ['Description', about],
      ['Secret', secret],
    ],
  );

const folderOf = ({ field }) => NOTE_SECTIONS.find(({ key }) => key === field).title;

/**
 * `[path, Markdown]` for each note, oldest first, and then each stored page of an NPC or a place.
 * No two paths are alike, even where case is ignored.
 */
export function noteFiles(notes, pages) {
  const taken = new Set();
  function pathFor(stem) {
    let path = `${stem}.md`;
    for (let number = 2; taken.has(path.toLowerCase()); number += 1) path = `${stem}-${number}.md`;
    taken.add(path.toLowerCase());
    return path;
  }
  return [
    ...newestFirst(notes)
      .reverse()
      .map((note) => [pathFor(fileName(`${note.sessionDate} ${note.title}`, '')), noteAsMarkdown(note)]),
    ...pages.map((page) => [pathFor(`${folderOf(page)}/${fileName(page.name, '')}`), pageAsMarkdown(page)]),
  ];
}
