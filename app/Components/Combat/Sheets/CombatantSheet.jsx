import { useState } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightState } from '../../../hooks/useFight';
import { useFightActions } from '../../../hooks/useFightActions';
import { describeCombatant } from '../../../rules/combat/describeCombatant';
import { findIn, hasStatBlock, isCharacter } from '../../../rules/combat/fight';
import { isDown, isStable } from '../../../rules/combat/hitPoints';
import { rowName, rowOf } from '../../../rules/combat/mobs';
import { dotted } from '../../../rules/text';
import { Chip, Chips, Notice, Sheet } from '../../Kit';
import { blockKeyOf, CombatantBlock } from './CombatantBlock';
import { MobOptions, MoveChips, placeOfRow, ShapeChips, useLeaving } from './rowOptions';
import { EditCombatantDialog } from './EntryDialogs';
import { TurnActions } from '../Actions/TurnActions';
import { UsesSheet } from '../Actions/UsesSheet';
import { useActionSheet } from '../Actions/useActionSheet';
import { CompanionChips } from '../Prepared/CompanionChips';
import { DeathSaveChips } from '../Rows/Trackers';

/** A setup's rows have no chips, so what a character brings from the last fight is ended here. */
function CarriedChips({ combatant: { id, conditions } }) {
  const { act } = useFightActions();
  return conditions.map((condition) => (
    <Chip
      key={condition}
      icon="close"
      text={`End ${condition}`}
      color="arcane"
      once
      onPress={() => act({ type: 'removeCondition', ids: [id], condition })}
    />
  ));
}

/** What can happen to a combatant in play. */
function PlayChips({ fight, combatant, close }) {
  const { open } = useFeedback();
  const { id, defeated, noHp } = combatant;
  const leaving = useLeaving(id, close);
  const defeat = isCharacter(combatant) ? 'Mark dead' : 'Mark defeated';
  const begun = fight.encounter.status !== 'setup';
  return (
    <Chips>
      {combatant.counters.length > 0 ? (
        <Chip icon="counter" text="Uses left" once onPress={() => open(UsesSheet, { id })} />
      ) : null}
      {begun ? null : <CarriedChips combatant={combatant} />}
      <CompanionChips fight={fight} combatant={combatant} close={close} />
      <ShapeChips fight={fight} combatant={combatant} close={close} />
      {defeated || (begun && !noHp) ? (
        <Chip
          icon={defeated ? 'heart-pulse' : 'skull-outline'}
          text={defeated ? 'Revive' : defeat}
          {...leaving({ type: 'setDefeated', defeated: !defeated })}
        />
      ) : null}
      {isDown(combatant) && !isStable(combatant) ? (
        <>
          <Chip icon="bandage" text="Stabilise" {...leaving({ type: 'stabilise' })} />
          <DeathSaveChips combatant={combatant} active />
        </>
      ) : null}
    </Chips>
  );
}

function RowChips({ fight, combatant, asMob, close }) {
  const { open } = useFeedback();
  const leaving = useLeaving(combatant.id, close);
  return (
    <Chips>
      {asMob ? null : <Chip grow text="Edit" onPress={() => open(EditCombatantDialog, { combatant })} />}
      <MoveChips fight={fight} id={combatant.id} />
      <Chip
        grow
        text={asMob ? 'Remove all' : 'Remove'}
        color="danger"
        {...leaving({ type: asMob ? 'removeMob' : 'removeCombatant' })}
      />
    </Chips>
  );
}

/** A combatant's actions, then its stat block, and at the foot, what can be done to its row. */
export function CombatantSheet({ id: openedId, wholeMob, close }) {
  const [memberId, setMemberId] = useState(null);
  const id = memberId ?? openedId;
  const asMob = wholeMob && !memberId;
  const actionSheet = useActionSheet();
  const { openFight, failure } = useFightState();
  const fight = openFight?.fight;
  const [opened] = useState(fight);
  const combatant = fight && findIn(fight, id);
  const shown = combatant ?? findIn(opened, id);
  const title = asMob ? rowName(rowOf(opened, id)) : shown.name;
  // A failed save can take back the combatant, or the whole fight, while this is open.
  const inPlay = Boolean(combatant) && fight.encounter.status === 'active';

  const roll = async (tapped) => (await actionSheet.tapped(id, tapped)) && close();

  return (
    <Sheet
      title={title}
      subtitle={combatant && dotted(describeCombatant(combatant), `place ${placeOfRow(fight, id) + 1}`)}
      tall={hasStatBlock(shown)}
      close={close}
      footer={combatant && <RowChips fight={fight} combatant={combatant} asMob={asMob} close={close} />}
    >
      <Notice danger text={failure} />
      {inPlay ? <TurnActions id={id} onApplied={close} /> : null}
      {combatant && asMob ? <MobOptions fight={fight} id={id} onMember={setMemberId} close={close} /> : null}
      {combatant && !asMob ? <PlayChips fight={fight} combatant={combatant} close={close} /> : null}
      {hasStatBlock(shown) ? (
        <CombatantBlock
          id={id}
          blockKey={blockKeyOf(shown)}
          heading={title}
          onRoll={inPlay ? roll : undefined}
        />
      ) : null}
    </Sheet>
  );
}
