import { HUB_KINDS } from '../rules/kinds';
import { patch, remove, save } from '../rules/records/changes';
import { newDraftIdOf } from '../rules/records/drafts';
import { removalStampId } from './links';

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
  HUB_KINDS.flatMap(({ collection }) => records.get('drafts', newDraftIdOf(collection, id)) ?? []);

/** The changes that delete a campaign with its notes, links and drafts. Its fights go on without it. */
export const campaignRemoval = (app, id) => [
  remove('campaigns', id),
  remove('device', removalStampId(id)),
  ...unfinishedIn(app, id).map((draft) => remove('drafts', draft.id)),
];

/** Resolves to the undo. */
export async function deleteCampaign(app, id) {
  await app.records.flush();
  return app.records.commit(() => campaignRemoval(app, id));
}
