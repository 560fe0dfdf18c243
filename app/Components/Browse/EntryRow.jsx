import { memo } from 'react';
import { dotted } from '../../rules/text';
import { Badge, Row } from '../Kit';

/** "ToB 2" stays on one line. */
const withItsNumber = (book) => book.replace(/ (?=\d)/, '\u00a0');

/** The badge of a bundled entry that exists in one edition only. */
export const soleEdition = (row) => (row.edition && !row.counterpartId && !row.custom ? row.edition : '');

/**
 * A catalogue row of a ResultList, from the book called `source`. `describe(row)` gives its `detail`, an `action` beside the words, `leadSays` for what its lead shows,
 * and any other props of a Row.
 */
export const EntryRow = memo(function EntryRow({ row, source, describe }) {
  const { detail, leadSays, action, ...rest } = describe(row);
  const only = soleEdition(row);
  return (
    <>
      <Row
        title={row.name}
        titleLines={4}
        detail={dotted(detail, withItsNumber(source))}
        badge={only ? <Badge text={only} color="muted" /> : null}
        label={`${row.name}, ${source}`}
        spoken={[leadSays, row.name, detail, source, only]}
        {...rest}
      />
      {action}
    </>
  );
});
