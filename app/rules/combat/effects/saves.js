// Saves that wait for the game master's answer. None of them holds up the fight.
import { CONCENTRATING } from '../conditions';
import { concentrationOf, endEffect, removeCondition } from '../effects';
import { changeOne } from '../fight';

/** The combatant with what `change(save)` returns laid over each of its effects' saves. */
const changeSaves = ({ effects }, change) => ({
  effects: effects.map((effect) => {
    const fields = effect.save && change(effect.save, effect);
    return fields ? { ...effect, save: { ...effect.save, ...fields } } : effect;
  }),
});

/** At the end of a turn. A save that was failed in this round is not asked again after Previous. */
export const askSaves = (combatant, round) =>
  changeSaves(combatant, (save) => save.dueRound === null && save.failedRound < round && { dueRound: round });

export const withdrawSaves = (combatant, round) =>
  changeSaves(combatant, (save) => save.dueRound === round && { dueRound: null });

export function answerSave(fight, { id, effectId, saved }) {
  if (saved) return endEffect(fight, { id, effectId });
  const fail = ({ dueRound }, effect) =>
    effect.id === effectId && dueRound !== null && { dueRound: null, failedRound: dueRound };
  return changeOne(fight, id, (combatant) => changeSaves(combatant, fail));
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
        .filter(({ save }) => save && save.dueRound !== null)
        .map((effect) => ({ combatant, effect, ability: effect.save.ability, dc: effect.save.dc })),
    ),
  ];
}

/** The command that answers one of `waitingSaves`. `total` is given for a roll made in the app. */
export const answerTo = ({ combatant: { id }, effect }, passed, total) =>
  effect
    ? { type: 'answerSave', id, effectId: effect.id, saved: passed, total }
    : { type: 'answerConcentration', id, kept: passed, total };
