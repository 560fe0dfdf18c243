// The Dungeon Master's Guide's method: the best that a creature can do over three rounds, with every attack hitting.
import { allSteps } from '../actions/action';
import { averageOf } from '../dice';
import { sum } from '../lists';
import { readCreature } from '../statblock/creature';

const ROUNDS = 3;
const TARGETS_IN_AREA = 2;

const most = (numbers) => numbers.reduce((best, number) => Math.max(best, number), 0);

/** What always follows from a hit or a failed save. A step with a proviso is left out. */
const damageOfSteps = (steps) =>
  sum(
    steps
      .filter(({ when, self }) => !when && !self)
      .map(
        ({ parts = [], hit, fail }) =>
          sum(parts.map(({ dice }) => averageOf(dice))) + damageOfSteps(hit ?? fail ?? []),
      ),
  );

/** One use of an action. Inside a routine, an action that runs out counts for nothing. */
function damageOf(action, actions) {
  const { steps, times, targets, choices, routines } = action;
  const own = damageOfSteps(steps) * times * (targets.area ? TARGETS_IN_AREA : 1);
  const ofUse = ({ count, from }) =>
    count *
    most(
      actions
        .filter(({ name, counter }) => !counter && from.some((ref) => ref.action === name))
        .map((used) => damageOf(used, [])),
    );
  const ofRoutine = ({ uses }) => sum(uses.filter(({ when }) => !when).map(ofUse));
  return most([own, ...choices.map((choice) => damageOf(choice, [])), ...routines.map(ofRoutine)]);
}

/** One of these a round. Each that runs out is used once, if it beats the best that does not. */
function overRounds(options) {
  const usual = most(options.filter(({ counter }) => !counter).map(({ damage }) => damage));
  const limited = options.filter(({ counter }) => counter).map(({ damage }) => damage);
  return sum([...limited, ...Array(ROUNDS).fill(usual)].sort((a, b) => b - a).slice(0, ROUNDS));
}

/** A round's legendary uses, spent on the most damage for each. */
function legendaryDamage(options, uses) {
  let [left, total] = [uses, 0];
  for (const { damage, cost, oncePerRound } of [...options].sort(
    (a, b) => b.damage / b.cost - a.damage / a.cost,
  )) {
    const times = Math.min(Math.floor(left / cost), oncePerRound ? 1 : left);
    left -= times * cost;
    total += times * damage;
  }
  return total;
}

/** The figure that goes with the most damage, if a boss card can hold it. */
function figureOf(options, field, min, max) {
  const figures = [...options]
    .sort((a, b) => b.damage - a.damage)
    .flatMap(({ steps, choices }) => allSteps([...steps, ...choices.flatMap((choice) => choice.steps)]));
  const casts = options.map(({ spellcasting }) => spellcasting).filter(Boolean);
  return (
    [...figures, ...casts]
      .map((each) => each[field])
      .find((figure) => Number.isInteger(figure) && figure >= min && figure <= max) ?? null
  );
}

/** `{ dpr, attackBonus, saveDc }` as a stat block's actions give them. Its spells' damage is not counted. */
export function proposeOffence(block) {
  const { actions } = readCreature(block);
  const rated = actions.map((action) => ({ ...action, damage: damageOf(action, actions) }));
  const inSection = (name) => rated.filter(({ section }) => section === name);
  const turns = overRounds(inSection('actions')) + overRounds(inSection('bonusActions'));
  const legendary = legendaryDamage(
    inSection('legendary').filter(({ counter }) => !counter),
    block.legendaryUses,
  );
  return {
    dpr: Math.min(9999, Math.round(turns / ROUNDS + legendary)),
    attackBonus: figureOf(rated, 'toHit', -10, 30),
    saveDc: figureOf(rated, 'dc', 1, 40),
  };
}
