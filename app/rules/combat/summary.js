import { counted, grouped } from '../text';
import { defeatedFoes, isCharacter } from './fight';

export const fightName = (encounter) => encounter.name || 'Fight';

const wasDeadAllAlong = ({ defeated, baseline }) => defeated && baseline?.state?.dead;

export function summarise(fight) {
  const defeated = defeatedFoes(fight);
  const characters = fight.combatants.filter((each) => isCharacter(each) && !wasDeadAllAlong(each));
  const xp = defeated.reduce((sum, foe) => sum + foe.xp, 0);
  return {
    rounds: fight.encounter.round,
    defeated: defeated.map((foe) => foe.name),
    fallen: characters.filter((character) => character.defeated).map((character) => character.name),
    xp,
    xpEach: characters.length ? Math.floor(xp / characters.length) : null,
  };
}

/** The summary as a line for the session's note. */
export function summaryText(fight) {
  const { rounds, defeated, fallen, xp, xpEach } = summarise(fight);
  return [
    `${fightName(fight.encounter)}: ${counted(rounds, 'round')}.`,
    defeated.length > 0 && `Defeated: ${defeated.join(', ')}.`,
    fallen.length > 0 && `Fallen: ${fallen.join(', ')}.`,
    `${grouped(xp)} XP${xpEach === null ? '' : `, ${grouped(xpEach)} each`}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
