// How a record points at one in the collection `to`. `idsIn(record)` lists its targets.
// When a target is deleted, a `required` referrer goes with it, and any other takes the fields `without(record, id)`.

/** A field that becomes null, such as a fight's campaign. */
export const optionalReference = (to, field) => ({
  to,
  idsIn: (record) => (record[field] ? [record[field]] : []),
  without: () => ({ [field]: null }),
});

/** A field of a list's entries, such as a group's bosses. The entry leaves the list. */
export const listReference = (to, { list, field }) => ({
  to,
  idsIn: (record) => record[list]?.flatMap((entry) => entry[field] ?? []) ?? [],
  without: (record, id) => ({ [list]: record[list].filter((entry) => entry[field] !== id) }),
});

/** A record that means nothing without its target, such as a link. `idOf` is falsy where it points elsewhere. */
export const requiredReference = (to, idOf) => ({
  to,
  required: true,
  idsIn: (record) => (idOf(record) ? [idOf(record)] : []),
});
