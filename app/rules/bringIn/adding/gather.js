import { BOOK_ABOVE, bookEntryId, ENTRY_TYPES } from '../../books';
import { belongsToCampaign } from '../../kinds';
import { LIMITS } from '../../limits';
import { skipped } from '../findings';
import { shortened } from '../records/note';
import { fingerprintOf } from './fingerprint';

// A find is a packed finding, once however often the files hold it. It also has:
// - `campaigns`: the names of the campaigns that its files put it in.
// - `standsAlone`: whether it is more than a member of a group.
// - `book`: the book that it is in, if it is.
// - `characters`, for a party.

const isEntry = (finding) => finding.bytes && !finding.embedded;

function bookOf(title, entries) {
  const fingerprint = fingerprintOf(entries.map((entry) => entry.fingerprint));
  const counts = ENTRY_TYPES.map((type) => [
    `${type}s`,
    entries.filter((entry) => entry.type === type).length,
  ]);
  const name = shortened(title.replaceAll('_', ' ').trim() || 'Book', LIMITS.campaignName);
  const record = { id: `book-${fingerprint}`, name, ...Object.fromEntries(counts) };
  for (const entry of entries) {
    entry.book ??= record;
    entry.indexRow.id = bookEntryId(entry.type, entry.fingerprint);
  }
  return {
    collection: 'books',
    name,
    fingerprint,
    record,
    entries,
    doubts: [],
    campaigns: [],
    standsAlone: true,
  };
}

function partyOf(campaign, characters) {
  const name = campaign ? `${campaign} party` : shortened(`${characters[0].name}’s party`, LIMITS.name);
  return {
    collection: 'parties',
    name,
    fingerprint: fingerprintOf(characters.map(({ fingerprint }) => fingerprint).sort()),
    record: { name },
    characters,
    doubts: characters.flatMap((character) => character.doubts.map((doubt) => `${character.name}: ${doubt}`)),
  };
}

/**
 * Joins what was read into `{ finds, skipped }`. Each of `sources` is one chosen file, as `{ title, findings }`,
 * in which `{ campaign: null }` marks the start of each file of a zip.
 */
export function gather(sources) {
  const finds = new Map();
  const players = new Map();
  const left = [];

  function register(finding, campaign, standsAlone) {
    // A note belongs to its campaign, while anything else can be shared by two.
    const key = `${finding.collection} ${finding.fingerprint} ${belongsToCampaign(finding.collection) ? campaign : ''}`;
    if (!finds.has(key)) finds.set(key, { ...finding, campaigns: [], standsAlone });
    const find = finds.get(key);
    if (!finding.embedded) find.embedded = false;
    if (standsAlone) find.standsAlone = true;
    if (standsAlone && campaign && !find.campaigns.includes(campaign)) find.campaigns.push(campaign);
    return find;
  }

  for (const source of sources) {
    let { title } = source;
    let campaign = null;
    const entries = new Set();
    for (const finding of source.findings) {
      if (finding.skipped) left.push(finding);
      else if ('campaign' in finding)
        campaign = finding.campaign && shortened(finding.campaign, LIMITS.campaignName);
      else if ('title' in finding) title = source.isZip ? title : finding.title;
      else if (finding.collection === 'characters') {
        if (!players.has(campaign)) players.set(campaign, new Map());
        players.get(campaign).set(finding.fingerprint, finding);
      } else {
        const members = finding.members?.map((member) => ({
          ...member,
          monster: member.monster && register(member.monster, campaign, false),
        }));
        const before = finds.size;
        const find = register({ ...finding, members }, campaign, true);
        const isRepeat = isEntry(finding) ? entries.has(find) : finds.size === before && !finding.embedded;
        if (isRepeat) left.push(skipped(find.name, 'It is there twice, word for word, and is taken once.'));
        if (isEntry(finding)) entries.add(find);
      }
    }
    if (entries.size > BOOK_ABOVE) {
      const book = bookOf(title, [...entries]);
      if (!finds.has(book.record.id)) finds.set(book.record.id, book);
    }
  }
  for (const [campaign, characters] of players)
    register(partyOf(campaign, [...characters.values()]), campaign, true);
  return { finds: [...finds.values()], skipped: left };
}
