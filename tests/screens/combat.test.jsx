import { screen } from '@testing-library/react-native';
import { createFightStore } from '../../app/store/fightStore';
import { foe } from '../support/fights';
import { fill, press, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testApp';

// Notes each row that is drawn.
const mockDrawn = [];
jest.mock('../../app/Components/Combat/Rows/CombatantRow', () => {
  const { CombatantRow } = jest.requireActual('../../app/Components/Combat/Rows/CombatantRow');
  const Noted = (props) => {
    mockDrawn.push(props.combatant.name);
    return CombatantRow(props);
  };
  return { CombatantRow: Noted };
});

async function drawnBy(...names) {
  mockDrawn.length = 0;
  await press(...names);
  return [...new Set(mockDrawn)];
}

test('a party is typed in, joins a monster, and fights', async () => {
  await renderApp();
  await press('Combat', 'Add party', 'New party');
  await fill({
    'Party name': 'Lanterns',
    'Character 1 name': 'Aria',
    'Character 1 AC': 15,
    'Character 1 max HP': 38,
  });
  await fill({ 'Character 1 initiative bonus': 1 });
  await press('Change the sign of Character 1 initiative bonus', 'Start encounter');
  expect(await screen.findByText('AC 15 · 38 HP · −1 init.')).toBeOnTheScreen();
  await press(
    'Add monster',
    /^Goblin Warrior, /,
    'Add 1',
    'Begin combat',
    /^HP of Aria/,
    '8',
    'Damage',
    'Next',
    'Next',
  );
  expect(screen.getByText('Round 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('HP of Aria: 30 of 38')).toBeOnTheScreen();
});

test('in a fight of 100, Next and Damage draw only the rows that change', async () => {
  const app = await createTestApp();
  const store = app.singleton(createFightStore);
  await store.idle();
  store.dispatch({
    type: 'addCombatants',
    recruits: Array.from({ length: 100 }, (_, n) => foe(`Rat#${n}`, 99 - n)),
  });
  store.dispatch({ type: 'beginCombat' });
  await renderApp(app);
  await press('Combat');
  await screen.findByLabelText(/^HP of Rat#9:/);
  expect(await drawnBy('Next')).toEqual(['Rat#0', 'Rat#1']);
  expect(await drawnBy(/^HP of Rat#5:/, '3', 'Damage')).toEqual(['Rat#5']);
});
