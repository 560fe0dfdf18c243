import { describeAction, drainMaxHp, endureDamage, markHandled, slay } from '../resolve/parts';
import { sortBy } from '../text';
import { setStates } from './characters/state';
import { addCounters, counterNamed, rollRecharge, setInLair, spendCounter } from './counters';
import {
  addCondition,
  addEffect,
  startConcentration,
  endEffect,
  releaseCasters,
  removeCondition,
  setExhaustion,
  settleConcentration,
} from './effects';
import { answerConcentration, answerSave } from './effects/saves';
import { settleExhaustion } from './exhaustion';
import { findIn, foesOf, renumber, withEncounter } from './fight';
import { dropEveryForm, dropForm, settleForms, takeForm } from './forms';
import { damage, deathSave, finishOff, grantTempHp, heal, setDefeated, stabilise } from './hitPoints';
import { move, rollAll, rollBlanks, rollOne, setInitiative } from './initiative';
import {
  describeDamage,
  describeDeathSave,
  describeHealing,
  describeTempHp,
  nameOfEffect,
  namesOf,
  whoRolled,
} from './logWords';
import { activeRow, holds, leaveMob, rowName, rowOf, rowsOf, shareRolls, splitMob, standingIn } from './mobs';
import { keepTurns } from './order/playOrder';
import { awaitRegeneration } from './regeneration';
import { editCombatant, refill, removeCombatant, removeMob } from './roster';
import { nextTurn, previousTurn, startTurn } from './turns';
import { addWithWaves, bringInWaves, nameOfWaves, namesOfWaves, skipWaves } from './waves';

function nameAfterFoes(fight) {
  const [leader, ...rest] = sortBy(foesOf(fight), (foe) => -foe.xp);
  return rest.length ? `${leader.name} and ${rest.length} more` : (leader?.name ?? '');
}

function begin(fight, _, die) {
  if (fight.encounter.status !== 'setup' || !fight.combatants.length) return fight;
  const rolled = rollBlanks(fight, die);
  const [first] = rowsOf(rolled.combatants).find((row) => standingIn(row).length) ?? rolled.combatants;
  const name = fight.encounter.name || nameAfterFoes(fight);
  return startTurn(withEncounter(rolled, { status: 'active', round: 1, activeId: first.id, name }));
}

const end = (fight, { followedBy, endedAt = null }) =>
  fight.encounter.status === 'active'
    ? withEncounter(finishOff(dropEveryForm(fight)), { status: 'ended', followedBy, endedAt })
    : fight;

const nameOfRow = ({ id }, fight) => rowName(rowOf(fight, id));

/**
 * Every action in a fight, as `[apply(fight, command, die), describe(command, context)]`.
 * The context has the fight `before` and `after`, `who` the command names, and that combatant as it is `now`.
 */
const COMMANDS = {
  addCombatants: [
    addWithWaves,
    ({ waves }, { before, after }) => {
      const joined = after.combatants.filter(({ id }) => !findIn(before, id));
      return joined.length ? `Added ${namesOf(joined)}` : `Added for later: ${namesOfWaves(waves)}`;
    },
  ],
  bringInWaves: [bringInWaves, (command, context) => `${nameOfWaves(command, context)} arrived`],
  skipWaves: [skipWaves, (command, context) => `${nameOfWaves(command, context)} did not come`],
  removeCombatant: [removeCombatant, (_, { who }) => `Removed ${who}`],
  editCombatant: [editCombatant, (_, { who }) => `Edited ${who}`],
  moveCombatant: [
    move,
    (command, { after }) =>
      `Moved ${nameOfRow(command, after)} to place ${rowsOf(after.combatants).findIndex(holds(command.id)) + 1}`,
  ],
  shareRolls: [
    shareRolls,
    ({ on }) => (on ? 'Identical monsters share one roll' : 'Each monster has its own roll'),
  ],
  splitMob: [splitMob, (command, { before }) => `Split ${nameOfRow(command, before)}`],
  removeMob: [removeMob, (command, { before }) => `Removed ${nameOfRow(command, before)}`],
  leaveMob: [leaveMob, (_, { who }) => `${who} left the mob`],
  refillHp: [refill, ({ label }) => label],
  setStates: [setStates, ({ label }) => label],
  takeForm: [takeForm, ({ shape }, { who }) => `${who} took another form: ${shape.name}`],
  dropForm: [dropForm, (_, { who }) => `${who} changed back`],
  rollAll: [rollAll, () => 'Rolled initiative'],
  rollInitiative: [
    rollOne,
    (command, { before, now }) => `${nameOfRow(command, before)} rolled ${now.initiative} for initiative`,
  ],
  setInitiative: [
    setInitiative,
    (command, { before, now }) =>
      `Initiative of ${nameOfRow(command, before)} set to ${now.initiative ?? 'none'}`,
  ],
  beginCombat: [begin, (_, { after }) => `Combat began with ${rowName(activeRow(after))}`],
  endCombat: [end, () => 'Combat ended'],
  nextTurn: [nextTurn, (_, { after }) => `Turn of ${rowName(activeRow(after))}`],
  previousTurn: [previousTurn, (_, { after }) => `Back to ${rowName(activeRow(after))}`],
  dealDamage: [damage, describeDamage],
  healDamage: [heal, describeHealing],
  grantTempHp: [grantTempHp, describeTempHp],
  setDefeated: [
    setDefeated,
    ({ defeated }, { who }) => `${who} ${defeated ? 'is defeated' : 'is back in the fight'}`,
  ],
  awaitRegeneration: [awaitRegeneration, (_, { who }) => `${who} may regenerate`],
  makeDeathSave: [deathSave, describeDeathSave],
  stabilise: [stabilise, (_, { who }) => `${who} is stable`],
  addCondition: [addCondition, ({ condition }, { who }) => `${condition} added to ${who}`],
  removeCondition: [removeCondition, ({ condition }, { who }) => `${condition} removed from ${who}`],
  endEffect: [
    endEffect,
    (command, { before, who }) => `${nameOfEffect(command, before)} removed from ${who}`,
  ],
  setExhaustion: [setExhaustion, ({ level }, { who }) => `Exhaustion ${level} for ${who}`],
  answerConcentration: [
    answerConcentration,
    ({ kept, total }, { who }) => `${whoRolled(who, total)} ${kept ? 'kept' : 'lost'} concentration`,
  ],
  answerSave: [
    answerSave,
    (command, { before, who }) =>
      `${whoRolled(who, command.total)} ${command.saved ? 'saved' : 'failed'} against ${nameOfEffect(command, before)}`,
  ],
  spendCounter: [
    spendCounter,
    ({ name, count }, { who }) => `${who} ${count < 0 ? 'regained' : 'used'} ${name}`,
  ],
  setInLair: [setInLair, ({ inLair }, { who }) => `${who} ${inLair ? 'is in' : 'is out of'} its lair`],
  resolveAction: [
    (fight, { commands }, die) => commands.reduce((soFar, part) => applyCommand(soFar, part, die), fight),
    describeAction,
  ],
  // These come only inside a resolveAction, which has the line of the log.
  addEffect: [addEffect],
  startConcentration: [startConcentration],
  endureDamage: [endureDamage],
  drainMaxHp: [drainMaxHp],
  markHandled: [markHandled],
  slay: [slay],
  addCounters: [addCounters],
  rollRecharge: [
    rollRecharge,
    ({ name, face }, { now }) =>
      `${name} rolled ${face}: ${counterNamed(now, name)?.used ? 'still spent' : 'recharged'}`,
  ],
};

const namedIn = ({ id, ids, targets }) => ids ?? targets?.map((target) => target.id) ?? (id ? [id] : []);

/** The fight after a command. One that names a combatant who has left does nothing. */
export function applyCommand(fight, command, die) {
  const needed = [...namedIn(command), command.duration?.anchorId, command.byId].filter(Boolean);
  if (!needed.every((id) => findIn(fight, id))) return fight;
  const applied = COMMANDS[command.type][0](fight, command, die);
  // A caster whose form has fallen still stands, and a form can fall with a caster's concentration.
  const settled = settleForms(settleConcentration(settleForms(applied)));
  // Previous brings back what ran out in a turn, and could not bring back a concentration that it took along.
  const isSameTurn = settled.encounter.tick === fight.encounter.tick;
  const released = isSameTurn ? releaseCasters(fight, settled) : settled;
  // Other effects may have hung on the concentration that held a form.
  const done = released === settled ? settled : settleConcentration(released);
  return renumber(keepTurns(fight, settleExhaustion(done)));
}

const ENDING_COMMANDS = ['removeCondition', 'endEffect', 'answerSave', 'answerConcentration', 'takeForm'];

/** What came of a command that it did not ask for, such as a timer running out. */
export function sideEffects(command, before, after) {
  const asked = ENDING_COMMANDS.includes(command.type) ? namedIn(command) : [];
  const was = new Map(before.combatants.map((combatant) => [combatant.id, combatant]));
  return after.combatants
    .filter((combatant) => was.has(combatant.id) && was.get(combatant.id) !== combatant)
    .flatMap(({ id, name, conditions, form, halvedBy }) => {
      const old = was.get(id);
      const ended = asked.includes(id) ? [] : old.conditions.filter((each) => !conditions.includes(each));
      return [
        ...ended.map((condition) => `${name}: ${condition} ends`),
        old.form && !form && command.type !== 'dropForm' && `${name} changes back`,
        halvedBy > 0 && !old.halvedBy && `${name}: maximum HP halved`,
      ].filter(Boolean);
    });
}

/** A command as a line of the log. */
export function describeCommand(command, before, after) {
  const who = namesOf(namedIn(command).map((id) => findIn(before, id)));
  const words = COMMANDS[command.type][1](command, { before, after, who, now: findIn(after, command.id) });
  return [words, ...sideEffects(command, before, after)].join('. ');
}
