import { Fragment } from 'react';
import { useSearch } from '../../hooks/useSearch';
import { Empty, SearchField, Sheet, Well, WellList } from '../Kit';

export const NO_MATCH = { icon: 'magnify', title: 'Nothing matches', text: 'Try fewer or shorter words.' };

const FEW = 6;
const titleOf = ({ title }) => title;
const detailOf = ({ detail }) => detail;

/**
 * A sheet of `rows` (`{ id, title, detail }`) with a search over them. `empty` is the props of an Empty.
 * With `compact`, a few rows stay under the thumb and have no search.
 */
export function SearchSheet({ rows, drawRow, empty, compact, ...sheet }) {
  const { found, search } = useSearch(rows, titleOf, detailOf);
  const nothing = <Empty {...(rows.length ? NO_MATCH : empty)} />;
  if (compact && rows.length <= FEW) {
    return (
      <Sheet {...sheet}>
        {rows.length ? (
          <Well>
            {rows.map((row) => (
              <Fragment key={row.id}>{drawRow(row)}</Fragment>
            ))}
          </Well>
        ) : (
          nothing
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      tall
      scroll={false}
      pinned={rows.length ? <SearchField label="Search" {...search} /> : null}
      {...sheet}
    >
      <WellList
        data={found}
        topKey={search.value}
        renderItem={({ item }) => drawRow(item)}
        ListEmptyComponent={nothing}
      />
    </Sheet>
  );
}
