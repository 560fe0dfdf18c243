import { defaultSettings } from '../../data/records';
import { LISTS } from '../../rules/backup/format';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { SETTINGS_KEY } from '../../rules/kinds/settings';

/** `{ data, drafts, changedAt }`, where `data` is what a backup holds. Call it inside a transaction. */
export async function readState(tx) {
  const data = {};
  for (const name of LISTS) data[name] = await tx.list(name);
  data.settings = (await tx.get('settings', SETTINGS_KEY)) ?? defaultSettings();
  return { data, drafts: await tx.list('drafts'), changedAt: (await tx.get('device', LAST_CHANGE))?.value };
}

/** The state in one consistent read, with whatever open editors hold saved first. */
export async function currentState({ records }) {
  await records.flush();
  return records.read(readState);
}
