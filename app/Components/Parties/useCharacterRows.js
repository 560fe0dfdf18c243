import { useRef, useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { blankCharacter, isBlankCharacter } from '../../services/kinds/party';
import { restoreCharacter } from '../../services/parties';

/**
 * The ways to reach, add and remove the rows of a party's editor, and the id of the row last added.
 * `actions` keeps its identity, so a keystroke redraws only its own row.
 */
export function useCharacterRows({ set, editList, flush }) {
  const app = useApp();
  const { run, offerRestore } = useFeedback();
  const nameInputs = useRef([]);
  const [addedId, setAddedId] = useState(null);

  const register = (at, input) => void (nameInputs.current[at] = input);

  /** Past the last row, it adds one. */
  function goTo(at) {
    if (nameInputs.current[at]) return nameInputs.current[at].focus();
    const blank = blankCharacter(app.newId());
    setAddedId(blank.id);
    return editList('characters', (rows) => [...rows, { ...blank, level: rows.at(-1)?.level ?? '' }]);
  }

  function remove(row, at) {
    const record = app.records.get('characters', row.id);
    const without = (rows) => rows.filter(({ id }) => id !== row.id);
    set(({ characters, removed }) => ({ characters: without(characters), removed: [...removed, row.id] }));
    if (isBlankCharacter(row)) return;
    const restore = async () => {
      await flush();
      if (record) await restoreCharacter(app, record);
      set(({ characters, removed }) => {
        // A form that has been read afresh since has the stored row already.
        const others = without(characters);
        return {
          characters: [...others.slice(0, at), row, ...others.slice(at)],
          removed: removed.filter((id) => id !== row.id),
        };
      });
    };
    offerRestore('Deleted', row.name || 'the character', () => run(restore));
  }

  return { addedId, actions: { register, goTo, remove } };
}
