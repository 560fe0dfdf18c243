import { StyleSheet } from 'react-native';
import { ConditionShape } from './ConditionShape';
import { colors } from '../../../theme/palette';
import { Tap, Txt } from '../../Kit';

const REACH = { top: 9, bottom: 9 };

/** Kept low so that eight rows fit. Its touch area reaches above and below it. */
export function ConditionChip({ text, condition, ...tap }) {
  return (
    <Tap hitSlop={REACH} once {...tap} style={styles.chip}>
      <ConditionShape condition={condition} />
      <Txt kind="tiny" color="arcane" lines={1} style={styles.text}>
        {text}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 7,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  text: { flexShrink: 1 },
});
