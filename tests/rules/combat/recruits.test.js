import fc from 'fast-check';
import { bossKind } from '../../../app/rules/kinds/boss';
import { combatantKind } from '../../../app/rules/kinds/combatant';
import { builtMonsters } from '../../support/content/builtContent';
import { sample } from '../../support/backups';
import { fightOf } from '../../support/fights';
import { seededDie } from '../../support/testApp';
import { bossBlock } from '../../../app/rules/boss';
import { check } from '../../../app/rules/records/fields';
import { parseOrThrow } from '../../../app/rules/records/forms';
import { fromBlock, hpOfBlock } from '../../../app/rules/combat/recruits';
import { creatureFromAttacks } from '../../../app/rules/resolve/uses';
import { loaded, propose } from '../../support/resolving';

const die = seededDie();

/** What is wrong with a block in a fight: it must be fit to store, and each attack must roll to numbers. */
function faultsOf(block, card) {
  const fight = fightOf([fromBlock('id', block, card)]);
  const [joined] = fight.combatants;
  const rolled = creatureFromAttacks(joined.attacks).actions.flatMap((action) => {
    const [{ attack, amounts }] = propose(fight, { actorIds: ['id'], action }, [], loaded(20, 6)).lines;
    return [attack.total, ...amounts.map(({ amount }) => amount)];
  });
  const { errors = {} } = check(combatantKind.schema, { ...joined, maxHp: hpOfBlock(block, die) });
  return [...Object.values(errors), ...rolled.filter((number) => !Number.isInteger(number))];
}

test('every monster in the built catalogue can join a fight, be hurt and attack', () => {
  const unfit = builtMonsters().filter((block) => !block.hp || faultsOf(block).length);
  expect(unfit.map((block) => block.id)).toEqual([]);
});

test('an attack with two kinds of dice keeps both in a fight, and a critical hit doubles both', () => {
  const actions = [{ name: 'Axe', text: '+6 to hit. Hit: 15 (1d12 + 4 plus 1d8) slashing' }];
  const fight = fightOf([fromBlock('id', { ...builtMonsters()[0], sections: { actions } })]);
  const [action] = creatureFromAttacks(fight.combatants[0].attacks).actions;
  const [{ amounts }] = propose(fight, { actorIds: ['id'], action }, [], (sides) => sides).lines;
  expect(amounts).toMatchObject([{ type: 'slashing', rolls: [12, 12, 8, 8], amount: 44 }]);
});

test('a boss can join a fight whatever its card says', () => {
  const number = fc.oneof(fc.nat(12), fc.nat(99_999));
  const word = fc.oneof(
    fc.constantFrom(
      'Melee Attack Roll:',
      'to hit,',
      'Hit:',
      'fire damage',
      'plus',
      'or',
      'if',
      '(Recharge 5–6)',
      '.',
    ),
    fc.constantFrom('x'.repeat(150), 'fire from', 'Legendary Resistance', 'Spellcasting'),
    number.map((n) => `+${n}`),
    number.map((n) => `(${n}/Day)`),
    fc.tuple(number, number, number).map(([a, b, c]) => `Hit: ${a}d${b} + ${c} cold damage`),
  );
  const words = (maxLength) => fc.array(word, { minLength: 1, maxLength }).map((list) => list.join(' '));
  const text = words(9).map((rest) => `+5 to hit. ${rest}`);
  const actions = fc.array(fc.record({ name: words(1), text }), { maxLength: 3 });
  const [base] = sample().data.bosses;
  fc.assert(
    fc.property(fc.record({ actions, resistances: words(9) }), (fields) => {
      const card = parseOrThrow(bossKind.schema, { ...base, ...fields });
      expect(faultsOf(bossBlock(card, '2024'), card)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
