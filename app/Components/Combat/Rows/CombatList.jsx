import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSingleton, useStore } from '../../../hooks/useApp';
import { useFollowed } from '../../../hooks/useFollowed';
import { useFight } from '../../../hooks/useFight';
import { createHitsStore } from '../../../hooks/useFightActions';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { activeRow, leadersOf, rowOf } from '../../../rules/combat/mobs';
import { idsOf } from '../../../rules/lists';
import { createFightStore } from '../../../store/fightStore';
import { BARS_HEIGHT, GUTTER } from '../../../theme/metrics';
import { CombatantRow } from './CombatantRow';
import { describeRow } from './describeRow';
import { MobRow } from './MobRow';
import { ROW_HEIGHT, useOrderScroll } from './useOrderScroll';

/** Screenfuls kept drawn: the one in sight, and one on each side. */
const WINDOW = 3;

function OrderItem({ id, controls, handlers, measureRow }) {
  const fights = useSingleton(createFightStore);
  const hits = useSingleton(createHitsStore);
  const width = useTextWidth();
  const narrow = width < 350;
  const row = useFollowed([fights, controls, hits], () =>
    describeRow(id, fights.fight(), controls.get(), hits.get()),
  );
  if (!row) return null;
  return (
    <View onLayout={({ nativeEvent }) => measureRow(id, nativeEvent.layout.height)}>
      {row.members ? (
        <MobRow {...row} narrow={narrow} on={handlers.mob} />
      ) : (
        <CombatantRow {...row} narrow={narrow} on={handlers.one} />
      )}
    </View>
  );
}

/**
 * The order of a fight under way. It keeps the active row in view, and the row that a pad was opened for.
 *
 * Rows change height on every turn. A FlatList leaves them to the ordinary layout, so each row can follow the fight
 * by itself. The Kit's List would have to measure and place them all again.
 */
export function CombatList({ controls, handlers }) {
  const fights = useSingleton(createFightStore);
  const ids = useFollowed([fights], () => idsOf(leadersOf(fights.fight()?.combatants ?? [])));
  const activeId = useFight((fight) => activeRow(fight)[0]?.id);
  const tick = useFight(({ encounter }) => encounter.tick);
  const opener = useStore(controls, () => controls.get()?.openerId);
  const openerId = useFight((fight) => opener && rowOf(fight, opener)[0]?.id);
  const { listProps, measureRow } = useOrderScroll(ids, activeId, tick, openerId);
  const { height } = useWindowDimensions();
  const drawRow = ({ item }) => (
    <OrderItem id={item} controls={controls} handlers={handlers} measureRow={measureRow} />
  );

  return (
    <FlatList
      {...listProps}
      role="list"
      data={ids}
      keyExtractor={String}
      renderItem={drawRow}
      strictMode
      initialNumToRender={Math.max(1, Math.ceil((height - BARS_HEIGHT) / ROW_HEIGHT))}
      windowSize={WINDOW}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: GUTTER - 2, paddingBottom: 4 } });
