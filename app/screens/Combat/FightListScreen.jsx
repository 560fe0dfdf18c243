import { useNow } from '../../hooks/useNow';
import { Badge, Button, Empty, IconButton, Row, Screen, WellList } from '../../Components/Kit';
import { useFeedback } from '../../hooks/useFeedback';
import { useFightLauncher } from '../../hooks/useFightLauncher';
import { useRecords, useRecordStore } from '../../hooks/useRecords';
import { fightName } from '../../rules/combat/summary';
import { showDateTime } from '../../rules/dates';
import { counted, dotted, sortBy } from '../../rules/text';
import { currentFightId, newestFirst } from '../../services/fights/storage';
import { deleteFight, restoreFight } from '../../store/fightActions';

const STATUSES = {
  active: { rank: 0, badge: 'Paused', progress: (round) => `round ${round}` },
  setup: { rank: 1, badge: 'Setup', progress: () => '' },
  ended: { rank: 2, badge: 'Ended', progress: (round) => counted(round, 'round') },
};

export function FightListScreen({ navigation }) {
  const campaigns = useRecords('campaigns');
  const encounters = useRecords('encounters');
  const currentId = useRecordStore((_, app) => currentFightId(app));
  const { start, resume } = useFightLauncher();
  const { run, offerRestore } = useFeedback();
  const now = useNow();
  const fights = sortBy(newestFirst(encounters, now), (row) => STATUSES[row.status].rank);

  async function remove(id, name) {
    const undo = await run(deleteFight, id);
    if (undo) offerRestore('Deleted', `“${name}”`, () => run(restoreFight, undo));
  }

  function drawRow({ item }) {
    const { id, status, round, campaignId, createdAt } = item;
    const { badge, progress } = STATUSES[status];
    const campaign = campaigns.find((each) => each.id === campaignId);
    const name = fightName(item);
    return (
      <Row
        title={name}
        detail={dotted(progress(round), showDateTime(createdAt), campaign?.name)}
        badge={id === currentId ? <Badge text="Current" /> : <Badge text={badge} color="muted" />}
        once
        onPress={() => (status === 'ended' ? navigation.navigate('FightSummary', { id }) : resume(id))}
      >
        <IconButton
          icon="delete-outline"
          color="muted"
          label={`Delete ${name}`}
          once
          onPress={() => remove(id, name)}
        />
      </Row>
    );
  }

  return (
    <Screen
      title="Fights"
      scroll={false}
      footer={<Button large once tone="primary" icon="plus" title="New fight" onPress={() => start({})} />}
    >
      <WellList
        data={fights}
        extraData={currentId}
        renderItem={drawRow}
        ListEmptyComponent={
          <Empty icon="sword-cross" title="No fights yet" text="Paused and ended fights are kept here." />
        }
      />
    </Screen>
  );
}
