import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveRecord } from '../../hooks/useLeave';
import { useRecord } from '../../hooks/useRecords';
import { kindOfType } from '../../rules/kinds';
import { IconButton, Menu } from '../Kit';
import { useRecordMenu } from './useRecordMenu';

/** The menu in the header of a record's own screen, which a delete leaves. Nothing until the record is stored. */
export function RecordMenuButton({ type, id, campaignId }) {
  const onDeleted = useLeaveRecord(id);
  const record = useRecord(kindOfType(type).collection, id);
  const optionsFor = useRecordMenu();
  const { open } = useFeedback();
  if (!record) return null;

  return (
    <IconButton
      icon="dots-vertical"
      label={`More for ${record.name}`}
      onPress={() =>
        open(Menu, { title: record.name, options: optionsFor({ type, id, campaignId, onDeleted }) })
      }
    />
  );
}
