// A combatant in another creature's form has that one's AC, actions and defences. Its own wait in `form.own`.
import { formHasOwnHp } from '../edition';
import { pick } from '../equal';
import { has, isIncapacitated } from './conditions';
import { canConcentrate, concentrationOf, isOrphaned, startConcentration, withEffects } from './effects';
import { changeEach, changeOne, findIn } from './fight';
import { leaveMob } from './mobs';

const BORROWED = ['ac', 'attacks', 'counters', 'defences', 'conditionImmunities'];
const HIT_POINTS = ['hp', 'maxHp', 'maxHpChange'];

/** A pool is HP of the form's own, as in 2014. The others give temporary HP. Every form also ends at 0 HP. */
const KINDS = {
  pool: { borrows: HIT_POINTS },
  'wild shape pool': { borrows: HIT_POINTS, ends: (combatant) => has(combatant, 'Unconscious') },
  polymorph: { borrows: ['tempHp'], grants: ({ maxHp }) => maxHp, ends: ({ tempHp }) => tempHp === 0 },
  'wild shape': { borrows: [], grants: (_, { level }) => level ?? 1, ends: isIncapacitated },
};

function kindOf(edition, wildShape) {
  if (formHasOwnHp(edition)) return wildShape ? 'wild shape pool' : 'pool';
  return wildShape ? 'wild shape' : 'polymorph';
}

export const hasFormHp = ({ form }) => KINDS[form?.kind]?.borrows === HIT_POINTS;

const borrowedBy = ({ form }) => [...BORROWED, ...KINDS[form.kind].borrows];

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
    const kind = kindOf(fight.encounter.edition, wildShape);
    const form = {
      ...pick(shape, ['name', 'sourceType', 'sourceId', 'card']),
      kind,
      ...tie,
      halvedBy: 0,
      own: keptOf(own),
    };
    const granted = KINDS[kind].grants?.(shape, own) ?? 0;
    return { ...own, ...pick(shape, borrowedBy({ form })), form, tempHp: Math.max(own.tempHp, granted) };
  });
}

export const dropForm = (fight, { id }) => changeOne(fight, id, reverted);

export const dropEveryForm = (fight) => changeEach(fight, reverted);

const isOver = (combatant) =>
  combatant.defeated || combatant.hp === 0 || KINDS[combatant.form.kind].ends?.(combatant);

export const settleForms = (fight) =>
  changeEach(fight, (each) => each.form && (isOver(each) || isOrphaned(fight, each.form)) && reverted(each));
