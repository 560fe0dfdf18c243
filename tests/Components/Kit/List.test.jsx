import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { List } from '../../../app/Components/Kit/List';
import { ResultList } from '../../../app/Components/Kit/ResultList';
import { settle } from '../../support/renderApp';

const listOf = (...ids) => (
  <List data={ids.map((id) => ({ id }))} renderItem={({ item }) => <Text>{item.id}</Text>} />
);

test('a row may report its size after the list has become too short for it', async () => {
  render(listOf('a', 'b', 'c'));
  await settle();
  let cell = screen.getByText('c');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(listOf('a'));
  await settle();
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});

describe('a list of results', () => {
  const ROW_HEIGHT = 60;
  const resultsFor = (query) => (
    <ResultList
      topKey={query}
      lines={Array.from({ length: 500 }, (_, at) => ({ name: `${query} ${at}` }))}
      drawLine={({ name }) => <Text>{name}</Text>}
    />
  );
  const drawn = (query) =>
    screen.queryAllByText(new RegExp(`^${query} `)).map(({ props }) => Number(props.children.split(' ')[1]));

  async function scrollToRow(row) {
    const size = { width: 390, height: 2000 };
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y: row * ROW_HEIGHT },
        contentSize: size,
        layoutMeasurement: size,
      },
    });
    await settle();
  }

  test('scrolls past its first screenful, and each reused row shows its own line', async () => {
    render(resultsFor('orc'));
    await settle();
    await scrollToRow(1);
    await scrollToRow(300);
    expect(drawn('orc')).toEqual(expect.arrayContaining([300, 301, 320]));
    expect(drawn('orc')).not.toContain(0);
  });

  test('starts again from the top for a new search, with no row left of the last', async () => {
    render(resultsFor('orc'));
    await settle();
    await scrollToRow(1);
    await scrollToRow(300);
    screen.rerender(resultsFor('ogre'));
    await scrollToRow(0);
    expect(drawn('orc')).toEqual([]);
    expect(drawn('ogre')).toEqual(expect.arrayContaining([0, 1, 20]));
  });
});
