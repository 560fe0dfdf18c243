import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { DAMAGE_TYPES } from '../../../rules/statblock/defences';
import { capitalised } from '../../../rules/text';
import { Chip, Chips, Sheet } from '../../Kit';

const COMMON = ['fire', 'slashing', 'piercing', 'cold'];

/** A second tap on the chosen type leaves the damage without one. */
const TypeChip = ({ type, chosen, onChoose, ...look }) => (
  <Chip
    text={capitalised(type)}
    grow
    selected={type === chosen}
    onPress={() => onChoose(type === chosen ? null : type)}
    {...look}
  />
);

function TypeSheet({ chosen, close }) {
  return (
    <Sheet title="Damage type" close={close}>
      <Chips large>
        {DAMAGE_TYPES.map((type) => (
          <TypeChip
            key={type}
            large
            once
            type={type}
            chosen={chosen}
            onChoose={(to) => close({ type: to })}
          />
        ))}
      </Chips>
    </Sheet>
  );
}

/** The keypad's damage type: the common ones on one line, and all of them behind its last chip. */
export function TypeChips({ chosen, controls }) {
  const { open } = useFeedback();
  const width = useTextWidth();
  const shown = COMMON.slice(0, width >= 380 ? 4 : width >= 300 ? 3 : 1);
  const other = shown.includes(chosen) ? null : chosen;
  async function chooseOther() {
    const choice = await open(TypeSheet, { chosen });
    if (choice && controls.get()) controls.update(choice);
  }
  return (
    <View style={styles.line}>
      {shown.map((type) => (
        <TypeChip key={type} type={type} chosen={chosen} onChoose={(to) => controls.update({ type: to })} />
      ))}
      <Chip
        text={other ? capitalised(other) : 'More…'}
        label="More damage types"
        spoken={[other && capitalised(other), 'More damage types']}
        grow
        once
        selected={other ? true : undefined}
        onPress={chooseOther}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 6 } });
