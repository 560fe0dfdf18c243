import { dayOf } from '../rules/dates';
import { newestFirst, nextTitle, NOTE_SECTIONS, withParagraph } from '../rules/notes';
import { remove, save } from '../rules/records/changes';
import { patchWithDraft } from '../rules/records/drafts';
import { stampRemoval } from './links';

export const sectionsOf = (note) =>
  Object.fromEntries(NOTE_SECTIONS.map(({ key }) => [key, note[key] ?? '']));

export const newNoteFields = ({ records, now }, campaignId) => ({
  title: nextTitle(records.children('notes', campaignId)),
  sessionDate: dayOf(now()),
});

/** Undefined if there is none, or until the campaign's notes are loaded. */
export function todaysNote({ records, now }, campaignId) {
  const today = dayOf(now());
  const notes = records.children('notes', campaignId) ?? [];
  return newestFirst(notes.filter((note) => note.sessionDate === today))[0];
}

/** Adds to the key events of today's note, making one if need be. Resolves to the undo. */
export async function appendToTodaysNote(app, campaignId, text) {
  const { records } = app;
  await records.flush();
  await records.load('notes', campaignId);
  return records.commit(() => {
    const note = todaysNote(app, campaignId);
    if (!note) {
      const fields = newNoteFields(app, campaignId);
      return [
        save('notes', { ...fields, id: app.newId(), campaignId, keyEvents: text, createdAt: app.now() }),
      ];
    }
    return patchWithDraft(records, 'notes', note.id, ({ keyEvents }) => ({
      keyEvents: withParagraph(keyEvents, text),
    }));
  });
}

/** Resolves to the undo, which brings back the last keystroke too. */
export async function deleteNote(app, { id, campaignId }) {
  await app.records.flush();
  return app.records.commit([remove('notes', id), stampRemoval(app, campaignId)]);
}

/** A note belongs to one campaign, so another gets copies, which then go their own way. Resolves to the undo. */
export const copyNotes = ({ records, newId }, noteIds, campaignId) =>
  records.commit(async (tx) => {
    const copies = [];
    for (const id of noteIds) {
      const note = await tx.get('notes', id);
      if (note) copies.push(save('notes', { ...note, id: newId(), campaignId }));
    }
    return copies;
  });

const contentOf = (note) => JSON.stringify([note.title, note.sessionDate, sectionsOf(note)]);

/** The other campaigns' notes, newest first, as `{ note, campaign, copied }`. `copied` ones read the same as one here. */
export async function notesElsewhere({ records }, campaignId) {
  const notes = await records.read((tx) => tx.list('notes'));
  const here = new Set(notes.filter((note) => note.campaignId === campaignId).map(contentOf));
  return newestFirst(notes.filter((note) => note.campaignId !== campaignId)).map((note) => ({
    note,
    campaign: records.get('campaigns', note.campaignId),
    copied: here.has(contentOf(note)),
  }));
}
