import { counted, dotted, sortBy } from './text';

export const currentHp = (character) => Math.min(character.currentHp ?? character.maxHp, character.maxHp);

export const isWounded = (character) => currentHp(character) < character.maxHp;

export const inSeatOrder = (characters) => sortBy(characters, (character) => character.order);

/** The fields that record a character's HP. */
export const hpFields = (character, hp, now) => ({
  currentHp: hp >= character.maxHp ? null : hp,
  hpChangedAt: now,
});

/** "4 characters · level 5 · 2 wounded" */
export function describeParty(characters) {
  const levels = characters.map((character) => character.level).filter(Boolean);
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const wounded = characters.filter(isWounded).length;
  return dotted(
    counted(characters.length, 'character'),
    levels.length > 0 && (low === high ? `level ${low}` : `levels ${low}–${high}`),
    wounded > 0 && `${wounded} wounded`,
  );
}
