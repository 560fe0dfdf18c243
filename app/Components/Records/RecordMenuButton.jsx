import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { kindOfType } from '../../rules/kinds';
import { IconButton, Menu } from '../Kit';
import { useRecordMenu } from './useRecordMenu';

/** The menu in the header of a record's own screen, which a delete leaves. Nothing until the record is stored. */
export function RecordMenuButton({ type, id, campaignId }) {
  const navigation = useNavigation();
  const record = useRecord(kindOfType(type).collection, id);
  const optionsFor = useRecordMenu();
  const { open } = useFeedback();
  if (!record) return null;

  /** An item's editor lies over the item's own screen, which has to go too. */
  function onDeleted() {
    const beneath = navigation.getState().routes.slice(0, -1);
    const stays = beneath.findLastIndex((route) => route.params?.id !== id);
    if (navigation.isFocused()) navigation.pop(beneath.length - stays);
  }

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
