// What a combatant's row and a mob's have in common.
import { StyleSheet, View } from 'react-native';
import { Icon, Txt } from '../../Kit';

export function Armour({ ac }) {
  return (
    <View style={rowLayout.armour} accessible role="img" aria-label={`AC ${ac}`}>
      <Icon name="shield" size={15} color="muted" />
      <Txt kind="label" color="muted">
        {ac}
      </Txt>
    </View>
  );
}

export const rowLayout = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingLeft: 2 },
  middle: { flex: 1, alignSelf: 'stretch' },
  name: { flexGrow: 1, minHeight: 28, justifyContent: 'center', paddingLeft: 2, paddingVertical: 4 },
  struck: { textDecorationLine: 'line-through' },
  armour: { flexDirection: 'row', alignItems: 'center', gap: 1, minWidth: 36 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, paddingHorizontal: 8, paddingBottom: 6 },
});
