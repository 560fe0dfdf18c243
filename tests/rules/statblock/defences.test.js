import { DAMAGE_TYPES, readConditionImmunities, readDefences } from '../../../app/rules/statblock/defences';

const resists = (resistances) =>
  Object.fromEntries(readDefences({ resistances }).map(({ type, when }) => [type, when]));
const weapons = (when) => ({ bludgeoning: when, piercing: when, slashing: when });
const MUNDANE = 'from nonmagical attacks';

test('each field gives its own effect', () => {
  expect(
    readDefences({ immunities: 'Poison', resistances: 'cold and acid.', vulnerabilities: 'FIRE' }),
  ).toEqual([
    { effect: 'immune', type: 'poison', when: null },
    { effect: 'resistant', type: 'cold', when: null },
    { effect: 'resistant', type: 'acid', when: null },
    { effect: 'vulnerable', type: 'fire', when: null },
  ]);
  expect(readDefences({ immunities: null, resistances: '' })).toEqual([]);
});

test.each([
  [`cold; bludgeoning, piercing, and slashing ${MUNDANE}`, { cold: null, ...weapons(MUNDANE) }],
  [`cold, bludgeoning, piercing and slashing damage ${MUNDANE}`, { cold: null, ...weapons(MUNDANE) }],
  ['nonmagical bludgeoning, piercing, slashing', weapons(MUNDANE)],
  ['damage from nonmagical, non-silvered weapons', weapons('from nonmagical, non-silvered weapons')],
  [`piercing ${MUNDANE} not made with cold iron`, { piercing: `${MUNDANE} not made with cold iron` }],
  ['fire, cold while in shadow', { fire: 'while in shadow', cold: 'while in shadow' }],
  ['psychic (when masked)', { psychic: 'when masked' }],
  ['psychic (when masked), fire', { psychic: 'when masked', fire: null }],
  [
    'either cold or fire (at birth), poison',
    { cold: 'either cold or fire (at birth)', fire: 'either cold or fire (at birth)', poison: null },
  ],
  ['acid, magical fire', { acid: null, fire: 'magical fire' }],
  ['slashing; slashing from axes', { slashing: null }],
  ['varies', {}],
])('"%s" keeps its conditions', (text, expected) => expect(resists(text)).toEqual(expected));

test('a defence against everything covers all thirteen types', () => {
  expect(DAMAGE_TYPES).toHaveLength(13);
  expect(Object.keys(resists('all damage'))).toEqual(DAMAGE_TYPES);
  expect(Object.values(resists('damage from spells'))).toEqual(Array(13).fill('from spells'));
  expect(Object.keys(resists('all except psychic'))).toEqual(
    DAMAGE_TYPES.filter((type) => type !== 'psychic'),
  );
});

test('condition immunities are named as the tracker names them', () => {
  const conditionImmunities = 'poisoned, CHARMED; exhausted, paralysed, sleepy';
  expect(readConditionImmunities({ conditionImmunities })).toEqual([
    'Charmed',
    'Exhaustion',
    'Paralyzed',
    'Poisoned',
  ]);
  expect(readConditionImmunities({})).toEqual([]);
});
