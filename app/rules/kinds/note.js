import * as v from 'valibot';
import { LIMITS } from '../limits';
import * as f from '../records/fields';

const schema = f.record({
  id: f.id(),
  campaignId: f.id('Campaign'),
  title: f.name('Title', LIMITS.noteTitle),
  sessionDate: f.day('Date'),
  summary: f.text('Summary'),
  keyEvents: f.text('Key events'),
  npcs: f.text('NPCs'),
  locations: f.text('Locations'),
  plans: f.text('Next-session plans'),
  /** The name of the campaign that this is a copy from. */
  copiedFrom: v.optional(f.line('Copied from')),
  /** Orders the notes of one day. A backup file may leave it out. */
  createdAt: v.optional(f.createdAt),
  updatedAt: f.updatedAt,
});

export const noteKind = {
  collection: 'notes',
  schema,
  noun: 'note',
  plural: 'notes',
  type: 'note',
  inHub: true,
  countPosition: 4,
  parent: { collection: 'campaigns', field: 'campaignId' },
  loads: 'byParent',
};
