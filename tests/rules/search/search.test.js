import fc from 'fast-check';
import { matchingLine } from '../../../app/rules/search/excerpt';
import { searchKeys } from '../../../app/rules/search/match';
import { matchedWords, search, searchLists } from '../../../app/rules/search/search';

const listOf = (...names) =>
  names.map((each) => [each].flat()).map(([name, text]) => ({ name, ...searchKeys(name, text) }));
const namesFor = (query, list) => search(list, query).found.map(({ name }) => name);

const NAMES = listOf(
  ...['Hell Hound', 'Goblin', 'Hobgoblin', 'Tarrasque', 'Flame Tongue', 'Mage Armor', 'Longsword (+1)'],
  ...[
    'Longsword (+2)',
    'Bjørn',
    'Ysolde',
    'Owlbear',
    'Will-o’-Wisp',
    'Dire Wolf',
    'Harpy',
    'Lich',
    'Gray Ooze',
  ],
  ...['Adult Red Dragon', 'Bag of Holding', 'Æthelred', '火の鳥', 'Ferry 🐉', 'Zombie', 'Grey Tom'],
);

test.each([
  ['hellhound', 'Hell Hound'],
  ['hellhounds', 'Hell Hound'],
  ['hellho', 'Hell Hound'],
  ['bagofholding', 'Bag of Holding'],
  ['willowisp', 'Will-o’-Wisp'],
  ['owl bear', 'Owlbear'],
  ['goblins', 'Goblin'],
  ['wolves', 'Dire Wolf'],
  ['harpies', 'Harpy'],
  ['zombies', 'Zombie'],
  ['liches', 'Lich'],
  ['tarasque', 'Tarrasque'],
  ['tarasq', 'Tarrasque'],
  ['lcih', 'Lich'],
  ['golbins', 'Goblin'],
  ['red dargon', 'Adult Red Dragon'],
  ['flametongue', 'Flame Tongue'],
  ['armour', 'Mage Armor'],
  ['grey ooze', 'Gray Ooze'],
  ['gray tom', 'Grey Tom'],
  ['longsword+1', 'Longsword (+1)'],
  ['+2 longsword', 'Longsword (+2)'],
  ['"goblin"', 'Goblin'],
  ['“goblin”', 'Goblin'],
  ['bjorn', 'Bjørn'],
  ['aethelred', 'Æthelred'],
  ['Ysolde.', 'Ysolde'],
  ['鳥', '火の鳥'],
  ['🐉', 'Ferry 🐉'],
])('“%s” finds %s first', (query, name) => expect(namesFor(query, NAMES)[0]).toBe(name));

test.each(['xyzzy', 'red goblin', 'longsword 3', '.*', '__proto__'])('“%s” finds nothing', (query) =>
  expect(namesFor(query, NAMES)).toEqual([]),
);

test('a number is matched whole first, and never inside another', () => {
  const notes = listOf(
    ['Session 143', 'On 3 Jan'],
    'Session 139',
    'Session 30',
    'Session 3: The Ford',
    'Session 3',
  );
  expect(namesFor('Session 3', notes)).toEqual([
    'Session 3',
    'Session 3: The Ford',
    'Session 30',
    'Session 143',
  ]);
});

test('names come before text, and a match says which words its text has', () => {
  const notes = listOf(['The Ford', 'A goblin in armour fled the combat.'], 'Goblins’ Armory');
  const { found, words } = search(notes, 'goblins armor');
  expect(found.map((note) => matchedWords(note, words))).toEqual([
    ['goblins', 'armor'],
    ['goblin', 'armour'],
  ]);
  expect(namesFor('bats', notes)).toEqual([]);
});

test.each([
  ['mage', 'It takes 3d6 damage.', undefined],
  ['ford', 'They can’t afford it.', undefined],
  ['маг', 'Лист бумаги', undefined],
  ['mage', 'The damage was a half-mage.', ['mage']],
  ['dam', 'Madam takes (damage).', ['dam']],
  ['brien', 'They met O’Brien.', ['Brien']],
  ['obrien', 'They met O’Brien.', ['O’Brien']],
  ['鳥', '彼らは火の鳥を見た', ['鳥']],
  ['🐉', 'Ferry🐉', ['🐉']],
])('in text, “%s” matches and is marked only where a word starts: %s', (query, text, hits) => {
  const { found, words } = search(listOf(['Notes', text]), query);
  expect(found).toHaveLength(hits ? 1 : 0);
  const pieces = matchingLine([text], [words[0].typed]);
  expect(pieces?.filter(({ hit }) => hit).map((piece) => piece.text)).toEqual(hits);
});

test('a word inside a name still finds it, beside a word of its text', () => {
  expect(namesFor('mage tower', listOf(['Archmage', 'In a tower.'], ['Trap', 'Tower damage.']))).toEqual([
    'Archmage',
  ]);
});

test('spelling is corrected only where no name in any list matches', () => {
  const found = (query, ...lists) =>
    searchLists(lists, query).map((result) => [result.found.length, result.corrected]);
  expect(found('frost', listOf('Frost Giant'), listOf('Front Gate'))).toEqual([
    [1, false],
    [0, false],
  ]);
  expect(found('tarasque', listOf(['Notes', 'the tarasque woke']), NAMES)).toEqual([
    [1, false],
    [1, true],
  ]);
});

test('a name is found at every letter as it is typed, and with its words in any order', () => {
  const word = fc.stringMatching(/^[a-zé\d]{1,9}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), (words) => {
      const name = words.join(' ');
      const list = [...NAMES, ...listOf(name)];
      for (let length = 1; length <= name.length; length += 1)
        expect(namesFor(name.slice(0, length), list)).toContain(name);
      expect(namesFor([...words].reverse().join(', '), list)).toContain(name);
    }),
  );
});
