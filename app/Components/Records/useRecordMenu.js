import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { RESTORABLE } from '../../rules/history/wording';
import { childKindsOf } from '../../rules/kinds';
import { RECORD_TYPES } from '../../services/kinds';
import { deleteRecord, duplicateRecord, usesOf } from '../../services/records';
import { Confirm } from '../Kit';
import { useHistoryOption } from './useHistoryOption';

const quoted = (records) => records.map((record) => `“${record.name}”`).join(', ');

function deleteWarning(type, name, { campaigns, groups, remarks }) {
  const { collection, joinsFights } = RECORD_TYPES[type];
  const children = childKindsOf(collection).map(({ plural }) => `, with its ${plural}`);
  return [
    `“${name}” will be deleted${children.join('')}.`,
    campaigns.length ? `It will be unlinked from ${quoted(campaigns)}.` : 'No campaign links to it.',
    remarks > 0 && `Your private ${remarks > 1 ? 'remarks on it go' : 'remark on it goes'} too.`,
    groups.length > 0 && `It will leave the ${groups.length > 1 ? 'groups' : 'group'} ${quoted(groups)}.`,
    joinsFights && 'Fights keep their own copies.',
    RESTORABLE,
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Gives `optionsFor({ type, id, campaignId, onDeleted })`: the Menu options History, Duplicate and Delete
 * for a party, group, boss or custom item. A copy is linked to `campaignId`, if given.
 */
export function useRecordMenu() {
  const app = useApp();
  const navigation = useNavigation();
  const { open, run, runDelete, toast } = useFeedback();
  const historyOption = useHistoryOption();

  return ({ type, id, campaignId, onDeleted }) => {
    const { collection, ownNoun, editor } = RECORD_TYPES[type];

    async function duplicate() {
      const copy = await run(duplicateRecord, type, id, campaignId);
      if (!copy) return;
      const edit = () => navigation.navigate(editor, { id: copy.id, campaignId });
      toast(`Made ${copy.name}`, { label: 'Open', run: edit });
    }

    async function remove() {
      await app.records.flush();
      const { name } = app.records.find(collection, id);
      const text = deleteWarning(type, name, usesOf(app, type, id));
      const agreed = await open(Confirm, {
        title: `Delete this ${ownNoun}?`,
        text,
        confirm: 'Delete',
        danger: true,
      });
      if (agreed && (await runDelete(name, deleteRecord, type, id))) onDeleted?.();
    }

    return [
      historyOption(collection, id),
      { title: 'Duplicate', icon: 'content-copy', onPress: duplicate },
      { title: 'Delete', icon: 'delete-outline', danger: true, onPress: remove },
    ];
  };
}
