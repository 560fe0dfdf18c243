import { useState } from 'react';
import { rarityText } from '../../rules/items';
import { toggledIn } from '../../rules/lists';
import { counted, dotted } from '../../rules/text';
import { Icon, Row } from '../Kit';
import { EntryRow } from './EntryRow';

/** The `openIds` of the families that show their members, and a `toggle` for one. */
export function useFolding() {
  const [openIds, setOpenIds] = useState([]);
  return { openIds, toggle: (id) => setOpenIds((ids) => toggledIn(ids, id)) };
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

/** One entry, or one family of them. `describe` is that of EntryRow, and `folding` is from `useFolding`. */
export const drawLine = (line, describe, folding) =>
  line.members ? (
    <FamilyRow family={line} describe={describe} folding={folding} />
  ) : (
    <EntryRow row={line.row} describe={describe} />
  );
