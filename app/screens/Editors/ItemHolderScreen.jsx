import { Holding } from '../../Components/Items/Holding';
import { Empty, Screen } from '../../Components/Kit';
import { HistoryButton } from '../../Components/Records/HistoryButton';
import { useRecord } from '../../hooks/useRecords';

/** Who holds a campaign's item, without the item's description. Its `id` is the link's key. */
export function ItemHolderScreen({ route: { params } }) {
  const link = useRecord('links', params.id);
  return (
    <Screen
      title={params.name}
      subtitle="Saves as you type"
      actions={<HistoryButton collection="links" id={params.id} />}
    >
      {link ? (
        <Holding link={link} />
      ) : (
        <Empty icon="link-variant-off" title="This item is no longer linked" />
      )}
    </Screen>
  );
}
