import { describeBook } from '../../books';
import { describeBoss } from '../../boss';
import { showDate } from '../../dates';
import { COLLECTIONS } from '../../kinds';
import { capitalised, counted, dotted } from '../../text';
import { UNNAMED } from '../records/monster';

const NAMES_SHOWN = 12;
/** More records than this that are skipped for one reason share a row. */
const SKIPPED_SHOWN = 3;
const ORDER = ['books', 'parties', 'groups', 'bosses', 'customItems', 'spells', 'notes'];

/** What the library calls it, so that a boss is a monster. */
function nounsOf(collection) {
  const { library, noun, plural } = COLLECTIONS[collection];
  return library ? [library.type] : [noun, plural];
}

function someOf(names) {
  const more = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).join(', ') + (more > 0 ? ` and ${counted(more, 'other')}` : '');
}

const FACTS = {
  books: ({ find }) => describeBook(find.record),
  parties: ({ find }) => someOf(find.characters.map(({ name }) => name)),
  groups: ({ members }) => someOf(members.map(({ name, qty }) => `${qty} ${name}`)),
  bosses: ({ find }) => describeBoss(find.indexRow),
  customItems: ({ find }) => capitalised(find.indexRow.rarity),
  spells: ({ find }) => (find.indexRow.level ? `Level ${find.indexRow.level}` : 'Cantrip'),
  notes: ({ find, day }) => `${showDate(day)}${find.undated ? ' (supplied)' : ''}`,
};

function remarkOn(row) {
  if (row.status === 'namesake') return 'You have a different one of this name. Tick this to have both.';
  if (row.status === 'stored') return row.canTake && 'You have this already, so it is only linked.';
  if (row.replaces) return 'It takes the place of your earlier book of this name.';
  if (row.collection === 'books') return 'A book is read-only, and stays out of backups.';
  if (row.collection === 'parties') return 'Characters’ spells, attacks, features and gear are left out.';
  return !row.find.standsAlone && 'It comes with its group.';
}

/** The lines under a row's name. */
export const describeRow = (row) =>
  [
    dotted(capitalised(nounsOf(row.collection)[0]), FACTS[row.collection](row)),
    remarkOn(row),
    ...(row.status === 'stored' ? [] : row.doubts),
  ]
    .filter(Boolean)
    .join('\n');

export const needsName = (row) => row.name === UNNAMED && row.status !== 'stored';

/** "1 book, 3 groups and 12 notes". Empty if there are none. */
export function describeTaken(taken) {
  const counts = ORDER.map((collection) => [
    collection,
    [...taken].filter((row) => row.collection === collection).length,
  ]);
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => counted(count, ...nounsOf(name)));
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Where the records go, for the row "Add to". */
export function describeDestination({ campaigns }) {
  const names = campaigns.map(({ name, isNew }) => (isNew ? `${name} (new campaign)` : name));
  return names.join(', ') || 'The Library only';
}

/** Says that dates were made up, if any were. */
export function suppliedDates(taken) {
  const count = [...taken].filter(({ find }) => find.undated).length;
  const notes =
    count === 1 ? '1 note has no date, and gets' : `${counted(count, 'note')} have no date. Each gets`;
  return count > 0 ? `${notes} one that keeps the order.` : '';
}

function skippedLines(skipped) {
  const byReason = new Map();
  for (const { skipped: reason, name } of skipped) {
    if (!byReason.has(reason)) byReason.set(reason, []);
    byReason.get(reason).push(name);
  }
  return [...byReason].flatMap(([reason, names]) =>
    names.length > SKIPPED_SHOWN
      ? [
          {
            title: someOf(names.slice(0, 1)) + ` and ${counted(names.length - 1, 'other')}`,
            detail: `${reason}\n${someOf(names)}`,
          },
        ]
      : names.map((title) => ({ title, detail: reason })),
  );
}

/**
 * The preview's lines, in order: `{ heading, count }`, `{ row }` for what can be added or is here already,
 * and `{ title, detail }` for what is only told. What was skipped comes before a long list could bury it.
 */
export function previewLines({ rows, skipped }) {
  const sorted = ORDER.flatMap((collection) => rows.filter((row) => row.collection === collection));
  const open = sorted.filter((row) => row.canTake);
  const isDoubted = (row) => row.status === 'namesake' || (row.status === 'new' && row.doubts.length > 0);
  const asLines = (some) => some.map((row) => ({ row }));
  const books = open.filter(({ collection }) => collection === 'books');
  const others = open.filter(({ collection }) => collection !== 'books');
  const doubtedInBooks = books
    .flatMap(({ find }) => find.entries.filter(({ doubts }) => doubts.length > 0))
    .map(({ name, doubts }) => ({ title: name, detail: doubts.join('\n') }));
  const sections = [
    ['Books', asLines(books)],
    ['To check', asLines(others.filter(isDoubted))],
    ['Skipped', skippedLines(skipped), skipped.length],
    ['Found', asLines(others.filter((row) => !isDoubted(row)))],
    ['To check in books', doubtedInBooks],
    ['Already here', asLines(sorted.filter((row) => !row.canTake))],
  ];
  return sections
    .flatMap(([heading, lines, count = lines.length]) => (count > 0 ? [{ heading, count }, ...lines] : []))
    .map((line, at) => ({ ...line, id: String(at) }));
}
