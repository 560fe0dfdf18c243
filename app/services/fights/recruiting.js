import { bossBlock } from '../../rules/boss';
import { fromBlock, fromCharacter, hpOfBlock } from '../../rules/combat/recruits';
import { inSeatOrder } from '../../rules/party';
import { setDeviceValue } from '../../rules/records/changes';
import { editionFor, resolveEntry } from '../editions';

export const RECENT_MONSTERS = 'recentMonsters';
const RECENT_KEPT = 8;

/** `qty` of one stat block, each with its own id and, if that is switched on, its own rolled HP. */
function copies(app, block, qty, card) {
  const first = fromBlock('first', block, card);
  const die = app.records.settings().rollHp ? app.die : null;
  return Array.from({ length: qty }, () => {
    const maxHp = hpOfBlock(block, die);
    return { ...first, id: app.newId(), hp: maxHp, maxHp };
  });
}

/**
 * Copies sources into recruits: a `partyId`, a `groupId`, `monsters` as [{ monsterId, qty }]
 * and `bosses` as [{ bossId, qty }]. `missing` lists the ids that the catalogue lacks.
 */
export async function recruit(app, { partyId, groupId, monsters = [], bosses = [] }, edition) {
  const { records, catalogue } = app;
  const group = records.get('groups', groupId);
  const characters = partyId ? inSeatOrder(records.children('characters', partyId)) : [];
  const recruits = characters.map((character) => fromCharacter(app.newId(), character));
  const missing = [];

  for (const { bossId, qty } of [...bosses, ...(group?.bosses ?? [])]) {
    const card = records.get('bosses', bossId);
    if (card) recruits.push(...copies(app, bossBlock(card, edition), qty, card));
  }
  for (const { monsterId, qty } of [...monsters, ...(group?.entries ?? [])]) {
    const row = resolveEntry(app, 'monster', monsterId, edition);
    if (row) recruits.push(...copies(app, await catalogue.loadMonster(row.id), qty));
    else missing.push(monsterId);
  }
  return { recruits, missing };
}

/** Reads a group's stat blocks before they are wanted. If that fails, Run tries again and says so. */
export const readAhead = (app, groupId, campaignId) =>
  recruit(app, { groupId }, editionFor(app, campaignId)).catch(() => {});

export function rememberMonsters({ records }, recruits) {
  const used = recruits.filter((each) => each.sourceType === 'monster').map((each) => each.sourceId);
  const ids = [...new Set([...used, ...(records.device(RECENT_MONSTERS) ?? [])])].slice(0, RECENT_KEPT);
  // Only a convenience: if the disk refuses this, the fight's own save says so.
  if (used.length) records.commit([setDeviceValue(RECENT_MONSTERS, ids)]).catch(() => {});
}

/** The stat block that a combatant was copied from, or undefined if it has none. */
export async function blockOf({ records, catalogue }, combatant, edition) {
  if (combatant.sourceType === 'monster') return catalogue.loadMonster(combatant.sourceId);
  const card =
    combatant.card ?? (combatant.sourceType === 'boss' && records.get('bosses', combatant.sourceId));
  return card ? bossBlock(card, card.editionOverride ?? edition) : undefined;
}

export const describeMissing = (ids) =>
  `Left out, because this app’s catalogue lacks them: ${ids.join(', ')}.`;
