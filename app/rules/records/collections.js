import { combatant, encounter } from './fightSchemas';
import * as schemas from './schemas';

export const SETTINGS_KEY = 'settings';

/** The device value that holds when backed-up data last changed, deletes included. */
export const LAST_CHANGE = 'lastChangeAt';

export const linkKey = (link) => `${link.campaignId}|${link.entityType}|${link.entityId}`;

const inCampaign = { collection: 'campaigns', field: 'campaignId' };
const inFight = { collection: 'encounters', field: 'encounterId' };

/**
 * Every stored collection, parents before their children.
 * - `parent`: a record cannot exist without it, and is deleted with it.
 * - `memory`: 'onDemand' is loaded a parent at a time, 'never' is left to its own store, and the rest load at start.
 * - `local`: stays out of backups.
 */
export const COLLECTIONS = {
  campaigns: { schema: schemas.campaign, noun: 'campaign' },
  links: { schema: schemas.link, noun: 'link', parent: inCampaign, key: linkKey },
  parties: { schema: schemas.party, noun: 'party' },
  characters: {
    schema: schemas.character,
    noun: 'character',
    parent: { collection: 'parties', field: 'partyId' },
  },
  groups: { schema: schemas.group, noun: 'group' },
  bosses: { schema: schemas.boss, noun: 'boss' },
  encounters: { schema: encounter, noun: 'fight' },
  combatants: { schema: combatant, noun: 'combatant', parent: inFight, memory: 'never' },
  notes: { schema: schemas.note, noun: 'note', parent: inCampaign, memory: 'onDemand' },
  customItems: { schema: schemas.customItem, noun: 'item' },
  overrides: { schema: schemas.override, noun: 'edition choice' },
  settings: { schema: schemas.settings, noun: 'settings', key: () => SETTINGS_KEY },
  steps: { schema: schemas.local, parent: inFight, memory: 'never', local: true },
  drafts: { schema: schemas.local, local: true },
  device: { schema: schemas.local, local: true },
};

/** Where each kind of link points. A linked item may instead be a bundled one. */
export const LINKED = { party: 'parties', group: 'groups', boss: 'bosses', item: 'customItems' };

export const keyOf = (collection, record) => COLLECTIONS[collection].key?.(record) ?? record.id;

export function parentOf(collection, record) {
  const { parent } = COLLECTIONS[collection];
  return parent ? record[parent.field] : null;
}
