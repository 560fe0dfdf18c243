// The chips that choose targets. A group is `{ key, name, members }`.
import { allSteps } from '../actions/action';
import { isCharacter, isEnemy } from '../combat/fight';
import { isDown } from '../combat/hitPoints';
import { rowsOf, splitName } from '../combat/mobs';

const FIRST_CHIPS = 8;

const stepsOf = (plan) => allSteps(plan.swings.flatMap(({ action }) => action.steps));

/** Healing, and an effect that nobody resists, is for the actor's own side. */
const isKind = (plan) =>
  stepsOf(plan).every(({ kind }) => ['heal', 'tempHp', 'effect'].includes(kind)) &&
  !plan.variants.includes('Later');

/** The abilities that its targets save with. Undefined if it opens with an attack, or forces no save. */
export const saveAbilitiesOf = (plan) =>
  stepsOf(plan).find(({ kind }) => kind === 'attack' || kind === 'save')?.abilities;

const isVolley = (plan) => plan.swings.every(({ aim }) => aim !== 'all');

const mostTargets = (plan) =>
  isVolley(plan)
    ? plan.swings.filter(({ aim }) => aim === 'one').length
    : (plan.action.targets.count ?? Infinity);

const alone = (combatant) => ({ key: combatant.id, name: combatant.name, members: [combatant] });

/** `first` has the side that the use is meant for, a mob or the party to a chip. `rest` has everyone else, singly too. */
export function targetGroups(fight, actor, plan) {
  const helps = isKind(plan);
  const rows = rowsOf(fight.combatants)
    .map((row) => row.filter(({ defeated, noHp }) => !defeated && !noHp))
    .filter((row) => row.length > 0);
  const groups = rows.map((row) =>
    row.length > 1
      ? { key: `mob ${row[0].id}`, name: splitName(row[0].name).stem, members: row }
      : alone(row[0]),
  );
  const sparesTheDown = plan.swings.some(({ aim }) => aim === 'one');
  const party = rows.flat().filter((each) => isCharacter(each) && !(sparesTheDown && isDown(each)));
  if (party.length > 1 && mostTargets(plan) > 1)
    groups.unshift({ key: 'party', name: 'Party', members: party });

  const isMeant = ({ members }) => (isEnemy(members[0]) === isEnemy(actor)) === helps;
  const first = groups.filter(isMeant).slice(0, FIRST_CHIPS);
  const singly = rows.filter((row) => row.length > 1).flat();
  return { first, rest: [...groups.filter((group) => !first.includes(group)), ...singly.map(alone)] };
}

/** The targets after a tap on a group. With too few attacks to go round, the earliest choices give way. */
export function toggleGroup(targets, { members }, plan) {
  const ids = members.map(({ id }) => id);
  const most = mostTargets(plan);
  const wanted = ids.slice(0, Math.max(1, most));
  if (wanted.every((id) => targets.includes(id))) return targets.filter((id) => !ids.includes(id));
  const joined = [...new Set([...targets, ...wanted])];
  return isVolley(plan) ? joined.slice(-most) : joined;
}
