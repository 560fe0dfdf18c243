import { StyleSheet, View } from 'react-native';
import { armourClass } from '../../../rules/combat/effects/rules';
import { Icon, IconButton, Tap, Txt } from '../../Kit';
import { InitiativeDisc, toneOf } from './InitiativeDisc';

function Armour({ ac }) {
  return (
    <View style={styles.armour} accessible role="img" aria-label={`AC ${ac}`}>
      <Icon name="shield" size={15} color="muted" />
      <Txt kind="label" color="muted">
        {ac}
      </Txt>
    </View>
  );
}

/**
 * The first line of a combatant's row or a mob's, whose `first` gives the figures. `detail` and `under` go below
 * the name, and `gauge` last. A `control` takes the place of all that follows the name.
 */
export function RowHead({
  first,
  name,
  label,
  spoken,
  detail,
  detailColor,
  detailLines,
  under,
  active,
  narrow,
  gauge,
  control,
  on,
}) {
  const { id, initiative, defeated } = first;
  const ac = armourClass(first);
  const armour = ac > 0 && !control ? <Armour ac={ac} /> : null;
  const words = (
    <Tap
      label={label}
      spoken={spoken}
      once
      onPress={() => on.name(id)}
      style={[styles.name, !under && styles.middle]}
    >
      <Txt kind="name" color={defeated ? 'muted' : 'text'} lines={3} style={defeated && styles.struck}>
        {name}
      </Txt>
      {detail ? (
        <Txt kind="tiny" color={detailColor} lines={detailLines}>
          {detail}
        </Txt>
      ) : null}
      {narrow ? armour : null}
    </Tap>
  );
  return (
    <View style={styles.head}>
      <InitiativeDisc
        name={name}
        initiative={initiative}
        tone={toneOf(first)}
        active={active}
        onPress={() => on.initiative(id)}
        onLongPress={on.reorder}
      />
      {under ? (
        <View style={[styles.middle, styles.stacked]}>
          {words}
          {under}
        </View>
      ) : (
        words
      )}
      {control ?? (
        <IconButton
          icon="tag-plus-outline"
          size={22}
          color="muted"
          label={`Conditions of ${name}`}
          once
          onPress={() => on.conditions(id)}
        />
      )}
      {narrow ? null : armour}
      {gauge}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingLeft: 2 },
  middle: { flex: 1, alignSelf: 'stretch' },
  stacked: { paddingBottom: 4 },
  name: { flexGrow: 1, minHeight: 28, justifyContent: 'center', paddingLeft: 2, paddingVertical: 4 },
  struck: { textDecorationLine: 'line-through' },
  armour: { flexDirection: 'row', alignItems: 'center', gap: 1, minWidth: 36 },
});
