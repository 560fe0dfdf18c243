import { lastChange } from '../rules/dates';
import { changedKeys } from '../rules/equal';
import { stateOf, UNHURT } from '../rules/party';
import { patch, put } from '../rules/records/changes';
import { sortBy } from '../rules/text';
import { editionFor } from './editions';
import { campaignsUsing } from './links';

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

/** That of the campaign it was opened from, else of the only one that has it. */
export function editionOfParty(app, partyId, campaignId) {
  const linking = campaignsUsing(app, 'party', partyId);
  return editionFor(app, campaignId ?? (linking.length === 1 ? linking[0].id : null));
}

/** The campaign's party: of those linked, the one that last joined one of its fights. */
export function campaignParty({ records, now }, campaignId) {
  const linked = records
    .children('links', campaignId)
    .filter((link) => link.entityType === 'party')
    .map((link) => link.entityId);
  const fights = records
    .all('encounters')
    .filter((row) => row.campaignId === campaignId && linked.includes(row.partyId));
  const today = now();
  const last = sortBy(fights, (fight) => lastChange(fight, today)).at(-1);
  return records.get('parties', last?.partyId ?? linked[0]);
}
