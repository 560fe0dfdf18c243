import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCharacter } from '../../../rules/combat/fight';
import { isDown, isKnockedOut, isStable } from '../../../rules/combat/hitPoints';
import { Chip, Frame, IconButton, Tap, Txt } from '../../Kit';
import { ConditionChip } from './ConditionChip';
import { HpGauge } from './HpGauge';
import { InitiativeDisc, toneOf } from './InitiativeDisc';
import { RowExtras } from './RowExtras';
import { Armour, rowLayout } from './rowLayout';
import { rowRing } from './rowRing';

function stateOf(combatant) {
  if (combatant.defeated) return isCharacter(combatant) ? 'dead' : 'defeated';
  if (isDown(combatant)) return isStable(combatant) ? 'unconscious, stable' : 'unconscious';
  return isKnockedOut(combatant) ? 'may regenerate' : null;
}

/**
 * One combatant. Every prop is a primitive or keeps its identity, so a row is drawn again only when it changes.
 * `tick` is given to the active row only. `chips` is its conditions' texts, one a line. `target` is 'chosen' in the
 * condition pad, and 'full' or 'saved' in the damage pad, where `preview` says what would come of the damage.
 */
export const CombatantRow = memo(function CombatantRow({
  combatant,
  tick,
  chips,
  target,
  preview,
  hit,
  narrow,
  on,
}) {
  const { id, name, ac, conditions, noHp, defeated, form } = combatant;
  const active = tick !== undefined;
  const state = stateOf(combatant);
  const tone = toneOf(combatant);
  const hurting = target === 'full' || target === 'saved';
  const chipTexts = chips.split('\n');
  const conditionChips = conditions.map((condition, at) => (
    <ConditionChip
      key={at}
      condition={condition}
      text={chipTexts[at]}
      label={`${chipTexts[at]} on ${name}`}
      onPress={() => on.condition(id, condition)}
    />
  ));
  const armour = ac > 0 && <Armour ac={ac} />;
  const detail = hurting
    ? preview
    : ((isCharacter(combatant) || !defeated) && state) || (form && `as ${form.name}`);
  const chipUnderName = conditions.length === 1 && !state && !form && !narrow && chips.length <= 14;

  return (
    <View role="listitem" style={rowRing.room}>
      <Frame tone={tone} style={[active && rowRing.active, target && rowRing.marked]}>
        <View style={rowLayout.main}>
          <InitiativeDisc
            name={name}
            initiative={combatant.initiative}
            tone={tone}
            active={active}
            onPress={() => on.initiative(id)}
            onLongPress={on.reorder}
          />
          <View style={rowLayout.middle}>
            <Tap
              label={[name, active && 'active', state, target && 'target', preview]
                .filter(Boolean)
                .join(', ')}
              spoken={detail ? [name, detail, active && 'active', target && 'target'] : undefined}
              once
              onPress={() => on.row(id)}
              style={rowLayout.name}
            >
              <Txt
                kind="name"
                color={defeated ? 'muted' : 'text'}
                lines={3}
                style={defeated && rowLayout.struck}
              >
                {name}
              </Txt>
              {detail ? (
                <Txt kind="tiny" color={hurting || !state ? 'text' : 'danger'}>
                  {detail}
                </Txt>
              ) : null}
              {narrow && !hurting ? armour : null}
            </Tap>
            {chipUnderName && !hurting ? <View style={styles.loneChip}>{conditionChips}</View> : null}
          </View>
          {hurting ? (
            <View style={styles.saved}>
              <Chip
                large
                text="Saved ½"
                label={`${name} saved`}
                selected={target === 'saved'}
                onPress={() => on.saved(id)}
              />
            </View>
          ) : null}
          <View style={hurting ? styles.absent : rowLayout.figures}>
            <IconButton
              icon="tag-plus-outline"
              size={22}
              color="muted"
              label={`Conditions of ${name}`}
              once
              onPress={() => on.conditions(id)}
            />
            {narrow ? null : armour}
            {noHp ? null : <HpGauge combatant={combatant} hit={hit} onPress={on.hp} />}
          </View>
        </View>
        {conditions.length && !chipUnderName ? <View style={rowLayout.chips}>{conditionChips}</View> : null}
        <RowExtras combatant={combatant} tick={tick} inert={Boolean(target)} />
      </Frame>
    </View>
  );
});

const styles = StyleSheet.create({
  loneChip: { paddingBottom: 4 },
  saved: { flexDirection: 'row', marginHorizontal: 6 },
  absent: { display: 'none' },
});
