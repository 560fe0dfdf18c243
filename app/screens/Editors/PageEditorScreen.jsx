import { EditorScreen, Field, Screen } from '../../Components/Kit';
import { PAGE_LOOKS } from '../../services/kinds/pageLooks';
import { HistoryButton } from '../../Components/Records/HistoryButton';
import { useEditor } from '../../hooks/useEditor';
import { useChildren } from '../../hooks/useRecords';
import { pageForm } from '../../services/kinds/page';

function PageEditor({ params }) {
  const editor = useEditor(pageForm, params);
  const { about } = PAGE_LOOKS[editor.record?.field ?? 'npcs'];
  return (
    <EditorScreen
      editor={editor}
      noun="page"
      title={editor.values.name}
      actions={<HistoryButton collection="pages" id={editor.id} />}
    >
      <Field label={about} multiline {...editor.field('about')} />
      <Field label="Secret" hint="Never shared." multiline {...editor.field('secret')} />
      <Field
        label="Other names"
        hint="One a line. Each leads here from any note."
        multiline
        {...editor.field('aliases')}
      />
    </EditorScreen>
  );
}

export function PageEditorScreen({ route: { params } }) {
  return useChildren('pages', params.campaignId) ? <PageEditor params={params} /> : <Screen />;
}
