import { linkKey } from '../../app/rules/kinds/link';
import { prepareExport } from '../../app/services/backup/exporting';
import { deleteRecord } from '../../app/services/records';
import { takeBack } from '../../app/services/undo';
import { dataOf, importFile, preview } from '../support/backupApp';
import { add } from '../support/builders';
import { edit, entriesOf } from '../support/history';
import { GOBLIN, preparedApp } from '../support/preparedApp';
import { createTestApp } from '../support/testApp';

const linkTo = ({ campaignId, groupId }) => linkKey({ campaignId, entityType: 'group', entityId: groupId });
const LINE = { monsterId: GOBLIN, qty: 2, name: 'Snik', ally: true, round: 3 };
const PET = { monsterId: GOBLIN, name: 'Nib', kind: 'companion' };

/** A collection, the record's key, the fields of one phone, those of the other, and whose History shows them. */
const EDITS = [
  [
    'groups',
    ({ groupId }) => groupId,
    { entries: [LINE], inLair: true },
    { gold: 50, tactics: 'Hide' },
    'groups',
  ],
  ['parties', ({ partyId }) => partyId, { gold: 310 }, { milestones: true }, 'parties'],
  [
    'characters',
    () => 'aria',
    { xp: 1000, perception: 14 },
    { notes: 'Afraid', companions: [PET] },
    'parties',
  ],
  ['links', linkTo, { played: true }, { holder: 'Aria ×2, Borin' }, 'links'],
  ['campaigns', ({ campaignId }) => campaignId, { partyId: 'other' }, { name: 'Thaw' }, 'campaigns'],
];

test.each(EDITS)(
  'what is prepared in %s is backed up, merged and kept in History',
  async (collection, keyOf, mine, theirs, shownIn) => {
    const { app, ...world } = await preparedApp();
    const key = keyOf(world);
    const other = await createTestApp({ now: app.now });
    await importFile(other, await dataOf(app), 'replace');
    await edit(app, collection, key, mine);
    await edit(other, collection, key, theirs);
    await (await preview(app, (await prepareExport(other)).bytes)).apply();
    expect(app.records.get(collection, key)).toMatchObject({ ...mine, ...theirs });

    const entries = await entriesOf(app, shownIn, shownIn === collection ? key : world.partyId);
    const fields = entries.flatMap(({ changes }) => changes.map(({ field }) => field));
    expect(fields).toEqual(expect.arrayContaining(Object.keys({ ...mine, ...theirs })));
  },
);

test('a boss that is deleted stops being a companion, until that is undone', async () => {
  const { app } = await preparedApp();
  const { id: bossId } = await add(app, 'bosses');
  const companions = [PET, { bossId, name: '', kind: 'polymorph' }];
  await edit(app, 'characters', 'aria', { companions });
  const undo = await deleteRecord(app, 'boss', bossId);
  expect(app.records.get('characters', 'aria').companions).toEqual([PET]);
  await takeBack(app, undo);
  expect(app.records.get('characters', 'aria').companions).toEqual(companions);
});
