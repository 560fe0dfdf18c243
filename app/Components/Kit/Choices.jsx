import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { integer } from '../../rules/records/fields';
import { parseOrThrow } from '../../rules/records/forms';
import { capitalised, readInteger } from '../../rules/text';
import { GAP, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { IconButton } from './Button';
import { Chip } from './Chip';
import { Prompt } from './Screens/dialogs';
import { NumberField } from './Field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** One choice of a few. `options` are `{ value, title }`. */
export function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <Chip
          key={option.title}
          role="radio"
          selected={option.value === value}
          text={option.title}
          large
          grow
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export const Tick = ({ checked }) => (
  <Icon
    name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={24}
    color={checked ? 'gold' : 'muted'}
  />
);

/** A labelled on/off switch. */
export function Toggle({ label, detail, value, onChange }) {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      label={label}
      spoken={detail && [label, detail]}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <View style={styles.words}>
        <Txt>{label}</Txt>
        {detail ? (
          <Txt kind="small" color="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={42}
        color={value ? 'gold' : 'muted'}
      />
    </Tap>
  );
}

/** A count with − and +, which can be typed after a tap on it. Its buttons are named "Fewer <label>" and "More <label>". */
export function Stepper({ label, value, min = 0, max, onChange }) {
  const { open } = useFeedback();
  const type = () =>
    open(Prompt, {
      title: capitalised(label),
      label: 'Number',
      Input: NumberField,
      initial: String(value),
      confirm: 'Set',
      submit: (typed) => void onChange(parseOrThrow(integer('It', min, max), readInteger(typed))),
    });
  const step = (by, icon, word) => (
    <IconButton
      icon={icon}
      color="link"
      label={`${word} ${label}`}
      disabled={value + by < min || value + by > max}
      onPress={() => onChange(value + by)}
    />
  );
  return (
    <View style={styles.stepper}>
      {step(-1, 'minus-circle-outline', 'Fewer')}
      <Tap
        label={`Number of ${label}`}
        spoken={[`Number of ${label}: ${value}`]}
        once
        onPress={type}
        style={styles.count}
      >
        <Txt kind="heading" center style={styles.number}>
          {value}
        </Txt>
      </Tap>
      {step(1, 'plus-circle-outline', 'More')}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 6 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TOUCH },
  words: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  number: {
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
});
