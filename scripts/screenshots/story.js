// An invented campaign, some sessions in.
import { SHORT, worldOf } from '../../tests/e2e/tour/world';

const note = (sessionDate, title, sections) => ({
  ...{ id: sessionDate, campaignId: 'campaign', title, sessionDate, ...sections },
  ...{ createdAt: `${sessionDate}T20:00:00.000Z`, updatedAt: `${sessionDate}T20:00:00.000Z` },
});

export const SUMMARY = {
  whole:
    'The company crossed at night with Old Hob, and the bridge at Hollow Ford went down behind them. Nobody drowned.',
  spoiled: 'The company crossed at night',
};

const NOTES = [
  note('2026-09-06', 'First met', {
    summary: 'Tracks in the frost led north, to the river.',
    npcs: 'Old Hob: keeps the ferry at Hollow Ford, and whistles through a missing tooth\nYsolde: a smuggler',
    locations: 'Hollow Ford: frozen over',
  }),
  note('2026-10-11', 'The Salt Road', { keyEvents: 'Dara took a letter for Old Hob, and read it.' }),
  note('2026-11-08', 'Low Water', { keyEvents: 'Aria paid Old Hob two silver to keep quiet.' }),
  note('2026-12-20', SHORT.note, {
    summary: SUMMARY.whole,
    keyEvents:
      '- Borin found the **first shard**.\n- The Frost Warden watched from the far bank.\n\nSecret: Ysolde cut the ropes herself.',
    npcs: 'Old Hob: was angry about the toll\nCaptain Brann: owes Aria a favour',
    plans: `${SHORT.group}, then Ysolde offers the ${SHORT.item}. Falling ice does 2d6.`,
  }),
];

const MULTIATTACK = { name: 'Multiattack', text: 'It makes two Glaive attacks and one Hail attack.' };

export function story() {
  const world = worldOf(SHORT);
  const [warden, ...others] = world.bosses;
  const [ambush, pack] = world.groups;
  return {
    ...world,
    campaigns: world.campaigns.map((each) => ({ ...each, editionOverride: '2014' })),
    characters: world.characters.map((each, at) => ({
      ...each,
      currentHp: at === 0 ? 31 : null,
      spellDc: at === 2 ? 15 : null,
    })),
    bosses: [{ ...warden, actions: [MULTIATTACK, ...warden.actions], legendary: [] }, ...others],
    groups: [{ ...ambush, tactics: '', bosses: [{ bossId: warden.id, qty: 1 }] }, pack],
    notes: NOTES,
  };
}
