import { useEntry } from '../../hooks/library/useEntry';
import { describeSpell } from '../../rules/spells/spellCard';
import { dotted } from '../../rules/text';
import { Sheet, Txt } from '../Kit';
import { SpellText } from './SpellText';

/** A spell's card over whatever named it. It shows the spell in `edition`, or else as `campaignId` has it. */
export function SpellSheet({ id, edition, campaignId, close }) {
  const { row, whole, loading } = useEntry('spell', { id, edition, campaignId });
  return (
    <Sheet
      title={row?.name ?? 'Spell'}
      subtitle={row && dotted(describeSpell(row), row.edition)}
      close={close}
    >
      {whole ? <SpellText spell={whole} /> : null}
      {whole || loading ? null : <Txt color="muted">This spell is no longer in the Library.</Txt>}
    </Sheet>
  );
}
