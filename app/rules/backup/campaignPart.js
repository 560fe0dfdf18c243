import { bookEntriesIn } from '../books';
import { childKindsOf, keyOf, parentOf, referencesTo, targetsOf } from '../kinds';
import { eachList, LISTS } from './format';

/** A campaign's share of a backup's lists: itself, its fights, and all that those own or refer to, at any remove. */
export function campaignPart(data, campaignId) {
  const kept = eachList(() => new Set());
  const byKey = eachList((name) => new Map(data[name].map((record) => [keyOf(name, record), record])));

  function keep(collection, record) {
    if (!record || kept[collection].has(record)) return;
    kept[collection].add(record);
    const key = keyOf(collection, record);
    for (const { collection: name } of childKindsOf(collection).filter((kind) => !kind.local)) {
      for (const child of data[name]) if (parentOf(name, child) === key) keep(name, child);
    }
    for (const { id } of bookEntriesIn(record)) keep('bookEntries', byKey.bookEntries.get(id));
    for (const target of targetsOf(collection, record)) {
      keep(target.collection, byKey[target.collection]?.get(target.key));
    }
  }

  keep('campaigns', byKey.campaigns.get(campaignId));
  for (const { collection, idsIn } of referencesTo('campaigns').filter((one) =>
    LISTS.includes(one.collection),
  )) {
    for (const record of data[collection]) if (idsIn(record).includes(campaignId)) keep(collection, record);
  }
  return eachList((name) => data[name].filter((record) => kept[name].has(record)));
}
