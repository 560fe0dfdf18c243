import { useState } from 'react';
import { foldVariants, unfold } from '../../rules/browse/variants';
import { rarityText } from '../../rules/items';
import { toggledIn } from '../../rules/lists';
import { counted, dotted } from '../../rules/text';
import { Icon, Row } from '../Kit';
import { EntryRow } from './EntryRow';

/** The lines that show the `found` entries of a library type, where an item's variants are one until it is opened. */
export const foldedLines = (type, found) => (type === 'item' ? foldVariants(found) : found);

/** Which families are open: `shown(lines)` adds their members, and `folding` goes to each ListLine. */
export function useFolding() {
  const [openIds, setOpenIds] = useState([]);
  const toggle = (id) => setOpenIds((ids) => toggledIn(ids, id));
  return { shown: (lines) => unfold(lines, openIds), folding: { openIds, toggle } };
}

function FamilyRow({ family: { id, title, members }, describe, folding }) {
  const { row } = members[0];
  const { icon, iconColor } = describe(row);
  const open = folding.openIds.includes(id);
  const variants = counted(members.length, 'variant');
  const sameRarity = members.every((member) => member.row.rarity === row.rarity);
  return (
    <Row
      icon={icon}
      iconColor={sameRarity ? iconColor : 'muted'}
      title={title}
      label={`${title}, ${variants}`}
      detail={dotted(sameRarity && rarityText(row), variants)}
      spoken={[title, sameRarity && rarityText(row), variants]}
      badge={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="link" />}
      aria-expanded={open}
      onPress={() => folding.toggle(id)}
    />
  );
}

/** One entry, or one family of them. `describe` is that of EntryRow. */
export const ListLine = ({ line, describe, folding }) =>
  line.members ? (
    <FamilyRow family={line} describe={describe} folding={folding} />
  ) : (
    <EntryRow row={line.row} describe={describe} />
  );
