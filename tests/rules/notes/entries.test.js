import { entriesOf } from '../../../app/rules/notes/entries';
import { recapOf } from '../../../app/rules/notes/recap';

const read = (text, field) =>
  entriesOf(text, field).map(({ name, description }) => (description ? `${name} = ${description}` : name));

test.each([
  ['Ysolde: keeps the ferry: since May', ['Ysolde = keeps the ferry: since May']],
  ['- Jean-Luc - a smith', ['Jean-Luc = a smith']],
  ['• Captain  Brann—one-eyed', ['Captain Brann = one-eyed']],
  ['<b>Bob</b>', ['<b>Bob</b>']],
  ['* **Ysolde:** a seer', ['Ysolde = a seer']],
  ['[[People/Ysolde]] – a seer', ['Ysolde = a seer']],
  ['Grell (innkeeper - surly, rich)', ['Grell = innkeeper - surly, rich']],
  ['Ros, Will, Jan', ['Ros', 'Will', 'Jan']],
  ['ros, will, jan', ['ros', 'will', 'jan']],
  [
    'Ros (thief), Will and Old Hob: our crew',
    ['Ros = thief; our crew', 'Will = our crew', 'Old Hob = our crew'],
  ],
  ['太郎、花子', ['太郎', '花子']],
  ['Ysolde, the ferrywoman', ['Ysolde = the ferrywoman']],
  ['Ysolde, spy, traitor', ['Ysolde = spy, traitor']],
  ['Ysolde, Keeper of the Ferry', ['Ysolde = Keeper of the Ferry']],
  ['Ysolde serves the lich', ['Ysolde = serves the lich']],
  ['Old Hob was angry', ['Old Hob = was angry']],
  ['the ferryman is a spy', ['the ferryman = is a spy']],
  ['Dr. Mordent. A quack', ['Dr. Mordent = A quack']],
  ['Town guards', ['Town guards']],
  ['## Allies\nRos\n  - Owes us', ['Ros = Owes us']],
  ['We did not meet anybody of note this week', []],
])('the NPCs in %j', (text, expected) => expect(read(`\r\n ---\r\n${text}\r\n`)).toEqual(expected));

test.each([
  ['2. Frost–Ember road – closed', ['Frost–Ember road = closed']],
  ['Hammer and Anvil', ['Hammer and Anvil']],
  ['The ford, The Tower of Ash, Greyfen', ['The ford', 'The Tower of Ash', 'Greyfen']],
  ['Old mill by the river', ['Old mill by the river']],
])('the locations in %j', (text, expected) => expect(read(text, 'locations')).toEqual(expected));

test('a secret is about the entry above it', () => {
  expect(entriesOf('Ros: a thief. GM: a spy\nSecret: and a prince\nWill')).toEqual([
    {
      name: 'Ros',
      description: 'a thief.',
      secret: 'a spy; and a prince',
      lines: [0, 0, 1],
      isDivided: true,
    },
    { name: 'Will', description: '', secret: '', lines: [2], isDivided: false },
  ]);
});

describe('a recap', () => {
  const shared = (field, line) => recapOf({ title: '', [field]: line }, { keys: [field] }).sections[0]?.text;

  test.each([
    ['npcs', "Ysolde the lich's spy", 'Ysolde'],
    ['npcs', 'Ysolde the Lich’s Spy', 'Ysolde'],
    ['npcs', "Ysolde the lich's spy: keeps the ferry", 'Ysolde'],
    ['npcs', "Ysolde lich's daughter: keeps the ferry", 'Ysolde'],
    ['npcs', "ysolde the lich's spy", 'ysolde'],
    ['npcs', 'Captain Ysolde in league with them', 'Captain Ysolde'],
    ['npcs', 'Ysolde stole it', 'Ysolde'],
    ['npcs', 'Ysolde dragon in disguise', 'Ysolde'],
    ['npcs', 'Ysolde heir to Greyfen', 'Ysolde'],
    ['npcs', 'Ysolde DEAD', 'Ysolde'],
    ['npcs', 'Ysolde Traitor', 'Ysolde'],
    ['npcs', 'Ysolde, Traitor', 'Ysolde'],
    ['npcs', 'Mordred dies', 'Mordred'],
    ['npcs', 'Will betrays', 'Will'],
    ['npcs', 'the ferryman working for them', 'the ferryman'],
    ['npcs', 'The traitor Ysolde', 'Ysolde'],
    ['npcs', 'Fake priest: sells relics', 'priest'],
    ['npcs', 'Goblin spy', 'Goblin'],
    ['npcs', "Hob's assassin\nRos", 'Ros'],
    ['npcs', 'Ysolde the Traitor: keeps the ferry', 'Ysolde'],
    ['npcs', 'Ysolde in league with Mordred: keeps the ferry', 'Ysolde'],
    ['npcs', 'Jack the Ripper: hunts at night', 'Jack the Ripper'],
    ['locations', 'Road to Greyfen: an ambush', 'Road to Greyfen'],
    ['locations', 'La taverne du port', 'La taverne'],
    ['locations', 'Old Mill cult temple', 'Old Mill'],
    ['locations', 'Old Mill conceals crypt', 'Old Mill'],
    ['locations', "Greyfen the lich's lair", 'Greyfen'],
    ['locations', 'Old Mill cult hideout', 'Old Mill'],
    ['locations', 'Old mill above the tomb', 'Old mill'],
  ])('cuts the line of %s %j to %j', (field, line, name) => expect(shared(field, line)).toBe(name));

  test.each([
    ['npcs', 'Hob of the Marsh'],
    ['npcs', 'Ludwig van Beet III'],
    ['npcs', 'Town guards'],
    ['npcs', 'Captain of the guard'],
    ['npcs', 'Goblin chief'],
    ['npcs', 'A hooded stranger'],
    ['npcs', "Hob's wife"],
    ['npcs', 'The Vampire'],
    ['npcs', 'OLD HOB'],
    ['npcs', 'Pieter van den Berg'],
    ['npcs', 'Maria dos Santos'],
    ['npcs', 'Leonardo da Vinci'],
    ['npcs', "Jeanne d'Arc"],
    ['npcs', 'Inés del Río'],
    ['npcs', 'Gwen ap Rhys'],
    ['npcs', 'Harun ar-Rashid'],
    ['npcs', "Nim o' the Glen"],
    ['npcs', 'Der alte Fischer'],
    ['npcs', 'Elven archer'],
    ['npcs', 'Half-orc bouncer'],
    ['npcs', 'one-eyed pete'],
    ['locations', 'Marsh Hideout'],
    ['locations', 'Temple of Ancient Evil'],
    ['locations', 'Castle of the Vampire'],
    ['locations', 'Château des Brumes'],
    ['locations', 'Torre del Mago'],
    ['locations', 'Zum goldenen Hirsch'],
    ['locations', 'Bandit outpost'],
    ['locations', 'black pine forest'],
    ['locations', "The Three Kings' tomb"],
    ['locations', 'Abandoned tannery'],
    ['locations', 'Greyfen docks'],
    ['locations', 'The Eel and Anchor'],
    ['locations', "Dragon's Lair"],
  ])('keeps the name in %s %j whole', (field, line) => expect(shared(field, line)).toBe(line));

  test('keeps a name in lower case whole, up to its colon', () => {
    expect(shared('locations', 'Greyfen salt pans: the cult meets here')).toBe('Greyfen salt pans');
  });
});
