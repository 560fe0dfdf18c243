import { asSecret, withoutSecrets } from '../../rules/notes/secrets';
import { remove, setDeviceValue } from '../../rules/records/changes';
import { loadTonight, tonightChanges } from '../notes';

/** A quick note that is being typed, as `{ text, secret, stranger }`. It outlasts the app being closed. */
export const UNSENT_QUICK_NOTE = 'quickNote';

export const keepQuickNote = ({ records }, typed) =>
  records.commit([setDeviceValue(UNSENT_QUICK_NOTE, typed)]);

export const dropQuickNote = ({ records }) => records.commit([remove('device', UNSENT_QUICK_NOTE)]);

/**
 * Adds a line to tonight's note. A suggested name, the `stranger`, joins its NPCs if the line tells of it openly.
 * Resolves to the undo, after which the next quick note opens with these words.
 */
export async function addQuickNote(app, campaignId, { text, secret, stranger }) {
  const line = secret ? asSecret(text) : text.trim();
  const npc = stranger && withoutSecrets(line).includes(stranger) ? stranger : undefined;
  await loadTonight(app, campaignId);
  return app.records.commit(() => [
    ...tonightChanges(app, campaignId, line, { npc }),
    remove('device', UNSENT_QUICK_NOTE),
  ]);
}
