import { useCallback } from 'react';
import { useBrowse } from '../../hooks/useBrowse';
import { ITEM_FACETS } from '../../rules/browse/facets';
import { rarityText } from '../../rules/items';
import { dotted } from '../../rules/text';
import { Browser } from '../Browse/Browser';
import { iconOf, inkOf } from './itemLook';

/** Bundled and custom items, with search and filters. `rowProps(row)` says what each row does. */
export function ItemBrowser({ edition, rowProps }) {
  const browse = useBrowse('item', edition, ITEM_FACETS);
  const describe = useCallback(
    (row) => ({
      icon: iconOf(row),
      iconColor: inkOf(row),
      detail: dotted(rarityText(row), row.type, row.attunement && 'Attunement'),
      ...rowProps(row),
    }),
    [rowProps],
  );
  return <Browser browse={browse} noun="item" describe={describe} />;
}
