import { useSingleton } from '../../hooks/useApp';
import { whyFailed } from '../../rules/backup/failures';
import { reportError } from '../../services/errors';
import { createOverlayStore } from '../../store/overlayStore';
import { createProgressStore } from '../../store/progressStore';
import { createSnapshotStore } from '../../store/snapshotStore';
import { Confirm } from '../Kit';

/** Resolves to `{ snapshot }`, to `{}` if the user goes on without one, or to undefined if they stop. */
export async function takeSafetySnapshot(app, reason) {
  const take = () => app.singleton(createSnapshotStore).take(reason);
  try {
    return { snapshot: await app.singleton(createProgressStore).during('Taking a snapshot first', take) };
  } catch (error) {
    reportError(error, 'taking a snapshot');
    const goOn = await app.singleton(createOverlayStore).open(Confirm, {
      title: 'The safety snapshot failed',
      text: `${whyFailed(error)} Nothing has been changed yet. If you go on, there will be no snapshot to go back to.`,
      confirm: 'Go on without it',
      danger: true,
    });
    return goOn ? {} : undefined;
  }
}

const createProtect = (app) => async (reason) => Boolean(await takeSafetySnapshot(app, reason));

/** `protect(reason)` takes a snapshot before a destructive step, and resolves to whether that step may run. */
export const useSafetySnapshot = () => useSingleton(createProtect);
