import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { addShownMonster } from '../../store/fightActions';

/** Gives a function that puts one of a monster in the open fight, or in a new setup, and says so. */
export function useAddToFight() {
  const navigation = useNavigation();
  const { run, toast } = useFeedback();
  const show = () => navigation.navigate('Combat', { screen: 'Fight', pop: true });
  return async (monster) => {
    if (await run(addShownMonster, monster))
      toast(`Added ${monster.name} to the fight`, { label: 'Show', run: show });
  };
}
