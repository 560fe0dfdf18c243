/** The lists that are gathered from notes, by the note's field. */
export const NAME_LISTS = {
  npcs: { title: 'NPCs', plural: 'NPCs', icon: 'account-voice' },
  locations: { title: 'Locations', plural: 'locations', icon: 'map-marker' },
};
