import { useRecord } from '../../hooks/useRecords';
import { IconButton } from '../Kit';
import { useHistoryOption } from './useHistoryOption';

/** For the header of a record's screen that has no menu. Nothing until the record is stored. */
export function HistoryButton({ collection, id }) {
  const record = useRecord(collection, id);
  const { title, icon, onPress } = useHistoryOption()(collection, id);
  return record ? <IconButton once icon={icon} label={title} onPress={onPress} /> : null;
}
