/** A campaign of invented names, for the tour and the screenshots. Its foes are bosses, so it needs no catalogue. */

const createdAt = '2026-12-01T20:00:00.000Z';
const stamps = { createdAt, updatedAt: createdAt };
const abilities = { str: 19, dex: 14, con: 18, int: 11, wis: 13, cha: 15 };

const strike = (name, toHit, damage) => ({
  name,
  text: `Melee Weapon Attack: +${toHit} to hit, reach 5 ft., one target. Hit: ${damage} damage.`,
});

const RIME =
  'Each creature within 15 feet must make a DC 15 Constitution saving throw, taking 21 (6d6) cold damage on a ' +
  'failed save, or half as much damage on a successful one.';

const boss = (id, name, ac, hp, dpr, estimatedCr, rest) => ({
  ...{ id, name, ac, hp, dpr, estimatedCr, abilities, attackBonus: 6, size: 'Large', type: 'Elemental' },
  ...{ speed: '30 ft.', actions: [strike('Claw', 4, '5 (1d6 + 2) slashing')], ...stamps, ...rest },
});

export const SHORT = {
  campaign: 'Frost Crown',
  party: 'The Lantern Company',
  hero: 'Aria',
  boss: 'Frost Warden',
  group: 'Ambush at the ford',
  note: 'The Broken Bridge',
  item: 'Ferryman’s Lantern',
  npc: 'Ysolde',
};

export const LONG = {
  campaign: 'The Frost Crown of the Seven Drowned Kingdoms of Old Marrowmere',
  party: 'The Honourable Lantern Company of Lower Thistlewick',
  hero: 'Arianwen Featherstonehaugh of the Silver Marches',
  boss: 'Vorthanaxarion, Undying Warden of the Frozen Gate',
  group: 'Ambush at the ford below the ruined watchtower',
  note: 'In which the bridge breaks and nobody is to blame for it',
  item: 'The Ferryman’s Lantern of Unreasonably Distant Shores',
  npc: 'Ysolde Winterbourne of the Last Ferry at Hollow Ford',
};

export function worldOf(names) {
  const link = (entityType, entityId = entityType, rest) => ({
    ...{ campaignId: 'campaign', entityType, entityId, ...rest },
  });
  const characters = [
    [names.hero, 15, 38, 9],
    ['Borin', 18, 49, null],
    ['Cael', 12, 32, 20],
    ['Dara', 16, 35, null],
  ];
  const group = (id, name, counts) => ({
    ...{ id, name, entries: [], ...stamps },
    bosses: Object.entries(counts).map(([bossId, qty]) => ({ bossId, qty })),
  });
  return {
    campaigns: [
      { id: 'campaign', name: names.campaign, ...stamps },
      { id: 'other', name: 'Salt Road', ...stamps },
    ],
    parties: [{ id: 'party', name: names.party, ...stamps }],
    characters: characters.map(([name, ac, maxHp, currentHp], order) => ({
      ...{ id: `character-${order}`, partyId: 'party', name, ac, maxHp, currentHp, order },
      ...{ initBonus: 2, level: 5, perception: 11 + order },
    })),
    bosses: [
      boss('boss', names.boss, 15, 150, 40, '6', {
        vulnerabilities: 'fire',
        actions: [
          strike('Glaive', 6, '15 (2d10 + 4) slashing'),
          strike('Hail', 6, '10 (3d6) cold'),
          { name: 'Rime (Recharge 5-6)', text: RIME },
        ],
        legendary: [{ name: 'Drift', text: 'It slides across the ice.' }],
      }),
      boss('imp', 'Sleet Imp', 13, 18, 5, '1/4'),
      boss('brute', 'Ford Lurker', 11, 68, 14, '1'),
    ],
    groups: [
      {
        ...group('group', names.group, { boss: 1, imp: 2, brute: 1 }),
        tactics: 'The imps drag stragglers onto the ice.',
        loot: names.item,
        gold: 120,
      },
      group('pack', 'Ice cave pack', { brute: 3 }),
    ],
    customItems: [
      {
        ...{ id: 'item', name: names.item, type: 'Wondrous Item', rarity: 'uncommon', attunement: true },
        ...{ description: 'Its light shows the **nearest safe crossing** of any river.', ...stamps },
      },
    ],
    notes: [
      {
        ...{ id: 'note', campaignId: 'campaign', title: names.note, sessionDate: '2026-12-01', ...stamps },
        summary: 'The company crossed at night, and the bridge went down behind them.',
        keyEvents: 'Borin found the first shard.\n\nSecret: Ysolde cut the ropes herself.',
        npcs: `${names.npc}: keeps the ferry\nCaptain Brann`,
        locations: 'The ford - frozen over',
        plans: 'Ambush at the ford. Ysolde reveals the second shard.',
      },
    ],
    links: [
      ...['party', 'group', 'boss'].map((type) => link(type)),
      link('group', 'pack'),
      link('item', 'item', { holder: names.hero }),
    ],
  };
}

/** The same world as another phone has it later, so that an import has something to show. */
export function laterWorldOf(names) {
  const world = worldOf(names);
  const updatedAt = '2026-12-20T21:40:00.000Z';
  const [note] = world.notes;
  return {
    ...world,
    campaigns: [...world.campaigns, { id: 'keep', name: 'Sunken Keep', createdAt, updatedAt }],
    bosses: [...world.bosses, boss('witch', 'Tide Witch', 14, 90, 25, '3')],
    groups: [...world.groups, { ...world.groups[1], id: 'watch', name: 'Harbour watch' }],
    notes: [
      { ...note, summary: `${note.summary} Nobody drowned.`, updatedAt },
      { ...note, id: 'tide', campaignId: 'keep', title: 'Low tide' },
    ],
  };
}
