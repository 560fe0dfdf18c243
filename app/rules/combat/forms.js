// A combatant in another creature's form has that one's AC, actions and defences. Its own wait in `form.own`.
import { formHasOwnHp } from '../edition';
import { pick } from '../equal';
import { isIncapacitated } from './conditions';
import { changeEach, changeOne } from './fight';
import { leaveMob } from './mobs';

const BORROWED = ['ac', 'attacks', 'counters', 'defences', 'conditionImmunities'];
const HIT_POINTS = ['hp', 'maxHp', 'maxHpChange'];

/** A 'pool' form has HP of its own. The others give temporary HP, and Polymorph ends with them. */
export const hasFormHp = ({ form }) => form?.kind === 'pool';

const borrowedBy = (combatant) => (hasFormHp(combatant) ? [...BORROWED, ...HIT_POINTS] : BORROWED);

/** The combatant as it is under its form. */
export const ownForm = (combatant) =>
  combatant.form ? { ...combatant, ...pick(combatant.form.own, borrowedBy(combatant)) } : combatant;

const keptOf = (combatant) => pick(combatant, [...BORROWED, ...HIT_POINTS]);

/** Changes what is under the form, and leaves the form on. */
export function changeOwnForm(combatant, change) {
  const own = change(ownForm(combatant));
  if (!combatant.form) return own;
  const form = { ...combatant.form, own: { ...combatant.form.own, ...pick(own, borrowedBy(combatant)) } };
  return { ...own, ...pick(combatant, borrowedBy(combatant)), form };
}

export const reverted = (combatant) =>
  combatant.form
    ? { ...ownForm(combatant), form: null, ...(combatant.form.kind === 'polymorph' && { tempHp: 0 }) }
    : combatant;

/** `shape` is a recruit made from the other creature's stat block. One of a mob gets a row of its own. */
export const takeForm = (fight, { id, shape, wildShape }) =>
  changeOne(leaveMob(fight, { id }), id, (combatant) => {
    if (combatant.noHp || combatant.defeated || combatant.hp === 0) return null;
    const own = reverted(combatant);
    const kind = formHasOwnHp(fight.encounter.edition) ? 'pool' : wildShape ? 'wild shape' : 'polymorph';
    const form = { ...pick(shape, ['name', 'sourceType', 'sourceId', 'card']), kind, own: keptOf(own) };
    const granted = { pool: 0, polymorph: shape.maxHp, 'wild shape': own.level ?? 1 }[kind];
    return { ...own, ...pick(shape, borrowedBy({ form })), form, tempHp: Math.max(own.tempHp, granted) };
  });

export const dropForm = (fight, { id }) => changeOne(fight, id, reverted);

export const dropEveryForm = (fight) => changeEach(fight, reverted);

const isOver = ({ form: { kind }, ...combatant }) =>
  combatant.defeated ||
  combatant.hp === 0 ||
  (kind === 'polymorph' && combatant.tempHp === 0) ||
  (kind === 'wild shape' && isIncapacitated(combatant));

export const settleForms = (fight) =>
  changeEach(fight, (each) => each.form && isOver(each) && reverted(each));
