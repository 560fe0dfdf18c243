import { equal } from '../../rules/equal';
import { childKindsOf } from '../../rules/kinds';
import { rebase } from '../../rules/records/formValues';

/** Takes up changes made elsewhere, around whatever has been typed in this editor. */
export function takeUpChanges(app, form, state) {
  if (state.isGone() || !state.exists()) return;
  state.existed = true;
  const latest = form.toValues(app, state.target);
  if (equal(latest, state.stored)) return;
  const values = rebase(state.accepted, state.store.get().values, latest, form.appendable);
  Object.assign(state, { accepted: latest, stored: latest, unfinished: null });
  state.store.update(state.checked(values));
}

/** Keeps an editor up with the records, and returns the way to stop. `set(values)` shows values as if they were typed. */
export function followOutsideChanges(app, form, state, set) {
  const { records } = app;
  const { store, target } = state;

  /** Takes up a draft that was stored from elsewhere, such as Recently deleted. */
  function takeUpDraft() {
    const { values, restored } = state.open();
    if (equal(values, store.get().values)) return;
    store.update({ restored });
    set(values);
  }

  return records.subscribe(() => {
    // Its own writes are not taken up, since they would tidy the text under the cursor.
    if (state.isWriting) return;
    const writes = records.lastWrites();
    const hasChildren = childKindsOf(form.collection).some(({ collection }) => writes?.has(collection));
    if (hasChildren || writes?.get(form.collection)?.has(target.id)) takeUpChanges(app, form, state);
    if (writes?.get('drafts')?.get(state.draftId()) && !store.get().dirty) takeUpDraft();
  });
}
