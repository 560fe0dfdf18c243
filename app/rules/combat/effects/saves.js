// Saves that wait for the game master's answer. None of them holds up the fight.
import { CONCENTRATING } from '../conditions';
import { addEffect, concentrationOf, endEffect, removeCondition } from '../effects';
import { changeOne, findIn } from '../fight';

/** The combatant with what `change(save)` returns laid over each of its effects' saves. */
const changeSaves = ({ effects }, change) => ({
  effects: effects.map((effect) => {
    const fields = effect.save && change(effect.save, effect);
    return fields ? { ...effect, save: { ...effect.save, ...fields } } : effect;
  }),
});

const comesAt = ({ at = 'end' }, edge) => at === edge;

/** At one `edge` of a turn. A save that was failed in this round is not asked again after Previous. */
export const askSaves = (combatant, round, edge) =>
  changeSaves(
    combatant,
    (save) =>
      comesAt(save, edge) && save.dueRound === null && save.failedRound < round && { dueRound: round },
  );

export const withdrawSaves = (combatant, round, edge) =>
  changeSaves(combatant, (save) => comesAt(save, edge) && save.dueRound === round && { dueRound: null });

export const askSavesOnDamage = (combatant) =>
  changeSaves(combatant, ({ onDamage, hurts = 0 }) => onDamage && { hurts: hurts + 1 });

/** These are the first stage of something worse, and give way to it. */
const EARLY_STAGES = ['Restrained', 'Incapacitated'];

function worsen(fight, id, { id: effectId, name, conditions, byId, tiedTo, save }) {
  const { conditions: worse, rounds, repeats, rules } = save.worsens;
  return addEffect(endEffect(fight, { id, effectId }), {
    ids: [id],
    name: EARLY_STAGES.includes(name) ? '' : name,
    conditions: [...new Set([...conditions.filter((each) => !EARLY_STAGES.includes(each)), ...worse])],
    byId,
    rules,
    concentration: tiedTo !== null,
    duration: rounds ? { kind: 'rounds', rounds } : null,
    save: repeats ? { ability: save.ability, dc: save.dc } : null,
  });
}

/** One that damage brought is answered first, and does not stand for the turn's own. */
function failed(save) {
  if (save.hurts) return { hurts: save.hurts - 1 };
  return (
    save.dueRound !== null && {
      dueRound: null,
      failedRound: save.dueRound,
      ...(save.once && { at: 'never' }),
    }
  );
}

export function answerSave(fight, { id, effectId, saved }) {
  if (saved) return endEffect(fight, { id, effectId });
  const effect = findIn(fight, id).effects.find((each) => each.id === effectId);
  if (effect?.save?.worsens && !effect.save.hurts) return worsen(fight, id, effect);
  return changeOne(fight, id, (combatant) =>
    changeSaves(combatant, (save, each) => each === effect && failed(save)),
  );
}

export const answerConcentration = (fight, { id, kept }) =>
  changeOne(kept ? fight : removeCondition(fight, { ids: [id], condition: CONCENTRATING }), id, (each) => ({
    concentrationDcs: kept ? each.concentrationDcs.slice(1) : [],
  }));

/** Each is `{ combatant, ability, dc }`, with the `effect` that it would end unless it is for concentration. These come first. */
export function waitingSaves(fight) {
  const affected = fight.combatants.filter((each) => each.effects.length && !each.defeated);
  return [
    ...affected
      .filter(concentrationOf)
      .flatMap((combatant) => combatant.concentrationDcs.map((dc) => ({ combatant, ability: 'con', dc }))),
    ...affected.flatMap((combatant) =>
      combatant.effects
        .filter(({ save }) => save && (save.dueRound !== null || save.hurts))
        .map((effect) => ({ combatant, effect, ability: effect.save.ability, dc: effect.save.dc })),
    ),
  ];
}

/** The command that answers one of `waitingSaves`. `total` is given for a roll made in the app. */
export const answerTo = ({ combatant: { id }, effect }, passed, total) =>
  effect
    ? { type: 'answerSave', id, effectId: effect.id, saved: passed, total }
    : { type: 'answerConcentration', id, kept: passed, total };
