import { checkCharacterState, characterValues } from '../../app/rules/party/characterForms';
import { longRested, needsRest, shortRested } from '../../app/rules/party';
import { changeCharacter, restParty } from '../../app/services/parties';
import { changeSettings } from '../../app/services/settings';
import {
  app,
  ariaId,
  fightWith,
  health,
  hurt,
  inBoth,
  onAria,
  partyId,
  record,
  row,
  startWithAria,
} from '../support/ariaFight';

beforeEach(startWithAria);

test('exhaustion and a lowered maximum are kept, and each rest treats them by its rules', async () => {
  const level = onAria('addCondition', { condition: 'Exhaustion' });
  const passing = { ...level, duration: { kind: 'rounds', rounds: 2 } };
  await fightWith(level, level, passing, onAria('editCombatant', { fields: { maxHp: 26 } }), hurt(10));
  expect(health()).toEqual(inBoth('16 of 26 HP · Exhaustion 2 · Maximum lowered from 38'));
  await restParty(app, partyId, (character) => shortRested(character, 99));
  expect(health()).toEqual(inBoth('26 of 26 HP · Exhaustion 2 · Maximum lowered from 38'));
  await restParty(app, partyId, (character) => longRested(character, { keepsLoweredMaximum: true }));
  expect(health()).toEqual(inBoth('26 of 26 HP · Exhaustion 1 · Maximum lowered from 38'));
  await restParty(app, partyId, longRested);
  expect(health()).toEqual(inBoth('38 of 38 HP'));
});

describe('conditions', () => {
  const give = (condition, duration) => onAria('addCondition', { condition, duration });
  const rounds = (count) => ({ kind: 'rounds', rounds: count });

  test('with no end carry on, and those of the moment end with the fight', async () => {
    const passing = [
      give('Prone'),
      give('Bless'),
      give('Blinded', rounds(10)),
      give('Charmed', { kind: 'save' }),
    ];
    await fightWith(give('Poisoned'), give('Mummy rot'), ...passing);
    await restParty(app, partyId, longRested);
    expect(health()).toEqual(inBoth('38 of 38 HP · Mummy rot · Poisoned'));
    expect(needsRest(record())).toBe(false);
    await fightWith(onAria('removeCondition', { condition: 'Poisoned' }));
    expect([row().conditions, record().lasting]).toEqual([
      ['Mummy rot'],
      [{ name: 'Mummy rot', untilRest: false }],
    ]);
  });

  test('of an hour carry on until a long rest, and those of a day beyond it', async () => {
    await fightWith(give('Poisoned', rounds(600)), give('Charmed', rounds(14_400)));
    await fightWith();
    expect(health()).toEqual(inBoth('38 of 38 HP · Charmed · Poisoned'));
    await restParty(app, partyId, longRested);
    expect(health()).toEqual(inBoth('38 of 38 HP · Charmed'));
  });
});

describe('by the 2014 rules, Exhaustion 4', () => {
  const level = (to) => onAria('setExhaustion', { level: to });
  const rest = () => restParty(app, partyId, (character) => longRested(character, { edition: '2014' }));
  beforeEach(() => changeSettings(app, { defaultEdition: '2014' }));

  test('halves the maximum until rests bring it below 4', async () => {
    await fightWith(level(5), hurt(4), onAria('healDamage', { amount: 30 }));
    expect(health()).toEqual(inBoth('19 of 19 HP · Exhaustion 5 · Maximum halved'));
    await rest();
    expect(health()).toEqual(inBoth('19 of 19 HP · Exhaustion 4 · Maximum halved'));
    await rest();
    expect(health()).toEqual(inBoth('38 of 38 HP · Exhaustion 3'));
  });

  test('gives back the maximum and no HP when a passing level ends with the fight', async () => {
    await fightWith(
      level(3),
      onAria('addCondition', { condition: 'Exhaustion', duration: { kind: 'save' } }),
    );
    expect(health()).toEqual(inBoth('19 of 38 HP · Exhaustion 3'));
  });

  test('does the same when it is set in the party, but not by the 2024 rules', async () => {
    const set = (exhaustion, edition) =>
      checkCharacterState(record(), { ...characterValues(record()), exhaustion }, edition).value;
    expect(set(4, '2024')).toEqual({ exhaustion: 4 });
    await changeCharacter(app, ariaId, set(4, '2014'));
    expect(health()).toEqual(inBoth('19 of 19 HP · Exhaustion 4 · Maximum halved'));
    await changeCharacter(app, ariaId, set(3, '2014'));
    expect(health()).toEqual(inBoth('19 of 38 HP · Exhaustion 3'));
  });
});
