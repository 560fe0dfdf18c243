import { DAY, isFarAhead, ms } from '../dates';
import { equal } from '../equal';

const PATIENCE = 14 * DAY;

const choicesIn = ({ lastExportAt: _, updatedAt: __, ...choices }) => choices;

/**
 * When the last export was, and what has changed since. `exported` is the state that it held, so no clock is trusted.
 * Without that, as after a recovery, there is only the time in the settings.
 */
export function exportStatus({ exported, changedAt, settings, now }) {
  const exportedAt = exported?.exportedAt ?? settings.lastExportAt;
  const isLater = ms(changedAt) > ms(exportedAt) || isFarAhead(ms(exportedAt), now);
  return {
    exportedAt,
    dataChanged: exported ? changedAt !== exported.changedAt : isLater,
    settingsChanged: Boolean(exported) && !equal(choicesIn(settings), choicesIn(exported.settings)),
  };
}

/** When the changes that have no export began, or null if the reminder was dismissed since. `noted` is an earlier answer. */
export function firstUnexported({ changedAt, noted, dismissed, now }) {
  if (!changedAt || changedAt === dismissed) return null;
  const since = noted ?? changedAt;
  return isFarAhead(ms(since), now) ? now : since;
}

export const reminderDue = (since, now) => Boolean(since) && ms(now) - ms(since) >= PATIENCE;
