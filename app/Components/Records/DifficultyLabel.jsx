import { StyleSheet } from 'react-native';
import { capitalised } from '../../rules/text';
import { fonts } from '../../theme/type';
import { Txt } from '../Kit';

const RATING_COLORS = {
  trivial: 'muted',
  easy: 'heal',
  low: 'heal',
  medium: 'gold',
  moderate: 'gold',
  hard: 'danger',
  high: 'danger',
  deadly: 'arcane',
  'beyond high': 'arcane',
};

/** A `rateEncounter` rating as a coloured word, alone or inside other text. Nothing without a rating. */
export function DifficultyLabel({ rating, kind = 'small' }) {
  if (!rating) return null;
  return (
    <Txt kind={kind} color={RATING_COLORS[rating]} style={kind === 'small' && styles.strong}>
      {capitalised(rating)}
    </Txt>
  );
}

const styles = StyleSheet.create({ strong: { fontFamily: fonts.strong } });
