// Texts and sentences past these lengths are left unread, which bounds the work of every pattern.
export const MAX_TEXT = 8000;
const MAX_SENTENCE = 600;

/** A line break inside a sentence, as text copied from a page has. */
const WRAPPED = /(?<![.:!?\n]) ?\n ?(?![\n•|]|- |\d+[.:] )/g;
const BREAK = / ?\n ?|(?<=[.!?])(?<!\b(?:ft|lb|vs)\.)(?<!^\d\.) |(?<=\bft\.) (?=[A-Z])/m;

/** Each thing that the books and their readers spell in several ways, in one way. */
const SPELLINGS = new Map([
  ['saving throw', 'save'],
  ['saving throws', 'saves'],
  ['hit point', 'hp'],
  ['hit points', 'hp'],
  ['beginning', 'start'],
  ['paralysed', 'paralyzed'],
  ['cannot', "can't"],
  ['is not', "isn't"],
  ['ft', 'feet'],
  ['ft.', 'feet'],
  ['he', 'it'],
  ['she', 'it'],
  ['they', 'it'],
  ['his', 'its'],
  ['her', 'its'],
  ['their', 'its'],
]);
const SPELLED =
  /\b(?:(?:saving throws?|hit points?|beginning|paralysed|cannot|is not|s?he|they|his|her|their)\b|ft\b\.?)/g;

/** Without emphasis marks, curly apostrophes or runs of spaces. */
export const unmarked = (text) =>
  text
    .replace(/[*_]/g, '')
    .replace(/[’‘]/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .trim();

/** The form that the patterns read: lower case, one spelling, and no closing stop. */
export const plainOf = (text) =>
  text
    .toLowerCase()
    .replace(SPELLED, (word) => SPELLINGS.get(word))
    .replace(/^[•-] |[.!]$/g, '');

/** An unmarked text as `{ text, plain }` for each sentence. */
export const sentencesOf = (text) =>
  text
    .replace(WRAPPED, ' ')
    .split(BREAK)
    .filter(Boolean)
    .map((sentence) => ({ text: sentence, plain: sentence.length > MAX_SENTENCE ? '' : plainOf(sentence) }));
