// The conditions that outlast a fight, such as a curse or a poison with no duration. They are part of a character's
// state, as `{ name, untilRest }`.
import { equal } from '../../equal';
import { sortBy } from '../../text';
import { CONCENTRATING, EXHAUSTION, MARKERS } from '../conditions';
import { freeId, withEffects } from '../effects';
import { BLANK_EFFECT } from './schema';

/** These describe a moment of the fight, even where nobody took them off. Exhaustion carries as a level. */
export const ENDS_WITH_FIGHT = [
  ...['Frightened', 'Grappled', 'Incapacitated', 'Invisible', 'Paralyzed', 'Prone', 'Restrained', 'Stunned'],
  ...['Unconscious', CONCENTRATING, EXHAUSTION, ...MARKERS.keys()],
];

const isLasting = ({ conditions, timer, span, save, tiedTo, ongoing }) =>
  (!timer || span) &&
  !save &&
  !tiedTo &&
  !ongoing &&
  !conditions.some((name) => ENDS_WITH_FIGHT.includes(name));

export const inNameOrder = (lasting) => sortBy(lasting, ({ name }) => name);

export function lastingConditions({ effects }) {
  const lasting = effects.filter(isLasting);
  const names = [...new Set(lasting.flatMap((effect) => effect.conditions))];
  const untilRest = (name) =>
    lasting.every(({ conditions, span }) => span === 'hours' || !conditions.includes(name));
  return inNameOrder(names.map((name) => ({ name, untilRest: untilRest(name) })));
}

/** Those that it has already keep their source and timer. */
export function withLastingConditions(combatant, wanted) {
  const present = lastingConditions(combatant);
  if (equal(present, wanted)) return combatant;
  const staying = wanted.filter((one) => present.some((each) => equal(each, one)));
  const stays = (name) => staying.some((each) => each.name === name);
  const kept = combatant.effects
    .map((effect) =>
      isLasting(effect) ? { ...effect, conditions: effect.conditions.filter(stays) } : effect,
    )
    .filter((effect) => effect.conditions.length);
  const added = wanted
    .filter(({ name }) => !stays(name))
    .map(({ name, untilRest }, at) => ({
      ...BLANK_EFFECT,
      id: freeId(combatant) + at,
      conditions: [name],
      ...(untilRest && { span: 'hours' }),
    }));
  return withEffects(combatant, [...kept, ...added]);
}
