import { useFight } from '../../hooks/useFight';
import { hasStatBlock } from '../../rules/combat/fight';
import { activeRow, rowName, rowOf, standingIn } from '../../rules/combat/mobs';
import { turnOf, turnsOf } from '../../rules/combat/order/playOrder';
import { Empty, Scroll, SectionHeader } from '../Kit';
import { useActionSheet } from './Actions/useActionSheet';
import { blockKeyOf, CombatantBlock } from './Sheets/CombatantBlock';

/** The creature whose turn it is or, on a character's turn, the next one that has a stat block. */
function featuredIn(fight) {
  const turns = turnsOf(fight);
  const at = Math.max(0, turnOf(fight, fight.encounter.activeId));
  return standingIn([...turns.slice(at), ...turns.slice(0, at)].flat()).find(hasStatBlock);
}

function titleOf(fight, combatant) {
  const when = activeRow(fight).includes(combatant) ? 'Now' : 'Coming up';
  return `${when}: ${rowName(rowOf(fight, combatant.id))}`;
}

const useFeatured = (read) =>
  useFight((fight) => {
    const combatant = featuredIn(fight);
    return combatant && read(combatant, fight);
  });

/** The stat block beside the order, on a screen that is wide enough for both. */
export function ActiveBlock() {
  const actionSheet = useActionSheet();
  const id = useFeatured((combatant) => combatant.id);
  const blockKey = useFeatured(blockKeyOf);
  const title = useFeatured((combatant, fight) => titleOf(fight, combatant));
  if (!id) return <Empty icon="paw" title="No monster stands" text="A monster’s stat block shows here." />;
  return (
    <Scroll key={blockKey}>
      <SectionHeader title={title} />
      <CombatantBlock
        id={id}
        blockKey={blockKey}
        heading={title}
        onRoll={(tapped) => actionSheet.tapped(id, tapped)}
      />
    </Scroll>
  );
}
