/** The levels at which SRD 5.2's creatures cast spells. Its files lost them from the spell lists; these are SRD 5.2.1's. */
const CAST_LEVELS = {
  'adult-black-dragon': 'Acid Arrow 3',
  'adult-bronze-dragon': 'Guiding Bolt 2',
  'adult-copper-dragon': 'Mind Spike 4',
  'adult-gold-dragon': 'Guiding Bolt 2',
  'adult-green-dragon': 'Mind Spike 3',
  'adult-red-dragon': 'Command 2',
  'adult-silver-dragon': 'Ice Storm 5',
  'ancient-black-dragon': 'Acid Arrow 4, Vitriolic Sphere 5',
  'ancient-blue-dragon': 'Shatter 3',
  'ancient-brass-dragon': 'Scorching Ray 3',
  'ancient-bronze-dragon': 'Guiding Bolt 2',
  'ancient-copper-dragon': 'Mind Spike 5',
  'ancient-gold-dragon': 'Guiding Bolt 4, Flame Strike 6',
  'ancient-green-dragon': 'Mind Spike 5',
  'ancient-red-dragon': 'Command 2, Scorching Ray 3, Fireball 6',
  'ancient-silver-dragon': 'Ice Knife 2, Ice Storm 7',
  archmage: 'Lightning Bolt 7, Cone of Cold 9',
  efreeti: 'Wall of Fire 7',
  'green-hag': 'Ray of Sickness 3',
  'guardian-naga': 'Cure Wounds 6, Flame Strike 6',
  lich: 'Fireball 5, Lightning Bolt 5',
  mage: 'Fireball 4',
  'mummy-lord': 'Insect Plague 7',
  'night-hag': 'Magic Missile 4',
  oni: 'Charm Person 2',
  'spirit-naga': 'Hold Person 3, Lightning Bolt 4',
};

function noteLevel(fact) {
  const [, spell, level] = fact.match(/(.*) (\d)/);
  return [new RegExp(`^•.*[:,] ${spell}(?=,|$)`, 'm'), `$& (level ${level} version)`];
}

/** Corrections that put each level after its spell in the list, as the book prints it. */
export const CAST_LEVEL_CORRECTIONS = Object.fromEntries(
  Object.entries(CAST_LEVELS).map(([slug, facts]) => [
    `srd-2024:${slug}`,
    { replace: facts.split(', ').map(noteLevel) },
  ]),
);
