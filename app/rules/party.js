// A character's record has their sheet (name, AC, max HP…) and their state, which is what play has done to them.
import { exhaustionHalvesMaximum } from './edition';
import { equal } from './equal';
import { LIMITS } from './limits';
import { counted, dotted, sortBy } from './text';

export const UNHURT = {
  currentHp: null,
  tempHp: 0,
  maxHpChange: 0,
  exhaustion: 0,
  halvedBy: 0,
  lasting: [],
  successes: 0,
  failures: 0,
  dead: false,
};

export const currentMaxHp = ({ maxHp, maxHpChange }) =>
  Math.max(0, Math.min(LIMITS.hitPoints, maxHp + maxHpChange));

export const currentHp = (character) => Math.min(character.currentHp ?? Infinity, currentMaxHp(character));

export const isWounded = (character) => currentHp(character) < currentMaxHp(character);

/** Their state, with `changes` laid over it, in the one form that can be compared. */
export function stateOf(character, changes) {
  const now = { ...character, ...changes };
  const { tempHp, maxHpChange, exhaustion, halvedBy, lasting, dead } = now;
  const hp = currentHp(now);
  const [successes, failures] = hp ? [0, 0] : [now.successes, now.failures];
  return {
    currentHp: isWounded(now) ? hp : null,
    tempHp,
    maxHpChange,
    exhaustion,
    halvedBy,
    lasting,
    successes,
    failures,
    dead,
  };
}

/** What halving takes from a `whole` maximum. The half is rounded down, but never to nothing. */
export const halvingOf = (whole, halved) => (halved && whole > 1 ? Math.ceil(whole / 2) : 0);

/** Their state with the maximum halved or whole, as their exhaustion has it in this edition. */
export function withExhaustedMaximum(character, edition) {
  const halved = exhaustionHalvesMaximum(character.exhaustion, edition);
  if (halved === character.halvedBy > 0) return stateOf(character);
  const halvedBy = halvingOf(currentMaxHp(character), halved);
  const maxHpChange = character.maxHpChange + character.halvedBy - halvedBy;
  return stateOf(character, { halvedBy, maxHpChange, currentHp: currentHp(character) });
}

/** How far drains and spells have moved the maximum. */
const ownMaxHpChange = ({ maxHpChange, halvedBy }) => maxHpChange + halvedBy;

const outlastingRest = ({ lasting }) => lasting.filter(({ untilRest }) => !untilRest);

export const needsRest = (character) =>
  !character.dead && !equal(stateOf(character), { ...UNHURT, lasting: outlastingRest(character) });

export const hasLoweredMaximum = (character) => !character.dead && ownMaxHpChange(character) < 0;

/**
 * All HP, one level of exhaustion less, and no temporary HP, changed maximum or condition of a few hours.
 * The dead stay as they are.
 */
export function longRested(character, { keepsLoweredMaximum, edition } = {}) {
  if (character.dead) return stateOf(character);
  const maxHpChange = keepsLoweredMaximum ? Math.min(0, ownMaxHpChange(character)) : 0;
  const exhaustion = Math.max(0, character.exhaustion - 1);
  const rested = { ...character, ...UNHURT, maxHpChange, exhaustion, lasting: outlastingRest(character) };
  return withExhaustedMaximum(rested, edition);
}

export const shortRested = (character, healing) =>
  stateOf(character, !character.dead && { currentHp: currentHp(character) + healing });

export const living = (characters) => characters.filter(({ dead }) => !dead);

export const inSeatOrder = (characters) => sortBy(characters, (character) => character.order);

/** What has happened to a character, apart from wounds: "Stable · Exhaustion 2". Empty if nothing has. */
export function describeState(character) {
  const { dead, successes, tempHp, exhaustion, halvedBy, lasting } = character;
  const maxHpChange = ownMaxHpChange(character);
  if (dead) return 'Dead';
  return dotted(
    currentHp(character) === 0 && (successes === 3 ? 'Stable' : 'Dying'),
    tempHp > 0 && `${tempHp} temporary HP`,
    exhaustion > 0 && `Exhaustion ${exhaustion}`,
    ...lasting.map(({ name }) => name),
    halvedBy > 0 && 'Maximum halved',
    maxHpChange !== 0 && `Maximum ${maxHpChange < 0 ? 'lowered' : 'raised'} from ${character.maxHp}`,
  );
}

/** "20 of 38 HP · Exhaustion 2" */
export const describeHealth = (character) =>
  dotted(
    !character.dead && `${currentHp(character)} of ${currentMaxHp(character)} HP`,
    describeState(character),
  );

/** "level 5" or "levels 4–5". Empty if nobody has one. */
function describeLevels(characters) {
  const levels = characters.map((character) => character.level).filter(Boolean);
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  if (levels.length === 0) return '';
  return low === high ? `level ${low}` : `levels ${low}–${high}`;
}

/** "4 characters · level 5 · 2 wounded" */
export function describeParty(characters) {
  const alive = living(characters);
  const wounded = alive.filter(isWounded).length;
  return dotted(
    counted(characters.length, 'character'),
    describeLevels(characters),
    wounded > 0 && `${wounded} wounded`,
    alive.length < characters.length && `${characters.length - alive.length} dead`,
  );
}
