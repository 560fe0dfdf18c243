import { LAST_CHANGE } from '../rules/records/collections';
import { noteUnexported } from '../services/backup/marks';
import { createSnapshotStore } from './snapshotStore';

const AFTER_LAUNCH_MS = 3000;
const AFTER_CHANGE_MS = 20_000;
const FIGHT_LULL_MS = 10 * 60_000;

/** Takes snapshots when the app is idle or left. Returns `{ leave, stop }`. */
export function startAutomaticBackup(app) {
  const { records, files } = app;
  const lastChange = () => records.device(LAST_CHANGE);
  let seen = lastChange();
  let timer;

  async function maintain(options) {
    await app.shared(createSnapshotStore).maintain(options);
    await noteUnexported(app).catch(() => {});
  }

  const isLive = ({ status, updatedAt }) =>
    status === 'active' && Math.abs(Date.parse(app.now()) - Date.parse(updatedAt)) < FIGHT_LULL_MS;
  const inFight = () => records.all('encounters').some(isLive);

  function whenIdle(delay) {
    clearTimeout(timer);
    timer = setTimeout(() => (inFight() ? whenIdle(FIGHT_LULL_MS) : maintain()), delay);
  }

  files.clearShared().catch(() => {});
  // With no data at all, the campaign list needs to know at once whether there are snapshots to offer.
  if (!seen) app.shared(createSnapshotStore).refresh();
  whenIdle(AFTER_LAUNCH_MS);
  const unsubscribe = records.subscribe(() => {
    if (seen !== lastChange()) whenIdle(AFTER_CHANGE_MS);
    seen = lastChange();
  });

  return {
    async leave() {
      await records.flush();
      await maintain({ leaving: true });
    },
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
