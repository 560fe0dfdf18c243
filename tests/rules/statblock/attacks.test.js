import * as fc from 'fast-check';
import { formatDice } from '../../../app/rules/dice';
import { readAttacks } from '../../../app/rules/statblock/attacks';
import { DAMAGE_TYPES } from '../../../app/rules/statblock/defences';

const read = (text, name = 'Hook') => readAttacks({ sections: { actions: [{ name, text }] } })[0];
const hit = (text) => read(`Melee Weapon Attack: +5 to hit, reach 5 ft., one target. Hit: ${text}`);
const part = ({ dice, type }) => `${formatDice(dice)} ${type}`;
const extra = (one) => `${one.label} ${one.replaces ? '=' : '+'} ${part(one)}`;
const summary = ({ damage, extras }) => [damage.map(part).join(', '), ...extras.map(extra)].join(' | ');

test('an attack has its short name, bonus, damage and text', () => {
  const text = 'Melee Attack Roll: +7, reach 10 ft. Hit: 12 (2d8 + 3) Cold damage.';
  expect(read(text, 'Icicle (Recharge 5–6)')).toEqual({
    name: 'Icicle',
    toHit: 7,
    damage: [{ dice: { count: 2, sides: 8, bonus: 3 }, type: 'cold' }],
    extras: [],
    text,
  });
});

test.each([
  ['1 piercing damage.', '1 piercing'],
  ['2 (1d6 — 1) piercing', '1d6-1 piercing'],
  ['15 (1d12 + 4 plus 1d8) slashing', '1d12+1d8+4 slashing'],
  ['15 (1d12 + 1d8 + 4) fire damage.', '1d12+1d8+4 fire'],
  ['(1d12 + 1d8 + 4)', '1d12+1d8+4 null'],
  ['1 (1d4 − 1) slashing damage, and the target is soaked.', '1d4-1 slashing'],
  ['5 (1d6 + 2) cold damage plus 2 (1d4) acid damage and 1 fire damage.', '1d6+2 cold, 1d4 acid, 1 fire'],
  ['5 (2d4) cold damage, and the target takes 2 (1d4) acid damage.', '2d4 cold, 1d4 acid'],
  ['5 (2d4) cold damage plus 2 (1d4) acid or fire damage (its choice).', '2d4 cold, 1d4 null'],
  ['5 (2d4) cold damage or 5 (2d4) fire damage.', '2d4 null'],
  ['The target takes 5 (2d4) cold damage.', '2d4 cold'],
  ['The target is hooked (escape DC 12) and takes 5 (2d4) cold damage.', '2d4 cold'],
  ['The target is hooked (escape DC 12).', ''],
  ['The target is hooked. Until it is freed, it takes 5 (2d4) cold damage a round.', ''],
])('every hit deals: %s', (text, expected) => expect(summary(hit(text))).toBe(expected));

test.each([
  [
    '4 (1d8) cold damage, or 5 (1d10) cold damage if swung with two hands, plus 2 (1d4) acid damage.',
    '1d8 cold, 1d4 acid | Two hands = 1d10 cold',
  ],
  [
    '4 (1d8) cold damage plus 1 acid damage, or 5 (1d10) cold damage plus 1 acid damage in two hands.',
    '1d8 cold, 1 acid | Two hands = 1d10 cold',
  ],
  [
    '9 (2d8) Cold damage—or 4 (1d8) Cold damage if the flock is Bloodied—plus 1 Acid damage.',
    '2d8 cold, 1 acid | Bloodied = 1d8 cold',
  ],
  ['4 (1d8) cold damage, or 9 (2d8) if the target is Bloodied.', '1d8 cold | Bloodied target = 2d8 cold'],
  ['4 (1d8) cold damage, or 9 (2d8) if it is not bloodied.', "1d8 cold | If it isn't bloodied = 2d8 cold"],
  [
    '3 (1d6) cold damage, 4 (1d8) cold damage in two hands, or 9 (2d8) cold damage while glowing.',
    '1d6 cold | Two hands = 1d8 cold | While glowing = 2d8 cold',
  ],
  [
    '4 (1d8) Cold damage, plus 2 (1d4) Cold damage if it had Advantage.',
    '1d8 cold | With advantage + 1d4 cold',
  ],
  [
    '4 (1d8) Cold damage. If the yak moved 15 feet toward it, the target takes an extra 7 (2d6) Cold damage.',
    '1d8 cold | Charge + 2d6 cold',
  ],
  [
    '1 cold damage, and the target makes a DC 9 Wisdom saving throw, taking 7 (2d6) psychic damage if it fails.',
    '1 cold | Failed save + 2d6 psychic',
  ],
])('some hits deal: %s', (text, expected) => expect(summary(hit(text))).toBe(expected));

test('a critical hit doubles an extra, unless it is behind a saving throw', () => {
  const { extras } = hit('1d6 cold, or 1d8 cold two-handed. DC 12 Con save or take 2d6 poison.');
  expect(extras.map(({ label, doubles }) => [label, doubles])).toEqual([
    ['Two hands', true],
    ['Failed save', false],
  ]);
});

test.each([
  '4 (1d8) cold damage plus 3 (1d6) ongoing fire damage.',
  '4 (1d8) cold damage, and the target takes 3 (1d6) acid damage at the end of its next turn.',
  '4 (1d8) cold damage, and it must pass a DC 9 saving throw or take 3 (1d6) acid damage every hour.',
  '4 (1d8) cold damage, and the target forgets 1d4 words.',
  '4 (1d8) cold damage plus 3 (1d6) fire damage for each candle still lit.',
  '4 (1d8) cold damage. The hook then regains 3 (1d6) hit points.',
])('the rest stays plain text: %s', (text) => expect(summary(hit(text))).toBe('1d8 cold'));

test('an alternative that changes two parts is not offered as changing one', () => {
  const text = '4d6 cold damage plus 2d6 acid damage, or 2d6 cold damage plus 1d6 acid damage if bloodied.';
  expect(summary(hit(text))).toBe('4d6 cold, 2d6 acid');
});

test.each([
  ['+6 to hit, 2d10+4 slashing', '2d10+4 slashing'],
  ['+6 TO HIT: 2D10 + 4 Slashing + 1d6 Fire', '2d10+4 slashing, 1d6 fire'],
  ['Melee, +6 to hit, reach 10 ft. 2d10+4 slashing, 1d6 fire.', '2d10+4 slashing, 1d6 fire'],
  ['+6 / 2d6+4', '2d6+4 null'],
  ['+6 — 1d12 + 1d8 + 4 slashing', '1d12+1d8+4 slashing'],
  ['+6, 1d8+3 + 12d6 fire', '1d8+3 null, 12d6 fire'],
  ['+6, 1d8+2d6 fire', '1d8 null, 2d6 fire'],
  ['To hit: +6, damage: 3d6', '3d6 null'],
  ['Attack +6; 3d6 cold dmg, knocks prone', '3d6 cold'],
  ['**Melee Weapon Attack:** +6 to hit.\n*Hit:* 3d6 cold (magical)', '3d6 cold'],
  ['+6 to hit, 1d8+3 slashing (1d10+3 two-handed)', '1d8+3 slashing | Two hands = 1d10+3 slashing'],
  ['+6 to hit, DC 14 Con save or take 3d6 poison', ' | Failed save + 3d6 poison'],
  ['+6 to hit', ''],
])('a typed attack is read: %s', (text, expected) => {
  expect([read(text).toHit, summary(read(text))]).toEqual([6, expected]);
});

test.each([
  'It makes two Hook attacks.',
  'Each creature in the cone makes a DC 14 Dexterity save, taking 8d6 fire damage.',
  'It casts spells (save DC 13, +5 to hit with spell attacks).',
  'Its allies gain +2 to hit until dawn.',
  '+2 to hit and damage for a minute.',
  '+6 to hit, 2d6+STR slashing',
  '+6 to hit, 9999d6 fire',
  '',
])('this is not rolled as an attack: %s', (text) => expect(read(text)).toBeUndefined());

test('attacks come from every kind of action, under names that differ', () => {
  const entry = (name) => [{ name, text: '–1 to hit, 1d4 acid' }];
  const sections = {
    traits: entry('Ooze'),
    actions: [...entry('Bite (Eel Form)'), ...entry('Bite (Crab Form)')],
    bonusActions: entry('Nip 2/day'),
    reactions: entry('Snap.'),
    legendary: entry('Lash (Costs 2 Actions)'),
  };
  const attacks = readAttacks({ sections });
  expect(attacks.map(({ name }) => name)).toEqual(['Bite', 'Bite 2', 'Nip', 'Snap', 'Lash']);
  expect(attacks[0].toHit).toBe(-1);
});

test('any list of parts is read back as it was typed', () => {
  const dice = fc.record({
    count: fc.integer({ min: 1, max: 40 }),
    sides: fc.constantFrom(4, 6, 8, 10, 12, 20),
    bonus: fc.integer({ min: -5, max: 30 }),
  });
  const parts = fc.array(fc.record({ dice, type: fc.constantFrom(...DAMAGE_TYPES) }), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(parts, fc.constantFrom(' plus ', ' + ', ' damage and '), (damage, joint) => {
      expect(read(`+3 to hit, ${damage.map(part).join(joint)}`).damage).toEqual(damage);
    }),
  );
});

test('no jumble of words gives a part that cannot be rolled', () => {
  const words = ['1d6', '7 (2d6)', '3', 'fire', 'damage', 'or', 'plus', ',', '(', 'if', 'two hands', '.'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 14 }), (jumble) => {
      const { damage = [], extras = [] } = hit(jumble.join(' ')) ?? {};
      for (const one of [...damage, ...extras]) expect(part(one)).toMatch(/^(1d6|2d6|3) (fire|null)$/);
    }),
    { numRuns: 2000 },
  );
});
