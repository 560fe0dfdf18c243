import { isCharacter } from '../rules/combat/fight';
import { lastDone } from '../rules/combat/history';
import { summaryText } from '../rules/combat/summary';
import { DAY, ms, nightOf } from '../rules/dates';
import { pairId } from '../rules/edition';
import { equal, pick } from '../rules/equal';
import { withGiven } from '../rules/items/holders';
import { LIMITS } from '../rules/limits';
import { withoutParagraph } from '../rules/notes';
import { inSeatOrder } from '../rules/party';
import { countedAs } from '../rules/plural';
import { patch, save } from '../rules/records/changes';
import { Refusal } from '../rules/refusal';
import { sortBy } from '../rules/text';
import { itemFinder, readLoot, unawarded, withoutGiveaway } from '../rules/wrapUp/loot';
import { advanced } from '../rules/wrapUp/rewards';
import { browseEntries } from './browse';
import { fightsOf } from './campaigns/campaignSummary';
import { editionFor } from './editions';
import { readFight } from './fights/storage';
import { nameForPlayers } from './items';
import { campaignOfRecord, findLink } from './links';
import { loadTonight, tonightChanges, tonightsNote } from './notes';
import { campaignParty } from './parties';

/** Older fights are wrapped up one by one, from their summaries. */
const RECENT_MS = 30 * DAY;
const UNCLAIMED = 'The party';

const endOf = (encounter) => encounter.endedAt ?? encounter.updatedAt ?? encounter.createdAt;

/** Changes whenever one of a campaign's fights ends or is reopened. */
export function endingsOf(app, campaignId) {
  const ends = fightsOf(app, campaignId).flatMap((fight) =>
    fight.status === 'ended' ? ms(endOf(fight)) : [],
  );
  return `${ends.length} ${Math.max(...ends)}`;
}

/** The fights of a campaign's last game night that have yet to be wrapped up, in the order that they ended. */
function unwrappedFights(app, campaignId) {
  const since = ms(app.now()) - RECENT_MS;
  const waiting = fightsOf(app, campaignId).filter(
    (fight) => fight.status === 'ended' && !fight.wrappedUp && ms(endOf(fight)) > since,
  );
  const inOrder = sortBy(waiting, (fight) => ms(endOf(fight)));
  const last = inOrder.at(-1);
  return inOrder.filter(
    (fight) => nightOf(endOf(fight)) === nightOf(endOf(last)) && fight.partyId === last.partyId,
  );
}

/** Adds what the note, which players read, is `told` of a thing. */
async function asTold(app, thing) {
  const whole = thing.item && (await app.library.load('item', thing.item.id));
  const name = whole && (await nameForPlayers(app, whole));
  if (!whole) return { ...thing, told: withoutGiveaway(thing.text) };
  // The loot may call it by its name in the other edition.
  return { ...thing, told: name === whole.name ? thing.text : countedAs(thing.qty, name) };
}

/** Reads lines of loot. A name is looked for among the campaign's items first, then the user's own, then the books. */
export async function lootIn(app, campaignId, text) {
  if (!text.trim()) return { gold: 0, things: [] };
  await app.library.loadList('item');
  const entries = browseEntries(app, 'item', editionFor(app, campaignId));
  const standing = ({ row, standing: usual }) => (findLink(app, campaignId, 'item', row.id) ? -1 : usual);
  const items = sortBy(entries, standing).flatMap(({ row, twin }) =>
    [row, ...(twin ? [twin] : [])].map(({ name }) => ({ id: pairId(row), name })),
  );
  const { gold, things } = readLoot(text, itemFinder(items));
  return { gold, things: await Promise.all(things.map((thing) => asTold(app, thing))) };
}

/** What a fight's groups hold, less what it gave before it was reopened. If that is `uncertain`, it is all there. */
async function lootOf(app, campaignId, { groupIds, awardedXp, awardedLoot }) {
  const groups = groupIds.flatMap((id) => app.records.get('groups', id) ?? []);
  const read = await Promise.all(groups.map((group) => lootIn(app, campaignId, group.loot)));
  const whole = {
    gold: groups.reduce((sum, group, at) => sum + (group.gold ?? 0) + read[at].gold, 0),
    things: read.flatMap(({ things }) => things),
  };
  // An earlier release kept no record of the loot that it handed out.
  return { ...unawarded(whole, awardedLoot), uncertain: awardedXp !== null && !awardedLoot };
}

async function readNight(app, campaignId, encounters) {
  const { records } = app;
  const read = await Promise.all(encounters.map(({ id }) => readFight(app, id)));
  const fights = read.map(({ openFight }) => openFight.fight);
  const last = encounters.at(-1);
  const party = records.get('parties', last?.partyId) ?? (campaignId && campaignParty(app, campaignId));
  const members = party ? inSeatOrder(records.children('characters', party.id)) : [];
  const guests = fights
    .flatMap((fight) => fight.combatants.filter(isCharacter))
    .flatMap(({ sourceId }) => records.get('characters', sourceId) ?? []);
  const loot = await Promise.all(encounters.map((encounter) => lootOf(app, campaignId, encounter)));
  if (campaignId) await records.load('notes', campaignId);
  return {
    campaignId,
    at: last ? endOf(last) : app.now(),
    fights,
    canReopen: lastDone(read.at(-1)?.openFight.steps ?? [])?.type === 'endCombat',
    party,
    characters: [...new Set([...members, ...guests])],
    loot,
  };
}

/** A campaign's last game night, as `rules/wrapUp/rewards.js` takes it. */
export async function nightOfCampaign(app, campaignId) {
  // A fight that has just ended may still be on its way to the disk.
  await app.records.flush();
  return readNight(app, campaignId, unwrappedFights(app, campaignId));
}

/** The same for one ended fight. It belongs to its own campaign, else to the only one that has its party. */
export async function nightOfFight(app, id) {
  const encounter = app.records.get('encounters', id);
  if (!encounter) throw new Refusal('This fight has been deleted.');
  return readNight(app, campaignOfRecord(app, 'party', encounter.partyId, encounter.campaignId), [encounter]);
}

function fightChange({ records }, summary, loot) {
  const {
    encounter: { id },
    name,
    xp,
  } = summary;
  const stored = records.get('encounters', id);
  if (stored?.status !== 'ended' || stored.wrappedUp)
    throw new Refusal(`${name} has since been wrapped up, reopened or deleted. Nothing was handed out.`);
  return patch('encounters', id, {
    wrappedUp: true,
    noted: summaryText(summary),
    awardedXp: Math.max(xp, stored.awardedXp ?? 0),
    awardedLoot: {
      gold: (stored.awardedLoot?.gold ?? 0) + loot.gold,
      things: [...(stored.awardedLoot?.things ?? []), ...loot.things],
    },
    endedAt: endOf(stored),
  });
}

/** Each item is linked to the campaign, and added to what its holders have. */
function holderChanges(app, campaignId, things) {
  const given = things.filter(({ item, taken }) => item && taken);
  return [...new Set(given.map(({ item }) => item.id))].map((itemId) => {
    const shares = given
      .filter(({ item }) => item.id === itemId)
      .flatMap(({ qty, shares: dealt }) => (dealt.length ? dealt : { name: UNCLAIMED, qty }));
    const { entityId = itemId, holder = '' } = findLink(app, campaignId, 'item', itemId) ?? {};
    return save('links', { campaignId, entityType: 'item', entityId, holder: withGiven(holder, shares) });
  });
}

/** Hands out the `rewards` of a `night` and adds them to its note, all or nothing. Resolves to the undo. */
export async function wrapUp(app, { campaignId, at, party }, rewards) {
  const { records } = app;
  await (campaignId ? loadTonight(app, campaignId) : records.flush());
  return records.commit(() => {
    const revised = rewards.summaries
      .filter(({ encounter }) => encounter.noted)
      .map((summary) => ({ from: summary.encounter.noted, to: summaryText(summary) }));
    const purse = records.get('parties', party?.id);
    const gold = rewards.gold > 0 && { gold: Math.min(LIMITS.gold, (purse?.gold ?? 0) + rewards.gold) };
    return [
      ...rewards.summaries.map((summary, place) => fightChange(app, summary, rewards.lootByFight[place])),
      ...rewards.sharers
        .flatMap(({ id }) => records.get('characters', id) ?? [])
        .map((character) => patch('characters', character.id, advanced(character, rewards))),
      ...(purse ? [patch('parties', purse.id, { milestones: rewards.milestones, ...gold })] : []),
      ...(campaignId
        ? [
            ...holderChanges(app, campaignId, rewards.things),
            ...tonightChanges(app, campaignId, rewards.text, { at, revised }),
          ]
        : []),
    ];
  });
}

/** The changes that undo a wrap-up now. If its note has been written in since, only its own `text` is taken out. */
export function unwrapping(app, { campaignId, at }, { undo, text }) {
  const note = campaignId && tonightsNote(app, campaignId, at);
  const isOvertaken = ({ collection, key, left }) =>
    collection === 'notes' && key === note?.id && !equal(pick(note, Object.keys(left)), left);
  return undo.map((change) =>
    isOvertaken(change) && note.keyEvents.includes(text)
      ? patch('notes', note.id, { keyEvents: withoutParagraph(note.keyEvents, text) })
      : change,
  );
}
