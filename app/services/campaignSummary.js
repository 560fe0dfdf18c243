import { SECTIONS } from '../rules/campaigns';
import { LINKED } from '../rules/records/collections';
import { sortBy } from '../rules/text';
import { editionFor } from './editions';
import { removalStampId } from './links';

export const timeOf = (record) => Date.parse(record?.updatedAt) || 0;

const latestOf = (records) => records.reduce((latest, record) => Math.max(latest, timeOf(record)), 0);

/** The fights by campaign, kept for as long as the list of fights is unchanged. */
const grouping = new WeakMap();

export function fightsOf({ records }, campaignId) {
  const all = records.all('encounters');
  if (!grouping.has(all)) {
    const byCampaign = new Map(all.map((fight) => [fight.campaignId, []]));
    for (const fight of all) byCampaign.get(fight.campaignId).push(fight);
    grouping.set(all, byCampaign);
  }
  return grouping.get(all).get(campaignId) ?? [];
}

/** A campaign as the list shows it. It reads no note and no bundled content, so the first screen stays quick. */
export function summariseCampaign(app, campaign) {
  const { records } = app;
  const links = records.children('links', campaign.id);
  const fights = fightsOf(app, campaign.id);
  const notes = records.noteTally().get(campaign.id);
  const counts = { ...Object.fromEntries(SECTIONS.map(({ type }) => [type, 0])), note: notes?.count ?? 0 };
  const inside = [campaign, records.get('device', removalStampId(campaign.id)), ...links, ...fights];
  for (const { entityType, entityId } of links) {
    counts[entityType] += 1;
    inside.push(records.get(LINKED[entityType], entityId));
    if (entityType === 'party') inside.push(...records.children('characters', entityId));
  }
  return {
    id: campaign.id,
    name: campaign.name,
    edition: editionFor(app, campaign.id),
    counts,
    fights: fights.length,
    fighting: fights.some((fight) => fight.status === 'active'),
    changedAt: Math.max(latestOf(inside), notes?.latest ?? 0) || Date.parse(campaign.createdAt),
  };
}

/** Every campaign, the most recently changed first. */
export const campaignSummaries = (app) =>
  sortBy(
    app.records.all('campaigns').map((campaign) => summariseCampaign(app, campaign)),
    (summary) => -summary.changedAt,
  );
