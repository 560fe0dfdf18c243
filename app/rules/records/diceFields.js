import * as v from 'valibot';
import * as f from './fields';

/** The fields of one part of a damage roll. See rules/dice.js. */
export const damagePart = {
  dice: f.record({
    count: f.integer('Dice', 0, 200),
    sides: f.integer('Sides', 0, 1000),
    bonus: f.integer('Bonus', -9999, 9999),
    more: v.optional(
      v.array(f.record({ count: f.integer('Dice', -200, 200), sides: f.integer('Sides', 1, 1000) })),
    ),
  }),
  type: f.orNull(f.line('Damage type')),
};
