import { useState } from 'react';
import { InSnapshots } from '../../Components/History/InSnapshots';
import { Versions } from '../../Components/History/Versions';
import { Empty, Screen } from '../../Components/Kit';
import { useStoredData } from '../../hooks/useStoredData';
import { COLLECTIONS } from '../../rules/kinds';
import { loadHistory } from '../../services/history/versions';

/** The newest change starts open, and stays so when a restore adds one above it. */
function Entries({ history, collection, id }) {
  const [openId, setOpenId] = useState(history.entries[0]?.id);
  return (
    <>
      <Versions history={history} openId={openId} onOpen={setOpenId} />
      <InSnapshots collection={collection} id={id} openId={openId} onOpen={setOpenId} />
    </>
  );
}

export function HistoryScreen({ route: { params } }) {
  const { collection, id } = params;
  const history = useStoredData(loadHistory, collection, id);
  return (
    <Screen title="History" subtitle={history?.title}>
      {history === null ? (
        <Empty
          icon="delete-outline"
          title={`This ${COLLECTIONS[collection].noun} has been deleted`}
          text="Look in Settings, under Recently deleted. Its history comes back with it."
        />
      ) : null}
      {history ? <Entries history={history} collection={collection} id={id} /> : null}
    </Screen>
  );
}
