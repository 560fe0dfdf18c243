import { targetsOf } from '../rules/kinds';
import { linkKey } from '../rules/kinds/link';
import { setDeviceValue, remove, save } from '../rules/records/changes';

export const linksOf = ({ records }, campaignId, entityType) =>
  records.children('links', campaignId).filter((link) => link.entityType === entityType);

/** The changes that link these to a campaign, each after what it has of their type. */
export function linking(app, campaignId, entityType, entityIds) {
  const last = linksOf(app, campaignId, entityType).reduce(
    (most, { order }) => Math.max(most, order ?? -1),
    -1,
  );
  return entityIds.map((entityId, at) =>
    save('links', { campaignId, entityType, entityId, order: last + 1 + at }),
  );
}

/** The change that links a new record to the campaign it was made in, if that is still there. */
export const linkOnCreate = (app, { id, campaignId, isNew }, entityType) =>
  isNew && app.records.get('campaigns', campaignId) ? linking(app, campaignId, entityType, [id]) : [];

export const removalStampId = (campaignId) => `removedFrom:${campaignId}`;

/** What is removed leaves no `updatedAt` behind, so this change keeps the time for the campaign list. */
export const stampRemoval = ({ now }, campaignId) => setDeviceValue(removalStampId(campaignId), now());

export const linksTo = (records, entityType, entityId) =>
  records.all('links').filter((link) => link.entityType === entityType && link.entityId === entityId);

export const campaignsUsing = ({ records }, entityType, entityId) =>
  linksTo(records, entityType, entityId).map((link) => records.get('campaigns', link.campaignId));

/** The id of the campaign that a record was opened from, else of the only one that links it. */
export function campaignOfRecord({ records }, entityType, entityId, openedFrom) {
  if (openedFrom) return openedFrom;
  const links = linksTo(records, entityType, entityId);
  return links.length === 1 ? links[0].campaignId : undefined;
}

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
      linking(
        app,
        campaignId,
        entityType,
        entityIds.filter((entityId) => !findLink(app, campaignId, entityType, entityId)),
      ),
    ),
  );

/** Removes the link alone. Resolves to the undo. */
export const unlink = (app, link) =>
  app.records.commit([remove('links', linkKey(link)), stampRemoval(app, link.campaignId)]);
