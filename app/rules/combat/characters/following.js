// A fight writes each change of a character's state to their record, so the two differ only when something else has
// changed the record. The row then follows it, unless this fight has changed the same thing: that is a dispute, which
// the game master settles. A row's `baseline` is the record as it was when the row last followed it.
import { changedKeys, equal, pick } from '../../equal';
import { stateOf } from '../../party';
import { changeEach, findIn, isCharacter } from '../fight';
import { changeOwnForm, ownForm } from '../forms';
import { asCharacter, baselineOf, sheetFields, stateInFight, withState } from './state';

const isSame = (record, state, other = record) =>
  Boolean(state) && equal(stateOf(record, state), stateOf(record, other));

/**
 * A row from the first release, or from a file with only the required fields, has no baseline. If its record's
 * HP has not changed since it joined, the record has yet to hear of this fight.
 */
function adopted(combatant, record, begun) {
  const unsent = begun && combatant.hpChangedAt === record.hpChangedAt;
  const baseline = { ...baselineOf(record), unsent, ...(!unsent && { state: null }) };
  if (begun) return { ...combatant, baseline, maxHpChange: combatant.maxHp - record.maxHp };
  return { ...combatant, baseline, ...sheetFields(record) };
}

/** An edit made in the fight, such as a raised AC, stays until that same field changes on the sheet. */
function withSheet(combatant, record) {
  const [was, now] = [sheetFields(combatant.baseline), sheetFields(record)];
  const edited = changeOwnForm(combatant, (own) => ({ ...own, ...pick(now, changedKeys(was, now)) }));
  const baseline = { ...baselineOf(record), ...pick(combatant.baseline, ['state', 'unsent']) };
  return { ...withState(edited, stateInFight(edited), record.maxHp), baseline };
}

/** Whether the record differs from the row (`here`), and only in parts that this fight has left as they `were`. */
function changedOnlyElsewhere(record, were, here) {
  if (!were) return false;
  const changedFrom = (state) => changedKeys(stateOf(record, state), stateOf(record, here));
  const elsewhere = changedFrom(record);
  return elsewhere.length > 0 && !changedFrom(were).some((key) => elsewhere.includes(key));
}

function followed(given, record, begun) {
  const combatant = withSheet(given.baseline ? given : adopted(given, record, begun), record);
  const { state, unsent } = combatant.baseline;
  const here = stateInFight(combatant);
  const follows = !begun || changedOnlyElsewhere(record, state, here);
  if (follows) return { ...withState(combatant, stateOf(record)), baseline: baselineOf(record) };
  return unsent && !isSame(record, state) ? withBaseline(combatant, { unsent: false }) : combatant;
}

const withBaseline = (combatant, fields) => ({
  ...combatant,
  baseline: { ...combatant.baseline, ...fields },
});

const eachWithRecord = (fight, recordOf, change) =>
  changeEach(fight, (combatant) => {
    const record = isCharacter(combatant) && recordOf(combatant.sourceId);
    return record ? change(combatant, record) : null;
  });

/** The fight with its characters as their records, from `recordOf(id)`, now have them. */
export const followRecords = (fight, recordOf) =>
  eachWithRecord(fight, recordOf, (combatant, record) =>
    followed(combatant, record, fight.encounter.status === 'active'),
  );

/** For a fight that has followed its records: each `{ combatant, record }` that changed both here and elsewhere. */
export const disputesIn = (fight, recordOf) =>
  fight.combatants.filter(isCharacter).flatMap((combatant) => {
    const record = recordOf(combatant.sourceId);
    const agrees = !record || combatant.baseline.unsent || isSame(record, stateInFight(combatant));
    return agrees ? [] : { combatant, record };
  });

/** What an ended fight did is long settled, so on reopening, those who have changed since simply follow. */
export const forgetOwnChanges = (reopened, ended, recordOf) =>
  eachWithRecord(reopened, recordOf, (combatant, record) => {
    if (isSame(record, stateInFight(findIn(ended, combatant.id)))) return null;
    const known = combatant.baseline ? combatant : adopted(combatant, record, true);
    return withBaseline(known, { state: stateInFight(known), unsent: false });
  });

/**
 * For Undo and Redo, which lead from the `current` fight to `travelled`. A character who is no longer as the step
 * `expected` has since followed their record, as through a rest, and the step must not throw that away.
 */
export const keepLaterStates = (travelled, current, expected) =>
  changeEach(travelled, (combatant) => {
    const [now, then] = isCharacter(combatant)
      ? [current, expected].map((each) => findIn(each, combatant.id))
      : [];
    if (!now || !then || isSame(asCharacter(now), stateInFight(then))) return null;
    return withState(combatant, stateInFight(now), asCharacter(now).maxHp);
  });

/** What a step of a fight owes the records, as `changes` ([{ id, before, after }]), and the `fight` that has sent them. */
export function stateChanges(before, after) {
  const changes = before.combatants
    .filter((old) => old.baseline?.partyId)
    .map((old) => ({
      id: old.sourceId,
      before: old.baseline.unsent ? old.baseline.state : stateInFight(old),
      after: stateInFight(findIn(after, old.id) ?? old),
    }))
    .filter((change) => !equal(change.before, change.after));
  const fight = changeEach(after, (each) => each.baseline?.unsent && withBaseline(each, { unsent: false }));
  return { changes, fight };
}

/** A record takes a change only if nothing else has changed it meanwhile. */
export const takesChange = (record, change) => Boolean(record) && isSame(record, change.before);

/** A character whose record is gone, or who never had one, as the next fight recruits them. */
export function withoutRecord(combatant) {
  const own = ownForm(combatant);
  const sheet = { partyId: null, resistances: [], immunities: [], ...combatant.baseline };
  const maxHp = own.maxHp - own.maxHpChange;
  const fields = pick(own, ['name', 'ac', 'initBonus', 'level', 'order']);
  return { ...sheet, ...fields, ...stateInFight(combatant), id: combatant.sourceId, maxHp };
}
