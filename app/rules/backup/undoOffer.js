import { ms } from '../dates';
import { DAY } from './snapshots';

const OFFERED_FOR = 7 * DAY;

/** Whether Settings still offers to undo the `last` import, restore or "Delete all data". */
export const isUndoOffered = (last, now) => Boolean(last) && Math.abs(ms(now) - ms(last.at)) <= OFFERED_FOR;
