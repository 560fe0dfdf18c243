import { exhaustionHalvesMaximum } from '../edition';
import { halvingOf } from '../party';
import { lastingExhaustion } from './effects';
import { changeEach, isCharacter } from './fight';
import { changeOwnForm, hasFormHp } from './forms';

function withHalving(own, halved) {
  const halvedBy = halvingOf(own.maxHp + own.halvedBy, halved);
  const by = own.halvedBy - halvedBy;
  const maxHpChange = isCharacter(own) ? own.maxHpChange + by : 0;
  return { ...own, halvedBy, maxHpChange, maxHp: own.maxHp + by, hp: Math.min(own.hp, own.maxHp + by) };
}

function withFormHalving(combatant, halved) {
  const { hp, maxHp, halvedBy } = withHalving({ ...combatant, halvedBy: combatant.form.halvedBy }, halved);
  return { ...combatant, hp, maxHp, form: { ...combatant.form, halvedBy } };
}

/** Halves the maximum of those whose exhaustion has come to that, and gives it back when the level falls. */
export function settleExhaustion(fight) {
  const { edition, status } = fight.encounter;
  return changeEach(fight, (combatant) => {
    const level = status === 'ended' ? lastingExhaustion(combatant) : combatant.exhaustion;
    const halved = exhaustionHalvesMaximum(level, edition);
    const isStale = ({ halvedBy }) => halved !== halvedBy > 0;
    const settled = isStale(combatant) ? changeOwnForm(combatant, (own) => withHalving(own, halved)) : null;
    return hasFormHp(combatant) && isStale(combatant.form)
      ? withFormHalving(settled ?? combatant, halved)
      : settled;
  });
}
