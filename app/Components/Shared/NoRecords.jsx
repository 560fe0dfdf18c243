import { Empty } from '../Kit';
import { SHARED_TYPES } from './sharedTypes';

/** An empty list of shared records: there are none, or a search has `hidden` them all. */
export function NoRecords({ type, hidden }) {
  const { plural, icon, about } = SHARED_TYPES[type];
  if (hidden) return <Empty icon="magnify" title={`No ${plural} match`} text="Try fewer letters." />;
  return <Empty icon={icon} title={`No ${plural} yet`} text={about} />;
}
