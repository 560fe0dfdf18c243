import * as v from 'valibot';
import * as f from '../records/fields';
import { optionalReference } from '../records/references';

const schema = f.record({
  id: f.id(),
  campaignId: f.id('Campaign'),
  /** The field of a note that lists it. */
  field: v.nullish(f.oneOf('Kind', ['npcs', 'locations']), 'npcs'),
  name: f.name(),
  aliases: f.listOf('Other names', f.name('Another name')),
  about: f.text('Description'),
  secret: f.text('Secret'),
  /** What it fights as: one of the library's monsters, or a boss. */
  monsterId: f.orNull(f.id('Monster')),
  /** With one, the monster stays in that edition whatever the campaign's. */
  edition: f.orNull(f.edition),
  bossId: f.orNull(f.id('Boss')),
  updatedAt: f.updatedAt,
});

/** What the user has added to an NPC or a place. The rest of its page comes from the notes. */
export const pageKind = {
  collection: 'pages',
  schema,
  noun: 'page',
  plural: 'pages',
  type: 'page',
  countPosition: 8,
  parent: { collection: 'campaigns', field: 'campaignId' },
  references: [optionalReference('bosses', 'bossId')],
  loads: 'byParent',
  madeAnywhere: true,
  mergesTogether: { statBlock: ['monsterId', 'edition', 'bossId'] },
  unversioned: ['field'],
};
