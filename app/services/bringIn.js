import { explained } from '../rules/backup/failures';
import { changesFor, takenRows } from '../rules/bringIn/adding/changes';
import { describeTaken } from '../rules/bringIn/adding/preview';
import { Refusal } from '../rules/refusal';
import { loadSpellLevels, matchLibrary } from './bringIn/matching';
import { planBringIn } from './bringIn/planning';
import { readFiles, readPasted } from './bringIn/reading';
import { logAs } from './errors';

// Each of these awaits `step(fraction)` as it goes, which stops it by rejecting. See docs/bring-in.md.

export { planBringIn };

async function withMatches(app, parsed, step) {
  if (parsed.finds.length + parsed.skipped.length === 0)
    throw new Refusal('It holds no monsters, spells, items or notes.');
  return { ...parsed, matches: await matchLibrary(app, parsed.finds, step) };
}

export const pickFiles = ({ files }) => explained('Couldn’t open the files.', files.pickMany);

/** Reads what `pickFiles` gave, and lets go of the picker's copies. Resolves to what was `parsed`, for `planBringIn`. */
export async function readPicked(app, picked, step) {
  const files = picked.map(({ name, size, readAt }) => ({
    name,
    size,
    readAt: (...range) => explained('The file could not be read.', () => readAt(...range)),
  }));
  try {
    return await withMatches(app, await readFiles(files, step, await loadSpellLevels(app)), step);
  } finally {
    for (const file of picked) await file.release().catch(logAs('removing a picked file'));
  }
}

export const readClipboardText = async (app, text, step) =>
  withMatches(app, await readPasted(text, step, await loadSpellLevels(app)), step);

/**
 * Stores what is ticked, all or none, and resolves to `{ added, undo }`. It plans again first, since records can
 * change while the preview waits. A book's files show only once the one transaction has stored its record.
 */
export async function addTicked(app, { parsed, campaignId, ticks, names }, step) {
  const plan = await planBringIn(app, parsed, campaignId);
  const taken = takenRows(plan, ticks);
  if (taken.size === 0) throw new Refusal('You have all of this already.');
  for (const { collection, id, find } of taken) {
    if (collection === 'books') await app.library.books.write(id, find.entries, step);
  }
  await step();
  const undo = await app.records.commit(changesFor(plan, taken, { names, now: app.now() }));
  return { added: describeTaken(taken), undo };
}
