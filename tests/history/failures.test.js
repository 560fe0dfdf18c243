import { COLLECTIONS } from '../../app/rules/kinds';
import { UNDO } from '../../app/services/backup/deviceValues';
import { listSnapshots } from '../../app/services/backup/snapshots';
import { deleteCampaign } from '../../app/services/campaigns';
import { keepDeletedDraft, listDeleted } from '../../app/services/history/deleted';
import { restoreDeleted } from '../../app/services/history/restoring';
import { emptyDeleted, tidyHistory } from '../../app/services/history/tidying';
import { restoreFields } from '../../app/services/history/versions';
import { eraseHistoryAndSnapshots } from '../../app/store/historyActions';
import { dataOf } from '../support/backupApp';
import { atEachWrite } from '../support/failingPhone';
import { edit } from '../support/history';

const everything = (app) =>
  app.records.read((tx) => Promise.all(Object.keys(COLLECTIONS).map((name) => tx.list(name))));

const LONG = 'The bridge went down behind them. '.repeat(10);

/** Each prepares a phone, given a note, and gives the step to fail. */
const STEPS = {
  'clearing a summary': (app, note) => () => edit(app, 'notes', note.id, { summary: '' }),
  'restoring a field': (app, note) => () => restoreFields(app, 'notes', note.id, { summary: 'Earlier' }),
  'deleting a campaign': (app, note) => () => deleteCampaign(app, note.campaignId),
  async 'restoring a campaign'(app, note) {
    await deleteCampaign(app, note.campaignId);
    const [{ id }] = await listDeleted(app);
    return () => restoreDeleted(app, id);
  },
  async 'emptying Recently deleted'(app, note) {
    await deleteCampaign(app, note.campaignId);
    return () => emptyDeleted(app);
  },
  'keeping a deleted row': (app) => () => keepDeletedDraft(app, { id: 'bosses:new:', values: { hp: '9' } }),
  async thinning(app, note) {
    for (const end of ['One', 'Two']) await restoreFields(app, 'notes', note.id, { summary: LONG + end });
    return () => tidyHistory(app);
  },
};

describe.each([false, true])('when a write fails (and the app dies: %s)', (crash) => {
  test.each(Object.keys(STEPS))(
    '%s changes the data and its history together, or neither',
    (name) => {
      let before;
      return atEachWrite(
        crash,
        async ({ app }) => {
          const [note] = await app.records.read((tx) => tx.list('notes'));
          await edit(app, 'notes', note.id, { summary: LONG });
          const step = await STEPS[name](app, note);
          before = await everything(app);
          return step;
        },
        async (phone, finished) => {
          const after = await everything(await phone.open());
          if (finished) expect(after).not.toEqual(before);
          else expect(after).toEqual(before);
        },
      );
    },
    60_000,
  );

  test('erasing history and snapshots leaves the data whole, and can be finished later', () => {
    let before;
    return atEachWrite(
      crash,
      async ({ app }) => {
        const [note] = await app.records.read((tx) => tx.list('notes'));
        await edit(app, 'notes', note.id, { summary: LONG });
        before = await dataOf(app);
        return () => eraseHistoryAndSnapshots(app);
      },
      async (phone, finished) => {
        const app = await phone.open();
        if (!finished) await eraseHistoryAndSnapshots(app);
        const left = [await app.records.read((tx) => tx.list('versions')), await listSnapshots(app)];
        expect([await dataOf(app), left, app.records.device(UNDO)]).toEqual([before, [[], []], null]);
      },
    );
  }, 60_000);
});
