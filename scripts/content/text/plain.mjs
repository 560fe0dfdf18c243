/** The part of an id that comes from a name. Users' records hold ids, so this must never change. */
export const slug = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('æ', 'ae')
    .replaceAll('ð', 'd')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

export const titleCase = (text) =>
  text.toLowerCase().replace(/(?<![\w'])(?!(?:of|or|the)\b)[a-z]/g, (letter) => letter.toUpperCase());

/** Undoes what exporting did to a text: escapes, odd spaces, curly quotes, and words that mean "none". */
export function tidy(text) {
  const tidied = (text ?? '')
    .replace(/\\n|\r\n?/g, '\n')
    .replace(/[‘’\u0092]/g, "'")
    .replace(/[“”\u0093\u0094]/g, '"')
    .replace(/\u0097|––/g, '—')
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replace(/(?<=[a-z]{2})1(?=[st]\b)/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/\( /g, '(')
    .replace(/(?<=[a-z]{2},)(?=[a-z]{2})|(?<=[a-z]{2}\.)(?=[A-Z][a-z])|(?<=\d)(?=ft\.|minutes?\b)/g, ' ')
    .replace(/(?<=\d)(?=foot\b)/g, '-')
    .replace(/ (?=[,.;:)](?:[\s),.]|$))/g, '')
    .trim();
  return /^(false|null|none|[-–—―])$/i.test(tidied) ? '' : tidied;
}

export const tableCells = (row) =>
  row
    .replace(/^\||\|$/g, '')
    .split('|')
    .map((cell) => cell.trim());

export const isTableRule = (line = '') => /^\|[-:| ]*-[-:| ]*$/.test(line);

function tableAsList(table) {
  const rows = table.split('\n').filter((row) => !isTableRule(row));
  return rows.map((row, at) => `${at ? '• ' : ''}${tableCells(row).join(': ')}`).join('\n');
}

/** Markdown as plain text. Lists and tables become lines that start with a bullet. */
export function plainText(markdown) {
  return tidy(
    tidy(markdown)
      .replace(/^\|.*(\n\|.*)*/gm, tableAsList)
      .replace(/^[-*#] /gm, '• ')
      .replace(/[*_]+/g, '')
      .replaceAll('−', '-')
      .replace(/\n+/g, '\n'),
  );
}

export const oneLine = (text) => plainText(text).replaceAll('\n', ' ');
