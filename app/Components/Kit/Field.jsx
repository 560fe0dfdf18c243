import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { growsWithText } from '../../platform/ui/browserStyles';
import { DISPLAY_GROWTH, RADIUS, TEXT_GROWTH, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { type } from '../../theme/type';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { LiveText } from './Text/Live';
import { Txt } from './Txt';

/** Text this long needs the field's full height, so it is not measured again on each keystroke. */
const FILLS_THE_FIELD = 800;

export const FieldError = ({ error }) =>
  error ? (
    <LiveText alert kind="small" color="danger">
      {error}
    </LiveText>
  ) : null;

/** What `Field`, `NumberField` and `SearchField` draw. It is a hook so that each of them is one component. */
function useField({
  label,
  name = label,
  hint,
  error,
  quiet,
  grow,
  style,
  before,
  after,
  multiline,
  onChangeText,
  onTyping,
  onFinish,
  onNext,
  onFocus,
  onBlur,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  const well = [styles.well, focused && styles.focused, Boolean(error) && styles.wrong];
  // A null `after` keeps its place, so that the input is not made again, and the cursor lost, when one appears.
  const isAlone = before === undefined && after === undefined;
  const next = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => onNext(),
  };
  const input = (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.gold}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={TEXT_GROWTH}
      aria-label={name}
      aria-invalid={Boolean(error)}
      multiline={multiline}
      {...next}
      {...rest}
      onChangeText={focused && !multiline && onTyping ? onTyping : onChangeText}
      onFocus={() => {
        setFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setFocused(false);
        onBlur?.();
        onFinish?.();
      }}
      style={[
        styles.input,
        isAlone ? well : styles.beside,
        multiline && styles.multiline,
        multiline && (rest.value.length > FILLS_THE_FIELD ? styles.full : styles.growing),
      ]}
    />
  );
  return (
    <View style={[styles.field, grow && { flex: Number(grow) }, style]}>
      {label ? (
        <Txt kind="small" color="muted" lines={1} maxFontSizeMultiplier={DISPLAY_GROWTH} aria-hidden>
          {label}
        </Txt>
      ) : null}
      {isAlone ? (
        input
      ) : (
        <View style={[well, styles.shared]}>
          {before}
          {input}
          {after}
        </View>
      )}
      {hint && !error ? (
        <Txt kind="tiny" color="muted">
          {hint}
        </Txt>
      ) : null}
      {error && !quiet ? <FieldError error={error} /> : null}
    </View>
  );
}

/**
 * A labelled text field with its error. `name` replaces `label` as the accessible name where that must say more.
 * `onNext` makes Return move on without closing the keyboard. `quiet` leaves the error's text to the caller.
 * Given `onTyping`, a one-line field sends it each keystroke, and calls `onFinish` when the cursor leaves.
 */
export const Field = memo(function Field(props) {
  return useField(props);
});

const flipSign = (text) =>
  /^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : `-${text.replace(/^\s*\+?/, '')}`;

/** A Field on the number keypad. Phones' keypads have no minus, so `signed` adds a ± button. */
export const NumberField = memo(function NumberField({ signed, ...rest }) {
  const flip = signed && (
    <IconButton
      icon="plus-minus-variant"
      size={20}
      color="link"
      label={`Change the sign of ${rest.name ?? rest.label}`}
      onPress={() => rest.onChangeText(flipSign(rest.value))}
    />
  );
  return useField({ keyboardType: 'number-pad', returnKeyType: 'done', after: flip || undefined, ...rest });
});

export function SearchField({ label, ...rest }) {
  return useField({
    name: label,
    placeholder: label,
    role: 'searchbox',
    returnKeyType: 'search',
    autoCorrect: false,
    autoCapitalize: 'none',
    before: (
      <View style={styles.lens}>
        <Icon name="magnify" color="muted" />
      </View>
    ),
    after: rest.value ? (
      <IconButton icon="close" size={20} label="Clear search" onPress={() => rest.onChangeText('')} />
    ) : null,
    ...rest,
  });
}

const styles = StyleSheet.create({
  field: { gap: 2, minWidth: 0 },
  well: {
    minHeight: TOUCH + 2,
    borderWidth: 1,
    borderRadius: RADIUS.frame,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  shared: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1, minHeight: TOUCH },
  focused: { borderColor: colors.gold, boxShadow: `0 0 0 1px ${colors.gold}` },
  wrong: { borderColor: colors.danger },
  input: {
    minWidth: 0,
    paddingHorizontal: 10,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 90,
    maxHeight: 320,
    paddingVertical: 9,
    lineHeight: 23,
    textAlignVertical: 'top',
  },
  growing: { ...growsWithText },
  full: { height: 320 },
  lens: { paddingLeft: 10 },
});
