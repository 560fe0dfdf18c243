import { useNavigation } from '@react-navigation/native';
import { createRef, memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { describeHealth, describeState, isWounded } from '../../rules/party';
import { dotted } from '../../rules/text';
import { TOUCH } from '../../theme/metrics';
import { Field, FieldError, Frame, IconButton, Inline, NumberField, Tap, Txt } from '../Kit';
import { CharacterSheet } from './CharacterSheet';

const NUMBERS = [
  { key: 'ac', label: 'AC', name: 'AC' },
  { key: 'maxHp', label: 'Max HP', name: 'max HP', grow: 1.3 },
  {
    key: 'initBonus',
    label: 'Initiative',
    name: 'initiative bonus',
    signed: true,
    grow: 1.9,
    placeholder: '0',
  },
  { key: 'level', label: 'Level', name: 'level', selectTextOnFocus: true },
];

const describeDefences = ({ resistances, immunities }) =>
  dotted(
    resistances.length > 0 && `Resists ${resistances.join(', ')}`,
    immunities.length > 0 && `Immune to ${immunities.join(', ')}`,
  );

/** The errors that the row `at` this place shows, by field. Undefined if it has none, which keeps its identity. */
export function errorsOfRow(editor, at) {
  const shown = ['name', ...NUMBERS.map(({ key }) => key)]
    .map((key) => [key, editor.field(`characters.${at}.${key}`).error])
    .filter(([, error]) => error);
  return shown.length ? Object.fromEntries(shown) : undefined;
}

/**
 * One character's fields. Return moves along them, and on to the next row. `handlersOf` is `useEditor`'s, and
 * `actions` are `useCharacterRows`'.
 */
export const CharacterFields = memo(function CharacterFields(props) {
  const { row, at, stored, errors, autoFocus, campaignId, handlersOf, actions } = props;
  const navigation = useNavigation();
  const { open } = useFeedback();
  const [inputs] = useState(() => NUMBERS.map(createRef));
  const who = `Character ${at + 1}`;
  const details = dotted(stored && describeDefences(stored), 'Notes, companions and more');
  const moves = [...inputs.map((input) => () => input.current.focus()), () => actions.goTo(at + 1)];
  const field = (key, place) => ({
    value: row[key],
    error: errors?.[key],
    onNext: moves[place],
    ...handlersOf(`characters.${at}.${key}`),
  });

  return (
    <Frame padded>
      <Inline top>
        <Field
          grow
          name={`${who} name`}
          placeholder="Character name"
          autoCapitalize="words"
          autoFocus={autoFocus}
          ref={(input) => actions.register(at, input)}
          {...field('name', 0)}
        />
        <IconButton
          icon="heart-pulse"
          color="muted"
          label={`Current HP of ${stored?.name ?? who}`}
          disabled={!stored}
          onPress={() => open(CharacterSheet, { character: stored, campaignId })}
        />
        <IconButton
          icon="delete-outline"
          color="muted"
          label={`Delete character ${at + 1}`}
          once
          onPress={() => actions.remove(row, at)}
        />
      </Inline>
      <Inline top>
        {NUMBERS.map(({ key, name, ...look }, place) => (
          <NumberField
            key={key}
            ref={inputs[place]}
            grow
            quiet
            name={`${who} ${name}`}
            {...look}
            {...field(key, place + 1)}
          />
        ))}
      </Inline>
      {NUMBERS.map(({ key }) => (errors?.[key] ? <FieldError key={key} error={errors[key]} /> : null))}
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
        onPress={() => navigation.navigate('CharacterEditor', { id: row.id, campaignId })}
        style={styles.details}
      >
        <Txt kind="small" color="link">
          {details}
        </Txt>
      </Tap>
    </Frame>
  );
});

const styles = StyleSheet.create({
  details: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingVertical: 6,
    marginTop: -6,
    marginBottom: -12,
  },
});
