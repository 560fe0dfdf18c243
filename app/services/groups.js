import { bossRow } from '../rules/boss';
import { xpWhere } from '../rules/boss/crBands';
import { rateEncounter } from '../rules/group/difficulty';
import { pick } from '../rules/equal';
import { creatureXps, givenName, totalXp, withBoss, withMonster } from '../rules/group';
import { candidatesIn, suggestFoes } from '../rules/group/suggest';
import { living } from '../rules/party';
import { save } from '../rules/records/changes';
import { patchWithDraft } from '../rules/records/drafts';
import { Refusal } from '../rules/refusal';
import { browseEntries } from './browse';
import { editionFor, monsterChoice, resolveEntry } from './editions';
import { linkOnCreate } from './links';

/** A line's creature under the name that the line gives it. Its usual one is `kind`. */
const playing = (creature, line, inLair) => ({
  ...creature,
  xp: xpWhere(creature, { inLair }),
  ...pick(line, ['qty', 'ally', 'round']),
  kind: creature.name,
  name: givenName(line) || creature.name,
});

const MEMBER_FIELDS = ['id', 'name', 'cr', 'xp', 'strongerInLair', 'edition'];

function monsterMember(app, { monsterId, edition: pinned }, edition) {
  const row = resolveEntry(app, 'monster', monsterId, edition, pinned);
  if (!row) return { id: monsterId, name: 'Unknown monster', xp: 0, missing: true };
  return pick(row, MEMBER_FIELDS);
}

function bossMember(app, { bossId }, campaignId) {
  const boss = app.records.find('bosses', bossId);
  if (!boss) return { id: bossId, name: 'Deleted boss', xp: 0, missing: true, deleted: true };
  return pick(bossRow(boss, editionFor(app, campaignId)), MEMBER_FIELDS);
}

/** A group as a campaign sees it: each monster's counterpart in that edition, the XP, and the difficulty for a party. */
export function assessGroup(app, group, { campaignId, partyId, inLair = group.inLair }) {
  const edition = editionFor(app, campaignId);
  const monsters = group.entries.map((entry) => playing(monsterMember(app, entry, edition), entry, inLair));
  const bosses = group.bosses.map((entry) => playing(bossMember(app, entry, campaignId), entry, inLair));
  const members = [...bosses, ...monsters];
  const xps = creatureXps(members);
  const levels = partyId ? living(app.records.children('characters', partyId)).map((row) => row.level) : [];
  return {
    edition,
    monsters,
    bosses,
    members,
    levels,
    xp: totalXp(members),
    runnable: members.some((member) => !member.missing),
    difficulty: xps.length > 0 ? rateEncounter({ xps, levels, edition }) : null,
  };
}

/** The list of a group, or of its form, that changes when one of the bestiary's rows is added, where `edition` is in force. */
export const withCreature = (app, group, row, edition) =>
  row.custom
    ? { bosses: withBoss(group.bosses, row) }
    : { entries: withMonster(group.entries, row, monsterChoice(app, row, edition)) };

/** The same for several of each: `lines` are `{ row, qty }`. */
export const withCreatures = (app, group, lines, edition) =>
  lines
    .flatMap(({ row, qty }) => Array(qty).fill(row))
    .reduce((soFar, row) => ({ ...soFar, ...withCreature(app, soFar, row, edition) }), group);

/** Foes that would bring an assessed group to `wanted.rating`, from its `habitat` and `type`, or null. */
export function suggestFor(app, { members, levels, edition }, wanted) {
  const rows = browseEntries(app, 'monster', edition).map(({ row }) => row);
  const present = members
    .filter((member) => !member.ally && !member.missing)
    .map(({ id, qty, xp }) => ({ row: { ...app.library.find('monster', id), xp }, qty }));
  const candidates = candidatesIn(rows, wanted);
  return suggestFoes({ candidates, present, levels, edition, rating: wanted.rating }, app.die);
}

function listedMonster({ library }, id) {
  const monster = library.find('monster', id);
  if (!monster) throw new Refusal('That monster is not in the bestiary.');
  return monster;
}

/** Adds one of a monster or boss, chosen in a campaign or outside any. Resolves to the undo. */
export async function addToGroup(app, groupId, monsterId, campaignId) {
  const { records } = app;
  await records.flush();
  return records.commit(() => {
    if (!records.get('groups', groupId)) throw new Refusal('That group has been deleted.');
    const monster = listedMonster(app, monsterId);
    return patchWithDraft(records, 'groups', groupId, (group) =>
      withCreature(app, group, monster, editionFor(app, campaignId)),
    );
  });
}

/** Makes a group of one monster, linked to the campaign if there is one. Resolves to its name as stored. */
export async function startGroup(app, { name, monsterId, campaignId }) {
  const target = { id: app.newId(), campaignId, isNew: true };
  const first = withCreature(
    app,
    { entries: [], bosses: [] },
    listedMonster(app, monsterId),
    editionFor(app, campaignId),
  );
  await app.records.commit([
    save('groups', { id: target.id, name, ...first }),
    ...linkOnCreate(app, target, 'group'),
  ]);
  return app.records.get('groups', target.id).name;
}
