// One campaign, to take elsewhere. Neither file counts as an export of everything.
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { dumpOfBodies } from '../../data/repository/dump';
import { campaignPart } from '../../rules/backup/campaignPart';
import { backupName, eachList } from '../../rules/backup/format';
import { noteFiles } from '../../rules/backup/noteFiles';
import { fileName } from '../../rules/fileName';
import { Refusal } from '../../rules/refusal';
import { checkedFile, MIME_TYPE } from './exporting';
import { joined } from './pieces';
import { currentState } from './state';

function campaignName({ records }, id) {
  const campaign = records.get('campaigns', id);
  if (!campaign) throw new Refusal('That campaign has been deleted.');
  return campaign.name;
}

/** A backup file of one campaign with all that it links: `{ name, mimeType, bytes, problem }`. */
export async function prepareCampaignExport(app, id) {
  const { data } = await currentState(app);
  const campaign = campaignName(app, id);
  const part = campaignPart(data, id);
  const lists = eachList((name) => dumpOfBodies(part[name].map((record) => JSON.stringify(record))));
  const exportedAt = app.now();
  const settings = { ...data.settings, lastExportAt: null };
  return {
    name: backupName(exportedAt, campaign),
    mimeType: MIME_TYPE,
    ...(await checkedFile(app, { lists, settings }, { exportedAt, campaign })),
  };
}

/** A zip with a Markdown file for each note and page. They are not compressed, which would only make the user wait. */
export async function prepareNotesExport(app, id) {
  await app.records.flush();
  const [notes, pages] = await app.records.read(async (tx) => [
    await tx.list('notes', id),
    await tx.list('pages', id),
  ]);
  const name = fileName(`${campaignName(app, id)} notes`, '.zip');
  if (notes.length + pages.length === 0) throw new Refusal('This campaign has no notes yet.');
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, text] of noteFiles(notes, pages)) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(strToU8(text), true);
    await app.yieldToUi();
  }
  zip.end();
  return { name, mimeType: 'application/zip', bytes: joined(chunks) };
}
