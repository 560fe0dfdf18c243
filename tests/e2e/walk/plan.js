import { readdirSync, readFileSync } from 'node:fs';
import { backupOf, samplePath } from '../support/backup';
import { campaignWith } from '../support/fight';

/** Every route's name, so that a new screen fails a test until an errand leads to it. */
export const ROUTES = readdirSync('app/screens').flatMap((folder) =>
  readFileSync(`app/screens/${folder}/routes.js`, 'utf8').match(/(?<=^ {2})\w+(?=:)/gm),
);

const updatedAt = '2026-12-01T20:00:00.000Z';
const stamped = (records) => records.map((record) => ({ ...record, updatedAt }));
const prepared = campaignWith({ goblin: 2, 'adult-red-dragon': 1 });
const abilities = { str: 19, dex: 10, con: 18, int: 11, wis: 13, cha: 15 };
const actions = [{ name: 'Maul', text: '+6 to hit, 2d10+4 cold' }];
const link = (entityType) => ({ campaignId: 'campaign', entityType, entityId: entityType });
const note = { campaignId: 'campaign', sessionDate: '2026-12-01', npcs: 'Ysolde', plans: 'Cross the ford' };
const earlierNote = (day) => ({
  campaignId: 'campaign',
  id: `note-${day}`,
  title: `Session ${day}`,
  sessionDate: `2026-11-0${day}`,
});

/** The data that the walk starts with, and imports again when it has wrecked what an errand needs. */
export const STOCK = Object.fromEntries(
  Object.entries({
    ...prepared,
    bosses: [{ id: 'boss', name: 'Frost Warden', ac: 15, hp: 150, abilities, actions }],
    customItems: [{ id: 'item', name: 'Ferry Token', type: 'Ring', rarity: 'rare', description: 'Cold.' }],
    notes: [
      { ...note, id: 'note', title: 'The Broken Bridge', summary: 'It fell.' },
      ...[1, 2, 3, 4].map(earlierNote),
    ],
    links: [...prepared.links, link('boss'), link('item')],
  }).map(([name, records]) => [name, stamped(records)]),
);

const hub = (...steps) => ['Campaigns', 'Frost Crown', ...steps];
/** Ambush folds away once the walk has ended a fight of it. */
const unfolded = (...steps) => hub({ ifShown: /^\d+ played$/ }, ...steps);
const fight = (...steps) => unfolded('Run Ambush', 'Begin combat', ...steps);
const hurt = (who, ...steps) => fight(new RegExp(`^HP of ${who}`), ...steps);
const concentrating = ['Conditions of Aria', 'Concentrating'];

/** The way to each route. */
const WAYS = {
  CampaignList: ['Campaigns', 'New campaign'],
  CampaignHub: hub('More for Frost Crown'),
  CampaignEntries: hub('See all notes'),
  Search: hub('Search', 'Search everything'),
  CampaignNames: hub('Names'),
  Page: hub('Names', 'Ysolde', 'More for Ysolde'),
  PageEditor: hub('Names', 'Ysolde', 'Edit'),
  ItemHolder: hub('More for Ferry Token', 'Holder and remark'),
  Note: hub('The Broken Bridge'),
  NoteEditor: hub('The Broken Bridge', 'Edit'),
  GroupEditor: unfolded('Ambush'),
  BossEditor: hub('Frost Warden'),
  PartyEditor: hub('The Lantern Company'),
  CharacterEditor: hub('Aria in the party'),
  WrapUp: hub('Wrap up'),
  Fight: hub('Run Frost Warden', 'Roll all'),
  FightList: fight('More', 'Other fights'),
  FightSummary: fight('End', 'Summary'),
  LibraryHome: ['Library'],
  MonsterList: ['Library', 'Monsters'],
  StatBlock: ['Library', 'Monsters', /^A\w+, /],
  SpellList: ['Library', 'Spells'],
  SpellDetail: ['Library', 'Spells', /^Aid, /],
  ItemList: ['Library', 'Magic items'],
  ItemDetail: hub('Ferry Token'),
  ItemEditor: ['Library', 'Magic items', 'New item'],
  SpellEditor: ['Library', 'Custom spells', 'New custom spell'],
  BringIn: ['Library', 'Bring in', 'Choose files'],
  Books: ['Library', 'Books'],
  RecordList: ['Library', 'Groups'],
  ToolsHome: ['Tools'],
  CritTables: ['Tools', 'Crit tables'],
  Dice: ['Tools', 'Dice'],
  Reference: ['Tools', 'Reference'],
  Music: ['Tools', 'Music'],
  SettingsHome: ['Settings'],
  ImportBackup: ['Settings', 'Snapshots', /^Before /, 'Replace all'],
  Snapshots: ['Settings', 'Snapshots'],
  History: unfolded('More for Ambush', 'History'),
  RecentlyDeleted: hub('More for Ferry Token', 'Delete', 'Delete', 'Settings', 'Recently deleted'),
  About: ['Settings', 'About'],
};

/** What must have been done in a fight: the control that does it or the heading that shows it, and a way there. */
export const DEEDS = {
  damage: [/^Damage$/, hurt('Goblin', '9', 'Damage')],
  healing: [/^Heal$/, hurt('Aria', '3', 'Heal')],
  'temporary HP': [/^Temp HP$/, hurt('Aria', '5', 'Temp HP')],
  'death save': [/^Death saves/, hurt('Aria', '4', '0', 'Damage', /^Death saves failed/)],
  'concentration save': [/^(Kept|Lost)$/, fight(...concentrating, /^HP of Aria/, '5', 'Damage', 'Lost')],
  'condition removed': [/^Remove condition$/, fight(...concentrating, / on Aria$/, 'Remove condition')],
  attack: [/^Apply( |$)/, fight(/^Goblin 1/, /^Use Scimitar/, /^Target Aria/, /^(Apply|Done)/)],
  'legendary action': [/^Legendary.* left$/, fight(/^Legendary.* left$/)],
  reinforcement: [/^Add \d+$/, fight('Add monster', /^A\w+, /, 'Add 1')],
  'round 5': [/^Round 5$/, fight(...Array(28).fill('Next'))],
  redo: [/^Redo$/, fight('Next', 'Undo', 'Redo')],
  reopening: [/^Reopen the fight$/, fight('End', 'Summary', 'Reopen the fight')],
  'shared image': [/^Share image$/, hub('Ferry Token', 'Share card', 'Share image')],
};

const AWKWARD_TEXTS = [
  ...['', '   ', '0', '-1', '−', '+', '1e9', '1,200', '9999', '99999999999999999999', '1.5', '１２', '00'],
  ...['__proto__', 'constructor', `'); DROP TABLE notes;--`, '"\\', '%_', '../..', '$& $1', '([*+?', 'a\0b'],
  ...['<b>x</b> ![a](b) [c](d)', '| a |\n|-|\n| 1 | 2 |', '# T\n- x\n  1. y\n> z\n```', 'Curse. Hidden'],
  ...['🐉👩‍👩‍👧', '\ud83d', 'تنين', 'Ze\u0301phyr’s', 'Goblin 2', '31/02/2027', '1 Jan 0001', '\n\n\n'],
  ...['+9999 to hit, 9999d9999+99999 fire', 'Breath (Recharge 0-9)', 'Roar (99999999999999999999/Day)'],
  ...['W'.repeat(80), 'W'.repeat(200), 'long '.repeat(500)],
];

export const PLAN = {
  errands: [...Object.entries(WAYS), ...Object.entries(DEEDS).map(([goal, [, way]]) => [goal, way])].map(
    ([goal, steps]) => ({ goal, steps, stay: 25 }),
  ),
  fight: { goal: 'Fight', steps: fight(), stay: 120 },
  merge: ['Settings', 'Import backup', /^Merge \d/, 'Snapshots'],
  replace: ['Settings', 'Export backup', 'Import backup', 'Replace all', 'Replace everything', 'Snapshots'],
  deeds: Object.fromEntries(Object.entries(DEEDS).map(([deed, [pattern]]) => [deed, pattern])),
  weights: [
    [/^Next$/, 20],
    [/^Initiative of /, 0.1],
    [/^(Damage|Begin combat|Set)$/, 4],
    [/^(Close|Close the pad)$/, 2],
    [/^Back$/, 0.3],
    [/^(End|Other fights|Delete everything|Replace everything|Share (image|page))/, 0.03],
    [/^(Dismiss|Drag |Play )/, 0.05],
  ],
  usualTexts: ['Ysolde', 'gob', 'Bite', 'a', '+5 to hit, 2d6+3 fire', '2027-01-05'],
  awkwardTexts: AWKWARD_TEXTS,
  stock: JSON.stringify(backupOf(STOCK)),
  files: readdirSync(samplePath('')).map((name) => readFileSync(samplePath(name), 'utf8')),
};
