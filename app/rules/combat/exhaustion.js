import { exhaustionHalvesMaximum } from '../edition';
import { halvingOf } from '../party';
import { lastingExhaustion } from './effects';
import { changeEach, isCharacter } from './fight';
import { changeOwnForm } from './forms';

function withHalving(own, halved) {
  const halvedBy = halvingOf(own.maxHp + own.halvedBy, halved);
  const by = own.halvedBy - halvedBy;
  const maxHpChange = isCharacter(own) ? own.maxHpChange + by : 0;
  return { ...own, halvedBy, maxHpChange, maxHp: own.maxHp + by, hp: Math.min(own.hp, own.maxHp + by) };
}

/** Halves the maximum of those whose exhaustion has come to that, and gives it back when the level falls. */
export function settleExhaustion(fight) {
  const { edition, status } = fight.encounter;
  return changeEach(fight, (combatant) => {
    const level = status === 'ended' ? lastingExhaustion(combatant) : combatant.exhaustion;
    const halved = exhaustionHalvesMaximum(level, edition);
    return halved !== combatant.halvedBy > 0 && changeOwnForm(combatant, (own) => withHalving(own, halved));
  });
}
