// How a record's two copies differ, in words. `source` is what the other copy is in: 'file' or 'snapshot'.
import { showDate, showDateTime } from '../dates';
import { fieldLabel } from '../records/labels';
import { equal } from '../equal';
import { COLLECTIONS } from '../kinds';
import { NOTE_SECTIONS } from '../notes';
import { WHOLE } from '../records/edits';
import { capitalised, counted, dotted, grouped } from '../text';
import { listed, quoted } from './labels';

export const partLabel = ({ row, part }) =>
  part === WHOLE ? 'The whole fight' : fieldLabel(row.collection, part);

function times({ mine, theirs }, source) {
  if (!mine.time || !theirs.time) return '';
  const instants = [mine, theirs].map(({ time }) => new Date(time).toISOString());
  const show = showDate(instants[0]) === showDate(instants[1]) ? showDateTime : showDate;
  return `yours ${show(instants[0])}, ${source}’s ${show(instants[1])}`;
}

const wordsIn = (text) => text.match(/\S+/g)?.length ?? 0;

/** Two dates do not show which copy of a note was blanked. Its length does. */
function lengths({ collection, mine, theirs }, source) {
  if (collection !== 'notes') return '';
  const [yours, others] = [mine, theirs].map(({ record }) =>
    NOTE_SECTIONS.reduce((sum, { key }) => sum + wordsIn(record[key]), 0),
  );
  return yours === others ? '' : `yours has ${counted(yours, 'word')}, ${source}’s ${grouped(others)}`;
}

export function describeDifference(row, mode, source) {
  if (!row.mine || !row.theirs || row.status === 'same') return '';
  const conflicts = row.fields.filter(({ conflict, part }) => conflict && part !== WHOLE);
  return dotted(
    mode === 'merge' && conflicts.length > 0 && `both changed ${listed(conflicts.map(partLabel))}`,
    times(row, source),
    row.status !== 'both' && lengths(row, source),
  );
}

const LEAD_IN = 20;

/** Two texts from just before where they part, since their beginnings are often alike. */
function excerpts(texts) {
  let shared = 0;
  while (shared < texts[0].length && texts[0][shared] === texts[1][shared]) shared += 1;
  const from = shared > 2 * LEAD_IN ? texts[0].lastIndexOf(' ', shared - LEAD_IN) + 1 : 0;
  return texts.map((text) => (from > 0 ? '…' : '') + text.slice(from).replace(/\s+/g, ' '));
}

function shown(value) {
  if (typeof value === 'string') return value.trim() ? quoted(value) : 'blank';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (!Array.isArray(value))
    return value && typeof value === 'object' ? Object.values(value).join(', ') : (value ?? 'blank');
  return counted(value.length, 'entry', 'entries');
}

/** What one side holds in a part that is more than a field. */
function groupValue({ collection }, part, { record, members }, other) {
  if (part === WHOLE) return `round ${record.round}, ${counted(members.length, 'combatant')}`;
  return COLLECTIONS[collection].mergesTogether[part]
    .filter((field) => !equal(record[field], other.record[field]) && !field.endsWith('At'))
    .map((field) => `${fieldLabel(collection, field)} ${shown(record[field])}`)
    .join(', ');
}

function bothValues({ row, part }) {
  const { collection, mine, theirs } = row;
  if (part === WHOLE || Object.hasOwn(COLLECTIONS[collection].mergesTogether ?? {}, part)) {
    return [groupValue(row, part, mine, theirs), groupValue(row, part, theirs, mine)];
  }
  const values = [mine.record[part], theirs.record[part]];
  return (values.every((value) => typeof value === 'string') ? excerpts(values) : values).map(shown);
}

/** One field on each side, a line each. */
export function fieldDetail(field, source) {
  const [yours, others] = bothValues(field).map((value) => (value === '' ? 'the same' : value));
  return `Yours: ${yours}\n${capitalised(source)}’s: ${others}`;
}
