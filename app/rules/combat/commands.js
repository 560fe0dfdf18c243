import { counted, sortBy } from '../text';
import { addCondition, answerConcentration, answerSave, removeCondition, setExhaustion } from './conditions';
import { rollRecharge, spendCounter } from './counters';
import { activeOf, findIn, foesOf, renumber, withEncounter } from './fight';
import { damage, deathSave, grantTempHp, heal, setDefeated, stabilise, workOutDamage } from './hitPoints';
import { move, rollAll, rollBlanks, rollOne, setInitiative } from './initiative';
import { addCombatants, editCombatant, refill, removeCombatant } from './roster';
import { nextTurn, previousTurn, startTurn } from './turns';

function nameAfterFoes(fight) {
  const [leader, ...rest] = sortBy(foesOf(fight), (foe) => -foe.xp);
  return rest.length ? `${leader.name} and ${rest.length} more` : (leader?.name ?? '');
}

function begin(fight, { shareRolls }, die) {
  if (fight.encounter.status !== 'setup' || !fight.combatants.length) return fight;
  const rolled = rollBlanks(fight, shareRolls, die);
  const first = rolled.combatants.find((combatant) => !combatant.defeated) ?? rolled.combatants[0];
  const name = fight.encounter.name || nameAfterFoes(fight);
  return startTurn(withEncounter(rolled, { status: 'active', round: 1, activeId: first.id, name }));
}

const end = (fight, { followedBy }) =>
  fight.encounter.status === 'active' ? withEncounter(fight, { status: 'ended', followedBy }) : fight;

export function namesOf(combatants) {
  const names = combatants.map((combatant) => combatant.name);
  return names.length > 4 ? `${names.slice(0, 3).join(', ')} and ${names.length - 3} more` : names.join(', ');
}

function describeDamage({ targets, parts, met }, { before, after }) {
  const types = [...new Set(parts.map((part) => part.type).filter(Boolean))].join(' and ');
  const hits = targets.map(({ id, saved }) => {
    const target = findIn(before, id);
    const { total } = workOutDamage(target, { parts, met, saved });
    return `${total} ${types ? `${types} ` : ''}damage to ${target.name} (${target.hp} → ${findIn(after, id).hp})`;
  });
  return hits.length > 8 ? `Damage to ${counted(hits.length, 'target')}` : hits.join(', ');
}

const FACE_WORDS = { 1: 'a natural 1', 20: 'a natural 20' };
const deathSaveWords = (natural) => FACE_WORDS[natural] ?? (natural < 10 ? 'a failure' : 'a success');

const counterOf = (combatant, name) => combatant.counters.find((counter) => counter.name === name);

/**
 * Every action in a fight, as `[apply(fight, command, die), describe(command, context)]`.
 * The context has the fight `before` and `after`, `who` the command names, and that combatant as it is `now`.
 */
const COMMANDS = {
  addCombatants: [
    addCombatants,
    (_, { before, after }) => `Added ${namesOf(after.combatants.filter(({ id }) => !findIn(before, id)))}`,
  ],
  removeCombatant: [removeCombatant, (_, { who }) => `Removed ${who}`],
  editCombatant: [editCombatant, (_, { who }) => `Edited ${who}`],
  moveCombatant: [move, (_, { who, now }) => `Moved ${who} to place ${now.order + 1}`],
  refillHp: [refill, ({ label }) => label],
  rollAll: [rollAll, () => 'Rolled initiative'],
  rollInitiative: [rollOne, (_, { who, now }) => `${who} rolled ${now.initiative} for initiative`],
  setInitiative: [
    setInitiative,
    (_, { who, now }) => `Initiative of ${who} set to ${now.initiative ?? 'none'}`,
  ],
  beginCombat: [begin, (_, { after }) => `Combat began with ${activeOf(after).name}`],
  endCombat: [end, () => 'Combat ended'],
  nextTurn: [nextTurn, (_, { after }) => `Turn of ${activeOf(after).name}`],
  previousTurn: [previousTurn, (_, { after }) => `Back to ${activeOf(after).name}`],
  dealDamage: [damage, describeDamage],
  healDamage: [heal, ({ amount }, { who }) => `${amount} healing to ${who}`],
  grantTempHp: [grantTempHp, ({ amount }, { who }) => `${amount} temporary HP to ${who}`],
  setDefeated: [
    setDefeated,
    ({ defeated }, { who }) => `${who} ${defeated ? 'is defeated' : 'is back in the fight'}`,
  ],
  makeDeathSave: [
    deathSave,
    ({ natural, rolled }, { who }) =>
      `Death save for ${who}: ${rolled ? `rolled ${natural}, ` : ''}${deathSaveWords(natural)}`,
  ],
  stabilise: [stabilise, (_, { who }) => `${who} is stable`],
  addCondition: [addCondition, ({ condition }, { who }) => `${condition} added to ${who}`],
  removeCondition: [removeCondition, ({ condition }, { who }) => `${condition} removed from ${who}`],
  setExhaustion: [setExhaustion, ({ level }, { who }) => `Exhaustion ${level} for ${who}`],
  answerConcentration: [
    answerConcentration,
    ({ kept }, { who }) => `${who} ${kept ? 'kept' : 'lost'} concentration`,
  ],
  answerSave: [
    answerSave,
    ({ saved, condition }, { who }) => `${who} ${saved ? 'saved' : 'failed'} against ${condition}`,
  ],
  spendCounter: [
    spendCounter,
    ({ name }, { who, now }) => `${who} ${counterOf(now, name)?.used ? 'used' : 'regained'} ${name}`,
  ],
  rollRecharge: [
    rollRecharge,
    ({ name, face }, { now }) =>
      `${name} rolled ${face}: ${counterOf(now, name)?.used ? 'still spent' : 'recharged'}`,
  ],
};

const namedIn = ({ id, ids, targets }) => ids ?? targets?.map((target) => target.id) ?? (id ? [id] : []);

/** The fight after a command. One that names a combatant who has left does nothing. */
export function applyCommand(fight, command, die) {
  const needed = [...namedIn(command), command.duration?.anchorId].filter(Boolean);
  if (!needed.every((id) => findIn(fight, id))) return fight;
  return renumber(COMMANDS[command.type][0](fight, command, die));
}

/** What came of a command that it did not ask for, such as a timer running out. */
export function sideEffects(command, before, after) {
  if (command.type === 'removeCondition' || command.type.startsWith('answer')) return [];
  const was = new Map(before.combatants.map((combatant) => [combatant.id, combatant]));
  return after.combatants.flatMap((combatant) =>
    (was.get(combatant.id)?.conditions ?? [])
      .filter((condition) => !combatant.conditions.includes(condition))
      .map((condition) => `${combatant.name}: ${condition} ends`),
  );
}

/** A command as a line of the log. */
export function describeCommand(command, before, after) {
  const who = namesOf(namedIn(command).map((id) => findIn(before, id)));
  const words = COMMANDS[command.type][1](command, { before, after, who, now: findIn(after, command.id) });
  return [words, ...sideEffects(command, before, after)].join('. ');
}
