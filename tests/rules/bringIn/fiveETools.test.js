import { withoutTags } from '../../../app/rules/bringIn/fiveETools/tags';
import { findingsIn, namesOf, ofKind, recordsIn, skippedIn } from '../../support/bringIn/reading';
import { toolsFile, toolsMonster } from '../../support/bringIn/samples';

const cardOf = (fields, lists) =>
  recordsIn(toolsFile({ monster: [toolsMonster(fields)], ...lists }), 'bosses')[0];

test('a monster’s shapes and tags become the wording of a printed block', () => {
  expect(cardOf({ initiative: { proficiency: 2 }, environment: ['forest'] })).toMatchObject({
    ...{
      size: 'Medium or Small',
      type: 'fey',
      subtype: 'moth',
      alignment: 'chaotic neutral',
      habitats: ['Forest'],
    },
    ...{ ac: 12, acNote: '15 with mage armor', hp: 27, hpDice: '6d8', speed: '20 ft., fly 40 ft. (hover)' },
    ...{ initBonus: 6, skills: 'Sleight of Hand +4', crOverride: '2', description: 'CR 3 in its lair.' },
    resistances: 'psychic; piercing, slashing from nonmagical attacks',
    actions: [
      {
        name: 'Dust',
        text: 'Melee or Ranged Spell Attack: +5 to hit, reach 5 ft. Hit: 7 (2d6) psychic damage.',
      },
      { name: 'Glare (Recharge 5–6)', text: 'Wisdom Saving Throw: DC 13. Failure: Blind.' },
    ],
  });
});

test.each([
  ['{@atkr m} {@hit -1}', 'Melee Attack Roll: -1'],
  ['Roar {@recharge}', 'Roar (Recharge 6)'],
  ['{@b a {@dice 1d4|d4} of {@item salt|x}}', 'a d4 of salt'],
  ['{@invented thing|other} {@constructor x}', 'thing x'],
])('%s reads as %s', (tagged, text) => expect(withoutTags(tagged)).toBe(text));

test('spellcasting becomes an entry, and the lair comes from its own list', () => {
  const card = cardOf(
    {
      legendaryGroup: { name: 'Moths', source: 'Lamp' },
      ...{ legendaryActions: 2, legendary: [{ name: 'Flit', entries: ['It flits.'] }] },
      spellcasting: [
        {
          ...{
            name: 'Spellcasting',
            displayAs: 'bonus',
            hidden: ['rest'],
            headerEntries: ['It casts ({@dc 13}):'],
          },
          ...{
            will: ['{@spell light}'],
            rest: { 1: ['bane'] },
            daily: { 1: ['fly'], '2e': ['sleep', 'jump'] },
          },
          spells: { 0: { spells: ['mending'] }, 2: { lower: 1, slots: 1, spells: ['blur'] } },
        },
      ],
    },
    {
      legendaryGroup: [
        { name: 'Moths', source: 'lamp', lairActions: ['On 20:', { type: 'list', items: ['Dark.'] }] },
      ],
    },
  );
  expect(card.bonusActions[0].text.split('\n')).toEqual([
    'It casts (DC 13):',
    '• At Will: light',
    '• 2/Day Each: sleep, jump',
    '• 1/Day: fly',
    '• Cantrips (at will): mending',
    '• 1st–2nd level (1 slot): blur',
  ]);
  expect(card).toMatchObject({ legendaryUses: 2, lair: [{ name: 'Lair Actions', text: 'On 20:\n• Dark.' }] });
});

test('a copy takes its base from the file, and says what it could not do', () => {
  const copy = (name, base, _mod) => ({ name, source: 'Lamp', _copy: { name: base, source: 'Lamp', _mod } });
  const changes = {
    '*': { mode: 'replaceTxt', replace: 'psychic', with: 'fire' },
    action: [
      { mode: 'removeArr', names: 'Glare {@recharge 5}' },
      { mode: 'appendArr', items: { name: 'Flare', entries: ['It flares.'] } },
    ],
    _: { mode: 'addSkills' },
  };
  const monster = [
    { ...copy('Ember Moth', 'Moth Oracle', changes), cr: '4' },
    toolsMonster(),
    copy('Lost', 'Elsewhere'),
    copy('Loop', 'Loop'),
  ];
  const [{ record, doubts }] = ofKind(findingsIn(toolsFile({ monster })), 'bosses');
  expect(record).toMatchObject({ name: 'Ember Moth', hp: 27, crOverride: '4' });
  expect(record.actions).toMatchObject([{ text: expect.stringContaining('fire damage') }, { name: 'Flare' }]);
  expect(doubts).toEqual([expect.stringContaining('“addSkills”')]);
  expect(skippedIn(toolsFile({ monster }))).toEqual([
    'Lost: It copies “Elsewhere”, which is not in the file.',
    expect.stringMatching(/^Loop: /),
  ]);
});

test('spells and items', () => {
  const file = toolsFile({
    spell: [
      {
        ...{ name: 'Wick', level: 10, school: 'V', meta: { ritual: true }, entries: ['{@damage 2d6} fire.'] },
        time: [{ number: 1, unit: 'bonus' }],
        range: { type: 'cone', distance: { type: 'feet', amount: 15 } },
        components: { v: true, m: { text: 'wax' } },
        duration: [{ type: 'timed', duration: { type: 'minute', amount: 10 }, concentration: true }],
        entriesHigherLevel: [{ name: 'At Higher Levels', entries: ['Add {@scaledamage 2d6|1-9|1d6}.'] }],
      },
    ],
    item: [
      {
        name: 'Snuffer',
        type: 'RD|DMG',
        rarity: 'Very Rare',
        reqAttune: 'by a cleric',
        entries: ['It snuffs.'],
      },
    ],
    feat: [{ name: 'Chandler' }],
  });
  expect(findingsIn(file)).toMatchObject([
    { title: 'Lamplight Brew' },
    {
      record: {
        ...{ level: 9, school: 'Evocation', castingTime: '1 bonus action', range: 'Self (15-foot cone)' },
        ...{
          components: 'V, M (wax)',
          duration: 'Concentration, up to 10 minutes',
          concentration: true,
          ritual: true,
        },
        ...{ higherLevel: 'Add 1d6.' },
      },
      doubts: ['Level reads “10”, so it is set to 9.'],
    },
    { record: { type: 'Rod', rarity: 'very rare', attunement: true, attunementNote: 'by a cleric' } },
    { name: 'feat' },
  ]);
});

test('a bare monster, or a list of them, is read too', () => {
  expect(recordsIn(JSON.stringify(toolsMonster()), 'bosses')).toEqual([cardOf()]);
  expect(recordsIn(JSON.stringify([toolsMonster(), 5]), 'bosses')).toEqual([cardOf()]);
});

test.each([1, 5000])('a syntax error loses only its own record, in pieces of %i', (pieceSize) => {
  const names = ['A "quoted\\', 'B', 'C', 'Broken', 'E'];
  const file = toolsFile({ monster: names.map((name) => toolsMonster({ name })) }).replace(
    '"Broken",',
    '"Broken",,',
  );
  const line = file.split('\n').findIndex((text) => text.includes('Broken'));
  expect(namesOf(recordsIn(file, 'bosses', { pieceSize }))).toEqual(['A "quoted\\', 'B', 'C', 'E']);
  expect(skippedIn(file, { pieceSize })).toEqual([
    `Broken: Its JSON has a mistake, in the record that starts on line ${line}.`,
  ]);
});
