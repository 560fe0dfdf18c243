import { equal } from '../rules/equal';
import { childKindsOf } from '../rules/kinds';
import { draftIdOf, newDraftIdOf } from '../rules/records/drafts';
import {
  dropsUnstoredRow,
  emptiedPaths,
  holdBack,
  rebase,
  valueAt,
  withValue,
} from '../rules/records/formValues';
import { discardDraft, draftOf, loadForForm, planForm, valuesOfDraft } from '../services/editing';
import { logAs, reportError } from '../services/errors';
import { keepDeletedDraft } from '../services/history/deleted';
import { createStore } from './createStore';
import { createUnsavedWorkStore } from './unsavedWorkStore';

const SAVE_WITHIN_MS = 400;

const createOpenEditors = () => new Set();

/** The editor for a target. Screens in two tabs share one, so neither can write over the other's text. */
export function openEditor(app, form, target) {
  const found = [...app.singleton(createOpenEditors)].find((editor) => editor.serves(form, target));
  return found ?? createEditor(app, form, target);
}

/**
 * One open editor, over a form (see `services/editing.js`). `given` has no id for a new record.
 * Within half a second, what is valid and finished is in the record, and the rest is in a draft.
 */
export function createEditor(app, form, given) {
  const { records } = app;
  const unsavedWork = app.singleton(createUnsavedWorkStore);
  const epoch = records.epoch();
  const newDraftId = newDraftIdOf(form.collection, given.campaignId);
  const keptUnder = (draftId) => unsavedWork.draft(draftId) ?? records.get('drafts', draftId);
  const target = { ...given, id: given.id ?? keptUnder(newDraftId)?.recordId ?? app.newId() };
  const exists = () => Boolean(records.get(form.collection, target.id));
  const draftId = () => (exists() ? draftIdOf(form.collection, target.id) : newDraftId);

  /** The record as the form reads it, and as it was typed. They differ only in spelling: "38" and "+38". */
  let stored;
  let accepted;
  /** The one-line field that is being typed in, as `{ path, was }`. */
  let unfinished = null;
  let existed = exists();
  let timer = null;
  let screens = 0;
  let detach = null;
  let ownWrite = false;
  let saving = Promise.resolve(true);

  const isGone = () => records.epoch() !== epoch || (existed && !exists());

  /** The values with their `errors`, and the paths of the required fields that were `emptied`. */
  function checked(values) {
    const errors = form.validate(values, target).errors ?? {};
    return { values, errors, emptied: exists() ? emptiedPaths(values, stored, Object.keys(errors)) : [] };
  }

  function opened() {
    const kept = keptUnder(draftId());
    accepted = stored = form.toValues(app, target);
    const values = kept ? valuesOfDraft(form, kept, stored) : stored;
    return { ...checked(values), restored: Boolean(kept), dirty: Boolean(kept) };
  }

  const store = createStore(opened());

  /** Takes up changes made elsewhere, around whatever has been typed here. */
  function refresh() {
    if (isGone() || !exists()) return;
    existed = true;
    const latest = form.toValues(app, target);
    if (equal(latest, stored)) return;
    const values = rebase(accepted, store.get().values, latest, form.appendable);
    accepted = stored = latest;
    unfinished = null;
    store.update(checked(values));
  }

  /** Takes up a draft that was stored from elsewhere, such as Recently deleted. */
  function takeUpDraft() {
    const { values, restored } = opened();
    if (equal(values, store.get().values)) return;
    store.update({ restored });
    editor.set(values);
  }

  /** Its own writes are not taken up, since they would tidy the text under the cursor. */
  function follow() {
    const writes = records.lastWrites();
    const hasChildren = childKindsOf(form.collection).some(({ collection }) => writes?.has(collection));
    if (ownWrite) return;
    if (hasChildren || writes?.get(form.collection)?.has(target.id)) refresh();
    if (writes?.get('drafts')?.get(draftId()) && !store.get().dirty) takeUpDraft();
  }

  /** The editor that has this record now, since this one's screen may have closed. Undefined once it is deleted. */
  async function reopen() {
    if (detach && !isGone()) return editor;
    await loadForForm(app, form, target);
    return existed && !exists() ? undefined : openEditor(app, form, existed ? target : given);
  }

  const asDraft = (id) => draftOf(id, target.id, store.get().values, existed && accepted);

  function keepUnsaved(id, error) {
    const save = async () => {
      const latest = await reopen();
      return latest ? latest.flush() : unsavedWork.delete(id);
    };
    unsavedWork.keep(asDraft(id), reportError(error, 'saving a form'), () =>
      save().catch(logAs('saving a form again')),
    );
  }

  async function write({ finishing }) {
    if (!store.get().dirty && !(finishing && unfinished)) return true;
    const id = draftId();
    let values;
    let plan;
    try {
      await records.commit(async (tx) => {
        refresh();
        ({ values } = store.get());
        ownWrite = true;
        if (isGone()) return [];
        const isDone = finishing && !store.get().errors[unfinished?.path];
        const typed = { values, unfinished: isDone ? null : unfinished };
        plan = await planForm(app, form, typed, { ...target, isNew: !exists() }, tx);
        return plan.changes;
      });
    } catch (error) {
      keepUnsaved(id, error);
      return false;
    } finally {
      ownWrite = false;
    }
    if (plan?.accepted && exists())
      [existed, accepted, stored] = [true, plan.accepted, form.toValues(app, target)];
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

  /** Saves now, with the field that is being typed in. Resolves to whether the disk took it. */
  const flush = () => save({ finishing: true });

  function show(values) {
    store.update({ ...checked(values), dirty: true, touched: true });
    timer ??= setTimeout(() => save({ finishing: false }), SAVE_WITHIN_MS);
  }

  /** A required field that was left empty has no words to keep, so it takes its stored value. */
  function refillBlanks() {
    const { values, emptied } = checked(store.get().values);
    if (emptied.length > 0) show(holdBack(values, stored, emptied));
  }

  function hold() {
    const editors = app.singleton(createOpenEditors).add(editor);
    const stops = [records.holdUnsaved(flush), records.subscribe(follow), () => editors.delete(editor)];
    return () => stops.forEach((stop) => stop());
  }

  const editor = {
    id: target.id,
    get: store.get,
    subscribe: store.subscribe,
    flush,

    serves(otherForm, { id, campaignId }) {
      if (otherForm !== form || records.epoch() !== epoch) return false;
      if (id) return id === target.id;
      return screens > 0 && !existed && newDraftIdOf(form.collection, campaignId) === newDraftId;
    },

    set(values) {
      if (dropsUnstoredRow(store.get().values, values, accepted, form.isBlankRow)) {
        keepDeletedDraft(app, asDraft(draftId())).catch(logAs('keeping a deleted row'));
      }
      unfinished = null;
      show(values);
    },

    /** A keystroke in a name or number, which the record takes only once it is finished. */
    type(path, text) {
      const { values } = store.get();
      if (unfinished?.path !== path) unfinished = { path, was: valueAt(values, path) };
      show(withValue(values, path, text));
    },

    /** The cursor has left its field. */
    async finishField() {
      const field = unfinished;
      const saved = await flush();
      if (unfinished === field) unfinished = null;
      return saved;
    },

    /** Saves even an untouched new form. Resolves to whether the record is there, with every valid field. */
    async finish() {
      if (!exists() && equal(store.get().errors, {})) store.update({ dirty: true });
      return (await flush()) && exists();
    },

    /** Drops what could not be stored. */
    async discardDraft() {
      await editor.finishField();
      await discardDraft(app, draftId());
      unsavedWork.delete(draftId());
      store.set(opened());
    },

    /** Holds the editor open for a screen. The function returned saves and lets go. */
    attach() {
      screens += 1;
      detach ??= hold();
      if (store.get().dirty) flush();
      return async () => {
        screens -= 1;
        await editor.finishField();
        if (screens > 0) return;
        refillBlanks();
        await flush();
        if (screens > 0) return;
        detach?.();
        detach = null;
      };
    },
  };
  return editor;
}
