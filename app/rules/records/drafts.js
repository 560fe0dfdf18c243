import { isObject } from '../equal';
import { patch } from './changes';

// A draft holds a form's typed `values` while its record cannot take them all, and the `base` that they were typed over.

export const draftIdOf = (collection, key) => `${collection}:${key}`;

/** Each campaign, and the Library, has at most one unfinished new record of a kind. */
export const newDraftIdOf = (collection, campaignId) => draftIdOf(collection, `new:${campaignId ?? ''}`);

export const isNewDraft = ({ id }) => /^\w+:new:/.test(id);

/**
 * Changes a record from outside its editor. A draft stored by release 1.0 has no `base` to tell such a change
 * from typing, so it changes too.
 */
export function patchWithDraft(records, collection, key, fieldsFrom) {
  const draft = records.get('drafts', draftIdOf(collection, key));
  return [
    patch(collection, key, fieldsFrom(records.get(collection, key))),
    ...(draft && !draft.base
      ? [patch('drafts', draft.id, { values: { ...draft.values, ...fieldsFrom(draft.values) } })]
      : []),
  ];
}

/**
 * A draft's values, with the fields that its form has gained since, taken from the form's `fresh` values.
 * A row of a list takes them from the stored row with its id, or else from `blankRows[list]`.
 */
export function upgradeDraft(values, fresh, blankRows = {}) {
  const upgraded = { ...fresh, ...values };
  for (const [key, value] of Object.entries(values)) {
    if (isObject(value) && isObject(fresh[key])) upgraded[key] = upgradeDraft(value, fresh[key]);
    if (!blankRows[key]) continue;
    const storedRow = ({ id }) => id && fresh[key].find((row) => row.id === id);
    upgraded[key] = value.map((row) => ({ ...(storedRow(row) || blankRows[key]), ...row }));
  }
  return upgraded;
}
