import { EntryScreen } from '../../Components/Browse/EntryScreen';
import { LinkToCampaign } from '../../Components/Records/LinkToCampaign';
import { Holding } from '../../Components/Items/Holding';
import { ItemText } from '../../Components/Items/ItemText';
import { ShareItem } from '../../Components/Items/ShareItem';
import { Button, IconButton, Inline } from '../../Components/Kit';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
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

export function ItemDetailScreen({ navigation, route: { params } }) {
  const { id, campaignId } = params;
  const entry = useEntry('item', params);
  const link = useRecordStore((_, app) => findLink(app, campaignId, 'item', id));
  const { open } = useFeedback();
  const { row, whole } = entry;

  const actions = row?.custom ? (
    <>
      <IconButton
        once
        icon="pencil"
        label="Edit item"
        onPress={() => navigation.navigate('ItemEditor', { id, campaignId })}
      />
      <RecordMenuButton type="item" id={id} campaignId={campaignId} />
    </>
  ) : null;

  const footer = (
    <Inline>
      <Button
        large
        grow
        once
        title="Link to campaign"
        onPress={() => open(LinkToCampaign, { entityType: 'item', entityId: pairId(row) })}
      />
      <Button
        large
        grow
        once
        tone="primary"
        icon="share-variant"
        title="Share card"
        disabled={!whole}
        onPress={() => open(ShareItem, { item: whole })}
      />
    </Inline>
  );

  return (
    <EntryScreen entry={entry} title="Magic item" missing={MISSING} actions={actions} footer={footer}>
      {whole ? <ItemText item={whole} campaignId={campaignId} /> : null}
      {link ? <Holding key={linkKey(link)} link={link} /> : null}
    </EntryScreen>
  );
}
