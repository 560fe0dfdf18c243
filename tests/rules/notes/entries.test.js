import { entriesOf } from '../../../app/rules/notes/entries';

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
    { name: 'Ros', description: 'a thief.', secret: 'a spy; and a prince', lines: [0, 0, 1] },
    { name: 'Will', description: '', secret: '', lines: [2] },
  ]);
});
