import { useFeedback } from '../../hooks/useFeedback';
import { useAddToFight } from '../Bestiary/useAddToFight';
import { AddToGroup } from '../Groups/AddToGroup';
import { RowAction } from '../Kit';

/** The button at the end of a monster's row. It adds to a group or, if the list was opened from a fight, to that. */
export function AddMonsterAction({ monster, campaignId, inFight }) {
  const { open } = useFeedback();
  const addToFight = useAddToFight();
  return (
    <RowAction
      once
      icon="plus-circle-outline"
      label={`Add to ${inFight ? 'fight' : 'group'}: ${monster.name}`}
      onPress={() => (inFight ? addToFight(monster) : open(AddToGroup, { monster, campaignId }))}
    />
  );
}
