import { isObject } from '../../equal';
import { refuseIfRecordTooLong } from '../limits';
import { asInteger, asList, asObject, asText, lookUp, quoted } from '../values';

const TEXT_FIELDS = [
  'trait',
  'action',
  'bonus',
  'reaction',
  'legendary',
  'mythic',
  'spellcasting',
  'entries',
];
const LONGEST_CHAIN = 10;
const MOST_CHANGES = 100;
const LONGEST_REPLACEMENT = 200;

const nameOf = (entry) => asText(asObject(entry).name ?? entry);

const positionOf = (list, { replace }) =>
  asInteger(asObject(replace).index) ?? list.findIndex((entry) => nameOf(entry) === asText(replace));

const spliced = (list, at, removed, { items }) => [
  ...list.slice(0, at),
  ...asList(items),
  ...list.slice(at + removed),
];

const append = (list, change) => spliced(list, list.length, 0, change);

const replace = (list, change) =>
  positionOf(list, change) < 0 ? append(list, change) : spliced(list, positionOf(list, change), 1, change);

function replaceText(list, change) {
  // The pattern comes from a file, so it is matched as plain words: a regular expression could run for ever.
  const words = asText(change.replace).replace(/\\b/g, '');
  const replacement = asText(change.with);
  if (!/^[\w\s'’,-]+$/.test(words) || replacement.length > LONGEST_REPLACEMENT) return undefined;
  const pattern = new RegExp(words, asText(change.flags).includes('i') ? 'gi' : 'g');
  let size = 0;
  function inText(value) {
    if (Array.isArray(value)) return value.map(inText);
    if (typeof value === 'string') {
      size += value.length;
      return value.replace(pattern, () => (refuseIfRecordTooLong((size += replacement.length)), replacement));
    }
    if (!isObject(value)) return value;
    const changed = Object.entries(value).map(([key, each]) => [
      key,
      /entr|items/i.test(key) ? inText(each) : each,
    ]);
    return Object.fromEntries(changed);
  }
  return inText(list);
}

/** Each gives the changed list, or undefined if it can't make the change. */
const MODES = {
  appendArr: append,
  appendIfNotExistsArr: (list, change) => [...new Set(append(list, change))],
  prependArr: (list, change) => spliced(list, 0, 0, change),
  insertArr: (list, change) => spliced(list, asInteger(change.index) ?? 0, 0, change),
  replaceArr: replace,
  replaceOrAppendArr: replace,
  removeArr(list, { names, items }) {
    const removed = new Set(asList(names ?? items));
    return list.filter((entry) => !removed.has(nameOf(entry)));
  },
  replaceTxt: replaceText,
  remove: () => [],
};

function applyChanges(record, changes, doubts) {
  const steps = Object.entries(changes).flatMap(([field, listed]) =>
    asList(listed).map((each) => [field, each]),
  );
  steps.forEach(([field, change], at) => {
    const mode = asText(asObject(change).mode ?? change);
    const fields = field === '*' ? TEXT_FIELDS.filter((key) => record[key]) : [field];
    for (const key of fields) {
      const changed = at < MOST_CHANGES && lookUp(MODES, mode)?.(asList(record[key]), asObject(change));
      if (changed) record[key] = changed;
      else doubts.add(`Its change of kind ${quoted(mode)} to what it copies was not made.`);
    }
  });
}

/**
 * A record with its `_copy` filled in from the base that `find({ name, source })` gives:
 * `{ record, doubts }`, or `{ missing }` with the name of a base that is not in the file.
 */
export function resolveCopy(record, find, chain = 0) {
  if (!isObject(record._copy)) return { record, doubts: [] };
  const original = chain < LONGEST_CHAIN && find(record._copy);
  const base = original ? resolveCopy(original, find, chain + 1) : { missing: nameOf(record._copy) || '?' };
  if (base.missing) return base;
  const copy = Object.assign(Object.create(null), base.record, record);
  const doubts = new Set(base.doubts);
  applyChanges(copy, asObject(record._copy._mod), doubts);
  if (record._copy._templates || record._copy._trait)
    doubts.add('The template that it names was not applied.');
  return { record: copy, doubts: [...doubts] };
}
