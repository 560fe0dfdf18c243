import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { kindOfType } from '../../rules/kinds';
import { linkKey } from '../../rules/kinds/link';
import { counted } from '../../rules/text';
import { editionFor } from '../../services/editions';
import { RECORD_TYPES } from '../../services/kinds';
import { addLinks, linksOf, unlink } from '../../services/links';
import { ItemPicker } from '../Items/ItemPicker';
import { Confirm, Menu } from '../Kit';
import { CopyNotes } from '../Notes/CopyNotes';
import { useNoteActions } from '../Notes/useNoteActions';
import { useRecordMenu } from '../Records/useRecordMenu';
import { LinkExisting } from './LinkExisting';
import { useGroupOptions } from './useGroupOptions';

/** What a hub's sections and rows can do. Each takes a section's type, or one of `hubContents`' entries. */
export function useEntryActions(campaignId) {
  const app = useApp();
  const navigation = useNavigation();
  const { open, runUndoable } = useFeedback();
  const recordOptions = useRecordMenu();
  const groupOptions = useGroupOptions(campaignId);
  const notes = useNoteActions();

  const create = (type) => navigation.navigate(RECORD_TYPES[type].editor, { campaignId });

  const editHolder = ({ link, name }) => navigation.navigate('ItemHolder', { id: linkKey(link), name });

  /** A search passes the folded `words` that it matched, for the screen to show. */
  function show({ type, id, name, record, link }, words) {
    if (record) navigation.navigate(RECORD_TYPES[type].viewer, { id, campaignId, words });
    else editHolder({ link, name });
  }

  async function linkItems() {
    const linkedIds = linksOf(app, campaignId, 'item').map((link) => link.entityId);
    const ids = await open(ItemPicker, { edition: editionFor(app, campaignId), linkedIds });
    if (ids?.length)
      runUndoable(`Linked ${counted(ids.length, 'item')}`, addLinks, [campaignId], 'item', ids);
  }

  const linkers = { item: linkItems, note: () => open(CopyNotes, { campaignId }) };
  const linkExisting = (type) => (linkers[type] ? linkers[type]() : open(LinkExisting, { type, campaignId }));

  async function confirmUnlink(name, link) {
    const text = `Your private remark on “${name}” will be deleted with the link.`;
    if (
      link.remark.trim() &&
      !(await open(Confirm, { title: 'Unlink this item?', text, confirm: 'Unlink', danger: true }))
    )
      return;
    runUndoable(`Unlinked ${name}`, unlink, link);
  }

  const ownOptions = {
    group: groupOptions,
    item: (entry) => [{ title: 'Holder and remark', icon: 'hand-coin', onPress: () => editHolder(entry) }],
  };

  const linkedOptions = ({ type, id, name, link }) => [
    ...(ownOptions[type]?.({ id, name, link }) ?? []),
    {
      title: 'Unlink',
      icon: 'link-variant-off',
      onPress: () => confirmUnlink(name, link),
    },
    ...(app.records.find(kindOfType(type).collection, id) ? recordOptions({ type, id, campaignId }) : []),
  ];

  const noteOptions = ({ record }) => [
    { title: 'Share as image', icon: 'share-variant', onPress: () => notes.share(record) },
    { title: 'Delete', icon: 'delete-outline', danger: true, onPress: () => notes.confirmDelete(record) },
  ];

  const showMenu = (entry) =>
    open(Menu, {
      title: entry.name,
      options: (entry.link ? linkedOptions : noteOptions)(entry),
    });

  return { create, show, linkExisting, showMenu };
}
