import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../../../app/Components/Kit/List';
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
