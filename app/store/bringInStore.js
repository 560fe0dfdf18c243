import { BackupChosen } from '../rules/bringIn/recognise';
import { name as nameSchema } from '../rules/records/fields';
import { parseOrThrow } from '../rules/records/forms';
import { addTicked, pickFiles, planBringIn, readClipboardText, readPicked } from '../services/bringIn';
import { explained } from '../rules/backup/failures';
import { reportError } from '../services/errors';
import { createStore } from './createStore';
import { createProgressStore } from './progressStore';

class Cancelled extends Error {}

const NOTHING_READ = { parsed: null, plan: null, ticks: new Map(), names: new Map() };

/**
 * One Bring in screen: `{ campaignId, parsed, plan, ticks, names, failure }`. `ticks` and `names` hold the user's
 * changes to the plan's rows, by id. `failure` is `{ text, isBackup }`.
 */
export function createBringInStore(app, campaignId = null) {
  const store = createStore({ ...NOTHING_READ, campaignId, failure: null });
  let busy = false;

  /** Shows a failure, after `opening` if there is one, and ignores a second tap while the first is at work. */
  async function attempt(opening, work) {
    if (busy) return undefined;
    busy = true;
    store.update({ failure: null });
    try {
      return await work();
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      const text = `${opening} ${reportError(error, 'bringing in')}`;
      store.update({ failure: { text, isBackup: error instanceof BackupChosen } });
      return undefined;
    } finally {
      busy = false;
    }
  }

  /** Runs `work(step)` under the progress card, whose Cancel makes the next step reject. */
  function withProgress(title, work) {
    let cancelled = false;
    const stepWith = (report) => async (fraction) => {
      if (fraction !== undefined) report(fraction);
      await app.yieldToUi();
      if (cancelled) throw new Cancelled();
    };
    return app.singleton(createProgressStore).during(
      title,
      (report) => work(stepWith(report)),
      () => (cancelled = true),
    );
  }

  const preview = (read) =>
    withProgress('Reading', async (step) => {
      const parsed = await read(step);
      const { campaignId: wanted } = store.get();
      const plan = await planBringIn(app, parsed, app.records.get('campaigns', wanted) ? wanted : null);
      await step();
      store.update({ ...NOTHING_READ, parsed, plan, campaignId: plan.campaignId });
    });

  const withEntries = (field, entries) =>
    store.update({ [field]: new Map([...store.get()[field], ...entries]) });

  return {
    get: store.get,
    subscribe: store.subscribe,

    chooseFiles: () =>
      attempt('Couldn’t bring that in.', async () => {
        const picked = await pickFiles(app);
        if (picked) await preview((step) => readPicked(app, picked, step));
      }),

    paste: (readClipboard) =>
      attempt('Couldn’t bring that in.', async () => {
        const text = await explained('The clipboard could not be read.', readClipboard);
        await preview((step) => readClipboardText(app, text, step));
      }),

    chooseCampaign: (id) =>
      attempt('Couldn’t use that campaign.', async () =>
        store.update({ plan: await planBringIn(app, store.get().parsed, id), campaignId: id }),
      ),

    tick: (rows, ticked) =>
      withEntries(
        'ticks',
        rows.map(({ id }) => [id, ticked]),
      ),
    /** Throws a Refusal for a name that a record cannot have. */
    name: (row, typed) => withEntries('names', [[row.id, parseOrThrow(nameSchema(), typed)]]),
    startOver: () => store.update({ ...NOTHING_READ, failure: null }),

    /** Resolves to `{ added, undo }`, or to undefined if it failed or was cancelled. */
    add: () =>
      attempt('Nothing was added.', () =>
        withProgress('Adding', (step) => addTicked(app, store.get(), step)),
      ),
  };
}
