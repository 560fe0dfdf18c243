import { changeOne } from './fight';

export const usesLeft = ({ max, used }) => Math.max(0, max - used);

export const legendaryOf = (combatant) => combatant.counters.find(({ kind }) => kind === 'legendary');

/** The slots and daily uses in a stat block that a combatant lacks, as one stored by the first release does. */
export const missingCounters = (combatant, creature) =>
  (creature?.counters ?? [])
    .filter(({ kind }) => kind === 'slot' || kind === 'daily')
    .filter(({ name }) => !combatant.counters.some((each) => each.name === name))
    .map((counter) => ({ ...counter, used: 0, rechargeOn: null, tick: 0 }));

export const withEveryCounter = (combatant, creature) => ({
  ...combatant,
  counters: [...combatant.counters, ...missingCounters(combatant, creature)],
});

export const addCounters = (fight, { id, counters }) =>
  changeOne(fight, id, (combatant) => ({ counters: [...combatant.counters, ...counters] }));

const changeCounter = (fight, { id, name }, change) =>
  changeOne(fight, id, ({ counters }) => ({
    counters: counters.map((counter) => {
      const fields = counter.name === name && change(counter);
      return fields ? { ...counter, ...fields, tick: fight.encounter.tick } : counter;
    }),
  }));

/**
 * Spends `count` uses, or gives them back if that is negative. With none left, nothing happens.
 * `taken` names a legendary action that can be used only once before the uses refill.
 */
export const spendCounter = (fight, { count = 1, taken, ...command }) =>
  changeCounter(fight, command, (counter) => {
    const used = Math.max(0, Math.min(counter.max, counter.used + count));
    const earlier = counter.used > 0 ? (counter.taken ?? []) : [];
    const names = (taken || counter.taken) && { taken: [...earlier, ...(taken ? [taken] : [])] };
    return used !== counter.used && { used, ...names };
  });

/** A spent recharge gets one roll on each of its owner's later turns. */
export const awaitsRecharge = (counter, tick) =>
  counter.kind === 'recharge' && counter.used > 0 && counter.tick !== tick;

export const rollRecharge = (fight, command) =>
  changeCounter(fight, command, ({ used, rechargeOn }) => ({ used: command.face >= rechargeOn ? 0 : used }));

/** In its lair a creature has each counter's `lairMax`, and its `lairXp`. What it has spent stays spent. */
export function lairFields(combatant, inLair) {
  const moved = (counter) =>
    inLair
      ? { ...counter, max: counter.lairMax, usualMax: counter.max }
      : { ...counter, max: counter.usualMax ?? counter.max };
  const counters = combatant.counters.map((counter) => (counter.lairMax ? moved(counter) : counter));
  const xp = Math.max(0, combatant.xp + (inLair ? 1 : -1) * (combatant.lairXp ?? 0));
  return combatant.inLair === inLair ? null : { inLair, counters, xp };
}

export const setInLair = (fight, { id, inLair }) =>
  changeOne(fight, id, (combatant) => lairFields(combatant, inLair));

export const counterNamed = (combatant, name) => combatant.counters.find((counter) => counter.name === name);
