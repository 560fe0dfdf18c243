import { useNavigation } from '@react-navigation/native';
import { useFightLauncher } from '../../hooks/useFightLauncher';
import { Button, Row } from '../Kit';
import { PlansCard } from '../Notes/PlansCard';

/** The top of a hub: its fights under way, and the plans in its `planned` note. */
export function Tonight({ fights, planned }) {
  const navigation = useNavigation();
  const { resume } = useFightLauncher();
  return (
    <>
      {fights.map(({ id, name, round }) => (
        <Row
          key={id}
          iconColor="danger"
          icon="sword-cross"
          title={name || 'Fight'}
          detail={`Under way · round ${round}`}
        >
          <Button title="Resume" label={`Resume ${name || 'the fight'}`} once onPress={() => resume(id)} />
        </Row>
      ))}
      {planned ? (
        <PlansCard
          heading="Next session"
          note={planned}
          onOpen={() => navigation.navigate('Note', { id: planned.id, campaignId: planned.campaignId })}
        />
      ) : null}
    </>
  );
}
