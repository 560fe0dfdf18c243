// The 2023 Tome of Beasts lost its swim and climb speeds, hovering and a few alignments on export,
// and has no habitats. The first printing of the same creatures supplies them.
import { nameWords } from '../pairs.mjs';
import { v1Monster } from './v1Monsters.mjs';

/** Finds a creature's first printing, where "Iron Ghoul" is "Ghoul, Iron" and "Jotun" is "Jotun Giant". */
function firstPrintingFinder(rows, olderRows) {
  const key = (row) => nameWords(row.name).join();
  const olderByKey = new Map(olderRows.map((older) => [key(older), older]));
  const keys = new Set(rows.map(key));
  const unclaimed = olderRows.filter((older) => !keys.has(key(older)));
  return (row) => {
    if (olderByKey.has(key(row))) return olderByKey.get(key(row));
    const longer = unclaimed.filter(({ name }) =>
      nameWords(row.name).every((word) => nameWords(name).includes(word)),
    );
    return longer.length === 1 ? longer[0] : {};
  };
}

export function tobMonsters(rows, olderRows) {
  const firstPrinting = firstPrintingFinder(rows, olderRows);
  return rows.map((row) => {
    const { swim, climb, hover, type, alignment, environments } = firstPrinting(row);
    const draft = { ...v1Monster(row, { swim, climb, hover }), environments };
    // "Giant (Shapechanger, Titan), Neutral" was split at its first comma.
    const [, strayTag] = row.alignment.match(/^(\w+)\)$/) ?? [];
    if (strayTag) return { ...draft, subtype: strayTag, alignment };
    return row.type === 'Swarm' ? { ...draft, subtype: 'swarm', type: type ?? row.type } : draft;
  });
}
