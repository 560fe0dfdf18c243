import { crValue } from '../crBands';
import { EDITIONS } from '../edition';
import { RARITIES } from '../items';
import { capitalised, fold } from '../text';
import terms from '../terms.json';

// A facet is one way to filter a list: `valuesOf(row)`, ordered by `rankOf(value)` and shown by `labelOf(value)`.
// With a `sortKey(row)`, which is null for a row that has no value, it also sorts the list.

const UNLISTED = 'Unlisted';

const SIZES = terms.sizes;
const ALIGNMENTS = [
  ...['lawful good', 'neutral good', 'chaotic good', 'lawful neutral', 'neutral', 'chaotic neutral'],
  ...['lawful evil', 'neutral evil', 'chaotic evil', 'unaligned', 'varies', UNLISTED],
];

const placeIn = (list) => (value) => list.indexOf(value);
const unlistedLast = (value) => (value === UNLISTED ? '\uffff' : fold(value));

function alignmentGroup({ alignment }) {
  if (!alignment) return UNLISTED;
  return ALIGNMENTS.includes(alignment) ? alignment : 'varies';
}

/** `sources` are the catalogue's. `sortDetail(row)` is what a row adds to show why it is sorted where it is. */
export const monsterFacets = (sources) => [
  {
    key: 'cr',
    title: 'CR',
    valuesOf: (row) => [row.cr],
    rankOf: crValue,
    sortKey: (row) => crValue(row.cr),
  },
  {
    key: 'habitat',
    title: 'Habitat',
    valuesOf: (row) => (row.habitats.length ? row.habitats : [UNLISTED]),
    rankOf: unlistedLast,
    sortKey: (row) => [...row.habitats].sort().join() || null,
    sortDetail: (row) => [...row.habitats].sort().join(', ') || UNLISTED,
  },
  {
    key: 'type',
    title: 'Type',
    valuesOf: (row) => [row.type],
    labelOf: capitalised,
    sortKey: (row) => row.type,
  },
  {
    key: 'size',
    title: 'Size',
    valuesOf: (row) => row.size.split(' or '),
    rankOf: placeIn(SIZES),
    sortKey: (row) => SIZES.indexOf(row.size),
  },
  {
    key: 'alignment',
    title: 'Alignment',
    valuesOf: (row) => [alignmentGroup(row)],
    rankOf: placeIn(ALIGNMENTS),
    labelOf: capitalised,
    sortKey: (row) => row.alignment || null,
    sortDetail: (row) => capitalised(row.alignment) || UNLISTED,
  },
  {
    key: 'source',
    title: 'Source',
    valuesOf: (row) => [row.source],
    rankOf: placeIn(sources.map((source) => source.key)),
    labelOf: (key) => sources.find((source) => source.key === key).title,
    pinsEdition: true,
  },
];

/** A custom item belongs to neither edition, so it shows in both. */
export const ITEM_FACETS = [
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
];
