import { EXHAUSTION } from '../conditions';
import { BLANK_EFFECT } from './schema';

/**
 * The first release, and a backup with only the required fields, have `conditions` with at most one timer each.
 * Each becomes an effect, and so does each one that Previous could bring back.
 */
export function upgradeToEffects(stored) {
  if (stored.effects && !stored.timers) return stored;
  const { timers, savesDue, ...rest } = stored;
  const conditions = [...new Set(stored.conditions ?? [])];
  const marks = stored.marks ?? [];
  const names = [...new Set([...conditions, ...marks.map((mark) => mark.timer?.condition)])];

  function saveAgainst(condition) {
    const asked = marks.findLast((mark) => mark.kind === 'remind' && mark.conditions.includes(condition));
    const due = savesDue?.includes(condition);
    const rounds = { dueRound: due ? (asked?.round ?? 0) : null, failedRound: due ? 0 : (asked?.round ?? 0) };
    return { ability: null, dc: null, ...rounds };
  }

  const effectOf = (condition, { condition: _, ...timer } = {}, level) => ({
    ...BLANK_EFFECT,
    id: names.indexOf(condition) + 1,
    conditions: [condition],
    level: condition === EXHAUSTION ? level || 1 : 0,
    timer: timer.anchorId ? timer : null,
    save: timer.kind === 'save' ? saveAgainst(condition) : null,
  });

  const upgradeMark = ({ timer, tick, at, level }) => {
    const { condition, anchorId, edge } = timer;
    return { kind: 'lapse', tick, anchorId, edge, at, effect: effectOf(condition, timer, level) };
  };
  const timerOf = (condition) => timers?.find((timer) => timer.condition === condition);

  return {
    ...rest,
    effects: conditions.map((condition) => effectOf(condition, timerOf(condition), stored.exhaustion)),
    marks: marks
      .filter(({ kind }) => kind !== 'remind')
      .map((mark) => (mark.timer ? upgradeMark(mark) : mark)),
  };
}
