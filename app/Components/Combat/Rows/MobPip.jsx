import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitName } from '../../../rules/combat/mobs';
import { TOUCH } from '../../../theme/metrics';
import { colors } from '../../../theme/palette';
import { Tap, Txt } from '../../Kit';
import { ConditionShape } from './ConditionShape';
import { barColor, hpLabel } from './HpGauge';

/** What tells a member from the rest: its number or, once renamed, the start of its name. */
export const tagOf = ({ name }) => splitName(name).number ?? [...name].slice(0, 4).join('');

/**
 * One member of a mob. `target` and `left` are from the pad's aim at it.
 * It can be tapped twice in quick succession, for a target that saved.
 */
export const MobPip = memo(function MobPip({ member, target, left, on }) {
  const { id, hp, maxHp, tempHp, conditions, defeated } = member;
  const shown = left ?? hp;
  const half = target === 'saved' ? ' ½' : '';
  const outcome = left !== undefined && `${member.name}${half}: ${left} left`;
  const states = [defeated && 'defeated', ...conditions, target && 'target', half && 'saved'].filter(Boolean);
  const tag = (
    <Txt kind="tiny" color="muted" lines={1} maxFontSizeMultiplier={1.2}>
      {`${tagOf(member)}${half}`}
    </Txt>
  );
  return (
    <Tap
      label={hpLabel(member)}
      spoken={states.length ? [outcome, hpLabel(member), ...states] : undefined}
      onPress={() => on.pip(id)}
      onLongPress={() => on.member(id)}
      style={[styles.pip, target && styles.marked]}
    >
      {conditions.length && !defeated && !half ? (
        <View style={styles.tagLine}>
          {tag}
          <ConditionShape condition={conditions[0]} />
        </View>
      ) : (
        tag
      )}
      <Txt
        kind="label"
        color={defeated ? 'muted' : shown < hp ? 'danger' : tempHp ? 'link' : 'text'}
        lines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.hp}
      >
        {defeated ? '×' : (left ?? hp + tempHp)}
      </Txt>
      <View style={[styles.bar, !defeated && { backgroundColor: barColor(shown / maxHp) }]} />
    </Tap>
  );
});

const styles = StyleSheet.create({
  pip: {
    width: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  marked: { borderColor: colors.link },
  tagLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  hp: { marginTop: -3 },
  bar: { alignSelf: 'stretch', height: 3, marginHorizontal: 3, borderRadius: 2 },
});
