import { EntryScreen, OwnEntryActions } from '../../Components/Browse/EntryScreen';
import { Frame, Txt } from '../../Components/Kit';
import { SpellText } from '../../Components/Spells/SpellText';
import { useEntry } from '../../hooks/library/useEntry';
import { describeSpell } from '../../rules/spells/spellCard';

const MISSING = { title: 'This spell isn’t here', text: 'It was deleted, or its book was removed.' };

export function SpellDetailScreen({ route: { params } }) {
  const entry = useEntry('spell', params);
  const { row, whole } = entry;
  const actions = row?.custom ? <OwnEntryActions type="spell" id={row.id} /> : null;
  return (
    <EntryScreen entry={entry} title="Spell" missing={MISSING} actions={actions}>
      {whole ? (
        <Frame padded>
          <Txt kind="heading" role="heading">
            {whole.name}
          </Txt>
          <Txt kind="small" color="muted">
            {describeSpell(whole)}
          </Txt>
          <SpellText spell={whole} />
        </Frame>
      ) : null}
    </EntryScreen>
  );
}
