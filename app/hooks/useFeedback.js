import { reportError } from '../services/errors';
import { takeBack } from '../services/undo';
import { createOverlayStore } from '../store/overlayStore';
import { createProgressStore } from '../store/progressStore';
import { createToastStore } from '../store/toastStore';
import { useSingleton } from './useApp';

/** A second removal this soon is likely a tap too many, on the row that moved under the finger. */
const SLIP_MS = 2000;

export function createFeedback(app) {
  const toasts = app.singleton(createToastStore);
  const running = new Set();
  const toast = (text, action) => toasts.set({ text, action });
  const showFailure = (error, doing) => toasts.set({ text: reportError(error, doing), tone: 'danger' });

  /** Runs `service(app, ...args)`. A failure is shown and resolves to undefined; a repeat while it runs is ignored. */
  async function run(service, ...args) {
    const call = { service, args };
    const same = (other) => other.service === service && other.args.every((arg, at) => arg === args[at]);
    if ([...running].some(same)) return undefined;
    running.add(call);
    try {
      return (await service(app, ...args)) ?? true;
    } catch (error) {
      showFailure(error, service.name || 'an action');
      return undefined;
    } finally {
      running.delete(call);
    }
  }

  /** Takes back what is unchanged since. Resolves to whether that was all of it. */
  async function undoChanges(changes) {
    const whole = await run(takeBack, changes);
    if (whole === false) toast('Couldn’t undo the part that has changed since. It was left as it is.');
    return whole;
  }

  /** Shows `text` with an Undo button that does so. */
  const offerUndo = (text, changes) => toast(text, { label: 'Undo', run: () => undoChanges(changes) });

  /**
   * Says that a row was removed, such as "Deleted Aria", with an Undo button that runs `restore`.
   * Rows removed in quick succession share one message, and its Undo brings them all back.
   */
  function offerRestore(verb, name, restore) {
    const time = performance.now();
    const last = toasts.get()?.action?.removed;
    const rows = [...(last && time - last.time < SLIP_MS ? last.rows : []), { name, restore }];
    async function undo() {
      for (const row of rows.toReversed()) await row.restore();
    }
    const names = rows.map((row) => row.name).join(' and ');
    toast(`${verb} ${names}`, { label: 'Undo', run: undo, removed: { rows, time } });
  }

  /** Runs a service that resolves to its undo changes, then shows `text` with an Undo button. */
  async function runUndoable(text, service, ...args) {
    const undo = await run(service, ...args);
    if (undo) offerUndo(text, undo);
    return Boolean(undo);
  }

  /** The same for a deletion. The app is covered meanwhile, so nothing opens on a record that is about to go. */
  const runDelete = (name, ...call) =>
    app.singleton(createProgressStore).during('Deleting', () => runUndoable(`Deleted ${name}`, ...call));

  return {
    run,
    runUndoable,
    runDelete,
    offerUndo,
    undoChanges,
    offerRestore,
    toast,
    showFailure,
    open: app.singleton(createOverlayStore).open,
  };
}

/** How a screen acts and answers: each of these functions keeps its identity. */
export const useFeedback = () => useSingleton(createFeedback);
