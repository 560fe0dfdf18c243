import { SECTIONS } from '../../rules/campaigns';
import { SHARED_TYPES } from '../Records/sharedTypes';

const LOOKS = {
  party: { hint: 'Add your players’ characters once, for every fight.' },
  group: { hint: 'Prepare a fight now, and run it with one tap.' },
  boss: { hint: 'Write a villain’s stat block and see its challenge rating.' },
  note: { tone: 'wood', icon: 'notebook', editor: 'NoteEditor', hint: 'Log a session, or plan the next.' },
  item: { hint: 'Keep track of magic items and who holds them.' },
};

/** How each of the hub's sections is drawn and opened, by type. */
export const HUB_SECTIONS = Object.fromEntries(
  SECTIONS.map((section) => [
    section.type,
    { ...SHARED_TYPES[section.type], ...section, ...LOOKS[section.type] },
  ]),
);

/** The lists that are gathered from notes, by the note's field. */
export const NAME_LISTS = {
  npcs: { title: 'NPCs', plural: 'NPCs', icon: 'account-voice' },
  locations: { title: 'Locations', plural: 'locations', icon: 'map-marker' },
};
