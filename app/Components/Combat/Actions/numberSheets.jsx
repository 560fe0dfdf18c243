import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../../hooks/useApp';
import { useFeedback } from '../../../hooks/useFeedback';
import { formatDice } from '../../../rules/dice';
import { DAMAGE_TYPES } from '../../../rules/statblock/defences';
import { capitalised, dotted } from '../../../rules/text';
import { createStore } from '../../../store/createStore';
import { Button, Chip, Chips, LiveText, Segmented, Sheet, Txt } from '../../Kit';
import { Keypad } from '../Pads/Keypad';

export const SAVE_DCS = { title: 'Save DC', least: 6, most: 30 };

const MODES = [
  { value: 'advantage', title: 'Advantage' },
  { value: 'normal', title: 'Normal' },
  { value: 'disadvantage', title: 'Disadvantage' },
];

function Numbers({ least, most, onChoose }) {
  const numbers = Array.from({ length: most - least + 1 }, (_, at) => least + at);
  return (
    <Chips>
      {numbers.map((number) => (
        <Button
          key={number}
          title={String(number)}
          once
          style={styles.number}
          onPress={() => onChoose(number)}
        />
      ))}
    </Chips>
  );
}

/** One tap on a small number, to which it resolves. */
export function NumberGrid({ title, least, most, close }) {
  return (
    <Sheet title={title} close={close}>
      <Numbers least={least} most={most} onChoose={close} />
    </Sheet>
  );
}

/** One d20 of an action. Resolves to the `face` of a real die, or to a `mode` for that roll alone. */
export function D20Sheet({ name, mode, close }) {
  return (
    <Sheet title={`This ${name.toLowerCase()} only`} close={close}>
      <Segmented
        label="How it is rolled"
        options={MODES}
        value={mode}
        onChange={(chosen) => close({ mode: chosen })}
      />
      <Txt kind="small" color="muted">
        Or tap what your own d20 shows
      </Txt>
      <Numbers least={1} most={20} onChoose={(face) => close({ face })} />
    </Sheet>
  );
}

const isInHp = ({ heals, isPool }) => heals || isPool;

/** One part of the damage or healing, typed from real dice. Resolves to what changed of its `amount` and `type`. */
function AmountSheet({ amount, close }) {
  const [controls] = useState(() => createStore({ digits: '' }));
  const { digits } = useStore(controls);
  const [type, setType] = useState(amount.type);
  const [typesShown, setTypesShown] = useState(!amount.type);
  const types = isInHp(amount) ? [] : (amount.types ?? (typesShown ? DAMAGE_TYPES : [amount.type]));
  const footer = (
    <Keypad controls={controls} length={4}>
      <Button
        title="Set"
        tone="primary"
        large
        grow
        once
        onPress={() => close({ type, ...(digits && { amount: Number(digits) }) })}
      />
    </Keypad>
  );
  const rolled = amount.rolls.length > 0 && `${formatDice(amount.dice)} rolled ${amount.rolls.join(', ')}`;
  return (
    <Sheet
      title={amount.isPool ? 'HP of creatures' : amount.heals ? 'Healing' : 'Damage'}
      subtitle={dotted(rolled, 'type your own')}
      close={close}
      footer={footer}
    >
      <LiveText kind="dice" color={digits ? 'gold' : 'muted'} center>
        {digits || amount.amount}
      </LiveText>
      <Chips>
        {types.map((each) => (
          <Chip
            key={each}
            text={capitalised(each)}
            selected={each === type}
            onPress={() => setType(each === type ? null : each)}
          />
        ))}
        {types.length === 1 ? (
          <Chip text="Another type" color="link" onPress={() => setTypesShown(true)} />
        ) : null}
      </Chips>
    </Sheet>
  );
}

/** An amount that opens the keypad. The others of its roll, and its own type, stay as they are. */
export function AmountChip({ amount, large, decideOn }) {
  const { open } = useFeedback();
  const text = `${amount.amount} ${amount.type ?? (isInHp(amount) ? 'HP' : amount.types ? 'of which type?' : 'damage')}`;
  async function edit() {
    const typed = await open(AmountSheet, { amount });
    if (typed) decideOn('amounts', amount.key, typed);
  }
  return <Chip text={text} label={`Change ${text}`} icon="pencil" large={large} once onPress={edit} />;
}

const styles = StyleSheet.create({ number: { flexGrow: 1, flexBasis: '17%', marginBottom: 4 } });
