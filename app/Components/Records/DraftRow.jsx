import { useRecord } from '../../hooks/useRecords';
import { kindOfType } from '../../rules/kinds';
import { newDraftIdOf } from '../../rules/records/drafts';
import { Row } from '../Kit';

/** The way back to a new record or note that was left before it could be saved. */
export function DraftRow({ type, campaignId, onPress }) {
  const draft = useRecord('drafts', newDraftIdOf(kindOfType(type).collection, campaignId));
  if (!draft) return null;
  return (
    <Row
      icon="pencil"
      title={`Unfinished ${type}`}
      detail="Kept as a draft. Tap to finish or discard it."
      onPress={onPress}
    />
  );
}
