import { menagerieMonster } from '../../scripts/content/importers/menagerieMonsters.mjs';
import { finishMonster } from '../../scripts/content/importers/monster.mjs';
import { srd2024Monsters } from '../../scripts/content/importers/srd2024Monsters.mjs';
import { starterMonsters } from '../../scripts/content/importers/starter.mjs';
import { tobMonsters } from '../../scripts/content/importers/tobMonsters.mjs';
import { v1Monster } from '../../scripts/content/importers/v1Monsters.mjs';
import {
  PINCH,
  markdownBlock,
  starterEntries,
  starterMonsterRow,
  v1Entries,
  v1MonsterRow,
  v2CreatureRow,
} from './support/sourceRows';

const names = (entries) => entries.map(({ name }) => name);

describe('the first format', () => {
  const imported = (fields) => finishMonster('cc', v1Monster(v1MonsterRow(fields)));

  test('becomes a whole record, without its lore', () => {
    const crab = imported({ desc: 'It dreams of tea.', perception: 10 });
    expect(crab).toMatchObject({
      id: 'cc:kettle-crab',
      edition: '2014',
      cr: '1/2',
      xp: 100,
      size: 'Small',
      type: 'beast',
      alignment: 'unaligned',
      ac: 14,
      acNote: 'copper shell',
      hp: 18,
      hpDice: '4d6 + 4',
      initBonus: 2,
      speed: '25 ft., swim 20 ft.',
      abilities: { str: 12, dex: 15, con: 13, int: 4, wis: 10, cha: 7 },
      saves: 'Con +3',
      skills: 'Stealth +4',
      legendaryUses: 0,
      sections: { actions: [{ name: 'Pinch', text: PINCH }] },
    });
    expect(JSON.stringify(crab)).not.toContain('dreams');
  });

  test.each([
    [{ name: 'Kettle’s Crâb' }, { id: 'cc:kettles-crab', name: "Kettle's Crâb" }],
    [
      { languages: '—', damage_resistances: 'False' },
      { languages: '', resistances: '' },
    ],
    [
      { senses: 'Passive Perception 10, darkvision 30ft' },
      { senses: 'darkvision 30 ft., passive Perception 10' },
    ],
    [
      { skills_json: '{"sleight": 4, "darkvision": 60, "history": -3}' },
      { skills: 'Sleight of Hand +4, History -3' },
    ],
    [{ wisdom_save: 0 }, { saves: 'Con +3, Wis +0' }],
    [{ speed_json: '{"fly": 15, "hover": true}' }, { speed: '0 ft., fly 15 ft. (hover)' }],
    [
      { damage_immunities: 'Fire, lighting, piercing from nomagical pins' },
      { immunities: 'fire, lightning; piercing from nonmagical pins' },
    ],
    [{ condition_immunities: 'exhausted prone' }, { conditionImmunities: 'exhaustion, prone' }],
  ])('%j gives %j', (fields, expected) => {
    expect(imported(fields)).toMatchObject(expected);
  });

  test('keeps usage limits in one spelling, and drops variants and stray headings', () => {
    const actions = {
      'Boil (Recharge 5-6).': 'It steams. Kettles',
      'Variant: Lid': 'It has one.',
      'Whistle (2/day)': 'Reach 5ft.',
    };
    expect(imported({ actions_json: v1Entries(actions) }).sections.actions).toEqual([
      { name: 'Boil (Recharge 5–6)', text: 'It steams.' },
      { name: 'Whistle (2/Day)', text: 'Reach 5 ft.' },
    ]);
  });

  test('says so when the list that an entry announces is lost', () => {
    const texts = (actions) =>
      imported({ actions_json: v1Entries(actions) }).sections.actions.map(({ text }) => text);
    expect(texts({ Brew: 'It picks one:' })).toEqual(['It picks one: (missing in the source)']);
    expect(texts({ Brew: 'It picks one:', Mint: 'It soothes.' })).toEqual(['It picks one:', 'It soothes.']);
  });

  test.each([
    ['It has 2 legendary actions.', 2],
    ['It has one legendary action.', 1],
    ['', 3],
  ])('the intro %j means %i legendary actions, which are not also bonus actions', (intro, legendaryUses) => {
    const rattle = v1Entries({ Rattle: 'Its lid shakes.' });
    expect(
      imported({ legendary_desc: intro, legendary_actions_json: rattle, bonus_actions_json: rattle }),
    ).toMatchObject({ legendaryUses, sections: { bonusActions: [], legendary: [{ name: 'Rattle' }] } });
  });
});

describe('Tome of Beasts', () => {
  const first = {
    name: 'Crab, Kettle',
    type: 'construct',
    alignment: 'neutral',
    walk: 25,
    environments: ['ocean'],
  };
  const imported = (fields) => finishMonster('tob', tobMonsters([v1MonsterRow(fields)], [first])[0]);

  test('takes what the export lost from the first printing', () => {
    expect(imported({ alignment: 'Titan)' })).toMatchObject({
      subtype: 'titan',
      alignment: 'neutral',
      habitats: ['Water'],
    });
    expect(imported({ type: 'Swarm' })).toMatchObject({ type: 'construct', subtype: 'swarm' });
  });
});

describe('the Monstrous Menagerie', () => {
  const imported = (fields) => finishMonster('menagerie', menagerieMonster(v1MonsterRow(fields)));
  const actions = (texts) => imported({ actions_json: v1Entries(texts) }).sections.actions;

  test('has no alignments, and its titanic creatures are Gargantuan', () => {
    expect(imported({ alignment: '', size: 'Titanic' })).toMatchObject({
      alignment: '',
      size: 'Gargantuan',
      subtype: 'titanic',
    });
  });

  test.each([
    ['The crabs lid opens  and it cant hide.', "The crab's lid opens, and it can't hide."],
    ['The crab targets a cup.', 'The crab targets a cup.'],
    ['The targets are wet.', 'The targets are wet.'],
  ])('%j reads %j', (text, mended) => {
    expect(actions({ Pour: text })[0].text).toBe(mended);
  });

  test('puts text that was filed as a name back in its entry', () => {
    expect(actions({ Pour: 'It tips.', 'The cup is then full to the brim': 'It spills.' })).toEqual([
      { name: 'Pour', text: 'It tips.\nThe cup is then full to the brim. It spills.' },
    ]);
    expect(actions({ 'Pinch Melee Weapon Attack: +4 to hit, reach 5 ft': ', one cup.' })).toEqual([
      { name: 'Pinch', text: 'Melee Weapon Attack: +4 to hit, reach 5 ft., one cup.' },
    ]);
  });

  test('reads the number of legendary actions from an intro filed as an entry', () => {
    const legendary = v1Entries({ 'The crab has 1 legendary action': 'It is quick.', Rattle: 'It shakes.' });
    const crab = imported({ legendary_actions_json: legendary });
    expect([crab.legendaryUses, names(crab.sections.legendary)]).toEqual([1, ['Rattle']]);
  });
});

describe('SRD 5.2', () => {
  const imported = ({ row, markdown = markdownBlock(), actions = [] }) =>
    finishMonster(
      'srd-2024',
      srd2024Monsters({ creatures: [v2CreatureRow(row)], traits: [], actions, markdown })[0],
    );

  test('takes initiative from the JSON, and defences and gear from the markdown', () => {
    const lines =
      '- **Vulnerabilities**: Cold\n- **Immunities**: Fire, Poison; Charmed, Prone\n- **Gear** Spoons x 3';
    expect(imported({ markdown: markdownBlock(lines) })).toMatchObject({
      edition: '2024',
      cr: '1/2',
      xp: 100,
      subtype: 'teaware',
      initBonus: 4,
      acNote: '',
      saves: 'Con +3',
      speed: '25 ft., swim 20 ft.',
      vulnerabilities: 'cold',
      immunities: 'fire, poison',
      conditionImmunities: 'charmed, prone',
      gear: 'Spoons (3)',
    });
  });

  test.each([
    ['4d4', 'Tiny'],
    ['4d6', 'Small'],
    ['4d8 + 4', 'Medium or Small'],
  ])('a Small creature with %s is %s', (dice, size) => {
    expect(imported({ row: { hit_dice: dice } }).size).toBe(size);
  });

  test.each([
    [
      '*Melee Attack Roll:* +4, reach 5 ft. 5 (1d6 + 2) Fire damage.',
      'Melee Attack Roll: +4, reach 5 ft. Hit: 5 (1d6 + 2) Fire damage.',
    ],
    [
      '*Attack Roll:* +4, reach 5 ft. or range 20/60 ft. 1 Fire damage. HitomIt drips.',
      'Attack Roll: +4, reach 5 ft. or range 20/60 ft. Hit: 1 Fire damage. Hit or Miss: It drips.',
    ],
    ['It gains Cover|XPHB|Half Cover.', 'It gains Half Cover.'],
    [
      'It knows the following spells:\n\n- **At Will:** \n- **2e/Day Each:** Steep',
      'It knows the following spells:\n• 2/Day Each: Steep',
    ],
    ['It fears *Steep*.\n\n- **At Will:** Steep', 'It fears Steep.'],
  ])('%j reads %j', (text, mended) => {
    const markdown = markdownBlock(`### Actions\n\n***Pour.*** ${text}`);
    expect(imported({ markdown }).sections.actions).toEqual([{ name: 'Pour', text: mended }]);
  });

  test('without markdown, orders the actions and rebuilds their limits', () => {
    const actions = [
      { name: 'Boil', order_in_statblock: 2, uses_type: 'RECHARGE_ON_ROLL', uses_param: 5 },
      { name: 'Pour', order_in_statblock: 3, uses_type: 'RECHARGE', uses_param: 6 },
      {
        name: 'Sip',
        order_in_statblock: 1,
        uses_type: 'PER_DAY',
        uses_param: 2,
        limited_to_form: 'Pot Form Only',
      },
      { name: 'Rattle', order_in_statblock: 4, action_type: 'LEGENDARY_ACTION' },
    ].map((fields) => ({ parent: 'crab', action_type: 'ACTION', desc: 'It does.', ...fields }));
    const crab = imported({ markdown: '', actions, row: { darkvision_range: 30, skill_bonus_stealth: 4 } });
    expect(names(crab.sections.actions)).toEqual([
      'Sip (Pot Form Only; 2/Day)',
      'Boil (Recharge 5–6)',
      'Pour (Recharge 6)',
    ]);
    expect(crab).toMatchObject({
      legendaryUses: 3,
      skills: 'Stealth +4',
      senses: 'darkvision 30 ft., passive Perception 10',
    });
  });
});

describe('the starter', () => {
  const imported = (...rows) =>
    starterMonsters(rows.map(starterMonsterRow)).map((draft) => finishMonster('srd-2014', draft));

  test('derives XP from CR, and restores usage limits', () => {
    const [crab] = imported({ actions: starterEntries({ Pinch: PINCH, 'Steam Breath': 'It whistles.' }) });
    expect(crab).toMatchObject({ id: 'srd-2014:kettle-crab', xp: 100, speed: '25 ft., swim 20 ft.' });
    expect(names(crab.sections.actions)).toEqual(['Pinch', 'Steam Breath (Recharge 5–6)']);
  });

  test('joins the rows of a shapechanger, and says which forms have an action', () => {
    const form = (name, texts) => ({
      name: `Werecrab, ${name} Form`,
      actions: starterEntries({ Sidle: 'It moves.', ...texts }),
    });
    const joined = imported(
      form('Crab', { Pinch: PINCH }),
      form('Human', {}),
      form('Hybrid', { Pinch: PINCH }),
    );
    expect(joined.map(({ id, sections }) => [id, names(sections.actions)])).toEqual([
      ['srd-2014:werecrab', ['Sidle', 'Pinch (Crab or Hybrid Form Only)']],
    ]);
  });
});
