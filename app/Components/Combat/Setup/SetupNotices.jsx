import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../../hooks/useFeedback';
import { foesOf, isCharacter } from '../../../rules/combat/fight';
import { namesOf } from '../../../rules/combat/logWords';
import { counted } from '../../../rules/text';
import { takeLongRest } from '../../../store/fightActions';
import { Notice } from '../../Kit';

/** The fight that just ended, until the next one has enemies, and who is still wounded. */
export function SetupNotices({ fight, ended }) {
  const navigation = useNavigation();
  const { run } = useFeedback();
  const wounded = fight.combatants.filter(
    (combatant) => isCharacter(combatant) && combatant.hp < combatant.maxHp,
  );
  return (
    <>
      {ended && !foesOf(fight).length ? (
        <Notice
          text={`The fight ended after ${counted(ended.round, 'round')}.`}
          actions={[
            { title: 'Summary', onPress: () => navigation.navigate('FightSummary', { id: ended.id }) },
          ]}
        />
      ) : null}
      {wounded.length ? (
        <Notice
          text={`Wounded: ${namesOf(wounded)}.`}
          actions={[{ title: 'Long rest', once: true, onPress: () => run(takeLongRest) }]}
        />
      ) : null}
    </>
  );
}
