import { childKindsOf, kindOfType, targetsOf } from '../rules/kinds';
import { LIMITS } from '../rules/limits';
import { remove, save } from '../rules/records/changes';
import { draftIdOf } from '../rules/records/drafts';
import { Refusal } from '../rules/refusal';
import { byName, counted } from '../rules/text';
import { RECORD_TYPES } from './kinds';
import { campaignsUsing, linkOnCreate, linksTo, stampRemoval } from './links';

const COPY_MARK = / \(copy(?: \d+)?\)$/;

/** "Ogres (copy)", then "Ogres (copy 2)", shortened where the mark would not fit. */
function copyName(name, taken) {
  const letters = [...name.replace(COPY_MARK, '')];
  for (let number = 1; ; number += 1) {
    const mark = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const candidate = letters.slice(0, LIMITS.name - mark.length).join('') + mark;
    if (!taken.has(candidate)) return candidate;
  }
}

/** Copies a record with its children, linked to `campaignId` alone. Resolves to the copy. */
export async function duplicateRecord(app, type, id, campaignId) {
  const { records, newId, now } = app;
  const { collection, noun } = kindOfType(type);
  const copyId = newId();
  await records.flush();
  await records.loadIndex(collection);
  await records.commit(async (tx) => {
    const original = await tx.get(collection, id);
    if (!original) throw new Refusal(`That ${noun} has been deleted.`);
    const name = copyName(original.name, new Set(records.all(collection).map((record) => record.name)));
    const children = childKindsOf(collection).flatMap((child) =>
      records
        .children(child.collection, id)
        .map((row) => save(child.collection, { ...row, id: newId(), [child.parent.field]: copyId })),
    );
    return [
      save(collection, { ...original, id: copyId, name, ...(original.createdAt && { createdAt: now() }) }),
      ...children,
      ...linkOnCreate(app, { id: copyId, campaignId, isNew: true }, type),
    ];
  });
  return records.get(collection, copyId);
}

/** Deletes a record with its links. Fights keep their copies. Resolves to the undo. */
export async function deleteRecord(app, type, id) {
  await app.records.flush();
  return app.records.commit(() => [
    remove(kindOfType(type).collection, id),
    ...campaignsUsing(app, type, id).map((campaign) => stampRemoval(app, campaign.id)),
  ]);
}

/** The campaigns that link a record, and the groups that hold it, by name, and how many links have a remark. */
export function usesOf(app, type, id) {
  const { collection } = kindOfType(type);
  const holdsIt = (group) =>
    targetsOf('groups', group).some((target) => target.collection === collection && target.key === id);
  return {
    campaigns: byName(campaignsUsing(app, type, id)),
    remarks: linksTo(app.records, type, id).filter((link) => link.remark.trim()).length,
    groups: byName(app.records.all('groups').filter(holdsIt)),
  };
}

function describeUses(campaigns, campaignId) {
  const others = campaigns.filter((campaign) => campaign.id !== campaignId).length;
  if (campaignId) return others > 0 ? `also in ${counted(others, 'other')}` : '';
  return others > 0 ? `in ${counted(others, 'campaign')}` : 'not linked';
}

/** What a list says of a record, seen from a campaign or from none. Undefined once it is deleted. */
export function summariseRecord(app, type, id, campaignId) {
  const { collection, summary, inHub } = RECORD_TYPES[type];
  const record = app.records.find(collection, id);
  if (!record) return undefined;
  const uses = inHub && describeUses(campaignsUsing(app, type, id), campaignId);
  const drafted = Boolean(app.records.get('drafts', draftIdOf(collection, id)));
  return { name: record.name, uses, drafted, ...summary(app, record, campaignId) };
}
