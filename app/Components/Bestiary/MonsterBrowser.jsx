import { useCallback, useMemo } from 'react';
import { useApp } from '../../hooks/useApp';
import { useBrowse } from '../../hooks/useBrowse';
import { monsterFacets } from '../../rules/browse/facets';
import { dotted } from '../../rules/text';
import { Browser } from '../Browse/Browser';
import { Medallion } from '../Kit';

const isBundled = (row) => !row.custom;

/**
 * The whole bestiary in `edition`, with search, sort and filters. It fills its parent, a Screen or a tall Sheet.
 * `renderAction(row)` goes at the end of each row, and `idleHeader` above them until something is typed.
 * With `once={false}`, a double tap picks twice.
 */
export function MonsterBrowser({ edition, onPick, renderAction, idleHeader, autoFocus, once = true }) {
  const app = useApp();
  const facets = useMemo(() => monsterFacets(app.library.sources), [app]);
  const browse = useBrowse('monster', edition, facets, isBundled);
  const sortDetail = browse.sortFacet?.sortDetail;

  const describe = useCallback(
    (row) => ({
      lead: <Medallion text={row.cr} tone="foe" />,
      leadSays: `CR ${row.cr}`,
      detail: dotted(sortDetail?.(row), `${row.size} ${row.type}`),
      action: renderAction?.(row),
      once,
      onPress: () => onPick(row),
    }),
    [sortDetail, onPick, renderAction, once],
  );

  return (
    <Browser
      browse={browse}
      noun="monster"
      describe={describe}
      idleHeader={idleHeader}
      autoFocus={autoFocus}
    />
  );
}
