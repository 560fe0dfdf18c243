import { ms } from '../rules/dates';
import { changedKeys } from '../rules/equal';
import { stateOf, UNHURT } from '../rules/party';
import { patch, put } from '../rules/records/changes';
import { sortBy } from '../rules/text';
import { editionFor } from './editions';
import { campaignOfRecord, findLink, linking, linksOf } from './links';

export const statePatch = ({ now }, id, state) => patch('characters', id, { ...state, hpChangedAt: now() });

/** Sets any fields of a character's state or defences. Resolves to the undo. */
export function changeCharacter(app, id, fields) {
  const changesState = Object.keys(fields).some((key) => key in UNHURT);
  return app.records.commit([changesState ? statePatch(app, id, fields) : patch('characters', id, fields)]);
}

/** Puts back a deleted character, with the fields that its form does not hold. */
export const restoreCharacter = ({ records }, character) => records.commit([put('characters', character)]);

/** Gives each character the state that `rested(character)` returns. Resolves to the undo. */
export const restParty = (app, partyId, rested) =>
  app.records.commit(() =>
    app.records
      .children('characters', partyId)
      .filter((stored) => changedKeys(stateOf(stored), rested(stored)).length)
      .map((stored) => statePatch(app, stored.id, rested(stored))),
  );

export const editionOfParty = (app, partyId, campaignId) =>
  editionFor(app, campaignOfRecord(app, 'party', partyId, campaignId));

/** A campaign's parties, in the order that they were linked. */
function partiesOf(app, campaignId) {
  const linked = linksOf(app, campaignId, 'party').map((link) => ({
    party: app.records.get('parties', link.entityId),
    place: link.order ?? -1,
  }));
  const oldestFirst = sortBy(linked, ({ party }) => `${party.createdAt} ${party.id}`);
  return sortBy(oldestFirst, ({ place }) => place).map(({ party }) => party);
}

/** The party that a campaign's Run takes: the chosen one, else the one that last fought, else the first linked. */
export function campaignParty(app, campaignId) {
  const parties = partiesOf(app, campaignId);
  if (parties.length < 2) return parties[0];
  const linked = (id) => parties.find((party) => party.id === id);
  const chosen = linked(app.records.get('campaigns', campaignId).partyId);
  if (chosen) return chosen;
  const fought = app.records
    .all('encounters')
    .filter((fight) => fight.campaignId === campaignId && fight.status !== 'setup' && linked(fight.partyId));
  return linked(sortBy(fought, (fight) => ms(fight.createdAt)).at(-1)?.partyId) ?? parties[0];
}

/** Makes a party the campaign's, and links it if need be. Resolves to the undo. */
export const chooseParty = (app, campaignId, partyId) =>
  app.records.commit(() => [
    ...(findLink(app, campaignId, 'party', partyId) ? [] : linking(app, campaignId, 'party', [partyId])),
    patch('campaigns', campaignId, { partyId }),
  ]);
