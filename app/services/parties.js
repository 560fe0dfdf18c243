import { hpFields, inSeatOrder, isWounded } from '../rules/party';
import { patch, remove, save } from '../rules/records/changes';
import { integer } from '../rules/records/fields';
import { parseOrThrow, checkForm } from '../rules/records/forms';
import { character, party } from '../rules/records/schemas';
import { readInteger, sortBy, typedInteger } from '../rules/text';
import { campaignsUsing, linkOnCreate, stampRemoval } from './links';

const NUMBERS = ['ac', 'maxHp', 'initBonus', 'level'];

export const blankCharacter = (id) => ({ id, name: '', ac: '', maxHp: '', initBonus: '', level: '' });

export const isBlankCharacter = (row) => ['name', ...NUMBERS].every((key) => row[key].trim() === '');

function removingCharacters(app, partyId, ids) {
  const stored = ids.filter((id) => app.records.get('characters', id));
  const campaigns = stored.length ? campaignsUsing(app, 'party', partyId) : [];
  return [
    ...stored.map((id) => remove('characters', id)),
    ...campaigns.map(({ id }) => stampRemoval(app, id)),
  ];
}

export const partyForm = {
  collection: 'parties',

  toValues({ records, newId }, { id }) {
    const rows = inSeatOrder(records.children('characters', id)).map((stored) => ({
      id: stored.id,
      name: stored.name,
      ...Object.fromEntries(NUMBERS.map((key) => [key, typedInteger(stored[key])])),
    }));
    const characters = rows.length ? rows : [blankCharacter(newId())];
    return { name: records.get('parties', id)?.name ?? '', characters, removed: [] };
  },

  validate({ name, characters, removed }) {
    const head = checkForm(party, { name });
    const errors = { ...head.errors };
    const rows = characters.flatMap((row, at) => {
      if (isBlankCharacter(row)) return [];
      const checked = checkForm(character, { ...row, initBonus: row.initBonus.trim() || '0' }, NUMBERS);
      for (const [key, error] of Object.entries(checked.errors ?? {}))
        errors[`characters.${at}.${key}`] = error;
      return [checked.value];
    });
    const emptied = characters.filter(isBlankCharacter).map((row) => row.id);
    if (Object.keys(errors).length) return { errors };
    return { value: { ...head.value, characters: rows, removed: [...removed, ...emptied] } };
  },

  toChanges: (app, { name, characters, removed }, target) => [
    save('parties', { id: target.id, name, ...(target.isNew && { createdAt: app.now() }) }),
    ...removingCharacters(app, target.id, removed),
    ...characters.map((row, order) => save('characters', { ...row, partyId: target.id, order })),
    ...linkOnCreate(app, target, 'party'),
  ],
};

export function setCharacterHp({ records, now }, id, typed) {
  const stored = records.get('characters', id);
  const hp = parseOrThrow(integer('HP', 0, stored.maxHp), readInteger(typed));
  return records.commit([patch('characters', id, hpFields(stored, hp, now()))]);
}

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
