import { assemble } from './assemble.mjs';
import { STARTER_CORRECTIONS } from './facts/corrections.mjs';
import { NOT_IN_OPEN5E, VARIANT_IDS } from './facts/starterItems.mjs';
import { starterItem, starterMonsters } from './importers/starter.mjs';

/** SRD 5.1 alone, from the rows of the starter's tables. */
export function starterCatalogue({ monsters, items }) {
  const drafts = {
    monsters: { 'srd-2014': starterMonsters(monsters) },
    items: { 'srd-2014': items.filter(({ name }) => !NOT_IN_OPEN5E.includes(name)).map(starterItem) },
  };
  return assemble({ kind: 'starter', drafts, corrections: { ...STARTER_CORRECTIONS, ...VARIANT_IDS } });
}
