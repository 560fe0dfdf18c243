import { LINKED } from '../../rules/records/collections';
import { List, Row, SearchField, Sheet } from '../Kit';
import { NoRecords } from './NoRecords';
import { SHARED_TYPES } from './sharedTypes';
import { useNameSearch } from './useNameSearch';

/** A searchable sheet of one type's records. Resolves to the one tapped, unless `onPick` takes it instead. */
export function RecordPicker({ type, describe, close, onPick = close, ...sheet }) {
  const { plural } = SHARED_TYPES[type];
  const { all, found, search } = useNameSearch(LINKED[type]);
  return (
    <Sheet
      tall
      scroll={false}
      close={close}
      pinned={all.length ? <SearchField label={`Search ${plural}`} {...search} /> : null}
      {...sheet}
    >
      <List
        data={found}
        ListEmptyComponent={<NoRecords type={type} hidden={all.length > 0} />}
        renderItem={({ item }) => (
          <Row
            tone={type === 'party' ? 'ally' : 'foe'}
            title={item.name}
            detail={describe(item)}
            once
            onPress={() => onPick(item)}
          />
        )}
      />
    </Sheet>
  );
}
