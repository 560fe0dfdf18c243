import { bossBlock } from '../../rules/boss';
import { xpWhere } from '../../rules/boss/crBands';
import { lairFields } from '../../rules/combat/counters';
import { fromBlock, fromCharacter, hpOfBlock, lairAction } from '../../rules/combat/recruits';
import { takesLairTurn } from '../../rules/edition';
import { arrivesLater, givenName } from '../../rules/group';
import { withRecent } from '../../rules/lists';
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

/** The stat `block` for a line, with its `card` if it is a boss's. Undefined if this phone lacks it. */
async function creatureOf(app, { bossId, monsterId, edition: pinned }, edition) {
  const row = monsterId && resolveEntry(app, 'monster', monsterId, edition, pinned);
  if (row && !row.custom) return { block: await app.library.load('monster', row.id) };
  const [card] = await app.records.loadWhole('bosses', [bossId ?? monsterId]);
  return card && { card, block: bossBlock(card, edition) };
}

/** Recruits under the name, on the side and in the lair that their line gives them. */
function playing(recruits, line) {
  const part = { ...(givenName(line) && { name: givenName(line) }), ...(line.ally && { side: 'ally' }) };
  return recruits.map((each) => ({ ...each, ...part, ...(line.inLair && lairFields(each, true)) }));
}

const lineOfNpc = ({ name, monsterId, bossId, edition }) => ({ name, qty: 1, monsterId, bossId, edition });

function waveOf({ newId }, line, { block }) {
  const { bossId, monsterId = bossId, ...rest } = line;
  return { ...rest, id: newId(), monsterId, name: givenName(line) || block.name, xp: xpWhere(block, line) };
}

/**
 * Copies sources into recruits: a `partyId`, a `groupId`, an NPC's `pageId`, and `monsters` and `bosses` as a group's lines, where a
 * `monsterId` may be a boss's. The lines that arrive later become `waves`. `missing` lists the ids that the
 * catalogue lacks.
 */
export async function recruit(app, { partyId, groupId, pageId, monsters = [], bosses = [] }, edition) {
  const { records } = app;
  const group = records.get('groups', groupId);
  const characters = partyId ? inSeatOrder(records.children('characters', partyId)) : [];
  const recruits = characters.map((character) => fromCharacter(app.newId(), character));
  const [waves, missing] = [[], []];
  const ofGroup = (list) =>
    group?.[list].map((line) => ({ ...line, inLair: group.inLair && !line.ally })) ?? [];
  const npcs = pageId ? [lineOfNpc(records.get('pages', pageId))] : [];
  let hasLairActions = takesLairTurn(edition);

  for (const line of [...bosses, ...ofGroup('bosses'), ...monsters, ...ofGroup('entries'), ...npcs]) {
    const creature = await creatureOf(app, line, edition);
    if (!creature) missing.push(...(line.monsterId ? [line.monsterId] : []));
    else if (arrivesLater(line)) waves.push(waveOf(app, line, creature));
    else recruits.push(...playing(copies(app, creature.block, line.qty, creature.card), line));
    hasLairActions ||= creature?.block.sections.lair?.length > 0;
  }
  if (group?.inLair && hasLairActions) recruits.push(lairAction(app.newId()));
  return { recruits, waves, missing };
}

export function recentMonsterChanges({ records }, recruits) {
  const used = recruits
    .filter((each) => ['monster', 'boss'].includes(each.sourceType))
    .map((each) => each.sourceId);
  const ids = withRecent(records.device(RECENT_MONSTERS), used, RECENT_KEPT);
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
