import { memo, useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { capitalised } from '../../rules/text';
import { isBlankEntry } from '../../services/kinds/boss';
import { Field, Frame, IconButton, Inline, LinkButton, SectionHeader } from '../Kit';

const Entry = memo(function Entry(props) {
  const { entry, at, section, noun, example, nameError, textError, autoFocus, handlersOf, onRemove } = props;
  const field = (key) => ({
    name: `${capitalised(noun)} ${at + 1} ${key}`,
    value: entry[key],
    ...handlersOf(`${section}.${at}.${key}`),
  });
  return (
    <Frame tone="dim" padded>
      <Inline top>
        <Field grow placeholder="Name" autoFocus={autoFocus} error={nameError} {...field('name')} />
        <IconButton
          once
          icon="delete-outline"
          color="muted"
          label={`Delete ${noun} ${at + 1}`}
          onPress={() => onRemove(at)}
        />
      </Inline>
      <Field multiline placeholder={example ?? 'What it does'} error={textError} {...field('text')} />
    </Frame>
  );
});

/** One of a boss's lists, such as its actions: a name and a text each. The functions are `useEditor`'s. */
export const EntryFields = memo(function EntryFields({ entries, errors, editList, removeRow, ...list }) {
  const { section, noun } = list;
  const { offerRestore } = useFeedback();
  const [addedAt, setAddedAt] = useState(null);

  function add() {
    setAddedAt(entries.length);
    editList(section, (rows) => [...rows, { name: '', text: '' }]);
  }

  const remove = (at) => {
    setAddedAt(null);
    const { row, restore } = removeRow(section, at);
    if (!isBlankEntry(row)) offerRestore('Deleted', row.name || `the ${noun}`, restore);
  };

  return (
    <>
      <SectionHeader title={`${capitalised(noun)}s`} count={entries.length || null}>
        <LinkButton once title="Add" label={`Add ${noun}`} onPress={add} />
      </SectionHeader>
      {entries.map((entry, at) => (
        <Entry
          key={at}
          {...list}
          entry={entry}
          at={at}
          nameError={errors?.[`${section}.${at}.name`]}
          textError={errors?.[`${section}.${at}.text`]}
          autoFocus={at === addedAt}
          onRemove={remove}
        />
      ))}
    </>
  );
});
