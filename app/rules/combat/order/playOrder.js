// Turns go down the list. If the list changes in mid-round, so that this would cost someone a turn or give them two,
// the encounter's `roundOrders` keeps the order in which that round is really played.
import { equal } from '../../equal';
import { idsOf } from '../../lists';
import { withEncounter } from '../fight';
import { activeRow, holds, rowsOf } from '../mobs';

/** The rows in the order of their turns in a round. Anyone who joined after it comes first. */
export function turnsOf({ combatants, encounter }, round = encounter.round) {
  const kept = encounter.roundOrders.find((each) => each.round === round);
  if (!kept) return rowsOf(combatants);
  const places = new Map(kept.ids.map((id, at) => [id, at]));
  const place = ([{ id }]) => places.get(id) ?? -1;
  return [...rowsOf(combatants)].sort((a, b) => place(a) - place(b));
}

/** The place of someone's turn in this round, from 0. */
export const turnOf = (fight, id) => turnsOf(fight).findIndex(holds(id));

export const isStillToAct = (fight, id) => turnOf(fight, id) > turnOf(fight, fight.encounter.activeId);

/**
 * After a change to the list, those who have had this round's turn get no other, and the rest keep theirs.
 * A newcomer above all who are still to act waits for the next round, and one seated by hand acts next.
 */
export function keepTurns(before, after) {
  const { status, round, activeId, roundOrders } = before.encounter;
  const sameTurn = after.encounter.activeId === activeId && after.encounter.round === round;
  const isSameList = () =>
    before.combatants.length === after.combatants.length &&
    before.combatants.every(({ id }, at) => id === after.combatants[at].id);
  if (status !== 'active' || !activeId || !sameTurn || isSameList()) return after;

  const list = idsOf(after.combatants);
  const [known, present] = [new Set(idsOf(before.combatants)), new Set(list)];
  const acted = idsOf(turnsOf(before).slice(0, turnOf(before, activeId)).flat()).filter((id) =>
    present.has(id),
  );
  const firstToAct = list.findIndex((id) => known.has(id) && !acted.includes(id));
  const passed = [...list.slice(0, firstToAct).filter((id) => !known.has(id)), ...acted];
  const actNext = after.combatants.filter(({ id, moved }) => moved && !known.has(id));
  const reached = [...passed, ...idsOf([...activeRow(after), ...actNext])];
  const ids = [...reached, ...list.filter((id) => !reached.includes(id))];

  const followsList = equal(ids.slice(passed.length), list.slice(passed.length));
  const last = roundOrders.filter((each) => each.round === round - 1);
  return withEncounter(after, { roundOrders: followsList ? last : [...last, { round, ids }] });
}
