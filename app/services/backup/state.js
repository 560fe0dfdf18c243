import { defaultSettings } from '../../data/records';
import { LISTS } from '../../rules/backup/format';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { SETTINGS_KEY } from '../../rules/kinds/settings';

async function stateOf(tx, read) {
  const lists = {};
  for (const name of LISTS) lists[name] = await read(name);
  return {
    lists,
    settings: (await tx.get('settings', SETTINGS_KEY)) ?? defaultSettings(),
    drafts: await tx.list('drafts'),
    changedAt: (await tx.get('device', LAST_CHANGE))?.value,
  };
}

/** `{ lists, settings, drafts, changedAt }`, each list a dump, for writing to a file. Call it inside a transaction. */
export const dumpState = (tx) => stateOf(tx, tx.dump);

/** One consistent read, with whatever open editors hold saved first. */
async function readNow({ records }, read) {
  await records.flush();
  return records.read(read);
}

export const currentDump = (app) => readNow(app, dumpState);

/** `{ data, drafts, changedAt }`, where `data` is what a backup holds. */
export async function currentState(app) {
  const { lists, settings, ...rest } = await readNow(app, (tx) => stateOf(tx, tx.list));
  return { data: { ...lists, settings }, ...rest };
}
