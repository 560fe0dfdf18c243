import { equal } from '../rules/equal';
import { remove } from '../rules/records/changes';
import { draftIdOf, newDraftIdOf, upgradeDraft } from '../rules/records/drafts';
import { formChanges } from '../services/editing';
import { reportError } from '../services/errors';
import { createStore } from './createStore';
import { createToastStore } from './toastStore';

const SAVE_WITHIN_MS = 400;

/** Typed work that the disk refused, by draft id. It waits here until its editor opens again. */
export const createStrandedWork = () => new Map();

const createOpenEditors = () => new Set();

/** The editor for a target. Screens in two tabs share one, so neither can write over the other's text. */
export function openEditor(app, form, target) {
  const found = [...app.singleton(createOpenEditors)].find((editor) => editor.serves(form, target));
  return found ?? createEditor(app, form, target);
}

/**
 * One open editor. What is typed is saved within half a second: to the record when it is valid, else to a draft.
 * `form` is `{ collection, toValues(app, target), validate(values, target), toChanges(app, parsed, target, tx) }`.
 * `validate` returns `{ value }` or `{ errors }`. For `blankRows`, see `upgradeDraft`.
 * `target` is `{ id, campaignId, … }`, with no id for a new record.
 */
export function createEditor(app, form, given) {
  const { records } = app;
  const stranded = app.singleton(createStrandedWork);
  const epoch = records.epoch();
  const newDraftId = newDraftIdOf(form.collection, given.campaignId);
  const keptUnder = (draftId) => stranded.get(draftId) ?? records.get('drafts', draftId);
  const target = { ...given, id: given.id ?? keptUnder(newDraftId)?.recordId ?? app.newId() };
  const exists = () => Boolean(records.get(form.collection, target.id));
  const draftId = () => (exists() ? draftIdOf(form.collection, target.id) : newDraftId);

  function fresh() {
    const kept = keptUnder(draftId());
    const values = upgradeDraft(kept?.values ?? {}, form.toValues(app, target), form.blankRows);
    const errors = form.validate(values, target).errors ?? {};
    return { values, errors, restored: Boolean(kept), dirty: stranded.has(draftId()), failure: null };
  }

  const store = createStore(fresh());
  let timer = null;
  let screens = 0;
  let detach = null;
  let ownWrite = false;
  let saving = Promise.resolve(true);
  let existed = exists();

  async function write() {
    const { values, dirty } = store.get();
    if (!dirty) return true;
    const id = draftId();
    const draft = { id, recordId: target.id, values };
    try {
      await records.commit((tx) => {
        ownWrite = true;
        if (records.epoch() !== epoch || (existed && !exists())) return [];
        return formChanges(app, form, draft, { ...target, isNew: !exists() }, tx);
      });
      existed ||= exists();
      stranded.delete(id);
      store.update({ dirty: store.get().values !== values, failure: null });
      return true;
    } catch (error) {
      ownWrite = false;
      stranded.set(id, { ...draft, values: store.get().values });
      const failure = reportError(error, 'saving a form');
      store.update({ failure });
      const text = `${failure} What you typed is back in its editor until the app closes.`;
      if (screens === 0) app.singleton(createToastStore).set({ text, tone: 'danger' });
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

  /** Takes up changes made elsewhere, unless something here is unsaved. */
  function refresh() {
    if (store.get().dirty || !(exists() || keptUnder(draftId()))) return;
    existed ||= exists();
    const next = fresh();
    if (!equal(next.values, store.get().values)) store.set(next);
  }

  /** Its own writes are not taken up, since they would tidy the text under the cursor. */
  function follow() {
    const writes = records.lastWrites();
    const touchesThis = writes?.get(form.collection)?.has(target.id) || writes?.get('drafts')?.has(draftId());
    if (touchesThis && !ownWrite) refresh();
    ownWrite = false;
  }

  function hold() {
    const editors = app.singleton(createOpenEditors).add(editor);
    const stops = [records.holdUnsaved(flush), records.subscribe(follow), () => editors.delete(editor)];
    ownWrite = false;
    return () => stops.forEach((stop) => stop());
  }

  const editor = {
    id: target.id,
    get: store.get,
    subscribe: store.subscribe,
    flush,
    refresh,

    serves(otherForm, { id, campaignId }) {
      if (otherForm !== form || records.epoch() !== epoch) return false;
      if (id) return id === target.id;
      return screens > 0 && !existed && newDraftIdOf(form.collection, campaignId) === newDraftId;
    },

    set(values) {
      store.update({
        values,
        errors: form.validate(values, target).errors ?? {},
        dirty: true,
        touched: true,
      });
      timer ??= setTimeout(flush, SAVE_WITHIN_MS);
    },

    /** Sets `change(values)`. An Undo can come after its screen has closed, and then changes the latest values. */
    update(change) {
      if (detach) return editor.set(change(store.get().values));
      if (records.epoch() !== epoch || (existed && !exists())) return undefined;
      const latest = openEditor(app, form, existed ? target : given);
      latest.set(change(latest.get().values));
      return latest.flush();
    },

    /** Saves even an untouched new form or draft. Resolves to whether the record now holds what is shown. */
    async finish() {
      const valid = Object.keys(store.get().errors).length === 0;
      if (valid && (!exists() || keptUnder(draftId()))) store.update({ dirty: true });
      return (await flush()) && valid && exists();
    },

    async discardDraft() {
      store.update({ dirty: false });
      await flush();
      await records.commit([remove('drafts', draftId())]);
      stranded.delete(draftId());
      store.set(fresh());
    },

    /** Holds the editor open for a screen. The function returned saves and lets go. */
    attach() {
      screens += 1;
      detach ??= hold();
      return async () => {
        screens -= 1;
        await flush();
        if (screens > 0) return;
        detach?.();
        detach = null;
      };
    },
  };
  return editor;
}
