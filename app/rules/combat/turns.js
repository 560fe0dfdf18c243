// The turn moves one row at a time, past the defeated too, so a timer that hangs on them still ends.
// Whatever a move does to a combatant is kept as a mark with the move's tick, and Previous takes it back.
import { idsOf } from '../lists';
import { concentrationOf, isConcentration, isOrphaned, withEffects } from './effects';
import { askSaves, withdrawSaves } from './effects/saves';
import { changeEach, withEncounter } from './fight';
import { activeRow, standingIn } from './mobs';
import { turnOf, turnsOf } from './order/playOrder';

const MARKS_KEPT = 50;

const marked = (combatant, mark) => ({ ...combatant, marks: [...combatant.marks, mark].slice(-MARKS_KEPT) });

const withLegendaryUsed = (combatant, usedOf) => ({
  ...combatant,
  counters: combatant.counters.map((each) =>
    each.kind === 'legendary' ? { ...each, used: usedOf(each) } : each,
  ),
});

/** Ends the effects that run out at this edge of the turn, and those that hung on a concentration among them. */
function lapseEffects(fight, edge) {
  const { activeId, round, tick } = fight.encounter;
  const anchors = idsOf(activeRow(fight));
  const lapse = (combatant, effect) => {
    const at = combatant.effects.indexOf(effect);
    const left = combatant.effects.filter((each) => each !== effect);
    return marked(withEffects(combatant, left), {
      kind: 'lapse',
      tick,
      anchorId: activeId,
      edge,
      at,
      effect,
    });
  };
  const ending = (from, ends) =>
    changeEach(from, (each) =>
      each.effects.some(ends) ? each.effects.filter(ends).reduce(lapse, each) : null,
    );
  const timed = ending(
    fight,
    ({ timer }) => timer?.edge === edge && timer.round <= round && anchors.includes(timer.anchorId),
  );
  return ending(timed, (effect) => isOrphaned(timed, effect));
}

const changeActive = (fight, change) => changeEach(fight, change, idsOf(standingIn(activeRow(fight))));

const endTurn = (fight) =>
  changeActive(lapseEffects(fight, 'end'), (combatant) => askSaves(combatant, fight.encounter.round, 'end'));

export function startTurn(fight) {
  const { round, tick } = fight.encounter;
  const asked = changeActive(lapseEffects(fight, 'start'), (combatant) =>
    combatant.effects.some(({ save }) => save?.at === 'start') ? askSaves(combatant, round, 'start') : null,
  );
  return changeActive(asked, (combatant) => {
    const legendary = combatant.counters.find((counter) => counter.kind === 'legendary');
    if (!legendary || combatant.marks.some((mark) => mark.kind === 'refill' && mark.round === round))
      return null;
    return marked(
      withLegendaryUsed(combatant, () => 0),
      { kind: 'refill', tick, round, used: legendary.used },
    );
  });
}

function takeBack(combatant, { kind, used: refilled, effect, at }) {
  if (kind === 'refill')
    return withLegendaryUsed(combatant, ({ max, used }) => Math.min(max, used + refilled));
  const { effects } = combatant;
  const isReplaced =
    effects.some(({ id }) => id === effect.id) || (isConcentration(effect) && concentrationOf(combatant));
  return isReplaced
    ? combatant
    : withEffects(combatant, [...effects.slice(0, at), effect, ...effects.slice(at)]);
}

/** The turn that is `by` (1 or −1) from the one under way, with the round that it falls in. */
function beside(fight, by) {
  const { activeId, round } = fight.encounter;
  const row = turnsOf(fight)[turnOf(fight, activeId) + by];
  if (row) return { activeId: row[0].id, round };
  return { activeId: turnsOf(fight, round + by).at(by > 0 ? 0 : -1)[0].id, round: round + by };
}

export function stepForward(fight) {
  const ended = endTurn(withEncounter(fight, { tick: fight.encounter.tick + 1 }));
  return startTurn(withEncounter(ended, beside(fight, 1)));
}

/** If the order has changed since a mark was made, it waits until Previous reaches the turn that made it. */
function stepBack(fight) {
  const tick = fight.encounter.tick - 1;
  const left = changeActive(fight, (combatant) => withdrawSaves(combatant, fight.encounter.round, 'start'));
  const back = withEncounter(left, { ...beside(fight, -1), tick });
  const crossed = { start: idsOf(activeRow(fight)), end: idsOf(activeRow(back)) };
  const isLater = (mark) => mark.tick > tick;
  function rewind(combatant) {
    const isCrossed = (mark) =>
      isLater(mark) && crossed[mark.edge ?? 'start'].includes(mark.anchorId ?? combatant.id);
    const waiting = combatant.marks.filter((mark) => !isCrossed(mark));
    return {
      ...combatant.marks.filter(isCrossed).reduceRight(takeBack, combatant),
      marks: waiting.map((mark) => (isLater(mark) ? { ...mark, tick } : mark)),
    };
  }
  const rewound = changeEach(back, (each) => (each.marks.some(isLater) ? rewind(each) : null));
  return changeActive(rewound, (combatant) => withdrawSaves(combatant, back.encounter.round, 'end'));
}

const isStanding = (row) => row.some((member) => !member.defeated);

export const canGoOn = (fight) => fight.encounter.status === 'active' && isStanding(fight.combatants);

export const canGoBack = (fight) =>
  canGoOn(fight) &&
  (fight.encounter.round > 1 ||
    turnsOf(fight).slice(0, turnOf(fight, fight.encounter.activeId)).some(isStanding));

function stepToStanding(fight, step) {
  let moved = step(fight);
  while (!isStanding(activeRow(moved))) moved = step(moved);
  return moved;
}

export const nextTurn = (fight) => (canGoOn(fight) ? stepToStanding(fight, stepForward) : fight);

export const previousTurn = (fight) => (canGoBack(fight) ? stepToStanding(fight, stepBack) : fight);

/** The row that Next leads to. */
export function upNext(fight) {
  const { activeId, round } = fight.encounter;
  const later = turnsOf(fight).slice(turnOf(fight, activeId) + 1);
  return later.find(isStanding) ?? turnsOf(fight, round + 1).find(isStanding);
}
