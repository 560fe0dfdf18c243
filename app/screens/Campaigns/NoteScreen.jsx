import { useNavigation } from '@react-navigation/native';
import { Button, IconButton, Notice, Screen } from '../../Components/Kit';
import { NoteReader } from '../../Components/Notes/NoteReader';
import { useNoteActions } from '../../Components/Notes/useNoteActions';
import { HistoryButton } from '../../Components/Records/HistoryButton';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveIfGone } from '../../hooks/useLeave';
import { useChildren, useRecord } from '../../hooks/useRecords';
import { showDate } from '../../rules/dates';
import { endOfBlock } from '../../rules/notes/reading';
import { draftIdOf } from '../../rules/records/drafts';
import { adoptNote } from '../../services/notes';

function Note({ note, match }) {
  const navigation = useNavigation();
  const { runUndoable } = useFeedback();
  const { share } = useNoteActions();
  const { id, campaignId, copiedFrom } = note;
  const draft = useRecord('drafts', draftIdOf('notes', id));

  const edit = (place) => navigation.navigate('NoteEditor', { id, campaignId, ...place });
  const editAt = (block) => edit({ section: block.section, cursor: endOfBlock(note[block.section], block) });
  const adopt = () => runUndoable('It now counts as this campaign’s own', adoptNote, id);

  const header = (
    <>
      <Notice text={draft && 'Part of your last edit is incomplete. Edit shows it.'} />
      <Notice
        text={copiedFrom && `A copy from “${copiedFrom}”. Its plans and its number don’t count here.`}
        actions={[{ title: 'Let them count', once: true, onPress: adopt }]}
      />
    </>
  );

  return (
    <Screen
      title={note.title}
      subtitle={showDate(note.sessionDate)}
      actions={
        <>
          <HistoryButton collection="notes" id={id} />
          <IconButton icon="share-variant" label="Share as image" once onPress={() => share(note)} />
        </>
      }
      scroll={false}
      footer={<Button large once tone="primary" icon="pencil" title="Edit" onPress={() => edit()} />}
    >
      <NoteReader note={note} match={match} header={header} onEdit={editAt} />
    </Screen>
  );
}

/** A note to read. With `words`, and perhaps a `section` and a `line`, it opens at them. */
export function NoteScreen({ route: { params } }) {
  const notes = useChildren('notes', params.campaignId);
  const note = useRecord('notes', params.id);
  useLeaveIfGone(Boolean(notes) && !note);
  return note ? <Note note={note} match={params} /> : <Screen title="Note" />;
}
