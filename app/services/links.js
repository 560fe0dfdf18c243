import { setDeviceValue, remove, save } from '../rules/records/changes';
import { LINKED, linkKey } from '../rules/records/collections';
import { patchWithDraft } from '../rules/records/drafts';

/** The change that links a new record to the campaign it was made in, if that is still there. */
export const linkOnCreate = ({ records }, { id, campaignId, isNew }, entityType) =>
  isNew && records.get('campaigns', campaignId)
    ? [save('links', { campaignId, entityType, entityId: id })]
    : [];

export const removalStampId = (campaignId) => `removedFrom:${campaignId}`;

/** What is removed leaves no `updatedAt` behind, so this change keeps the time for the campaign list. */
export const stampRemoval = ({ now }, campaignId) => setDeviceValue(removalStampId(campaignId), now());

export const unlinking = (app, link) => [remove('links', linkKey(link)), stampRemoval(app, link.campaignId)];

const linksTo = (records, entityType, entityId) =>
  records.all('links').filter((link) => link.entityType === entityType && link.entityId === entityId);

export const campaignsUsing = ({ records }, entityType, entityId) =>
  linksTo(records, entityType, entityId).map((link) => records.get('campaigns', link.campaignId));

/** Deletes a party, group, boss or custom item with its links. Fights keep their copies. Resolves to the undo. */
export async function deleteRecord(app, entityType, id) {
  const { records } = app;
  const collection = LINKED[entityType];
  const isIt = (entry) => entityType === 'boss' && entry.bossId === id;
  const withoutIt = ({ bosses }) => ({ bosses: bosses.filter((entry) => !isIt(entry)) });
  await records.flush();
  return records.commit(() => [
    remove(collection, id),

    ...linksTo(records, entityType, id).flatMap((link) => unlinking(app, link)),
    ...records
      .all('groups')
      .filter((group) => group.bosses.some(isIt))
      .flatMap((group) => patchWithDraft(records, 'groups', group.id, withoutIt)),
  ]);
}
