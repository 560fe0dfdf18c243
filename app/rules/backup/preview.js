import { COLLECTIONS } from '../kinds';
import { capitalised, counted, dotted, grouped } from '../text';
import { describeDifference } from './comparison';
import { countOf, LISTS } from './format';
import { datedFightName, listed, nameOf, quoted } from './labels';
import { rowId, targetIdOf } from './plan';

// The words of the confirmation screen.

const recordOf = (row) => row && (row.theirs ?? row.mine).record;

/** `entryName(id)` names a bundled monster or item, if this app has it. */
export function rowTitle(row, { rows }, entryName) {
  const record = recordOf(row);
  if (row.collection === 'encounters') return datedFightName(record);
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

/** `source` is what the backup is called: 'file' or 'snapshot'. */
export function rowDetail(row, { mode, rows }, source) {
  const { noun, parent } = COLLECTIONS[row.collection];
  const record = recordOf(row);
  const owner = parent && !row.under && recordOf(rows.get(rowId(parent.collection, record[parent.field])));
  const oldName = row.mine && nameOf(row.mine.record);
  return dotted(
    `${capitalised(noun)}${owner ? ` in ${owner.name}` : ''}${contents(row)}`,
    oldName && oldName !== nameOf(record) && `yours is named ${quoted(oldName)}`,
    describeDifference(row, mode, source),
  );
}

/** The top-level rows that the import acts on, and those that it leaves unless asked. */
export function sections({ mode, rows }) {
  const top = [...rows.values()].filter((row) => !row.under);
  const having = (...statuses) => statuses.flatMap((status) => top.filter((row) => row.status === status));
  return mode === 'merge'
    ? { changes: having('both', 'new', 'newer'), kept: having('older', 'unused', 'same', 'absent') }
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
      [['new', 'unused'], 'to add'],
      [['both', 'newer', 'older'], 'to update'],
    ],
    ', ',
  ) || 'Nothing to change';

export const describeKept = (rows) =>
  tallied(
    rows,
    [
      [['older'], 'is newer on this phone', 'are newer on this phone'],
      [['unused'], 'unused fight setup', 'unused fight setups'],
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
  `Exports leave out what is incomplete in ${draftNames(drafts)}.`;

/** What else the user should know before they confirm, a sentence each. */
export function cautions({ mode, rows, skipped }, { campaign, unknown, unknownLinks = [], drafts }) {
  const place = (link) => {
    const owner = recordOf(rows.get(rowId('campaigns', link.campaignId)));
    return owner ? `a missing ${link.entityType} in ${quoted(owner.name)}` : 'one in a missing campaign';
  };

  const links = counted(skipped.length, 'link points at nothing and is', 'links point at nothing and are');
  const unknownTypes = [...new Set(unknownLinks.map((link) => quoted(link.entityType)))];
  const conflicts = [...rows.values()].filter(({ status }) => status === 'both').length;
  return [
    conflicts > 0 &&
      `${counted(conflicts, 'record was', 'records were')} changed on both sides. The newer edit stays unless you open the row and choose. The other goes to History, or your copy of a fight to Recently deleted.`,
    campaign !== undefined &&
      mode === 'replace' &&
      `This file holds only ${quoted(campaign)}. Choose Merge to keep your other campaigns.`,
    skipped.length > 0 && `${links} skipped: ${firstFew(skipped.map(place))}.`,
    unknownLinks.length > 0 &&
      `${counted(unknownLinks.length, 'link is', 'links are')} skipped, as this version of the app can’t link ${firstFew(unknownTypes)}. Keep the file, and import it again after an update.`,
    unknown.length > 0 &&
      `This version of the app can’t store the file’s ${firstFew(unknown.map(quoted))}. Keep the file, and import it again after an update.`,
    drafts.length > 0 &&
      `${counted(drafts.length, 'unfinished draft')} will be cleared: ${draftNames(drafts)}.`,
  ].filter(Boolean);
}
