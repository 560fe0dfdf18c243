import { addQuickNote } from '../../app/services/notes/quickNote';

/** Resolves to the undo. */
export const appendToTonightsNote = (app, campaignId, text) => addQuickNote(app, campaignId, { text });
