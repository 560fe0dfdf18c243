import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isBegun, valueAt, withValue } from '../rules/records/formValues';
import { openEditor } from '../store/editorStore';
import { createUnsavedWorkStore } from '../store/unsavedWorkStore';
import { useApp, useSingleton, useStore } from './useApp';
import { useFeedback } from './useFeedback';
import { useRecord } from './useRecords';

/** The ways to change an editor's values. Each keeps its identity, so a keystroke redraws only its own field. */
function editsOf(editor) {
  const handlers = new Map();
  const update = (change) => editor.set(change(editor.get().values));
  const setField = (path, value) => update((values) => withValue(values, path, value));
  const editList = (list, edit) => update((values) => ({ ...values, [list]: edit(values[list]) }));
  return {
    setField,
    editList,
    handlersOf(path) {
      if (!handlers.has(path)) {
        handlers.set(path, {
          onChangeText: (value) => setField(path, value),
          onTyping: (text) => editor.type(path, text),
          onFinish: editor.finishField,
        });
      }
      return handlers.get(path);
    },
    /** Lays fields over the values; given a function, it is passed the latest values. */
    set: (fields) =>
      update((values) => ({ ...values, ...(typeof fields === 'function' ? fields(values) : fields) })),
    /** Takes a row out of a list. Returns it, and the way to put it back. */
    removeRow(list, at) {
      const row = editor.get().values[list][at];
      editList(list, (rows) => rows.filter((_, place) => place !== at));
      return { row, restore: () => editList(list, (rows) => [...rows.slice(0, at), row, ...rows.slice(at)]) };
    },
  };
}

/** The first error, after the name of its row if that has one, since the user may be on another screen by then. */
function firstError({ values, errors }) {
  const [path, error] = Object.entries(errors)[0] ?? [];
  const name = /\.\d+\.(?!name$)/.test(path) && valueAt(values, path.replace(/\w+$/, 'name'));
  return name ? `${name}: ${error}` : error;
}

/** An autosaving form over one record. See `services/editing.js` for `form` and `target`. */
export function useEditor(form, { savedId, ...given }) {
  const target = { ...given, id: given.id ?? savedId };
  const app = useApp();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const [editor] = useState(() => openEditor(app, form, target));
  const [edits] = useState(() => editsOf(editor));
  const state = useStore(editor);
  const failure = useStore(useSingleton(createUnsavedWorkStore));
  const record = useRecord(form.collection, editor.id);
  const [existed, setExisted] = useState(Boolean(target.id));
  const [showAll, setShowAll] = useState(false);
  if (record && !existed) setExisted(true);

  useEffect(() => {
    const release = editor.attach();
    return () => void release();
  }, [editor]);
  // An import restarts every screen. One that has made its record then reopens on it, not on a blank form.
  useEffect(() => {
    if (target.id) return undefined;
    const isMade = () => app.records.get(form.collection, editor.id);
    return app.records.subscribe(() => isMade() && navigation.setParams({ savedId: editor.id }));
  }, [app, form, target.id, navigation, editor]);
  useEffect(() => navigation.addListener('blur', editor.finishField), [navigation, editor]);

  return {
    ...state,
    id: editor.id,
    record,
    failed: Boolean(failure) && state.dirty,
    deleted: existed && !record,
    valid: Object.keys(state.errors).length === 0,
    flush: editor.flush,
    discardDraft: editor.discardDraft,
    ...edits,
    /** The props of a Field. A field that is still blank complains only after `finish`. */
    field(path) {
      const value = valueAt(state.values, path);
      const isDue = showAll || state.restored || isBegun(value) || state.emptied.includes(path);
      return { value, ...edits.handlersOf(path), error: isDue ? state.errors[path] : undefined };
    },
    /** Saves, and says what is held back. Resolves to whether the record is there, with every valid field. */
    async finish() {
      setShowAll(true);
      const stored = await editor.finish();
      const error = firstError(editor.get());
      if (error) toast(stored ? `${error}. Everything else is saved.` : `${error}.`);
      return stored;
    },
  };
}
