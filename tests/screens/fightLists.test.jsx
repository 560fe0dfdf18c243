import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { CombatList } from '../../app/Components/Combat/Rows/CombatList';
import { ROW_HEIGHT } from '../../app/Components/Combat/Rows/useOrderScroll';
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

describe('a fight of 100', () => {
  const ROOM = 600;
  const horde = Array.from({ length: 100 }, (_, at) => foe(`Rat ${at + 1}`, 99 - at));
  const order = () => screen.UNSAFE_getByType(CombatList).findByType(ScrollView);
  const scrolls = () => order().instance.scrollTo.mock.calls.map(([{ y }]) => y);
  const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  const pause = () => act(() => new Promise((resolve) => setTimeout(resolve, 120)));

  function scrollTo(y) {
    const [contentSize, layoutMeasurement] = [{ height: horde.length * ROW_HEIGHT }, { height: ROOM }];
    fireEvent.scroll(order(), { nativeEvent: { contentOffset: { y }, contentSize, layoutMeasurement } });
  }

  async function showTurn(turns) {
    const app = await showFight([{ type: 'beginCombat' }, ...Array(turns).fill({ type: 'nextTurn' })], horde);
    layOut(order(), ROOM);
    fireEvent(order(), 'contentSizeChange', 390, horde.length * ROW_HEIGHT);
    await pause();
    order().instance.scrollTo.mockClear();
    return app;
  }

  test('draws only the rows near the screen, and follows the turn to the far end', async () => {
    await showTurn(100);
    expect(screen.getAllByLabelText(/^HP of /).length).toBeLessThan(50);
    expect(screen.queryByLabelText(/^HP of Rat 100:/)).toBeNull();

    await press('Previous');
    await waitFor(() => expect(scrolls()).toEqual([100 * ROW_HEIGHT + 64 - ROOM]));
    scrollTo(scrolls()[0]);
    expect(await screen.findByLabelText('Rat 100, active')).toBeOnTheScreen();
  });

  test('keeps the active row in sight when others join above it', async () => {
    const store = await opened(await showTurn(2));
    const recruits = Array.from({ length: 12 }, (_, at) => foe(`Wolf ${at + 1}`, 99));
    act(() => void store.dispatch({ type: 'addCombatants', recruits }));
    await waitFor(() => expect(scrolls()).toEqual([15 * ROW_HEIGHT + 64 - ROOM]));
  });

  test('follows a row that is pushed down while the list is still gliding to it', async () => {
    await showTurn(9);
    layOut(control('Rat 1'), 400);
    await waitFor(() => expect(scrolls()).toHaveLength(1));
    scrollTo(75);
    layOut(control('Rat 2'), ROW_HEIGHT + 100);
    await waitFor(() => expect(scrolls()[1]).toBe(scrolls()[0] + 100));
  });

  test('finishes a scroll that the end of the list cut short', async () => {
    await showTurn(9);
    scrollTo(20);
    layOut(control('Rat 1'), ROW_HEIGHT + 50);
    layOut(control('Rat 1'), ROW_HEIGHT);
    await waitFor(() => expect(scrolls()).toEqual([10 * ROW_HEIGHT + 64 - ROOM]));
  });

  test('comes back from the top of the round when the list has reported late', async () => {
    await showTurn(99);
    const end = 100 * ROW_HEIGHT + 64 - ROOM;
    scrollTo(end);
    await press('Next');
    await waitFor(() => expect(scrolls()).toEqual([0]));
    scrollTo(end + 1);
    await press('Previous');
    await waitFor(() => expect(scrolls()).toEqual([0, end + 1]));
  });

  test('leaps back, and does not glide, when the first leap has not been reported', async () => {
    await showTurn(99);
    scrollTo(100 * ROW_HEIGHT - ROOM);
    await press('Next');
    await pause();
    await press('Previous');
    await pause();
    expect(order().instance.scrollTo.mock.calls.map(([{ animated }]) => animated)).toEqual([false, false]);
  });

  test('keeps the active row in sight as it grows, until the user scrolls', async () => {
    await showTurn(7);
    layOut(control('Rat 8, active'), 200);
    await pause();
    expect(scrolls()).toEqual([7 * ROW_HEIGHT + 200 + 64 - ROOM]);

    fireEvent(order(), 'scrollBeginDrag', {});
    layOut(control('Rat 8, active'), 300);
    await pause();
    expect(scrolls()).toHaveLength(1);
  });
});
