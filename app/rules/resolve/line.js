// One swing against one target. Its steps are gathered in a `run`, which consequences.js turns into commands.
import { effectsGiving, has } from '../combat/conditions';
import { rollDice } from '../dice';
import { LIMITS } from '../limits';
import terms from '../terms.json';
import { settle, settleRising } from './consequences';
import { dividePool, missedByPool, shareKey } from './pools';
import { rollAttack, rollCheck, rollSave } from './rolls';

const isBloodied = ({ hp, maxHp }) => hp <= maxHp / 2;

/** The labels of damage options that the fight itself can answer. */
const KNOWN_OPTIONS = {
  Bloodied: ({ actor }) => isBloodied(actor),
  'Bloodied target': ({ target }) => target && isBloodied(target),
  'Grappled target': ({ target }) => target && has(target, 'Grappled'),
  'Surprised target': ({ target }) => target && has(target, 'Surprised'),
  'With advantage': ({ line }) => line.attack?.mode === 'advantage',
};

function holds(run, { text, assumed, maxSize, failBy, maxHp, bloodied, hits, isHeld }) {
  const { target, targetCreature, line } = run;
  let usual = assumed;
  if (isHeld && target) usual = effectsGiving(target, 'Grappled').some(({ byId }) => byId === run.actor.id);
  if (maxSize && terms.sizes.indexOf(targetCreature?.size) > terms.sizes.indexOf(maxSize)) usual = false;
  if (failBy && line.save?.total !== undefined) usual = line.save.dc - line.save.total >= failBy;
  if (hits) usual &&= run.hitsOn(target?.id, hits.of) >= hits.count;
  if (bloodied && run[bloodied]) usual = isBloodied(run[bloodied]);
  if (maxHp && target) usual = target.hp <= maxHp;
  return run.isOn(text, usual);
}

/** One amount, as rolled or as typed. All who are caught in one swing share it. */
function rollAmount(run, { dice, type = null, types }, place, { critical, heals, isPool } = {}) {
  const key = `${run.swing.key} ${run.swing.action.name} ${place}`;
  const { total, rolls } = rollDice(dice, run.dieFor(key), { critical });
  const amount = {
    key,
    dice,
    rolls,
    types,
    heals,
    isPool,
    amount: total,
    type,
    ...run.decisions.amounts[key],
  };
  run.line.amounts.push(amount);
  return amount;
}

function gatherDamage(run, { parts, options, leavesOne }, { place, share, critical }) {
  run.leavesOne ||= leavesOne;
  const placed = (list, prefix) => list.map((part, at) => ({ part, place: `${place} ${prefix}${at}` }));
  let chosen = placed(parts, '');
  for (const { label, replaces, parts: own } of options) {
    if (!run.isOn(label, Boolean(KNOWN_OPTIONS[label]?.(run)))) continue;
    chosen = replaces
      ? [...placed(own, label), ...chosen.slice(own.length)]
      : [...chosen, ...placed(own, label)];
  }
  const byType = new Map();
  for (const each of chosen) {
    const { amount, type } = rollAmount(run, each.part, each.place, { critical });
    byType.set(type, (byType.get(type) ?? 0) + amount);
  }
  if (share > 0)
    for (const [type, amount] of byType) run.damage.push({ amount: Math.floor(amount * share), type });
}

function gatherAttack(run, step, { place }) {
  const attack = (run.line.attack = rollAttack(run, step));
  const hits = attack.outcome !== 'miss';
  if (!hits && !step.halfOnMiss) return;
  gather(run, step.hit, {
    place,
    share: hits ? 1 : 0.5,
    isSpared: !hits,
    critical: attack.outcome === 'critical',
  });
}

function gatherSave(run, step, { place }) {
  const save = (run.line.save = rollSave(run, step));
  const evades =
    step.half &&
    ['any', save.ability].includes(run.targetCreature?.evasion) &&
    !save.reasons[0]?.startsWith('fails');
  if (save.saved && step.ends)
    run.commands.push({ type: 'endEffect', id: run.target.id, effectId: step.ends });
  if (evades) save.reasons.push('Evasion');
  const [onFailure, onSuccess] = evades ? [0.5, 0] : [1, step.half ? 0.5 : 0];
  gather(run, step.fail, { place, share: save.saved ? onSuccess : onFailure, isSpared: save.saved });
}

function gatherShare(run, step, place) {
  const { dice } = step;
  const { total } = rollDice(dice, run.dieFor(`${run.swing.key} ${place}`));
  const typedOf = (id) => run.decisions.amounts[shareKey(run.swing, id)]?.amount;
  const amount = dividePool(total, run.caught, typedOf).get(run.target.id);
  const key = shareKey(run.swing, run.target.id);
  run.line.amounts.push({ key, dice, rolls: [], heals: true, isShare: true, amount, type: null });
  run.later.push({ ...step, amount });
}

function gatherGain(run, step, { place }) {
  if (step.divided && run.target) return gatherShare(run, step, place);
  const amount = step.dice ? rollAmount(run, step, place, { heals: true }).amount : LIMITS.hitPoints;
  run.later.push({ ...step, amount });
}

function gatherHpPool(run, step, { place }) {
  const { amount } = rollAmount(run, step, place, { isPool: true });
  const reason =
    run.target && missedByPool(amount, step.spares, run.caught, run.creatureOf).get(run.target.id);
  if (reason) run.line.notes.push(`unaffected: ${reason}`);
  else gather(run, step.fail, { place, share: 1 });
}

function gatherSlaying(run) {
  if (!run.target) return;
  run.commands.push({ type: 'slay', id: run.target.id });
  run.line.notes.push('dies');
  run.isSlain = true;
}

const keep = (run, step) => run.later.push(step);

const STEPS = {
  attack: gatherAttack,
  save: gatherSave,
  check: (run, step) => (run.line.check = rollCheck(run, step)),
  damage: gatherDamage,
  heal: gatherGain,
  tempHp: gatherGain,
  hpPool: gatherHpPool,
  effect: keep,
  drain: keep,
  siphon: keep,
  slay: gatherSlaying,
  rise: settleRising,
};

/** `share` is how much of the damage is dealt. One who `isSpared` by a save or a miss suffers nothing else. */
function gather(run, steps, { place, ...result }) {
  steps.forEach((step, at) => {
    if (run.isSlain || (result.isSpared && step.kind !== 'damage') || (step.when && !holds(run, step.when)))
      return;
    STEPS[step.kind](run, step, { ...result, place: `${place}.${at}` });
  });
}

/**
 * `context` has the `fight` as it now stands, the `actor`, the `target` and all who are `caught` with it, and what resolve.js shares between lines.
 * Gives the `line` to show and the `commands` that carry it out.
 */
export function runLine(context, swing, steps) {
  const { actor, target } = context;
  const key = `${swing.key} on ${target?.id}`;
  const line = { key, swing, actor, target, amounts: [], notes: [] };
  const run = { ...context, swing, key, line, damage: [], later: [], commands: [] };
  gather(run, steps, { place: '', share: 1 });
  settle(run);
  return { line, commands: run.commands };
}
