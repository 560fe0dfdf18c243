/**
 * Model-labelled habitats for the creatures outside the SRDs that no source places, judged from each one's
 * name, type, speeds and text. Names are whole, and set apart by semicolons.
 */
export const BOOK_HABITATS = {
  Arctic: `
    A-mi-kuk; Beli; Boreas' Chosen; Coven Winter Hag; Cryoceros; Frost Mole; Giant Snow Beetle;
    Great Wyrm White Dragon; Ice Bogie; Ice Maiden; Ice Worm; Ijiraq; Qiqirn; Remorhaz Spawn; Rime Worm;
    Rime Worm Grub; Rimewing; Snow Giant; Snow Hag; Snow Queen; Snow Terror; Thuellai; Tormented Qiqirn;
    Ursa Polaris; Winter Hag; Winterghast`,
  'Arctic, Coast': 'Akhlut; Shimmer Seal',
  'Arctic, Forest': `
    Albino Death Weasel; Harefolk; Son of Fenris; Swarm of Wolf Spirits; Wendigo; Wintergrim`,
  'Arctic, Hills': 'Trollkin Reaver',
  'Arctic, Mountain': `
    Abominable Snowman; Adult Boreal Dragon; Ancient Boreal Dragon; Avalanche Screamer;
    Boreal Dragon Wyrmling; Fraughashar; Frost Giant Jarl; Glacial Corrupter; Glacier Behemoth;
    Hoarfrost Drake; Hraesvelgr; Kamaitachi; Quiet Soul; Snow Cat; Thursir; Wolf Reaver Dwarf; Yeti;
    Young Boreal Dragon`,
  'Arctic, Planar': 'Aurora Horribilis; Ice Elemental; Warmth Thief',
  'Arctic, Ruins': 'Chill Haunt; Doom Golem; Fierstjerren',
  'Arctic, Underground': 'Sapphire Jelly',
  'Arctic, Water': 'Pal-Rai-Yuk',
  Coast: 'Laestrigonian Giant; Shoreline Scrapper; Tidehunter',
  'Coast, Forest': 'Bearmit Crab; Cueyatl Sea Priest; Red Hag',
  'Coast, Hills': 'Cyclops',
  'Coast, Hills, Mountain': 'Roc Juvenile',
  'Coast, Mountain': `
    Adult Imperial Dragon; Ancient Imperial Dragon; Imperial Dragon Wyrmling; Young Imperial Dragon`,
  'Coast, Planar': 'Storm Maiden',
  'Coast, Swamp': 'Brachyura Shambler; Kryt; Mangrove Treant; Scarlet Ibis',
  'Coast, Urban': 'Rum Lord',
  'Coast, Water': `
    Coralfish; Coven Sea Hag; Deep One; Deep One Priest; Drakon; Gargoctopus; Graknork; Greater Scrag;
    Haleshi; Keelbreaker Crab; Kelp Drake; Kelp Eel; Lacedon; Lesser Scrag; Merclops; Merfolk Knight;
    Merrow Mage; Ningyo; Sahuagin Champion; Scrag; Sharkjaw Skeleton; Siren; Sporous Crab;
    Storm Giant Monarch; Swarm of Esteron; Titanic Dragon Turtle; Water Horse; Wereshark; Windy Wailer;
    Yann-An-Oed`,
  Desert: `
    Adult Wasteland Dragon; Ancient Wasteland Dragon; Apaxrusl; Caustic Charger; Desert Troll;
    Dust Goblin Chieftain; Fennec Fox; Fragrite; Great Wyrm Blue Dragon; Mirage Monster; Oasis Keeper;
    Sand Ray; Sand Worm; Sanddrift Drake; Scorpionfolk; Scorpionfolk Imperator; Shukankor;
    Wasteland Dragon Wyrmling; Young Wasteland Dragon; Zalikum`,
  'Desert, Forest': 'Giant Frilled Lizard; Kezai; Selang; Tosculi Jeweled Drone',
  'Desert, Grassland': `
    Bouda; Chupacabra; Citrullus; Crocotta; Death Shroud Golem; Dracotaur; Empusa; Giant Armadillo;
    Gnoll Demonfang; Gnoll Slaver; Jackalwere; Jackalwere Pack Leader; Lystrosaurus; Sunset Raptor;
    War Ostrich; Werehyena`,
  'Desert, Mountain': 'Ashwalker; Brimstone Locusthound; Mallqui; Ssadar; Zanskaran Viper',
  'Desert, Planar': `
    Al-Aeshma Genie; Elemental Locus; Neophron; Rift Swine; Slow Storm; Swarm of Fire Dancers`,
  'Desert, Ruins': `
    Ammut; Anubian; Corrupted Ushabti; Destroyer; Dread Walker Excavator; Emperor's Hyena; Ghul;
    Giant Husk; Greater Sphinx; Gypsosphinx; Lamassu; Matriarch Serpentine Lamia; Medusa Queen;
    Moonchild Naga; Pillar of the Lost Magocracy; Rotting Wind; Serpentine Lamia; Snake Lamia; Sphinx;
    Undead Phoenix; Uraeus; Ushabti Royal Guard; Wind Eater; Young Blue Dragon Zombie`,
  'Desert, Swamp': 'Ichneumon',
  'Desert, Underground': 'Acid Ant; Bonespitter; Chaos-Spawn Goblin; Megapede',
  'Desert, Urban': 'Edjet; Edjet Initiate; Elementalist; Ouroban',
  Forest: `
    Alchemist Archer; Amber Ooze; Ancient Mandriano; Arborcyte; Archaeopteryx; Ashen Custodian; Azeban;
    Backup Holler Spider; Barometz; Bear King; Bearfolk Chieftain; Bulbous Violet; Carbuncle;
    Chameleon Hydra; Chuhaister; Cikavak; Colláis; Corrupted Unicorn; Dancing Foliage;
    Derendian Moth Abomination; Drop Bear; Elder Ghost Boar; Elvish Veteran Archer; Faerie Dragon;
    Faerie Eater Troll; Fang of the Great Wolf; Fey Drake; Feyward Tree; Fleshdreg; Fleshpod Hornet;
    Flithidir; Forest Drake; Forest Emperor; Forest Falcon; Forest Gnome Illusionist; Forest Gnome Scout;
    Foxin; Fragrant One; Ghillie Dubh; Ghost Boar; Giant Moth; Giant Sloth; Goliath Longlegs;
    Great Gray Owl; Great Mandrake; Great Wyrm Green Dragon; Greater Lunarchidna;
    Green Knight of the Woods; Grove Bear; Gulon; Hebi-Doku; Hodag; Holler Spider; Hulking Whelp;
    Jinmenju; Kapi; Kech; Kitsune; Korrigan; Külmking; Lemurfolk; Lesser Lunarchidna; Lymarien;
    Lymarien Swarm; Mandrake; Mandriano; Mavka; Morko; Nichny; Pine Doom; Pixie; Plague Spirit; Quickstep;
    Rageipede; Sasori Fukurowashi; Scrofin; Shadow Blight; Shurale; Spider Drake; Sulsha; Tembril;
    Tendril Puppet; Thornheart Guardian; Transcendent Lunarchida; Tree Skinner; Ulnorya; Vanara;
    Vine Drake; Vine Golem; Vine Troll Skeleton; Wereowl; Werynax; White Stag; Wood Elf Scout;
    Wood Elf Sharpshooter; Wood Ward; Woodwose; Wraith Bear; Zoog`,
  'Forest, Grassland': `
    Alliumite; Ankheg Queen; Ankheg Spawn; Balloon Spider; Carnivorous Sod; Cave Troll; Centaur Chieftain;
    Diplodocus; Felid Dragon; Garlicle; Giant Ant; Giant Honey Bee; Giant Mongoose; Horned Tauric;
    Howler Baboon; Mei Jiao Shou; Nightgarm; Raptor; Shockwing; Stegosaurus; Tricenatorus; Wickerman;
    Wind Weasel`,
  'Forest, Grassland, Hills': 'Gnoll Pack Leader; Hobgoblin Warlord',
  'Forest, Hills': `
    Alpha Werewolf; Diminution Drake; Moon Drake; Orcish Wildling Minstrel; Orniraptor; Stormboar;
    Strider; Trollkin Raider; Trollkin Shaman; Trollking Grunt`,
  'Forest, Hills, Underground': `
    Bugbear Chief; Goblin Alchemist; Goblin Dreadnought; Goblin Musketeer; Goblin Shieldbearer;
    Goblin Skulker; Goblin Warlock; Nilbog; Yobbo`,
  'Forest, Mountain': 'Ala; August Rooster; Sasquatch; Sootwing; Wolpertinger; Zouyu',
  'Forest, Planar': `
    Alabaster Tree; Apau Perape; Archfey; Aridni; Astri; Baba Yaga's Horsemen; Barong; Berstuc;
    Child of Yggdrasil; Corrupted Pixie; Devil Bough; Dullahan; Ecstatic Bloom; Execrable Shrub;
    Faerie Noble; Fey Knight; Firebird; Forest Hunter; Knight of the Road; Living Shade; Lord of the Hunt;
    Luck Leech; Malphas; Mechuiti; Queen of Witches; Ratatosk; Ratatosk Warlord; Shadhavar; Shadow Fey;
    Somberweave; Spawn of Alquam`,
  'Forest, Ruins': `
    Accursed Guardian Naga; Ash Phoenix; Banshee; Cadaver Sprite; De Ogen; Deathsworn Elf; Deathwisp;
    Gnarljak; Myling; Necrotic Tick; Serpentfolk of Yig; Servant of Yig; Tetomatli`,
  'Forest, Swamp': `
    Anophiloi; Blood Hag; Coven Green Hag; Cueyatl; Cueyatl Moon Priest; Cueyatl Warrior; Gloomflower;
    Nalusa Falaya; Nyctli; Nyctli Swarm; Ophidiotaur; Qwyllion; Resinous Frog; Scitalis; Swarm of Sluaghs;
    Three-Headed Cobra; Vile Barber; Warlock's Trumpetbloom; Yaga Goo`,
  'Forest, Underground': `
    Brain Hood; Dire Centipede; Flame Eater Swarm; Giant Ant Queen; Giant Bombardier Beetle;
    Giant Vampire Bat; Green Abyss Orc; Lantern Beetle; Mindrot Thrall; Owlbear Recluse; Pixie's Umbrella;
    Razorleaf; Spawn of Chernobog; Werebat; Wirbeln Fungi; Yathon`,
  'Forest, Urban': `
    Abominable Beauty; Alchemical Skunk; Alp; Bandit Lord; Bloodsapper; Clockwork Mantis; Enchanter;
    Faerie Dragon Familiar; Fear Smith; Gorao-Ka; Grimalkin; Hantu Penanggal; High Elf Noble; Huli Jing;
    Leonino; Mirror Hag; Naina; Naizu-Ha; Orphan of the Black; Pseudodragon Familiar;
    Red-Banded Line Spider; Servant of the Vine; Spellhound; Strife; Valkruung; Woe Siphon; Wood Golem`,
  'Forest, Water': 'Attercroppe; Crinaea; Naiad; Otterfolk; River King; Vallowex',
  Grassland: `
    Bilwis; Bull; Compsognathus; Dire Tyrannosaurus Rex; Jackalope; Oliphaunt; Roggenwolf; Scarecrow;
    Scarecrow Harvester; Swarm of Compsognathus; Terror Bird`,
  'Grassland, Hills': `
    Aatxe; Champion Warrior; Chieftain; Great Wyrm Gold Dragon; Khodumodumo; Manggus; Orthrus; Warrior;
    Warrior Band; Zimwi`,
  'Grassland, Hills, Mountain': 'Warhordling Orc Eye; Warhordling Orc War Chief; Warhordling Orc Warrior',
  'Grassland, Mountain': 'Flying Lion; Sarsaok',
  'Grassland, Planar': 'Gumienniki',
  'Grassland, Swamp': 'Gbahali; Pestilence Swarm',
  'Grassland, Urban': `
    Black Knight Commander; Heavy Cavalry; Hooden Horse; Kishi; Light Cavalry; Mari Lwyd; Soldier;
    Soldier Squad; Stout Halfling Guard; War Machine Golem`,
  Hills: 'Hill Giant Chief',
  'Hills, Mountain': `
    Alkonost; Aniwye; Cacus Giant; Cyclops Myrmidon; Great Wyrm Red Dragon; Haunted Giant;
    One-Horned Ogre; Ork Urk; Peryton; Piasa; Pixiu; Tusked Crimson Ogre; War Wyvern; Xing Tian`,
  'Hills, Ruins': 'Haugbui; Thin Giant; Vættir',
  'Hills, Underground': `
    Cave Bear; Kobold Broodguard; Kobold Broodguard Dragon Servitor; Kobold Dragon Servitor;
    Kobold Sorcerer; Kobold Sorcerer Dragon Servitor; Kobold War Machine; Swolbold`,
  'Hills, Urban': 'Hill Dwarf Wrestler; Ogre Mage; Ogrekin',
  Mountain: `
    Anzu; Azi Dahaka; Cloud Giant Noble; Fear Liath; Mithral Dragon Wyrmling; Mountain Dryad;
    Mountain Giant; Mountain Nymph; Mountain Strider; Narshark; Rubezahl; Simurg; Thunderbird;
    Two-Headed Eagle; Yakirian`,
  'Mountain, Planar': `
    Agnibarra; Azza Gremlin; Cherufe; Eala; Folk of Leng; Fulminar; Incinis; Lava Keeper; Light Drake;
    Magma Octopus; Mi-Go; Monkey King; Noth-norren; Shantak; Sleipnir; Storm Spirit; Thrummren;
    Whisperer in Darkness`,
  'Mountain, Ruins': 'Blood Giant; Young Red Dragon Zombie',
  'Mountain, Underground': `
    Adult Amethyst Dragon; Adult Earth Dragon; Adult Emerald Dragon; Amethyst Dragon Wyrmling;
    Ancient Amethyst Dragon; Ancient Earth Dragon; Ancient Emerald Dragon; Behir Magus; Black Sun Orc;
    Black Sun Priestess; Cave Goat; Earth Dragon Wyrmling; Elite Kobold; Emerald Dragon Wyrmling;
    Fire Giant War Priest; Flame-Scourged Scion; Hoard Drake; Mountain Dwarf Defender;
    Mountain Dwarf Lord; Mountain Dwarf Soldier; Ophinix; Rock Roach; Stone Giant Stonetalker;
    Young Amethyst Dragon; Young Earth Dragon; Young Emerald Dragon`,
  'Mountain, Urban': 'Ascetic Grandmaster; Dragonbound Warrior; Dwarven Ringmage; Mystic; Wyvern Knight',
  'Mountain, Water': 'Aalpamac; Hverhuldra; Nian',
  Planar: `
    Adult Light Dragon; Akaasit; Aklea; Akyishigal; Algorith; Alnaar; Alpha Yek; Ancient Light Dragon;
    Angel of Judgment; Angelic Enforcer; Ankou Soul Herald; Ankou Soul Seeker; Arx; Astral Devourer;
    Astral Snapper; Automata Devil; Azer Forgemaster; Baliri Demon; Balor General; Blood Imp; Buraq;
    Chained Angel; Chamrosh; Chort Devil; Chronalmental; Coven Night Hag; Dimensional Shambler;
    Djinni Noble; Dream Squire; Eater of Dust; Echo; Efreeti Noble; Einherjar; Empyrean; Eonic Drifter;
    Eonic Savant; Eye of the Gods; Fallen Deva; Fallen Planetar; Fallen Solar; Far Dorocha; Far Wanderer;
    Fate Eater; Fell Nightmare; Fey Revenant; Fidele Angel; Fire Imp; Fulad-Zereh; Giant Air Elemental;
    Giant Fire Elemental; Gugalanna; Helashruu; Herald of Blood; Herald of Darkness; Herald of the Void;
    Horde Demon; Horde Demon Band; Hound of Tindalos; Hundun; Infernal Centaur; Infernal Knight;
    Infernal Swarm; Irid; Khalkos; Khalkos Spawn; King Fomor; Kinnara; Koralk; Lemure Band;
    Light Dragon Wyrmling; Liminal Drake; Liosalfar; Living Star; Lunar Devil; Malakbel; Mead Archon;
    Moon Nymph; Moonkite; Moonlit King; Nephirron Devil; Nightgaunt; Ophanim; Orobas Devil; Ouroboros;
    Pit Fiend General; Planewatcher; Plaresh; Queen of Night and Magic; Radiant Spark Swarm; Rattok;
    Salamander Monarch; Salamander Noble; Salamander Nymph; Sammael; Sandman; Scribe Devil; Shadow Demon;
    Shadow Giant; Shadow of Death; Simhamukha; Skein Witch; Song Angel; Soul Eater; Spark; Spark Mephit;
    Spawn of Arbeyach; Spawn of Rhopalocerex; Stellar Rorqual; Storm Lord; Swarm of Khalkos Spawn;
    Thorned Sulfurlord; Tzepharion; Uridimmu; Vellso; Vexxeh; Virtuoso Lich; Void Giant; Volguloth;
    Wanyudo; Wind Demon; Wind's Harp; Yek; Young Light Dragon; Yumerai; Zoryas`,
  'Planar, Ruins': `
    Blood Elemental; Dream Wraith; Faceless Wanderer; Forgotten God; Harbinger of Wrath; Mad Piper;
    Manastorm Golem; Mask Wight; Monolith Champion; Monolith Footman; Mytholabe; Pishacha;
    Ramag Portal Master; Ring Servant; Runeswarm; Tveirherjar; Umbral Vampire; Vangsluagh`,
  'Planar, Swamp': 'Culicoid; Hallowed Reed; Hongaek; Lambent Witchfyre; Venom Elemental',
  'Planar, Underground': `
    Adult Shadow Dragon; Ahu-Nixta; Ahu-Nixta Cataphract; Ahu-Nixta Drudge; Ancient Shadow Dragon;
    Avatar of Shoth; Broodmother of Leng; Camazotz; Dark Eye; Dark Servant; Dark Voice; Divi; Divi Noble;
    Eldritch Ooze; Flying Polyp; Ghast of Leng; Giant Earth Elemental; Greater Ghast of Leng; Grimmlet;
    Grimmlet Swarm; Kaveph; Lunarian; Magnetic Elemental; Murmuring Worm; Nharyth; Parzz'val; Phase Giant;
    Phase Monster; Psoglav; Qorgeth; Shadow Dragon Wyrmling; Shadow Ooze; Spawn of Hriggala; Voidling;
    Voidpool; Wardu; Xenabsorber; Xhkarsh; Young Shadow Dragon`,
  'Planar, Urban': `
    Arachnocrat; Aviere; Cambion; Chatterlome; Duelist; Empty Cloak; Enchantress; Firegeist; Gilded Devil;
    Greater Rakshasa; Guardian; Half-Shadow Dragon Assassin; Herald of Slaughter; Ia'Affrat; Imp Familiar;
    Kalke; Karakura; Kuunganisha; Malcubus; Pattern Dancer; Quasit Familiar; Shadow Fey Ambassador;
    Shadow Fey Poisoner; Shadow Goblin; Spawn of Akyishigal; Spree; Temple Dog; Xiphus; Yaojing; Zeitgeist`,
  'Planar, Water': `
    Ancient Titan; Fire-Infused Water Elemental; Giant Water Elemental; Marid; Marid Noble;
    Shadow River Lord; Shadow Skeleton; Star Spawn of Cthulhu`,
  Ruins: `
    Beheaded Vengeful Spirit; Blood Zombie; Bloodstone Sentinel; Bone Colossus; Bone Golem; Bone Swarm;
    Boneshard Wraith; Cackling Skeleton; Chimeric Phantom; Clacking Skeleton; Corpse Mound; Dark Father;
    Death Barque; Demilich; Demilich Mastermind; Dissimortuum; Dragonflesh Golem; Dread Knight;
    Dread Knight Champion; Elophar; Eye Golem; Fellforged; Flayed Wraith; Flesh Reaver; Fleshspurned;
    Flutterflesh; Ghost Dragon; Goreling; Grave Behemoth; Graveyard Dragon; Hierophant Lich; Iron Sphere;
    Lich Hound; Lord Zombie; Monarch Skeleton; Ogre Flesh Heap; Ortifex; Pact Lich; Repository;
    Risen Reaver; Scroll Mummy; Shard Swarm; Shroud; Silver Dragon Wyrmling Skeleton; Skeletal Champion;
    Skeletal Tyrannosaurus Rex; Skeletal Warhorse; Skeleton Horde; Skull Lantern; Spectral Guardian;
    Stone Colossus; Stone Creeper; Veteran Swordbreaker Skeleton; Warlords Ghost; Wormhearted Suffragan;
    Wraith Lord`,
  'Ruins, Swamp': `
    Adult Black Dragon Lich; Crimson Mist; Necrohydra; Noctiny; Spirit Lamp; Tar Ghoul; Tar Ooze`,
  'Ruins, Underground': `
    Accursed Spirit Naga; Blood Ooze; Bone Collective; Crypt Spider; Elder Black Pudding; Fabricator;
    Gelatinous Wall; Ghost Dwarf; Ghost Knight; Hoard Golem; Horde of Shadows; Ichor Ooze;
    Incarnate Gloom; Labyrinth Keeper; Lost Minotaur; Minotaur Champion; Mold Zombie; Necrophage Ghast;
    Ogrepede; Overshadow; Sentinel in Darkness; Skin Bat; Skull Drake; Unhatched; Wallflower; Web Zombie`,
  'Ruins, Urban': `
    Alchemical Apprentice; Alchemical Golem; Altar Flame Golem; Animated Bearskin Rug; Arcamag;
    Arcanaphage; Bearing Golem; Black Crier; Blackguard; Bolt-Thrower; Bronze Golem; Caltrop Golem;
    Clay Guardian; Clockwork Abomination; Clockwork Sentinel; Clockwork Tiger; Crusher; Deathcap Myconid;
    Dragon Cultist; Dvarapala; Elder Vampire; Emerald Eye; Emerald Order Cult Leader; Fane Spirit; Fext;
    Flesh Guardian; Fractal Golem; Gaki; Galidroo; Glass Golem; Grim Jester; Hound Guardian; Ink Guardian;
    Iron Guardian; Jiangshi; Lady in White; Nachzehrer; Necromancer; Onyx Magistrate; Pact Vampire;
    Phantom; Preta; Psychic Vampire; Quicksilver Siege Orb; Revenant; Righteous Sentinel;
    Smaragdine Golem; Snake with a Hundred Mage Hands; Stone Guardian; Thread-Bound Constrictor Snake;
    Tophet; Vampire Assassin; Vampire Mage; Vampire Priestess; Vampire Warrior; Vampiric Knight;
    Vengeful Ghost; Walking Statue; Walled Horror; Weirding Scroll; Wicked Skull; Xanka; Zombie Horde;
    Zombie Knight`,
  Swamp: `
    Boggard; Boggard Bravo; Boggard Sovereign; Carrier Mosquito; Crimson Shambler; Egret Harpy;
    Exploding Toad; Foxfire Ooze; Great Wyrm Black Dragon; Lazavik; Lizardfolk Chosen One; Marsh Dire;
    Miremuck Goblin King; Murgrik; Nodosaurus; Peat Mammoth; Peluda Drake; Primal Oozer; Quickserpent;
    Rotsam; Rotsam Swarm; Swamp Adder; Swamp Lily; Swamp Naga; Swampgas Bubble; Viiret; Willowhaunt`,
  'Swamp, Underground': `
    Bloody Bones; Boot Grabber; Corpse Worm; Corrupting Ooze; Dread Troll; Lou Carcolh; Suppurating Ooze`,
  'Swamp, Urban': 'Falsifier Fog; Mud Golem; Putrescent Slime; Witchlight',
  'Swamp, Water': `
    Ahuizotl; Alligator; Alligator Turtle; Befouled Weird; Bunyip; Cipactli; Clockwork Leech; Giant Leech;
    Giant Water Scorpion; Grindylow; Horned Serpent; Huecambra; Kappa; Kirikari; Leech Swarm; Pyrohydra;
    Spurred Water Skate; Venom Maw Hydra`,
  Underground: `
    Abbanith Giant; Adult Sapphire Dragon; Ancient Cave Dragon; Ancient Sapphire Dragon; Annelidast;
    Avulzor; Bloated Ghoul; Boomer; Bucca; Carrion Beetle; Cave Drake; Cave Giant; Cave Giant Shaman;
    Conjoined Queen; Crystalline Monolith; Darakhul Captain; Darakhul High Priestess;
    Darakhul Shadowmancer; Death Vulture; Deathspeaker; Deathweaver; Deep Dwarf Soldier; Deep Gnome Scout;
    Deep Troll; Derro Explorer; Derro Guard; Derro Shadowseeker; Droth; Flumph; Fomorian; Gaunt One;
    Ghoul Bat; Ghoulsteed; Giant Albino Bat; Giant Grick; Gray Orc; Grimlock Technical;
    Initiate of the Elder Elementals; Intellect Devourer; Kachlian; King Kobold; Major Malleable;
    Massive Malleable; Mineral Ooze; Minor Malleable; Moderate Malleable; Mydnari; Ophio Fungus; Oth;
    Pech; Pech Lithlord; Pech Stonemaster; Piercer; Pustulent Shambler; Revilock; Ruby Ooze;
    Sapphire Dragon Wyrmling; Servant of the Unsated God; Shadow Elf Champion Warrior;
    Shadow Elf High Priest; Shadow Elf Mage; Shadow Elf Spellcaster Drider; Shadow Elf Warrior;
    Shiftshroom; Shriekbat; Sooze; Speaker to the Darkness; Strobing Fungus; The Barbed; Troglodyte;
    Ur-Otyugh; Witch Queen; Young Sapphire Dragon`,
  'Underground, Urban': `
    Darakhul Spy; Diseased Giant Rat; Junk Shaman; Kallikantzaros; Kobold Spellclerk; Ratfolk Mercenary;
    Ratfolk Warlock; Roachling Scout; Wizard Kobold`,
  'Underground, Water': `
    Aboleth Thrall; Ancient Aboleth; Butatsch; Cave Ogre; Cavefish Zombie; Nihileth; Nihilethic Dominator;
    Nihilethic Zombie; Purple Slime; Shoggoth; Spell-warped Chuul`,
  Urban: `
    Apprentice Mage; Arcane Blademaster; Archpriest; Armory Golem; Bar Brawl; Bathhouse Drake; Bleakheart;
    Bookkeeper; Broodiken; Cats of Ulthar; Catscratch; Cauldronborn; Chronomatic Enhancer;
    Clockwork Archon; Clockwork Assassin; Clockwork Beetle; Clockwork Beetle Swarm; Clockwork Servant;
    Clockwork Soldier; Clockwork Weaving Spider; Commoner Mob; Corpse Thief; Cosmopolitan Alchemist;
    Crime Boss; Cutthroat; Devilbound Gnome; Dhampir; Dhampir Commander; Drainpipe Gargoyle; Gear Spider;
    Gearforged Templar; Greed Swarm; Guard Squad; Hair Golem; Heggarna; High Priest; Holy Knight; Inkling;
    Jack of Strings; Keg Golem; Keyhole Dragonette; Knight Ab-errant; Knight Captain; Locksmith;
    Master Assassin; Master Thief; Minstrel; One-Headed Clockwork Dragon; Ostinato; Pact Drake;
    Paper Golem; Paper Golem Swarm; Philosopher's Ghost; Pugilist; Quoreq; Shadow Boxer; Sigilian;
    Silenal; Spider Thief; Spire Walker; Spymaster; Steam Golem; Three-Headed Clockwork Dragon;
    Trickster Priest; Tulpa; Vampire Patrician; Vines of Nemthyr; Yowler`,
  'Urban, Water': 'Giant Shark Bowl; Lotus Golem',
  Water: `
    Adult River Dragon; Alpha Fish; Ancient River Dragon; Carnivorous Ship; Dead Mans Fingers;
    Devil Shark; Giant Lanternfish; Gulper Behemoth; Ikuchi; Illhveli, Kembingur; Illhveli, Nauthveli;
    Jaanavar Jal; Pale Screamer; River Dragon Wyrmling; Sea Serpent; Shroud Ray; Timingila;
    Titanic Kraken; Vent Linnorm; Yavalnoi; Young River Dragon; Ziphius`,
};
