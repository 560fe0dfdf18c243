import { useCallback } from 'react';
import { useApp } from '../../hooks/useApp';
import { useBrowse } from '../../hooks/useBrowse';
import { ITEM_FACETS } from '../../rules/browse/facets';
import { rarityText } from '../../rules/items';
import { dotted } from '../../rules/text';
import { sourceOf } from '../../services/browse';
import { itemEntries } from '../../services/items';
import { Browser } from '../Browse/Browser';
import { EntryRow } from '../Browse/EntryRow';

/** Bundled and custom items, with search and filters. `rowProps(row)` says what each row does. */
export function ItemBrowser({ edition, rowProps }) {
  const app = useApp();
  const browse = useBrowse(itemEntries, edition, ITEM_FACETS);
  const renderItem = useCallback(
    ({ item: { row } }) => (
      <EntryRow
        tone="wood"
        row={row}
        detail={dotted(rarityText(row), row.type, row.attunement && 'Attunement')}
        source={sourceOf(app, row).short}
        {...rowProps(row)}
      />
    ),
    [app, rowProps],
  );
  return <Browser browse={browse} noun="item" renderItem={renderItem} />;
}
