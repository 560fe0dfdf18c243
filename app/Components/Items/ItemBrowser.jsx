import { useBrowse } from '../../hooks/useBrowse';
import { rarityText } from '../../rules/items';
import { dotted } from '../../rules/text';
import { Browser } from '../Browse/Browser';
import { iconOf, inkOf } from './itemLook';

/** Bundled and custom items, with search and filters. `rowProps(row)` says what each row does. */
export function ItemBrowser({ edition, query, rowProps }) {
  const browse = useBrowse('item', edition, query);
  const describe = (row) => ({
    icon: iconOf(row),
    iconColor: inkOf(row),
    detail: dotted(rarityText(row), row.type, row.attunement && 'Attunement'),
    ...rowProps(row),
  });
  return <Browser browse={browse} noun="item" describe={describe} />;
}
