import { useSingleton } from '../../hooks/useApp';
import { InvalidBackup, isDamagedDatabase, whyFailed } from '../../rules/backup/failures';
import { showDateTime } from '../../rules/dates';
import { prepareCampaignExport, prepareNotesExport } from '../../services/backup/campaignExport';
import { prepareExport, saveExport, saveToFolder, shareExport } from '../../services/backup/exporting';
import { UNDO } from '../../services/backup/deviceValues';
import { setCopyFolder } from '../../services/backup/folder';
import { openPicked, pickFile } from '../../services/backup/reading';
import { reportError } from '../../services/errors';
import { createDatabaseCorruptionStore } from '../../store/databaseCorruptionStore';
import { createImportStore } from '../../store/importStore';
import { createOverlayStore } from '../../store/overlayStore';
import { createProgressStore } from '../../store/progressStore';
import { createSnapshotStore } from '../../store/snapshotStore';
import { createToastStore } from '../../store/toastStore';
import { Confirm } from '../Kit';
import { Failure } from './Failure';
import { takeSafetySnapshot } from './useSafetySnapshot';

const CAMPAIGN_EXPORTS = { backup: prepareCampaignExport, notes: prepareNotesExport };

function createBackupActions(app) {
  const { files, records } = app;
  const imports = app.singleton(createImportStore);
  const snapshots = app.singleton(createSnapshotStore);
  const { during } = app.singleton(createProgressStore);
  const { open } = app.singleton(createOverlayStore);
  const toast = (text) => app.singleton(createToastStore).set({ text });

  async function tell(title, error) {
    if (error instanceof InvalidBackup) {
      await open(Failure, { title: error.title, text: `${error.detail}\nNothing was changed.` });
      return;
    }
    const action = isDamagedDatabase(error) && 'Recover my data';
    if (await open(Failure, { title, text: whyFailed(error), action }))
      app.singleton(createDatabaseCorruptionStore).set(error);
  }

  /** An action that shows its failure under `title`, and ignores a repeat while it runs. */
  function action(title, work) {
    let running = false;
    return async (...args) => {
      if (running) return undefined;
      running = true;
      try {
        return await work(...args);
      } catch (error) {
        reportError(error, title);
        tell(title, error);
        return undefined;
      } finally {
        running = false;
      }
    };
  }

  async function checkedExport(prepare = prepareExport) {
    const file = await during('Preparing the backup', () => prepare(app));
    if (!file.problem) return file;
    const text = `${file.problem}\nThe file still holds all your data, but it can’t be imported as it is.`;
    return (
      (await open(Confirm, { title: 'This backup has a problem', text, confirm: 'Export anyway' })) && file
    );
  }

  async function saveIn(folder, file, save) {
    await during('Saving the file', () => save(app, file, folder));
    toast(`Saved ${file.name} in “${folder.name}”.`);
  }

  async function preview(reason, read) {
    // An earlier “Merged” must not seem to be about this backup.
    app.singleton(createToastStore).set(null);
    await during('Reading the backup', async (report) => imports.open(await read(report), reason));
    return true;
  }

  async function setFolder(folder) {
    await setCopyFolder(app, folder);
    await during('Saving', snapshots.maintain);
  }

  return {
    exportBackup: action('Couldn’t export', async () => {
      const file = await checkedExport();
      if (file) await shareExport(app, file);
    }),

    saveToFolder: action('Couldn’t export', async () => {
      const folder = await files.pickFolder();
      const file = folder && (await checkedExport());
      if (file) await saveIn(folder, file, saveExport);
    }),

    /** `what` is 'backup' or 'notes'. */
    exportCampaign: action('Couldn’t export', async (id, what, toFolder) => {
      const folder = toFolder && (await files.pickFolder());
      if (toFolder && !folder) return;
      const file = await checkedExport(() => CAMPAIGN_EXPORTS[what](app, id));
      if (file && folder) await saveIn(folder, file, saveToFolder);
      else if (file) await files.share(file);
    }),

    /** These two resolve to true once there is a preview to show. */
    previewFile: action('Couldn’t import', async () => {
      const picked = await pickFile(app);
      return picked && preview('import', (report) => openPicked(app, picked, report));
    }),
    previewSnapshot: action('Couldn’t restore', (name) =>
      preview('restore', (report) => snapshots.open(name, report)),
    ),
    refreshPreview: action('Couldn’t read your data', imports.refresh),

    applyImport: action('Couldn’t import', async (done) => {
      if (await imports.refresh())
        return toast('Your data has changed, so the list was updated. Check it again.');
      const safety = await takeSafetySnapshot(app, imports.get().reason);
      if (!safety) return undefined;
      await imports.apply(safety.snapshot);
      return toast(done);
    }),

    undo: action('Couldn’t undo', async () => {
      const { snapshot, reason, at } = records.device(UNDO);
      const text = `Everything goes back to how it was on ${showDateTime(at)}, just before the ${reason}. What you have now is kept in a snapshot.`;
      if (!(await open(Confirm, { title: `Undo the ${reason}?`, text, confirm: 'Undo' }))) return;
      const backup = await during('Reading the snapshot', (report) => snapshots.open(snapshot, report));
      if (!(await takeSafetySnapshot(app, 'undo'))) return;
      await imports.undo(backup);
      toast(`The ${reason} was undone.`);
    }),

    deleteAll: action('Couldn’t delete', async () => {
      const agreed = await open(Confirm, {
        title: 'Delete all data?',
        text: 'This erases every campaign, party, group, boss, note, item, fight and unfinished draft, and your settings. A snapshot is taken first. Snapshots, History and Recently deleted stay on this phone until you erase them.',
        confirm: 'Delete everything',
        danger: true,
      });
      const safety = agreed && (await takeSafetySnapshot(app, 'delete all'));
      if (safety) await imports.deleteAll(safety.snapshot);
    }),

    takeSnapshot: action('The snapshot failed', () =>
      during('Taking a snapshot', () => snapshots.take('manual')),
    ),

    chooseFolder: action('Couldn’t use that folder', async () => {
      const folder = await files.pickFolder();
      if (folder) await setFolder(folder);
    }),
    forgetFolder: action('Couldn’t save', () => setFolder(null)),
  };
}

/** Everything that the user can do with backups, each with its questions, progress and failure message. */
export const useBackupActions = () => useSingleton(createBackupActions);
