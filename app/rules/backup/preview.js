import { showDate, showDateTime } from '../dates';
import { COLLECTIONS } from '../kinds';
import { NOTE_SECTIONS } from '../notes';
import { capitalised, counted, dotted, grouped } from '../text';
import { countOf, LISTS } from './format';
import { fightName, nameOf, quoted } from './labels';
import { rowId, targetIdOf } from './plan';

// The words of the confirmation screen.

const recordOf = (row) => row && (row.theirs ?? row.mine).record;

const listed = (parts) => [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');

/** `entryName(id)` names a bundled monster or item, if this app has it. */
export function rowTitle(row, { rows }, entryName) {
  const record = recordOf(row);
  if (row.collection === 'encounters') return fightName(record);
  if (row.collection === 'links') {
    return nameOf(recordOf(rows.get(targetIdOf(record)))) ?? entryName(record.entityId) ?? record.entityId;
  }
  return nameOf(record) ?? entryName(record.id) ?? record.id;
}

function contents(row) {
  const { members } = row.theirs ?? row.mine;
  const sizeOf = (name) =>
    name === 'combatants'
      ? members.length
      : row.children.filter(({ collection }) => collection === name).length;
  const parts = LISTS.toReversed().flatMap((name) => (sizeOf(name) ? countOf(name, sizeOf(name)) : []));
  return parts.length ? ` with ${listed(parts)}` : '';
}

function times({ mine, theirs }) {
  if (!mine?.time || !theirs?.time) return '';
  const instants = [mine, theirs].map(({ time }) => new Date(time).toISOString());
  const show = showDate(instants[0]) === showDate(instants[1]) ? showDateTime : showDate;
  return `yours ${show(instants[0])}, file’s ${show(instants[1])}`;
}

/** Two dates do not show which copy of a note was blanked. Its length does. */
function lengths({ collection, mine, theirs }) {
  if (collection !== 'notes' || !mine || !theirs) return '';
  const [yours, files] = [mine, theirs].map(
    ({ record }) => NOTE_SECTIONS.flatMap(({ key }) => record[key].match(/\S+/g) ?? []).length,
  );
  return yours === files ? '' : `yours has ${counted(yours, 'word')}, file’s ${grouped(files)}`;
}

export function rowDetail(row, { rows }) {
  const { noun, parent } = COLLECTIONS[row.collection];
  const record = recordOf(row);
  const owner = parent && !row.under && recordOf(rows.get(rowId(parent.collection, record[parent.field])));
  const oldName = row.mine && nameOf(row.mine.record);
  return dotted(
    `${capitalised(noun)}${owner ? ` in ${owner.name}` : ''}${contents(row)}`,
    oldName && oldName !== nameOf(record) && `yours is named ${quoted(oldName)}`,
    row.status !== 'same' && times(row),
    lengths(row),
  );
}

/** The top-level rows that the import acts on, and those that it leaves unless asked. */
export function sections({ mode, rows }) {
  const top = [...rows.values()].filter((row) => !row.under);
  const having = (...statuses) => statuses.flatMap((status) => top.filter((row) => row.status === status));
  return mode === 'merge'
    ? { changes: having('new', 'newer'), kept: having('older', 'same', 'absent') }
    : { changes: having('absent', 'older', 'newer', 'new'), kept: having('same') };
}

function tallied(rows, phrases, separator) {
  const parts = phrases.map(([statuses, one, many = one]) => {
    const count = rows.filter(({ status }) => statuses.includes(status)).length;
    return count > 0 && `${grouped(count)} ${count === 1 ? one : many}`;
  });
  return parts.filter(Boolean).join(separator);
}

export const describeChanges = (rows) =>
  tallied(
    rows,
    [
      [['absent'], 'to erase'],
      [['new'], 'to add'],
      [['newer', 'older'], 'to update'],
    ],
    ', ',
  ) || 'Nothing to change';

export const describeKept = (rows) =>
  tallied(
    rows,
    [
      [['older'], 'is newer on this phone', 'are newer on this phone'],
      [['same'], 'is the same', 'are the same'],
      [['absent'], 'is only on this phone', 'are only on this phone'],
    ],
    ' · ',
  );

const NAMED = 3;
const firstFew = (names) =>
  listed([
    ...names.slice(0, NAMED),
    ...(names.length > NAMED ? [`${grouped(names.length - NAMED)} more`] : []),
  ]);

const draftNames = (drafts) => firstFew(drafts.map(({ values }) => quoted(nameOf(values) ?? 'untitled')));

export const describeUnexported = (drafts) =>
  `${counted(drafts.length, 'unfinished draft is', 'unfinished drafts are')} left out of exports until complete: ${draftNames(drafts)}.`;

/** What else the user should know before they confirm, a sentence each. */
export function cautions({ rows, skipped }, { unknown, unknownLinks = [], drafts }) {
  const place = (link) => {
    const campaign = recordOf(rows.get(rowId('campaigns', link.campaignId)));
    return campaign
      ? `a missing ${link.entityType} in ${quoted(campaign.name)}`
      : 'one in a missing campaign';
  };

  const links = counted(skipped.length, 'link points at nothing and is', 'links point at nothing and are');
  const unknownTypes = [...new Set(unknownLinks.map((link) => quoted(link.entityType)))];
  return [
    skipped.length > 0 && `${links} skipped: ${firstFew(skipped.map(place))}.`,
    unknownLinks.length > 0 &&
      `${counted(unknownLinks.length, 'link is', 'links are')} skipped, as this version of the app can’t link ${firstFew(unknownTypes)}. Keep the file, and import it again after an update.`,
    unknown.length > 0 &&
      `This version of the app can’t store the file’s ${firstFew(unknown.map(quoted))}. Keep the file, and import it again after an update.`,
    drafts.length > 0 &&
      `${counted(drafts.length, 'unfinished draft')} will be cleared: ${draftNames(drafts)}.`,
  ].filter(Boolean);
}
