import { describeSpell } from '../../../rules/spells/spellCard';
import { dotted } from '../../../rules/text';
import { Row } from '../../Kit';
import { SearchSheet } from '../../Records/SearchSheet';

/** Chooses one of `spells` for a character, and resolves to its id. */
export function CastSheet({ name, spells, close }) {
  const rows = spells.map((spell) => ({
    id: spell.id,
    title: spell.name,
    detail: dotted(spell.recent && 'Recent', describeSpell(spell)),
    icon: spell.recent ? 'history' : undefined,
  }));
  return (
    <SearchSheet
      title={`${name} casts`}
      rows={rows}
      drawRow={({ id, ...row }) => <Row {...row} once onPress={() => close(id)} />}
      close={close}
    />
  );
}
