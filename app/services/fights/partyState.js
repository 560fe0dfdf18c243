// How a fight's characters and the party's records exchange hit points.
import { isCharacter } from '../../rules/combat/fight';
import { fromCharacter } from '../../rules/combat/recruits';
import { pick } from '../../rules/equal';
import { currentHp, hpFields, inSeatOrder, isWounded } from '../../rules/party';
import { patch } from '../../rules/records/changes';

const hpChange = (character, hp, now) => ({
  id: character.id,
  before: pick(character, ['currentHp', 'hpChangedAt']),
  after: hpFields(character, hp, now),
});

const withRecords = (records, fight) =>
  fight.combatants
    .filter(isCharacter)
    .map((combatant) => [combatant, records.get('characters', combatant.sourceId)]);

const changedSinceJoining = (combatant, stored) => stored?.hpChangedAt !== combatant.hpChangedAt;

/** What End writes back: each character's HP, unless the stored HP changed after they joined. */
export const partyChangesAtEnd = ({ records, now }, fight) =>
  withRecords(records, fight).flatMap(([combatant, stored]) => {
    if (changedSinceJoining(combatant, stored)) return [];
    const hp = combatant.hp >= combatant.maxHp ? stored.maxHp : combatant.hp;
    return hp === currentHp(stored) ? [] : [hpChange(stored, hp, now())];
  });

/** The characters whose HP in this fight End will pass over for a later, different figure. */
export const overtakenIn = ({ records }, fight) =>
  withRecords(records, fight)
    .filter(
      ([combatant, stored]) =>
        stored && changedSinceJoining(combatant, stored) && currentHp(stored) !== combatant.hp,
    )
    .map(([combatant]) => combatant);

/** The party for the fight after this one, as its records stand once `partyChanges` are written. */
export function partyAfter({ records, newId }, fight, partyChanges) {
  const characters = withRecords(records, fight).map(([combatant, stored]) =>
    stored
      ? { ...stored, ...partyChanges.find((change) => change.id === stored.id)?.after }
      : { ...combatant, id: combatant.sourceId, currentHp: combatant.hp },
  );
  return inSeatOrder(characters).map((character) => fromCharacter(newId(), character));
}

/** A long rest for a fight's characters and their records alike: `{ command, partyChanges }`. */
export function restInFight({ records, now }, fight) {
  const partyChanges = [];
  const changes = withRecords(records, fight).map(([combatant, stored]) => {
    const change = stored && isWounded(stored) ? hpChange(stored, stored.maxHp, now()) : null;
    if (change) partyChanges.push(change);
    return { id: combatant.id, hpChangedAt: (change?.after ?? stored ?? combatant).hpChangedAt };
  });
  return { command: { type: 'refillHp', label: 'Long rest', changes }, partyChanges };
}

/**
 * Moves characters' stored HP to the 'before' or 'after' side of `partyChanges` ([{ id, before, after }]),
 * except where something else has changed it since.
 */
export function characterPatches({ records }, partyChanges = [], side) {
  const from = side === 'after' ? 'before' : 'after';
  return partyChanges
    .filter((change) => records.get('characters', change.id)?.hpChangedAt === change[from].hpChangedAt)
    .map((change) => patch('characters', change.id, change[side]));
}
