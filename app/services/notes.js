import { dayOf, nightOf } from '../rules/dates';
import { newestFirst, newestOn, nextTitle, NOTE_SECTIONS, withParagraph, withRevised } from '../rules/notes';
import { patch, remove, save } from '../rules/records/changes';
import { patchWithDraft } from '../rules/records/drafts';
import { stampRemoval } from './links';

export const sectionsOf = (note) =>
  Object.fromEntries(NOTE_SECTIONS.map(({ key }) => [key, note[key] ?? '']));

export const newNoteFields = ({ records, now }, campaignId) => ({
  title: nextTitle(records.children('notes', campaignId)),
  sessionDate: dayOf(now()),
});

/** The note of the game night that is under way `at` an instant. Undefined if there is none, or until the notes are loaded. */
export const tonightsNote = ({ records, now }, campaignId, at = now()) =>
  newestOn(records.children('notes', campaignId) ?? [], [nightOf(at), dayOf(at)]);

/** Call this before a commit whose plan holds `tonightChanges`. */
export async function loadTonight({ records }, campaignId) {
  await records.flush();
  await records.load('notes', campaignId);
}

/**
 * For a commit's plan: the changes that add a paragraph to the key events of tonight's note, making one if need be.
 * `npc` is a name to list in it too, `at` picks an earlier night, and `revised` is as for `withRevised`.
 */
export function tonightChanges(app, campaignId, text, { npc, at = app.now(), revised = [] } = {}) {
  const added = ({ keyEvents, npcs }) => ({
    keyEvents: withRevised(keyEvents, text, revised),
    ...(npc && { npcs: withParagraph(npcs, npc) }),
  });
  const note = tonightsNote(app, campaignId, at);
  if (note) return patchWithDraft(app.records, 'notes', note.id, added);
  const fields = { ...newNoteFields(app, campaignId), sessionDate: nightOf(at), ...added(sectionsOf({})) };
  return [save('notes', { ...fields, id: app.newId(), campaignId, createdAt: app.now() })];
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
      if (!note) continue;
      const copiedFrom = records.get('campaigns', note.campaignId).name;
      copies.push(save('notes', { ...note, id: newId(), campaignId, copiedFrom }));
    }
    return copies;
  });

/** Lets a copy count as the campaign's own note. Resolves to the undo. */
export const adoptNote = ({ records }, id) => records.commit([patch('notes', id, { copiedFrom: '' })]);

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
