// The 2023 Tome of Beasts had its speeds scrambled and lost a few alignments on export,
// and has no habitats. The first printing of the same creatures supplies them.
import { nameWords } from '../pairs.mjs';
import { speedLine } from './monster.mjs';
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

const MODES = ['burrow', 'climb', 'fly', 'swim'];

/**
 * The export filed the last figure of the speed line under `walk`, and the walking speed under `fly` or `burrow`.
 * Where both figures survive they go back to their places. The rest comes from the first printing.
 */
function likeliestSpeeds(exported, older) {
  const walk = exported.fly ?? exported.burrow;
  if (walk === undefined || exported.walk === undefined) return older.name ? older : exported;
  const modes = MODES.filter((mode) => exported[mode] || older[mode]);
  const figures = Object.fromEntries(modes.map((mode) => [mode, older[mode] || exported[mode]]));
  return { ...figures, walk, [modes.at(-1)]: exported.walk, hover: older.hover };
}

/** The same, with a note unless both printings give every figure. */
export function tobSpeeds(exported, older) {
  const speeds = likeliestSpeeds(exported, older);
  if (!older.name || speedLine(speeds) !== speedLine(older)) return { ...speeds, notes: 'unconfirmed' };
  const figures = ['walk', ...MODES].map((mode) => speeds[mode]).filter(Boolean);
  const survivors = [exported.fly ?? exported.burrow, exported.walk].filter(Boolean);
  return figures.join() === survivors.join() ? speeds : { ...speeds, notes: 'first printing' };
}

export function tobMonsters(rows, olderRows) {
  const firstPrinting = firstPrintingFinder(rows, olderRows);
  return rows.map((row) => {
    const older = firstPrinting(row);
    const { type, alignment, environments } = older;
    const speed = speedLine(tobSpeeds(JSON.parse(row.speed_json), older));
    const draft = { ...v1Monster(row), speed, environments };
    // "Giant (Shapechanger, Titan), Neutral" was split at its first comma.
    const [, strayTag] = row.alignment.match(/^(\w+)\)$/) ?? [];
    if (strayTag) return { ...draft, subtype: strayTag, alignment };
    return row.type === 'Swarm' ? { ...draft, subtype: 'swarm', type: type ?? row.type } : draft;
  });
}
