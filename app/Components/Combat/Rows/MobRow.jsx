import { StyleSheet, View } from 'react-native';
import { rowName, standingIn } from '../../../rules/combat/mobs';
import { ConditionChip } from './ConditionChip';
import { HpGauge } from './HpGauge';
import { toneOf } from './InitiativeDisc';
import { MobPip } from './MobPip';
import { RowExtras } from './RowExtras';
import { RowHead } from './RowHead';
import { rowLook, rowStyles } from './rowStyles';

const sumOf = (members, key) => members.reduce((sum, member) => sum + member[key], 0);

/** A mob, as `describeRow` has it: one row and one turn, with a pip for each member. */
export function MobRow({ members, active, chips, aims, narrow, on }) {
  const standing = standingIn(members);
  const first = standing[0] ?? members[0];
  const name = rowName(members);
  const aim = aims.find(Boolean);
  const detail = aim?.preview ? 'Again for ½' : `${standing.length} of ${members.length} standing`;
  const whole = { id: first.id, name, hp: sumOf(standing, 'hp'), maxHp: sumOf(members, 'maxHp'), tempHp: 0 };

  return (
    <View role="listitem" style={rowLook(toneOf(first), active, false)}>
      <RowHead
        first={first}
        name={name}
        label={active ? `${name}, active` : name}
        spoken={[name, detail, active && 'active']}
        detail={detail}
        detailColor="muted"
        detailLines={1}
        active={active}
        narrow={narrow}
        gauge={<HpGauge combatant={whole} onPress={on.hp} />}
        on={on}
      />
      <View style={styles.pips}>
        {members.map((member, at) => (
          <MobPip key={member.id} member={member} target={aims[at]?.target} left={aims[at]?.left} on={on} />
        ))}
      </View>
      {chips.length ? (
        <View style={rowStyles.chips}>
          {chips.map(({ condition, ids, text }) => (
            <ConditionChip
              key={text}
              condition={condition}
              text={text}
              label={`${text} of ${name}`}
              onPress={() => on.condition(ids[0], condition, ids)}
            />
          ))}
        </View>
      ) : null}
      <RowExtras combatant={first} active={active} inert={Boolean(aim)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
});
