import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { LINKED } from '../../rules/records/collections';
import { deleteRecord } from '../../services/links';
import { duplicateRecord, usesOf } from '../../services/records';
import { Confirm } from '../Kit';
import { SHARED_TYPES } from './sharedTypes';

const quoted = (records) => records.map((record) => `“${record.name}”`).join(', ');

function deleteWarning(type, name, { campaigns, groups }) {
  return [
    `“${name}” will be deleted${type === 'party' ? ', with its characters' : ''}.`,
    campaigns.length ? `It will be unlinked from ${quoted(campaigns)}.` : 'No campaign links to it.',
    groups.length > 0 && `It will leave the ${groups.length > 1 ? 'groups' : 'group'} ${quoted(groups)}.`,
    type !== 'item' && 'Fights keep their own copies.',
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Gives `optionsFor({ type, id, campaignId, onDeleted })`: the Menu options Duplicate and Delete
 * for a party, group, boss or custom item. A copy is linked to `campaignId`, if given.
 */
export function useRecordMenu() {
  const app = useApp();
  const navigation = useNavigation();
  const { open, run, runDelete, toast } = useFeedback();

  return useCallback(
    ({ type, id, campaignId, onDeleted }) => {
      const { noun, editor } = SHARED_TYPES[type];

      async function duplicate() {
        const copy = await run(duplicateRecord, type, id, campaignId);
        if (!copy) return;
        const edit = () => navigation.navigate(editor, { id: copy.id, campaignId });
        toast(`Made ${copy.name}`, { label: 'Open', run: edit });
      }

      async function remove() {
        await app.records.flush();
        const { name } = app.records.get(LINKED[type], id);
        const text = deleteWarning(type, name, usesOf(app, type, id));
        const agreed = await open(Confirm, {
          title: `Delete this ${noun}?`,
          text,
          confirm: 'Delete',
          danger: true,
        });
        if (agreed && (await runDelete(name, deleteRecord, type, id))) onDeleted?.();
      }

      return [
        { title: 'Duplicate', icon: 'content-copy', onPress: duplicate },
        { title: 'Delete', icon: 'delete-outline', danger: true, onPress: remove },
      ];
    },
    [app, navigation, open, run, runDelete, toast],
  );
}
