// What Open5e's SRD 5.1 spells lost, by spell name. The facts are from the starter's copy of the same spells.

const names = (text) => text.trim().split(/,\s+/);

/** Open5e has no paladin list. */
export const PALADIN_SPELLS = names(`
  Aid, Banishment, Bless, Branding Smite, Command, Create Food and Water, Cure Wounds, Daylight, Death Ward,
  Detect Evil and Good, Detect Magic, Detect Poison and Disease, Dispel Evil and Good, Dispel Magic,
  Divine Favor, Find Steed, Geas, Heroism, Lesser Restoration, Locate Creature, Locate Object, Magic Circle,
  Magic Weapon, Protection from Evil and Good, Protection from Poison, Purify Food and Drink, Raise Dead,
  Remove Curse, Revivify, Shield of Faith, Zone of Truth`);

/** Open5e lists these under a class although only a domain, circle or patron grants them. */
export const SUBCLASS_ONLY = {
  Cleric: names(`
    Barkskin, Blink, Burning Hands, Call Lightning, Charm Person, Confusion, Dimension Door, Disguise Self,
    Divine Favor, Dominate Beast, Dominate Person, Faerie Fire, Flaming Sphere, Fog Cloud, Gust of Wind,
    Hold Monster, Ice Storm, Identify, Magic Weapon, Mirror Image, Modify Memory, Nondetection,
    Pass without Trace, Plant Growth, Polymorph, Scorching Ray, Shatter, Sleet Storm, Speak with Animals,
    Spike Growth, Stoneskin, Suggestion, Thunderwave, Tree Stride, Wall of Fire, Wind Wall`),
  Druid: names(`
    Acid Arrow, Blur, Cloudkill, Cone of Cold, Darkness, Dream, Gaseous Form, Greater Invisibility, Haste,
    Invisibility, Lightning Bolt, Mirror Image, Misty Step, Passwall, Silence, Slow, Spider Climb,
    Stinking Cloud, Web`),
  Warlock: names(`
    Black Tentacles, Blindness/Deafness, Blink, Burning Hands, Calm Emotions, Clairvoyance, Command,
    Detect Thoughts, Dominate Beast, Dominate Person, Faerie Fire, Fire Shield, Flame Strike,
    Greater Invisibility, Hallow, Hideous Laughter, Plant Growth, Scorching Ray, Seeming, Sending, Sleep,
    Stinking Cloud, Telekinesis, Wall of Fire`),
};

/** The sentences after which a paragraph ends, counted from 1. */
export const PARAGRAPH_ENDS = new Map(
  names(`
    Alarm 5 7, Animate Objects 15, Antilife Shell 2 4, Antimagic Field 4 14, Antipathy/Sympathy 13 17,
    Arcane Eye 1 3, Arcane Hand 2 6, Arcane Lock 5, Arcane Sword 2, Arcanist's Magic Aura 2,
    Astral Projection 2 7 11 13 17, Augury 3, Awaken 6, Banishment 2 5, Bestow Curse 8, Black Tentacles 2 4,
    Blade Barrier 4, Blight 4 5, Blink 5, Burning Hands 3, Call Lightning 2 7, Calm Emotions 5,
    Chain Lightning 3, Chill Touch 4, Clairvoyance 2 5, Clone 3, Cloudkill 4 7, Color Spray 3, Command 3,
    Commune 3 5, Commune with Nature 4, Comprehend Languages 3, Compulsion 7, Cone of Cold 3, Confusion 10,
    Conjure Animals 3 7, Conjure Celestial 2 6, Conjure Elemental 5 9 12, Conjure Fey 3 7 10,
    Conjure Minor Elementals 3 4 8, Conjure Woodland Beings 3 7, Contact Other Plane 6, Contagion 3 6,
    Contingency 5 7, Control Water 8 21 25, Control Weather 3 8, Create Undead 4 8, Creation 4,
    Dancing Lights 3, Darkness 3 5, Daylight 2 4, Death Ward 1 2, Delayed Blast Fireball 4 6 10,
    Demiplane 4, Detect Evil and Good 2, Detect Magic 2, Detect Poison and Disease 2,
    Detect Thoughts 3 9 10 14, Dimension Door 3 6, Disguise Self 4 7, Disintegrate 2 5 7,
    Dispel Evil and Good 2, Divination 4 5, Divine Word 9, Dominate Beast 7, Dominate Monster 3 7 10,
    Dominate Person 3 7 10, Dream 5 6 11 15, Earthquake 2 5 7 13, Enlarge/Reduce 4, Entangle 2 5,
    Etherealness 5 7 8 10, Fabricate 2 6, Faerie Fire 3, Faithful Hound 1 5, Fear 2, Feeblemind 2 5 7,
    Find Familiar 3 6 8 11 15 19, Find Steed 5 7 10 11, Find the Path 2, Find Traps 3, Finger of Death 3,
    Fire Shield 2 4, Fire Storm 5, Fireball 3, Flame Blade 3 5, Flaming Sphere 3 5, Flesh to Stone 4 8 9,
    Floating Disk 3 7, Forbiddance 3 7 9, Forcecage 2 3 4 6 11, Foresight 3, Freedom of Movement 2,
    Freezing Sphere 4 8, Gaseous Form 3 8, Gate 4 7 8, Geas 4 6, Gentle Repose 2, Giant Insect 2 4 5,
    Globe of Invulnerability 1, Glyph of Warding 3 4 8 10, Goodberry 3, Grease 1, Guardian of Faith 2,
    Guards and Wards 3 5 20 22, Gust of Wind 2 3 5, Hallow 3 6, Haste 3, Heat Metal 4, Heroes' Feast 3,
    Hideous Laughter 3, Hypnotic Pattern 5, Ice Storm 3, Identify 4, Illusory Script 1 4 5,
    Imprisonment 4 7 10 13 17 19 23 24, Incendiary Cloud 3 6, Insect Plague 4, Instant Summons 3 5 6,
    Irresistible Dance 4, Knock 2 4 5, Legend Lore 5, Levitate 3 7, Light 5, Lightning Bolt 3,
    Locate Creature 3 5, Locate Object 3 5, Mage Hand 3 6, Magic Circle 2, Magic Jar 4 8 12 13 17 21,
    Magic Mouth 7, Magnificent Mansion 6 8, Major Image 4 8, Mass Suggestion 4 8 11, Maze 2 5,
    Meld into Stone 3 7, Mending 2, Message 2, Meteor Swarm 5, Minor Illusion 2 5 8, Mirage Arcane 4 6 8,
    Mislead 2 3, Modify Memory 6 8 12 15, Moonbeam 2 4 6, Move Earth 6 7 8 11, Passwall 4, Phantom Steed 3,
    Planar Ally 5 9 12 19 21, Planar Binding 6, Plane Shift 3 5, Plant Growth 2 5 6, Polymorph 3 7 11 12,
    Power Word Stun 3, Prismatic Wall 4 7 10 36, Private Sanctum 3, Produce Flame 4,
    Programmed Illusion 4 7 9, Project Image 4 6 9, Protection from Evil and Good 2,
    Protection from Poison 3, Raise Dead 2 5 7, Ray of Enfeeblement 3, Regenerate 3, Reincarnate 3,
    Resilient Sphere 3 5 8, Resurrection 2 4 5 8, Reverse Gravity 3 5, Rope Trick 3 6 7, Sanctuary 4,
    Scorching Ray 2, Scrying 4 8, Secret Chest 3 6, Seeming 3 8 11, Sending 3, Sequester 2 4,
    Shapechange 4 8 12 15 20, Silence 2, Silent Image 3 6, Simulacrum 4 7 9, Sleep 3 6, Sleet Storm 2 5,
    Slow 2 5 8, Speak with Dead 3, Speak with Plants 2 4 6 7, Spirit Guardians 4, Spiritual Weapon 3 4,
    Stinking Cloud 3 6, Storm of Vengeance 4, Suggestion 4 8 11, Sunbeam 5 6, Sunburst 5 7, Symbol 3 4 7 9,
    Telekinesis 9 12 14, Telepathic Bond 2, Teleport 2 6 7 8 9 10 11, Teleportation Circle 3 8,
    Thunderwave 4, Time Stop 2, Tiny Hut 2 8, Tree Stride 6, True Polymorph 9 12 13 20,
    True Resurrection 2 4, Unseen Servant 4 7, Wall of Fire 3 5 8, Wall of Force 8, Wall of Ice 4 6,
    Wall of Stone 4 7 11 13 16, Wall of Thorns 4 6, Warding Bond 3 4, Water Walk 2, Web 3 5 7 9,
    Wind Walk 5, Wind Wall 4 6, Wish 2 5 22, Word of Recall 3`).map((row) => [
    row.replace(/ \d.*/, ''),
    row.match(/\d+/g).map(Number),
  ]),
);

/** The area that follows "Self" in a range, as SRD 5.1 prints it. The starter has lost these too. */
export const AREAS_FROM_SELF = {
  'Antilife Shell': '10-foot radius',
  'Antimagic Field': '10-foot-radius sphere',
  'Burning Hands': '15-foot cone',
  'Color Spray': '15-foot cone',
  'Cone of Cold': '60-foot cone',
  'Control Weather': '5-mile radius',
  Fear: '30-foot cone',
  'Globe of Invulnerability': '10-foot radius',
  'Gust of Wind': '60-foot line',
  'Lightning Bolt': '100-foot line',
  'Prismatic Spray': '60-foot cone',
  'Speak with Plants': '30-foot radius',
  'Spirit Guardians': '15-foot radius',
  Sunbeam: '60-foot line',
  Thunderwave: '15-foot cube',
  'Tiny Hut': '10-foot-radius hemisphere',
};
