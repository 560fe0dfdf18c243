import { changeOne } from './fight';

const changeCounter = (fight, { id, name }, usedOf) =>
  changeOne(fight, id, ({ counters }) => ({
    counters: counters.map((counter) =>
      counter.name === name ? { ...counter, used: usedOf(counter), tick: fight.encounter.tick } : counter,
    ),
  }));

/** Spends one use. With none left, it refills. */
export const spendCounter = (fight, command) =>
  changeCounter(fight, command, ({ used, max }) => (used < max ? used + 1 : 0));

/** A spent recharge gets one roll on each of its owner's later turns. */
export const awaitsRecharge = (counter, tick) =>
  counter.kind === 'recharge' && counter.used > 0 && counter.tick !== tick;

export const rollRecharge = (fight, command) =>
  changeCounter(fight, command, ({ used, rechargeOn }) => (command.face >= rechargeOn ? 0 : used));
