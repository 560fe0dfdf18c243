import { checkCharacterState, characterValues } from '../../app/rules/party/characterForms';
import { checkManualEntry } from '../../app/rules/combat/entryForms';
import { isStable } from '../../app/rules/combat/hitPoints';
import { summarise } from '../../app/rules/combat/summary';
import { longRested, shortRested } from '../../app/rules/party';
import { patch, put, remove } from '../../app/rules/records/changes';
import { changeCharacter, restParty } from '../../app/services/parties';
import {
  addManualEntry,
  endFight,
  settleDispute,
  startFight,
  switchToFight,
  undoEnd,
} from '../../app/store/fightActions';
import {
  act,
  app,
  ariaId,
  BEGIN,
  fightWith,
  health,
  hurt,
  inBoth,
  onAria,
  partyId,
  record,
  restart,
  row,
  startWithAria,
  store,
} from '../support/ariaFight';
import { add } from '../support/builders';
import { foe, hit, namesIn } from '../support/fights';

beforeEach(startWithAria);

describe('a waiting setup follows the party', () => {
  test('in HP, which the next fight then takes from', async () => {
    await fightWith(hurt(18));
    await changeCharacter(app, ariaId, { currentHp: 30 });
    await act({ type: 'addCombatants', recruits: [foe('Wolf')] });
    expect(row().hp).toBe(30);
    await fightWith(hurt(12));
    expect(health()).toEqual(inBoth('18 of 38 HP'));
  });

  test('through a long rest and a level-up', async () => {
    await fightWith(hurt(38));
    await restParty(app, partyId, longRested);
    await app.records.commit([patch('characters', ariaId, { maxHp: 45, level: 6, ac: 16 })]);
    expect(row()).toMatchObject({ hp: 45, maxHp: 45, level: 6, ac: 16 });
  });

  test('in who belongs to it, except for someone who was taken out', async () => {
    await act(onAria('removeCombatant'));
    const borin = await add(app, 'characters', { partyId, name: 'Borin' });
    await add(app, 'characters', { partyId, name: 'Cael' });
    await act({ type: 'setInitiative', id: row('Borin').id, initiative: 9 });
    await app.records.commit([remove('characters', borin.id)]);
    store.undo();
    await fightWith();
    expect(namesIn(store.fight())).toEqual(['Cael']);
  });
});

test('the party shows a wound at once, and Undo takes it back there too', async () => {
  await act(BEGIN, hurt(10), hurt(5));
  expect(record().currentHp).toBe(23);
  store.undo();
  await store.idle();
  expect(record().currentHp).toBe(28);
});

test('a character who is hurt and removed stays wounded, and is in the next fight', async () => {
  await fightWith(hurt(30), onAria('removeCombatant'));
  expect(health()).toEqual(inBoth('8 of 38 HP'));
});

test.each([
  ['dead', () => [hurt(38), hurt(1, { critical: true }), hurt(1)], 'Dead'],
  ['dead at full HP', () => [onAria('setDefeated', { defeated: true })], 'Dead'],
  ['stable', () => [hurt(38), onAria('stabilise')], '0 of 38 HP · Stable'],
  ['with temporary HP', () => [onAria('grantTempHp', { amount: 7 })], '38 of 38 HP · 7 temporary HP'],
])('a character who ends a fight %s starts the next so', async (_, commands, expected) => {
  await fightWith(...commands());
  await startFight(app, { partyId });
  await act(BEGIN);
  expect(health()).toEqual(inBoth(expected));
  expect(isStable(row())).toBe(expected.includes('Stable'));
  expect(summarise(store.fight()).fallen).toEqual([]);
});

test('neither healing nor a rest raises the dead, unless the healing is said to', async () => {
  await fightWith(hurt(38), onAria('setDefeated', { defeated: true }), onAria('healDamage', { amount: 5 }));
  await restParty(app, partyId, longRested);
  await restParty(app, partyId, (character) => shortRested(character, 5));
  expect(health()).toEqual(inBoth('Dead'));
  await act(onAria('healDamage', { amount: 5, revive: true }));
  expect(health()).toEqual(inBoth('5 of 38 HP'));
});

test('Polymorph’s temporary HP never reaches the party, even if its bearer is removed', async () => {
  await fightWith(onAria('takeForm', { shape: foe('Ape') }), hurt(3), onAria('removeCombatant'));
  expect(health()).toEqual(inBoth('38 of 38 HP'));
});

describe('Undo leaves what has happened to a character since, outside the fight', () => {
  test('such as a long rest before the fight was reopened', async () => {
    const id = await fightWith(hurt(8), hurt(10));
    await restParty(app, partyId, longRested);
    await undoEnd(app, id);
    store.undo();
    await act();
    expect(health()).toEqual(inBoth('38 of 38 HP'));
  });

  test('such as exhaustion, while it still takes back the condition', async () => {
    await act(BEGIN, onAria('addCondition', { condition: 'Prone' }));
    await changeCharacter(app, ariaId, { exhaustion: 2 });
    store.undo();
    await act();
    expect([row().conditions, ...health()]).toEqual([
      ['Exhaustion'],
      ...inBoth('38 of 38 HP · Exhaustion 2'),
    ]);
  });
});

test('a setup from the first release keeps out whoever it left out, and takes in a new member', async () => {
  const { encounter, combatants } = store.fight();
  await add(app, 'characters', { partyId, name: 'Borin' });
  await act({ type: 'removeCombatant', id: row('Borin').id });
  await app.records.commit([
    patch('encounters', encounter.id, { leftOut: [] }),
    put('combatants', { ...combatants[0], baseline: null }),
  ]);
  await restart(async () => {
    await add(app, 'characters', { partyId, name: 'Cael' });
  });
  await fightWith();
  expect(namesIn(store.fight()).sort()).toEqual(['Aria', 'Cael']);
});

test('reopening and ending an earlier fight leaves the wounds of the current one', async () => {
  const earlier = await fightWith(hurt(18));
  const current = store.fight().encounter.id;
  await act(BEGIN, hurt(12));
  await undoEnd(app, earlier);
  await endFight(app);
  await switchToFight(app, current);
  await endFight(app);
  expect(health()).toEqual(inBoth('8 of 38 HP'));
});

test.each([
  ['fight', '9 of 38 HP'],
  ['party', '30 of 38 HP'],
])(
  'a change both inside and outside a fight is a question, even after a restart: keeping the %s’s',
  async (kept, expected) => {
    await act(BEGIN, hurt(29));
    await changeCharacter(app, ariaId, { currentHp: 30 });
    await restart();
    await expect(endFight(app)).rejects.toThrow('Choose what to keep');
    await settleDispute(app, store.get().disputes[0], kept);
    await endFight(app);
    expect(health()).toEqual(inBoth(expected));
  },
);

test('a wound in the fight and exhaustion outside it are both kept, with no question', async () => {
  await act(BEGIN, hurt(8));
  await changeCharacter(app, ariaId, { exhaustion: 1 });
  expect([store.get().disputes, ...health()]).toEqual([[], ...inBoth('30 of 38 HP · Exhaustion 1')]);
});

test('a level-up in mid-fight keeps the wounds and an AC that the fight raised, with no question', async () => {
  await act(BEGIN, hurt(8), onAria('editCombatant', { fields: { ac: 17 } }));
  await app.records.commit([patch('characters', ariaId, { maxHp: 45 })]);
  expect([row().ac, store.get().disputes, ...health()]).toEqual([17, [], ...inBoth('30 of 45 HP')]);
});

test('resistances and immunities from the party apply in a fight', async () => {
  const values = { ...characterValues(record()), resistances: ['fire'], immunities: ['poison', 'Poisoned'] };
  await act(BEGIN);
  await changeCharacter(app, ariaId, checkCharacterState(record(), values).value);
  await act(hurt(10, { type: 'fire' }), hurt(10, { type: 'poison' }));
  expect(row()).toMatchObject({ hp: 33, conditionImmunities: ['Poisoned'] });
});

test('a manual ally can be a character, with death saves and a share of a manual enemy’s XP', async () => {
  const blank = { ac: '', maxHp: '9', initBonus: '', initiative: '', xp: '', character: false };
  const enter = (values) => addManualEntry(app, checkManualEntry({ ...blank, ...values }).value);
  for (const name of ['Hob', 'Nan']) enter({ name, side: 'ally', character: true });
  enter({ name: 'Thing', side: 'enemy', xp: '300' });
  await act(BEGIN, hit(row('Hob').id, 9), hit(row('Thing').id, 9), {
    type: 'makeDeathSave',
    id: row('Hob').id,
    natural: 3,
  });
  expect(summarise(store.fight())).toMatchObject({ xp: 300, characterIds: { length: 3 } });
  await endFight(app);
  expect(row('Hob')).toMatchObject({ hp: 0, failures: 1, defeated: false });
  expect(
    checkManualEntry({ ...blank, name: 'Ghost', side: 'ally', character: true, maxHp: '' }).errors,
  ).toHaveProperty('maxHp');
});
