import { useState } from 'react';
import { PERCENTILE_SIDES, findCritRow, parsePercentile } from '../rules/critTables';
import { useApp } from './useApp';

const EMPTY = { text: '', finished: false };

/** A crit table and the d100 rolled or typed for it. `onFound(row)` is called for each result. */
export function useCritRoll(firstTable, onFound) {
  const { die } = useApp();
  const [table, setTable] = useState(firstTable);
  const [{ text, finished }, setEntry] = useState(EMPTY);
  const roll = parsePercentile(text);
  // A lone 0 is on its way to "07" or "00".
  const undecided = text.trim() === '' || (text === '0' && !finished);

  function type(typed) {
    setEntry({ text: typed, finished: false });
    const found = parsePercentile(typed);
    if (found) onFound(findCritRow(table, found));
  }

  return {
    table,
    text,
    roll,
    row: roll ? findCritRow(table, roll) : undefined,
    error: roll || undecided ? undefined : 'Type a whole number from 1 to 100, or 00 for 100.',
    type,
    finishTyping: () => setEntry((entry) => ({ ...entry, finished: true })),
    rollForMe: () => type(String(die(PERCENTILE_SIDES))),
    chooseTable(next) {
      setTable(next);
      setEntry(EMPTY);
    },
  };
}
