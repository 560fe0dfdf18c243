import { readActions } from './blockActions';
import { readLimits } from './counters';
import { SECTIONS, entriesOf } from './entries';
import { abilityModifier, readSaves, readSkills } from './rollable';
import { readSpellcasting } from './spellcasting';
import { readTraits } from './traits';

/** All that a turn needs from a stat block, as plain data. docs/stat-blocks.md gives its shape. */
export function readCreature(block) {
  const entries = entriesOf(block, SECTIONS);
  const castings = readSpellcasting(entries, block);
  const { counters, nameOf } = readLimits(block, entries, castings);
  return {
    actions: readActions(block, entries, castings, nameOf),
    counters,
    ...readTraits(entries, nameOf),
    dexModifier: abilityModifier(block.abilities?.dex ?? 10),
    saves: readSaves(block),
    skills: readSkills(block),
  };
}
