import { useRef, useState } from 'react';
import { isBlank } from '../../rules/notes';
import { toggleSecret } from '../../rules/notes/secrets';

const NO_CURSOR_SECTION = 'keyEvents';

const selectionAt = (section, cursor) => ({ section, selection: { start: cursor, end: cursor } });

/**
 * Follows the cursor through a note's editor, starting at the `cursor` of a `section` if one is given. Spread
 * `propsOf(key)` on each section's Field. `markSecret` switches the cursor's line, or else begins a secret key event.
 */
export function useSectionCursor(editor, { section, cursor }) {
  const inputs = useRef({});
  const last = useRef({ section, cursor });
  /** Set only until the field has moved its cursor there: a selection that stays set fights the keyboard. */
  const [wanted, setWanted] = useState(section && selectionAt(section, cursor));

  const propsOf = (key) => ({
    ref: (input) => void (inputs.current[key] = input),
    autoFocus: key === section,
    selection: wanted?.section === key ? wanted.selection : undefined,
    onFocus() {
      if (last.current.section !== key) last.current = { section: key, cursor: Infinity };
    },
    onSelectionChange({ nativeEvent }) {
      if (last.current.section === key) last.current = { section: key, cursor: nativeEvent.selection.end };
      setWanted(null);
    },
    onChange: () => setWanted(null),
  });

  function markSecret() {
    const key = last.current.section ?? NO_CURSOR_SECTION;
    const typed = editor.values[key];
    const text = last.current.section || isBlank(typed) ? typed : `${typed.trimEnd()}\n\n`;
    const marked = toggleSecret(text, Math.min(last.current.cursor ?? Infinity, text.length));
    last.current = { section: key, cursor: marked.cursor };
    editor.setField(key, marked.text);
    setWanted(selectionAt(key, marked.cursor));
    inputs.current[key]?.focus();
  }

  return { propsOf, markSecret };
}
