import { LAST_CHANGE } from '../rules/kinds/deviceValue';
import { noteUnexported } from '../services/backup/deviceValues';
import { logAs } from '../services/errors';
import { tidyHistory } from '../services/history/tidying';
import { createSnapshotStore } from './snapshotStore';

const AFTER_OPENING_MS = 3000;
const AFTER_CHANGE_MS = 20_000;
const FIGHT_LULL_MS = 10 * 60_000;

/** Takes snapshots soon after the app opens, when it is idle and when it is left, but not during a fight. */
export function startAutomaticBackup(app) {
  const { records, files } = app;
  const lastChange = () => records.device(LAST_CHANGE);
  const timers = {};
  let seen = lastChange();

  async function maintain(options) {
    await app.singleton(createSnapshotStore).maintain(options);
    await tidyHistory(app).catch(logAs('thinning history'));
    await noteUnexported(app).catch(logAs('noting unexported changes'));
  }

  const isLive = ({ status, updatedAt }) =>
    status === 'active' && Math.abs(Date.parse(app.now()) - Date.parse(updatedAt)) < FIGHT_LULL_MS;

  function schedule(timer, delay) {
    clearTimeout(timers[timer]);
    timers[timer] = setTimeout(
      () => (records.all('encounters').some(isLive) ? schedule('idle', FIGHT_LULL_MS) : maintain()),
      delay,
    );
  }

  /** Changes do not put this one off, so the last visit's work is kept before today's mistakes. */
  const open = () => schedule('opening', AFTER_OPENING_MS);

  files.clearShared().catch(logAs('removing shared files'));
  // With no data at all, the campaign list needs to know at once whether there are snapshots to offer.
  if (!seen) app.singleton(createSnapshotStore).refresh();
  open();
  const unsubscribe = records.subscribe(() => {
    if (seen !== lastChange()) schedule('idle', AFTER_CHANGE_MS);
    seen = lastChange();
  });

  return {
    open,
    async leave() {
      await records.flush();
      await maintain({ leaving: true });
    },
    stop() {
      Object.values(timers).forEach((timer) => clearTimeout(timer));
      unsubscribe();
    },
  };
}
