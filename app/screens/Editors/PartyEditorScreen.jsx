import { useRef, useState } from 'react';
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
import { CharacterFields } from '../../Components/Parties/CharacterFields';
import { CharacterSheet } from '../../Components/Parties/CharacterSheet';
import { useRests } from '../../Components/Parties/useRests';
import { RunButton } from '../../Components/Records/RunButton';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
import { UsedBy } from '../../Components/Records/UsedBy';
import { useApp } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { useChildren } from '../../hooks/useRecords';
import { isWounded, needsRest } from '../../rules/party';
import { blankCharacter, isBlankCharacter, partyForm } from '../../services/kinds/party';
import { restoreCharacter } from '../../services/parties';

/** The least distance from the top at which the character `at` this place can start. */
const topOf = (at) => 128 + at * 182;

export function PartyEditorScreen({ navigation, route: { params = {} } }) {
  const app = useApp();
  const editor = useEditor(partyForm, params);
  const stored = useChildren('characters', editor.id);
  const { open, run, offerRestore } = useFeedback();
  const rests = useRests(editor.id, params.campaignId);
  const rows = useRef([]);
  const [addedId, setAddedId] = useState(null);
  const { characters } = editor.values;
  const storedAs = (id) => stored.find((character) => character.id === id);

  function goToRow(at) {
    if (at < characters.length) return rows.current[at].focus();
    const row = { ...blankCharacter(app.newId()), level: characters.at(-1)?.level ?? '' };
    setAddedId(row.id);
    return editor.set({ characters: [...characters, row] });
  }

  function removeRow(row, at) {
    const record = storedAs(row.id);
    editor.set(({ removed }) => ({
      characters: characters.filter((each) => each !== row),
      removed: [...removed, row.id],
    }));
    if (isBlankCharacter(row)) return;
    const restore = async () => {
      await editor.flush();
      if (record) await restoreCharacter(app, record);
      editor.set((values) => {
        // A form that has been read afresh since has the stored row already.
        const others = values.characters.filter(({ id }) => id !== row.id);
        return {
          characters: [...others.slice(0, at), row, ...others.slice(at)],
          removed: values.removed.filter((id) => id !== row.id),
        };
      });
    };
    offerRestore('Deleted', row.name || 'the character', () => run(restore));
  }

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
        onNext={() => goToRow(0)}
        {...editor.field('name')}
      />
      <SectionHeader title="Characters">
        {stored.some(isWounded) ? <LinkButton title="Short rest" once onPress={rests.short} /> : null}
      </SectionHeader>
      {characters.map((row, at) => (
        <Later key={row.id} top={topOf(at)} now={row.id === addedId}>
          <CharacterFields
            ref={(fields) => void (rows.current[at] = fields)}
            editor={editor}
            at={at}
            stored={storedAs(row.id)}
            autoFocus={row.id === addedId}
            onNext={() => goToRow(at + 1)}
            onRemove={() => removeRow(row, at)}
            onSetHp={() =>
              open(CharacterSheet, { character: storedAs(row.id), campaignId: params.campaignId })
            }
            onOpen={() =>
              navigation.navigate('CharacterEditor', { id: row.id, campaignId: params.campaignId })
            }
          />
        </Later>
      ))}
      <Later top={topOf(characters.length)}>
        <Button icon="plus" title="Add character" onPress={() => goToRow(firstFree)} />
        <NumberField label="Gold" placeholder="0" {...editor.field('gold')} />
        <UsedBy type="party" id={editor.id} />
      </Later>
    </EditorScreen>
  );
}
