import { dayOf, HOUR, ms } from '../dates';

/** Why a snapshot was taken. All but the first three guard a step that can destroy data. */
const REASONS = {
  daily: 'Daily',
  leaving: 'On leaving the app',
  manual: 'Taken by you',
  import: 'Before an import',
  restore: 'Before a restore',
  undo: 'Before an undo',
  'delete all': 'Before deleting all data',
  'campaign delete': 'Before deleting a campaign',
  migration: 'Before an app update',
};

export const describeReason = (reason) => REASONS[reason] ?? `Before ${reason}`;

export const isSafety = ({ reason }) => !['daily', 'leaving', 'manual'].includes(reason);

export const holdsRecords = ({ counts }) => counts.some(Boolean);

/**
 * The name says all that a list needs, so there is no index to damage. `changedAt` is the data's last change.
 * `number` counts up from one snapshot to the next, which the clock may not. The first release wrote none.
 */
export const snapshotName = ({ takenAt, reason, changedAt, counts, number }) =>
  `${ms(takenAt)}_${reason.replaceAll(' ', '-')}_${ms(changedAt)}_${counts.join('-')}_${number}.json.gz`;

/** Undefined for any other file, such as one that a crash left half written. */
export function readSnapshotName(name) {
  const [, time, reason, changed, counts, number = 0] =
    /^(\d{1,15})_([a-z-]+)_(\d+)_([\d-]+)(?:_(\d+))?\.json\.gz$/.exec(name) ?? [];
  return (
    time && {
      name,
      number: Number(number),
      time: Number(time),
      takenAt: new Date(Number(time)).toISOString(),
      reason: reason.replaceAll('-', ' '),
      changed: Number(changed),
      counts: counts.split('-').map(Number),
    }
  );
}

/** The reason for an automatic snapshot now, if one is due. */
export function dueReason(snapshots, { now, changedAt, leaving }) {
  if (!changedAt) return undefined;
  const isCurrent = (snapshot) => snapshot.changed === ms(changedAt);
  const dailies = snapshots.filter(({ reason }) => reason === 'daily');
  if (!dailies.some((daily) => isCurrent(daily) || dayOf(daily.takenAt) === dayOf(now))) return 'daily';
  const isRecent = ({ reason, time }) => reason === 'leaving' && Math.abs(ms(now) - time) < HOUR;
  return leaving && !snapshots.some((one) => isCurrent(one) || isRecent(one)) ? 'leaving' : undefined;
}
