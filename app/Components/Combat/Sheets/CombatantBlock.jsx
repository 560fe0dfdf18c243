import { useCallback } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useFightActions } from '../../../hooks/useFightActions';
import { useLoaded } from '../../../hooks/useLoaded';
import { findIn } from '../../../rules/combat/fight';
import { blockOf } from '../../../services/fights/recruiting';
import { StatBlock } from '../../Bestiary/StatBlock';
import { Notice } from '../../Kit';

/** Names the stat block that a combatant shows, which a form changes. */
export const blockKeyOf = (combatant) => `${combatant.id} ${(combatant.form ?? combatant).sourceId}`;

/** The stat block of the open fight's combatant `id`, under `heading`. It is read again when `blockKey` changes. */
export function CombatantBlock({ id, blockKey, heading, onRoll }) {
  const app = useApp();
  const { fight } = useFightActions();
  const load = useCallback(async () => {
    const combatant = fight() && findIn(fight(), id);
    return combatant && blockOf(app, combatant, fight().encounter.edition);
  }, [app, fight, id]);
  const { value: block, error, loading } = useLoaded(load, blockKey);
  if (block) return <StatBlock block={block} unnamed={heading.includes(block.name)} onRoll={onRoll} />;
  if (loading) return null;
  return <Notice text={error ? 'Its stat block could not be read.' : 'This app has no stat block for it.'} />;
}
