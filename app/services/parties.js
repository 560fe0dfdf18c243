import { hpFields, isWounded } from '../rules/party';
import { patch, put } from '../rules/records/changes';
import { integer } from '../rules/records/fields';
import { parseOrThrow } from '../rules/records/forms';
import { readInteger, sortBy } from '../rules/text';

export function setCharacterHp({ records, now }, id, typed) {
  const stored = records.get('characters', id);
  const hp = parseOrThrow(integer('HP', 0, stored.maxHp), readInteger(typed));
  return records.commit([patch('characters', id, hpFields(stored, hp, now()))]);
}

/** Puts back a deleted character, with the fields that its form does not hold. */
export const restoreCharacter = ({ records }, character) => records.commit([put('characters', character)]);

/** Everyone back to full HP. Resolves to the undo. */
export const longRest = ({ records, now }, partyId) =>
  records.commit(() =>
    records
      .children('characters', partyId)
      .filter(isWounded)
      .map((stored) => patch('characters', stored.id, hpFields(stored, stored.maxHp, now()))),
  );

/** The campaign's party: of those linked, the one that last joined one of its fights. */
export function campaignParty({ records }, campaignId) {
  const linked = records
    .children('links', campaignId)
    .filter((link) => link.entityType === 'party')
    .map((link) => link.entityId);
  const fights = records
    .all('encounters')
    .filter((row) => row.campaignId === campaignId && linked.includes(row.partyId));
  const last = sortBy(fights, (fight) => Date.parse(fight.updatedAt)).at(-1);
  return records.get('parties', last?.partyId ?? linked[0]);
}
