import { planForm } from '../../services/editing';
import { logAs, reportError } from '../../services/errors';
import { createUnsavedWorkStore } from '../unsavedWorkStore';
import { takeUpChanges } from './outsideChanges';

const SAVE_WITHIN_MS = 400;

/**
 * An editor's writes, one after another. One that fails is kept in memory, and tried again through `reopen()`,
 * which resolves to the editor that has the record by then.
 */
export function createSaveQueue(app, form, state, reopen) {
  const { store, target } = state;
  const unsavedWork = app.singleton(createUnsavedWorkStore);
  let timer = null;
  let saving = Promise.resolve(true);

  function keepUnsaved(id, error) {
    const retry = async () => {
      const latest = await reopen();
      return latest ? latest.flush() : unsavedWork.delete(id);
    };
    unsavedWork.keep(state.asDraft(id), reportError(error, 'saving a form'), () =>
      retry().catch(logAs('saving a form again')),
    );
  }

  async function write({ finishing }) {
    if (!store.get().dirty && !(finishing && state.unfinished)) return true;
    const id = state.draftId();
    let values;
    let plan;
    try {
      await app.records.commit(async (tx) => {
        takeUpChanges(app, form, state);
        ({ values } = store.get());
        state.isWriting = true;
        if (state.isGone()) return [];
        const isDone = finishing && !store.get().errors[state.unfinished?.path];
        const typed = { values, unfinished: isDone ? null : state.unfinished };
        plan = await planForm(app, form, typed, { ...target, isNew: !state.exists() }, tx);
        return plan.changes;
      });
    } catch (error) {
      keepUnsaved(id, error);
      return false;
    } finally {
      state.isWriting = false;
    }
    if (plan?.accepted && state.exists())
      Object.assign(state, { existed: true, accepted: plan.accepted, stored: form.toValues(app, target) });
    if (plan) unsavedWork.delete(id);
    store.update({ dirty: store.get().values !== values });
    return true;
  }

  function save(options) {
    clearTimeout(timer);
    timer = null;
    saving = saving.then(() => write(options));
    return saving;
  }

  return {
    /** Saves now, with the field that is being typed in. Resolves to whether the disk took it. */
    flush: () => save({ finishing: true }),
    saveSoon() {
      timer ??= setTimeout(() => save({ finishing: false }), SAVE_WITHIN_MS);
    },
  };
}
