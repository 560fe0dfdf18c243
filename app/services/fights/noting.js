import { summaryText } from '../../rules/combat/summary';
import { setDeviceValue } from '../../rules/records/changes';
import { logAs } from '../errors';
import { appendToTonightsNote, tonightsNote } from '../notes';

/** The fights last added to a note. Their text alone would not do: two fights can end alike. */
const NOTED = 'notedFights';
const NOTED_KEPT = 50;

const notedIds = (records) => records.device(NOTED) ?? [];

export const isInTodaysNote = (app, campaignId, fight) =>
  notedIds(app.records).includes(fight.encounter.id) &&
  Boolean(tonightsNote(app, campaignId)?.keyEvents.includes(summaryText(fight)));

/** Adds a fight's summary to today's note. Resolves to the undo. */
export async function noteFight(app, campaignId, fight) {
  const { records } = app;
  const undo = await appendToTonightsNote(app, campaignId, summaryText(fight));
  const ids = [fight.encounter.id, ...notedIds(records)].slice(0, NOTED_KEPT);
  // The note has the summary, so a full disk here must not be reported as a failure to add it.
  await records.commit([setDeviceValue(NOTED, ids)]).catch(logAs('marking a fight as noted'));
  return undo;
}
