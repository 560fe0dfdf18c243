import { assemble } from './assemble.mjs';
import { STARTER_CORRECTIONS } from './facts/corrections.mjs';
import { STARTER_SPELL_CORRECTIONS } from './facts/spellCorrections.mjs';
import { NOT_IN_OPEN5E, VARIANT_IDS } from './facts/starterItems.mjs';
import { starterSpell } from './importers/spells.mjs';
import { starterItem, starterMonsters } from './importers/starter.mjs';

/** SRD 5.1 alone, from the rows of the starter's tables. */
export function starterCatalogue({ monsters, items, spells }) {
  const drafts = {
    monsters: { 'srd-2014': starterMonsters(monsters) },
    items: { 'srd-2014': items.filter(({ name }) => !NOT_IN_OPEN5E.includes(name)).map(starterItem) },
    spells: { 'srd-2014': spells.map(starterSpell) },
  };
  return assemble({
    kind: 'starter',
    drafts,
    corrections: { ...STARTER_CORRECTIONS, ...VARIANT_IDS },
    spellCorrections: STARTER_SPELL_CORRECTIONS,
  });
}
