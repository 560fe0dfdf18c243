import { childKindsOf, HUB_KINDS, kindOfType } from '../rules/kinds';
import { sortBy } from '../rules/text';
import { weakMemo } from '../rules/weakMemo';
import { editionFor } from './editions';
import { removalStampId } from './links';

export const timeOf = (record) => Date.parse(record?.updatedAt) || 0;

const latestOf = (records) => records.reduce((latest, record) => Math.max(latest, timeOf(record)), 0);

const byCampaign = weakMemo((fights) => {
  const groups = new Map(fights.map((fight) => [fight.campaignId, []]));
  for (const fight of fights) groups.get(fight.campaignId).push(fight);
  return groups;
});

export const fightsOf = ({ records }, campaignId) =>
  byCampaign(records.all('encounters')).get(campaignId) ?? [];

/** A campaign as the list shows it. It reads no note and no bundled content, so the first screen stays quick. */
export function summariseCampaign(app, campaign) {
  const { records } = app;
  const links = records.children('links', campaign.id);
  const fights = fightsOf(app, campaign.id);
  const tallies = HUB_KINDS.map(({ collection }) => records.tally(collection)?.get(campaign.id));
  const counts = Object.fromEntries(HUB_KINDS.map(({ type }, at) => [type, tallies[at]?.count ?? 0]));
  const inside = [campaign, records.get('device', removalStampId(campaign.id)), ...links, ...fights];
  for (const { entityType, entityId } of links) {
    counts[entityType] += 1;
    const { collection } = kindOfType(entityType);
    inside.push(records.find(collection, entityId));
    for (const child of childKindsOf(collection))
      inside.push(...records.children(child.collection, entityId));
  }
  return {
    id: campaign.id,
    name: campaign.name,
    edition: editionFor(app, campaign.id),
    counts,
    fights: fights.length,
    fighting: fights.some((fight) => fight.status === 'active'),
    changedAt:
      Math.max(latestOf(inside), ...tallies.map((tally) => tally?.latest ?? 0)) ||
      Date.parse(campaign.createdAt),
  };
}

/** Every campaign, the most recently changed first. */
export const campaignSummaries = (app) =>
  sortBy(
    app.records.all('campaigns').map((campaign) => summariseCampaign(app, campaign)),
    (summary) => -summary.changedAt,
  );
