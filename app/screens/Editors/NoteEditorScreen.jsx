import { Button, EditorScreen, Field, IconButton, Screen } from '../../Components/Kit';
import { DateField } from '../../Components/Notes/DateField';
import { PlansCard } from '../../Components/Notes/PlansCard';
import { useNoteActions } from '../../Components/Notes/useNoteActions';
import { useSectionCursor } from '../../Components/Notes/useSectionCursor';
import { HistoryButton } from '../../Components/Records/HistoryButton';
import { useApp } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveRecord } from '../../hooks/useLeave';
import { useChildren } from '../../hooks/useRecords';
import { latestPlanned, NOTE_SECTIONS } from '../../rules/notes';
import { noteForm } from '../../services/kinds/note';

const NAMES_HINT = 'One a line. A description can follow a colon or dash.';

const HELP = {
  summary: { placeholder: 'What happened, in a few lines' },
  keyEvents: { placeholder: 'Fights, finds and promises' },
  npcs: { placeholder: 'Ysolde: keeps the ferry', hint: NAMES_HINT },
  locations: { placeholder: 'The ford - frozen over', hint: NAMES_HINT },
  plans: { hint: 'Shown at the top of the campaign, and left out when you share.' },
};

function DeleteButton({ id }) {
  const { records } = useApp();
  const leave = useLeaveRecord(id);
  const { confirmDelete } = useNoteActions();
  async function remove() {
    if (await confirmDelete(records.get('notes', id))) leave();
  }
  return <Button icon="delete-outline" title="Delete note" once onPress={remove} />;
}

function NoteEditor({ params, notes }) {
  const { records } = useApp();
  const editor = useEditor(noteForm, params);
  const { toast } = useFeedback();
  const { share } = useNoteActions();
  const { propsOf, markSecret } = useSectionCursor(editor, params);
  const { record, errors } = editor;
  const field = (path) => ({ ...editor.field(path), error: errors[path] });

  const previous = latestPlanned(notes, record);

  async function shareSaved() {
    if (!record && !editor.touched && !editor.restored) toast('There is nothing to share yet.');
    else if (await editor.finish()) share(records.get('notes', editor.id));
  }

  return (
    <EditorScreen
      editor={editor}
      noun="note"
      title={params.id ? 'Note' : 'New note'}
      actions={
        <>
          <HistoryButton collection="notes" id={editor.id} />
          <IconButton icon="share-variant" label="Share as image" once onPress={shareSaved} />
        </>
      }
      footer={
        <Button icon="eye-off-outline" title="Secret line" caption="never shared" onPress={markSecret} />
      }
    >
      {previous ? <PlansCard heading="Planned" note={previous} /> : null}
      <Field label="Title" {...field('title')} />
      <DateField label="Date" {...field('sessionDate')} />
      {NOTE_SECTIONS.map(({ key, title }) => (
        <Field key={key} label={title} multiline {...HELP[key]} {...field(key)} {...propsOf(key)} />
      ))}
      {record ? <DeleteButton id={record.id} /> : null}
    </EditorScreen>
  );
}

export function NoteEditorScreen({ route: { params } }) {
  const notes = useChildren('notes', params.campaignId);
  return notes ? <NoteEditor params={params} notes={notes} /> : <Screen title="Note" />;
}
