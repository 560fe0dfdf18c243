import { StyleSheet, View } from 'react-native';
import { GAP, TOUCH } from '../../theme/metrics';
import { IconButton } from './Button';
import { Chip } from './Chip';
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

/** A count with − and +. Its buttons are named "Fewer <label>" and "More <label>". */
export function Stepper({ label, value, min = 0, max, onChange }) {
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
      <Txt kind="heading" center style={styles.count}>
        {value}
      </Txt>
      {step(1, 'plus-circle-outline', 'More')}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 6 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TOUCH },
  words: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 26 },
});
