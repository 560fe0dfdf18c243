import { createRef, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeHealth, describeState, isWounded } from '../../rules/party';
import { dotted } from '../../rules/text';
import { TOUCH } from '../../theme/metrics';
import { Field, FieldError, Frame, IconButton, Inline, NumberField, Tap, Txt } from '../Kit';

const NUMBERS = [
  { key: 'ac', label: 'AC', name: 'AC' },
  { key: 'maxHp', label: 'Max HP', name: 'max HP' },
  {
    key: 'initBonus',
    label: 'Initiative',
    name: 'initiative bonus',
    signed: true,
    grow: 1.8,
    placeholder: '0',
  },
  { key: 'level', label: 'Level', name: 'level', selectTextOnFocus: true },
];

const describeDefences = ({ resistances, immunities }) =>
  dotted(
    resistances.length > 0 && `Resists ${resistances.join(', ')}`,
    immunities.length > 0 && `Immune to ${immunities.join(', ')}`,
  );

/** One character's fields. Return moves along them, and from the last to `onNext`. */
export function CharacterFields({ ref, editor, at, stored, autoFocus, onNext, onRemove, onSetHp, onOpen }) {
  const [inputs] = useState(() => Array.from({ length: NUMBERS.length + 1 }, createRef));
  useImperativeHandle(ref, () => ({ focus: () => inputs[0].current.focus() }));
  const who = `Character ${at + 1}`;
  const details = dotted(stored && describeDefences(stored), 'Notes, companions and more');
  const field = (key, place) => ({
    ...editor.field(`characters.${at}.${key}`),
    ref: inputs[place],
    onNext: () => (place < NUMBERS.length ? inputs[place + 1].current.focus() : onNext()),
  });
  const errors = NUMBERS.map(({ key }) => ({
    key,
    error: editor.field(`characters.${at}.${key}`).error,
  })).filter(({ error }) => error);

  return (
    <Frame padded>
      <Inline top>
        <Field
          grow
          name={`${who} name`}
          placeholder="Character name"
          autoCapitalize="words"
          autoFocus={autoFocus}
          {...field('name', 0)}
        />
        <IconButton
          icon="heart-pulse"
          color="muted"
          label={`Current HP of ${stored?.name ?? who}`}
          disabled={!stored}
          onPress={onSetHp}
        />
        <IconButton
          icon="delete-outline"
          color="muted"
          label={`Delete character ${at + 1}`}
          once
          onPress={onRemove}
        />
      </Inline>
      <Inline top>
        {NUMBERS.map(({ key, name, ...look }, place) => (
          <NumberField key={key} grow quiet name={`${who} ${name}`} {...look} {...field(key, place + 1)} />
        ))}
      </Inline>
      {errors.map(({ key, error }) => (
        <FieldError key={key} error={error} />
      ))}
      {stored && (isWounded(stored) || describeState(stored)) ? (
        <Txt kind="small" color="danger">
          {describeHealth(stored)}
        </Txt>
      ) : null}
      <Tap
        label={`Details of ${stored?.name ?? who}`}
        spoken={[details, `Details of ${stored?.name ?? who}`]}
        once
        disabled={!stored}
        onPress={onOpen}
        style={styles.details}
      >
        <Txt kind="small" color="link">
          {details}
        </Txt>
      </Tap>
    </Frame>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: TOUCH, justifyContent: 'center', marginTop: -6, marginBottom: -12 },
});
