import { useBrowse } from '../../hooks/library/useBrowse';
import { Browser } from '../Browse/Browser';
import { itemRowLook } from './itemLook';

/** Bundled and custom items, with search and filters. `rowProps(row)` says what each row does. */
export function ItemBrowser({ edition, query, rowProps }) {
  const browse = useBrowse('item', edition, query);
  const describe = (row) => ({
    ...itemRowLook(row),
    ...rowProps(row),
  });
  return <Browser browse={browse} noun="item" describe={describe} />;
}
