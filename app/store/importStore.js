import { draftsOver, replacement, takenRows, usualChoices } from '../rules/backup/choices';
import { explained } from '../rules/backup/failures';
import { planImport } from '../rules/backup/plan';
import { LAST_CHANGE } from '../rules/records/collections';
import { Refusal } from '../rules/refusal';
import { deleteAll, merge, offerUndo, replace } from '../services/backup/importing';
import { currentState } from '../services/backup/state';
import { createStore } from './createStore';
import { createStrandedWork } from './editorStore';
import { createProgressStore } from './progressStore';

/**
 * The backup that waits for the user's answer, or null: `{ backup, reason, local, plan, choices }`.
 * It also runs each step that rewrites the database. The caller takes the safety `snapshot` first.
 */
export function createImportStore(app) {
  const { records } = app;
  const store = createStore(null);
  const stranded = app.singleton(createStrandedWork);
  const drafts = () => [...records.all('drafts'), ...stranded.values()];
  /** A new object after every change to backed-up data. */
  const version = () => records.get('device', LAST_CHANGE);

  async function compare({ backup, reason }, mode) {
    await records.flush();
    const seen = version();
    const { data: local } = await currentState(app);
    const plan = planImport(local, backup.data, mode);
    return { backup, reason, local, seen, plan, choices: usualChoices(plan) };
  }

  /** Compares again if the data has changed since. Resolves to whether it had. */
  async function refresh() {
    await records.flush();
    const pending = store.get();
    if (!pending || pending.seen === version()) return false;
    const next = await compare(pending, pending.plan.mode);
    for (const { id, status } of next.plan.rows.values()) {
      if (pending.plan.rows.get(id)?.status !== status) continue;
      if (pending.choices.has(id)) next.choices.add(id);
      else next.choices.delete(id);
    }
    if (store.get()?.backup === pending.backup) store.set(next);
    return true;
  }

  async function rewrite({ title, work, undo, cleared = drafts() }) {
    const run = (report) =>
      records.rewrite(async (tx) => {
        await work(tx, report);
        await offerUndo(tx, undo?.snapshot ? { ...undo, at: app.now() } : null);
      });
    await explained('Nothing was changed.', () => app.singleton(createProgressStore).during(title, run));
    for (const { id } of cleared) stranded.delete(id);
    store.set(null);
  }

  const draftsToClear = ({ plan, choices }) =>
    plan.mode === 'merge' ? draftsOver(takenRows(plan, choices), drafts()) : drafts();

  return {
    get: store.get,
    subscribe: store.subscribe,
    refresh,
    draftsToClear,
    /** `reason` is 'import' or 'restore'. */
    open: async (backup, reason) => store.set(await compare({ backup, reason }, 'merge')),
    close: () => store.set(null),
    choose: (choices) => store.update({ choices }),
    setMode(mode) {
      const { local, backup } = store.get();
      store.update({ plan: planImport(local, backup.data, mode) });
    },

    async apply(snapshot) {
      const pending = store.get();
      const { backup, reason, plan, choices, seen } = pending;
      function work(tx, report) {
        if (seen !== version())
          throw new Refusal('Your data changed a moment ago. Check the list and try again.');
        return plan.mode === 'merge'
          ? merge(tx, { rows: takenRows(plan, choices), now: app.now() }, report)
          : replace(tx, { data: replacement(plan), drafts: backup.drafts }, report);
      }
      const title = reason === 'restore' ? 'Restoring' : 'Importing';
      await rewrite({ title, work, undo: { snapshot, reason }, cleared: draftsToClear(pending) });
    },

    /** Puts back the state in a safety snapshot. */
    undo: (backup) => rewrite({ title: 'Undoing', work: (tx, report) => replace(tx, backup, report) }),

    deleteAll: (snapshot) =>
      rewrite({ title: 'Deleting', work: deleteAll, undo: { snapshot, reason: 'delete' } }),
  };
}
