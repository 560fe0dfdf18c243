import { LIMITS } from './limits';
import { sum } from './lists';
import { countedAs } from './plural';
import { Refusal } from './refusal';
import { counted, dotted } from './text';

const ROSTER_LENGTH = 40;

export const arrivesLater = ({ round }) => round > 1;

export const givenName = (line) => line.name?.trim() ?? '';

/** One more joins a line of plain foes, never one that has a name or a part of its own. */
const isPlain = (line) => !givenName(line) && !line.ally && !arrivesLater(line);

function withOneMore(entries, isSame, fresh, name) {
  const found = entries.find((entry) => isPlain(entry) && isSame(entry));
  if (!found) return [...entries, { ...fresh, qty: 1 }];
  if (found.qty >= LIMITS.quantity) throw new Refusal(`A group holds at most ${LIMITS.quantity} of ${name}.`);
  return entries.map((entry) => (entry === found ? { ...entry, qty: entry.qty + 1 } : entry));
}

/** A monster and its counterpart in the other edition share one line, unless the `choice` keeps to one edition. */
export function withMonster(entries, { id, counterpartId, name }, choice = { monsterId: id }) {
  const isSame = ({ monsterId, edition }) =>
    [id, counterpartId].includes(monsterId) && edition === choice.edition;
  return withOneMore(entries, isSame, choice, name);
}

export const withBoss = (bosses, { id, name }) =>
  withOneMore(bosses, ({ bossId }) => bossId === id, { bossId: id }, name);

export const withOneFewer = (lines, place) =>
  lines.flatMap((line, at) => (at !== place ? line : line.qty > 1 ? { ...line, qty: line.qty - 1 } : []));

export const headCount = (members) => members.reduce((total, member) => total + member.qty, 0);

/** One XP a foe. A placeholder cannot be run, so it does not count towards the crowd. */
export const creatureXps = (members) =>
  members.flatMap((member) => (member.missing || member.ally ? [] : Array(member.qty).fill(member.xp)));

export const totalXp = (members) => sum(creatureXps(members));

/** What a group holds beside its first round: "a wave in round 3 · in lair · loot". */
export function describeExtras({ entries, bosses, inLair, loot, gold }) {
  const lines = [...bosses, ...entries];
  const rounds = [...new Set(lines.filter(arrivesLater).map(({ round }) => round))];
  return dotted(
    rounds.length > 0 && (rounds.length === 1 ? `a wave in round ${rounds[0]}` : `${rounds.length} waves`),
    lines.some(({ ally }) => ally) && 'allies',
    inLair && 'in lair',
    (gold > 0 || loot.trim()) && 'loot',
  );
}

/** "4 Goblin Warriors, Ogre", or a count where that would crowd out the rest of a row. */
export function describeRoster(members) {
  if (members.length === 0) return 'No monsters yet';
  const names = members.map((member) => countedAs(member.qty, member.name));
  const others = headCount(members.slice(1));
  const shorter = [names.join(', '), others > 0 && `${names[0]} and ${others} more`];
  return shorter.find((text) => text.length <= ROSTER_LENGTH) ?? counted(headCount(members), 'creature');
}
