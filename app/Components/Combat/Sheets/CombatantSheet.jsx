import { useCallback, useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightState } from '../../../hooks/useFight';
import { useLoaded } from '../../../hooks/useLoaded';
import { describeCombatant } from '../../../rules/combat/describeCombatant';
import { findIn, hasStatBlock, isCharacter } from '../../../rules/combat/fight';
import { isDown, isStable } from '../../../rules/combat/hitPoints';
import { rowName, rowOf } from '../../../rules/combat/mobs';
import { dotted } from '../../../rules/text';
import { blockOf } from '../../../services/fights/recruiting';
import { StatBlock } from '../../Bestiary/StatBlock';
import { Chip, Chips, Notice, Sheet } from '../../Kit';
import { MobOptions, MoveChips, placeOfRow, ShapeChips, useLeaving } from './rowOptions';
import { EditCombatantDialog } from './EntryDialogs';
import { TurnActions } from '../Actions/TurnActions';
import { UsesSheet } from '../Actions/UsesSheet';
import { useUses } from '../Actions/useUses';
import { CompanionChips } from '../Prepared/CompanionChips';
import { DeathSaveChips } from '../Rows/Trackers';

/** `brief` keeps them to a line each, above a stat block. */
function Actions({ fight, combatant, brief, close }) {
  const { open } = useFeedback();
  const { id, defeated, noHp } = combatant;
  const leaving = useLeaving(id, close);
  const defeat = isCharacter(combatant) ? 'Mark dead' : 'Mark defeated';
  return (
    <Chips scroll={brief}>
      <CompanionChips fight={fight} combatant={combatant} close={close} />
      {combatant.counters.length > 0 ? (
        <Chip icon="counter" text="Uses left" once onPress={() => open(UsesSheet, { id })} />
      ) : null}
      <Chip icon="pencil" text="Edit" onPress={() => open(EditCombatantDialog, { combatant })} />
      <MoveChips fight={fight} id={id} />
      <ShapeChips fight={fight} combatant={combatant} close={close} />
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
  );
}

/** What can be done to a combatant, over its stat block. */
export function CombatantSheet({ id: openedId, wholeMob, close }) {
  const [memberId, setMemberId] = useState(null);
  const id = memberId ?? openedId;
  const asMob = wholeMob && !memberId;
  const app = useApp();
  const uses = useUses();
  const { openFight, failure } = useFightState();
  const [opened] = useState(openFight.fight);
  const combatant = openFight && findIn(openFight.fight, id);
  const load = useCallback(
    () => blockOf(app, findIn(opened, id), opened.encounter.edition),
    [app, opened, id],
  );
  const { value: block, error, loading } = useLoaded(load, id);
  const begun = opened.encounter.status === 'active';
  const name = asMob ? rowName(rowOf(opened, id)) : (combatant ?? findIn(opened, id)).name;
  const hasBlock = hasStatBlock(findIn(opened, id));

  const roll = async (tapped) => (await uses.tapped(id, tapped)) && close();

  return (
    <Sheet
      title={name}
      subtitle={
        combatant && dotted(describeCombatant(combatant), `place ${placeOfRow(openFight.fight, id) + 1}`)
      }
      tall={hasBlock}
      close={close}
    >
      <Notice danger text={failure} />
      {begun && !asMob ? <TurnActions id={id} onApplied={close} /> : null}
      {combatant && asMob ? (
        <MobOptions fight={openFight.fight} id={id} onMember={setMemberId} close={close} />
      ) : null}
      {combatant && !asMob ? (
        <Actions fight={openFight.fight} combatant={combatant} brief={hasBlock} close={close} />
      ) : null}
      {block ? <StatBlock block={block} onRoll={begun ? roll : undefined} /> : null}
      {hasBlock && !block && !loading ? (
        <Notice text={error ? 'Its stat block could not be read.' : 'This app has no stat block for it.'} />
      ) : null}
    </Sheet>
  );
}
