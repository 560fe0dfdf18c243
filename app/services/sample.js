import { estimateCr } from '../rules/boss/challenge';
import { DAY, dayOf } from '../rules/dates';
import { kindOfType, LINKABLE_KINDS } from '../rules/kinds';
import { remove, save } from '../rules/records/changes';
import { isSample, SAMPLE_PREFIX } from '../rules/sample';
import { campaignRemoval } from './campaigns';
import { fightsOf } from './campaigns/campaignSummary';
import { usesOf } from './records';
import { BOSS, CAMPAIGN, CHARACTERS, GROUPS, ITEM, NOTES, PARTY, POTIONS } from './sample/story';

/** Stores the sample campaign, and resolves to its id. */
export async function addSample({ records, newId, now }) {
  const sampleId = () => SAMPLE_PREFIX + newId();
  const [campaignId, partyId, bossId, itemId] = Array.from({ length: 4 }, sampleId);
  const createdAt = now();
  const link = (entityType, entityId, fields) =>
    save('links', { campaignId, entityType, entityId, ...fields });

  function group({ withBoss, played, ...fields }, order) {
    const id = sampleId();
    const bosses = withBoss ? [{ bossId, qty: 1 }] : [];
    return [save('groups', { ...fields, id, bosses }), link('group', id, { order, played })];
  }

  function note({ daysAgo, ...fields }) {
    const written = new Date(Date.parse(createdAt) - daysAgo * DAY).toISOString();
    return save('notes', {
      ...fields,
      id: sampleId(),
      campaignId,
      sessionDate: dayOf(written),
      createdAt: written,
    });
  }

  await records.commit([
    save('campaigns', { ...CAMPAIGN, id: campaignId, createdAt }),
    save('parties', { ...PARTY, id: partyId, createdAt }),
    ...CHARACTERS.map((fields, order) => save('characters', { ...fields, id: sampleId(), partyId, order })),
    save('bosses', { ...BOSS, id: bossId, estimatedCr: estimateCr(BOSS).cr }),
    save('customItems', { ...ITEM, id: itemId }),
    link('party', partyId),
    link('boss', bossId),
    link('item', itemId, { remark: 'Gannet carries it. It is how the wreckers cross the flats.' }),
    link('item', POTIONS.entityId, POTIONS),
    ...GROUPS.flatMap(group),
    ...NOTES.map(note),
  ]);
  return campaignId;
}

/**
 * A plan that removes a sample campaign with its party, groups, boss, item and fights. Whatever the user made stays,
 * and so does a sample record that one of their own campaigns or groups uses.
 */
export async function planSampleRemoval(app, campaignId) {
  const { records } = app;
  await Promise.all(LINKABLE_KINDS.map(({ collection }) => records.loadIndex(collection)));

  function isUnused(type, id) {
    const { campaigns, groups } = usesOf(app, type, id);
    return (
      campaigns.every((campaign) => campaign.id === campaignId) &&
      groups.every((group) => isSample(group.id) && isUnused('group', group.id))
    );
  }

  return () => [
    ...fightsOf(app, campaignId).map(({ id }) => remove('encounters', id)),
    ...campaignRemoval(app, campaignId),
    ...LINKABLE_KINDS.flatMap(({ type, collection }) =>
      records
        .all(collection)
        .filter(({ id }) => isSample(id) && isUnused(type, id))
        .map(({ id }) => remove(collection, id)),
    ),
  ];
}

/** Whether anything in a sample campaign has changed since the one commit that stored it. Its notes must be loaded. */
export function isSampleChanged({ records }, campaignId) {
  const linked = records
    .children('links', campaignId)
    .filter(({ entityId }) => isSample(entityId))
    .flatMap(({ entityType, entityId }) => records.find(kindOfType(entityType).collection, entityId) ?? []);
  const parts = [
    records.get('campaigns', campaignId),
    ...linked,
    ...linked.flatMap(({ id }) => records.children('characters', id)),
    ...['links', 'notes', 'pages'].flatMap((collection) => records.children(collection, campaignId) ?? []),
  ];
  return new Set(parts.map(({ updatedAt }) => updatedAt)).size > 1;
}
