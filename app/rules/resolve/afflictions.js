// Turns an effect that was read from a text into the command that puts it on a combatant.
import { isImmuneTo } from '../combat/conditions';
import { activeRow } from '../combat/mobs';

function durationOf({ fight, actor }, duration, owner) {
  if (duration?.kind === 'rounds') return { kind: 'rounds', rounds: duration.rounds };
  if (duration?.kind !== 'turn') return null;
  const anchorId = duration.of === 'target' ? owner.id : actor.id;
  return {
    kind: 'turn',
    edge: duration.edge,
    anchorId,
    thisTurn: !duration.next && duration.edge === 'end' && anchorId === fight.encounter.activeId,
  };
}

const isActive = (fight, id) => activeRow(fight).some((member) => member.id === id);

/** The same harm from the same source does not stack, unless it comes only once. */
export const ongoingKey = ({ id, name, byId, ongoing }) => `${name} ${ongoing.once ? id : byId}`;

const stored = (parts) => parts.map(({ dice, type }) => ({ dice, type }));

/** A repeated save as the effect's `save`. One whose failure deals damage has dice to propose, and so is its `ongoing`. */
function endingsOf(fight, { repeatSave, ongoing }, owner) {
  const endings = { save: null, ongoing: ongoing && { ...ongoing, parts: stored(ongoing.parts) } };
  if (!repeatSave?.dc) return endings;
  const { abilities, dc, edge, once, onDamage, fail } = repeatSave;
  const save = { ability: abilities[0], dc };
  const certain = fail.filter(({ when }) => !when);
  const parts = certain.flatMap((step) => step.parts ?? []);
  if (parts.length > 0 && edge && !ongoing)
    return { save: null, ongoing: { parts: stored(parts), edge, of: 'target', once, save } };
  const worse = certain.find(({ conditions }) => conditions?.length > 0);
  const conditions = worse?.conditions.filter((name) => !isImmuneTo(owner, name)) ?? [];
  const rounds = worse?.duration?.rounds;
  const rules = {
    ...(edge !== 'end' && { at: edge ?? 'never' }),
    ...(onDamage && { onDamage }),
    ...(once && { once }),
    // Its "next turn" is not the one under way.
    ...(once && isActive(fight, owner.id) && { failedRound: fight.encounter.round }),
    ...(conditions.length > 0 && {
      worsens: {
        conditions,
        ...(rounds && { rounds }),
        repeats: worse.repeatSave?.edge === 'end',
        ...(worse.rules && { rules: worse.rules }),
      },
    }),
  };
  return { ...endings, save: { ...save, rules } };
}

function chosenForm(run, step) {
  const { alternative } = step;
  const isOther = alternative && run.isOn(`${alternative} instead`, false);
  return isOther ? { ...step, name: alternative, conditions: [alternative] } : step;
}

/** A character's Dexterity is not known, and their AC is whatever the player says. */
function rulesFor({ rules }, creature) {
  if (!rules?.baseAc) return rules;
  const { baseAc, ...rest } = rules;
  return creature?.dexModifier !== undefined ? { ...rest, baseAc: baseAc + creature.dexModifier } : rest;
}

export function settleEffect(run, read, owner) {
  const step = chosenForm(run, read);
  const { name, duration, escapeDc } = step;
  const { line, swing, actor } = run;
  const immune = step.conditions.filter((condition) => isImmuneTo(owner, condition));
  const conditions = step.conditions.filter((condition) => !immune.includes(condition));
  if (immune.length > 0) line.notes.push(`immune to ${immune.join(', ')}`);
  // What comes with a condition, as paralysis "while poisoned" does, falls with it.
  if (immune.includes(name) || (immune.length > 0 && conditions.length === 0)) return;

  const outlastsSpell = ['Prone', 'Exhaustion'].includes(name);
  const endings = endingsOf(run.fight, step, owner);
  // Its second save settles it either way, and a timer would end it before that was asked.
  const awaitsSave = endings.save?.rules.worsens && duration?.kind === 'turn';
  const shown = conditions.length > 0 ? conditions.join(', ') : name;
  line.notes.push([shown, duration?.text, escapeDc && `(escape DC ${escapeDc})`].filter(Boolean).join(' '));
  const command = {
    type: 'addEffect',
    ids: [owner.id],
    name:
      (swing.spellName && !outlastsSpell && swing.spellName) ||
      (escapeDc ? `${name}, escape DC ${escapeDc}` : name),
    ...(conditions.length > 0 && { conditions }),
    byId: actor.id,
    concentration: Boolean(swing.concentrates) && !outlastsSpell,
    duration: awaitsSave ? null : durationOf(run, duration, owner),
    rules: rulesFor(step, run.creatureOf(owner)),
    ...endings,
  };
  run.commands.push(command);
  const { edge, of, once } = endings.ongoing ?? {};
  // The start of this turn has passed, so the damage waits for the next.
  if (edge === 'start' && !once && isActive(run.fight, of === 'source' ? actor.id : owner.id))
    run.commands.push({ type: 'markHandled', id: owner.id, key: ongoingKey(command) });
}
