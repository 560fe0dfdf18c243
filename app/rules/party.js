// A character's record has their sheet (name, AC, max HP…) and their state, which is what play has done to them.
import { equal } from './equal';
import { LIMITS } from './limits';
import { counted, dotted, sortBy } from './text';

export const UNHURT = {
  currentHp: null,
  tempHp: 0,
  maxHpChange: 0,
  exhaustion: 0,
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
  const { tempHp, maxHpChange, exhaustion, dead } = now;
  const hp = currentHp(now);
  const [successes, failures] = hp ? [0, 0] : [now.successes, now.failures];
  return {
    currentHp: isWounded(now) ? hp : null,
    tempHp,
    maxHpChange,
    exhaustion,
    successes,
    failures,
    dead,
  };
}

export const needsRest = (character) => !character.dead && !equal(stateOf(character), UNHURT);

export const hasLoweredMaximum = (character) => !character.dead && character.maxHpChange < 0;

/** All HP, one level of exhaustion less, and no temporary HP or changed maximum. The dead stay as they are. */
export function longRested(character, { keepsLoweredMaximum } = {}) {
  if (character.dead) return stateOf(character);
  const maxHpChange = keepsLoweredMaximum ? Math.min(0, character.maxHpChange) : 0;
  return { ...UNHURT, maxHpChange, exhaustion: Math.max(0, character.exhaustion - 1) };
}

export const shortRested = (character, healing) =>
  stateOf(character, !character.dead && { currentHp: currentHp(character) + healing });

export const living = (characters) => characters.filter(({ dead }) => !dead);

export const inSeatOrder = (characters) => sortBy(characters, (character) => character.order);

/** What has happened to a character, apart from wounds: "Stable · Exhaustion 2". Empty if nothing has. */
export function describeState(character) {
  const { dead, successes, tempHp, exhaustion, maxHpChange } = character;
  if (dead) return 'Dead';
  return dotted(
    currentHp(character) === 0 && (successes === 3 ? 'Stable' : 'Dying'),
    tempHp > 0 && `${tempHp} temporary HP`,
    exhaustion > 0 && `Exhaustion ${exhaustion}`,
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
export function describeLevels(characters) {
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
