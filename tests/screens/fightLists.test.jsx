import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { foe, namesIn, opened } from '../support/fights';
import { showFight } from '../support/fightScreen';
import { control, press } from '../support/renderApp';

const scrollerOf = (list) => screen.UNSAFE_getByType(list).findByType(ScrollView);

test.each([
  ['scrolling takes the touch', () => fireEvent(scrollerOf(DraggableFlatList), 'scrollBeginDrag', {})],
  ['the finger is already up', () => fireEvent.press(control('Drag Goblin'))],
])('a lifted row settles where it was when %s', async (_, interrupt) => {
  const store = await opened(await showFight([]));
  const order = namesIn(store.fight());
  const scrolls = () => scrollerOf(DraggableFlatList).props.scrollEnabled;
  for (let attempt = 0; attempt < 2; attempt += 1) {
    // A busy JavaScript thread gets both events before it has drawn anything.
    act(() => {
      fireEvent(control('Drag Goblin'), 'pressIn');
      interrupt();
    });
    expect(scrolls()).toBe(false);
    await waitFor(() => expect(scrolls()).toBe(true));
  }
  expect(namesIn(store.fight())).toEqual(order);
});

test('a fight of 100 draws only the rows near the screen, and follows the turn to the far end', async () => {
  const horde = Array.from({ length: 100 }, (_, at) => foe(`Rat ${at + 1}`, 99 - at));
  const wholeRound = horde.map(() => ({ type: 'nextTurn' }));
  await showFight([{ type: 'beginCombat' }, ...wholeRound], horde);
  expect(screen.getAllByLabelText(/^HP of /).length).toBeLessThan(50);
  expect(screen.queryByLabelText(/^HP of Rat 100:/)).toBeNull();

  await press('Previous');
  expect(await screen.findByLabelText('Rat 100, active')).toBeOnTheScreen();
  const [{ y }] = scrollerOf(FlashList.type).instance.scrollTo.mock.lastCall;
  expect(y).toBeGreaterThan(3000);
});
