import { findIn } from '../../../app/rules/combat/fight';
import { lineSummary } from '../../../app/rules/resolve/summaries';
import { targetGroups, toggleGroup } from '../../../app/rules/resolve/targeting';
import { keypadSave } from '../../../app/rules/resolve/uses';
import { describeFull } from '../../support/content/builtContent';
import { hit, play } from '../../support/fights';
import { against, entryUse, loaded, monster, propose, spellUse } from '../../support/resolving';

const usedBy = (combatant, name) => combatant.counters.find((counter) => counter.name === name).used;
const typed = (fight, use, targets, die, amount) => ({
  amounts: { [propose(fight, use, targets, die).lines[0].amounts[0].key]: { amount } },
});

test('a breath is rolled once for all, halved on a save, and spent', () => {
  const fight = against(monster('Dragon', 'adult-red-dragon'));
  const use = entryUse(fight, 'Dragon', 'Fire Breath');
  const [, aria] = propose(fight, use, ['Cael', 'Aria'], loaded(1)).lines;
  const { of, applied, lacks } = propose(fight, use, ['Cael', 'Aria'], loaded(1, 3), {
    saves: { [aria.key]: { saved: true } },
  });
  expect([of('Cael').hp, of('Aria').hp, usedBy(of('Dragon'), 'Fire Breath'), lacks]).toEqual([46, 73, 1, []]);
  expect(propose(applied(), use, [], loaded(1)).lacks).toEqual(['Fire Breath']);
  expect(play(applied(), { type: 'spendCounter', id: 'Dragon', name: 'Fire Breath' })).toEqual(applied());
});

test('a Fireball rolls each zombie’s save, and Fortitude for those that it fells', () => {
  const ids = ['Z1', 'Z2', 'Z3'];
  const fight = against(...ids.map((id) => monster(id, 'zombie')));
  const use = spellUse('Cael', 'Fireball');
  const { lines, of } = propose(
    fight,
    use,
    ids,
    loaded([18, 2, 20, 2, 2]),
    typed(fight, use, ids, loaded(1), 28),
  );
  expect(lines.map(lineSummary)).toEqual([
    'Rolled 16 · 22 → 8',
    'Rolled 0 · 22 → 0 · Undead Fortitude 23 against DC 33: falls',
    'Rolled 0 · 22 → 0 · Undead Fortitude 5 against DC 33: falls',
  ]);
  expect(ids.map((id) => of(id).defeated)).toEqual([false, true, true]);
});

test('Fortitude leaves 1 HP, but not after radiant damage', () => {
  const fight = against(monster('Z', 'zombie', 1, { hp: 3, tempHp: 1 }));
  const after = (type) =>
    propose(
      fight,
      {
        actorIds: ['Cael'],
        action: keypadSave({ parts: [{ amount: 6, type }], ability: 'dex', dc: 30, half: true }),
      },
      ['Z'],
      loaded(15),
    ).of('Z');
  expect([after('fire'), after('radiant')]).toMatchObject([
    { hp: 1, tempHp: 0, defeated: false },
    { hp: 0, defeated: true },
  ]);
});

test('Legendary Resistance is offered on a failure, and spent only if taken', () => {
  const fight = against(monster('Dragon', 'adult-blue-dragon'));
  const use = spellUse('Cael', 'Fireball');
  const failed = propose(fight, use, ['Dragon'], loaded(2));
  const resisted = propose(fight, use, ['Dragon'], loaded(2), {
    saves: { [failed.lines[0].key]: { resist: true } },
  });
  expect(
    [failed, resisted].map(({ lines, of }) => [
      lines[0].save.resistances,
      lines[0].damage,
      usedBy(of('Dragon'), 'Resist'),
    ]),
  ).toEqual([
    [3, 8, 0],
    [3, 4, 1],
  ]);
});

test('Magic Resistance, Evasion and a condition that fails the save are applied with their reasons', () => {
  const fight = play(against(monster('Imp', 'quasit'), monster('Spy', 'assassin'), monster('Ogre', 'ogre')), {
    type: 'addCondition',
    ids: ['Ogre'],
    condition: 'Stunned',
  });
  const { lines } = propose(fight, spellUse('Cael', 'Fireball'), ['Imp', 'Spy', 'Ogre'], loaded([2, 19]));
  expect(lines.map(({ save, damage }) => [save.reasons, damage])).toEqual([
    [['advantage: Magic Resistance'], 2],
    [['Evasion'], undefined],
    [['fails: Stunned'], 8],
  ]);
});

test('Hold Person is tied to its caster, whose next concentration ends it', () => {
  const held = propose(
    against(monster('Thug', 'thug')),
    spellUse('Cael', 'Hold Person'),
    ['Thug'],
    loaded(3),
  ).applied();
  expect(findIn(held, 'Thug').effects).toMatchObject([
    { name: 'Hold Person', conditions: ['Paralyzed'], byId: 'Cael', save: { ability: 'wis', dc: 15 } },
  ]);
  const { of } = propose(held, spellUse('Cael', 'Bless'), ['Aria'], loaded(3));
  expect(['Cael', 'Thug', 'Aria'].map((id) => of(id).conditions)).toEqual([['Concentrating'], [], ['Bless']]);
});

test('a spell takes the lowest slot that is left, and its dice scale', () => {
  const fight = play(against(monster('Mage', 'mage')), {
    type: 'spendCounter',
    id: 'Mage',
    name: 'Level 3',
    count: 3,
  });
  const cast = (level) =>
    propose(fight, entryUse(fight, 'Mage', 'Spellcasting', 'Fireball'), ['Aria'], loaded(1), { level });
  expect([cast().lines[0].damage, usedBy(cast().of('Mage'), 'Level 4')]).toEqual([9, 1]);
  expect([cast(5).lines[0].damage, usedBy(cast(5).of('Mage'), 'Level 5')]).toEqual([10, 1]);
});

test('a spell that is being kept up runs again without a slot', () => {
  const fight = against(monster('Priest', 'priest'));
  const use = entryUse(fight, 'Priest', 'Spellcasting', 'Spirit Guardians');
  const again = propose(propose(fight, use, ['Aria'], loaded(1)).applied(), use, ['Aria'], loaded(1));
  expect([again.of('Aria').hp, usedBy(again.of('Priest'), 'Level 3')]).toEqual([94, 1]);
});

test('healing adds the modifier that follows from a character’s DC, and is aimed at their own side', () => {
  const fight = play(against(monster('Ogre', 'ogre')), hit('Aria', 50));
  const { of, plan } = propose(fight, spellUse('Cael', 'Cure Wounds'), ['Aria'], loaded(1, 5));
  expect(of('Aria').hp).toBe(59);
  expect(targetGroups(fight, findIn(fight, 'Cael'), plan).first.map(({ name }) => name)).toEqual([
    'Cael',
    'Aria',
  ]);
});

test('one attack has one target, so a second choice replaces the first', () => {
  const fight = against(monster('Ogre', 'ogre'));
  const { plan } = propose(fight, entryUse(fight, 'Ogre', 'Greatclub'), [], loaded(1));
  expect(toggleGroup(['Cael'], { members: [findIn(fight, 'Aria')] }, plan)).toEqual(['Aria']);
});

test('a legendary action spends its cost', () => {
  const fight = against(monster('Dragon', 'adult-red-dragon'));
  expect(
    usedBy(
      propose(fight, entryUse(fight, 'Dragon', 'Wing Attack'), ['Aria'], loaded(1)).of('Dragon'),
      'Legendary',
    ),
  ).toBe(2);
});

describeFull('beyond the 2014 SRD', () => {
  test('a list that gives a spell’s dice and not its level is cast at the level that has those', () => {
    const fight = against(monster('Lich', 'cc:pact-lich'));
    const use = entryUse(fight, 'Lich', 'Innate Spellcasting', 'Hellish Rebuke');
    expect(propose(fight, use, ['Aria'], loaded(1)).lines[0].damage).toBe(5);
  });

  test('the 2024 Lich’s Fireball is 10d6', () => {
    const fight = against(monster('Lich', 'srd-2024:lich'));
    expect(
      propose(fight, entryUse(fight, 'Lich', 'Spellcasting', 'Fireball'), ['Aria'], loaded(1)).lines[0]
        .damage,
    ).toBe(10);
  });

  test('a lair gives the higher counts, and takes them back', () => {
    const inLair = (...values) =>
      findIn(
        play(
          against(monster('D', 'srd-2024:adult-red-dragon')),
          ...values.map((value) => ({ type: 'setInLair', id: 'D', inLair: value })),
        ),
        'D',
      );
    expect(
      [inLair(true, true), inLair(true, false)].map(({ counters }) =>
        counters.slice(0, 2).map(({ max }) => max),
      ),
    ).toEqual([
      [4, 4],
      [3, 3],
    ]);
  });

  test('one attack of a Multiattack can be swapped for a spell', () => {
    const fight = against(monster('D', 'srd-2024:adult-red-dragon'));
    const { lines } = propose(fight, entryUse(fight, 'D', 'Multiattack'), ['Aria'], loaded(10), {
      picks: { 0.2: 'Scorching Ray' },
    });
    expect(lines.map(({ swing }) => swing.action.name)).toEqual([
      'Rend',
      'Rend',
      ...Array(3).fill('Scorching Ray'),
    ]);
  });
});
