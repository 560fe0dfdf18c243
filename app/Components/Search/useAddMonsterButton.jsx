import { useFeedback } from '../../hooks/useFeedback';
import { useAddToFight } from '../Bestiary/useAddToFight';
import { AddToGroup } from '../Groups/AddToGroup';
import { RowAction } from '../Kit';

/** Gives `addButton(monster)`, for the end of its row. It adds to a group or, in a list opened from a fight, to that. */
export function useAddMonsterButton(campaignId, inFight) {
  const { open } = useFeedback();
  const addToFight = useAddToFight();
  return function addButton(monster) {
    return (
      <RowAction
        once
        icon="plus-circle-outline"
        label={`Add to ${inFight ? 'fight' : 'group'}: ${monster.name}`}
        onPress={() => (inFight ? addToFight(monster) : open(AddToGroup, { monster, campaignId }))}
      />
    );
  };
}
