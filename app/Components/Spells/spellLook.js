import { describeSpell } from '../../rules/spells/spellCard';

/** How a spell's row looks in any list. See EntryRow. */
export const spellRowLook = (row) => ({ icon: 'auto-fix', detail: describeSpell(row) });
