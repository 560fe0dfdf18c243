/** How each sort of page appears, by the field of a note that lists it. */
export const PAGE_LOOKS = {
  npcs: { noun: 'NPC', title: 'NPCs', icon: 'account-voice', about: 'Who they are' },
  locations: { noun: 'place', title: 'Places', icon: 'map-marker', about: 'What it is' },
};
