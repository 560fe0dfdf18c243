import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { Button, Frame, Icon, Row, Tap, Txt, Well } from '../Kit';

const PAGE = 30;

/**
 * Rows `{ id, when, what }`, of which the one with `openId` is a card that holds `drawOpen(row)`.
 * `last` is one more row, after the oldest.
 */
export function OpenableRows({ rows, openId, onOpen, drawOpen, last }) {
  const [count, setCount] = useState(PAGE);
  const shown = rows.slice(0, count);
  const at = shown.findIndex(({ id }) => id === openId);
  const open = shown[at];
  const hasMore = rows.length > count;

  const well = (some, end) =>
    some.length > 0 || end ? (
      <Well>
        {some.map(({ id, when, what }) => (
          <Row
            key={id}
            chevron
            once
            aria-expanded={false}
            spoken={[when, what]}
            overline={when}
            title={what}
            onPress={() => onOpen(id)}
          />
        ))}
        {end}
      </Well>
    ) : null;

  return (
    <>
      {open ? well(shown.slice(0, at)) : null}
      {open ? (
        <Frame key={open.id} padded style={styles.card}>
          <Tap
            once
            aria-expanded
            label={open.what}
            spoken={[open.when, open.what]}
            onPress={() => onOpen(null)}
            style={styles.header}
          >
            <View style={styles.words}>
              <Txt kind="strong">{open.when}</Txt>
              <Txt kind="small" color="muted">
                {open.what}
              </Txt>
            </View>
            <Icon name="chevron-up" />
          </Tap>
          {drawOpen(open)}
        </Frame>
      ) : null}
      {well(shown.slice(at + 1), hasMore ? null : last)}
      {hasMore ? <Button title="Show older" onPress={() => setCount(count + PAGE)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.gold, paddingTop: 6 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
  words: { flex: 1 },
});
