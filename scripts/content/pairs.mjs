import { slug } from './text/plain.mjs';

const FILLER = ['of', 'the', 'armor', 'sword', 'weapon'];

/** A name's telling words, singular and sorted, so that "Vicious Weapon (Club)" meets "Vicious Club". */
export const nameWords = (name) =>
  slug(name)
    .split('-')
    .filter((word) => !FILLER.includes(word))
    .map((word) => word.replace(/s$/, ''))
    .sort();

function pairBy(records, key) {
  const unpaired = (source) => records.filter((record) => record.source === source && !record.counterpartId);
  const groups = new Map();
  for (const record of [...unpaired('srd-2014'), ...unpaired('srd-2024')]) {
    groups.set(key(record), [...(groups.get(key(record)) ?? []), record]);
  }
  for (const [old, revised, rival] of groups.values()) {
    if (!revised || rival || old.source === revised.source) continue;
    old.counterpartId = revised.id;
    revised.counterpartId = old.id;
  }
}

/** Links the two SRDs' versions of each entry: by name, then by the same words in another order. */
export function pairEditions(records, renames = {}) {
  const revisedName = ({ source, name }) => (source === 'srd-2014' && renames[name]) || name;
  pairBy(records, (record) => slug(revisedName(record)));
  pairBy(records, (record) => nameWords(revisedName(record)).join());
}
