import { LIMITS } from '../rules/limits';
import { save } from '../rules/records/changes';
import { LINKED } from '../rules/records/collections';
import { Refusal } from '../rules/refusal';
import { byName } from '../rules/text';
import { campaignsUsing, linkOnCreate } from './links';

const COPY_MARK = / \(copy(?: \d+)?\)$/;

/** "Ogres (copy)", then "Ogres (copy 2)", shortened where the mark would not fit. */
function copyName(name, taken) {
  const letters = [...name.replace(COPY_MARK, '')];
  for (let number = 1; ; number += 1) {
    const mark = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const candidate = letters.slice(0, LIMITS.name - mark.length).join('') + mark;
    if (!taken.has(candidate)) return candidate;
  }
}

/** Copies a party (with its characters), group, boss or custom item, linked to `campaignId` alone. Resolves to the copy. */
export async function duplicateRecord(app, type, id, campaignId) {
  const { records, newId, now } = app;
  const collection = LINKED[type];
  const copyId = newId();
  await records.flush();
  await records.commit(() => {
    const original = records.get(collection, id);
    if (!original) throw new Refusal(`That ${type} has been deleted.`);
    const name = copyName(original.name, new Set(records.all(collection).map((record) => record.name)));
    const characters = type === 'party' ? records.children('characters', id) : [];
    return [
      save(collection, { ...original, id: copyId, name, ...(original.createdAt && { createdAt: now() }) }),
      ...characters.map((row) => save('characters', { ...row, id: newId(), partyId: copyId })),
      ...linkOnCreate(app, { id: copyId, campaignId, isNew: true }, type),
    ];
  });
  return records.get(collection, copyId);
}

/** The campaigns that link a record, and the groups that hold it, by name. */
export function usesOf(app, type, id) {
  const holdsIt = (group) => group.bosses.some((entry) => entry.bossId === id);
  return {
    campaigns: byName(campaignsUsing(app, type, id)),
    groups: type === 'boss' ? byName(app.records.all('groups').filter(holdsIt)) : [],
  };
}
