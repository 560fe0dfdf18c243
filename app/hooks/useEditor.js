import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createEditor } from '../store/editorStore';
import { useApp, useStore } from './useApp';
import { useRecord } from './useRecords';

const valueAt = (values, path) => path.split('.').reduce((value, key) => value?.[key], values);

function withValue(values, [key, ...rest], value) {
  const copy = Array.isArray(values) ? [...values] : { ...values };
  copy[key] = rest.length ? withValue(values[key], rest, value) : value;
  return copy;
}

/** An autosaving form over one record. See `createEditor` for `form` and `target`. */
export function useEditor(form, target) {
  const app = useApp();
  const navigation = useNavigation();
  const [editor] = useState(() => createEditor(app, form, target));
  const state = useStore(editor);
  const record = useRecord(form.collection, editor.id);
  const [existed, setExisted] = useState(Boolean(target.id));
  const [showAll, setShowAll] = useState(state.restored);
  if (record && !existed) setExisted(true);

  useEffect(() => editor.attach(), [editor]);
  useEffect(() => navigation.addListener('blur', editor.flush), [navigation, editor]);
  useEffect(() => navigation.addListener('focus', editor.refresh), [navigation, editor]);

  const setField = (path, value) => editor.set(withValue(editor.get().values, path.split('.'), value));

  return {
    ...state,
    id: editor.id,
    record,
    deleted: existed && !record,
    valid: Object.keys(state.errors).length === 0,
    flush: editor.flush,
    discardDraft: editor.discardDraft,
    setField,
    /** Lays fields over the values; given a function, it is passed the latest values. */
    set(fields) {
      const { values } = editor.get();
      editor.set({ ...values, ...(typeof fields === 'function' ? fields(values) : fields) });
    },
    /** The props of a Field. A field that is still blank complains only after `finish`. */
    field(path) {
      const value = valueAt(state.values, path);
      const begun = /[^\s+−-]/.test(value ?? '');
      return {
        value,
        onChangeText: (text) => setField(path, text),
        error: showAll || begun || valueAt(record, path) ? state.errors[path] : undefined,
      };
    },
    finish() {
      setShowAll(true);
      return editor.finish();
    },
  };
}
