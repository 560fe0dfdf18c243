import { useBrowse } from '../../hooks/library/useBrowse';
import { dotted } from '../../rules/text';
import { Browser } from '../Browse/Browser';
import { monsterRowLook } from './monsterLook';

/**
 * The whole bestiary in `edition`, with search, sort and filters. It fills its parent, a Screen or a tall Sheet.
 * A row that is `custom` is a boss card. `renderAction(row)` goes at the end of each row, and `idleHeader` above
 * them until something is typed. With `once={false}`, a double tap picks twice.
 */
export function MonsterBrowser({ edition, query, onPick, renderAction, idleHeader, autoFocus, once = true }) {
  const browse = useBrowse('monster', edition, query);
  const sortDetail = browse.sortFacet?.sortDetail;

  function describe(row) {
    const look = monsterRowLook(row);
    return {
      ...look,
      detail: dotted(sortDetail?.(row), look.detail),
      action: renderAction?.(row),
      once,
      onPress: () => onPick(row),
    };
  }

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
