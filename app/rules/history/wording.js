import { dayOf, showDate, showDateTime } from '../dates';
import { spaced } from '../records/labels';
import { counted, dotted } from '../text';

/** Values up to this long are quoted in a summary. */
const SHORT = 30;

export const isIdField = (field) => /(^i|I)ds?$/.test(field);

/** Any field's value as text, a list an entry a line. `nameOf(id)` names a record that it refers to. */
export function showValue(field, value, nameOf) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map((entry) => showValue(field, entry, nameOf)).join('\n');
  if (/Date$/.test(field) && /^\d{4}-\d\d-\d\d$/.test(value)) return showDate(value);
  if (typeof value !== 'object') return isIdField(field) ? nameOf(value) : String(value);
  const part = ([key, inner]) => {
    const text = key === 'id' ? '' : showValue(key, inner, nameOf);
    if (key === 'qty') return `×${text}`;
    return typeof inner === 'string' || !text ? text : `${spaced(key)} ${text}`;
  };
  return dotted(...Object.entries(value).map(part)).replace(' · ×', ' ×');
}

/** The pieces of `text` that `other` lacks, counting repeats. */
function missingFrom(other, text, piece) {
  const left = new Map();
  for (const one of other.match(piece) ?? []) left.set(one, (left.get(one) ?? 0) + 1);
  return (text.match(piece) ?? []).filter((one) => left.set(one, (left.get(one) ?? 0) - 1).get(one) < 0);
}

const isShort = (text) => text.length <= SHORT && !text.includes('\n');

/** One change in a few words, such as "Summary lost 21 words". `before` and `after` are text. */
export function describeChange({ label, before, after, isList }) {
  if (before && after && isShort(before) && isShort(after) && !isList)
    return `${label}: ${before} → ${after}`;
  const piece = isList ? /.+/g : /\S+/g;
  const amount = (pieces) => {
    if (!isList) return counted(pieces.length, 'word');
    return pieces.length === 1 && isShort(pieces[0]) ? pieces[0] : counted(pieces.length, 'line');
  };
  const [lost, gained] = [missingFrom(after, before, piece), missingFrom(before, after, piece)];
  const parts = [lost.length > 0 && `lost ${amount(lost)}`, gained.length > 0 && `gained ${amount(gained)}`];
  return `${label} ${parts.filter(Boolean).join(' and ') || 'changed'}`;
}

/** A label inside a sentence: "the summary", but "the NPCs". */
export const inSentence = (label) =>
  /^.[a-z]/.test(label) ? label[0].toLowerCase() + label.slice(1) : label;

/** One entry of History in a line: its changes, after the name of the row that they are to, if any. */
export function describeEntry({ rowName, changes, unused }) {
  const labels = changes.map(({ label }) => label).join(', ');
  const summary = changes.length > 2 ? `${labels} changed` : dotted(...changes.map((one) => one.summary));
  return dotted(rowName, unused ? `${labels}: a version that was not used` : summary);
}

/** What made a change, where it was not an edit. */
export const SOURCES = { import: 'by an import', restore: 'by a restore', undo: 'by an undo' };

export const showMoment = (at, now) =>
  dayOf(at) === dayOf(now) ? showDateTime(at).replace(/^[^,]+/, 'Today') : showDateTime(at);

/** What a question about deleting says last. */
export const RESTORABLE = 'You can restore it from Recently deleted, in Settings.';
