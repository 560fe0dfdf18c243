import { findIn } from '../../../app/rules/combat/fight';
import { lairAction } from '../../../app/rules/combat/recruits';
import { fallReminder, turnReminders } from '../../../app/rules/resolve/reminders';
import { readCreature } from '../../../app/rules/statblock/creature';
import { foe, hit, play } from '../../support/fights';
import { against, creatureOf, loaded, monster, propose, spellUse } from '../../support/resolving';

const due = (fight, id) => turnReminders(fight, [findIn(fight, id)], creatureOf);
const carryOut = (fight, { use }) => propose(fight, use, use.targets, loaded(1)).applied();

test('Regeneration comes once a round, while its owner is hurt', () => {
  const fight = against(monster('Troll', 'troll'));
  expect(due(fight, 'Troll')).toEqual([]);
  const hurt = play(fight, hit('Troll', 30));
  expect(due(hurt, 'Troll')).toMatchObject([
    { title: 'Regeneration', detail: '10 HP · not after acid or fire' },
  ]);
  const healed = carryOut(hurt, due(hurt, 'Troll')[0]);
  expect([findIn(healed, 'Troll').hp, due(healed, 'Troll')]).toEqual([64, []]);
  expect(due(play(healed, 'nextTurn', 'nextTurn', 'nextTurn'), 'Troll')).toHaveLength(1);
});

test('damage that comes once ends its effect', () => {
  const struck = propose(
    against(monster('Ogre', 'ogre')),
    spellUse('Cael', 'Acid Arrow'),
    ['Ogre'],
    loaded(15),
  ).applied();
  expect(due(struck, 'Ogre')).toMatchObject([{ title: 'Acid Arrow', detail: 'End of turn · 2d4 acid' }]);
  expect(findIn(carryOut(struck, due(struck, 'Ogre')[0]), 'Ogre')).toMatchObject({ hp: 53, effects: [] });
});

test('an aura comes up on the turns of the other side', () => {
  const fight = against(monster('G1', 'ghast'), monster('G2', 'ghast'));
  expect([due(fight, 'Cael').length, due(fight, 'G2')]).toEqual([1, []]);
  expect(findIn(carryOut(fight, due(fight, 'Cael')[0]), 'Cael').conditions).toEqual(['Poisoned']);
});

test('the keypad’s blow offers Fortitude afterwards, and a mephit its Death Burst', () => {
  const fight = against(monster('Z', 'zombie', 1, { hp: 3 }), monster('M', 'magma-mephit'));
  const felled = play(fight, hit('Z', 5));
  const blows = (type) => ({ Z: { total: 5, parts: [{ amount: 5, type }] } });
  const { text, use } = fallReminder(fight, felled, creatureOf, blows(null));
  expect(text).toBe('Z: Undead Fortitude.');
  expect([7, 6].map((face) => propose(felled, use, use.targets, loaded(face)).of('Z').hp)).toEqual([1, 0]);
  expect(fallReminder(fight, felled, creatureOf, blows('radiant'))).toBeNull();
  const burst = fallReminder(fight, play(fight, hit('M', 99)), creatureOf);
  expect(propose(fight, burst.use, ['Aria'], loaded(1)).of('Aria').hp).toBe(98);
});

test('a lair’s row offers its owner’s lair actions, one a round', () => {
  const lair = ['Ice', 'Wind'].map((name) => ({ name, text: 'DC 13 Dex save or take 2d6 cold damage.' }));
  const warden = readCreature({ name: 'Warden', sections: { lair } });
  const offered = (fight) =>
    turnReminders(fight, [findIn(fight, 'lair')], ({ id }) => (id === 'Warden' ? warden : undefined));
  const fight = against(foe('Warden', 9), lairAction('lair'));
  expect(offered(fight)).toMatchObject([{ title: 'Ice', detail: 'DC 13 Dex · 2d6 cold' }, { title: 'Wind' }]);
  const after = propose(fight, offered(fight)[0].use, ['Aria'], loaded(1)).applied();
  expect([findIn(after, 'Aria').hp, offered(after)]).toEqual([98, []]);
});
