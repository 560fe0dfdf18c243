import { Companions } from '../../Components/Characters/Companions';
import { EditorScreen, Field, Inline, NumberField, Row } from '../../Components/Kit';
import { CharacterSheet } from '../../Components/Parties/CharacterSheet';
import { HistoryButton } from '../../Components/Records/HistoryButton';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordStore } from '../../hooks/useRecords';
import { describeHealth } from '../../rules/party';
import { xpOf } from '../../rules/wrapUp/levels';
import { characterForm } from '../../services/kinds/character';
import { editionOfParty } from '../../services/parties';

/** A stored character's health, passive Perception, spell DC, XP, notes, companions and forms. */
export function CharacterEditorScreen({ route: { params } }) {
  const editor = useEditor(characterForm, params);
  const { open } = useFeedback();
  const character = editor.record;
  const edition = useRecordStore((_, app) => editionOfParty(app, character?.partyId, params.campaignId));
  if (!character) return <EditorScreen editor={editor} noun="character" title="Character" />;

  return (
    <EditorScreen
      editor={editor}
      noun="character"
      title={character.name}
      actions={<HistoryButton collection="parties" id={character.partyId} />}
    >
      <Row
        icon="heart-pulse"
        title="Health and defences"
        detail={describeHealth(character)}
        chevron
        once
        onPress={() => open(CharacterSheet, { character, campaignId: params.campaignId })}
      />
      <Inline top>
        <NumberField grow={1.5} label="Passive Perception" {...editor.field('perception')} />
        <NumberField grow label="Spell DC" {...editor.field('spellDc')} />
      </Inline>
      <NumberField
        label="XP"
        placeholder={String(xpOf({ ...character, xp: null }))}
        {...editor.field('xp')}
      />
      <Field
        label="Notes"
        hint="For you alone. They are never shared."
        multiline
        {...editor.field('notes')}
      />
      <Companions editor={editor} edition={edition} />
    </EditorScreen>
  );
}
