import { bossBlock } from '../../../app/rules/boss';
import { readAttacks } from '../../../app/rules/statblock/attacks';
import { findingsIn, namesOf, recordsIn } from '../../support/bringIn/reading';
import { GM_BINDER, HOMEBREWERY, PDF_2014, PDF_2024 } from '../../support/bringIn/samples';

const cardOf = (text) => recordsIn(text, 'bosses')[0];
const withTable = (table, body = '') =>
  `Pup\nTiny beast, unaligned\nAC 12\nHP 3 (1d4 + 1)\n${table}\nCR 0\n${body}`;
const SCORES = { str: 3, dex: 15, con: 12, int: 2, wis: 11, cha: 7 };
const TABLE = 'STR DEX CON INT WIS CHA\n3 15 12 2 11 7';

test('a 2014 block with hard wraps gives a whole card', () => {
  const [{ record, doubts }, ...others] = findingsIn(PDF_2014);
  expect([doubts, others]).toEqual([[], []]);
  expect(record).toMatchObject({
    ...{ name: 'Bog Warden', size: 'Large', type: 'plant', subtype: 'fungus', alignment: 'neutral evil' },
    ...{ ac: 15, acNote: 'natural armor', hp: 76, hpDice: '9d10 + 27', speed: '20 ft., swim 30 ft.' },
    abilities: { str: 18, dex: 8, con: 16, int: 7, wis: 14, cha: 5 },
    saves: 'Con +6, Wis +5',
    resistances: 'cold; bludgeoning and piercing from nonmagical attacks',
    languages: "understands all languages but can't speak",
    ...{ crOverride: '5', editionOverride: '2014', initBonus: null, legendaryUses: 2, description: '' },
    legendary: [
      { name: 'Lash (Costs 2 Actions)', text: 'The warden attacks with its Mire Fist.' },
      { name: 'Sink', text: 'The warden sinks into the mud.' },
    ],
  });
  expect(namesOf(record.traits)).toEqual(['Spellcasting', 'Rooted']);
  expect(record.traits[0].text).toContain(
    ':\n• Cantrips (at will): druidcraft, poison spray\n• 1st level (4 slots):',
  );
  expect(record.actions[1].name).toBe('Spore Cloud (Recharges after a Short or Long Rest)');
  expect(record.actions[1].text).toContain('must succeed on a DC 14');
  expect(readAttacks(bossBlock(record, '2014'))).toMatchObject([
    {
      name: 'Mire Fist',
      toHit: 7,
      damage: [{ dice: { count: 2, sides: 8, bonus: 4 }, type: 'bludgeoning' }],
    },
  ]);
});

test('a 2024 block with shared lines, a footer and a soft hyphen gives a whole card', () => {
  const [{ record, doubts }] = findingsIn(PDF_2024);
  expect(doubts).toEqual([]);
  expect(record).toMatchObject({
    ...{ name: 'Cinder Monk', size: 'Medium or Small', ac: 16, hp: 65, speed: '40 ft.', initBonus: 6 },
    abilities: { str: 12, dex: 18, con: 14, int: 10, wis: 15, cha: 9 },
    ...{ saves: 'Dex +6, Wis +4', immunities: 'fire', conditionImmunities: 'charmed, frightened' },
    ...{
      crOverride: '4',
      editionOverride: '2024',
      legendaryUses: 2,
      legendaryUsesInLair: 3,
      description: "Legendary actions: It takes one after another creature's turn.",
    },
    gear: 'Prayer Beads',
    bonusActions: [{ name: 'Begone!' }],
  });
  expect(namesOf(record.actions)).toEqual(['Ember Palm', 'Ash Breath (Recharge 5–6)', 'Spellcasting']);
  expect(record.actions[0].text).toMatch(/Fire damage\.$/);
  expect(record.actions[1].text).toMatch(/Failure: 14 \(4d6\) Fire damage\.\sSuccess: Half damage\.$/);
  expect(record.actions[2].text).toContain('\n• At Will: Light\n• 1/Day Each: Burning Hands, Jump');
});

test.each([
  ['a line each', 'STR\n3 (-4)\nDEX\n15 (+2)\nCON\n12 (+1)\nINT\n2 (-4)\nWIS\n11 (+0)\nCHA\n7 (-2)'],
  ['uneven groups', 'STR DEX\n3 (-4) 15 (+2)\nC O N\n12 (+1)\nINT WIS CHA\n2 (-4) 11 (+0) 7 (-2)'],
  [
    'tabs',
    '\tMod\tSave\nSTR\t3\t-4\t-4\nDEX\t15\t+2\t+2\nCON\t12\t+1\t+1\nINT\t2\t-4\t-4\nWIS\t11\t0\t0\nCHA\t7\t-2\t-2',
  ],
  [
    'rows of a table',
    '| |Str|Dex|Con|Int|Wis|Cha|\n|Score|3|15|12|2|11|7|\n|Mod|-4|+2|+1|-4|+0|-2|\n|Save|-4|+2|+1|-4|+0|-2|',
  ],
  ['whole names', 'Strength: 3, Dexterity: 15, Constitution: 12, Intelligence: 2, Wisdom: 11, Charisma: 7'],
  ['split digits', 'STR DEX CON INT WIS CHA\n3(-4) 1 5(+2) 1 2(+1 ) 2(-4) 1 1 (+0) 7(-2)'],
])('ability scores laid out as %s', (_, table) => {
  expect(findingsIn(withTable(table))).toMatchObject([
    { record: { abilities: SCORES, saves: '' }, doubts: [] },
  ]);
});

test('a scan is mended, and the CR can come last', () => {
  const card = cardOf(
    `MUD CRAB OF THE FEN\nSmall beast\nArmor Class 1 4 (shell)\nHit Points 3 (ld6)\n${TABLE}\n` +
      'Burrow (3jDay). It digs into the mud. ACTIONS\nClaw. Melee Weapon Attack: +2 to hit. Hit: 2 (ld4) slashing damage.\nChallenge ¼',
  );
  expect(card).toMatchObject({ name: 'Mud Crab of the Fen', ac: 14, hpDice: '1d6', crOverride: '1/4' });
  expect(card.traits).toEqual([{ name: 'Burrow (3/Day)', text: 'It digs into the mud.' }]);
  expect(card.actions).toEqual([{ name: 'Claw', text: expect.stringMatching(/\(1d4\) slashing damage\.$/) }]);
});

test('options stay inside the action that offers them', () => {
  const body = `Actions\nBreath Weapons (Recharge 6). It uses one of the following breaths.\nHot Breath. It is hot.
Cold Breath. It is cold.\nBite. The target rises the following night.\nYip. It yips.`;
  expect(namesOf(cardOf(withTable(TABLE, body)).actions)).toEqual([
    'Breath Weapons (Recharge 6)',
    'Bite',
    'Yip',
  ]);
});

test('GM Binder Markdown loses its markup and keeps its lore', () => {
  expect(cardOf(GM_BINDER)).toMatchObject({
    ...{ name: 'Glass Heron', ac: 13, hp: 18, speed: '20 ft., fly 40 ft.', crOverride: '1/2' },
    conditionImmunities: 'poisoned, charmed',
    actions: [
      { name: 'Jab', text: expect.stringMatching(/^Melee Weapon Attack: \+5 to hit.* Hit: 6 /) },
      { name: 'Shatter (1/Day)', text: 'It bursts.\nShards cover the floor.' },
    ],
    description:
      '### The Glass Heron\n\nIt wades in mirrors.\n\n**Fragile.** A dropped heron rarely survives.',
  });
});

test('a Homebrewery block ends at its own closing braces', () => {
  expect(cardOf(HOMEBREWERY)).toMatchObject({
    ...{ name: 'Tallow Imp', hp: 7, hpDice: '3d4', crOverride: '1/8', description: 'Chandlers dread them.' },
    traits: [
      { name: 'Waxen', text: 'It melts in great heat.' },
      { name: 'Wick', text: 'It sheds dim light.' },
    ],
    actions: [{ name: 'Drip' }],
  });
});

test('many blocks in one text read as they do alone, with any line ends', () => {
  const texts = [PDF_2014, PDF_2024, GM_BINDER, HOMEBREWERY];
  const hidden = `<!--\n${withTable(TABLE)}-->`;
  const together = `\ufeff${[...texts, hidden].join('\n')}`.replaceAll('\n', '\r\n');
  expect(recordsIn(together, 'bosses')).toEqual(texts.map(cardOf));
});

test('no figure is invented silently, and unread text is kept on the card', () => {
  const [{ record, doubts }] = findingsIn(
    'Wisp\nTiny fey\nAC 99\nHP half its master’s\nSouls 3\nSTR 1 (+4) DEX 20\nCR ?',
  );
  expect(record).toMatchObject({ ac: 40, hp: 0, crOverride: null, abilities: { str: 1, dex: 20, con: 10 } });
  for (const words of [/AC reads “99”/, /HP reads “half/, /No CON/, /CR reads “\?”/, /STR reads 1/]) {
    expect(doubts.join()).toMatch(words);
    expect(record.description).toMatch(words);
  }
  expect(record.description).toContain('Souls 3');
});

test('a block inside a session note or a long document is a card, and the whole text a note', () => {
  const kinds = (text, options) => findingsIn(text, options).map(({ collection }) => collection);
  expect(kinds(PDF_2014, { path: 'Session 4.md' })).toEqual(['bosses', 'notes']);
  expect(kinds(`${'A long story. '.repeat(1000)}\n\n${PDF_2014}`)).toEqual(['bosses', 'notes']);
  expect(kinds('Odile’s sheet.\n\n| Armor Class | 15 |\n| HP | 31 |\n| Speed | 30 |')).toEqual(['notes']);
});

test('the heading names an NPC whose second line has no size or type', () => {
  const npc = HOMEBREWERY.replace('Tiny fiend, chaotic evil', 'Human, mid-40s, chandler');
  expect(recordsIn(npc, 'bosses')).toMatchObject([{ name: 'Tallow Imp', type: 'human, mid-40s, chandler' }]);
});

test('a variant under a block is lore, and adds no actions', () => {
  const [card] = recordsIn(`${PDF_2014}\nVariant: Dry Wardens\nDust. It deals 1d4 damage.`, 'bosses');
  expect([card.legendary.length, card.description]).toEqual([
    2,
    expect.stringContaining('It deals 1d4 damage'),
  ]);
});

describe('a block as it was typed or badly copied', () => {
  const sting = (name) =>
    `${name}. Melee Weapon Attack: +4 to hit, reach 5 ft. Hit: 5 (1d6 + 2) piercing damage.`;
  const linesOf = (name, hp = '22 (4d8 + 4)') => [
    ...[
      name,
      'Medium or Small beast, unaligned',
      'Armor Class 13 (hide)',
      `Hit Points ${hp}`,
      'Speed 20 ft.',
    ],
    ...['STR 14 DEX 12 CON 12 INT 2 WIS 10 CHA 5', 'Challenge 1/2 (100 XP)', 'Damp. It is never dry.'],
    ...['Standing Leap. It jumps far.', 'Actions', sting('Bite'), sting('Old Tongue (Recharge 6)')],
    ...['Reactions', 'Puff Up. It swells when struck.'],
  ];
  const cardsIn = (text) => recordsIn(text, 'bosses');

  test('reads the same without its line breaks', () => {
    const lines = [...linesOf('Mud Toad'), ...linesOf('Reed Toad')];
    expect(cardsIn(lines.join('\n')).map(({ actions }) => actions.length)).toEqual([2, 2]);
    expect(cardsIn(lines.join(' '))).toEqual(cardsIn(lines.join('\n')));
    expect(cardsIn(lines.join('\n').replaceAll('\nOld', ' Old'))).toEqual(cardsIn(lines.join('\n')));
  });

  test.each([
    ['4d8 + 4 (22)', { hp: 22, hpDice: '4d8 + 4', description: '' }],
    ['1.200', { hp: 1200, description: '' }],
    ['1 200 (100d20 + 150)', { hp: 1200, description: '' }],
    ['5 + five times your level', { hp: 5, description: expect.stringMatching(/HP reads .* set to 5/) }],
  ])('with HP %s', (hp, card) => expect(cardsIn(linesOf('Toad', hp).join('\n'))).toMatchObject([card]));

  test('inside a note leaves the note whole', () => {
    const text = `We meet [[Hob]]. <!-- a spy -->\n\n${linesOf('Toad').join('\n')}`;
    expect([cardsIn(text), recordsIn(text, 'notes')]).toMatchObject([
      [{ name: 'Toad' }],
      [{ summary: text }],
    ]);
  });
});
