import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { groupsOf, markPlayed, moveGroup } from '../../services/campaigns/groupOrder';
import { Menu } from '../Kit';

/** Gives `optionsFor(entry)`: the Menu options that place one of a campaign's groups in its order, or fold it away. */
export function useGroupOptions(campaignId) {
  const app = useApp();
  const { open, runUndoable } = useFeedback();

  return ({ id, name, link: { played } }) => {
    const waiting = groupsOf(app, campaignId).filter(({ link }) => !link.played);
    const others = waiting.filter((group) => group.id !== id);
    const after = (other) => ({
      title: other.name,
      onPress: () => runUndoable(`${name} follows ${other.name}`, moveGroup, campaignId, id, other.id),
    });
    return [
      waiting[0]?.id !== id && {
        title: 'Play next',
        icon: 'arrow-collapse-up',
        onPress: () => runUndoable(`${name} is next`, moveGroup, campaignId, id),
      },
      others.length > 0 && {
        title: 'Play after…',
        icon: 'swap-vertical',
        onPress: () => open(Menu, { title: `Play ${name} after`, options: others.map(after) }),
      },
      !played && {
        title: 'Mark as played',
        icon: 'check-bold',
        onPress: () => runUndoable(`${name} is played`, markPlayed, campaignId, id),
      },
    ];
  };
}
