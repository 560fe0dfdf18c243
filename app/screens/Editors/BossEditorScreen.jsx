import { useState } from 'react';
import { MonsterPicker } from '../../Components/Bestiary/MonsterPicker';
import { StatBlock } from '../../Components/Bestiary/StatBlock';
import { BossFields } from '../../Components/Bosses/BossFields';
import {
  Button,
  Confirm,
  EditorScreen,
  Field,
  Inline,
  Later,
  Notice,
  SectionHeader,
} from '../../Components/Kit';
import { WholeRecord } from '../../Components/Records/WholeRecord';
import { EditionChoice } from '../../Components/Settings/EditionChoice';
import { RunButton } from '../../Components/Records/RunButton';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
import { UsedBy } from '../../Components/Records/UsedBy';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { useEdition } from '../../hooks/useRecords';
import { bossBlock } from '../../rules/boss';
import { bossForm, valuesFromMonster } from '../../services/kinds/boss';

function BossEditor({ params = {} }) {
  const { campaignId } = params;
  const editor = useEditor(bossForm, params);
  const inherited = useEdition(campaignId);
  const edition = useEdition(campaignId, editor.values.editionOverride);
  const { open, run } = useFeedback();
  const [showCard, setShowCard] = useState(false);
  const [lastCopied, setLastCopied] = useState(null);

  async function fillFrom(id) {
    const begun = editor.record || editor.restored || editor.touched;
    const text = 'The monster’s figures and text will take the place of what is on this card.';
    if (begun && !(await open(Confirm, { title: 'Replace this card?', text, confirm: 'Replace' }))) return;
    const values = await run(valuesFromMonster, id);
    if (!values) return;
    editor.set(({ name, basedOn, editionOverride }) => ({
      ...values,
      name: name.trim() && name !== basedOn?.name && name !== lastCopied ? name : values.name,
      editionOverride,
    }));
    setLastCopied(values.name);
  }

  async function pickMonster() {
    const row = await open(MonsterPicker, { edition, title: 'Start from a monster' });
    if (row) fillFrom(row.id);
  }

  const boss = showCard && bossForm.validate(editor.values).value;
  const card = boss ? (
    <StatBlock block={bossBlock({ ...boss, estimatedCr: '' }, edition)} />
  ) : (
    <Notice text={`The card shows once the form is complete. ${Object.values(editor.errors)[0]}.`} />
  );
  const form = (
    <>
      <Field label="Boss name" autoCapitalize="words" {...editor.field('name')} />
      <Button icon="import" title="Start from a monster" once onPress={pickMonster} />
      <BossFields editor={editor} />
      <Later>
        <SectionHeader title="Edition" />
        <EditionChoice
          inherit={`Usual (${inherited})`}
          value={editor.values.editionOverride}
          onChange={(editionOverride) => editor.set({ editionOverride })}
        />
        <UsedBy type="boss" id={editor.id} />
      </Later>
    </>
  );

  return (
    <EditorScreen
      key={showCard}
      editor={editor}
      noun="boss"
      title={params.id ? `Boss · ${edition}` : 'New boss'}
      actions={<RecordMenuButton type="boss" id={editor.id} campaignId={campaignId} />}
      footer={
        <Inline>
          <Button
            large
            grow
            title={showCard ? 'Edit' : 'Stat block'}
            onPress={() => setShowCard(!showCard)}
          />
          <RunButton editor={editor} type="boss" campaignId={campaignId} />
        </Inline>
      }
    >
      {showCard ? card : form}
    </EditorScreen>
  );
}

export const BossEditorScreen = ({ route: { params } }) => (
  <WholeRecord collection="bosses" params={params}>
    <BossEditor params={params} />
  </WholeRecord>
);
