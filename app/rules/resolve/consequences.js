// Turns what a line gathered into commands: first its damage, as one blow, and then what follows from that.
import { usesLeft } from '../combat/counters';
import { healingStopper } from '../combat/effects/rules';
import { effectName } from '../combat/effects/words';
import { isCharacter } from '../combat/fight';
import { conditionalDefences, workOutDamage } from '../combat/hitPoints';
import { regenerationAtZero } from '../combat/regeneration';
import { capitalised } from '../text';
import { settleEffect } from './afflictions';
import { rollToSurvive } from './rolls';

const sum = (parts) => parts.reduce((total, { amount }) => total + amount, 0);

/** The trait, with its counter, by which a creature may outlast a blow of `{ total, parts, critical }`. */
export function survivalOf(combatant, creature, { total, parts, critical }) {
  const trait = creature?.reminders.find(({ survival }) => survival);
  if (!trait) return null;
  const { maxDamage = Infinity, save: { exceptTypes = [], exceptCritical } = {} } = trait.survival;
  const counter = combatant.counters.find(({ name }) => name === trait.survival.counter);
  const isBarred =
    total > maxDamage ||
    (exceptCritical && critical) ||
    parts.some(({ type, amount }) => amount && exceptTypes.includes(type));
  return isBarred || (counter && usesLeft(counter) === 0) ? null : { ...trait, counter };
}

/** Undead Fortitude and its like, as `{ name, survives, roll, dc }`, or null where none applies. */
function trySurviving(run, blow) {
  const { target, targetCreature } = run;
  if (run.leavesOne) return { name: run.swing.action.name, survives: true };
  const { name, survival, counter } = survivalOf(target, targetCreature, blow) ?? {};
  if (!survival) return null;
  const { ability, baseDc } = survival.save ?? {};
  const roll = ability && rollToSurvive(run, ability);
  const dc = ability && baseDc + blow.total;
  const survives = run.decisions.survivals[run.key]?.survives ?? (!roll || roll.total >= dc);
  if (survives && counter) run.commands.push({ type: 'spendCounter', id: target.id, name: counter.name });
  return { name, survives, roll, dc };
}

/** Deals the damage, and gives `takenOf(type)`: how much of one type, or with null of all, got through. */
function settleDamage(run) {
  const { target, line, damage: parts, edition } = run;
  if (!target || parts.length === 0) {
    if (parts.length > 0) line.damage = sum(parts);
    return () => 0;
  }
  const met = [...new Set(conditionalDefences(target, parts).map(({ when }) => when))].filter((when) =>
    run.isOn(capitalised(when), false),
  );
  const { total, reasons, hp, massive } = workOutDamage(target, { parts, met, edition });
  const blow = { parts, met, critical: line.attack?.outcome === 'critical' };
  Object.assign(line, {
    damage: total,
    massive,
    survival: hp === 0 && target.hp > 0 ? trySurviving(run, { ...blow, total }) : null,
  });
  line.notes.push(...reasons);
  run.commands.push(
    line.survival?.survives
      ? { type: 'endureDamage', id: target.id, ...blow }
      : { type: 'dealDamage', targets: [{ id: target.id }], ...blow },
  );
  run.isSlain =
    hp === 0 && !line.survival?.survives && !isCharacter(target) && !regenerationAtZero(run.targetCreature);
  return (type) =>
    workOutDamage(target, { parts: parts.filter((part) => !type || part.type === type), met, edition }).total;
}

function gain(run, owner, amount, temporary) {
  if (amount === 0) return;
  const stopper = !temporary && healingStopper(owner);
  if (stopper && !run.isOn('Heal anyway', false)) {
    run.line.notes.push(`${owner.name} can’t regain HP: ${effectName(stopper)}`);
    return;
  }
  run.commands.push({ type: temporary ? 'grantTempHp' : 'healDamage', ids: [owner.id], amount });
  const gained = temporary ? amount : Math.min(amount, owner.maxHp - owner.hp);
  if (owner === run.target) run.line.gained = gained;
  if (owner !== run.target || temporary)
    run.line.notes.push(`${owner.name} gains ${gained} ${temporary ? 'temporary ' : ''}HP`);
}

/** For a blow that the keypad has already dealt. */
export function settleRising(run, { blows }) {
  const blow = blows[run.target?.id];
  run.line.survival = blow && run.target.hp === 0 ? trySurviving(run, blow) : null;
  if (run.line.survival?.survives)
    run.commands.push({ type: 'setDefeated', id: run.target.id, defeated: false });
}

export function settle(run) {
  const { actor, target, line } = run;
  const takenOf = settleDamage(run);
  const shareOf = ({ type, half }) => Math.floor(takenOf(type) / (half ? 2 : 1));
  for (const step of run.later) {
    const owner = step.self || step.kind === 'siphon' ? actor : target;
    if (!owner || (owner === target && run.isSlain)) continue;
    if (step.kind === 'effect') settleEffect(run, step, owner);
    else if (step.kind === 'siphon') gain(run, actor, shareOf(step), step.temporary);
    else if (step.kind !== 'drain') gain(run, owner, step.amount, step.kind === 'tempHp');
    else if (shareOf(step) > 0) {
      run.commands.push({ type: 'drainMaxHp', id: target.id, amount: shareOf(step) });
      line.notes.push(`maximum HP −${shareOf(step)}`);
    }
  }
}
