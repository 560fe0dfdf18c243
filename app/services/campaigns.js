import { patch, remove, save } from '../rules/records/changes';
import { LINKED, linkKey } from '../rules/records/collections';
import { newDraftIdOf } from '../rules/records/drafts';
import { fightsOf } from './campaignSummary';
import { removalStampId, unlinking } from './links';

/** Resolves to the new campaign's id. */
export async function createCampaign({ records, newId, now }, name) {
  const id = newId();
  await records.commit([save('campaigns', { id, name, createdAt: now() })]);
  return id;
}

export const renameCampaign = ({ records }, id, name) => records.commit([patch('campaigns', id, { name })]);

export const setCampaignEdition = ({ records }, id, editionOverride) =>
  records.commit([patch('campaigns', id, { editionOverride })]);

/** The drafts of new records that were begun in a campaign. */
export const unfinishedIn = ({ records }, id) =>
  ['notes', ...Object.values(LINKED)].flatMap(
    (collection) => records.get('drafts', newDraftIdOf(collection, id)) ?? [],
  );

/** Deletes a campaign with its notes, links and drafts. Its fights go on without it. Resolves to the undo. */
export async function deleteCampaign(app, id) {
  const { records } = app;
  await records.flush();

  return records.commit(() => [
    remove('campaigns', id),
    remove('device', removalStampId(id)),

    ...unfinishedIn(app, id).map((draft) => remove('drafts', draft.id)),
    ...fightsOf(app, id).map((fight) => patch('encounters', fight.id, { campaignId: null })),
  ]);
}

/** The ids under which an entity may be linked: a bundled item is one thing in both its editions. */
const idsOfEntity = ({ records, catalogue }, entityType, entityId) =>
  entityType === 'item' && !records.get('customItems', entityId)
    ? [entityId, catalogue.item(entityId)?.counterpartId].filter(Boolean)
    : [entityId];

export const findLink = (app, campaignId, entityType, entityId) =>
  idsOfEntity(app, entityType, entityId)
    .map((id) => app.records.get('links', linkKey({ campaignId, entityType, entityId: id })))
    .find(Boolean);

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
export const unlink = (app, link) => app.records.commit(unlinking(app, link));
