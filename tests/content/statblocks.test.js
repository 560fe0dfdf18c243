import { readAttacks } from '../../app/rules/statblock/attacks';
import { readCounters } from '../../app/rules/statblock/counters';
import { DAMAGE_TYPES, readDefences } from '../../app/rules/statblock/defences';
import { readSaves, splitRollable } from '../../app/rules/statblock/rollable';
import { builtMonsters, describeFull } from '../support/content/builtContent';

const monsters = builtMonsters();
const entries = monsters.flatMap(({ id, source, sections }) =>
  Object.entries(sections).flatMap(([section, list]) =>
    list.map((entry) => ({ id, source, section, ...entry })),
  ),
);
const attackLines = entries.filter(
  ({ section, text }) => section !== 'traits' && /(?:weapon|spell) attack:|attack roll:/i.test(text),
);

const average = ({ count, sides, bonus }) => Math.floor((count * (sides + 1)) / 2 + bonus);

/** Read, with the printed bonus, and with dice whose averages are the ones printed beside them. */
function isReadRightly(line) {
  const [attack] = readAttacks({ sections: { actions: [line] } });
  if (!attack) return false;
  const printed = [...line.text.matchAll(/(\d+) ?\(\d+d/g)].map((match) => Number(match[1]));
  const rolled = [...attack.damage, ...attack.extras].filter(({ dice }) => dice.count > 0);
  const opening = /Hit: (\d+)/.exec(line.text)?.[1];
  const first = attack.damage[0]?.dice;
  return (
    attack.toHit === Number(/(?:attack|roll): ?([-+]\d+)/i.exec(line.text)?.[1]) &&
    (!opening || (Boolean(first) && Math.max(1, average(first)) === Number(opening))) &&
    rolled.every(({ dice }) => printed.includes(Math.max(1, average(dice))))
  );
}

function shareRead(title, lines) {
  const read = lines.filter(isReadRightly).length;
  process.stderr.write(`Attack lines read in ${title}: ${read} of ${lines.length}\n`);
  return read / lines.length;
}

const linesOf = (source) => attackLines.filter((line) => line.source === source);

test('at least 98% of the attack lines in the 2014 SRD are read', () => {
  expect(shareRead('the 2014 SRD', linesOf('srd-2014'))).toBeGreaterThanOrEqual(0.98);
});

describeFull('attack lines beyond the 2014 SRD', () => {
  test('at least 98% of those in the 2024 SRD are read', () => {
    expect(shareRead('the 2024 SRD', linesOf('srd-2024'))).toBeGreaterThanOrEqual(0.98);
  });

  test('at least 97% of those in the whole catalogue are read', () => {
    expect(shareRead('the whole catalogue', attackLines)).toBeGreaterThanOrEqual(0.97);
  });
});

test('splitting an entry into rolls loses none of its text', () => {
  const joined = (text) => splitRollable(text).reduce((all, piece) => all + piece.text, '');
  expect(entries.filter(({ text }) => joined(text) !== text)).toEqual([]);
});

test('every printed recharge and daily limit has a counter', () => {
  const limited = entries.filter(({ name }) => /Recharges? \d|\d\/Day/i.test(name));
  const counted = (entry) => readCounters({ sections: { actions: [entry] } }).length > 0;
  expect(limited.length).toBeGreaterThan(50);
  expect(limited.filter((entry) => !counted(entry))).toEqual([]);
});

test('a defence against nonmagical weapons is never unconditional', () => {
  const guarded = monsters.filter(({ resistances }) => /slashing from nonmagical/i.test(resistances));
  const slashing = (monster) =>
    readDefences(monster).find(({ effect, type }) => effect === 'resistant' && type === 'slashing');
  expect(guarded.length).toBeGreaterThan(10);
  expect(guarded.filter((monster) => !slashing(monster).when).map(({ id }) => id)).toEqual([]);
});

test('every monster has six saves, and defences of known types only', () => {
  const isSound = (monster) =>
    Object.values(readSaves(monster)).filter(Number.isInteger).length === 6 &&
    readDefences(monster).every(({ type }) => DAMAGE_TYPES.includes(type));
  expect(monsters.filter((monster) => !isSound(monster)).map(({ id }) => id)).toEqual([]);
});

test('the 2014 Adult Red Dragon is read whole', () => {
  const dragon = monsters.find(({ id }) => id === 'srd-2014:adult-red-dragon');
  expect(
    readAttacks(dragon).map(({ name, toHit, damage }) => [name, toHit, damage.map(({ type }) => type)]),
  ).toEqual([
    ['Bite', 14, ['piercing', 'fire']],
    ['Claw', 14, ['slashing']],
    ['Tail', 14, ['bludgeoning']],
  ]);
  expect(readCounters(dragon)).toEqual([
    { kind: 'legendary', name: 'Legendary', max: 3 },
    { kind: 'resistance', name: 'Resist', max: 3 },
    { kind: 'recharge', name: 'Fire Breath', max: 1, rechargeOn: 5 },
  ]);
  expect(readSaves(dragon)).toEqual({ str: 8, dex: 6, con: 13, int: 3, wis: 7, cha: 11 });
  expect(readDefences(dragon)).toEqual([{ effect: 'immune', type: 'fire', when: null }]);
});
