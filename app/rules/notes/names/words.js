// Words that names are confused with, or that stand before one.

const setOf = (words) => new Set(words.split(' '));

/** These may be left off: "Captain Ysolde" is also "Ysolde". */
export const TITLES = setOf(
  'the old young little big mad captain capt commander general sergeant sgt lieutenant admiral marshal sheriff ' +
    'mayor king queen prince princess emperor empress duke duchess baron baroness count countess earl jarl lord ' +
    'lady sir ser dame master mistress madam madame mr mrs ms miss dr doctor professor father mother brother ' +
    'sister aunt auntie uncle granny elder chief high priest priestess bishop abbot archmage saint st warden guard',
);

/** In lower case these are words, not names. So is any word of up to four letters. */
export const EVERYDAY = setOf(
  'will may mark bill rose hope art rob pat sue amber angel ashes autumn baker basil black blade blaze brook brown ' +
    'carol chance chase clay cliff crystal daisy ember faith flint frank frost ghost giant glory goblin grace grant ' +
    'green guard hazel heath holly honey honor honour hunter mason mercy miles miller olive patience pearl penny ' +
    'pierce raven reed river robin rusty sandy shade shadow silver smith spike steel stone storm summer thorn ' +
    'victor violet walker whisper white willow winter north south fight ambush horde',
);

/** What anyone can see a person or a place to be. In lower case, these may still be part of a name: "Greyfen docks". */
export const PLAIN_NOUNS = setOf(
  'guard watch captain chief elder innkeeper barkeep merchant trader smith blacksmith priest priestess acolyte farmer ' +
    'fisherman ferryman ferrywoman sailor soldier knight scout hunter miner noble beggar stranger traveller traveler ' +
    'man woman men women boy girl child children family clan tribe gang crew guild council ' +
    'shaman boss leader bartender archer servant ' +
    'inn tavern mill road path trail pass bridge ford ferry river lake sea coast bay harbour harbor dock pier island ' +
    'isle marsh swamp fen moor forest wood grove hill mountain peak valley cliff cave cavern mine quarry farm field ' +
    'camp village town city market square street alley quarter district gate wall tower keep castle fort manor house ' +
    'hall temple chapel shrine abbey church graveyard cemetery ruin sewer cellar library shop forge stable warehouse ' +
    'lighthouse well garden palace prison barracks crossing crossroad outpost tunnel entrance academy crypt tomb dungeon',
);

/** What someone visibly is. Like an adjective, it describes the word after it: "Goblin boss", "Elven archer". */
export const PEOPLES = setOf(
  'human elf elven elvish dwarf dwarven halfling gnome orc drow tiefling dragonborn goblin hobgoblin bugbear kobold ' +
    'gnoll ogre troll giant bandit pirate wizard',
);

/** Joins two parts of one proper name: "Hob of the Marsh", "Maria dos Santos". */
export const PARTICLES = setOf(
  "of o' the and & in on at upon de du des la le da di del della dos das y van von der den zu ap mac al el bin ibn ben",
);

/** A name cannot end on one of these. */
export const ARTICLES = setOf('the a an le la les el los las il der die das zum zur');

/** Before a name, these tell a secret about it: "Fake priest". */
export const DECEITS = setOf(
  'spy traitor lying evil impostor imposter disguised possessed charmed cursed fake secretly',
);

/** After a name, these tell a secret about it, in any case. */
export const GIVEAWAYS = new Set([
  ...DECEITS,
  ...setOf(
    'spie agent informant assassin murderer killer villain bbeg liar cult cultist doppelganger shapechanger ' +
      'changeling vampire werewolf lich secret actually hideout lair trap trapped mimic',
  ),
]);

export const MONTH = /^(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|march|april|june|july|august)$/;

/** A script without case counts as capitals, and so do "d'Arc" and "al-Rashid". */
export const isCapitalised = (word) => !/^["“‘']?\p{Ll}/u.test(word) || /^\p{Ll}{1,2}['’-]\p{Lu}/u.test(word);
