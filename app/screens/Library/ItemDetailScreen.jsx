import { EntryScreen, OwnEntryActions } from '../../Components/Browse/EntryScreen';
import { LinkToCampaign } from '../../Components/Records/LinkToCampaign';
import { Holding } from '../../Components/Items/Holding';
import { ItemText } from '../../Components/Items/ItemText';
import { ShareItem } from '../../Components/Items/ShareItem';
import { useEntry } from '../../hooks/library/useEntry';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordStore } from '../../hooks/useRecords';
import { pairId } from '../../rules/edition';
import { linkKey } from '../../rules/kinds/link';
import { findLink } from '../../services/links';

const MISSING = {
  title: 'This item isn’t here',
  text: 'It was deleted, or comes from a book that this copy of the app was built without.',
};

export function ItemDetailScreen({ route: { params } }) {
  const { id, campaignId } = params;
  const entry = useEntry('item', params);
  const link = useRecordStore((_, app) => findLink(app, campaignId, 'item', id));
  const { open } = useFeedback();
  const { row, whole } = entry;

  const linkToCampaign = () => open(LinkToCampaign, { entityType: 'item', entityId: pairId(row) });
  const share = () => open(ShareItem, { item: whole });

  return (
    <EntryScreen
      entry={entry}
      title="Magic item"
      missing={MISSING}
      actions={row?.custom ? <OwnEntryActions type="item" id={id} campaignId={campaignId} /> : null}
      other={{ title: 'Link to campaign', onPress: linkToCampaign }}
      main={{ title: 'Share card', icon: 'share-variant', disabled: !whole, onPress: share }}
    >
      {whole ? <ItemText item={whole} campaignId={campaignId} /> : null}
      {link ? <Holding key={linkKey(link)} link={link} /> : null}
    </EntryScreen>
  );
}
