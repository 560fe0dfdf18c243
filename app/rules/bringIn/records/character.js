import { LIMITS } from '../../limits';
import { found } from '../findings';
import { asInteger } from '../values';
import { readFigure } from './figures';

const PERCEPTION = { min: 1, max: 50, fallback: null };

/** The finding for a player's character. Its party is made when the import is planned. */
export function characterFinding(character) {
  const { name, ac, maxHp, currentHp, initBonus, level, perception, notes } = character;
  const doubts = [...(character.doubts ?? [])];
  const fields = {
    name,
    ac: readFigure('AC', ac, { min: 1, max: 40, fallback: 10 }, doubts),
    maxHp: readFigure('HP', maxHp, { min: 1, max: LIMITS.hitPoints, fallback: 1 }, doubts),
    initBonus: readFigure('Initiative', initBonus, { min: -10, max: 20, fallback: 0 }, doubts),
    level: level ? readFigure('Level', level, { min: 1, max: 20, fallback: null }, doubts) : null,
    perception: perception ? readFigure('Passive Perception', perception, PERCEPTION, doubts) : null,
    notes,
  };
  const hp = asInteger(currentHp);
  fields.currentHp = hp !== null && hp < fields.maxHp ? Math.max(0, hp) : null;
  return found('characters', fields, doubts);
}
