import { countedAs } from '../plural';
import { counted } from '../text';
import { defeatedFoes, foesOf, isCharacter } from './fight';
import { splitName } from './mobs';

export const fightName = (encounter) => encounter.name || 'Fight';

const wasDeadAllAlong = ({ defeated, baseline }) => defeated && baseline?.state?.dead;

/**
 * A fight's foes as `{ key, name, qty, xp, fate }`, those of one kind and fate together. `xp` is that of one,
 * and a fate is 'defeated', 'standing', or for those who were removed while they stood, 'left'.
 */
export function foeLines(fight) {
  const fated = (fate) => (foe) => ({ name: foe.name, stem: splitName(foe.name).stem, xp: foe.xp, fate });
  const foes = [
    ...defeatedFoes(fight).map(fated('defeated')),
    ...foesOf(fight)
      .filter((foe) => !foe.defeated)
      .map(fated('standing')),
    ...fight.encounter.fled.map(fated('left')),
  ];
  const lines = new Map();
  for (const { name, stem, xp, fate } of foes) {
    const key = [fight.encounter.id, fate, xp, stem].join(' ');
    // A number that no fellow shares the stem of is part of the name: "Unit 7".
    const line = lines.get(key) ?? {
      key,
      name: foes.filter((foe) => foe.stem === stem).length > 1 ? stem : name,
      qty: 0,
      xp,
      fate,
    };
    lines.set(key, { ...line, qty: line.qty + 1 });
  }
  return [...lines.values()];
}

export const isDefeated = ({ fate }) => fate === 'defeated';

/** `isOvercome(line)` says which of its `foeLines` count. */
export function summarise(fight, isOvercome = isDefeated) {
  const overcome = foeLines(fight).filter(isOvercome);
  const namesOf = (lines) => lines.map(({ qty, name }) => countedAs(qty, name));
  const characters = fight.combatants.filter((each) => isCharacter(each) && !wasDeadAllAlong(each));
  return {
    name: fightName(fight.encounter),
    rounds: fight.encounter.round,
    defeated: namesOf(overcome.filter(isDefeated)),
    routed: namesOf(overcome.filter((line) => !isDefeated(line))),
    fallen: characters.filter((character) => character.defeated).map((character) => character.name),
    characterIds: characters.map((character) => character.sourceId),
    xp: overcome.reduce((sum, { xp, qty }) => sum + xp * qty, 0),
  };
}

/** A summary as a line for the session's note. Players read that, so it leaves out the name that the fight was prepared under. */
export const summaryText = ({ rounds, defeated, routed, fallen }) =>
  [
    `A fight of ${counted(rounds, 'round')}.`,
    defeated.length > 0 && `Defeated: ${defeated.join(', ')}.`,
    routed.length > 0 && `Overcome: ${routed.join(', ')}.`,
    fallen.length > 0 && `Fallen: ${fallen.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
