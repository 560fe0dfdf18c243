/** The part of an id that comes from a name. Users' records hold ids, so this must never change. */
export const slug = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

export const titleCase = (text) =>
  text.toLowerCase().replace(/(?<![\w'])(?!(?:of|or|the)\b)[a-z]/g, (letter) => letter.toUpperCase());

/** Undoes what exporting did to a text: escapes, odd spaces, curly quotes, and words that mean "none". */
export function tidy(text) {
  if (!text || /^(false|null|none|[-—–])$/i.test(text.trim())) return '';
  return text
    .replace(/\\n|\r\n?/g, '\n')
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export const oneLine = (text) => tidy(text).replace(/\n+/g, ' ');

/** Markdown as plain text, with a bullet at the start of each list line. */
export function plainText(markdown) {
  return tidy(
    tidy(markdown)
      .replace(/^[-*•] /gm, '• ')
      .replace(/[*_]+/g, '')
      .replace(/\n+/g, '\n'),
  );
}
