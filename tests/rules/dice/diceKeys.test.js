import { withKey } from '../../../app/rules/dice/diceKeys';

test.each([
  ['8 d6', '8d6'],
  ['d6 d6 d6', '3d6'],
  ['d20 d4 5', '1d20+1d4+5'],
  ['1 2 d10 + − 1', '12d10−1'],
  ['d20 − d4', '1d20−1d4'],
  ['2 d10 d100 delete', '2d10+1'],
  ['+ delete', ''],
])('the keys %s type %j', (keys, sum) => expect(keys.split(' ').reduce(withKey, '')).toBe(sum));
