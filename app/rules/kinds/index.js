import { bookEntryKindFor, bookKind } from './book';
import { bossKind } from './boss';
import { campaignKind } from './campaign';
import { characterKind } from './character';
import { combatantKind } from './combatant';
import { customItemKind } from './customItem';
import { deletionKind } from './deletion';
import { deviceValueKind } from './deviceValue';
import { draftKind } from './draft';
import { encounterKind } from './encounter';
import { groupKind } from './group';
import { linkKindFor } from './link';
import { noteKind } from './note';
import { overrideKind } from './override';
import { pageKind } from './page';
import { partyKind } from './party';
import { settingsKind } from './settings';
import { spellKind } from './spell';
import { stepKind } from './step';
import { versionKind } from './version';

// docs/architecture.md says what each field of a kind means, and how to add one.

/** Parents come before their children. The hub's sections and a backup's lists keep this order. */
const LISTED = [
  partyKind,
  characterKind,
  groupKind,
  bossKind,
  encounterKind,
  combatantKind,
  noteKind,
  pageKind,
  customItemKind,
  spellKind,
  bookKind,
  overrideKind,
  settingsKind,
  stepKind,
  draftKind,
  deviceValueKind,
  versionKind,
  deletionKind,
];

export const HUB_KINDS = LISTED.filter((kind) => kind.inHub);

/** A campaign owns its notes, and links to the rest of what its hub shows. */
export const LINKABLE_KINDS = HUB_KINDS.filter((kind) => !kind.parent);

const LIBRARY_KINDS = LISTED.filter((kind) => kind.library);

export const KINDS = [campaignKind, linkKindFor(LINKABLE_KINDS), ...LISTED, bookEntryKindFor(LIBRARY_KINDS)];

/** Each kind by its collection's name. */
export const COLLECTIONS = Object.fromEntries(KINDS.map((kind) => [kind.collection, kind]));

const BY_TYPE = new Map(KINDS.filter((kind) => kind.type).map((kind) => [kind.type, kind]));

/** Undefined for a type that this version lacks. */
export const kindOfType = (type) => BY_TYPE.get(type);

/** The kind that holds the user's own 'monster', 'item' or 'spell'. */
export const kindOfLibraryType = (type) => LIBRARY_KINDS.find((kind) => kind.library.type === type);

/** Whether a campaign owns this collection's records, and does not just link them. */
export const belongsToCampaign = (collection) =>
  COLLECTIONS[collection].parent?.collection === campaignKind.collection;

export const keyOf = (collection, record) => COLLECTIONS[collection].key?.(record) ?? record.id;

export function parentOf(collection, record) {
  const { parent, listedBy = parent?.field } = COLLECTIONS[collection];
  return listedBy ? record[listedBy] : null;
}

export const childKindsOf = (collection) => KINDS.filter((kind) => kind.parent?.collection === collection);

/** Every reference to a collection, each with the `collection` that it is from. */
export const referencesTo = (target) =>
  KINDS.flatMap(({ collection, references = [] }) =>
    references.filter(({ to }) => to === target).map((reference) => ({ ...reference, collection })),
  );

/** The records that one refers to, as `{ collection, key, mustExist }`. */
export const targetsOf = (collection, record) =>
  (COLLECTIONS[collection].references ?? []).flatMap(({ to, idsIn, required, mayBeElsewhere }) =>
    idsIn(record).map((key) => ({ collection: to, key, mustExist: Boolean(required && !mayBeElsewhere) })),
  );

/** The fields of a large kind that are kept in memory. */
export const indexFieldsOf = (collection) => ['id', 'updatedAt', ...COLLECTIONS[collection].index];
