import { bookEntryCopy } from '../../books';
import { estimateCr } from '../../boss/challenge';
import { ms } from '../../dates';
import { COLLECTIONS } from '../../kinds';
import { LIMITS } from '../../limits';
import { put, remove, save } from '../../records/changes';
import { joined } from '../values';
import { recordOf } from './packing';

/** The rows that Add acts on: those ticked, as `ticks` has them or by default, and the monsters of their groups. */
export function takenRows({ rows }, ticks) {
  const ticked = rows.filter((row) => row.canTake && (ticks.get(row.id) ?? row.ticked));
  return new Set([...ticked, ...ticked.flatMap((row) => row.needs)]);
}

/** Equal members share a line, and one line holds only so many. */
function linesOf(members, field) {
  const lines = new Map();
  for (const { [field]: id, qty, edition } of members)
    if (id) lines.set(id, { total: (lines.get(id)?.total ?? 0) + qty, edition });
  return [...lines].flatMap(([id, { total, edition }]) =>
    Array.from({ length: Math.ceil(total / LIMITS.quantity) }, (_, at) => ({
      [field]: id,
      qty: Math.min(LIMITS.quantity, total - at * LIMITS.quantity),
      ...(edition && { edition }),
    })),
  );
}

function groupChanges({ id, find, members }, { now }) {
  const unknown = members.filter(({ bossId, monsterId }) => !bossId && !monsterId);
  const absent = unknown.map(({ name, qty }) => `${qty} × ${name}`).join(', ');
  const tactics = joined([find.record.tactics, absent && `No stat block was found for: ${absent}.`], '\n\n');
  // The book may be unticked, and is not stored yet in any case.
  const copies = members
    .filter(({ monster, monsterId }) => monster?.book && monster.indexRow.id === monsterId)
    .map(({ monster, monsterId }) =>
      bookEntryCopy(monster.book, 'monster', { ...recordOf(monster), id: monsterId }),
    );
  return [
    ...copies.map((copy) => put('bookEntries', { ...copy, updatedAt: now })),
    save('groups', {
      ...find.record,
      id,
      tactics,
      entries: linesOf(members, 'monsterId'),
      bosses: linesOf(members, 'bossId'),
    }),
  ];
}

const STORE = {
  books: ({ find, name, replaces }) => [
    ...(replaces ? [remove('books', replaces.id)] : []),
    save('books', { ...find.record, name }),
  ],
  groups: groupChanges,
  parties: ({ id, find }, { now }) => [
    save('parties', { ...find.record, id, createdAt: now }),
    ...find.characters.map(({ record }, order) =>
      save('characters', { ...record, id: `${id}-${order}`, partyId: id, order }),
    ),
  ],
  // Notes of one day are ordered by when they were made.
  notes: ({ id, find, day, campaigns }, { now, position }) => [
    save('notes', {
      ...find.record,
      id,
      campaignId: campaigns[0].id,
      sessionDate: day,
      createdAt: new Date(ms(now) + position).toISOString(),
    }),
  ],
  bosses({ id, find }, { name }) {
    const card = recordOf(find);
    return [save('bosses', { ...card, id, name, estimatedCr: estimateCr(card)?.cr ?? '' })];
  },
};

const storeAsItIs = ({ id, find, collection }) => [save(collection, { ...recordOf(find), id })];

/** The campaigns that the taken rows go into, and that do not exist yet. */
const newCampaigns = (taken) =>
  [...new Set([...taken].flatMap((row) => row.campaigns))].filter(({ isNew }) => isNew);

/** What stores the taken rows. `names` holds, by row id, the names that the user gave to nameless monsters. */
export function changesFor(plan, taken, { names, now }) {
  const campaigns = newCampaigns(taken).map(({ id, name, editionOverride }) =>
    save('campaigns', { id, name, editionOverride, createdAt: now }),
  );
  const records = plan.rows.flatMap((row, position) => {
    if (!taken.has(row)) return [];
    const store = STORE[row.collection] ?? storeAsItIs;
    const entityType = COLLECTIONS[row.collection].type;
    return [
      ...(row.status === 'stored' ? [] : store(row, { now, position, name: names.get(row.id) ?? row.name })),
      ...row.linkTo.map((campaign) =>
        save('links', { campaignId: campaign.id, entityType, entityId: row.id }),
      ),
    ];
  });
  return [...campaigns, ...records];
}
