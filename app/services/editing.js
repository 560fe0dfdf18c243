import { remove, save } from '../rules/records/changes';

/** The changes that store a form's typed values: in its record if they are valid, and else in its `draft`. */
export async function formChanges(app, form, draft, target, tx) {
  const { value } = form.validate(draft.values, target);
  if (!value) return [save('drafts', draft)];
  return [...(await form.toChanges(app, value, target, tx)), remove('drafts', draft.id)];
}
