import { useState } from 'react';
import { useRecordStore } from '../../hooks/useRecords';
import { sourceOfRow } from '../../rules/browse/facets';
import { rarityText } from '../../rules/items';
import { toggledIn } from '../../rules/lists';
import { counted, dotted } from '../../rules/text';
import { Icon, Row } from '../Kit';
import { EntryRow } from './EntryRow';

function FamilyRow({ family: { id, title, members }, describe, open, onToggle }) {
  const { row } = members[0];
  const { icon, iconColor } = describe(row);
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
      onPress={() => onToggle(id)}
    />
  );
}

/**
 * Gives `drawLine(line, describe)`, for one entry or one family of them, and the `openIds` of the families that
 * show their members. `describe` is that of EntryRow.
 */
export function useLines() {
  const sources = useRecordStore((_, { library }) => library.sources);
  const [openIds, setOpenIds] = useState([]);
  const toggle = (id) => setOpenIds((ids) => toggledIn(ids, id));
  const drawLine = (line, describe) =>
    line.members ? (
      <FamilyRow family={line} describe={describe} open={openIds.includes(line.id)} onToggle={toggle} />
    ) : (
      <EntryRow row={line.row} source={sourceOfRow(sources, line.row).short} describe={describe} />
    );
  return { openIds, drawLine };
}
