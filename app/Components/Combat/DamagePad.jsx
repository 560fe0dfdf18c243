import { memo } from 'react';
import { useFightActions } from '../../hooks/useFight';
import { findIn } from '../../rules/combat/fight';
import { conditionalDefences, isDown } from '../../rules/combat/hitPoints';
import { DAMAGE_TYPES } from '../../rules/statblock/defences';
import { capitalised, counted } from '../../rules/text';
import { Button, Chip, Chips, Toggle } from '../Kit';
import { Keypad } from './Keypad';
import { Panel } from './Panel';
import { partsOf } from './usePad';

const COMMON = ['fire', 'slashing', 'piercing', 'bludgeoning', 'cold'];
const TYPES = [null, ...COMMON, ...DAMAGE_TYPES.filter((type) => !COMMON.includes(type))];

export const targetsTitle = (combatants) =>
  combatants.length === 1 ? combatants[0].name : counted(combatants.length, 'target');

const TypeChips = memo(function TypeChips({ chosen, controls }) {
  return (
    <Chips scroll>
      {TYPES.map((type) => (
        <Chip
          key={type}
          text={capitalised(type ?? 'any')}
          selected={type === chosen}
          onPress={() => controls.update({ type })}
        />
      ))}
    </Chips>
  );
});

/** Damage, healing and temporary HP for one or several targets. */
export function DamagePad({ fight, pad, controls }) {
  const { act, dealDamage, heal } = useFightActions();
  const { targets, met, critical, handed } = pad;
  const parts = partsOf(pad);
  const amount = parts.reduce((sum, part) => sum + part.amount, 0);
  const ids = targets.map((target) => target.id);
  const chosen = ids.map((id) => findIn(fight, id));
  const offered = [
    ...new Set(chosen.flatMap((each) => conditionalDefences(each, parts)).map(({ when }) => when)),
  ];

  const action = (apply, enabled = amount > 0) => ({
    once: true,
    disabled: !enabled || !ids.length,
    onPress() {
      if (!controls.get()) return;
      controls.close();
      apply();
    },
  });

  return (
    <Panel
      title={ids.length ? targetsTitle(chosen) : 'Who is hit?'}
      hint="Tap rows to add or remove"
      value={amount}
      close={controls.close}
    >
      {handed ? (
        <Chips scroll>
          {handed.map(({ amount: part, type }, at) => (
            <Chip
              key={at}
              text={`${part} ${type ?? 'damage'}`}
              label={`Change ${part} ${type ?? 'damage'}`}
              icon="pencil"
              onPress={() => controls.update({ handed: undefined, digits: String(amount), type })}
            />
          ))}
        </Chips>
      ) : (
        <TypeChips chosen={pad.type} controls={controls} />
      )}
      {offered.map((when) => (
        <Toggle
          key={when}
          label={capitalised(when)}
          value={met.includes(when)}
          onChange={(on) =>
            controls.update({ met: on ? [...met, when] : met.filter((each) => each !== when) })
          }
        />
      ))}
      {chosen.some(isDown) ? (
        <Toggle
          label="Critical hit"
          value={Boolean(critical)}
          onChange={(on) => controls.update({ critical: on })}
        />
      ) : null}
      <Keypad controls={controls} length={4}>
        <Button
          title="Temp HP"
          grow
          {...action(() => act({ type: 'grantTempHp', ids, amount }), pad.digits !== '')}
        />
        <Button title="+ Heal" label="Heal" tone="heal" grow {...action(() => heal(ids, amount))} />
        <Button
          title="− Damage"
          label="Damage"
          tone="danger"
          grow={2.1}
          {...action(() => dealDamage({ targets, parts, met, critical }))}
        />
      </Keypad>
    </Panel>
  );
}
