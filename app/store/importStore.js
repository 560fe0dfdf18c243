import { draftsOver } from '../rules/backup/choices';
import { compareAgain, compareBackup, planFor } from '../services/backup/comparing';
import { applyImport, deleteAllData, undoRewrite } from '../services/backup/importing';
import { createStore } from './createStore';
import { createUnsavedWorkStore } from './unsavedWorkStore';
import { createProgressStore } from './progressStore';

/**
 * The backup that waits for the user's answer, or null: `{ backup, reason, local, plan, choices }`.
 * It also runs each step that rewrites the database. The caller takes the safety `snapshot` first.
 */
export function createImportStore(app) {
  const { records } = app;
  const store = createStore(null);
  const unsavedWork = app.singleton(createUnsavedWorkStore);
  const drafts = () => [...records.all('drafts'), ...unsavedWork.values()];

  /** Compares again if the data has changed since. Resolves to whether it had. */
  async function refresh() {
    await records.flush();
    const next = store.get() && (await compareAgain(app, store.get()));
    if (next && store.get()?.backup === next.backup) store.set(next);
    return Boolean(next);
  }

  async function rewrite(title, work, cleared = drafts()) {
    await app.singleton(createProgressStore).during(title, work);
    for (const { id } of cleared) unsavedWork.delete(id);
    store.set(null);
  }

  const draftsToClear = ({ plan, choices }) =>
    plan.mode === 'merge' ? draftsOver(plan, choices, drafts()) : drafts();

  return {
    get: store.get,
    subscribe: store.subscribe,
    refresh,
    draftsToClear,
    /** `reason` is 'import' or 'restore'. */
    open: async (backup, reason) => store.set(await compareBackup(app, { backup, reason }, 'merge')),
    close: () => store.set(null),
    choose: (choices) => store.update({ choices }),
    setMode: (mode) => store.update({ plan: planFor(app, store.get(), mode) }),

    apply(snapshot) {
      const pending = store.get();
      const title = pending.reason === 'restore' ? 'Restoring' : 'Importing';
      return rewrite(title, (report) => applyImport(app, pending, snapshot, report), draftsToClear(pending));
    },

    /** Puts back the state in a safety snapshot. */
    undo: (backup) => rewrite('Undoing', (report) => undoRewrite(app, backup, report)),

    deleteAll: (snapshot) => rewrite('Deleting', () => deleteAllData(app, snapshot)),
  };
}
