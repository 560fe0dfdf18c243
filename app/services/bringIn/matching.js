import { isSameEntry } from '../../rules/bringIn/adding/matching';
import { recordOf } from '../../rules/bringIn/adding/packing';
import { indexSpells } from '../../rules/spells/spellNames';
import { fold } from '../../rules/text';

/** Resolves to `spellLevelOf(name)`. Only bundled spells count, so that a file reads the same on every phone. */
export async function loadSpellLevels({ library }) {
  await library.loadList('spell');
  const spells = indexSpells(library.list('spell').filter(({ custom, bookName }) => !custom && !bookName));
  return (name) => spells.find(name)?.level;
}

/** The library's rows of a type, other than the user's own, by folded name. */
async function rowsByName({ library }, type) {
  await library.loadList(type);
  const byName = new Map();
  for (const row of library.list(type).filter(({ custom }) => !custom)) {
    const name = fold(row.name);
    byName.set(name, [...(byName.get(name) ?? []), row]);
  }
  return byName;
}

/**
 * Looks in the library for what the files only copy or name. Resolves to a Map from each embedded find
 * to the row that equals it, and from each name in an encounter to the rows of that name.
 */
export async function matchLibrary(app, finds, step) {
  const indexes = {};
  const named = async (type, name) => (indexes[type] ??= await rowsByName(app, type)).get(fold(name)) ?? [];
  const matches = new Map();
  for (const find of finds) {
    for (const row of find.embedded ? await named(find.type, find.name) : []) {
      if (matches.has(find)) break;
      if (isSameEntry(find.type, recordOf(find), await app.library.load(find.type, row.id)))
        matches.set(find, row);
      await step();
    }
    for (const { name } of find.members ?? []) if (name) matches.set(name, await named('monster', name));
  }
  return matches;
}
