import { memo } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { dayOf, showDate } from '../../rules/dates';
import { readDay } from '../../rules/notes/typedDay';
import { Chip, Chips, Field, IconButton } from '../Kit';
import { Calendar } from './Calendar';

/** A Field for a day, which can be typed or picked from a calendar. */
export const DateField = memo(function DateField({ value, onChangeText, ...field }) {
  const { now } = useApp();
  const { open } = useFeedback();

  async function pick() {
    const day = await open(Calendar, { chosen: readDay(value).value, today: dayOf(now()) });
    if (day) onChangeText(showDate(day));
  }

  /** Shows how the date was understood. */
  function tidy() {
    const day = readDay(value).value;
    if (day && showDate(day) !== value) onChangeText(showDate(day));
  }

  const { choices } = readDay(value);
  return (
    <>
      <Field
        {...field}
        value={value}
        onChangeText={onChangeText}
        onBlur={tidy}
        autoCorrect={false}
        after={<IconButton icon="calendar-month" color="gold" label="Pick from a calendar" onPress={pick} />}
      />
      {choices ? (
        <Chips>
          {choices.map(showDate).map((day) => (
            <Chip key={day} text={day} onPress={() => onChangeText(day)} />
          ))}
        </Chips>
      ) : null}
    </>
  );
});
