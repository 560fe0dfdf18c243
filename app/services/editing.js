import { changedKeys, equal, pick } from '../rules/equal';
import { COLLECTIONS } from '../rules/kinds';
import { discard, remove, save } from '../rules/records/changes';
import { draftIdOf, newDraftIdOf, upgradeDraft } from '../rules/records/drafts';
import { holdBack, isAsNew, rebase, withValue } from '../rules/records/formValues';

// A form is `{ collection, toValues(app, target), validate(values, target), toChanges(app, parsed, target, tx) }`.
// `validate` returns `{ value }` or `{ errors }` by path. See `upgradeDraft` for `blankRows`, `rebase` for `appendable`.
// A form whose rows are typed in has `isBlankRow(row)`.
// A target is `{ id, campaignId, … }`.

/** Reads into memory what `toValues` needs. */
export function loadForForm({ records }, { collection }, { id, campaignId }) {
  const { loads } = COLLECTIONS[collection];
  return loads === 'byParent' ? records.load(collection, campaignId) : records.loadWhole(collection, [id]);
}

/** A draft of `values`, which were typed over `base`. It holds only the fields of `base` that differ. */
export const draftOf = (id, recordId, values, base) => ({
  id,
  recordId,
  values,
  base: base ? pick(base, changedKeys(values, base)) : null,
});

/** What a draft's editor shows: the typed values, with whatever has changed in the record since. */
export function valuesOfDraft(form, { values, base }, stored) {
  const upgraded = (fields) => upgradeDraft(fields, stored, form.blankRows);
  if (!base) return upgraded(values ?? {});
  return rebase(upgraded({ ...values, ...base }), upgraded(values), stored, form.appendable);
}

/**
 * As much of what was typed as can be stored, as `{ values, parsed }`: a field that is not valid keeps its stored
 * value. Undefined if even that is not valid, as for a new record with no name.
 */
function storablePart(app, form, typed, target) {
  const { value, errors } = form.validate(typed, target);
  if (value) return { values: typed, parsed: value };
  const values = holdBack(typed, form.toValues(app, target), Object.keys(errors));
  const parsed = form.validate(values, target).value;
  return parsed && { values, parsed };
}

/**
 * The `changes` that store typed values, and the part of them that the record will then hold (`accepted`).
 * The rest goes to a draft. A field that is `unfinished` (`{ path, was }`) stays as it was.
 */
export async function planForm(app, form, { values, unfinished }, target, tx) {
  const finished = unfinished ? withValue(values, unfinished.path, unfinished.was) : values;
  const part = storablePart(app, form, finished, target);
  const newDraftId = newDraftIdOf(form.collection, target.campaignId);
  if (!part && target.isNew) {
    const isBlank = isAsNew(values, form.toValues(app, target));
    const draft = draftOf(newDraftId, target.id, values);
    return { changes: [isBlank ? remove('drafts', newDraftId) : save('drafts', draft)] };
  }

  const id = draftIdOf(form.collection, target.id);
  const accepted = part?.values ?? form.toValues(app, target);
  const changes = [
    ...(part ? await form.toChanges(app, part.parsed, target, tx) : []),
    ...(target.isNew ? [remove('drafts', newDraftId)] : []),
    equal(accepted, values) ? remove('drafts', id) : save('drafts', draftOf(id, target.id, values, accepted)),
  ];
  return { changes, accepted };
}

export const discardDraft = ({ records }, id) => records.commit([discard('drafts', id)]);
