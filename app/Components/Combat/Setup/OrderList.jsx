import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { dragListStyle } from '../../../platform/ui/dragList';
import { dragsByTouch } from '../../../platform/ui/browserStyles';
import { describeCombatant } from '../../../rules/combat/describeCombatant';
import { isCharacter } from '../../../rules/combat/fight';
import { leadersOf, rowName, rowsOf } from '../../../rules/combat/mobs';
import { GUTTER } from '../../../theme/metrics';
import { IconButton, Tap, Txt } from '../../Kit';
import { CombatantSheet } from '../Sheets/CombatantSheet';
import { InitiativeDisc, toneOf } from '../Rows/InitiativeDisc';
import { rowLook } from '../Rows/rowStyles';
import { useRolling } from '../useRolling';
import { useRowDrag } from './useRowDrag';

const OrderRow = memo(function OrderRow({ combatant, name, isMob, active, marked, drag, settle, controls }) {
  const { open } = useFeedback();
  const { rollOne } = useRolling();
  const { id, hp, maxHp } = combatant;
  const wounded = isCharacter(combatant) && (hp < maxHp || combatant.defeated);
  return (
    <View style={[rowLook(toneOf(combatant), false, marked), styles.row]}>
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
        onPress={() => open(CombatantSheet, { id, wholeMob: isMob })}
        style={styles.words}
      >
        <Txt kind="name" lines={2}>
          {name}
        </Txt>
        <Txt kind="small" color={wounded ? 'danger' : 'muted'} lines={2}>
          {describeCombatant(combatant)}
        </Txt>
      </Tap>
      <IconButton icon="dice-d20" color="link" label={`Roll for ${name}`} once onPress={() => rollOne(id)} />
      <IconButton
        icon="drag-horizontal-variant"
        color="muted"
        label={`Drag ${name}`}
        style={styles.handle}
        onPressIn={drag}
        onPress={settle}
      />
    </View>
  );
});

const byId = (combatant) => combatant.id;

/** The order, for rolling, typing and dragging. A row's own sheet has buttons that move it. */
export function OrderList({ fight: { combatants, encounter }, markedId, controls }) {
  const { act } = useFightActions();
  const { settle, listProps } = useRowDrag((id, to) => act({ type: 'moveCombatant', id, to }));
  const rows = new Map(rowsOf(combatants).map((row) => [row[0].id, row]));
  const renderItem = ({ item, drag, isActive }) => (
    <OrderRow
      combatant={item}
      name={rowName(rows.get(item.id) ?? [item])}
      isMob={rows.get(item.id)?.length > 1}
      active={item.id === encounter.activeId}
      marked={isActive || item.id === markedId}
      drag={drag}
      settle={settle}
      controls={controls}
    />
  );
  return (
    <DraggableFlatList
      {...listProps}
      data={leadersOf(combatants)}
      keyExtractor={byId}
      renderItem={renderItem}
      containerStyle={styles.list}
      style={[styles.scroller, dragListStyle]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  scroller: { flex: 1 },
  content: { paddingHorizontal: GUTTER - 2 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2 },
  words: { flex: 1, minHeight: 52, justifyContent: 'center', paddingLeft: 2, paddingVertical: 3 },
  handle: { alignSelf: 'stretch', ...dragsByTouch },
});
