import { bossCr, bossXp } from '../rules/boss';
import { rateEncounter } from '../rules/difficulty';
import { pick } from '../rules/equal';
import { creatureXps, totalXp, withBoss, withMonster } from '../rules/group';
import { save } from '../rules/records/changes';
import { patchWithDraft } from '../rules/records/drafts';
import { Refusal } from '../rules/refusal';
import { editionFor, monsterChoice, resolveEntry } from './editions';
import { linkOnCreate } from './links';

function monsterMember(app, { monsterId, qty, edition: pinned }, edition) {
  const row = resolveEntry(app, 'monster', monsterId, edition, pinned);
  if (!row) return { id: monsterId, name: 'Unknown monster', qty, xp: 0, missing: true };
  return { ...pick(row, ['id', 'name', 'cr', 'xp', 'edition']), qty };
}

function bossMember(app, { bossId, qty }, campaignId) {
  const boss = app.records.find('bosses', bossId);
  if (!boss) return { id: bossId, name: 'Deleted boss', qty, xp: 0, missing: true, deleted: true };
  const edition = editionFor(app, campaignId, boss.editionOverride);
  return { id: bossId, name: boss.name, cr: bossCr(boss), xp: bossXp(boss), edition, qty };
}

/** A group as a campaign sees it: each monster's counterpart in that edition, the XP, and the difficulty for a party. */
export function assessGroup(app, group, { campaignId, partyId }) {
  const edition = editionFor(app, campaignId);
  const monsters = group.entries.map((entry) => monsterMember(app, entry, edition));
  const bosses = group.bosses.map((entry) => bossMember(app, entry, campaignId));
  const members = [...bosses, ...monsters];
  const xps = creatureXps(members);
  const levels = partyId ? app.records.children('characters', partyId).map((row) => row.level) : [];
  return {
    edition,
    monsters,
    bosses,
    members,
    xp: totalXp(members),
    runnable: xps.length > 0,
    difficulty: xps.length > 0 ? rateEncounter({ xps, levels, edition }) : null,
  };
}

/** The list of a group, or of its form, that changes when one of the bestiary's rows is added, where `edition` is in force. */
export const withCreature = (app, group, row, edition) =>
  row.custom
    ? { bosses: withBoss(group.bosses, row) }
    : { entries: withMonster(group.entries, row, monsterChoice(app, row, edition)) };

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
