/** How each category of track is shown. */
export const CATEGORIES = {
  boss: { name: 'Boss', icon: 'crown', tone: 'ally', sounds: 'Organ, choir, thunder' },
  dungeon: { name: 'Dungeon', icon: 'gate', tone: 'ally', sounds: 'Low strings, drips' },
  tavern: { name: 'Tavern', icon: 'glass-mug-variant', tone: 'wood', sounds: 'A jig by the fire' },
  travel: { name: 'Travel', icon: 'image-filter-hdr', tone: 'ally', sounds: 'Guitar, horns, wind' },
  village: { name: 'Village', icon: 'home-group', tone: 'wood', sounds: 'Flute, harp, birdsong' },
  combat: { name: 'Combat', icon: 'sword-cross', tone: 'ally', sounds: 'War drums, horns, steel' },
};
