/** How each category of track is shown. */
export const CATEGORIES = {
  boss: { name: 'Boss', icon: 'crown', sounds: 'Organ, choir, thunder' },
  dungeon: { name: 'Dungeon', icon: 'gate', sounds: 'Low strings, drips' },
  tavern: { name: 'Tavern', icon: 'glass-mug-variant', sounds: 'A jig by the fire' },
  travel: { name: 'Travel', icon: 'image-filter-hdr', sounds: 'Guitar, horns, wind' },
  village: { name: 'Village', icon: 'home-group', sounds: 'Flute, harp, birdsong' },
  combat: { name: 'Combat', icon: 'sword-cross', sounds: 'War drums, horns, steel' },
};
