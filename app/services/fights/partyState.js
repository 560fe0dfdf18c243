// How a fight's characters and the party's records exchange hit points.
import { isCharacter } from '../../rules/combat/fight';
import { fromCharacter } from '../../rules/combat/recruits';
import { pick } from '../../rules/equal';
import { currentHp, hpFields, inSeatOrder, isWounded } from '../../rules/party';

const sheetFor = (character, hp, now) => ({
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
export const sheetsAtEnd = ({ records, now }, fight) =>
  withRecords(records, fight).flatMap(([combatant, stored]) => {
    if (changedSinceJoining(combatant, stored)) return [];
    const hp = combatant.hp >= combatant.maxHp ? stored.maxHp : combatant.hp;
    return hp === currentHp(stored) ? [] : [sheetFor(stored, hp, now())];
  });

/** The characters whose HP in this fight End will pass over for a later, different figure. */
export const overtakenIn = ({ records }, fight) =>
  withRecords(records, fight)
    .filter(
      ([combatant, stored]) =>
        stored && changedSinceJoining(combatant, stored) && currentHp(stored) !== combatant.hp,
    )
    .map(([combatant]) => combatant);

/** The party for the fight after this one, as its records stand once `sheets` are written. */
export function partyAfter({ records, newId }, fight, sheets) {
  const characters = withRecords(records, fight).map(([combatant, stored]) =>
    stored
      ? { ...stored, ...sheets.find((sheet) => sheet.id === stored.id)?.after }
      : { ...combatant, id: combatant.sourceId, currentHp: combatant.hp },
  );
  return inSeatOrder(characters).map((character) => fromCharacter(newId(), character));
}

/** A long rest for a fight's characters and their records alike: `{ command, sheets }`. */
export function restInFight({ records, now }, fight) {
  const sheets = [];
  const changes = withRecords(records, fight).map(([combatant, stored]) => {
    const sheet = stored && isWounded(stored) ? sheetFor(stored, stored.maxHp, now()) : null;
    if (sheet) sheets.push(sheet);
    return { id: combatant.id, hpChangedAt: (sheet?.after ?? stored ?? combatant).hpChangedAt };
  });
  return { command: { type: 'refillHp', label: 'Long rest', changes }, sheets };
}
