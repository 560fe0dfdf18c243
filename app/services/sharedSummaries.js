import { describeBoss } from '../rules/boss';
import { describeRoster } from '../rules/group';
import { describeParty, isWounded } from '../rules/party';
import { LINKED } from '../rules/records/collections';
import { draftIdOf } from '../rules/records/drafts';
import { capitalised, counted, dotted, grouped } from '../rules/text';
import { editionFor } from './editions';
import { assessGroup } from './groups';
import { campaignsUsing } from './links';
import { campaignParty } from './parties';

const SUMMARIES = {
  party({ records }, party) {
    const characters = records.children('characters', party.id);
    return { facts: describeParty(characters), wounded: characters.some(isWounded) };
  },

  group(app, group, campaignId) {
    const partyId = campaignId && campaignParty(app, campaignId)?.id;
    const { members, xp, difficulty, runnable } = assessGroup(app, group, { campaignId, partyId });
    const facts = dotted(describeRoster(members), runnable && `${grouped(xp)}\u00a0XP`);
    return { facts, rating: difficulty?.rating, runnable };
  },

  boss(app, boss, campaignId) {
    // A campaign shows its own edition once, so there only an override is worth a word.
    const edition = campaignId ? boss.editionOverride : editionFor(app, campaignId, boss.editionOverride);
    return { facts: dotted(describeBoss(boss), edition), runnable: true };
  },

  item: (_, item) => ({ facts: dotted(capitalised(item.rarity), item.type) }),
};

function describeUses(campaigns, campaignId) {
  const others = campaigns.filter((campaign) => campaign.id !== campaignId).length;
  if (campaignId) return others > 0 ? `also in ${counted(others, 'other')}` : '';
  return others > 0 ? `in ${counted(others, 'campaign')}` : 'not linked';
}

/** What a list says of a shared record, seen from a campaign or from none. Undefined once it is deleted. */
export function summarise(app, type, id, campaignId) {
  const record = app.records.get(LINKED[type], id);
  if (!record) return undefined;
  const uses = describeUses(campaignsUsing(app, type, id), campaignId);
  const drafted = Boolean(app.records.get('drafts', draftIdOf(LINKED[type], id)));
  return { name: record.name, uses, drafted, ...SUMMARIES[type](app, record, campaignId) };
}
