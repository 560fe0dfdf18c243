import { readVersions } from '../../data/history/versions';
import { subjectOf } from '../../rules/history/tracked';
import { presentHolder } from '../../rules/items/holders';

async function formerNamesOf(tx, characters) {
  const names = [];
  for (const subject of new Set(characters.map((character) => subjectOf('characters', character)))) {
    for (const { collection, key, values } of await readVersions(tx, subject)) {
      if (collection === 'characters' && values.name) names.push({ id: key, name: values.name });
    }
  }
  // Of two characters who once had a name, the later one keeps it.
  return names.reverse();
}

/** Links that are coming back from the past, with the holders who have been renamed since under their new names. */
export async function withPresentHolders(tx, returning) {
  if (!returning.some(({ holder }) => holder)) return returning;
  const links = [...(await tx.list('links')), ...returning];
  const characters = await tx.list('characters');
  const known = { links, characters, formerNames: await formerNamesOf(tx, characters) };
  return returning.map((link) => (link.holder ? { ...link, holder: presentHolder(link, known) } : link));
}
