import { LIMITS } from './limits';
import { Refusal } from './refusal';
import { counted } from './text';

const ROSTER_LENGTH = 40;

function withOneMore(entries, isSame, fresh, name) {
  const found = entries.find(isSame);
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

export const headCount = (members) => members.reduce((total, member) => total + member.qty, 0);

export const totalXp = (members) => members.reduce((total, member) => total + member.xp * member.qty, 0);

/** One XP a creature. A placeholder cannot be run, so it does not count towards the crowd. */
export const creatureXps = (members) =>
  members.flatMap((member) => (member.missing ? [] : Array(member.qty).fill(member.xp)));

/** "4 Goblin Warrior, 1 Ogre", or a count where that would crowd out the rest of a row. */
export function describeRoster(members) {
  if (members.length === 0) return 'No monsters yet';
  const names = members.map((member) => `${member.qty} ${member.name}`);
  const others = headCount(members.slice(1));
  const shorter = [names.join(', '), others > 0 && `${names[0]} and ${others} more`];
  return shorter.find((text) => text.length <= ROSTER_LENGTH) ?? counted(headCount(members), 'creature');
}
