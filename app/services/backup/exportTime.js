// The time of the last export is also kept in a file. A recovery starts from a snapshot, which may be older than it.
import { strFromU8, strToU8 } from 'fflate';
import { ms } from '../../rules/dates';
import { exportStatusOf } from './deviceValues';

const PLACE = 'status';
const NAME = 'lastExport';

async function keptExportTime(files) {
  const isThere = (await files.list(PLACE)).some(({ name }) => name === NAME);
  return isThere ? strFromU8(await files.read(PLACE, NAME)) : '';
}

export async function keepExportTime({ files, records, now }) {
  const time = exportStatusOf(records, now()).exportedAt ?? '';
  if (time !== (await keptExportTime(files))) await files.write(PLACE, NAME, strToU8(time));
}

/** The last export, for a recovery from `backup`. If that `isExport`, it counts too. */
export async function lastKnownExport({ files }, backup, isExport) {
  const times = [
    backup.data.settings.lastExportAt,
    isExport && backup.exportedAt,
    await keptExportTime(files),
  ];
  return times.filter((time) => time && ms(time) > 0).sort((a, b) => ms(b) - ms(a))[0] ?? null;
}
