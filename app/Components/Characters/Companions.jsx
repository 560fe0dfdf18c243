import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { useFeedback } from '../../hooks/useFeedback';
import { companionFrom, companionsOf } from '../../services/parties/companions';
import { MonsterPicker } from '../Bestiary/MonsterPicker';
import { Button, Field, Frame, IconButton, Inline, SectionHeader, Segmented, Stack, Txt } from '../Kit';

const FORMS = [
  { value: 'wild shape', title: 'Wild Shape' },
  { value: 'polymorph', title: 'Polymorph' },
];

/** The companions and forms in a character's `editor`, with the ways to add one. */
export function Companions({ editor, edition }) {
  const app = useApp();
  const { open, offerRestore } = useFeedback();
  const stored = editor.values.companions;
  const companions = useDerived(() => companionsOf(app, stored, edition));

  async function add(kind, title) {
    const row = await open(MonsterPicker, { edition, title });
    if (row) editor.editList('companions', (rows) => [...rows, companionFrom(app, row, kind, edition)]);
  }

  return (
    <>
      <SectionHeader title="Companions and forms" />
      {companions.map(({ kind, name, usualName }, at) => (
        <Frame padded key={at}>
          <Inline>
            {kind === 'companion' ? (
              <Field
                grow
                label={usualName}
                name={`Name of the ${usualName}`}
                placeholder="Its name"
                autoCapitalize="words"
                {...editor.field(`companions.${at}.name`)}
              />
            ) : (
              <Stack grow>
                <Txt kind="name">{name}</Txt>
              </Stack>
            )}
            <IconButton
              icon="delete-outline"
              color="muted"
              label={`Remove ${name}`}
              once
              onPress={() => offerRestore('Removed', name, editor.removeRow('companions', at).restore)}
            />
          </Inline>
          {kind === 'companion' ? null : (
            <Segmented
              label={`How they become ${name}`}
              options={FORMS}
              value={kind}
              onChange={(to) => editor.setField(`companions.${at}.kind`, to)}
            />
          )}
        </Frame>
      ))}
      <Inline>
        <Button
          grow
          once
          icon="plus"
          title="Companion"
          label="Add a companion"
          onPress={() => add('companion', 'Choose a companion')}
        />
        <Button
          grow
          once
          icon="plus"
          title="Form"
          label="Add a form"
          onPress={() => add('wild shape', 'Choose a form')}
        />
      </Inline>
      <Txt kind="small" color="muted">
        In a fight, tap the character and then one of these.
      </Txt>
    </>
  );
}
