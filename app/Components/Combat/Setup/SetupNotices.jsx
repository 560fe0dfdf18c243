import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFightActions } from '../../../hooks/useFightActions';
import { useDeviceValue } from '../../../hooks/useRecords';
import { asCharacter } from '../../../rules/combat/characters/state';
import { foesOf, isCharacter } from '../../../rules/combat/fight';
import { namesOf } from '../../../rules/combat/logWords';
import { mobOnOffer, rowName } from '../../../rules/combat/mobs';
import { isWounded, needsRest } from '../../../rules/party';
import { counted } from '../../../rules/text';
import { declineMobs, MOBS_DECLINED } from '../../../services/settings';
import { chooseSharedRolls } from '../../../store/fightActions';
import { Notice } from '../../Kit';
import { useRestQuestions } from '../../Parties/useRests';

function RestNotice({ fight }) {
  const { act } = useFightActions();
  const ask = useRestQuestions();
  const tired = fight.combatants.filter(isCharacter).map(asCharacter).filter(needsRest);
  const wounded = tired.filter(isWounded);
  if (!tired.length) return null;
  const rest = (title, question) => ({
    title,
    once: true,
    async onPress() {
      const rested = await question(tired, fight.encounter.edition);
      if (rested)
        act({
          type: 'setStates',
          label: title,
          states: tired.map((each) => ({ id: each.id, state: rested(each) })),
        });
    },
  });
  const long = rest('Long rest', ask.long);
  if (!wounded.length) return <Notice text={`Not rested: ${namesOf(tired)}.`} actions={[long]} />;
  return <Notice text={`Wounded: ${namesOf(wounded)}.`} actions={[rest('Short rest', ask.short), long]} />;
}

function MobOffer({ fight }) {
  const { run } = useFeedback();
  const declined = useDeviceValue(MOBS_DECLINED);
  const kind = !declined && mobOnOffer(fight);
  const actions = [
    { title: 'No', label: 'No, separate rolls', once: true, onPress: () => run(declineMobs) },
    { title: 'One roll', once: true, onPress: () => run(chooseSharedRolls, true) },
  ];
  return kind ? <Notice text={`${rowName(kind)}: one roll and one turn?`} actions={actions} /> : null;
}

/** The fight that just ended, until the next one has enemies; who needs a rest; and the offer of a mob. */
export function SetupNotices({ fight, ended }) {
  const navigation = useNavigation();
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
      <RestNotice fight={fight} />
      <MobOffer fight={fight} />
    </>
  );
}
