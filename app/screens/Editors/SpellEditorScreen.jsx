import { EditorScreen, Field, NumberField, Toggle } from '../../Components/Kit';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
import { WholeRecord } from '../../Components/Records/WholeRecord';
import { useEditor } from '../../hooks/useEditor';
import { spellForm } from '../../services/kinds/spell';

function SpellEditor({ params = {} }) {
  const editor = useEditor(spellForm, params);
  const toggle = (key) => ({ value: editor.values[key], onChange: (value) => editor.setField(key, value) });
  return (
    <EditorScreen
      editor={editor}
      noun="spell"
      title={params.id ? 'Custom spell' : 'New spell'}
      actions={<RecordMenuButton type="spell" id={editor.id} />}
    >
      <Field label="Spell name" autoFocus={!params.id} autoCapitalize="words" {...editor.field('name')} />
      <NumberField label="Level" hint="A cantrip is level 0." {...editor.field('level')} />
      <Field label="School" placeholder="Evocation" {...editor.field('school')} />
      <Field label="Casting time" placeholder="Action" {...editor.field('castingTime')} />
      <Field label="Range" placeholder="60 feet" {...editor.field('range')} />
      <Field label="Components" placeholder="V, S" {...editor.field('components')} />
      <Field label="Duration" placeholder="1 minute" {...editor.field('duration')} />
      <Toggle label="Concentration" {...toggle('concentration')} />
      <Toggle label="Ritual" {...toggle('ritual')} />
      <Field label="Classes" placeholder="Druid, Wizard" {...editor.field('classes')} />
      <Field label="Description" multiline {...editor.field('description')} />
      <Field label="At higher levels" multiline {...editor.field('higherLevel')} />
    </EditorScreen>
  );
}

export const SpellEditorScreen = ({ route: { params } }) => (
  <WholeRecord collection="spells" params={params}>
    <SpellEditor params={params} />
  </WholeRecord>
);
