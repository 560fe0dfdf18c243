import { useFeedback } from '../../hooks/useFeedback';
import { RESTORABLE } from '../../rules/history/wording';
import { deleteNote } from '../../services/notes';
import { Confirm } from '../Kit';
import { ShareNote } from './ShareNote';

/** What a note's row and its editor can do to it. `confirmDelete` resolves to whether it is gone. */
export function useNoteActions() {
  const { open, runDelete } = useFeedback();
  return {
    share: (note) => open(ShareNote, { note }),
    async confirmDelete(note) {
      const question = { title: 'Delete this note?', text: `“${note.title}” will be deleted. ${RESTORABLE}` };
      const agreed = await open(Confirm, { ...question, confirm: 'Delete', danger: true });
      return agreed && runDelete(note.title, deleteNote, note);
    },
  };
}
