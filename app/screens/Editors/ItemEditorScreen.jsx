import { View } from 'react-native';
import { Chip, Chips, EditorScreen, Field, Toggle, Txt } from '../../Components/Kit';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
import { UsedBy } from '../../Components/Records/UsedBy';
import { WholeRecord } from '../../Components/Records/WholeRecord';
import { useEditor } from '../../hooks/useEditor';
import { ITEM_TYPES, RARITIES } from '../../rules/items';
import { capitalised } from '../../rules/text';
import { customItemForm } from '../../services/kinds/customItem';

const DESCRIPTION_HINT =
  'Markdown works: **bold**, lists and tables. A paragraph that starts with “Curse.” or “Trap.” is left off the shared card, with what follows it.';

/** A value from a backup that is not among the options is offered too, so that it shows. */
function OneOf({ label, options, value, onChangeText }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Txt kind="small" color="muted" aria-hidden>
        {label}
      </Txt>
      <Chips>
        {[...new Set([...options, value])].map((option) => (
          <Chip
            key={option}
            role="radio"
            text={capitalised(option)}
            selected={option === value}
            onPress={() => onChangeText(option)}
          />
        ))}
      </Chips>
    </View>
  );
}

function ItemEditor({ params = {} }) {
  const editor = useEditor(customItemForm, params);
  const { attunement } = editor.values;
  return (
    <EditorScreen
      editor={editor}
      noun="item"
      title={params.id ? 'Custom item' : 'New item'}
      actions={<RecordMenuButton type="item" id={editor.id} campaignId={params.campaignId} />}
    >
      <Field label="Item name" autoFocus={!params.id} autoCapitalize="words" {...editor.field('name')} />
      <OneOf label="Type" options={ITEM_TYPES} {...editor.field('type')} />
      <OneOf label="Rarity" options={RARITIES} {...editor.field('rarity')} />
      <Toggle
        label="Requires attunement"
        value={attunement}
        onChange={(value) => editor.setField('attunement', value)}
      />
      {attunement || editor.errors.attunementNote ? (
        <Field
          label="Attunement note"
          placeholder="by a wizard"
          autoCapitalize="none"
          {...editor.field('attunementNote')}
        />
      ) : null}
      <Field label="Description" hint={DESCRIPTION_HINT} multiline {...editor.field('description')} />
      <UsedBy type="item" id={editor.id} />
    </EditorScreen>
  );
}

export const ItemEditorScreen = ({ route: { params } }) => (
  <WholeRecord collection="customItems" params={params}>
    <ItemEditor params={params} />
  </WholeRecord>
);
