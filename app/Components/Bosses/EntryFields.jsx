import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { capitalised } from '../../rules/text';
import { isBlankEntry } from '../../services/bosses';
import { Field, Frame, IconButton, Inline, LinkButton, SectionHeader } from '../Kit';

/** One of a boss's lists, such as its actions: a name and a text each. */
export function EntryFields({ editor, section, noun, example }) {
  const { toast } = useFeedback();
  const [addedAt, setAddedAt] = useState(null);
  const entries = editor.values[section];
  const change = (edit) => editor.set((values) => ({ [section]: edit(values[section]) }));

  function add() {
    setAddedAt(entries.length);
    change((list) => [...list, { name: '', text: '' }]);
  }

  function remove(entry, at) {
    setAddedAt(null);
    change((list) => list.filter((_, place) => place !== at));
    const restore = () => change((list) => [...list.slice(0, at), entry, ...list.slice(at)]);
    if (!isBlankEntry(entry))
      toast(`Deleted ${entry.name || `the ${noun}`}`, { label: 'Undo', run: restore });
  }

  return (
    <>
      <SectionHeader title={`${capitalised(noun)}s`} count={entries.length || null}>
        <LinkButton once title="Add" label={`Add ${noun}`} onPress={add} />
      </SectionHeader>
      {entries.map((entry, at) => {
        const who = `${capitalised(noun)} ${at + 1}`;
        return (
          <Frame key={at} tone="dim" padded>
            <Inline top>
              <Field
                grow
                name={`${who} name`}
                placeholder="Name"
                autoFocus={at === addedAt}
                {...editor.field(`${section}.${at}.name`)}
              />
              <IconButton
                once
                icon="delete-outline"
                color="muted"
                label={`Delete ${noun} ${at + 1}`}
                onPress={() => remove(entry, at)}
              />
            </Inline>
            <Field
              multiline
              name={`${who} text`}
              placeholder={example ?? 'What it does'}
              {...editor.field(`${section}.${at}.text`)}
            />
          </Frame>
        );
      })}
    </>
  );
}
