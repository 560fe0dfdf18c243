import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Button,
  FieldError,
  Inline,
  LiveText,
  NumberField,
  Screen,
  Segmented,
  Txt,
} from '../../Components/Kit';
import { CritRow } from '../../Components/Tools/CritRow';
import { useCritRoll } from '../../hooks/useCritRoll';
import { CRIT_TABLES, critRows } from '../../rules/dice/critTables';
import { GAP } from '../../theme/metrics';
import { motionIsReduced } from '../../theme/motion';

const TABS = CRIT_TABLES.map(({ id, name }) => ({ value: id, title: name }));

function Outcome({ roll, row, error }) {
  if (error) return <FieldError error={error} />;
  if (row) return <LiveText kind="name" color="gold">{`${roll}: ${row.title}`}</LiveText>;
  return (
    <Txt kind="small" color="muted">
      Type what your dice show, or roll here.
    </Txt>
  );
}

function CritTables({ firstTable }) {
  const scroller = useRef(null);
  const rowTops = useRef({});
  const crit = useCritRoll(firstTable, (row) =>
    scroller.current?.scrollTo({ y: (rowTops.current[row.title] ?? 0) - GAP, animated: !motionIsReduced() }),
  );

  function chooseTable(table) {
    crit.chooseTable(table);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function rollForMe() {
    Keyboard.dismiss();
    crit.rollForMe();
  }

  const footer = (
    <>
      {/* Always there: a footer that grew during the scroll would cut off the last row. */}
      <View style={styles.outcome}>
        <Outcome {...crit} />
      </View>
      <Inline>
        <NumberField
          name="Your d100 roll"
          placeholder="Your d100"
          value={crit.text}
          error={crit.error}
          quiet
          selectTextOnFocus
          grow
          onChangeText={crit.type}
          onBlur={crit.finishTyping}
        />
        <Button title="Roll for me" icon="dice-multiple" tone="primary" large grow={2} onPress={rollForMe} />
      </Inline>
    </>
  );

  return (
    <Screen
      title="Crit tables"
      pinned={<Segmented label="Table" options={TABS} value={crit.table} onChange={chooseTable} />}
      footer={footer}
      scrollRef={scroller}
    >
      <Txt kind="small" color="muted">
        {CRIT_TABLES.find(({ id }) => id === crit.table).when}
      </Txt>
      {critRows(crit.table).map((row) => (
        <CritRow
          key={row.title}
          row={row}
          rolled={row === crit.row}
          onLayout={({ nativeEvent }) => {
            rowTops.current[row.title] = nativeEvent.layout.y;
          }}
        />
      ))}
    </Screen>
  );
}

/** Takes `{ table }`, the one to open on. */
export function CritTablesScreen({ route }) {
  const table = route.params?.table ?? CRIT_TABLES[0].id;
  return <CritTables key={table} firstTable={table} />;
}

const styles = StyleSheet.create({
  outcome: { minHeight: 27, alignItems: 'center', justifyContent: 'center' },
});
