// The conditions that outlast a fight, such as a curse or a poison with no duration. They are part of a character's
// state, as `{ name, untilRest, rules }`.
import { equal } from '../../equal';
import { sortBy } from '../../text';
import { CONCENTRATING, effectsGiving, EXHAUSTION, MARKERS } from '../conditions';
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

/** A condition, with what the `effects` that give it do besides, as a curse stops healing. */
function asLasting(name, effects) {
  // `hangsOn` ties the conditions of one effect together, and here each stands alone.
  const { hangsOn: _, ...rules } = Object.assign({}, ...effects.map((effect) => effect.rules));
  const untilRest = effects.every(({ span }) => span === 'hours');
  return { name, untilRest, ...(Object.keys(rules).length > 0 && { rules }) };
}

export function lastingConditions({ effects }) {
  const lasting = effects.filter(isLasting);
  const names = [...new Set(lasting.flatMap((effect) => effect.conditions))];
  return inNameOrder(names.map((name) => asLasting(name, effectsGiving({ effects: lasting }, name))));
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
    .map(({ name, untilRest, rules }, at) => ({
      ...BLANK_EFFECT,
      id: freeId(combatant) + at,
      conditions: [name],
      ...(untilRest && { span: 'hours' }),
      ...(rules && { rules }),
    }));
  return withEffects(combatant, [...kept, ...added]);
}
