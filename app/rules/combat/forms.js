// A combatant in another creature's form has that one's AC, actions and defences. Its own wait in `form.own`.
import { formHasOwnHp } from '../edition';
import { pick } from '../equal';
import { isIncapacitated } from './conditions';
import { canConcentrate, concentrationOf, isOrphaned, startConcentration, withEffects } from './effects';
import { changeEach, changeOne, findIn } from './fight';
import { leaveMob } from './mobs';

const BORROWED = ['ac', 'attacks', 'counters', 'defences', 'conditionImmunities'];
const HIT_POINTS = ['hp', 'maxHp', 'maxHpChange'];

/** A 'pool' form has HP of its own. The others give temporary HP, and Polymorph ends with them. */
export const hasFormHp = ({ form }) => form?.kind === 'pool';

const BORROWED_BY = {
  pool: [...BORROWED, ...HIT_POINTS],
  polymorph: [...BORROWED, 'tempHp'],
  'wild shape': BORROWED,
};

const borrowedBy = ({ form }) => BORROWED_BY[form.kind];

/** The combatant as it is under its form. */
export const ownForm = (combatant) =>
  combatant.form ? { ...combatant, ...pick(combatant.form.own, borrowedBy(combatant)) } : combatant;

/** Temporary HP does not stack, so Polymorph's take the place of any that it had. */
const keptOf = (combatant) => ({ ...pick(combatant, [...BORROWED, ...HIT_POINTS]), tempHp: 0 });

/** Changes what is under the form, and leaves the form on. */
export function changeOwnForm(combatant, change) {
  const own = change(ownForm(combatant));
  if (!combatant.form) return own;
  const form = { ...combatant.form, own: { ...combatant.form.own, ...pick(own, borrowedBy(combatant)) } };
  return { ...own, ...pick(combatant, borrowedBy(combatant)), form };
}

export const reverted = (combatant) => (combatant.form ? { ...ownForm(combatant), form: null } : combatant);

export const canTakeForm = ({ noHp, defeated, hp }) => !noHp && !defeated && hp > 0;

const SPELL = 'Polymorph';

/** Those whom a worked-out use turns into something else: the targets of a Polymorph who did not resist it. */
export const polymorphedBy = ({ plan, lines }) =>
  plan.concentration?.name.includes(SPELL)
    ? lines
        .filter(({ target, save }) => target && !save?.saved && canTakeForm(target))
        .map(({ target }) => target)
    : [];

/** The caster may have cast it already, for the slot or the save. A second form takes a second casting. */
function concentratingOnForm(fight, casterId) {
  const { id, name = '' } = concentrationOf(findIn(fight, casterId)) ?? {};
  const isInUse = fight.combatants.some(({ form }) => form?.byId === casterId && form.tiedTo === id);
  return name.includes(SPELL) && !isInUse ? fight : startConcentration(fight, { id: casterId, name: SPELL });
}

/**
 * `shape` is a recruit made from the other creature's stat block. With `byId`, the form ends with that caster's
 * concentration. One of a mob gets a row of its own.
 */
export function takeForm(fight, { id, shape, wildShape, byId = null }) {
  if (!canTakeForm(findIn(fight, id)) || (byId && !canConcentrate(findIn(fight, byId)))) return fight;
  const cast = byId ? concentratingOnForm(fight, byId) : fight;
  const tie = { byId, tiedTo: byId && concentrationOf(findIn(cast, byId)).id };
  return changeOne(leaveMob(cast, { id }), id, (combatant) => {
    // The form stands for the spell, whose own tag would outlast it.
    const others = combatant.effects.filter(
      (effect) => !byId || effect.byId !== byId || effect.tiedTo !== tie.tiedTo,
    );
    const own = withEffects(reverted(combatant), others);
    const kind = formHasOwnHp(fight.encounter.edition) ? 'pool' : wildShape ? 'wild shape' : 'polymorph';
    const form = {
      ...pick(shape, ['name', 'sourceType', 'sourceId', 'card']),
      kind,
      ...tie,
      own: keptOf(own),
    };
    const granted = { pool: 0, polymorph: shape.maxHp, 'wild shape': own.level ?? 1 }[kind];
    return { ...own, ...pick(shape, borrowedBy({ form })), form, tempHp: Math.max(own.tempHp, granted) };
  });
}

export const dropForm = (fight, { id }) => changeOne(fight, id, reverted);

export const dropEveryForm = (fight) => changeEach(fight, reverted);

const isOver = ({ form: { kind }, ...combatant }) =>
  combatant.defeated ||
  combatant.hp === 0 ||
  (kind === 'polymorph' && combatant.tempHp === 0) ||
  (kind === 'wild shape' && isIncapacitated(combatant));

export const settleForms = (fight) =>
  changeEach(fight, (each) => each.form && (isOver(each) || isOrphaned(fight, each.form)) && reverted(each));
