import { crValue, RATINGS } from '../boss/crBands';
import { EDITIONS } from '../edition';
import { RARITIES } from '../items';
import { levelText } from '../spells/spellCard';
import { capitalised, fold } from '../text';
import terms from '../terms.json';

// A facet is one way to filter a list: `valuesOf(row)`, ordered by `rankOf(value)` and shown by `labelOf(value)`.
// With a `sortKey(row)`, which is null for a row that has no value, it also sorts the list.

const UNLISTED = 'Unlisted';

const OWN = { title: 'Your own', short: 'Yours' };

/** The book with this key, as `{ title, short }`. */
const sourceIn = (sources, key) => sources.find((source) => source.key === key) ?? OWN;

/** The book that a row is from. One that was brought in may have been removed since. */
export const sourceOfRow = (sources, row) =>
  row.bookName ? { title: row.bookName, short: row.bookName } : sourceIn(sources, row.source);

const SIZES = terms.sizes.filter((size) => !size.includes(' or '));
const ALIGNMENTS = [
  ...['lawful good', 'neutral good', 'chaotic good', 'lawful neutral', 'neutral', 'chaotic neutral'],
  ...['lawful evil', 'neutral evil', 'chaotic evil', 'unaligned', 'varies', UNLISTED],
];

const placeIn = (list) => (value) => (list.includes(value) ? list.indexOf(value) : list.length);
const unlistedLast = (value) => (value === UNLISTED ? '\uffff' : fold(value));

const orUnlisted = (values) => (values.length ? values : [UNLISTED]);

// A boss card's size, type and alignment are as they were typed: "huge", "Fiend (demon)", "Lawful Evil".

const sizesOf = ({ size }) => SIZES.filter((each) => size.toLowerCase().includes(each.toLowerCase()));
export const typeOf = ({ type }) => type.split('(')[0].trim().toLowerCase();

function alignmentGroup(row) {
  const alignment = row.alignment.trim().toLowerCase();
  if (!alignment) return UNLISTED;
  return ALIGNMENTS.includes(alignment) ? alignment : 'varies';
}

function sizeRank(row) {
  const ranks = sizesOf(row).map(placeIn(SIZES));
  return ranks.length ? (ranks[0] + ranks.at(-1)) / 2 : null;
}

const sourceFacet = (sources) => ({
  key: 'source',
  title: 'Source',
  valuesOf: (row) => row.sources ?? [row.source],
  rankOf: placeIn(['custom', ...sources.map((source) => source.key)]),
  labelOf: (key) => sourceIn(sources, key).title,
  pinsEdition: true,
});

/** `sortDetail(row)` is what a row adds to show why it is sorted where it is. */
const monsterFacets = (sources) => [
  {
    key: 'cr',
    title: 'CR',
    valuesOf: (row) => [row.cr || UNLISTED],
    rankOf: placeIn(RATINGS),
    sortKey: (row) => (row.cr ? crValue(row.cr) : null),
  },
  {
    key: 'habitat',
    title: 'Habitat',
    valuesOf: (row) => orUnlisted(row.habitats),
    rankOf: unlistedLast,
    sortKey: (row) => [...row.habitats].sort().join() || null,
    sortDetail: (row) => [...row.habitats].sort().join(', ') || UNLISTED,
  },
  {
    key: 'type',
    title: 'Type',
    valuesOf: (row) => [typeOf(row) || UNLISTED],
    rankOf: unlistedLast,
    labelOf: capitalised,
    sortKey: (row) => typeOf(row) || null,
  },
  {
    key: 'size',
    title: 'Size',
    valuesOf: (row) => orUnlisted(sizesOf(row)),
    rankOf: placeIn(SIZES),
    sortKey: sizeRank,
  },
  {
    key: 'alignment',
    title: 'Alignment',
    valuesOf: (row) => [alignmentGroup(row)],
    rankOf: placeIn(ALIGNMENTS),
    labelOf: capitalised,
    sortKey: (row) => row.alignment.trim().toLowerCase() || null,
    sortDetail: (row) => capitalised(row.alignment) || UNLISTED,
  },
  sourceFacet(sources),
];

const spellFacets = (sources) => [
  {
    key: 'level',
    title: 'Level',
    valuesOf: (row) => [row.level],
    rankOf: Number,
    labelOf: levelText,
    sortKey: (row) => row.level,
  },
  { key: 'class', title: 'Class', valuesOf: (row) => orUnlisted(row.classes), rankOf: unlistedLast },
  { key: 'school', title: 'School', valuesOf: (row) => [row.school || UNLISTED], rankOf: unlistedLast },
  sourceFacet(sources),
];

/** A custom item belongs to neither edition, so it shows in both. */
const itemFacets = (sources) => [
  {
    key: 'rarity',
    title: 'Rarity',
    valuesOf: (row) => [row.rarity],
    rankOf: placeIn(RARITIES),
    labelOf: capitalised,
  },
  { key: 'type', title: 'Type', valuesOf: (row) => [row.type] },
  {
    key: 'attunement',
    title: 'Attunement',
    valuesOf: (row) => [row.attunement ? 'Required' : 'Not required'],
  },
  {
    key: 'edition',
    title: 'Edition',
    valuesOf: (row) => (row.edition ? [row.edition] : EDITIONS),
    pinsEdition: true,
  },
  sourceFacet(sources),
];

const FACETS = { monster: monsterFacets, spell: spellFacets, item: itemFacets };

/** The facets of one of the library's types. `sources` are its books. */
export const facetsOf = (type, sources) => FACETS[type](sources);
