import {
  Button,
  EditorScreen,
  Field,
  Inline,
  Later,
  LinkButton,
  NumberField,
  SectionHeader,
} from '../../Components/Kit';
import { CharacterFields, errorsOfRow } from '../../Components/Parties/CharacterFields';
import { useCharacterRows } from '../../Components/Parties/useCharacterRows';
import { useRests } from '../../Components/Parties/useRests';
import { RunButton } from '../../Components/Records/RunButton';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
import { UsedBy } from '../../Components/Records/UsedBy';
import { useEditor } from '../../hooks/useEditor';
import { useChildren } from '../../hooks/useRecords';
import { isWounded, needsRest } from '../../rules/party';
import { isBlankCharacter, partyForm } from '../../services/kinds/party';

/** The least distance from the top at which the character `at` this place can start. */
const topOf = (at) => 128 + at * 182;

export function PartyEditorScreen({ route: { params = {} } }) {
  const editor = useEditor(partyForm, params);
  const stored = useChildren('characters', editor.id);
  const rests = useRests(editor.id, params.campaignId);
  const { addedId, actions } = useCharacterRows(editor);
  const { characters } = editor.values;

  const footer = (
    <Inline>
      {stored.some(needsRest) ? <Button large once title="Long rest" onPress={rests.long} /> : null}
      <RunButton editor={editor} title="Start encounter" type="party" campaignId={params.campaignId} />
    </Inline>
  );
  const firstFree =
    characters.length && isBlankCharacter(characters.at(-1)) ? characters.length - 1 : characters.length;

  return (
    <EditorScreen
      editor={editor}
      noun="party"
      title={params.id ? 'Party' : 'New party'}
      actions={<RecordMenuButton type="party" id={editor.id} campaignId={params.campaignId} />}
      footer={footer}
    >
      <Field
        label="Party name"
        autoFocus={!params.id}
        autoCapitalize="words"
        onNext={() => actions.goTo(0)}
        {...editor.field('name')}
      />
      <SectionHeader title="Characters">
        {stored.some(isWounded) ? <LinkButton title="Short rest" once onPress={rests.short} /> : null}
      </SectionHeader>
      {characters.map((row, at) => (
        <Later key={row.id} top={topOf(at)} now={row.id === addedId}>
          <CharacterFields
            row={row}
            at={at}
            stored={stored.find(({ id }) => id === row.id)}
            errors={errorsOfRow(editor, at)}
            autoFocus={row.id === addedId}
            campaignId={params.campaignId}
            handlersOf={editor.handlersOf}
            actions={actions}
          />
        </Later>
      ))}
      <Later top={topOf(characters.length)}>
        <Button icon="plus" title="Add character" onPress={() => actions.goTo(firstFree)} />
        <NumberField label="Gold" placeholder="0" {...editor.field('gold')} />
        <UsedBy type="party" id={editor.id} />
      </Later>
    </EditorScreen>
  );
}
