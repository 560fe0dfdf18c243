import fc from 'fast-check';
import { readAction } from '../../../app/rules/actions/action';
import { readCreature } from '../../../app/rules/statblock/creature';
import { describeAction } from '../../support/content/describeAction';

const read = (text) => describeAction(readAction('Move', text));

test.each([
  ['Melee Weapon Attack: +2 to hit. Hit: 2 (1d6 — 1) piercing damage.', 'melee +2 {1d6-1 piercing}'],
  [
    'Melee Weapon Attack: +7 to hit. Hit: 15 (1d12 + 4 plus 1d8) slashing damage.',
    'melee +7 {1d12+1d8+4 slashing}',
  ],
  ['+7 to hit. Hit: 15 (1d12 + 1d8 + 4) slashing', 'melee +7 {1d12+1d8+4 slashing}'],
  ['+7 / 2d6+4', 'melee +7 {2d6+4}'],
  ['DC 15 Con save, 6d6 cold, half on a save', 'con 15 {6d6 cold} half'],
  [
    '+5 to hit, 1d8 piercing. DC 12 Con save or be poisoned for 1 minute.',
    'melee +5 {1d8 piercing, con 12 {Poisoned 10 rounds}}',
  ],
  [
    'Wisdom Saving Throw: DC 13, one creature. Failure: The target has the Stunned condition until the end of its next turn.',
    "wis 13 {Stunned to target's next end}",
  ],
  [
    '+5 to hit, 1d8 radiant. An undead creature hit by this must succeed on a DC 12 Cha save or be stunned.',
    'melee +5 {1d8 radiant, [off: If it is an undead creature hit by this] cha 12 {Stunned}}',
  ],
  [
    'DC 12 Wis save or be charmed. Whenever the target takes damage, it repeats the save.',
    'wis 12 {Charmed <wis 12 when hurt (normal)>}',
  ],
  [
    'One creature must succeed on a DC 12 Wis save or suffer one of these.\nDread. The target is frightened.\nGloom. It weeps.',
    'wis 12 {} | Dread: wis 12 {Frightened} | Gloom: ',
  ],
])('%s', (text, expected) => expect(read(text)).toBe(expected));

test.each([
  ['Multiattack', 'Two anchor attacks and one bite.', '2 Anchor, 1 Bite'],
  ['Multiattack', '2 anchor attacks', '2 Anchor'],
  ['Multiattack', 'Anchor x2, bite', '2 Anchor, 1 Bite'],
  ['Multiattack', '2x Anchor and 1x Bite', '2 Anchor, 1 Bite'],
  ['Multiattack', 'Makes two anchor attacks or three bites', '2 Anchor | 3 Bite'],
  ['Multiattack', 'She attacks twice with her anchor', '2 Anchor'],
  [
    'Multiattack',
    'If she is swimming, she uses her bite. She then makes two anchor attacks.',
    '[off: If it is swimming] 1 Bite, 2 Anchor',
  ],
  ['Swing', 'Makes one anchor attack.', '1 Anchor'],
  [
    'Rush',
    'She makes an anchor attack. On a hit, the target makes a DC 15 Dex save, falling prone on a failure.',
    '1 Anchor | [on after 1 hits: If the attack hits] dex 15 {Prone}',
  ],
  ['Rush', 'She makes a shield attack. On a hit, the target takes 2d6 fire damage.', ''],
])('%s: %s', (name, text, expected) => {
  const attacks = ['Anchor', 'Bite'].map((attack) => ({ name: attack, text: '+8 to hit, 2d10+4' }));
  const { actions } = readCreature({ name: 'Morgatha', sections: { actions: [{ name, text }, ...attacks] } });
  expect(describeAction(actions[0])).toBe(expected);
});

test('what cannot be rolled stays text', () => {
  const text = '+5 to hit. Hit: 2d6 + Str slashing';
  expect(readAction('Move', text)).toMatchObject({ steps: [], unread: [text] });
});

test('a typed card gives routines, costs, spells and traits', () => {
  const creature = readCreature({
    name: 'Warden',
    sections: {
      traits: [
        { name: 'Regeneration', text: 'The warden regains 10 hit points at the start of its turn.' },
        { name: 'Magic Resistance', text: '' },
        { name: 'Spellcasting', text: 'Spell save DC 14.\n1st level (3 slots): shield\n1/day: fireball' },
      ],
      actions: [
        { name: 'Multiattack', text: 'The warden makes two Glaive attacks.' },
        { name: 'Glaive', text: '+6 to hit, 2d10+4 slashing' },
      ],
      legendary: [{ name: 'Sweep (Costs 2 Actions)', text: 'The warden makes one Glaive attack.' }],
    },
  });
  const named = (name) => creature.actions.find((action) => action.name === name);
  expect(describeAction(named('Multiattack'))).toBe('2 Glaive');
  expect([named('Sweep').cost, describeAction(named('Sweep'))]).toEqual([2, '1 Glaive']);
  expect(named('Spellcasting').spellcasting).toMatchObject({
    dc: 14,
    slots: [{ level: 1, max: 3 }],
    spells: [
      { name: 'Shield', usesSlot: true },
      { name: 'Fireball', counter: 'Fireball' },
    ],
  });
  expect(creature).toMatchObject({
    magicResistance: true,
    reminders: [{ at: 'start', regeneration: { dice: { bonus: 10 } } }],
  });
});

test('any jumble of the game’s words is read without an error', () => {
  const words = fc.constantFrom(
    ...'+5 to hit,|Hit:|DC 12 Con save|or|and|half|2d6|7 (2d6)|fire damage|.|\n|(|)|the target is|poisoned|until the end of its next turn|On a failure,|repeats the save|if|makes two|Bite|attacks|1/day:|At will:|Failure:'.split(
      '|',
    ),
  );
  const text = fc.array(words, { maxLength: 14 }).map((list) => list.join(' '));
  fc.assert(
    fc.property(text, text, (first, second) => {
      const entries = ['Multiattack', 'Bite', 'Spellcasting'].map((name, at) => ({
        name,
        text: at === 1 ? first : second,
      }));
      const { actions } = readCreature({ name: 'It', sections: { actions: entries, traits: entries } });
      expect(actions.slice(0, 3).map((action) => action.text)).toEqual([second, first, second]);
    }),
    { numRuns: 300 },
  );
});
