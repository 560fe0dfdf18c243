import { bossBlock } from '../../rules/boss';
import { fromBlock, fromCharacter, hpOfBlock } from '../../rules/combat/recruits';
import { inSeatOrder } from '../../rules/party';
import { setDeviceValue } from '../../rules/records/changes';
import { resolveEntry } from '../editions';
import { logAs } from '../errors';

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
 * Copies sources into recruits: a `partyId`, a `groupId`, `monsters` as [{ monsterId, qty, edition }], where
 * the edition is optional and the id may be a boss's, and `bosses` as [{ bossId, qty }]. `missing` lists the ids that the catalogue lacks.
 */
export async function recruit(app, { partyId, groupId, monsters = [], bosses = [] }, edition) {
  const { records, library } = app;
  const group = records.get('groups', groupId);
  const characters = partyId ? inSeatOrder(records.children('characters', partyId)) : [];
  const recruits = characters.map((character) => fromCharacter(app.newId(), character));
  const missing = [];

  async function addBoss(id, qty) {
    const [card] = await records.loadWhole('bosses', [id]);
    if (card) recruits.push(...copies(app, bossBlock(card, edition), qty, card));
  }

  for (const { bossId, qty } of [...bosses, ...(group?.bosses ?? [])]) await addBoss(bossId, qty);
  for (const { monsterId, qty, edition: pinned } of [...monsters, ...(group?.entries ?? [])]) {
    const row = resolveEntry(app, 'monster', monsterId, edition, pinned);
    if (row?.custom) await addBoss(row.id, qty);
    else if (row) recruits.push(...copies(app, await library.load('monster', row.id), qty));
    else missing.push(monsterId);
  }
  return { recruits, missing };
}

export function recentMonsterChanges({ records }, recruits) {
  const used = recruits
    .filter((each) => ['monster', 'boss'].includes(each.sourceType))
    .map((each) => each.sourceId);
  const ids = [...new Set([...used, ...(records.device(RECENT_MONSTERS) ?? [])])].slice(0, RECENT_KEPT);
  return used.length ? [setDeviceValue(RECENT_MONSTERS, ids)] : [];
}

/** Only a convenience: if the disk refuses this, the fight's own save says so. */
export const rememberMonsters = (app, recruits) =>
  void app.records.commit(() => recentMonsterChanges(app, recruits)).catch(logAs('remembering monsters'));

/** A boss's card as it was on joining or, for a fight from a backup that lacks it, as it is now. */
export async function cardOf({ records }, { card, sourceType, sourceId }) {
  if (card || sourceType !== 'boss') return card;
  return (await records.loadWhole('bosses', [sourceId]))[0];
}

/** The stat block that a combatant was copied from, or that of the form it has taken. Undefined if it has none. */
export async function blockOf(app, combatant, edition) {
  const source = combatant.form ?? combatant;
  if (source.sourceType === 'monster') return app.library.load('monster', source.sourceId);
  const card = await cardOf(app, source);
  return card ? bossBlock(card, card.editionOverride ?? edition) : undefined;
}

export const describeMissing = (ids) =>
  `Left out, because this app’s catalogue lacks them: ${ids.join(', ')}.`;
