import { fingerprintOf } from '../../rules/bringIn/adding/fingerprint';
import { shortened } from '../../rules/bringIn/records/note';
import { belongsToCampaign } from '../../rules/kinds';
import { LIMITS } from '../../rules/limits';
import { Refusal } from '../../rules/refusal';
import { fold } from '../../rules/text';

const NOTES_TRIED = 50;
const LOOSE_NOTES = 'Imported notes';

/** The same note can be brought into two campaigns. */
export const noteId = (find, campaign) => `in-${fingerprintOf([find.fingerprint, campaign.id])}`;

/** The campaign that an earlier import made under this name, else one that has the name, else a new one. */
function campaignNamed({ records }, name, editionOverride) {
  const id = `in-${fingerprintOf(name)}`;
  const stored =
    records.get('campaigns', id) ?? records.all('campaigns').find((each) => fold(each.name) === fold(name));
  return stored ?? { id, name, editionOverride, isNew: true };
}

/** The campaign that these notes were brought into before, if there is one. */
const campaignHolding = ({ records }, notes) =>
  records.read(async (tx) => {
    for (const campaign of notes.length > 0 ? records.all('campaigns') : []) {
      const ids = notes.slice(0, NOTES_TRIED).map((note) => noteId(note, campaign));
      if ((await tx.getMany('notes', ids)).length > 0) return campaign;
    }
    return undefined;
  });

/** In the other edition, a campaign would swap the bundled monsters of its encounters for their counterparts. */
function editionOfEncounters({ finds, matches }, name) {
  const members = finds.filter((find) => find.campaigns.includes(name)).flatMap((find) => find.members ?? []);
  const paired = members.map(({ monster }) => matches.get(monster)).filter((row) => row?.counterpartId);
  if (paired.length === 0) return null;
  return paired.filter((row) => row.edition === '2014').length * 2 > paired.length ? '2014' : '2024';
}

/**
 * Resolves to `campaignsOf(find)`: the campaigns that a find goes into. That is the chosen one or, with none
 * chosen, those that its files name. Notes cannot be without one.
 */
export async function placeFinds(app, parsed, campaignId) {
  if (campaignId) {
    const chosen = app.records.get('campaigns', campaignId);
    if (!chosen) throw new Refusal('That campaign has been deleted. Choose another under “Add to”.');
    return () => [chosen];
  }
  const isLoose = (find) => belongsToCampaign(find.collection) && find.campaigns.length === 0;
  const made = new Map();
  function named(name) {
    if (!made.has(name)) made.set(name, campaignNamed(app, name, editionOfEncounters(parsed, name)));
    return made.get(name);
  }
  const forLoose =
    (await campaignHolding(app, parsed.finds.filter(isLoose))) ??
    named(shortened(parsed.title?.trim() || LOOSE_NOTES, LIMITS.campaignName));
  return (find) => (isLoose(find) ? [forLoose] : find.campaigns.map(named));
}
