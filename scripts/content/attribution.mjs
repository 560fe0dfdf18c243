import { isOpenGameContent } from './sources.mjs';
import { tidy } from './text/plain.mjs';

const SRD_2014_STATEMENT =
  'This work includes material taken from the System Reference Document 5.1 ("SRD 5.1") by Wizards of ' +
  'the Coast LLC and available at https://dnd.wizards.com/resources/systems-reference-document. The SRD ' +
  '5.1 is licensed under the Creative Commons Attribution 4.0 International License available at ' +
  'https://creativecommons.org/licenses/by/4.0/legalcode.';
const CHANGES = 'The material has been reformatted and corrected for this app.';
const END = 'END OF LICENSE';

function openGameBlocks(books, { ogl, copyrights }) {
  const notices = ['srd-2014', ...books.map(({ key }) => key)].map((key) => tidy(copyrights[key]));
  const declaration =
    `The stat blocks and magic items taken from these books are Open Game Content: ` +
    `${books.map(({ title }) => title).join('; ')}. ${CHANGES} Their lore, art and other Product ` +
    'Identity are not included, and nothing else in this app is Open Game Content.';
  const terms = tidy(ogl).replace(END, '').trim().split(/\n+/);
  return [
    { title: 'Open Game Content', text: declaration },
    { title: 'Open Game License Version 1.0a', text: [...terms, ...notices, END].join('\n\n') },
  ];
}

/**
 * The About page's blocks for the sources built in. `notices.statements` has each CC-BY source's
 * prescribed words, `notices.copyrights` each book's line, and `notices.ogl` the licence.
 */
export function attributionBlocks(sources, notices = {}) {
  const statements = { 'srd-2014': SRD_2014_STATEMENT, ...notices.statements };
  const books = sources.filter(isOpenGameContent);
  return [
    ...sources
      .filter((source) => !isOpenGameContent(source))
      .map(({ key, title }) => ({ title, text: `${statements[key]}\n\n${CHANGES}` })),
    ...(books.length ? openGameBlocks(books, notices) : []),
  ];
}
