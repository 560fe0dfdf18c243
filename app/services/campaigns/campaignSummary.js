import { ifPast, lastChange } from '../../rules/dates';
import { childKindsOf, HUB_KINDS, kindOfType } from '../../rules/kinds';
import { sortBy } from '../../rules/text';
import { weakMemo } from '../../rules/weakMemo';
import { editionFor } from '../editions';
import { removalStampId } from '../links';

const latestOf = (records, now) => records.reduce((latest, one) => Math.max(latest, lastChange(one, now)), 0);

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
  const now = app.now();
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
      Math.max(latestOf(inside, now), ...tallies.map((tally) => ifPast(tally?.latest ?? 0, now))) ||
      Date.parse(campaign.createdAt),
  };
}

/** Every campaign, the most recently changed first. */
export const campaignSummaries = (app) =>
  sortBy(
    app.records.all('campaigns').map((campaign) => summariseCampaign(app, campaign)),
    (summary) => -summary.changedAt,
  );
