import { showDate } from '../../rules/dates';
import { noteKind } from '../../rules/kinds/note';
import { newestFirst, NOTE_SECTIONS } from '../../rules/notes';
import { readDay } from '../../rules/notes/typedDay';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { newNoteFields, sectionsOf } from '../notes';

/** The campaign's notes must be loaded before this opens. */
export const noteForm = {
  collection: 'notes',
  appendable: NOTE_SECTIONS.map(({ key }) => key),

  toValues(app, { id, campaignId }) {
    const note = app.records.get('notes', id) ?? newNoteFields(app, campaignId);
    return { title: note.title, sessionDate: showDate(note.sessionDate), ...sectionsOf(note) };
  },

  validate(values) {
    const day = readDay(values.sessionDate);
    const checked = checkForm(noteKind.schema, { ...values, sessionDate: day.value });
    return day.error ? { errors: { ...checked.errors, sessionDate: day.error } } : checked;
  },

  toChanges: (app, fields, { id, campaignId, isNew }) => [
    save('notes', { ...fields, id, ...(isNew && { campaignId, createdAt: app.now() }) }),
  ],
};

export const noteType = {
  kind: noteKind,
  form: noteForm,
  icon: 'notebook',
  editor: 'NoteEditor',
  viewer: 'Note',
  hint: 'Log a session, or plan the next.',
  caption: (note) => showDate(note.sessionDate),
  sort: newestFirst,
  searchText: (_, { record }) => [
    ...NOTE_SECTIONS.map(({ key }) => record[key]),
    showDate(record.sessionDate),
  ],
};
