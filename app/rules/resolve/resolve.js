// The one engine. A use is `{ actorIds, action, cast, targets, then }`: who does what, with the spell that it casts,
// whom it is aimed at to begin with, and any commands that follow it. Nothing here changes a fight.
import { allSteps } from '../actions/action';
import { applyCommand } from '../combat/commands';
import { CONCENTRATING } from '../combat/conditions';
import { missingCounters, usesLeft, withEveryCounter } from '../combat/counters';
import { endingsBy } from '../combat/effects/rules';
import { findIn, isCharacter } from '../combat/fight';
import { diffFights } from '../combat/history';
import { sortBy } from '../text';
import { runLine } from './line';
import { hasAttack, planUse } from './plan';
import { damageStep } from './uses';

/** What the game master has said so far. The maps are by a switch's text, a swing's key, a line's key and so on. */
export const noDecisions = (targets = []) => ({
  targets,
  switches: {},
  picks: {},
  swings: {},
  saves: {},
  survivals: {},
  amounts: {},
});

/** The decisions that still stand when the dice are thrown again. Players' saves are not the app's dice. */
export function withoutRolls(decisions, { lines }) {
  const answered = lines.filter(({ key, target }) => decisions.saves[key] && isCharacter(target));
  const saves = Object.fromEntries(answered.map(({ key }) => [key, decisions.saves[key]]));
  const swings = Object.entries(decisions.swings).map(([key, { targetId, skipped, mode }]) => [
    key,
    { targetId, skipped, mode },
  ]);
  return { ...decisions, swings: Object.fromEntries(swings), saves, survivals: {}, amounts: {} };
}

const isFallen = (combatant) => combatant.hp === 0 && !combatant.noHp;

/** Swings at one target are dealt out in order. One whose target has just fallen moves on, or is held back. */
function aimOne(swing, { plan, targets, before, now, decisions, isOn }) {
  const { targetId, skipped } = decisions.swings[swing.key] ?? {};
  if (skipped) return { held: 'Skipped' };
  if (targets.includes(targetId)) return { ids: [targetId] };
  const singles = plan.swings.filter(({ aim }) => aim === 'one');
  const id =
    targets[Math.floor((singles.indexOf(swing) * Math.min(targets.length, singles.length)) / singles.length)];
  const justFell = (each) => isFallen(findIn(now, each)) && !isFallen(findIn(before, each));
  if (!id || !justFell(id) || isOn('Keep attacking the fallen', false)) return { ids: [id] };
  const standing = targets.find((each) => !isFallen(findIn(now, each)));
  return standing ? { ids: [standing] } : { held: `${findIn(now, id).name} is down` };
}

/** What follows from a routine's hits falls on the one whom it hit most. */
function aimAtStruck({ action }, { targets, hitsOn }) {
  const hits = (id) => hitsOn(id, action.steps[0].when?.hits?.of);
  return { ids: [sortBy(targets, (id) => -hits(id))[0]] };
}

function aimOf(swing, state) {
  if (swing.aim === 'struck') return aimAtStruck(swing, state);
  if (swing.aim === 'self') return { ids: [swing.actorId] };
  return swing.aim === 'one'
    ? aimOne(swing, state)
    : { ids: state.targets.length ? state.targets : [undefined] };
}

/** The first target takes all of a swing. Bystanders take only what splashes, and the actor's own gains come once. */
function stepsFor({ action: { steps }, splashes }, place) {
  if (place === 0) return steps;
  return splashes
    ? allSteps(steps).filter((step) => step.targets)
    : steps.map((step) => (step.self ? damageStep([]) : step));
}

function openingCommands({ spends, castsSpell, swings, concentration }, actors) {
  // A spell's attack still has the advantage of Invisibility, and then ends it.
  const reveals = castsSpell && !swings.some(({ action }) => hasAttack(action));
  const duration =
    concentration?.duration?.kind === 'rounds'
      ? { kind: 'rounds', rounds: concentration.duration.rounds }
      : null;
  const spell = concentration && {
    name: concentration.name,
    duration,
    endsWithTargets: !concentration.goesOn,
  };
  return actors.flatMap(({ id, effects }) => [
    ...(reveals ? endingsBy({ id, effects }, 'endsOnSpell') : []),
    ...spends.map((spend) => ({ type: 'spendCounter', id, ...spend })),
    ...(spell ? [{ type: 'startConcentration', id, ...spell }] : []),
  ]);
}

/** Counts the hits so far on a target, by the actions named `of`, or by any if that is empty. */
const hitsBy =
  (actorId, lines) =>
  (targetId, of = []) =>
    lines.filter(
      ({ swing, target, attack }) =>
        swing.actorId === actorId &&
        target?.id === targetId &&
        attack &&
        attack.outcome !== 'miss' &&
        (of.length === 0 || of.includes(swing.action.name)),
    ).length;

/** Nobody concentrates on a Hold Person that every target has resisted. */
const cameToNothing = ({ concentration }, lines) =>
  concentration?.goesOn === false && lines.length > 0 && lines.every(({ save }) => save?.saved);

/** The counters that have too little left for what the use spends. The game master may go ahead all the same. */
const lacking = ({ spends }, actor) =>
  spends
    .filter(({ name, count }) => actor.counters.some((each) => each.name === name && usesLeft(each) < count))
    .map(({ name }) => name);

/**
 * Works a use out, as `{ plan, lines, switches, lacks, after, command }`. `after` is the fight as the one `command`
 * would leave it. `creatureOf(combatant)` gives what its stat block says, and `dieFor` comes from createThrows.
 */
export function resolveUse(fight, use, decisions, { creatureOf, dieFor }) {
  const switches = new Map();
  function isOn(text, usual) {
    const on = decisions.switches[text] ?? usual;
    switches.set(text, on || Boolean(switches.get(text)));
    return on;
  }
  const stored = findIn(fight, use.actorIds[0]);
  const actor = withEveryCounter(stored, creatureOf(stored));
  const plan = planUse(use, { actor, creature: creatureOf(actor), decisions, isOn });
  const targets = decisions.targets.filter((id) => findIn(fight, id));
  const shared = { decisions, isOn, dieFor, creatureOf, edition: fight.encounter.edition };

  const lines = [];
  const commands = [];
  let now = fight;
  // Each line sees what the last left: a target knocked prone, or one that is down.
  function carryOut(more) {
    commands.push(...more);
    now = more.reduce((soFar, command) => applyCommand(soFar, command), now);
  }

  const counters = plan.spends.length > 0 ? missingCounters(stored, creatureOf(stored)) : [];
  if (counters.length > 0) carryOut([{ type: 'addCounters', id: actor.id, counters }]);
  carryOut(openingCommands(plan, use.actorIds.map((id) => findIn(fight, id)).filter(Boolean)));
  for (const swing of plan.swings) {
    const hitsOn = hitsBy(swing.actorId, lines);
    const { ids = [], held } = aimOf(swing, { plan, targets, before: fight, now, decisions, isOn, hitsOn });
    const striker = findIn(now, swing.actorId);
    const caught = ids.map((id) => findIn(now, id));
    if (held) lines.push({ key: swing.key, swing, actor: striker, held, amounts: [], notes: [] });
    ids.forEach((id, place) => {
      const target = findIn(now, id);
      const context = {
        ...shared,
        fight: now,
        hitsOn,
        caught,
        actor: striker,
        target,
        targetCreature: target && creatureOf(target),
      };
      const { line, commands: more } = runLine(context, swing, stepsFor(swing, place));
      carryOut(more);
      const says =
        line.attack ||
        line.save ||
        line.check ||
        line.survival ||
        line.amounts.length ||
        line.notes.length ||
        more.length;
      if (says) lines.push({ ...line, after: findIn(now, id) });
    });
  }
  if (cameToNothing(plan, lines))
    carryOut([{ type: 'removeCondition', ids: use.actorIds, condition: CONCENTRATING }]);
  carryOut(use.then ?? []);

  const isAimed = targets.length > 0 || plan.swings.every(({ aim }) => aim === 'self');
  return {
    plan,
    lines,
    switches: [...switches].map(([text, on]) => ({ text, on })),
    lacks: lacking(plan, actor),
    isAimed,
    after: now,
    command: {
      type: 'resolveAction',
      ids: use.actorIds,
      name: plan.action.name,
      commands: diffFights(fight, now) ? commands : [],
    },
  };
}
