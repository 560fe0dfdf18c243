import { kindLine } from '../../rules/statblock/layout';
import { Medallion } from '../Kit';

/** How a monster's row looks in any list. See EntryRow. */
export const monsterRowLook = ({ cr, size, type }) => ({
  lead: <Medallion text={cr || '?'} tone="foe" />,
  leadSays: cr ? `CR ${cr}` : 'No CR',
  detail: kindLine({ size, type }),
});
