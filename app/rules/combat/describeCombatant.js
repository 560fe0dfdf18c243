import { describeState } from '../party';
import { dotted, signed } from '../text';
import { asCharacter } from './characters/state';
import { armourClass } from './effects/rules';
import { isCharacter } from './fight';

/** "AC 15 · 20/38 HP · +2 init. · Exhaustion 1" */
export function describeCombatant(combatant) {
  const { ac, hp, maxHp, noHp, initBonus, form } = combatant;
  return dotted(
    form && `As ${form.name}`,
    ac > 0 && `AC ${armourClass(combatant)}`,
    !noHp && (hp < maxHp ? `${hp}/${maxHp} HP` : `${hp} HP`),
    `${signed(initBonus)} init.`,
    isCharacter(combatant) && describeState(asCharacter(combatant)),
  );
}
