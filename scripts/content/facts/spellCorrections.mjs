// One-off corrections of spells, by id, written as in corrections.mjs.

const words = (...pairs) => ({ replace: pairs });

function table(head, ...rows) {
  const line = (row) => `| ${row.replaceAll('; ', ' | ')} |\n`;
  return `\n\n${line(head)}${line(head.replace(/[^; ][^;]*/g, '---'))}${rows.map(line).join('')}\n`;
}

const stages = (title, conditions) =>
  `\n\n**${title}**${table('Stage; Condition', ...conditions.split('; ').map((one, at) => `${at + 1}; ${one}`))}`;

/** Sets a table that was run into one line back in rows, each of which `row` matches in two groups. */
const inRows = (head, row) => (line) =>
  table(head, ...[...line.matchAll(row)].map(([, left, right]) => `${left}; ${right}`));

const modifiers = (kind) => [
  new RegExp(String.raw`\*\*${kind} & Save Modifier\*\*[^*\n]*`),
  inRows(`${kind}; Save Modifier`, / ([A-Z][^*]*?) ([-+]\d+)/g),
];
const BOLD_THEN_PLAIN = /\*\*(.+?)\*\* ([^*]+)/g;
const reaction = (trigger) => ({ castingTime: `1 reaction, ${trigger}` });
const SPLIT_OF = [/\bo f\b/g, 'of'];

/** Both sources have this spell as if translated twice. */
const HOLD_MONSTER = [
  [/make a saving throw of Wisdom/i, 'succeed on a Wisdom saving throw'],
  ['each round', 'each of its turns'],
  [/a new saving throw of Wisdom\. If successful/i, 'another Wisdom saving throw. On a success'],
  ['a level 6 or higher location', 'a spell slot of 6th level or higher'],
  ['level of location beyond the fifth', 'slot level above 5th'],
  SPLIT_OF,
];

/** Class lists that Open5e and the starter both have wrong. */
const SRD_2014 = {
  'srd-2014:arcane-eye': { classes: ['Wizard'] },
  'srd-2014:create-food-and-water': { classes: ['Cleric', 'Paladin'] },
  'srd-2014:divination': { classes: ['Cleric'] },
};

export const SPELL_CORRECTIONS = {
  ...SRD_2014,
  'srd-2014:command': words(['**Drop**', '**Drop.**']),
  'srd-2014:control-water': words([
    /\.\s+instead create/,
    '.\n\nIn a large body of water, you instead create',
  ]),
  'srd-2014:control-weather': words([
    /(?<=change its direction\.)$/,
    stages(
      'Precipitation',
      'Clear; Light clouds; Overcast or ground fog; Rain, hail, or snow; Torrential rain, driving hail, or blizzard',
    ) +
      stages('Temperature', 'Unbearable heat; Hot; Warm; Cool; Cold; Arctic cold') +
      stages('Wind', 'Calm; Moderate wind; Strong wind; Gale; Storm'),
  ]),
  'srd-2014:creation': words(
    ["'range'", 'range'],
    [/\*\*Vegetable.*1 minute/, inRows('Material; Duration', BOLD_THEN_PLAIN)],
  ),
  'srd-2014:disguise-self': words(['apperance', 'appearance']),
  'srd-2014:divine-word': words([/(\d) ?hp\b/g, '$1 hit points']),
  'srd-2014:fire-shield': words([/a (bright light )\1/, '$1']),
  'srd-2014:hold-monster': words(...HOLD_MONSTER),
  'srd-2014:mirror-image': words([/(roll a d20 to determine )\1/, '$1']),
  'srd-2014:plane-shift': { classes: ['Cleric', 'Druid', 'Sorcerer', 'Warlock', 'Wizard'] },
  'srd-2014:reincarnate': words(['d 100', 'd100'], [/\*\*01-04.*/, inRows('d100; Race', BOLD_THEN_PLAIN)]),
  'srd-2014:scrying': words(modifiers('Knowledge'), modifiers('Connection')),
  'srd-2014:spike-growth': words(['development of land', 'ground'], ['spell casts', 'cast']),
  'srd-2014:teleport': words([
    /(?<=consults the table\.)/,
    table(
      'Familiarity; Mishap; Similar Area; Off Target; On Target',
      'Permanent circle; —; —; —; 01–100',
      'Associated object; —; —; —; 01–100',
      'Very familiar; 01–05; 06–13; 14–24; 25–100',
      'Seen casually; 01–33; 34–43; 44–53; 54–100',
      'Viewed once; 01–43; 44–53; 54–73; 74–100',
      'Description; 01–43; 44–53; 54–73; 74–100',
      'False destination; 01–50; 51–100; —; —',
    ),
  ]),
  'srd-2014:unseen-servant': words(['pouring wind', 'pouring wine']),
  'srd-2014:wall-of-fire': {
    ...words(SPLIT_OF, [/(The other side[^.]*\.)\s+\1/, '$1']),
    higherLevel: 'The damage increases by 1d8 for each slot level above 4th.',
  },
  'srd-2014:water-walk': { components: 'V, S, M (a piece of cork)' },
  'srd-2014:zone-of-truth': words(['the fate', 'the spell']),
  'srd-2024:summon-dragon': words([' **CR**', '\n\n**CR**']),
  'srd-2024:telekinesis': words([/,$/, ' (the rest is missing in the source).']),
  'srd-2024:thunderwavea': { name: 'Thunderwave' },
};

export const STARTER_SPELL_CORRECTIONS = {
  ...SRD_2014,
  'srd-2014:animal-friendship': {
    higherLevel: 'It affects one additional beast for each slot level above 1st.',
  },
  'srd-2014:conjure-animals': words([
    /7th-level\.$/,
    '7th-level slot, and four times with a 9th-level slot.',
  ]),
  'srd-2014:counterspell': reaction('on seeing a creature within 60 feet cast a spell'),
  'srd-2014:dominate-beast': {
    higherLevel:
      'Concentration can last 10 minutes with a 5th-level slot, 1 hour with a 6th-level slot, and 8 hours with a higher one.',
  },
  'srd-2014:druidcraft': words(['faint order', 'faint odor']),
  'srd-2014:faerie-fire': { classes: ['Bard', 'Druid'] },
  'srd-2014:feather-fall': reaction('when you or a creature within 60 feet falls'),
  'srd-2014:find-familiar': words(['action modifier', 'attack modifier']),
  'srd-2014:glyph-of-warding': { duration: 'Until dispelled or triggered' },
  'srd-2014:hellish-rebuke': reaction('on being damaged by a creature that you can see within 60 feet'),
  'srd-2014:hold-monster': words(['and reach', 'within range'], ...HOLD_MONSTER),
  'srd-2014:meld-into-stone': { classes: ['Cleric', 'Druid'] },
  'srd-2014:moonbeam': words(['1dl0', '1d10']),
  'srd-2014:shield': reaction('on being hit by an attack or targeted by magic missile'),
  'srd-2014:symbol': { duration: 'Until dispelled or triggered' },
  'srd-2014:wall-of-fire': words(SPLIT_OF),
};
