// Spells say in their own ways what stat blocks say in one. These put them in the words that the readers know.
import { TYPE, pattern } from '../actions/words';
import { signed } from '../text';

export const MODIFIER = / ?(?:\+|plus) ?your spellcasting(?: ability)? modifier/;

/** Each is a pattern for a plain sentence, and what it becomes. */
const REWORDINGS = [
  [/\b(?:you restore|restoring) (?:up to )?(?=\d[\dd +]* hp)/, 'a creature regains '],
  [
    pattern`(?:a number of )?((?:${TYPE} )?damage|(?:temporary )?hp) equal to (\d+d\d+(?: ?[-+] ?\d+)?)`,
    '$2 $1',
  ],
  [' points of ', ' '],
  [/ damage of the \w+'s type/, ' damage (of its type)'],
  [/^the \w+'s attack bonus is equal to your spellcasting ability modifier .*/, 'make a melee spell attack'],
  [/^on a hit, it deals /, 'on a hit, it takes '],
  [
    /the next attack roll made against (?:it|this target) before (the end of your next turn).*/,
    'it is marked until $1',
  ],
];

/** "Force damage equal to 1d8 plus your modifier" as a stat block would say it. `description` is in lower case. */
export function reworder(modifier, description) {
  const bonus = modifier ? ` ${modifier < 0 ? '-' : '+'} ${Math.abs(modifier)}` : '';
  const base = /\bbase damage is (\d+d\d+)/.exec(description)?.[1] ?? '$&';
  const first = /\d+d\d+/.exec(description)?.[0];
  const rewordings = [
    [/\btakes the (\w+ damage) again$/, first ? `takes ${first} $1` : '$&'],
    [MODIFIER, bonus],
    ['the total accumulated damage', base],
    ...REWORDINGS,
  ];
  return ({ text, plain }) => ({
    text,
    plain: rewordings.reduce((soFar, [words, usual]) => soFar.replace(words, usual), plain),
  });
}

const TABLE_ROW = /^\| [\d–-]+ \| (\*\*.*) \|$/gm;
const PLUS_LEVEL =
  /(\d+d\d+)(?: \+ (\d+))? (?:\+|plus) the spell's level(?: of [^.]*(?= damage))?(?= (?:\w+ )?damage)/g;
const OWN_BONUS = /Bonus equals your spell attack modifier(?=[^:]*Hit:[* _]*\d)/g;

/** A description with a table's rows as paragraphs, and with its caster's figures in a summoned creature's attacks. */
export const withFigures = (description, { toHit, castLevel }) =>
  description
    .replace(TABLE_ROW, '$1')
    .replace(OWN_BONUS, signed(toHit ?? 0))
    .replace(PLUS_LEVEL, (_, dice, bonus = 0) => `${dice} + ${Number(bonus) + castLevel}`);
