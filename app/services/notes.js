import { dayOf } from '../rules/dates';
import { newestFirst, nextTitle, withParagraph } from '../rules/notes';
import { patch, save } from '../rules/records/changes';

const draftOf = (noteId) => `notes:${noteId}`;

/** Adds to the key events of today's note, making one if need be. Resolves to the undo. */
export async function appendToTodaysNote({ records, now, newId }, campaignId, text) {
  await records.flush();
  await records.load('notes', campaignId);
  return records.commit(() => {
    const notes = records.children('notes', campaignId);
    const createdAt = now();
    const sessionDate = dayOf(createdAt);
    const note = newestFirst(notes).find((each) => each.sessionDate === sessionDate);
    if (!note) {
      const title = nextTitle(notes);
      return [save('notes', { id: newId(), campaignId, title, sessionDate, keyEvents: text, createdAt })];
    }
    const added = ({ keyEvents }) => ({ keyEvents: withParagraph(keyEvents, text) });
    // A draft replaces its note once it is complete, so it needs the text too.
    const draft = records.get('drafts', draftOf(note.id));
    return [
      patch('notes', note.id, added(note)),
      ...(draft ? [patch('drafts', draft.id, { values: { ...draft.values, ...added(draft.values) } })] : []),
    ];
  });
}
