// Lays a use out as swings. A swing is one run of one action's steps by one actor: a Multiattack, a volley of rays
// and a mob all have several.
import { allSteps } from '../actions/action';
import { concentrationOf } from '../combat/effects';
import { LIMITS } from '../limits';
import { castsOf, lowestSlot, needsDc, readCast, slotsFor } from './casting';

export const hasAttack = ({ steps }) => steps.some(({ kind }) => kind === 'attack');
const isSpell = ({ castLevel, slotLevel }) => castLevel !== undefined || Boolean(slotLevel);
const canRun = ({ steps }) => steps.length > 0;
const chipName = ({ name }) => name.slice(0, LIMITS.condition).trim();
const refName = ({ action, spell }) => spell ?? action;

/** The action itself, if it does anything or its choices come later, and those of its choices that do something. */
function variantsOf(action) {
  const choices = action.choices.filter(canRun);
  return canRun(action) || action.waits || choices.length === 0 ? [action, ...choices] : choices;
}

/** Casting Bane or Dominate Person again is a new casting. A beam, a weapon or a cloud goes on by itself. */
const goesOn = ({ steps, choices, targets }) =>
  choices.length > 0 || Boolean(targets.area) || allSteps(steps).some(({ kind }) => kind === 'damage');

/** What using an entry spends, as `{ name, count }`. */
function spendsOf({ counter, cost, slotLevel, oncePerRound, name }, actor) {
  const legendary = cost > 0 && actor.counters.find(({ kind }) => kind === 'legendary');
  const slot = slotLevel && lowestSlot(slotsFor(actor, slotLevel));
  return [
    counter && { name: counter, count: 1 },
    legendary && { name: legendary.name, count: cost, ...(oncePerRound && { taken: name }) },
    slot && { name: slot.counter, count: 1 },
  ].filter(Boolean);
}

/** An entry, or a spell that it casts, as `{ whole, spends, levels, level, spellName }`. */
function open(entry, cast, actor, chosenLevel) {
  const spends = spendsOf(entry, actor);
  if (!cast) return { whole: entry, spends, spellName: entry.concentration && chipName(entry) };
  const { action, counter, ...levels } = readCast(cast, actor, chosenLevel);
  const spellName = chipName(action);
  return {
    whole: action,
    spends: [...spends, ...(counter ? [{ name: counter, count: 1 }] : [])],
    spellName,
    ...levels,
  };
}

function openRef({ action: name, spell, castLevel }, creature, actor) {
  const entry = creature.actions.find((action) => action.name === name);
  if (!spell) return open(entry, null, actor);
  const casts = entry.spellcasting ? castsOf(creature, entry) : [];
  const listed = casts.find((cast) => cast.name.toLowerCase() === spell.toLowerCase()) ?? {
    name: spell,
    spell: creature.spells[spell],
    caster: casts[0]?.caster,
  };
  return open(entry, { ...listed, castLevel: castLevel ?? listed.castLevel }, actor);
}

/** One slot for each use of a routine, with the action that fills it and the `picks` that could. */
function routineParts({ replacements }, { uses }, { creature, actor, decisions, isOn }) {
  const slots = uses.flatMap((use, at) =>
    Array.from({ length: use.count }, (_, copy) => ({ ...use, slot: `${at}.${copy}` })),
  );
  const parts = slots.map(({ from, slot, when }) => {
    const swaps = replacements.filter(({ of }) => !of || from.some(({ action }) => of.includes(action)));
    const refs = [...from, ...swaps.flatMap((swap) => swap.with)];
    const picked = refs.find((ref) => refName(ref) === decisions.picks[slot]) ?? refs[0];
    const opened = openRef(picked, creature, actor);
    return {
      ...opened,
      action: variantsOf(opened.whole)[0],
      slot,
      when,
      pick: refName(picked),
      picks: [...new Set(refs.map(refName))],
      isUsual: picked === refs[0],
    };
  });
  const attacks = parts.some(({ action }) => hasAttack(action));
  // Beside attacks, a roar at everyone or a limited use is the game master's to add.
  return parts.filter(({ action, spends, when, isUsual }) => {
    if (when && uses.length > 1) return isOn(when.text, when.assumed);
    const isExtra =
      attacks &&
      isUsual &&
      canRun(action) &&
      !hasAttack(action) &&
      (action.targets.count !== 1 || spends.length > 0);
    return !isExtra || isOn(`With ${action.name}`, false);
  });
}

function swingsOf(parts, actorIds) {
  const isVolley = parts.length > 1 || actorIds.length > 1;
  return actorIds.flatMap((actorId) =>
    parts.flatMap(({ action, slot, pick, picks = [], spellName, concentrates }) => {
      const splashes = allSteps(action.steps).some((step) => step.targets);
      const isOwn =
        canRun(action) && allSteps(action.steps).every(({ self, kind }) => self || kind === 'check');
      const isSingle =
        (hasAttack(action) && !splashes) || action.times > 1 || (isVolley && action.targets.count === 1);
      const follows = action.routines.length > 0;
      const aim = isOwn ? 'self' : follows ? 'struck' : isSingle ? 'one' : 'all';
      const swing = { actorId, action, aim, splashes, slot, pick, picks, spellName, concentrates };
      return canRun(action)
        ? Array.from({ length: action.times }, (_, at) => ({ ...swing, key: `${actorId} ${slot} ${at}` }))
        : [];
    }),
  );
}

/**
 * `use` as `{ action, swings, spends, castsSpell, concentration, unread }`, and what else may be chosen: `variants` and `routines`
 * with the places of those in force, and a spell's `levels` and `level`. `actor` is the first of the use's actors.
 */
export function planUse(use, context) {
  const { actor, decisions, isOn } = context;
  const { whole, spends, levels = [], level, spellName } = open(use.action, use.cast, actor, decisions.level);
  const isKeptUp = whole.concentration && concentrationOf(actor)?.name === spellName;
  const isAgain =
    Boolean(spellName && whole.repeatable) && isOn('Already cast', Boolean(isKeptUp) && goesOn(whole));
  const variants = variantsOf(whole);
  const variant = variants[decisions.variant] ? decisions.variant : 0;
  const action = { ...whole, ...variants[variant] };
  const { routines } = whole;
  const routine =
    decisions.routine ??
    Math.max(
      0,
      routines.findIndex(({ when }) => !when || when.assumed),
    );

  const used = routines.length > 0 ? routineParts(whole, routines[routine], context) : [];
  const own = { whole, action, slot: 'own', spellName, spends: isAgain ? [] : spends };
  const parts = [...used, own].map((part) => ({ ...part, concentrates: Boolean(part.whole.concentration) }));
  const keptUp = parts.findLast((part) => part.concentrates && !(part.slot === 'own' && isAgain));
  return {
    action,
    swings: swingsOf(
      parts.filter((part) => canRun(part.action)),
      use.actorIds,
    ),
    spends: parts.flatMap((part) => part.spends),
    castsSpell: !isAgain && parts.some((part) => isSpell(part.whole)),
    concentration: keptUp && {
      name: keptUp.spellName,
      duration: keptUp.whole.duration,
      goesOn: goesOn(keptUp.whole),
    },
    unread: [...new Set(parts.flatMap((part) => [...part.whole.unread, ...part.action.unread]))],
    variants: variants.map(({ name }) => name),
    variant,
    routines,
    routine,
    levels,
    level,
    needsDc: needsDc(whole),
  };
}
