// Small files in other tools' formats, with invented creatures.

export const PDF_2014 = `Bog Warden
Large plant (fungus), neutral evil
Armor Class 15 (natural armor)
Hit Points 76 (9d10 + 27)
Speed 20 ft., swim 30 ft.
STR
DEX
CON
INT
WIS
CHA
18 (+4) 8 (−1) 16 (+3) 7 (−2) 14 (+2) 5 (−3)
Saving Throws Con +6, Wis +5
Damage Resistances cold; bludgeoning and piercing
from nonmagical attacks
Senses darkvision 60 ft., passive Perception 12
Languages understands all
languages but can't speak
Challenge 5 (1,800 XP)
Spellcasting. The warden is a 3rd-level spellcaster
(spell save DC 13). It has these spells prepared:
Cantrips (at will): druidcraft, poison
spray
1st level (4 slots): entangle, fog cloud
Rooted. The warden can't be knocked prone while it
stands in mud.
Actions
Mire Fist. Melee Weapon Attack: +7 to hit, reach 10
ft., one target. Hit: 13 (2d8 +
4) bludgeoning damage.
Spore Cloud (Recharges after a Short or
Long Rest). Each creature within 10 feet must suc-
ceed on a DC 14 Constitution saving throw or take
10 (3d6) poison damage.
Legendary Actions
The warden can take 2 legendary actions, choosing
from the options below.
Lash (Costs 2 Actions). The warden attacks with its
Mire Fist.
Sink. The warden sinks into the mud.
`;

export const PDF_2024 = `Cinder Monk

Cinder Monk

Medium or Small Humanoid (Ascetic), Lawful Neutral

AC 16 HP 65 (10d8 + 20) Speed 40 ft.

Initiative +6 (16)

MOD SAVE
Str 12 +1 +1 Int 10 +0 +0

MOD SAVE
Dex 18 +4 +6 Wis 15 +2 +4

MOD SAVE
Con 14 +2 +2 Cha 9 −1 −1

Skills Acrobatics +6 Immunities Fire; Charmed,
Frightened Gear Prayer Beads Senses Passive Perception 12 Languages Common CR 4 (XP 1,100; PB +2)

Actions
Ember Palm. Melee Attack Roll: +6, reach 5 ft. Hit: 11 (2d6 + 4) Fire

12 System Reference Document 5.2.1

damage.
Ash Breath (Recharge 5\u00ad6). Dexterity Saving Throw: DC 12, each creature in a 15-foot Cone.
Failure: 14 (4d6) Fire damage.
Success: Half damage.
Spellcasting. The monk casts one of the following spells (spell save DC 12):
At Will: Light 1/Day Each: Burning Hands, Jump
Bonus Actions
Begone! The monk moves 10 feet.
Legendary Actions
Legendary Action Uses: 2 (3 in Lair). It takes one after another creature's turn.
Flicker. The monk moves 5 feet.
`;

export const GM_BINDER = `## The Glass Heron
It wades in mirrors.

___
___
> ## Glass <!-- rename? -->Heron
>*Small construct, unaligned*
> ___
> - **Armor Class** 13
> - **Hit Points:** 18 (4d6 + 4)
> - **Speed**: 20 ft., fly 40 ft.
>___
>|STR|DEX|CON|INT|WIS|CHA|
>|:---:|:---:|:---:|:---:|:---:|:---:|
>|8 (-1)|16 (+3)|12 (+1)|3 (-4)|12 (+1)|6 (-2)|
>___
> - **Condition Immunities** [Poisoned](https://example.org/poisoned) , charmed
> - **Challenge Rating** 1/2 (100 XP)
> ___
> ### Actions
> ***Jab.** Melee Weapon Attack:* +5 to hit, reach 5 ft., one target. *Hit:* 6 (1d6 + 3) piercing damage.
>
> **Shatter** (1/Day). It bursts.<br>Shards cover the floor.

\\page
**Fragile.** A dropped heron rarely survives.
`;

export const HOMEBREWERY = `{{monster,frame
## Tallow Imp
*Tiny fiend, chaotic evil*
___
**Armor Class** :: 12
**Hit Points**  :: 7(3d4)
**Speed**       :: 25 ft.
___
|  STR  |  DEX  |  CON  |  INT  |  WIS  |  CHA  |
|:-----:|:-----:|:-----:|:-----:|:-----:|:-----:|
|5 (-3)|14 (+2)|10 (+0)|9 (-1)|10 (+0)|13 (+1)|
___
**Challenge** :: 1/8 (25 XP) {{bonus **Proficiency Bonus** +2}}
___
***Waxen.*** It melts in {{color:red great}} heat.
:
***Wick*** It sheds dim light.
### Actions
***Drip.*** *Ranged Weapon Attack:* +4 to hit, range 10 ft., one target. *Hit:* 4 (1d4 + 2) fire damage.
}}

Chandlers dread them.
`;

export const xmlMonster = (name, more = '') =>
  `<monster><name>${name}</name><size>S</size><type>beast</type><ac>12</ac><hp>9 (2d6+2)</hp><str>8</str><dex>14</dex>` +
  `<con>12</con><int>2</int><wis>11</wis><cha>5</cha><cr>1/4</cr><action><name>Nip</name><text>Melee Weapon Attack: ` +
  `+4 to hit, reach 5 ft., one target. Hit: 4 (1d4 + 2) piercing damage.</text></action>${more}</monster>\n`;

export const compendium = (...records) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<compendium version="5">\n${records.join('')}</compendium>\n`;

export const XML_SPELL = `<spell><name>Rime Lance [5.5e]</name><level>2</level><school>EV</school><ritual>YES</ritual>
<time>Action</time><range>60 feet</range><components>V, S</components><duration>Concentration, up to 1 minute</duration>
<classes>Wizard [5.5e], Druid</classes><text>The target takes 3d8 cold damage.

At Higher Levels: The damage increases by 1d8 for each slot level above 2nd.

Source:\tFrost Notes</text></spell>\n`;

export const XML_ITEM = `<item><name>Lantern of Lies</name><type>W</type>
<detail>very rare (requires attunement by a bard)</detail><text>It shows what is not there.</text>
<text>d4 | Sight</text><text>1 | A door</text></item>\n`;

/** A compendium of so many monsters, named "Burrow Pup 1" and up, with one spell and one item. */
export const largeCompendium = (count) =>
  compendium(
    ...Array.from({ length: count }, (_, at) => xmlMonster(`Burrow Pup ${at + 1}`)),
    XML_SPELL,
    XML_ITEM,
  );

export const codedMonster = (label, more = '<hpMax>9</hpMax><cr>-1</cr>') =>
  `<combatant><monster><label>${label}</label><name>Reed Stalker</name><size>1</size><ac>13</ac><armor>hide</armor>
  <abilities>8,14,12,6,11,5,</abilities><hd>2d6+2</hd>${more}<savingthrow><modifier>1</modifier></savingthrow>
  <skill><id>16</id><modifier>4</modifier></skill><environment>136</environment>
  <action><name>Nip</name><text>Melee Weapon Attack: +4 to hit. Hit: 4 (1d4 + 2) piercing damage.</text></action>
  </monster></combatant>`;

export const CAMPAIGN = `<data version="5"><campaign><name>Salt Road</name><imageData><encoded>AAAA</encoded></imageData>
<pc><uid>1</uid><label>Odile</label><name>Elf Rogue 3/Bard 2</name><abilities>8,16,12,10,10,14</abilities><ac>15</ac>
<hpMax>31</hpMax><hpCurrent>-2</hpCurrent><passive>14</passive><text>Fears eels.</text></pc>
<npc><uid>2</uid><label>Mother Sedge</label><name>Hedge Witch</name><abilities>8,10,10,14,16,12</abilities>
<hpMax>22</hpMax><hd>5d8</hd><cr>0</cr><text>Keeps the ferry.</text><slots>2,3,0,</slots>
<action><name>Stick</name><text>It stings.</text></action>
<spell><name>Mud Ward</name><level>1</level><school>1</school><v>1</v><m>1</m><materials>clay</materials>
<sclass>Druid</sclass><text>Mud rises.</text></spell></npc>
<npc><uid>3</uid><label>Tam</label><name>Tam</name><abilities>10,10,10,10,10,10</abilities></npc>
<adventure><name>The Ford</name>
<encounter><name>Reeds</name>${codedMonster('Reed Stalker 1')}${codedMonster('Reed Stalker 2')}
${codedMonster('Old Snag', '<hpMax>20</hpMax>')}
<combatant><monster><uid>1</uid></monster></combatant><combatant><monster><uid>2</uid></monster></combatant>
<note><name>Tactics</name><text>They wait underwater.</text></note>
<item><name>Gold (gp)</name><type>15</type><quantity>12</quantity></item>
<item><name>Eel Ring</name><type>11</type><magic>1</magic><detail>uncommon</detail><text>You swim.</text></item></encounter>
<note><name>Arrival</name><text>\tFog lies on the water.</text></note>
</adventure></campaign></data>`;

export const initiativeBlock = (fields) => ({
  Name: 'Slate Hound',
  Type: 'Medium elemental (earth, hound), neutral',
  HP: { Value: 30, Notes: '(4d8+12)' },
  AC: { Value: '14', Notes: '(natural armor)' },
  InitiativeModifier: 3,
  Speed: ['40 ft.', 'burrow 10 ft.'],
  Abilities: { Str: 15, Dex: 12, Con: 16, Int: 4, Wis: 12, Cha: 6 },
  DamageResistances: ['fire', 'piercing, slashing from nonmagical attacks'],
  Saves: [{ Name: 'CON', Modifier: 5 }],
  Challenge: '0.5',
  Actions: [
    { Name: 'Gravel Spit', Content: 'Each creature takes **7 (2d6)** damage.', Usage: 'Recharge 5-6' },
  ],
  Player: '',
  ...fields,
});

const hero = initiativeBlock({ Name: 'Wren', Player: 'player', Challenge: 'Rogue 3, Bard 1' });

export const INITIATIVE_EXPORT = JSON.stringify({
  _hjid: 'a1',
  'ImprovedInitiative.Creatures': '["a"]',
  'ImprovedInitiative.AutoSavedEncounters.default': '{"Combatants":[]}',
  'Creatures.Creatures.a.b': initiativeBlock({ Name: 'Stale Hound', LastUpdateMs: 1 }),
  'Creatures.a.b': initiativeBlock({ LastUpdateMs: 2 }),
  'Spells.s': {
    Name: 'Pebble',
    Level: '1',
    School: 'conjuration',
    Classes: ['Druid'],
    Description: 'A pebble.',
  },
  'ImprovedInitiative.PersistentCharacters.w': JSON.stringify({
    Name: 'Wren',
    CurrentHP: 12,
    Notes: 'Owes Pike a boat.',
    StatBlock: hero,
  }),
  'PersistentCharacters.n': { Name: 'Old Pike', Notes: 'Owes a debt.', StatBlock: initiativeBlock({}) },
  'SavedEncounters.Quarry': {
    Name: 'Quarry',
    Combatants: [
      { StatBlock: initiativeBlock({}) },
      { StatBlock: initiativeBlock({}), Alias: 'Alpha' },
      { StatBlock: hero },
    ],
  },
});

export const toolsMonster = (fields) => ({
  name: 'Moth Oracle',
  source: 'Lamp',
  size: ['S', 'M'],
  type: { type: 'fey', tags: ['moth'] },
  alignment: ['C', 'N'],
  ac: [12, { ac: 15, condition: 'with {@spell mage armor}' }],
  hp: { average: 27, formula: '6d8' },
  speed: { walk: 20, fly: { number: 40, condition: '(hover)' }, canHover: true },
  ...{ str: 6, dex: 14, con: 10, int: 13, wis: 17, cha: 15 },
  skill: { 'sleight of hand': '+4' },
  resist: ['psychic', { resist: ['piercing', 'slashing'], note: 'from nonmagical attacks' }],
  passive: 13,
  cr: { cr: '2', lair: '3' },
  action: [
    {
      name: 'Dust',
      entries: ['{@atk ms,rs} {@hit 5} to hit, reach 5 ft. {@h}7 ({@damage 2d6}) psychic damage.'],
    },
    {
      name: 'Glare {@recharge 5}',
      entries: ['{@actSave wis} {@dc 13}. {@actSaveFail} {@condition blinded|PHB|Blind}.'],
    },
  ],
  ...fields,
});

export const toolsFile = (lists) =>
  JSON.stringify({ _meta: { sources: [{ json: 'Lamp', full: 'Lamplight Brew' }] }, ...lists }, null, 1);

export const SESSION_NOTE = `---
date: 2026-03-14
place: [[Mill]]
---
We reached [[Hollow Ford|the ford]] and met [Tam](People/Tam.md). ![[map.png]]

## Key Events
- The bridge fell.

## NPCs Met
- **[[Mother Sedge]]**: keeps the ferry
  - hates eels

## Loot Gained
A brass key.

> [!info] Locations
> - Hollow Ford

**Next steps:** Find the miller.
`;
