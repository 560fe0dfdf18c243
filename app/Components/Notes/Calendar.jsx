import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showDate, showMonth } from '../../rules/dates';
import { monthAfter, monthOf, weeksOf } from '../../rules/notes/calendar';
import { TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { IconButton, LinkButton, LiveText, Sheet, Tap, Txt } from '../Kit';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** A month to pick a day from. Resolves to the day. */
export function Calendar({ chosen, today, close }) {
  const [month, setMonth] = useState(monthOf(chosen ?? today));
  const turn = (by, icon, label) => (
    <IconButton
      icon={icon}
      color="gold"
      size={28}
      label={label}
      onPress={() => setMonth(monthAfter(month, by))}
    />
  );
  const drawDay = (day, at) =>
    day ? (
      <Tap
        key={at}
        label={showDate(day)}
        once
        onPress={() => close(day)}
        style={[styles.cell, day === today && styles.today, day === chosen && styles.chosen]}
      >
        <Txt kind="name" color={day === chosen ? 'ink' : 'text'}>
          {Number(day.slice(-2))}
        </Txt>
      </Tap>
    ) : (
      <View key={at} style={styles.cell} />
    );

  return (
    <Sheet
      title="Session date"
      close={close}
      actions={<LinkButton title="Today" once onPress={() => close(today)} />}
    >
      <View style={styles.month}>
        <View style={styles.week}>
          {turn(-1, 'chevron-left', 'Previous month')}
          <LiveText quietAtFirst kind="heading" center style={styles.fill}>
            {showMonth(month)}
          </LiveText>
          {turn(1, 'chevron-right', 'Next month')}
        </View>
        <View style={styles.week} aria-hidden>
          {WEEKDAYS.map((name) => (
            <Txt key={name} kind="tiny" color="muted" center lines={1} style={styles.fill}>
              {name}
            </Txt>
          ))}
        </View>
        {weeksOf(month).map((week, at) => (
          <View key={at} style={styles.week}>
            {week.map(drawDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized days need nearly the whole width of a small phone.
  month: { marginHorizontal: -6 },
  week: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  today: { borderColor: colors.link },
  chosen: { backgroundColor: colors.gold },
});
