import { Button } from '../../Kit';
import { RecordPicker } from '../../Records/RecordPicker';

/** Chooses a saved party, group or boss. Resolves to `{ id }`, or `{}` for a new one. */
export function SourceSheet({ type, campaignId, close }) {
  const footer = <Button large icon="plus" title={`New ${type}`} once onPress={() => close({})} />;
  return (
    <RecordPicker type={type} campaignId={campaignId} title={`Add a ${type}`} footer={footer} close={close} />
  );
}
