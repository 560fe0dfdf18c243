/**
 * Model-labelled habitats, for SRD creatures that Open5e does not place and for all of the starter.
 * A creature takes the habitats of the longest phrase that its name holds as whole words.
 */
export const HABITAT_LABELS = {
  Arctic: 'Mammoth, Polar Bear, Remorhaz, White Dragon, Winter Wolf',
  'Arctic, Mountain': 'Frost Giant, Saber-Toothed Tiger',
  'Arctic, Planar': 'Ice Mephit',
  Coast: 'Bronze Dragon',
  'Coast, Grassland, Mountain': 'Blood Hawk, Eagle, Hawk, Pteranodon',
  'Coast, Hills, Mountain': 'Griffon, Harpy, Manticore, Roc',
  'Coast, Urban': 'Pirate',
  'Coast, Water':
    'Archelon, Crab, Dragon Turtle, Merfolk, Merrow, Plesiosaurus, Sahuagin, Sea Hag, Storm Giant',
  Desert: 'Blue Dragon, Brass Dragon, Camel, Scorpion',
  'Desert, Grassland': 'Death Dog, Hyena, Jackal, Lion, Vulture',
  'Desert, Planar': 'Dust Mephit',
  'Desert, Ruins': 'Androsphinx, Gynosphinx, Lamia, Medusa, Mummy',
  'Desert, Underground': 'Purple Worm',
  Forest:
    'Ape, Awakened, Baboon, Badger, Black Bear, Blink Dog, Dryad, Ettercap, Green Dragon, Owlbear, ' +
    'Pseudodragon, Satyr, Sprite, Treant, Unicorn, Werebear',
  'Forest, Grassland':
    'Ankheg, Ankylosaurus, Boar, Centaur, Deer, Elk, Flying Snake, Panther, Pegasus, Tiger, Wasp, ' +
    'Swarm of Wasps, Weasel, Wereboar, Weretiger',
  'Forest, Grassland, Hills': 'Druid, Gnoll, Hobgoblin, Scout, Tribal Warrior, Wolf, Worg',
  'Forest, Hills': 'Brown Bear, Owl, Raven, Swarm of Ravens, Werewolf',
  'Forest, Hills, Underground': 'Bugbear, Goblin, Kobold, Ogre, Orc',
  'Forest, Ruins': 'Couatl, Naga',
  'Forest, Swamp':
    'Frog, Green Hag, Shambling Mound, Snake, Stirge, Swarm of Beetles, Swarm of Insects, ' +
    "Swarm of Poisonous Snakes, Toad, Will-o'-Wisp",
  'Forest, Swamp, Underground': 'Troll',
  'Forest, Underground':
    'Bat, Centipede, Giant Wolf Spider, Lizard, Spider, Swarm of Bats, Swarm of Centipedes, Swarm of Spiders',
  'Forest, Urban': 'Bandit, Cat, Mastiff, Oni',
  Grassland: 'Allosaurus, Axe Beak, Cockatrice, Elephant, Gorgon, Rhinoceros, Triceratops, Tyrannosaurus',
  'Grassland, Hills': 'Bulette, Gold Dragon, Hippogriff',
  'Grassland, Urban': 'Horse, Mule, Pony, Warhorse',
  Hills: 'Copper Dragon, Hill Giant',
  'Hills, Mountain': 'Berserker, Chimera, Ettin, Goat, Half-Red Dragon, Red Dragon, Wyvern',
  Mountain: 'Cloud Giant, Silver Dragon, Tarrasque',
  'Mountain, Underground': 'Basilisk, Behir, Fire Giant, Stone Giant',
  Planar:
    'Azer, Balor, Deva, Devil, Djinni, Dretch, Efreeti, Elemental, Erinyes, Glabrezu, Hell Hound, Hezrou, ' +
    'Imp, Invisible Stalker, Lemure, Magmin, Marilith, Mephit, Nalfeshnee, Night Hag, Nightmare, ' +
    'Pit Fiend, Planetar, Quasit, Salamander, Solar, Sphinx of Wonder, Vrock',
  'Planar, Underground': 'Phase Spider, Xorn',
  'Planar, Urban': 'Incubus, Rakshasa, Succubus',
  'Ruins, Underground':
    'Black Pudding, Gargoyle, Gelatinous Cube, Ghast, Ghoul, Lich, Mimic, Minotaur, Minotaur Skeleton, ' +
    'Ochre Jelly, Ooze, Shadow, Specter, Wight, Wraith',
  'Ruins, Urban':
    'Animated Armor, Flying Sword, Ghost, Golem, Homunculus, Ogre Zombie, Rug of Smothering, ' +
    'Shield Guardian, Skeleton, Swarm of Crawling Claws, Vampire, Warhorse Skeleton, Zombie',
  Swamp: 'Black Dragon, Giant Fly, Hydra, Lizardfolk',
  'Swamp, Water': 'Crocodile, Hippopotamus',
  Underground:
    'Cloaker, Darkmantle, Deep Gnome, Drider, Drow, Duergar, Fire Beetle, Gibbering Mouther, Grick, ' +
    'Grimlock, Otyugh, Roper, Rust Monster, Shrieker, Violet Fungus',
  'Underground, Urban': 'Rat, Swarm of Rats, Wererat',
  'Underground, Water': 'Aboleth, Chuul',
  Urban:
    'Acolyte, Archmage, Assassin, Commoner, Cult Fanatic, Cultist, Doppelganger, Gladiator, Guard, Knight, ' +
    'Mage, Noble, Priest, Spy, Thug, Tough, Veteran',
  Water: 'Killer Whale, Kraken, Octopus, Quipper, Sea Horse, Shark, Swarm of Quippers',
};
