import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightActions } from '../../hooks/useFightActions';
import { fightName } from '../../rules/combat/summary';
import { Menu } from '../Kit';
import { LogSheet } from './Sheets/LogSheet';
import { useAdding } from './useAdding';

/** Opens the menu of what a fight under way needs less often. */
export function useFightMenu(reorder) {
  const navigation = useNavigation();
  const { open } = useFeedback();
  const { fight } = useFightActions();
  const adding = useAdding();
  return () => {
    const { encounter } = fight();
    open(Menu, {
      title: fightName(encounter),
      subtitle: `${encounter.edition} rules`,
      options: [
        { title: 'Reorder or re-roll', icon: 'swap-vertical', onPress: reorder },
        { title: 'Log, undo and redo', icon: 'history', onPress: () => open(LogSheet) },
        { title: 'Add a lair action', icon: 'castle', onPress: adding.lair },
        { title: 'Add a party', icon: 'account-group', onPress: adding.party },
        { title: 'Add a group', icon: 'paw', onPress: adding.group },
        { title: 'Add a boss', icon: 'crown', onPress: adding.boss },
        { title: 'Add a manual entry', icon: 'pencil', onPress: adding.manual },
        {
          title: 'Rules reference',
          icon: 'book-open-variant',
          onPress: () => navigation.navigate('Reference', { edition: encounter.edition }),
        },
        {
          title: 'Other fights',
          icon: 'format-list-bulleted',
          onPress: () => navigation.navigate('FightList'),
        },
      ],
    });
  };
}
