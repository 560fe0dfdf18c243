import { draftIdOf, newDraftIdOf } from '../../rules/records/drafts';
import { draftOf, valuesOfDraft } from '../../services/editing';
import { emptiedPaths } from '../../rules/records/formValues';
import { createStore } from '../createStore';
import { createUnsavedWorkStore } from '../unsavedWorkStore';

/** What the parts of one editor share: its `target`, the `store` that screens follow, and how the record stood. */
export function createEditorState(app, form, given) {
  const { records } = app;
  const unsavedWork = app.singleton(createUnsavedWorkStore);
  const epoch = records.epoch();
  const newDraftId = newDraftIdOf(form.collection, given.campaignId);
  const keptUnder = (draftId) => unsavedWork.draft(draftId) ?? records.get('drafts', draftId);
  const target = { ...given, id: given.id ?? keptUnder(newDraftId)?.recordId ?? app.newId() };
  const exists = () => Boolean(records.get(form.collection, target.id));

  const state = {
    target,
    newDraftId,
    /** The record as the form reads it, and as it was typed. They differ only in spelling: "38" and "+38". */
    stored: undefined,
    accepted: undefined,
    /** The one-line field that is being typed in, as `{ path, was }`. */
    unfinished: null,
    existed: exists(),
    /** The commit under way is this editor's own. */
    isWriting: false,

    exists,
    isRewritten: () => records.epoch() !== epoch,
    isDeleted: () => state.existed && !exists(),
    isGone: () => state.isRewritten() || state.isDeleted(),
    draftId: () => (exists() ? draftIdOf(form.collection, target.id) : newDraftId),
    asDraft: (id) => draftOf(id, target.id, state.store.get().values, state.existed && state.accepted),

    /** The values with their `errors`, and the paths of the required fields that were `emptied`. */
    checked(values) {
      const errors = form.validate(values, target).errors ?? {};
      return {
        values,
        errors,
        emptied: exists() ? emptiedPaths(values, state.stored, Object.keys(errors)) : [],
      };
    },

    /** Reads the record afresh, and gives what the editor opens with. */
    open() {
      const kept = keptUnder(state.draftId());
      state.accepted = state.stored = form.toValues(app, target);
      const values = kept ? valuesOfDraft(form, kept, state.stored) : state.stored;
      return { ...state.checked(values), restored: Boolean(kept), dirty: Boolean(kept) };
    },
  };
  state.store = createStore(state.open());
  return state;
}
