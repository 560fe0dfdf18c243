import { useState } from 'react';
import { PERCENTILE_SIDES, findCritRow, parsePercentile } from '../rules/dice/critTables';
import { useApp } from './useApp';

const EMPTY = { text: '', finished: false };
/** A digit that comes this long after the last is another roll. */
const PAUSE_MS = 2000;

/** A crit table and the d100 rolled or typed for it. `onFound(row)` is called for each result. */
export function useCritRoll(firstTable, onFound) {
  const { die } = useApp();
  const [table, setTable] = useState(firstTable);
  const [{ text, finished, typedAt }, setEntry] = useState(EMPTY);
  const roll = parsePercentile(text);
  // A lone 0 is on its way to "07" or "00".
  const undecided = text.trim() === '' || (text === '0' && !finished);

  function enter(typed, rolled) {
    setEntry({ text: typed, finished: rolled, typedAt: performance.now() });
    const found = parsePercentile(typed);
    if (found) onFound(findCritRow(table, found));
  }

  function type(typed) {
    const isOneMore = roll && typed.length === text.length + 1 && typed.startsWith(text);
    const isOver = finished || performance.now() - typedAt > PAUSE_MS;
    enter(isOneMore && isOver ? typed.slice(-1) : typed, false);
  }

  return {
    table,
    text,
    roll,
    row: roll ? findCritRow(table, roll) : undefined,
    error: roll || undecided ? undefined : 'Type a whole number from 1 to 100, or 00 for 100.',
    type,
    finishTyping: () => setEntry((entry) => ({ ...entry, finished: true })),
    rollForMe: () => enter(String(die(PERCENTILE_SIDES)), true),
    chooseTable(next) {
      setTable(next);
      setEntry(EMPTY);
    },
  };
}
