// How the open fight and the party's records stay in step. The rules are in `rules/combat/characters/`.
import {
  disputesIn,
  followRecords,
  forgetOwnChanges,
  stateChanges,
  takesChange,
  withoutRecord,
} from '../../rules/combat/characters/following';
import { applyCommand } from '../../rules/combat/commands';
import { isCharacter, renumber, withEncounter } from '../../rules/combat/fight';
import { fromCharacter } from '../../rules/combat/recruits';
import { whyNoRoom } from '../../rules/combat/roster';
import { idsOf } from '../../rules/lists';
import { inSeatOrder } from '../../rules/party';
import { statePatch } from '../parties';

const finder = (records) => (id) => records.get('characters', id);

const isAbsent = ({ encounter, combatants }, { id }) =>
  !encounter.leftOut.includes(id) && !combatants.some((each) => each.sourceId === id);

/** A setup gains those who join its party, and loses those who are deleted from it. It outlives a whole party. */
function followMembers({ records, newId, die }, fight) {
  const { partyId } = fight.encounter;
  const isDeleted = ({ baseline, sourceId }) =>
    baseline && records.get('parties', baseline.partyId) && !records.get('characters', sourceId);
  const isMissing = (member) => isAbsent(fight, member);
  const staying = fight.combatants.filter((each) => !isDeleted(each));
  const joining = partyId ? inSeatOrder(records.children('characters', partyId).filter(isMissing)) : [];
  const left = staying.length < fight.combatants.length ? renumber({ ...fight, combatants: staying }) : fight;
  if (!joining.length || whyNoRoom(staying.length, joining.length)) return left;
  const recruits = joining.map((character) => fromCharacter(newId(), character));
  return applyCommand(left, { type: 'addCombatants', recruits }, die);
}

/** The first release did not list whom a fight left out. They are the members whom it knew of when last saved. */
function noteAbsentees({ records }, fight) {
  const { id, partyId, leftOut } = fight.encounter;
  const isUnfollowed = (each) =>
    isCharacter(each) && !each.baseline && records.get('characters', each.sourceId);
  if (!partyId || !fight.combatants.some(isUnfollowed)) return fight;
  const savedAt = Date.parse(records.get('encounters', id)?.updatedAt);
  const absent = records
    .children('characters', partyId)
    .filter((member) => isAbsent(fight, member) && !(Date.parse(member.updatedAt) > savedAt));
  return absent.length ? withEncounter(fight, { leftOut: [...leftOut, ...idsOf(absent)] }) : fight;
}

/** The open fight with its characters as they now are. It keeps its identity if they are as they were. */
export function followParty(app, openFight) {
  if (!openFight) return openFight;
  const { steps } = openFight;
  const fight = noteAbsentees(app, openFight.fight);
  const members = fight.encounter.status === 'setup' ? followMembers(app, fight) : fight;
  const followed = followRecords(members, finder(app.records));
  // What was undone can't be redone among other people.
  if (members !== fight)
    return { ...openFight, fight: followed, steps: steps.filter((step) => !step.undone) };
  return followed === openFight.fight ? openFight : { ...openFight, fight: followed };
}

export const disputesOf = ({ records }, openFight) =>
  openFight ? disputesIn(openFight.fight, finder(records)) : [];

/** For a step from one open fight to the next: the `openFight` to keep, and `patches()` for the commit that saves it. */
export function shareWithParty(app, before, after) {
  const { changes, fight } = stateChanges(before.fight, after.fight);
  const patches = () =>
    changes
      .filter((change) => takesChange(app.records.get('characters', change.id), change))
      .map((change) => statePatch(app, change.id, change.after));
  return { openFight: { ...after, fight }, patches };
}

export const asReopened = ({ records }, reopened, ended) => ({
  ...reopened,
  fight: forgetOwnChanges(reopened.fight, ended.fight, finder(records)),
});

/** The characters of an ended fight, as recruits for the next. */
export function partyAfter({ records, newId }, fight) {
  const characters = fight.combatants
    .filter(isCharacter)
    .map((combatant) => records.get('characters', combatant.sourceId) ?? withoutRecord(combatant));
  return inSeatOrder(characters).map((character) => fromCharacter(newId(), character));
}
