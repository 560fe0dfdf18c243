// The sample campaign. Its monsters and items are of the 2014 SRD, which every catalogue has.

export const CAMPAIGN = { name: 'The Drowned Bell' };

export const PARTY = { name: 'The Tidewalkers', gold: 85 };

const srd = (slug) => `srd-2014:${slug}`;

export const CHARACTERS = [
  {
    ...{ name: 'Maren', ac: 18, maxHp: 28, initBonus: 0, perception: 11, currentHp: 19 },
    notes: 'Her brother rang the bell on the night that it sank. She has told nobody.',
  },
  {
    ...{ name: 'Tobble', ac: 15, maxHp: 21, initBonus: 3, perception: 15 },
    notes: 'Owes Widow Sarn 40 gp.',
    companions: [{ monsterId: srd('mastiff'), name: 'Biscuit', kind: 'companion' }],
  },
  {
    ...{ name: 'Ilsabet', ac: 14, maxHp: 24, initBonus: 1, perception: 15, spellDc: 13 },
    companions: [{ monsterId: srd('wolf'), kind: 'wild shape' }],
  },
  { name: 'Quill', ac: 12, maxHp: 17, initBonus: 2, perception: 12, spellDc: 13, exhaustion: 1 },
].map((character) => ({ ...character, level: 3, xp: 2300 }));

export const BOSS = {
  name: 'The Sexton',
  ...{ size: 'Medium', type: 'undead', alignment: 'lawful evil', speed: '25 ft., swim 30 ft.' },
  ...{ ac: 14, hp: 75, dpr: 18, attackBonus: 5, senses: 'darkvision 60 ft.', languages: 'Common' },
  abilities: { str: 16, dex: 10, con: 16, int: 10, wis: 14, cha: 12 },
  resistances: 'cold',
  description: 'He still keeps the hours, and means the whole coast to keep them with him.',
  actions: [
    { name: 'Multiattack', text: 'The Sexton makes two Clapper attacks.' },
    {
      name: 'Clapper',
      text: 'Melee Weapon Attack: +5 to hit, reach 5 ft., one target. Hit: 8 (1d10 + 3) bludgeoning damage.',
    },
    {
      name: 'Toll (Recharge 5–6)',
      text:
        'Each creature within 15 feet must make a DC 13 Constitution saving throw, taking 10 (3d6) thunder damage ' +
        'on a failed save, or half as much damage on a successful one.',
    },
  ],
};

export const ITEM = {
  name: 'Lantern of Low Tide',
  type: 'Wondrous Item',
  rarity: 'uncommon',
  description:
    'While it is lit, still water within 10 feet of this lantern draws back to knee depth.\n\n' +
    '**Curse.** The drowned see its light from a mile away.',
};

export const POTIONS = { entityId: srd('potion-of-healing'), holder: 'Maren ×2, Quill' };

/** In play order. `withBoss` adds the campaign's boss. */
export const GROUPS = [
  {
    name: 'Wreckers on the causeway',
    entries: [
      { monsterId: srd('bandit-captain'), qty: 1, name: 'Gannet' },
      { monsterId: srd('bandit'), qty: 4 },
      { monsterId: srd('guard'), qty: 1, name: 'Warden Pell', ally: true },
      { monsterId: srd('wolf'), qty: 2, round: 2 },
    ],
    tactics: 'Gannet holds the marker post and whistles for the wolves. The rest run once he falls.',
    loot: 'Lantern of Low Tide\n2 Potions of Healing\nA tide table, marked in red',
    gold: 60,
  },
  {
    name: 'The belfry',
    withBoss: true,
    entries: [{ monsterId: srd('zombie'), qty: 4, round: 3 }],
    inLair: true,
    tactics:
      'He opens with Toll. After each round the water rises a step: the lowest floor is difficult ground.',
    gold: 150,
  },
  { name: 'Rats in the net loft', entries: [{ monsterId: srd('giant-rat'), qty: 6 }], played: true },
];

/** Oldest first. */
export const NOTES = [
  {
    daysAgo: 14,
    title: 'Session 1: A bell at low tide',
    summary:
      'The party reached Saltmere and heard a bell ring **under the sea**. Nobody there would speak of it.',
    keyEvents:
      '- Cleared the net loft for Widow Sarn, for a week’s board.\n- Tobble borrowed more than he should.',
    npcs: 'Widow Sarn: keeps the Eel and Anchor\nWarden Pell: the only law for ten miles',
    locations: 'Saltmere: a fishing village on stilts',
  },
  {
    daysAgo: 7,
    title: 'Session 2: False lights',
    summary:
      'A ship broke up on the flats, lured in by false lights. Warden Pell asked for help, and will come along.\n\n' +
      'Secret: Widow Sarn tells the wreckers when ships are due.',
    keyEvents:
      '- Quill swam out to the wreck, and is worn out.\n- The one survivor saw a tower standing in the surf.',
    npcs: 'Widow Sarn: went pale at the word “tower”\nGannet: leads the wreckers',
    locations: 'Sunken Chapel: reached by the causeway, at low tide only',
    plans: 'Wreckers on the causeway, then The Sexton in the Sunken Chapel. A slip on the weed does 1d6.',
  },
];
