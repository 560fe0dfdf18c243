// A character as a row of a fight and as a record of a party are two shapes of one state.
import { CONDITIONS } from '../../reference/conditionText';
import { pick } from '../../equal';
import { currentHp, currentMaxHp, stateOf } from '../../party';
import { DAMAGE_TYPES } from '../../statblock/defences';
import { lastingExhaustion, withLastingExhaustion } from '../effects';
import { lastingConditions, withLastingConditions } from '../effects/lasting';
import { changeEach } from '../fight';
import { changeOwnForm, ownForm } from '../forms';

const PLAIN_FIELDS = ['name', 'ac', 'initBonus', 'level'];
const SHEET = ['partyId', ...PLAIN_FIELDS, 'maxHp', 'resistances', 'immunities'];

/** A row in the shape of a character's record. */
export function asCharacter(combatant) {
  const { id, name, hp, maxHp, maxHpChange, halvedBy, tempHp, successes, failures, defeated } =
    ownForm(combatant);
  const carried = { exhaustion: lastingExhaustion(combatant), lasting: lastingConditions(combatant) };
  const state = { currentHp: hp, maxHpChange, halvedBy, tempHp, successes, failures, dead: defeated };
  return { id, name, maxHp: maxHp - maxHpChange, ...carried, ...state };
}

export const stateInFight = (combatant) => stateOf(asCharacter(combatant));

/** The row in `state`. `maxHp` is that of the character's sheet. */
export function withState(combatant, state, maxHp = asCharacter(combatant).maxHp) {
  const character = { maxHp, ...state };
  const points = {
    ...pick(stateOf(character), ['tempHp', 'maxHpChange', 'halvedBy', 'successes', 'failures']),
    hp: currentHp(character),
    maxHp: currentMaxHp(character),
    defeated: state.dead,
  };
  const affected = withLastingConditions(withLastingExhaustion(combatant, state.exhaustion), state.lasting);
  return changeOwnForm(affected, (own) => ({ ...own, ...points }));
}

/** As after a rest. `states` are `{ id, state }`. */
export const setStates = (fight, { states }) =>
  changeEach(fight, (combatant) => {
    const change = states.find(({ id }) => id === combatant.id);
    return change && withState(combatant, change.state);
  });

/** A record's sheet and state, as its row remembers them. */
export const baselineOf = (character) => ({
  ...pick(character, SHEET),
  state: stateOf(character),
  unsent: false,
});

export function sheetFields({ resistances, immunities, ...character }) {
  const rows = (effect, names) =>
    DAMAGE_TYPES.filter((type) => names.includes(type)).map((type) => ({ effect, type, when: null }));
  return {
    ...pick(character, PLAIN_FIELDS),
    defences: [...rows('immune', immunities), ...rows('resistant', resistances)],
    conditionImmunities: CONDITIONS.filter((name) => immunities.includes(name)),
  };
}
