import { patch } from './changes';

// A draft holds a form's typed values while they are not valid. It replaces its record once they are.

export const draftIdOf = (collection, key) => `${collection}:${key}`;

/** Each campaign, and the Library, has at most one unfinished new record of a kind. */
export const newDraftIdOf = (collection, campaignId) => draftIdOf(collection, `new:${campaignId ?? ''}`);

/** Changes a record from outside its editor. Its draft changes too, or finishing that would take the change back. */
export function patchWithDraft(records, collection, key, fieldsFrom) {
  const draft = records.get('drafts', draftIdOf(collection, key));
  return [
    patch(collection, key, fieldsFrom(records.get(collection, key))),
    ...(draft
      ? [patch('drafts', draft.id, { values: { ...draft.values, ...fieldsFrom(draft.values) } })]
      : []),
  ];
}
