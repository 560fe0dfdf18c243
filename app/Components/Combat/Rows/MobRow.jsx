import { StyleSheet, View } from 'react-native';
import { workOutDamage } from '../../../rules/combat/hitPoints';
import { idsOf, rowName, standingIn } from '../../../rules/combat/mobs';
import { Frame, IconButton, Tap, Txt } from '../../Kit';
import { partsOf } from '../Pads/usePad';
import { Armour, rowLayout } from './rowLayout';
import { ConditionChip } from './ConditionChip';
import { HpGauge } from './HpGauge';
import { InitiativeDisc, toneOf } from './InitiativeDisc';
import { MobPip, tagOf } from './MobPip';
import { RowExtras } from './RowExtras';
import { rowRing } from './rowRing';

const sumOf = (members, key) => members.reduce((sum, member) => sum + member[key], 0);

/** Each condition that any of them has, with who has it. */
function conditionsIn(members) {
  const names = [...new Set(members.flatMap((member) => member.conditions))];
  return names.map((condition) => {
    const bearers = members.filter((member) => member.conditions.includes(condition));
    const who = bearers.length === members.length ? 'all' : bearers.map(tagOf).join(', ');
    return { condition, ids: idsOf(bearers), text: `${condition} on ${who}` };
  });
}

function targetProps(member, pad, edition) {
  const target = pad?.targets.find(({ id }) => id === member.id);
  if (!target || pad.kind !== 'hp') return { target: target && 'chosen' };
  const { hp } = workOutDamage(member, { parts: partsOf(pad), saved: target.saved, met: pad.met, edition });
  return { target: target.saved ? 'saved' : 'full', left: hp };
}

/** A mob: one row and one turn, with a pip for each member. `tick` is given on its turn. */
export function MobRow({ members, tick, pad, edition, narrow, on }) {
  const standing = standingIn(members);
  const first = standing[0] ?? members[0];
  const name = rowName(members);
  const active = tick !== undefined;
  const aimedAt = pad?.targets.filter(({ id }) => members.some((member) => member.id === id)).length;
  const count = `${standing.length} of ${members.length} standing`;
  const detail = aimedAt && pad.kind === 'hp' ? 'Again for ½' : count;
  const whole = { id: first.id, name, hp: sumOf(standing, 'hp'), maxHp: sumOf(members, 'maxHp'), tempHp: 0 };
  const armour = <Armour ac={first.ac} />;
  const conditions = conditionsIn(standing);

  return (
    <View role="listitem" style={rowRing.room}>
      <Frame tone={toneOf(first)} style={active && rowRing.active}>
        <View style={rowLayout.main}>
          <InitiativeDisc
            name={name}
            initiative={first.initiative}
            tone={toneOf(first)}
            active={active}
            onPress={() => on.mobInitiative(first.id)}
            onLongPress={on.reorder}
          />
          <View style={rowLayout.middle}>
            <Tap
              label={active ? `${name}, active` : name}
              spoken={[name, detail, active && 'active']}
              once
              onPress={() => on.mob(first.id)}
              style={rowLayout.name}
            >
              <Txt
                kind="name"
                color={standing.length ? 'text' : 'muted'}
                lines={3}
                style={!standing.length && rowLayout.struck}
              >
                {name}
              </Txt>
              <Txt kind="tiny" color="muted" lines={1}>
                {detail}
              </Txt>
              {narrow ? armour : null}
            </Tap>
          </View>
          <View style={rowLayout.figures}>
            <IconButton
              icon="tag-plus-outline"
              size={22}
              color="muted"
              label={`Conditions of ${name}`}
              once
              onPress={() => on.mobConditions(first.id)}
            />
            {narrow ? null : armour}
            <HpGauge combatant={whole} onPress={on.mobHp} />
          </View>
        </View>
        <View style={styles.pips}>
          {members.map((member) => (
            <MobPip key={member.id} member={member} on={on} {...targetProps(member, pad, edition)} />
          ))}
        </View>
        {conditions.length ? (
          <View style={rowLayout.chips}>
            {conditions.map(({ condition, ids, text }) => (
              <ConditionChip
                key={condition}
                condition={condition}
                text={text}
                label={`${text} of ${name}`}
                onPress={() => on.condition(ids[0], condition, ids)}
              />
            ))}
          </View>
        ) : null}
        <RowExtras combatant={first} tick={tick} inert={Boolean(aimedAt)} />
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
});
