import { characterKind } from '../../rules/kinds/character';
import { partyKind } from '../../rules/kinds/party';
import { describeParty, inSeatOrder, needsRest } from '../../rules/party';
import { remove, save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { dotted, grouped, typedInteger } from '../../rules/text';
import { campaignsUsing, linkOnCreate, stampRemoval } from '../links';

const NUMBERS = ['ac', 'maxHp', 'initBonus', 'level'];

export const blankCharacter = (id) => ({ id, name: '', ac: '', maxHp: '', initBonus: '', level: '' });

/** A new row starts with the level of the one above, so a level alone does not make a character. */
export const isBlankCharacter = (row) =>
  ['name', 'ac', 'maxHp', 'initBonus'].every((key) => row[key].trim() === '');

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
  blankRows: { characters: blankCharacter() },
  isBlankRow: isBlankCharacter,

  toValues({ records, newId }, { id }) {
    const rows = inSeatOrder(records.children('characters', id)).map((stored) => ({
      id: stored.id,
      name: stored.name,
      ...Object.fromEntries(NUMBERS.map((key) => [key, typedInteger(stored[key])])),
    }));
    const characters = rows.length ? rows : [blankCharacter(newId())];
    const { name = '', gold = null } = records.get('parties', id) ?? {};
    return { name, gold: typedInteger(gold), characters, removed: [] };
  },

  validate({ name, gold, characters, removed }) {
    const head = checkForm(partyKind.schema, { name, gold }, ['gold']);
    const errors = { ...head.errors };
    const rows = characters.flatMap((row, at) => {
      if (isBlankCharacter(row)) return [];
      const checked = checkForm(
        characterKind.schema,
        { ...row, initBonus: row.initBonus.trim() || '0' },
        NUMBERS,
      );
      for (const [key, error] of Object.entries(checked.errors ?? {}))
        errors[`characters.${at}.${key}`] = error;
      return [checked.value];
    });
    const emptied = characters.filter(isBlankCharacter).map((row) => row.id);
    if (Object.keys(errors).length) return { errors };
    return { value: { ...head.value, characters: rows, removed: [...removed, ...emptied] } };
  },

  toChanges: (app, { name, gold, characters, removed }, target) => [
    save('parties', { id: target.id, name, gold, ...(target.isNew && { createdAt: app.now() }) }),
    ...removingCharacters(app, target.id, removed),
    ...characters.map((row, order) => save('characters', { ...row, partyId: target.id, order })),
    ...linkOnCreate(app, target, 'party'),
  ],
};

export const partyType = {
  kind: partyKind,
  form: partyForm,
  icon: 'account-group',
  editor: 'PartyEditor',
  about: 'A party holds your players’ characters, ready for any fight.',
  hint: 'Add your players’ characters once, for every fight.',
  joinsFights: true,

  summary({ records }, party) {
    const characters = records.children('characters', party.id);
    const gold = party.gold > 0 && `${grouped(party.gold)}\u00a0gp`;
    return { facts: dotted(describeParty(characters), gold), wounded: characters.some(needsRest) };
  },

  searchText: ({ records }, { id }) =>
    records.children('characters', id).flatMap(({ name, notes }) => [name, notes && `${name}: ${notes}`]),
};
