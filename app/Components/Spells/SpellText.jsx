import { spellBody, spellFacts } from '../../rules/spells/spellCard';
import { Facts, Stack } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';

/** A whole spell, below its name and level. */
export const SpellText = ({ spell }) => (
  <Stack testID="spell-card">
    <Facts lines={spellFacts(spell)} />
    <Markdown>{spellBody(spell)}</Markdown>
  </Stack>
);
