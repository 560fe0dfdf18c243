// The d20s of one line: its attack, its save or its check. `run` is the line being worked out; see line.js.
import { usesLeft } from '../combat/counters';
import { armourClass } from '../combat/effects/rules';
import { isCharacter } from '../combat/fight';
import {
  attackCircumstances,
  checkCircumstances,
  rollTest,
  saveCircumstances,
  spentByAttack,
} from './circumstances';

const CRIT_TABLES = { 20: 'martialCrit', 1: 'martialFumble' };
const MOMENTUM = 'arcaneMomentum';

/** `circumstances` with the sheet's own two switches, which stand for whatever the app cannot see. */
function withSwitches(run, circumstances) {
  const chosen = (name) => (run.isOn(name, false) ? ['you chose it'] : []);
  return {
    ...circumstances,
    advantage: [...circumstances.advantage, ...chosen('Advantage')],
    disadvantage: [...circumstances.disadvantage, ...chosen('Disadvantage')],
  };
}

const diceOf = (run, key) => ({ edition: run.edition, dieFor: (name) => run.dieFor(`${key} ${name}`) });

/** `outcome` is 'hit', 'miss' or 'critical'. With no target, only a natural 1 misses. */
export function rollAttack(run, { toHit, range, spell }) {
  const { actor, target, swing } = run;
  const chosen = run.decisions.swings[swing.key] ?? {};
  const isClose = () => run.isOn('Within 5 feet', range !== 'ranged');
  const { criticalBy, ...circumstances } = attackCircumstances(actor, target, isClose, run.edition);
  const test = {
    kind: 'attack',
    bonus: toHit ?? 0,
    ...withSwitches(run, circumstances),
    ...diceOf(run, swing.key),
  };
  const roll = rollTest(actor, test, chosen);
  const hits =
    roll.natural === 20 || (roll.natural > 1 && roll.total >= (target ? armourClass(target) : -Infinity));
  const onAHit = roll.natural === 20 || criticalBy ? 'critical' : 'hit';
  const outcome = chosen.outcome ?? (hits ? onAHit : 'miss');
  run.commands.push(...spentByAttack(actor, target));
  return {
    ...roll,
    reasons: [...roll.reasons, ...(outcome === 'critical' && criticalBy ? [`critical: ${criticalBy}`] : [])],
    outcome,
    onAHit,
    table: spell ? roll.natural === 20 && MOMENTUM : CRIT_TABLES[roll.natural],
  };
}

/** Of several abilities, a creature saves with its best. The bonus is null where a player rolls, or it is not known. */
export function bestSave(combatant, creature, abilities) {
  const saves = combatant && !isCharacter(combatant) ? creature?.saves : null;
  const ability = abilities.reduce((best, each) => (saves && saves[each] > saves[best] ? each : best));
  return { ability, bonus: saves?.[ability] ?? null };
}

/** A save that a player rolls is taken to fail until the game master says otherwise. */
export function rollSave(run, { abilities, dc }) {
  const { target, targetCreature, swing, key } = run;
  const { ability, bonus } = bestSave(target, targetCreature, abilities);
  if (!target) return { ability, dc, saved: false, reasons: [] };
  const chosen = run.decisions.saves[key] ?? {};
  const isSpell = swing.action.castLevel !== undefined || Boolean(swing.action.slotLevel);
  const resistsMagic =
    targetCreature?.magicResistance && run.isOn('Magical effect', isSpell || Boolean(swing.action.isMagical));
  const { failsBy, ...circumstances } = saveCircumstances(target, ability, resistsMagic);
  const isRolled = bonus !== null && dc !== null && !failsBy;
  const test = { kind: 'save', bonus: isRolled ? bonus : null, ...circumstances, ...diceOf(run, key) };
  const roll = rollTest(target, test, chosen);
  const passed = chosen.saved ?? (isRolled && roll.total >= dc);
  const resistance =
    !passed && target.counters.find((counter) => counter.kind === 'resistance' && usesLeft(counter) > 0);
  const resisted = Boolean(resistance && chosen.resist);
  if (resisted) run.commands.push({ type: 'spendCounter', id: target.id, name: resistance.name });
  return {
    ...roll,
    ability,
    dc,
    reasons: failsBy ? [`fails: ${failsBy}`] : roll.reasons,
    saved: passed || resisted,
    resistances: resistance ? usesLeft(resistance) : 0,
    resisted,
    table: isSpell && roll.natural === 1 && MOMENTUM,
  };
}

/** A save to stay at 1 HP, which no spell forces. */
export function rollToSurvive(run, ability) {
  const { failsBy: _, ...circumstances } = saveCircumstances(run.target, ability, false);
  const test = {
    kind: 'save',
    bonus: run.targetCreature.saves[ability],
    ...circumstances,
    ...diceOf(run, `${run.key} survives`),
  };
  return rollTest(run.target, test, run.decisions.survivals[run.key]);
}

/** The actor's own skill check, or with `save`, its saving throw in that ability. */
export function rollCheck(run, { bonus, save }) {
  const { actor, swing } = run;
  const { failsBy, ...circumstances } = save
    ? saveCircumstances(actor, save, false)
    : checkCircumstances(actor);
  const test = {
    kind: save ? 'save' : 'check',
    bonus,
    ...withSwitches(run, circumstances),
    ...diceOf(run, swing.key),
  };
  const roll = rollTest(actor, test, run.decisions.swings[swing.key]);
  return {
    ...roll,
    reasons: [...roll.reasons, ...(failsBy ? [`fails: ${failsBy}`] : [])],
    table: save && roll.natural === 1 && MOMENTUM,
  };
}
