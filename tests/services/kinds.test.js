import { countsOf } from '../../app/rules/backup/format';
import { cautions } from '../../app/rules/backup/preview';
import { KINDS } from '../../app/rules/kinds';
import { remove } from '../../app/rules/records/changes';
import { search } from '../../app/rules/search/search';
import { prepareExport } from '../../app/services/backup/exporting';
import { deleteCampaign } from '../../app/services/campaigns';
import { summariseCampaign } from '../../app/services/campaigns/campaignSummary';
import { loadForForm } from '../../app/services/editing';
import { hubContents, lazyIndex, loadHub } from '../../app/services/campaigns/hub';
import { RECORD_TYPES } from '../../app/services/kinds';
import { addLinks } from '../../app/services/links';
import { deleteRecord, summariseRecord, usesOf } from '../../app/services/records';
import { takeBack } from '../../app/services/undo';
import { createEditor } from '../../app/store/editorStore';
import { dataOf, importFile, jsonOf, preview } from '../support/backupApp';
import { sample } from '../support/backups';
import { add, USUAL } from '../support/builders';
import { createSqliteApp, createTestApp } from '../support/testApp';

const NAME = 'Quillfeather';

/** The usual record of a kind, as it would be typed into its form. */
function typedInto(values, collection) {
  const nameField = 'name' in values ? 'name' : 'title';
  const usual = Object.entries(USUAL[collection]).filter(([field]) => values[field] === '');
  return {
    ...values,
    ...Object.fromEntries(usual.map(([field, value]) => [field, String(value)])),
    [nameField]: NAME,
  };
}

describe.each(Object.values(RECORD_TYPES))(
  'every kind: $type',
  ({ type, collection, form, inHub, parent, library }) => {
    let app, campaignId, id;

    beforeEach(async () => {
      app = await createSqliteApp();
      campaignId = (await add(app, 'campaigns')).id;
      await loadHub(app, campaignId);
      await loadForForm(app, form, { campaignId });
      const editor = createEditor(app, form, { campaignId });
      editor.set(typedInto(editor.get().values, collection));
      expect(await editor.finish()).toBe(true);
      id = editor.id;
      app = await app.restart();
    });

    /** Where the record shows on a phone. */
    async function placesOn(phone) {
      await loadHub(phone, campaignId);
      const entries = Object.values(hubContents(phone, campaignId).entries).flat();
      const found = search(lazyIndex(phone, entries)(), 'quillfea').found;
      if (library) await phone.library.loadList(library.type);
      return {
        stored: Boolean(await phone.repository.get(collection, id)),
        counted: summariseCampaign(phone, phone.records.get('campaigns', campaignId)).counts[type] === 1,
        found: found.some(({ entry }) => entry.id === id && entry.type === type),
        inLibrary: Boolean(library && phone.library.list(library.type).some((row) => row.id === id)),
      };
    }
    const EVERYWHERE = {
      stored: true,
      counted: Boolean(inHub),
      found: Boolean(inHub),
      inLibrary: Boolean(library),
    };
    const NOWHERE = { stored: false, counted: false, found: false, inLibrary: false };

    test('is made in a campaign, counted there and found by a search', async () => {
      expect(await placesOn(app)).toEqual(EVERYWHERE);
    });

    test('is deleted with its links, and Undo brings back exactly what there was', async () => {
      const before = await dataOf(app);
      const undo = await (parent
        ? app.records.commit([remove(collection, id)])
        : deleteRecord(app, type, id));
      expect(await placesOn(app)).toEqual(NOWHERE);
      expect(app.records.all('links')).toEqual([]);
      expect(await takeBack(app, undo)).toBe(true);
      expect(await placesOn(app)).toEqual(EVERYWHERE);
      expect(await dataOf(app)).toEqual(before);
    });

    test('is exported and counted, and merges into another phone once', async () => {
      const { bytes } = await prepareExport(app);
      expect(countsOf(jsonOf({ bytes }).data).filter(Boolean)).toEqual([1, 1]);
      const other = await createSqliteApp();
      await importFile(other, bytes, 'merge');
      await importFile(other, bytes, 'merge');
      expect(await placesOn(other)).toEqual(EVERYWHERE);
      expect((await dataOf(other))[collection]).toEqual((await dataOf(app))[collection]);
    });

    if (!inHub || parent) return;

    test('links to a second campaign, and outlives both', async () => {
      const second = await add(app, 'campaigns', { name: 'Salt Road' });
      await addLinks(app, [campaignId, second.id], type, [id]);
      expect(usesOf(app, type, id).campaigns.map(({ name }) => name)).toEqual(['Frost Crown', 'Salt Road']);
      expect(summariseRecord(app, type, id, second.id)).toMatchObject({
        name: NAME,
        uses: 'also in 1 other',
      });
      for (const each of [campaignId, second.id]) await deleteCampaign(app, each);
      expect(await app.repository.get(collection, id)).toMatchObject({ name: NAME });
    });
  },
);

test('each kind that has a type can be edited, and each count has a position of its own', () => {
  expect(Object.keys(RECORD_TYPES)).toEqual(KINDS.flatMap((kind) => kind.type ?? []));
  const positions = KINDS.flatMap((kind) => kind.countPosition ?? []).sort((a, b) => a - b);
  expect(positions).toEqual([...positions.keys()]);
});

test('a link of a type that this version lacks is skipped and reported, and the rest imports', async () => {
  const app = await createTestApp();
  const { data } = sample();
  const links = [{ ...data.links[0], entityType: 'vehicle' }, ...data.links];
  const imports = await preview(app, { ...data, links });
  const { plan, backup } = imports.get();
  expect(cautions(plan, backup)).toEqual([expect.stringMatching(/^1 link is skipped.* “vehicle”/)]);
  await imports.apply();
  expect(app.records.all('links')).toHaveLength(data.links.length);
});
