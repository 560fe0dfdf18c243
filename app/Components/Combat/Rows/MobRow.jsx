import { StyleSheet, View } from 'react-native';
import { chipText } from '../../../rules/combat/effects/words';
import { workOutDamage } from '../../../rules/combat/hitPoints';
import { rowName, standingIn } from '../../../rules/combat/mobs';
import { idsOf } from '../../../rules/lists';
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

const NO_CHIPS = [];

/** A chip for each condition that any who stand have, with who has it. Those with another level or time get their own. */
export function mobChips(fight, members) {
  const standing = standingIn(members);
  const held = standing.flatMap((member) =>
    member.conditions.map((condition) => ({ member, condition, words: chipText(fight, member, condition) })),
  );
  if (!held.length) return NO_CHIPS;
  return [...new Set(held.map(({ words }) => words))].map((words) => {
    const alike = held.filter((each) => each.words === words);
    const bearers = alike.map(({ member }) => member);
    const who = bearers.length === standing.length ? 'all' : bearers.map(tagOf).join(', ');
    return { condition: alike[0].condition, ids: idsOf(bearers), text: `${words} on ${who}` };
  });
}

function targetProps(member, pad, edition) {
  const target = pad?.targets.find(({ id }) => id === member.id);
  if (!target || pad.kind !== 'hp') return { target: target && 'chosen' };
  const { hp } = workOutDamage(member, { parts: partsOf(pad), saved: target.saved, met: pad.met, edition });
  return { target: target.saved ? 'saved' : 'full', left: hp };
}

/** A mob: one row and one turn, with a pip for each member. `tick` is given on its turn. */
export function MobRow({ members, chips, tick, pad, edition, narrow, on }) {
  const standing = standingIn(members);
  const first = standing[0] ?? members[0];
  const name = rowName(members);
  const active = tick !== undefined;
  const aimedAt = pad?.targets.filter(({ id }) => members.some((member) => member.id === id)).length;
  const count = `${standing.length} of ${members.length} standing`;
  const detail = aimedAt && pad.kind === 'hp' ? 'Again for ½' : count;
  const whole = { id: first.id, name, hp: sumOf(standing, 'hp'), maxHp: sumOf(members, 'maxHp'), tempHp: 0 };
  const armour = <Armour ac={first.ac} />;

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
        {chips.length ? (
          <View style={rowLayout.chips}>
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
        <RowExtras combatant={first} tick={tick} inert={Boolean(aimedAt)} />
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
});
