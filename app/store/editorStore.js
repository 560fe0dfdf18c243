import { equal } from '../rules/equal';
import { remove, save } from '../rules/records/changes';
import { explain } from '../rules/refusal';
import { createStore } from './createStore';
import { createToastStore } from './toastStore';

const SAVE_WITHIN_MS = 400;

/** Typed work that the disk refused, by draft id. It waits here until its editor opens again. */
export const createStrandedWork = () => new Map();

/**
 * One open editor. What is typed is saved within half a second: to the record when it is valid, else to a draft.
 * `form` is `{ collection, toValues(app, target), validate(values, target), toChanges(app, parsed, target, tx) }`.
 * `validate` returns `{ value }` or `{ errors }`. `target` is `{ id, campaignId, … }`, with no id for a new record.
 */
export function createEditor(app, form, given) {
  const { records } = app;
  const stranded = app.shared(createStrandedWork);
  const epoch = records.epoch();
  const newDraftId = `${form.collection}:new:${given.campaignId ?? ''}`;
  const keptUnder = (draftId) => stranded.get(draftId) ?? records.get('drafts', draftId);
  const target = { ...given, id: given.id ?? keptUnder(newDraftId)?.recordId ?? app.newId() };
  const exists = () => Boolean(records.get(form.collection, target.id));
  const draftId = () => (exists() ? `${form.collection}:${target.id}` : newDraftId);

  function fresh() {
    const kept = keptUnder(draftId());
    const values = kept?.values ?? form.toValues(app, target);
    const errors = form.validate(values, target).errors ?? {};
    return { values, errors, restored: Boolean(kept), dirty: stranded.has(draftId()), failure: null };
  }

  const store = createStore(fresh());
  let timer = null;
  let open = true;
  let saving = Promise.resolve(true);
  let existed = exists();

  async function write() {
    const { values, dirty } = store.get();
    if (!dirty) return true;
    const id = draftId();
    const draft = { id, recordId: target.id, values };
    try {
      await records.commit(async (tx) => {
        if (records.epoch() !== epoch || (existed && !exists())) return [];
        const { value } = form.validate(values, target);
        if (!value) return [save('drafts', draft)];
        return [
          ...(await form.toChanges(app, value, { ...target, isNew: !exists() }, tx)),
          remove('drafts', id),
        ];
      });
      existed ||= exists();
      stranded.delete(id);
      store.update({ dirty: store.get().values !== values, failure: null });
      return true;
    } catch (error) {
      stranded.set(id, { ...draft, values: store.get().values });
      store.update({ failure: explain(error) });
      const text = `${explain(error)} What you typed is back in its editor until the app closes.`;
      if (!open) app.shared(createToastStore).set({ text, tone: 'danger' });
      return false;
    }
  }

  /** Saves now. Resolves to whether the disk took it. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    saving = saving.then(write);
    return saving;
  }

  return {
    id: target.id,
    get: store.get,
    subscribe: store.subscribe,
    exists,
    flush,

    set(values) {
      store.update({
        values,
        errors: form.validate(values, target).errors ?? {},
        dirty: true,
        touched: true,
      });
      timer ??= setTimeout(flush, SAVE_WITHIN_MS);
    },

    /** Saves even an untouched form. Resolves to whether the record now holds what is shown. */
    async finish() {
      const valid = Object.keys(store.get().errors).length === 0;
      if (valid) store.update({ dirty: true });
      return (await flush()) && valid;
    },

    /** Takes up changes made elsewhere, unless something here is unsaved. */
    refresh() {
      if (store.get().dirty || !exists() || keptUnder(draftId())) return;
      const next = fresh();
      if (!equal(next.values, store.get().values)) store.set(next);
    },

    async discardDraft() {
      store.update({ dirty: false });
      await flush();
      await records.commit([remove('drafts', draftId())]);
      stranded.delete(draftId());
      store.set(fresh());
    },

    /** Holds the editor open. The function returned saves and lets go. */
    attach() {
      open = true;
      const release = records.holdUnsaved(flush);
      return () => {
        open = false;
        flush().then(() => open || release());
      };
    },
  };
}
