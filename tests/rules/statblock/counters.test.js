import { readCounters } from '../../../app/rules/statblock/counters';

const read = (name, text = '') => readCounters({ sections: { actions: [{ name, text }] } });
const daily = (name, max) => ({ kind: 'daily', name, max });
const legendary = [{ name: 'Stamp', text: 'It stamps.' }];

test.each([
  ['Ash Cloud (Recharge 5–6)', '', 5],
  ['Ash Cloud (recharge 4-6)', '', 4],
  ['Ash Cloud (Crow Form Only; Recharges 6)', '', 6],
  ['Ash Cloud - Recharge 5-6', '', 5],
  ['Ash Cloud', 'Recharge 5-6. A cone of ash.', 5],
])('"%s" "%s" recharges on %i', (name, text, rechargeOn) => {
  expect(read(name, text)).toEqual([{ kind: 'recharge', name: 'Ash Cloud', max: 1, rechargeOn }]);
});

test.each([
  ['Howl (3/Day)', '', 3],
  ['Howl (2/ day, While Bloodied)', '', 2],
  ['Howl 2 per day', '', 2],
  ['Howl', '(2/day) It howls.', 2],
  ['Howl (Recharges after a Short or Long Rest)', '', 1],
  ['Howl (1/rest)', '', 1],
])('"%s" "%s" has %i uses', (name, text, max) => expect(read(name, text)).toEqual([daily('Howl', max)]));

test.each([
  ['Howl', 'Its Ash Cloud recharges 5 minutes later.'],
  ['Howl (1/Turn)', ''],
  ['Howl (Recharge Special)', ''],
  ['Howl (Costs 2 Actions)', ''],
])('"%s" "%s" has no counter', (name, text) => expect(read(name, text)).toEqual([]));

test.each(['Legendary Resistance (3/Day, or 4/Day in Lair)', 'legendary resistances (3)'])(
  '"%s" is three resistances',
  (name) => expect(read(name)).toMatchObject([{ kind: 'resistance', name: 'Resist', max: 3 }]),
);

test('legendary actions number what the block says, or else three, and need something to spend them on', () => {
  const maxOf = (block) => readCounters(block).map((counter) => counter.max);
  expect(maxOf({ legendaryUses: 2, sections: { legendary } })).toEqual([2]);
  expect(maxOf({ sections: { legendary } })).toEqual([3]);
  expect(maxOf({ legendaryUses: 3, sections: { legendary: [] } })).toEqual([]);
});

test('spells have a counter each, unless they may share their uses', () => {
  const text =
    'At will: spark\n3/day each: wall of soot (self only, level 3), *hush*\n2/day: a, b\n1/Day: Doom';
  expect(read('Innate Spellcasting', text)).toEqual([
    daily('Wall of Soot', 3),
    daily('Hush', 3),
    daily('Doom', 1),
  ]);
});

test('the most used counters come first, and no two share a name', () => {
  const entries = (...names) => names.map((name) => ({ name, text: '' }));
  const sections = {
    traits: entries('Howl (1/Day)', 'Legendary Resistance (2/Day)'),
    actions: entries('Howl (2/Day)', 'Ash (Recharge 6)'),
    legendary,
  };
  const names = readCounters({ sections }).map((counter) => counter.name);
  expect(names).toEqual(['Legendary', 'Resist', 'Ash', 'Howl', 'Howl 2']);
});
