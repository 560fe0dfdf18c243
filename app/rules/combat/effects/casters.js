import { sortBy } from '../../text';
import { canConcentrate, concentrationOf } from '../effects';
import { rowOf } from '../mobs';

/** Those who can concentrate: whoever's turn it is, then those who already do, then the rest, with mobs last. */
export const likelyCasters = (fight) =>
  sortBy(fight.combatants.filter(canConcentrate), (each) => {
    if (rowOf(fight, each.id).length > 1) return 3;
    return each.id === fight.encounter.activeId ? 0 : concentrationOf(each) ? 1 : 2;
  });
