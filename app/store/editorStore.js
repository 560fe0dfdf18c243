import { equal } from '../rules/equal';
import { newDraftIdOf } from '../rules/records/drafts';
import { dropsUnstoredRow, holdBack, valueAt, withValue } from '../rules/records/formValues';
import { discardDraft, loadForForm } from '../services/editing';
import { logAs } from '../services/errors';
import { keepDeletedDraft } from '../services/history/deleted';
import { createEditorState } from './editor/editorState';
import { followOutsideChanges } from './editor/outsideChanges';
import { createSaveQueue } from './editor/saveQueue';
import { createUnsavedWorkStore } from './unsavedWorkStore';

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
  const state = createEditorState(app, form, given);
  const { store, target, exists, draftId, checked } = state;
  const { flush, saveSoon } = createSaveQueue(app, form, state, reopen);
  let screens = 0;
  let detach = null;

  /** The editor that has this record now, since this one's screen may have closed. Undefined once it is deleted. */
  async function reopen() {
    if (detach && !state.isGone()) return editor;
    await loadForForm(app, form, target);
    return state.isDeleted() ? undefined : openEditor(app, form, state.existed ? target : given);
  }

  function show(values) {
    store.update({ ...checked(values), dirty: true, touched: true });
    saveSoon();
  }

  /** A required field that was left empty has no words to keep, so it takes its stored value. */
  function refillBlanks() {
    const { values, emptied } = checked(store.get().values);
    if (emptied.length > 0) show(holdBack(values, state.stored, emptied));
  }

  function hold() {
    const editors = app.singleton(createOpenEditors).add(editor);
    const stops = [
      app.records.holdUnsaved(flush),
      followOutsideChanges(app, form, state, editor.set),
      () => editors.delete(editor),
    ];
    return () => stops.forEach((stop) => stop());
  }

  const editor = {
    id: target.id,
    get: store.get,
    subscribe: store.subscribe,
    flush,

    serves(otherForm, { id, campaignId }) {
      if (otherForm !== form || state.isRewritten()) return false;
      if (id) return id === target.id;
      return screens > 0 && !state.existed && newDraftIdOf(form.collection, campaignId) === state.newDraftId;
    },

    set(values) {
      if (dropsUnstoredRow(store.get().values, values, state.accepted, form.isBlankRow)) {
        keepDeletedDraft(app, state.asDraft(draftId())).catch(logAs('keeping a deleted row'));
      }
      state.unfinished = null;
      show(values);
    },

    /** A keystroke in a name or number, which the record takes only once it is finished. */
    type(path, text) {
      const { values } = store.get();
      if (state.unfinished?.path !== path) state.unfinished = { path, was: valueAt(values, path) };
      show(withValue(values, path, text));
    },

    /** The cursor has left its field. */
    async finishField() {
      const field = state.unfinished;
      const saved = await flush();
      if (state.unfinished === field) state.unfinished = null;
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
      app.singleton(createUnsavedWorkStore).delete(draftId());
      store.set(state.open());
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
