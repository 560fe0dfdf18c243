import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { growsWithText } from '../../platform/ui/browserStyles';
import { DISPLAY_GROWTH, RADIUS, TOUCH } from '../../theme/metrics';
import { colors } from '../../theme/palette';
import { type } from '../../theme/type';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { LiveText } from './Text/Live';
import { Txt } from './Txt';

/** Text this long needs the field's full height, so it is not measured again on each keystroke. */
const FILLS_THE_FIELD = 800;

/** Given `onTyping`, a one-line field sends it each keystroke, and calls `onFinish` when the cursor leaves. */
function Input({
  before,
  after,
  error,
  multiline,
  onChangeText,
  onTyping,
  onFinish,
  onFocus,
  onBlur,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.well, focused && styles.focused, Boolean(error) && styles.wrong]}>
      {before}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.gold}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        aria-invalid={Boolean(error)}
        multiline={multiline}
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
          multiline && styles.multiline,
          multiline && (rest.value.length > FILLS_THE_FIELD ? styles.full : styles.growing),
        ]}
      />
      {after}
    </View>
  );
}

export const FieldError = ({ error }) =>
  error ? (
    <LiveText alert kind="small" color="danger">
      {error}
    </LiveText>
  ) : null;

/**
 * A labelled text field with its error. `name` replaces `label` as the accessible name where that must say more.
 * `onNext` makes Return move on without closing the keyboard. `quiet` leaves the error's text to the caller.
 */
export const Field = memo(function Field({
  label,
  name = label,
  hint,
  error,
  quiet,
  onNext,
  grow,
  style,
  ...rest
}) {
  const next = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => onNext(),
  };
  return (
    <View style={[styles.field, grow && { flex: Number(grow) }, style]}>
      {label ? (
        <Txt kind="small" color="muted" lines={1} maxFontSizeMultiplier={DISPLAY_GROWTH} aria-hidden>
          {label}
        </Txt>
      ) : null}
      <Input aria-label={name} error={error} {...next} {...rest} />
      {hint && !error ? (
        <Txt kind="tiny" color="muted">
          {hint}
        </Txt>
      ) : null}
      {error && !quiet ? <FieldError error={error} /> : null}
    </View>
  );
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
  return <Field keyboardType="number-pad" returnKeyType="done" after={flip || null} {...rest} />;
});

export function SearchField({ label, value, onChangeText, ...rest }) {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      role="searchbox"
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      value={value}
      onChangeText={onChangeText}
      before={
        <View style={styles.lens}>
          <Icon name="magnify" color="muted" />
        </View>
      }
      after={
        value ? (
          <IconButton icon="close" size={20} label="Clear search" onPress={() => onChangeText('')} />
        ) : null
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, minWidth: 0 },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.frame,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.gold, boxShadow: `0 0 0 1px ${colors.gold}` },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: 10,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 320,
    paddingVertical: 9,
    lineHeight: 23,
    textAlignVertical: 'top',
  },
  growing: { ...growsWithText },
  full: { height: 320 },
  lens: { paddingLeft: 10 },
});
