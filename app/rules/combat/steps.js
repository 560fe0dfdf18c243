import { keepLaterStates } from './characters/following';
import { applyCommand, describeCommand } from './commands';
import { renumber, withEncounter } from './fight';
import { applyDiff, diffFights, lastDone } from './history';

const UNDO_DEPTH = 500;

/** The open fight after a command, with a step that can undo it, or null if the command changes nothing. */
export function withCommand(openFight, command, die) {
  const { fight: before, steps } = openFight;
  const applied = applyCommand(before, command, die);
  if (!diffFights(before, applied)) return null;
  // A rest is kept with the party, so it gives no reason to keep a setup.
  const fight = ['refillHp', 'setStates'].includes(command.type)
    ? applied
    : withEncounter(applied, { disposable: false });
  const diff = diffFights(before, fight);
  const number = (lastDone(steps)?.number ?? 0) + 1;
  const { id: encounterId, round, status } = fight.encounter;
  const label = describeCommand(command, before, fight);
  const step = {
    id: `${encounterId}:${number}`,
    encounterId,
    number,
    type: command.type,
    label,
    diff,
  };
  const done = steps.filter((each) => !each.undone);
  return {
    ...openFight,
    fight,
    steps: [...done, { ...step, round: status === 'setup' ? 0 : round }].slice(-UNDO_DEPTH),
  };
}

const OTHER_SIDE = { before: 'after', after: 'before' };

const travel = (fight, diff, side) =>
  keepLaterStates(applyDiff(fight, diff, side), fight, applyDiff(fight, diff, OTHER_SIDE[side]));

/** The open fight with one step taken back ('before') or done again ('after'). */
export const withStepAt = (openFight, step, side) => ({
  ...openFight,
  fight: renumber(travel(openFight.fight, step.diff, side)),
  steps: openFight.steps.map((each) => (each === step ? { ...step, undone: side === 'before' } : each)),
});
