import { useState } from 'react';
import { pairId } from '../../rules/edition';
import { counted } from '../../rules/text';
import { Button, Sheet } from '../Kit';
import { ItemBrowser } from './ItemBrowser';

/** Resolves to the ids of the newly chosen items. One that is in both editions has the same id in either. */
export function ItemPicker({ edition, linkedIds, close }) {
  const [ids, setIds] = useState([]);

  const rowProps = (row) => {
    const id = pairId(row);
    const linked = [row.id, row.counterpartId].some((each) => linkedIds.includes(each));
    const checked = linked || ids.includes(id);
    return {
      checked,
      onPress: () => setIds(checked ? ids.filter((each) => each !== id) : [...ids, id]),
      ...(linked && { disabled: true, detail: 'Already linked' }),
    };
  };

  const link = (
    <Button
      large
      once
      tone="primary"
      title={ids.length ? `Link ${counted(ids.length, 'item')}` : 'Choose items to link'}
      disabled={ids.length === 0}
      onPress={() => close(ids)}
    />
  );
  return (
    <Sheet tall scroll={false} title="Link items" close={close} footer={link}>
      <ItemBrowser edition={edition} rowProps={rowProps} />
    </Sheet>
  );
}
