import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { RESTORABLE } from '../../rules/history/wording';
import { otherNamesOf } from '../../rules/notes/names/directory';
import { editionFor } from '../../services/editions';
import {
  createPage,
  deletePage,
  mergePages,
  renamePage,
  setStatBlock,
  storePage,
} from '../../services/notes/pages';
import { MonsterPicker } from '../Bestiary/MonsterPicker';
import { Confirm, Menu, Prompt } from '../Kit';
import { useHistoryOption } from '../Records/useHistoryOption';
import { MergeSheet } from './MergeSheet';

/** What the screen of one of a directory's pages can do. */
export function usePageActions(campaignId, directory, page) {
  const app = useApp();
  const navigation = useNavigation();
  const { open, run, runUndoable, runDelete, offerUndo } = useFeedback();
  const historyOption = useHistoryOption();
  const { id, name, field, record } = page;
  const fights = Boolean(record?.monsterId || record?.bossId);

  async function edit() {
    const storedId = await run(storePage, campaignId, id);
    if (storedId) navigation.navigate('PageEditor', { id: storedId, campaignId });
  }

  async function rename() {
    const submit = (typed) => renamePage(app, campaignId, id, typed);
    const undo = await open(Prompt, {
      title: 'Rename',
      label: 'Name',
      initial: name,
      confirm: 'Rename',
      submit,
    });
    if (undo) offerUndo(`Renamed. “${name}” still leads here.`, undo);
  }

  async function merge() {
    const other = await open(MergeSheet, { page, directory });
    if (other) runUndoable(`Merged ${other.title} into ${name}`, mergePages, campaignId, id, other.id);
  }

  async function chooseStatBlock() {
    const row = await open(MonsterPicker, {
      edition: editionFor(app, campaignId),
      title: `${name} fights as`,
    });
    if (row) run(setStatBlock, campaignId, id, row);
  }

  const separate = () =>
    open(Menu, {
      title: 'Give which name a page of its own?',
      options: otherNamesOf(page).map((other) => ({
        title: other,
        onPress: async () => {
          const made = await run(createPage, campaignId, field, other);
          if (made) navigation.navigate('Page', { id: made, campaignId });
        },
      })),
    });

  async function remove() {
    const text = `Its description, other names, secret and stat block go. Your notes stay, and one that lists “${name}” makes a plain page again. ${RESTORABLE}`;
    if (await open(Confirm, { title: 'Delete this page?', text, confirm: 'Delete', danger: true })) {
      runDelete(name, deletePage, campaignId, id);
    }
  }

  const dropStatBlock = () => runUndoable('Removed the stat block', setStatBlock, campaignId, id, null);
  const showMenu = () =>
    open(Menu, {
      title: name,
      options: [
        { title: 'Rename', icon: 'rename', onPress: rename },
        { title: 'Merge with another', icon: 'call-merge', onPress: merge },
        page.spellings.length > 1 && { title: 'Separate a name', icon: 'call-split', onPress: separate },
        field === 'npcs' && { title: 'Choose a stat block', icon: 'sword', onPress: chooseStatBlock },
        fights && { title: 'Remove the stat block', icon: 'close', onPress: dropStatBlock },
        record && historyOption('pages', id),
        record && { title: 'Delete', icon: 'delete-outline', danger: true, onPress: remove },
      ],
    });

  return { edit, showMenu };
}
