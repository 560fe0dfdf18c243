import { findingsIn, namesOf, ofKind, recordsIn, skippedIn } from '../../support/bringIn/reading';
import {
  CAMPAIGN,
  codedMonster,
  compendium,
  XML_ITEM,
  XML_SPELL,
  xmlMonster,
} from '../../support/bringIn/samples';

const entry = (tag, name, text, more = '') =>
  `<${tag}><name>${name}</name><text>${text}</text>${more}</${tag.split(' ')[0]}>`;
const cardWith = (...more) => recordsIn(compendium(xmlMonster('Pup', more.join(''))), 'bosses')[0];

describe('a compendium', () => {
  test('sorts entries into the sections that the format lacks', () => {
    const card = cardWith(
      entry('trait', 'Proficiency Bonus', '+2'),
      entry('trait', 'Source', 'Den Notes p. 2'),
      entry('action', 'Dart (Bonus Action)', 'It darts.'),
      entry('action', 'Howl', 'It howls.', '<recharge>D5</recharge>'),
      entry('action', 'Dig (3/Day)', 'It digs.', '<recharge>4/DAY</recharge>'),
      entry('reaction', 'Yelp', 'It yelps.', '<recharge>SHORT</recharge>'),
      entry('legendary', 'Legendary Actions (2/Turn)', 'It acts out of turn.'),
      entry('legendary', 'Sniff', 'It sniffs.'),
      entry('legendary category="lair"', 'Dens', 'The roof falls.'),
      entry('legendary', 'Mythic Actions', 'When cornered:'),
      entry('legendary', 'Frenzy', 'It bites twice.'),
    );
    const sections = ['traits', 'actions', 'bonusActions', 'reactions', 'legendary', 'lair', 'mythic'];
    expect(sections.map((section) => namesOf(card[section]))).toEqual([
      [],
      ['Nip', 'Howl (Recharge 5–6)', 'Dig (3/Day)'],
      ['Dart'],
      ['Yelp (Recharges after a Short or Long Rest)'],
      ['Sniff'],
      ['Dens'],
      ['Mythic Actions', 'Frenzy'],
    ]);
    expect(card).toMatchObject({
      legendaryUses: 2,
      description: 'Source: Den Notes p. 2\n\nLegendary actions: It acts out of turn.',
    });
  });

  test('drops only the usual words before legendary actions, and keeps a second CR', () => {
    const usual = 'The pup can take 2 legendary actions, choosing from the options below.';
    const withIntro = (text) =>
      cardWith(entry('legendary', '', text), entry('legendary', 'Sniff', 'It sniffs.'));
    expect(withIntro(usual)).toMatchObject({ legendaryUses: 2, description: '' });
    expect(withIntro(`${usual} It has none by day.`).description).toBe(
      'Legendary actions: It has none by day.',
    );
    const inPack = compendium(xmlMonster('Pup').replace('1/4', '1/4 (50 XP) or 1 in a pack'));
    expect(recordsIn(inPack, 'bosses')).toMatchObject([
      { crOverride: '1/4', description: 'Challenge: 1/4 (50 XP) or 1 in a pack' },
    ]);
  });

  test('keeps a spell that the text’s own list leaves out', () => {
    const list = entry('trait', 'Spellcasting', 'It knows:\nAt will: dig, hunter’s nose');
    const card = cardWith(list, "<spells>Dig [5.5e], Hunter's Nose (HB), Bury</spells>");
    expect([card.traits, card.description]).toEqual([
      [{ name: 'Spellcasting', text: 'It knows:\n• At will: dig, hunter’s nose' }],
      'Other spells: Bury',
    ]);
  });

  test('reads the habits of older files', () => {
    const old = xmlMonster(
      'Pup &amp; Co&#x1F43A; [5.5e]',
      '<save>Wisdom 4</save><save>Dexterity +3</save><speed>walk 30 ft.</speed><senses/><passive>13</passive>' +
        '<environment>Underdark, hill</environment><spells>light, sleep</spells><slots>1,2</slots>' +
        '<trait><name>Keen</name><text>One <b>bold</b>&nbsp;line.</text><text/><text><![CDATA[a < b]]></text></trait>',
    );
    const [card] = recordsIn(
      compendium(old.replace('beast', 'beast (dog, fox), den notes').replace('1/4', '00')),
      'bosses',
    );
    expect(card).toMatchObject({
      ...{
        name: 'Pup & Co🐺',
        editionOverride: '2024',
        type: 'beast',
        subtype: 'dog, fox',
        crOverride: '0',
        speed: '30 ft.',
      },
      ...{ saves: 'Wis +4, Dex +3', senses: 'passive Perception 13', habitats: ['Hills', 'Underground'] },
      traits: [
        { name: 'Keen', text: 'One bold line.\na < b' },
        { name: 'Spellcasting', text: expect.stringMatching(/1st level \(2 slots\):[^]*light, sleep/) },
      ],
    });
  });

  test('gives spells and magic items, and says what it leaves', () => {
    const file = compendium(
      XML_SPELL,
      XML_ITEM,
      '<spell><name>Light</name><classes>Tinker</classes></spell>',
      '<item><name>Rope</name><type>G</type></item><race><name>Molefolk</name></race>',
    );
    expect(recordsIn(file, 'spells')).toMatchObject([
      {
        ...{ name: 'Rime Lance', level: 2, school: 'Evocation', ritual: true, concentration: true },
        classes: ['Wizard', 'Druid'],
        description: 'The target takes 3d8 cold damage.\n\nSource:\tFrost Notes',
        higherLevel: 'The damage increases by 1d8 for each slot level above 2nd.',
      },
    ]);
    expect(recordsIn(file, 'customItems')).toMatchObject([
      {
        ...{ type: 'Wondrous Item', rarity: 'very rare', attunement: true, attunementNote: 'by a bard' },
        description: 'It shows what is not there.\n\n| d4 | Sight |\n| --- | --- |\n| 1 | A door |',
      },
    ]);
    expect(skippedIn(file).join('\n')).toMatch(
      /^Light: .*no text.*\nRope: .*ordinary gear.*\nMolefolk: .*races/,
    );
  });

  test.each([1, 7, 5000])('loses only the record whose XML is broken, in pieces of %i', (pieceSize) => {
    const pups = Array.from({ length: 15 }, (_, at) => xmlMonster(`Pup ${at}`));
    const file = compendium(...pups, xmlMonster('Bad', '<trait><text>HP < 5</trait>'), xmlMonster('Last'));
    expect(recordsIn(file, 'bosses', { pieceSize })).toHaveLength(16);
    expect(skippedIn(file, { pieceSize })).toEqual([
      expect.stringMatching(/^Bad: Its XML is broken after line 1[78]/),
    ]);
  });

  test('that is cut short gives what it has, and says so', () => {
    const file = compendium(xmlMonster('Whole'), xmlMonster('Half')).slice(0, -80);
    expect(namesOf(recordsIn(file, 'bosses'))).toEqual(['Whole']);
    expect(skippedIn(file)).toEqual([expect.stringMatching(/^Half: The file ends part-way/)]);
  });
});

describe('a campaign', () => {
  const findings = findingsIn(CAMPAIGN);

  test('gives its party, NPCs, notes, and the spells and items that they hold', () => {
    expect(findings[0]).toEqual({ campaign: 'Salt Road' });
    expect(skippedIn(CAMPAIGN)).toEqual([]);
    expect(recordsIn(CAMPAIGN, 'characters')).toMatchObject([
      { name: 'Odile', ac: 15, maxHp: 31, currentHp: 0, initBonus: 3, level: 5 },
    ]);
    expect(recordsIn(CAMPAIGN, 'characters')).toMatchObject([
      { perception: 14, notes: 'Elf Rogue 3/Bard 2\nFears eels.' },
    ]);
    expect(recordsIn(CAMPAIGN, 'notes')).toMatchObject([
      { title: 'Salt Road', npcs: 'Mother Sedge: Hedge Witch. Keeps the ferry.\nTam' },
      { title: 'The Ford: Arrival', summary: 'Fog lies on the water.' },
    ]);
    expect(recordsIn(CAMPAIGN, 'bosses')).toMatchObject([
      {
        name: 'Mother Sedge',
        ac: 10,
        size: 'Medium',
        traits: [{ text: expect.stringContaining('(3 slots): Mud Ward') }],
      },
    ]);
    expect(recordsIn(CAMPAIGN, 'spells')).toMatchObject([
      { school: 'Abjuration', components: 'V, M (clay)' },
    ]);
    expect(recordsIn(CAMPAIGN, 'customItems')).toMatchObject([
      { name: 'Eel Ring', type: 'Ring', rarity: 'uncommon' },
    ]);
  });

  test('counts equal combatants together, follows references, and keeps the encounter’s text', () => {
    const [{ record, members }] = ofKind(findings, 'groups');
    expect(members.map(({ monster, qty }) => [monster.record.name, monster.record.hp, qty])).toEqual([
      ['Reed Stalker', 9, 2],
      ['Old Snag', 20, 1],
      ['Mother Sedge', 22, 1],
    ]);
    expect(members[0].monster.record).toMatchObject({
      ...{
        size: 'Small',
        acNote: 'hide',
        saves: 'Str +1',
        skills: 'Stealth +4',
        habitats: ['Forest', 'Swamp'],
      },
    });
    expect(record).toMatchObject({
      tactics: 'Old Snag: Reed Stalker\n\n**Tactics**\n\nThey wait underwater.',
      loot: '12 × Gold (gp)\nEel Ring',
    });
  });

  test.each([
    ['<cr>0</cr>', '1/2'],
    ['<cr>-1</cr>', '1/4'],
    ['<cr>-2</cr>', '1/8'],
    ['<cr>-3</cr>', '0'],
    ['<cr>-4</cr>', null],
    ['', '1'],
    ['<cr>7</cr>', '7'],
    ['<cr>0.25</cr>', '1/4'],
  ])('reads the rating "%s" as %s', (element, rating) => {
    const file = `<campaign><encounter>${codedMonster('A', element)}</encounter></campaign>`;
    expect(ofKind(findingsIn(file), 'groups')[0].members[0].monster.record.crOverride).toBe(rating);
  });
});

test('a player’s export gives a character, and a full sheet says that it has no AC', () => {
  const exported =
    '<characters><pc><label>Bram</label><level>4</level><ac>17</ac><hp>20/31 (4d10)</hp><init>1</init></pc></characters>';
  expect(findingsIn(exported)).toMatchObject([
    { record: { name: 'Bram', level: 4, ac: 17, maxHp: 31, currentHp: 20, initBonus: 1 }, doubts: [] },
  ]);
  const [{ record, doubts }] = findingsIn(
    '<pc version="5"><character><name>Isk</name><abilities>8,14,10,10,10,10,</abilities><hpMax>18</hpMax>' +
      '<class><level>2</level></class><class><name>Bard</name></class></character></pc>',
  );
  expect(record).toMatchObject({ name: 'Isk', level: 3, maxHp: 18, initBonus: 2 });
  expect(doubts).toContain('No AC is given, so it is set to 10.');
});
