const track = (id, title, durationSec, file) => ({ id, category: id, title, durationSec, file });

/** Rendered from scripts/music/scores/ by `npm run music`. */
export default [
  track('boss', 'The Tyrant Wakes', 84, require('./boss.m4a')),
  track('dungeon', 'Beneath the Barrow', 102, require('./dungeon.m4a')),
  track('tavern', 'The Crooked Flagon', 88, require('./tavern.m4a')),
  track('travel', 'The Long Road North', 106, require('./travel.m4a')),
  track('village', 'Morning in Thistledown', 102, require('./village.m4a')),
  track('combat', 'Steel and Sparks', 93, require('./combat.m4a')),
];
