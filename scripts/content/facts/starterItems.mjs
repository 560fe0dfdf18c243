// Users' records hold ids, so every id in the starter must also be one in the full catalogue.

const withSuffix = (suffix, slugs) => slugs.split(', ').map((slug) => [slug, `${slug}-${suffix}`]);

const VARIANTS = [
  ...withSuffix(
    'longsword',
    'dancing-sword, defender, dragon-slayer, flame-tongue, frost-brand, giant-slayer, holy-avenger, ' +
      'luck-blade, nine-lives-stealer, sword-of-life-stealing, sword-of-sharpness, sword-of-wounding, ' +
      'vicious-weapon, vorpal-sword',
  ),
  ...withSuffix('plate', 'adamantine-armor, armor-of-resistance, mithral-armor'),
  ['belt-of-giant-strength', 'belt-of-hill-giant-strength'],
  ['figurine-of-wondrous-power', 'figurine-of-wondrous-power-silver-raven'],
  ['horn-of-valhalla', 'horn-of-valhalla-silver'],
  ['ioun-stone', 'ioun-stone-protection'],
  ['potion-of-giant-strength', 'potion-of-hill-giant-strength'],
  ['spell-scroll', 'spell-scroll-1st-level'],
  ['wand-of-the-war-mage-1-2-or-3', 'wand-of-the-war-mage-1'],
  ['weapon-1-2-or-3', 'longsword-1'],
];

/** Corrections for items that Open5e has only as variants: each takes the id of one of them. */
export const VARIANT_IDS = Object.fromEntries(
  VARIANTS.map(([printed, variant]) => [`srd-2014:${printed}`, { id: `srd-2014:${variant}` }]),
);

/** Open5e's SRD 5.1 has these in no form, so the starter leaves them out. */
export const NOT_IN_OPEN5E = ['Ammunition, +1, +2, or +3', 'Armor, +1, +2, or +3'];
