import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useChildren } from '../../hooks/useRecords';
import { currentHp, currentMaxHp, describeState, inSeatOrder, isWounded } from '../../rules/party';
import { DISPLAY_GROWTH, TOUCH } from '../../theme/metrics';
import { Later, Tap, Txt, WellItem } from '../Kit';

const hpOf = (character) =>
  isWounded(character) ? `${currentHp(character)}/${currentMaxHp(character)}` : currentMaxHp(character);

const COLUMNS = [
  { title: 'HP', valueOf: hpOf, isAlarming: isWounded, flex: 1.5 },
  { title: 'AC', valueOf: ({ ac }) => ac, flex: 0.8 },
  { title: 'Perc.', says: 'passive Perception', valueOf: ({ perception }) => perception, flex: 1 },
  { title: 'DC', says: 'spell DC', valueOf: ({ spellDc }) => spellDc, flex: 0.8 },
];

const cell = (flex) => ({ maxFontSizeMultiplier: DISPLAY_GROWTH, style: { flex, textAlign: 'right' } });

/**
 * A party's numbers, for a Well. A column shows once anyone has a value in it, and a tap opens the character.
 * `top` is `Later`'s, for the first of them.
 */
export function PartyTable({ partyId, campaignId, top }) {
  const navigation = useNavigation();
  const characters = inSeatOrder(useChildren('characters', partyId));
  const columns = COLUMNS.filter(({ valueOf }) =>
    characters.some((character) => valueOf(character) !== null),
  );
  if (characters.length === 0) return null;

  function drawRow(character, at) {
    const { id, name } = character;
    const state = describeState(character);
    const given = columns.filter(({ valueOf }) => valueOf(character) !== null);
    // Voice control needs the words on screen first and unbroken, so the columns are named after them.
    const spoken = [
      ...given.map(({ valueOf }) => String(valueOf(character))),
      `for ${given.map(({ title, says = title }) => says).join(', ')}`,
    ];
    return (
      <Later key={id} top={top + at * TOUCH}>
        <Tap
          label={`${name} in the party`}
          spoken={[name, state, ...spoken]}
          once
          onPress={() => navigation.navigate('CharacterEditor', { id, campaignId })}
          style={styles.row}
        >
          <View style={styles.name}>
            <Txt kind="strong" lines={3} maxFontSizeMultiplier={DISPLAY_GROWTH}>
              {name}
            </Txt>
            {state ? (
              <Txt kind="small" color="arcane" maxFontSizeMultiplier={DISPLAY_GROWTH}>
                {state}
              </Txt>
            ) : null}
          </View>
          {columns.map(({ title, valueOf, isAlarming, flex }) => (
            <Txt key={title} color={isAlarming?.(character) ? 'danger' : 'text'} {...cell(flex)}>
              {valueOf(character) ?? '–'}
            </Txt>
          ))}
        </Tap>
      </Later>
    );
  }

  return (
    <>
      <WellItem aria-hidden style={styles.head}>
        <View style={styles.name} />
        {columns.map(({ title, flex }) => (
          <Txt key={title} kind="small" color="muted" {...cell(flex)}>
            {title}
          </Txt>
        ))}
      </WellItem>
      {characters.map(drawRow)}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
  name: { flex: 2.6, minWidth: 0 },
});
