import { Fragment, lazy, memo, Suspense, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFight';
import { dragListStyle, useDragListProps } from '../../../platform/ui/dragList';
import { dragsByTouch } from '../../../platform/ui/browserStyles';
import { isCharacter } from '../../../rules/combat/fight';
import { GUTTER, TOUCH } from '../../../theme/metrics';
import { Frame, IconButton, Tap, Txt } from '../../Kit';
import { CombatantSheet, describeCombatant } from '../Sheets/CombatantSheet';
import { InitiativeDisc, toneOf } from '../Rows/InitiativeDisc';
import { rowRing } from '../Rows/rowRing';
import { useRolling } from '../useRolling';

const DraggableFlatList = lazy(async () => ({ default: (await import('../../gestures')).DraggableFlatList }));

const OrderRow = memo(function OrderRow({ combatant, active, marked, drag, controls }) {
  const { open } = useFeedback();
  const { rollOne } = useRolling();
  const { id, name, hp, maxHp } = combatant;
  const wounded = isCharacter(combatant) && hp < maxHp;
  return (
    <View style={[rowRing.ring, marked && rowRing.marked]}>
      <Frame tone={toneOf(combatant)} style={styles.row}>
        <InitiativeDisc
          name={name}
          initiative={combatant.initiative}
          tone={toneOf(combatant)}
          active={active}
          onPress={() => controls.open('initiative', id)}
        />
        <Tap
          label={wounded ? `${name}, wounded` : name}
          once
          spoken={[name, describeCombatant(combatant), wounded && 'wounded']}
          onPress={() => open(CombatantSheet, { id })}
          style={styles.words}
        >
          <Txt kind="name" lines={2}>
            {name}
          </Txt>
          <Txt kind="small" color={wounded ? 'danger' : 'muted'} lines={2}>
            {describeCombatant(combatant)}
          </Txt>
        </Tap>
        <IconButton
          icon="dice-d20"
          color="gold"
          label={`Roll for ${name}`}
          once
          onPress={() => rollOne(id)}
        />
        {drag ? (
          <IconButton
            icon="drag-horizontal-variant"
            color="muted"
            label={`Drag ${name}`}
            style={styles.handle}
            onPressIn={drag}
          />
        ) : (
          <View style={styles.noHandle} />
        )}
      </Frame>
    </View>
  );
});

const FIRST_SCREENFUL = 10;
const byId = (combatant) => combatant.id;
/** Further than a phone's list needs to begin scrolling (8 to 10 points), or the drag would take every swipe. */
const ACTIVATION_DISTANCE = 20;
/** Screenfuls kept drawn. A row that stops being drawn while it is dragged can never be dropped. */
const WINDOW = { resting: 5, dragging: 101 };

/** The order, for rolling, typing and dragging. A row's own sheet has buttons that move it. */
export function OrderList({ fight: { combatants, encounter }, markedId, controls }) {
  const { act } = useFightActions();
  const dragListProps = useDragListProps();
  const [dragging, setDragging] = useState(false);
  const renderItem = useCallback(
    ({ item, drag, isActive }) => (
      <OrderRow
        combatant={item}
        active={item.id === encounter.activeId}
        marked={isActive || item.id === markedId}
        drag={drag}
        controls={controls}
      />
    ),
    [encounter.activeId, markedId, controls],
  );
  function lift() {
    dragListProps?.onDragBegin();
    setDragging(true);
  }
  function drop({ data, to }) {
    setDragging(false);
    if (data[to]) act({ type: 'moveCombatant', id: data[to].id, to });
  }
  // Dragging is slow to set up, so the first frame shows the same rows without it.
  const draggable = useDeferredValue(true, false);
  const plainRows = (
    <View style={[styles.list, styles.content]}>
      {combatants.slice(0, FIRST_SCREENFUL).map((item) => (
        <Fragment key={item.id}>{renderItem({ item })}</Fragment>
      ))}
    </View>
  );
  if (!draggable) return plainRows;
  return (
    <Suspense fallback={plainRows}>
      <DraggableFlatList
        {...dragListProps}
        data={combatants}
        keyExtractor={byId}
        renderItem={renderItem}
        activationDistance={ACTIVATION_DISTANCE}
        onDragBegin={lift}
        onDragEnd={drop}
        containerStyle={styles.list}
        style={[styles.scroller, dragListStyle]}
        windowSize={dragging ? WINDOW.dragging : WINDOW.resting}
        contentContainerStyle={styles.content}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  scroller: { flex: 1 },
  content: { paddingHorizontal: GUTTER - 2 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2 },
  words: { flex: 1, minHeight: 52, justifyContent: 'center', paddingLeft: 2, paddingVertical: 3 },
  noHandle: { width: TOUCH },
  handle: { alignSelf: 'stretch', ...dragsByTouch },
});
