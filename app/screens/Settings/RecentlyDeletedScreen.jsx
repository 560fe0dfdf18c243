import { DeletedSheet } from '../../Components/History/DeletedSheet';
import { useNow } from '../../hooks/useNow';
import { Button, Confirm, Empty, LinkButton, Row, Screen, WellList } from '../../Components/Kit';
import { useFeedback } from '../../hooks/useFeedback';
import { useStoredData } from '../../hooks/useStoredData';
import { showMoment, SOURCES } from '../../rules/history/wording';
import { counted, dotted } from '../../rules/text';
import { listDeleted } from '../../services/history/deleted';
import { emptyDeleted } from '../../services/history/tidying';
import { restoreFromDeleted } from '../../store/historyActions';

export function RecentlyDeletedScreen() {
  const rows = useStoredData(listDeleted);
  const now = useNow();
  const { open, run, toast } = useFeedback();

  async function restore(row) {
    if (await run(restoreFromDeleted, row)) toast(`Restored ${row.title}`);
  }

  async function empty() {
    const text = `${counted(rows.length, 'thing goes', 'things go')} for good, with any history. Snapshots keep their own copies until you erase them too.`;
    const question = { title: 'Empty Recently deleted?', text, confirm: 'Delete for good', danger: true };
    if (await open(Confirm, question)) run(emptyDeleted);
  }

  const whenOf = ({ at, source }) => dotted(showMoment(at, now), SOURCES[source]);

  const drawRow = ({ item: row }) => (
    <Row
      once
      icon={row.icon}
      title={row.title}
      titleKind="name"
      overline={whenOf(row)}
      spoken={[whenOf(row), row.title, row.detail]}
      detail={row.detail}
      onPress={async () => (await open(DeletedSheet, { row })) && restore(row)}
    >
      <Button once title="Restore" label={`Restore ${row.title}`} onPress={() => restore(row)} />
    </Row>
  );

  return (
    <Screen
      title="Recently deleted"
      subtitle="Kept for at least 90 days"
      scroll={false}
      actions={rows?.length > 0 ? <LinkButton once title="Empty" onPress={empty} /> : null}
    >
      {rows?.length > 0 ? <WellList data={rows} renderItem={drawRow} /> : null}
      {rows?.length === 0 ? (
        <Empty
          icon="delete-restore"
          title="Nothing here"
          text="Whatever you delete waits here. For text that was changed or erased, open History in its editor."
        />
      ) : null}
    </Screen>
  );
}
