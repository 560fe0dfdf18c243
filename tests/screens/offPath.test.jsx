import { screen } from '@testing-library/react-native';
import { findIn } from '../../app/rules/combat/fight';
import { changeCharacter } from '../../app/services/parties';
import { startFight } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { copies, foe, hero, hit, opened } from '../support/fights';
import { showFight } from '../support/fightScreen';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

const BEGIN = { type: 'beginCombat' };
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test('healing the dead is a question, and Exhaustion 6 offers death', async () => {
  const tire = Array(5).fill({ type: 'addCondition', ids: ['Borin'], condition: 'Exhaustion' });
  const app = await showFight([
    BEGIN,
    hit('Aria', 20),
    { type: 'setDefeated', id: 'Aria', defeated: true },
    ...tire,
  ]);
  const store = await opened(app);
  await press(/^HP of Aria/, '5', 'Heal', 'Leave dead');
  expect(findIn(store.fight(), 'Aria')).toMatchObject({ hp: 0, defeated: true });
  await press(/^HP of Aria/, '5', 'Heal', 'Revive and heal');
  expect(findIn(store.fight(), 'Aria')).toMatchObject({ hp: 5, defeated: false });
  await press('Conditions of Borin', 'Exhaustion', 'Mark dead');
  expect(findIn(store.fight(), 'Borin').defeated).toBe(true);
});

test('a save that comes due has its ability and DC, and Roll for a monster', async () => {
  await showFight([BEGIN], [hero('Aria', 5), foe('Goblin', 20, { sourceId: 'srd-2014:goblin' })]);
  await press(
    'Conditions of Goblin',
    'Until saved',
    'Wis save',
    'More DC',
    'Held by a caster’s concentration',
  );
  await press('Concentration of', 'Aria', 'Paralyzed', 'Next');
  await shows('Goblin: DC 14 Wis save against Paralyzed');
  await press('Roll the save');
  await shows(/^Goblin rolled \d+ and (saved|failed) against Paralyzed/);
});

test('a mob’s pips choose who is hit, who saved and who gets a condition', async () => {
  const mob = { type: 'addCombatants', recruits: copies('Rat', 5), shareRolls: true };
  const app = await showFight([mob, BEGIN], [hero('Aria', 30)]);
  const rats = async (key) =>
    (await opened(app))
      .fight()
      .combatants.slice(1)
      .map((rat) => rat[key]);
  const pip = (number) => new RegExp(`^HP of Rat ${number}:`);
  await press(pip(1), pip(2), pip(2), '8', 'Damage', /^HP of Rat ×5/, '1', 'Damage');
  expect(await rats('hp')).toEqual([11, 15, 19, 19, 19]);
  await press('Conditions of Rat ×5', pip(3), pip(5), 'Prone');
  await shows('Prone on 3, 5');
  await press(
    'Conditions of Rat ×5',
    'Exhaustion',
    'Exhaustion 1 on all of Rat ×5',
    'More exhaustion',
    'Close',
  );
  await shows('Exhaustion 2 on all');
  await press('Rat ×5', 'Split in two');
  await shows('Turn 1 of 3');
});

test('End asks what to keep of a character who changed on both sides, and a rest asks what it must', async () => {
  const app = await createTestApp();
  const store = await opened(app);
  const party = await add(app, 'parties');
  const aria = await add(app, 'characters', { partyId: party.id, maxHpChange: -8 });
  const campaign = await add(app, 'campaigns', { editionOverride: '2014' });
  await startFight(app, { partyId: party.id, campaignId: campaign.id });
  for (const command of [BEGIN, hit(store.fight().combatants[0].id, 21)]) store.dispatch(command);
  await store.idle();
  await changeCharacter(app, aria.id, { currentHp: 25 });
  await renderApp(app);
  await press('Combat');
  await shows('Aria also changed outside this fight.');
  await press('End', 'Keep this fight’s', 'Short rest');
  await fill({ 'Healing for Aria': 4 });
  await press('Rest');
  await shows(/13\/30 HP/);
  await press('Long rest', 'Rest, and keep it lowered');
  await store.idle();
  expect(app.records.get('characters', aria.id)).toMatchObject({ currentHp: null, maxHpChange: -8 });
});

test('a curse that a fight leaves is shown in the next setup, and can be ended there', async () => {
  await showFight([BEGIN, { type: 'addCondition', ids: ['Aria'], condition: 'Mummy rot' }]);
  await press('End');
  await shows(/init\. · Mummy rot$/);
  await press(/^Aria/, 'End Mummy rot');
  expect(screen.queryByText(/Mummy rot/)).toBeNull();
});

test('the crit table starts a new number after a roll, and Reference forgets a glance', async () => {
  await renderApp();
  await press('Tools', 'Crit tables', 'Roll for me');
  await fill({ 'Your d100 roll': `${screen.getByLabelText('Your d100 roll').props.value}5` });
  expect(screen.getByLabelText('Your d100 roll')).toHaveDisplayValue('5');
  await press('Back', 'Reference', '2014', 'Combat', 'Tools');
  expect(screen.getByLabelText('2024')).toBeChecked();
});
