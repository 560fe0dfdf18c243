import { patch } from '../../app/rules/records/changes';
import { listDeleted } from '../../app/services/history/deleted';
import { loadHistory } from '../../app/services/history/versions';
import { restoreFromDeleted } from '../../app/store/historyActions';

export const DAY = 86_400_000;

export const edit = (app, collection, id, fields) => app.records.commit([patch(collection, id, fields)]);

export const entriesOf = async (app, collection, id) => (await loadHistory(app, collection, id)).entries;

/** Each entry of a record's History, newest first, as its summaries. */
export const summariesOf = async (app, collection, id) =>
  (await entriesOf(app, collection, id)).map(({ changes }) => changes.map((one) => one.summary).join('; '));

/** The earlier values of a field that History offers, newest first. */
export const earlierValues = async (app, collection, id, field) =>
  (await entriesOf(app, collection, id)).flatMap(({ changes }) =>
    changes.filter((change) => change.field === field).map((change) => change.before),
  );

export const deletedTitles = async (app) => (await listDeleted(app)).map(({ title }) => title);

export async function restore(app, title) {
  await restoreFromDeleted(
    app,
    (await listDeleted(app)).find((row) => row.title === title),
  );
}
