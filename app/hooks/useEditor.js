import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { openEditor } from '../store/editorStore';
import { useApp, useStore } from './useApp';
import { useRecord } from './useRecords';

const valueAt = (values, path) => path.split('.').reduce((value, key) => value?.[key], values);

function withValue(values, [key, ...rest], value) {
  const copy = Array.isArray(values) ? [...values] : { ...values };
  copy[key] = rest.length ? withValue(values[key], rest, value) : value;
  return copy;
}

/** The ways to change an editor's values. Each keeps its identity, so a keystroke redraws only its own field. */
function editsOf(editor) {
  const setters = new Map();
  const setField = (path, value) => editor.update((values) => withValue(values, path.split('.'), value));
  const editList = (list, edit) => editor.update((values) => ({ ...values, [list]: edit(values[list]) }));
  return {
    setField,
    editList,
    setterOf(path) {
      if (!setters.has(path)) setters.set(path, (value) => setField(path, value));
      return setters.get(path);
    },
    /** Lays fields over the values; given a function, it is passed the latest values. */
    set: (fields) =>
      editor.update((values) => ({ ...values, ...(typeof fields === 'function' ? fields(values) : fields) })),
    /** Takes a row out of a list. Returns it, and the way to put it back. */
    removeRow(list, at) {
      const row = editor.get().values[list][at];
      editList(list, (rows) => rows.filter((_, place) => place !== at));
      return { row, restore: () => editList(list, (rows) => [...rows.slice(0, at), row, ...rows.slice(at)]) };
    },
  };
}

/** An autosaving form over one record. See `createEditor` for `form` and `target`. */
export function useEditor(form, { savedId, ...given }) {
  const target = { ...given, id: given.id ?? savedId };
  const app = useApp();
  const navigation = useNavigation();
  const [editor] = useState(() => openEditor(app, form, target));
  const [{ setterOf, ...edits }] = useState(() => editsOf(editor));
  const state = useStore(editor);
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
  useEffect(() => navigation.addListener('blur', editor.flush), [navigation, editor]);
  useEffect(() => navigation.addListener('focus', editor.refresh), [navigation, editor]);

  return {
    ...state,
    id: editor.id,
    record,
    deleted: existed && !record,
    valid: Object.keys(state.errors).length === 0,
    flush: editor.flush,
    discardDraft: editor.discardDraft,
    ...edits,
    /** The props of a Field. A field that is still blank complains only after `finish`. */
    field(path) {
      const value = valueAt(state.values, path);
      const begun = /[^\s+−-]/.test(value ?? '');
      return {
        value,
        onChangeText: setterOf(path),
        error: showAll || state.restored || begun || valueAt(record, path) ? state.errors[path] : undefined,
      };
    },
    finish() {
      setShowAll(true);
      return editor.finish();
    },
  };
}
