// How much of the built catalogue resolves. docs/stat-blocks.md quotes the figures that this prints.
import { allSteps } from '../../app/rules/actions/action';
import { readSpell } from '../../app/rules/spells/spellAction';
import { readCreature } from '../../app/rules/statblock/creature';
import { builtKind, builtMonsters, builtSpells, describeFull } from '../support/content/builtContent';
import { describeAction } from '../support/content/describeAction';

const CASTER = { dc: 15, toHit: 7, modifier: 4, casterLevel: 11 };
const actions = builtMonsters().flatMap((block) =>
  readCreature(block).actions.map((action) => ({ id: block.id, ...action })),
);
const spells = builtSpells();

const stepsOf = (action) => allSteps([action, ...action.choices].flatMap(({ steps }) => steps));
const isMultiattack = ({ name }) => /^multi/i.test(name);
const isSrd = ({ id }) => id.startsWith('srd-');

function share(title, rows, resolves) {
  const count = rows.filter(resolves).length;
  process.stderr.write(`${title}: ${count} of ${rows.length}\n`);
  return count / rows.length;
}

const forcesSave = (action) =>
  action.section !== 'traits' &&
  !action.spellcasting &&
  !isMultiattack(action) &&
  /DC \d+ \w+ sav|saving throw:? DC/i.test(action.text);

test.each([
  [
    'Save actions',
    0.98,
    forcesSave,
    (action) => stepsOf(action).some(({ kind, dc }) => kind === 'save' && dc),
  ],
  ['Multiattacks', 0.95, isMultiattack, ({ routines }) => routines.length > 0],
  [
    'Spell lists',
    0.98,
    ({ name }) => /spellcasting/i.test(name),
    ({ spellcasting }) => spellcasting?.spells.length > 0,
  ],
])('%s resolve', (title, inSrds, isOne, resolves) => {
  const rows = actions.filter(isOne);
  expect(share(`${title} in the SRDs`, rows.filter(isSrd), resolves)).toBeGreaterThanOrEqual(
    builtKind === 'full' ? inSrds : 0.9,
  );
  expect(share(`${title} in the catalogue`, rows, resolves)).toBeGreaterThanOrEqual(0.9);
});

test('95% of the spells that damage or heal a target resolve', () => {
  // Their dice belong to a summoned creature, a weapon or a mishap of the caster's.
  const notAtATarget =
    /:(?:alter-self|animate-objects|contact-other-plane|dimension-door|enlarge-reduce|find-steed|giant-insect|meld-into-stone|ray-of-enfeeblement|summon-dragon|teleport|wish)$/;
  const namesAnAmount =
    /\dd\d+[^.]{0,60}damage|damage equal to \d|regains?[^.]{0,40}(\d|all)[^.]{0,50}hit points|regains[^.]*hit points equal to \d/i;
  const named = spells.filter(({ description }) => namesAnAmount.test(description));
  const resolves = (spell) =>
    stepsOf(readSpell(spell, CASTER)).some(
      ({ kind, ongoing }) => kind === 'damage' || ongoing || kind === 'heal',
    );
  share('Spells that name damage or healing', named, resolves);
  expect(
    share(
      'Those that deal it to a target',
      named.filter(({ id }) => !notAtATarget.test(id)),
      resolves,
    ),
  ).toBeGreaterThanOrEqual(0.95);
});

test('every action that a routine names is one of the same creature', () => {
  const names = new Set(actions.map(({ id, name }) => `${id} ${name}`));
  const named = actions.flatMap(({ id, routines }) =>
    routines.flatMap(({ uses }) => uses.flatMap(({ from }) => from.map(({ action }) => `${id} ${action}`))),
  );
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((name) => !names.has(name))).toEqual([]);
});

describeFull('readings checked against their text', () => {
  test.each([
    ['srd-2014:adult-red-dragon', 'Multiattack', '1 Frightful Presence, 1 Bite, 2 Claw'],
    ['srd-2024:adult-red-dragon', 'Multiattack', '3 Rend | swap 1 any for Scorching Ray x1'],
    ['srd-2024:adult-red-dragon', 'Pounce', '1 Rend'],
    ['tob2:culicoid', 'Proboscis', 'melee +9 {2d8+5 piercing + 2d6 poison, con 16 {Poisoned 10 rounds}}'],
    [
      'srd-2014:gelatinous-cube',
      'Engulf',
      "dex 12 {3d6 acid, Engulfed+Restrained <6d6 acid at source's start>}",
    ],
    ['srd-2014:vampire', 'Unarmed Strike 2', '1 Unarmed Strike'],
    ['srd-2014:vampire', 'Bite', 'melee +9 {1d6+4 piercing + 3d6 necrotic, drain necrotic, siphon necrotic}'],
    ['srd-2024:gorgon', 'Petrifying Breath', 'con 15 {Restrained <con 15 once at end {Petrified}>}'],
    ['menagerie:ancient-white-dragon', 'Raging Storm', 'dex 18 {2d10 cold, Prone}'],
    [
      'menagerie:wraith-lord',
      'Life Drain',
      'con 18 {5d6 necrotic (If it is frightened or surprised = 7d6 necrotic), drain}',
    ],
    [
      'cc:kulmking',
      'Claws',
      "melee +7 {2d6+3 slashing, [on: If the target isn't undead] con 16 {Paralyzed 10 rounds <con 16 at end>}}",
    ],
    [
      'cc:warlocks-trumpetbloom',
      'Stinger',
      'melee +6 {2d12+3 piercing, con 15 {Poisoned+Paralyzed 10 rounds <con 15 at end>}}',
    ],
  ])('%s: %s', (id, name, expected) => {
    expect(describeAction(actions.find((action) => action.id === id && action.name === name))).toBe(expected);
  });

  test('a Multiattack that also casts a spell keeps that sentence as text', () => {
    const naga = actions.find(
      (action) => action.id === 'menagerie:accursed-guardian-naga' && isMultiattack(action),
    );
    expect(naga.unread).toEqual([naga.text]);
  });

  test.each([
    ['srd-2014:teleport', true],
    ['srd-2024:find-steed', true],
    ['srd-2024:prismatic-spray', false],
  ])('casting %s runs none of its choices: %s', (id, waits) => {
    expect(readSpell(spells.find((each) => each.id === id)).waits).toBe(waits);
  });

  test.each([
    ['srd-2024:fireball', 5, 'dex 15 {10d6 fire} half'],
    ['srd-2024:cone-of-cold', 5, 'con 15 {8d8 cold} half'],
    ['srd-2024:harm', 6, 'con 15 {14d6 necrotic, drain necrotic} half'],
    ['srd-2014:hold-person', 2, 'wis 15 {Paralyzed 10 rounds <wis 15 at end>}'],
    ['srd-2014:faerie-fire', 1, 'dex 15 {Faerie Fire 10 rounds}'],
    ['srd-2014:eldritch-blast', 0, '3 x ranged +7 {1d10 force}'],
    ['srd-2014:magic-missile', 3, '5 x 1d4+1 force'],
    ['srd-2024:cure-wounds', 2, 'heal 4d8+4'],
    ['srd-2024:arcane-hand', 6, 'Clenched Fist: melee +7 {7d8 force}'],
    ['srd-2024:wall-of-ice', 7, 'dex 15 {12d6 cold} half | Later: con 15 {6d6 cold} half'],
    ['srd-2024:prismatic-spray', 7, 'Indigo: dex 15'],
    ['srd-2024:power-word-kill', 9, 'fewer] dies, 12d12 psychic'],
    ['srd-2014:hold-monster', 5, 'wis 15 {Paralyzed 10 rounds <wis 15 at end>}'],
    ['srd-2014:arcane-sword', 7, '{3d10 force}'],
    ['srd-2014:faithful-hound', 4, 'melee +7 {4d8 piercing}'],
    ['srd-2024:searing-smite', 1, '1d6 fire | Later'],
    ['srd-2024:summon-dragon', 6, 'Rend: melee +7 {1d6+10 piercing}'],
    ['srd-2024:banishment', 4, 'Incapacitated 10 rounds'],
    ['srd-2024:command', 1, 'Grovel: wis 15 {Prone}'],
    ['srd-2024:holy-aura', 8, 'self Holy Aura'],
    ['srd-2024:hex', 2, 'Hex "for as long as its level says"'],
    ['srd-2024:phantasmal-killer', 5, '<wis 15 at end {5d10 psychic}>'],
  ])('%s at level %d', (id, castLevel, expected) => {
    const spell = spells.find((each) => each.id === id);
    expect(describeAction(readSpell(spell, { ...CASTER, castLevel }))).toContain(expected);
  });
});
