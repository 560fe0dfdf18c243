// The turn moves one place at a time, past the defeated too, so a timer that hangs on them still ends.
// Whatever a move does to a combatant is kept as a mark with the move's tick, and Previous takes it back.
import { has, settleConcentration, without } from './conditions';
import { activeOf, changeEach, changeOne, placeOf, withEncounter } from './fight';

const MARKS_KEPT = 50;

const marked = (combatant, mark) => ({ ...combatant, marks: [...combatant.marks, mark].slice(-MARKS_KEPT) });

const hasMark = (combatant, kind, round) =>
  combatant.marks.some((mark) => mark.kind === kind && mark.round === round);

const inserted = (list, at, value) => [...list.slice(0, at), value, ...list.slice(at)];

const withLegendaryUsed = (combatant, usedOf) => ({
  ...combatant,
  counters: combatant.counters.map((each) =>
    each.kind === 'legendary' ? { ...each, used: usedOf(each) } : each,
  ),
});

function lapseTimers(fight, edge) {
  const { activeId, round, tick } = fight.encounter;
  const isDue = (timer) => timer.anchorId === activeId && timer.edge === edge && timer.round <= round;
  const lapse = (combatant, timer) => {
    const places = {
      at: Math.max(0, combatant.conditions.indexOf(timer.condition)),
      timerAt: combatant.timers.indexOf(timer),
    };
    const mark = { kind: 'lapse', tick, timer, ...places, level: combatant.exhaustion };
    return marked(
      { ...without(combatant, timer.condition), concentrationDcs: combatant.concentrationDcs },
      mark,
    );
  };
  return changeEach(fight, (each) =>
    each.timers.some(isDue) ? each.timers.filter(isDue).reduce(lapse, each) : null,
  );
}

function endTurn(fight) {
  const { activeId, round, tick } = fight.encounter;
  return changeOne(lapseTimers(fight, 'end'), activeId, (combatant) => {
    const conditions = combatant.timers
      .filter((timer) => timer.kind === 'save' && !combatant.savesDue.includes(timer.condition))
      .map((timer) => timer.condition);
    if (!conditions.length || combatant.defeated || hasMark(combatant, 'remind', round)) return null;
    const reminded = { ...combatant, savesDue: [...combatant.savesDue, ...conditions] };
    return marked(reminded, { kind: 'remind', tick, round, conditions });
  });
}

export function startTurn(fight) {
  const { activeId, round, tick } = fight.encounter;
  return changeOne(lapseTimers(fight, 'start'), activeId, (combatant) => {
    const legendary = combatant.counters.find((counter) => counter.kind === 'legendary');
    if (!legendary || combatant.defeated || hasMark(combatant, 'refill', round)) return null;
    return marked(
      withLegendaryUsed(combatant, () => 0),
      { kind: 'refill', tick, round, used: legendary.used },
    );
  });
}

function takeBack(combatant, mark) {
  if (mark.kind === 'refill')
    return withLegendaryUsed(combatant, ({ max, used }) => Math.min(max, used + mark.used));
  if (mark.kind === 'remind') {
    return { ...combatant, savesDue: combatant.savesDue.filter((name) => !mark.conditions.includes(name)) };
  }
  if (has(combatant, mark.timer.condition)) return combatant;
  return settleConcentration({
    ...combatant,
    conditions: inserted(combatant.conditions, mark.at, mark.timer.condition),
    timers: inserted(combatant.timers, mark.timerAt, mark.timer),
    exhaustion: combatant.exhaustion || mark.level,
  });
}

/** The place that is `by` (1 or −1) from the active one, with the round that it falls in. */
function beside(fight, by) {
  const { activeId, round } = fight.encounter;
  const count = fight.combatants.length;
  const to = placeOf(fight, activeId) + by;
  return { activeId: fight.combatants[(to + count) % count].id, round: round + Math.floor(to / count) };
}

export function stepForward(fight) {
  const ended = endTurn(withEncounter(fight, { tick: fight.encounter.tick + 1 }));
  return startTurn(withEncounter(ended, beside(fight, 1)));
}

/** Whose turn made a mark, and at which edge. */
const causeOf = (owner, mark) =>
  mark.timer ?? { anchorId: owner.id, edge: mark.kind === 'refill' ? 'start' : 'end' };

/** If the order has changed since a mark was made, it waits until Previous reaches the turn that made it. */
function stepBack(fight) {
  const tick = fight.encounter.tick - 1;
  const place = beside(fight, -1);
  const crossed = { start: fight.encounter.activeId, end: place.activeId };
  const isLater = (mark) => mark.tick > tick;
  function rewind(combatant) {
    const isCrossed = (mark) => {
      const { anchorId, edge } = causeOf(combatant, mark);
      return isLater(mark) && crossed[edge] === anchorId;
    };
    const waiting = combatant.marks.filter((mark) => !isCrossed(mark));
    return {
      ...combatant.marks.filter(isCrossed).reduceRight(takeBack, combatant),
      marks: waiting.map((mark) => (isLater(mark) ? { ...mark, tick } : mark)),
    };
  }
  const rewound = changeEach(fight, (each) => (each.marks.some(isLater) ? rewind(each) : null));
  return withEncounter(rewound, { ...place, tick });
}

const isStanding = (combatant) => !combatant.defeated;

export const canGoOn = (fight) => fight.encounter.status === 'active' && fight.combatants.some(isStanding);

export const canGoBack = (fight) =>
  canGoOn(fight) &&
  (fight.encounter.round > 1 ||
    fight.combatants.slice(0, placeOf(fight, fight.encounter.activeId)).some(isStanding));

function stepToStanding(fight, step) {
  let moved = step(fight);
  while (activeOf(moved).defeated) moved = step(moved);
  return moved;
}

export const nextTurn = (fight) => (canGoOn(fight) ? stepToStanding(fight, stepForward) : fight);

export const previousTurn = (fight) => (canGoBack(fight) ? stepToStanding(fight, stepBack) : fight);

/** Who Next leads to. */
export function upNext({ combatants, encounter }) {
  const after = combatants.findIndex((combatant) => combatant.id === encounter.activeId) + 1;
  return combatants.slice(after).find(isStanding) ?? combatants.find(isStanding);
}
