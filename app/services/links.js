import { targetsOf } from '../rules/kinds';
import { linkKey } from '../rules/kinds/link';
import { setDeviceValue, remove, save } from '../rules/records/changes';

/** The change that links a new record to the campaign it was made in, if that is still there. */
export const linkOnCreate = ({ records }, { id, campaignId, isNew }, entityType) =>
  isNew && records.get('campaigns', campaignId)
    ? [save('links', { campaignId, entityType, entityId: id })]
    : [];

export const removalStampId = (campaignId) => `removedFrom:${campaignId}`;

/** What is removed leaves no `updatedAt` behind, so this change keeps the time for the campaign list. */
export const stampRemoval = ({ now }, campaignId) => setDeviceValue(removalStampId(campaignId), now());

export const linksTo = (records, entityType, entityId) =>
  records.all('links').filter((link) => link.entityType === entityType && link.entityId === entityId);

export const campaignsUsing = ({ records }, entityType, entityId) =>
  linksTo(records, entityType, entityId).map((link) => records.get('campaigns', link.campaignId));

/** A bundled entry is one thing in both its editions, so it may be linked under its other id. */
function counterpartOf({ library }, entityType, entityId) {
  const [{ mustExist }] = targetsOf('links', { entityType, entityId });
  return mustExist ? undefined : library.find(entityType, entityId)?.counterpartId;
}

export function findLink(app, campaignId, entityType, entityId) {
  const linkTo = (id) => app.records.get('links', linkKey({ campaignId, entityType, entityId: id }));
  return linkTo(entityId) ?? linkTo(counterpartOf(app, entityType, entityId));
}

/** Links each entity to each campaign, unless it is linked already. Resolves to the undo. */
export const addLinks = (app, campaignIds, entityType, entityIds) =>
  app.records.commit(() =>
    campaignIds.flatMap((campaignId) =>
      entityIds
        .filter((entityId) => !findLink(app, campaignId, entityType, entityId))
        .map((entityId) => save('links', { campaignId, entityType, entityId })),
    ),
  );

/** Removes the link alone. Resolves to the undo. */
export const unlink = (app, link) =>
  app.records.commit([remove('links', linkKey(link)), stampRemoval(app, link.campaignId)]);
