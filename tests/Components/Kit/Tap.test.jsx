import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tap } from '../../../app/Components/Kit/Tap';

afterEach(() => jest.restoreAllMocks());

test('a double tap counts once, and the spot still works after the clock is set back', () => {
  const onPress = jest.fn();
  render(<Tap label="Delete" once onPress={onPress} />);
  const tapAt = (elapsed, clock) => {
    jest.spyOn(performance, 'now').mockReturnValue(elapsed);
    jest.spyOn(Date, 'now').mockReturnValue(clock);
    fireEvent.press(screen.getByLabelText('Delete'), { nativeEvent: { pageX: 50, pageY: 50 } });
    return onPress.mock.calls.length;
  };
  expect([tapAt(1000, 9_000_000), tapAt(1100, 9_000_100), tapAt(5000, 5_400_000)]).toEqual([1, 1, 2]);
});
