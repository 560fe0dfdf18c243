import { usualChoices } from '../../rules/backup/choices';
import { planImport } from '../../rules/backup/plan';
import { LAST_CHANGE } from '../../rules/kinds/deviceValue';
import { currentState } from './state';

/** A new object after every change to backed-up data. */
export const dataVersion = ({ records }) => records.get('device', LAST_CHANGE);

/** The plan for what `compareBackup` gave, in either mode. */
export const planFor = (app, { backup, local, deleted }, mode) =>
  planImport(local, backup.data, mode, { deleted, now: app.now(), exportedAt: backup.exportedAt });

/** A backup beside this phone's data: `{ backup, reason, local, deleted, seen, plan, choices }`. */
export async function compareBackup(app, { backup, reason }, mode) {
  await app.records.flush();
  const seen = dataVersion(app);
  const { data: local } = await currentState(app);
  const deletions = await app.records.read((tx) => tx.index('deletions'));
  const compared = { backup, reason, local, deleted: new Set(deletions.map(({ id }) => id)), seen };
  const plan = planFor(app, compared, mode);
  return {
    ...compared,
    plan,
    choices: usualChoices(mode === 'merge' ? plan : planFor(app, compared, 'merge')),
  };
}

const standingOf = ({ status, fields }) =>
  [status, ...fields.map(({ part, fromFile }) => part + fromFile)].join();

/** The same again, with the ticks that still apply. Undefined if the data has not changed. */
export async function compareAgain(app, pending) {
  if (pending.seen === dataVersion(app)) return undefined;
  const next = await compareBackup(app, pending, pending.plan.mode);
  for (const row of next.plan.rows.values()) {
    const earlier = pending.plan.rows.get(row.id);
    if (!earlier || standingOf(earlier) !== standingOf(row)) continue;
    for (const { id } of [row, ...row.fields]) {
      if (pending.choices.has(id)) next.choices.add(id);
      else next.choices.delete(id);
    }
  }
  return next;
}
