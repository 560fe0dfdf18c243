import { StyleSheet, View } from 'react-native';
import { isCharacter } from '../../../rules/combat/fight';
import { isDown, isKnockedOut, isStable } from '../../../rules/combat/hitPoints';
import { Chip } from '../../Kit';
import { ConditionChip } from './ConditionChip';
import { HpGauge } from './HpGauge';
import { toneOf } from './InitiativeDisc';
import { RowExtras } from './RowExtras';
import { RowHead } from './RowHead';
import { rowLook, rowStyles } from './rowStyles';

/** A chip of this many characters fits under the name. */
const SHORT_CHIP = 14;

function stateOf(combatant) {
  if (combatant.defeated) return isCharacter(combatant) ? 'dead' : 'defeated';
  if (isDown(combatant)) return isStable(combatant) ? 'unconscious, stable' : 'unconscious';
  return isKnockedOut(combatant) ? 'may regenerate' : null;
}

/** One combatant, as `describeRow` has it. */
export function CombatantRow({ combatant, active, chips, aim, hit, narrow, on }) {
  const { id, name, noHp, defeated, form } = combatant;
  const { target, preview } = aim ?? {};
  const state = stateOf(combatant);
  const conditionChips = chips.map(({ condition, text }, at) => (
    <ConditionChip
      key={at}
      condition={condition}
      text={text}
      label={`${text} on ${name}`}
      onPress={() => on.condition(id, condition)}
    />
  ));
  const detail = preview ?? (((isCharacter(combatant) || !defeated) && state) || (form && `as ${form.name}`));
  const chipUnderName =
    chips.length === 1 && !state && !form && !narrow && chips[0].text.length <= SHORT_CHIP;
  const savedChip = preview ? (
    <View style={styles.saved}>
      <Chip
        large
        text="Saved ½"
        label={`${name} saved`}
        selected={target === 'saved'}
        onPress={() => on.saved(id)}
      />
    </View>
  ) : null;

  return (
    <View role="listitem" style={rowLook(toneOf(combatant), active, Boolean(target))}>
      <RowHead
        first={combatant}
        name={name}
        label={[name, active && 'active', state, target && 'target', preview].filter(Boolean).join(', ')}
        spoken={detail ? [name, detail, active && 'active', target && 'target'] : undefined}
        detail={detail}
        detailColor={preview || !state ? 'text' : 'danger'}
        under={chipUnderName && !preview ? conditionChips : null}
        active={active}
        narrow={narrow}
        control={savedChip}
        gauge={
          noHp ? null : <HpGauge combatant={combatant} hit={hit} hidden={Boolean(preview)} onPress={on.hp} />
        }
        on={on}
      />
      {chips.length && !chipUnderName ? <View style={rowStyles.chips}>{conditionChips}</View> : null}
      <RowExtras combatant={combatant} active={active} inert={Boolean(target)} />
    </View>
  );
}

const styles = StyleSheet.create({ saved: { flexDirection: 'row', marginHorizontal: 6 } });
