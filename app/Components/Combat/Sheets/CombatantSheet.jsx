import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useApp } from '../../../hooks/useApp';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions, useFightState } from '../../../hooks/useFight';
import { useLoaded } from '../../../hooks/useLoaded';
import { findIn, isCharacter } from '../../../rules/combat/fight';
import { isDown, isStable } from '../../../rules/combat/hitPoints';
import { dotted, signed } from '../../../rules/text';
import { blockOf } from '../../../services/fights/recruiting';
import { StatBlock } from '../../Bestiary/StatBlock';
import { Chip, Chips, Notice, Sheet } from '../../Kit';
import { EditCombatantDialog } from './EntryDialogs';
import { RollSheet } from './RollSheet';
import { CounterChip, DeathSaveChips } from '../Rows/Trackers';

export const describeCombatant = ({ ac, hp, maxHp, noHp, initBonus }) =>
  dotted(
    ac > 0 && `AC ${ac}`,
    !noHp && (hp < maxHp ? `${hp}/${maxHp} HP` : `${hp} HP`),
    `${signed(initBonus)} init.`,
  );

/** `brief` keeps them to a line each, above a stat block. */
function Actions({ fight, combatant, brief, close }) {
  const { act, actAloud } = useFightActions();
  const { open } = useFeedback();
  const { id, order, defeated, noHp } = combatant;
  const move = (by) => ({
    disabled: !fight.combatants[order + by],
    onPress: () => act({ type: 'moveCombatant', id, to: order + by }),
  });
  const leaving = (command) => ({
    once: true,
    onPress() {
      close();
      actAloud({ id, ...command });
    },
  });
  const defeat = isCharacter(combatant) ? 'Mark dead' : 'Mark defeated';
  return (
    <View>
      <Chips scroll={brief}>
        <Chip icon="pencil" text="Edit" onPress={() => open(EditCombatantDialog, { combatant })} />
        <Chip icon="arrow-up" text="Up" label="Move up" {...move(-1)} />
        <Chip icon="arrow-down" text="Down" label="Move down" {...move(1)} />
        <Chip icon="delete-outline" text="Remove" color="danger" {...leaving({ type: 'removeCombatant' })} />
        {noHp || fight.encounter.status === 'setup' ? null : (
          <Chip
            icon={defeated ? 'heart-pulse' : 'skull-outline'}
            text={defeated ? 'Revive' : defeat}
            {...leaving({ type: 'setDefeated', defeated: !defeated })}
          />
        )}
        {isDown(combatant) && !isStable(combatant) ? (
          <>
            <Chip icon="bandage" text="Stabilise" {...leaving({ type: 'stabilise' })} />
            <DeathSaveChips combatant={combatant} active />
          </>
        ) : null}
      </Chips>
      <Chips scroll>
        {combatant.counters.map((counter) => (
          <CounterChip key={counter.name} combatant={combatant} counter={counter} />
        ))}
      </Chips>
    </View>
  );
}

/** What can be done to a combatant, over its stat block. Resolves to what a roll made from it does. */
export function CombatantSheet({ id, close }) {
  const app = useApp();
  const { open } = useFeedback();
  const { openFight, failure } = useFightState();
  const [opened] = useState(openFight.fight);
  const combatant = openFight && findIn(openFight.fight, id);
  const load = useCallback(
    () => blockOf(app, findIn(opened, id), opened.encounter.edition),
    [app, opened, id],
  );
  const { value: block, error, loading } = useLoaded(load, id);
  const begun = opened.encounter.status === 'active';
  const { sourceType, name } = combatant ?? findIn(opened, id);
  const hasBlock = sourceType === 'monster' || sourceType === 'boss';

  const roll = useCallback(
    async ({ label, dice, type, bonus = null, attack }) => {
      const known =
        attack && findIn(opened, id).attacks.find((each) => each.name === label && each.toHit === bonus);
      const what = known || { name: label, toHit: bonus, damage: dice ? [{ dice, type }] : [] };
      const outcome = await open(RollSheet, { ...what, attack });
      if (outcome) close(outcome);
    },
    [opened, id, open, close],
  );

  return (
    <Sheet
      title={name}
      subtitle={combatant && dotted(describeCombatant(combatant), `place ${combatant.order + 1}`)}
      tall={hasBlock}
      close={close}
    >
      <Notice danger text={failure} />
      {combatant ? (
        <Actions fight={openFight.fight} combatant={combatant} brief={hasBlock} close={close} />
      ) : null}
      {block ? <StatBlock block={block} onRoll={begun ? roll : undefined} /> : null}
      {hasBlock && !block && !loading ? (
        <Notice text={error ? 'Its stat block could not be read.' : 'This app has no stat block for it.'} />
      ) : null}
    </Sheet>
  );
}
