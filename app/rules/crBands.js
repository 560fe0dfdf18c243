/** One row a challenge rating, lowest first. `hp` and `dpr` are where each band ends. */
export const CR_BANDS = [
  { cr: '0', xp: 10, hp: 6, ac: 13, dpr: 1, attack: 3, dc: 13 },
  { cr: '1/8', xp: 25, hp: 35, ac: 13, dpr: 3, attack: 3, dc: 13 },
  { cr: '1/4', xp: 50, hp: 49, ac: 13, dpr: 5, attack: 3, dc: 13 },
  { cr: '1/2', xp: 100, hp: 70, ac: 13, dpr: 8, attack: 3, dc: 13 },
  { cr: '1', xp: 200, hp: 85, ac: 13, dpr: 14, attack: 3, dc: 13 },
  { cr: '2', xp: 450, hp: 100, ac: 13, dpr: 20, attack: 3, dc: 13 },
  { cr: '3', xp: 700, hp: 115, ac: 13, dpr: 26, attack: 4, dc: 13 },
  { cr: '4', xp: 1100, hp: 130, ac: 14, dpr: 32, attack: 5, dc: 14 },
  { cr: '5', xp: 1800, hp: 145, ac: 15, dpr: 38, attack: 6, dc: 15 },
  { cr: '6', xp: 2300, hp: 160, ac: 15, dpr: 44, attack: 6, dc: 15 },
  { cr: '7', xp: 2900, hp: 175, ac: 15, dpr: 50, attack: 6, dc: 15 },
  { cr: '8', xp: 3900, hp: 190, ac: 16, dpr: 56, attack: 7, dc: 16 },
  { cr: '9', xp: 5000, hp: 205, ac: 16, dpr: 62, attack: 7, dc: 16 },
  { cr: '10', xp: 5900, hp: 220, ac: 17, dpr: 68, attack: 7, dc: 16 },
  { cr: '11', xp: 7200, hp: 235, ac: 17, dpr: 74, attack: 8, dc: 17 },
  { cr: '12', xp: 8400, hp: 250, ac: 17, dpr: 80, attack: 8, dc: 17 },
  { cr: '13', xp: 10000, hp: 265, ac: 18, dpr: 86, attack: 8, dc: 18 },
  { cr: '14', xp: 11500, hp: 280, ac: 18, dpr: 92, attack: 8, dc: 18 },
  { cr: '15', xp: 13000, hp: 295, ac: 18, dpr: 98, attack: 8, dc: 18 },
  { cr: '16', xp: 15000, hp: 310, ac: 18, dpr: 104, attack: 9, dc: 18 },
  { cr: '17', xp: 18000, hp: 325, ac: 19, dpr: 110, attack: 10, dc: 19 },
  { cr: '18', xp: 20000, hp: 340, ac: 19, dpr: 116, attack: 10, dc: 19 },
  { cr: '19', xp: 22000, hp: 355, ac: 19, dpr: 122, attack: 10, dc: 19 },
  { cr: '20', xp: 25000, hp: 400, ac: 19, dpr: 140, attack: 10, dc: 19 },
  { cr: '21', xp: 33000, hp: 445, ac: 19, dpr: 158, attack: 11, dc: 20 },
  { cr: '22', xp: 41000, hp: 490, ac: 19, dpr: 176, attack: 11, dc: 20 },
  { cr: '23', xp: 50000, hp: 535, ac: 19, dpr: 194, attack: 11, dc: 20 },
  { cr: '24', xp: 62000, hp: 580, ac: 19, dpr: 212, attack: 12, dc: 21 },
  { cr: '25', xp: 75000, hp: 625, ac: 19, dpr: 230, attack: 12, dc: 21 },
  { cr: '26', xp: 90000, hp: 670, ac: 19, dpr: 248, attack: 12, dc: 21 },
  { cr: '27', xp: 105000, hp: 715, ac: 19, dpr: 266, attack: 13, dc: 22 },
  { cr: '28', xp: 120000, hp: 760, ac: 19, dpr: 284, attack: 13, dc: 22 },
  { cr: '29', xp: 135000, hp: 805, ac: 19, dpr: 302, attack: 13, dc: 22 },
  { cr: '30', xp: 155000, hp: 850, ac: 19, dpr: 320, attack: 14, dc: 23 },
];

export const RATINGS = CR_BANDS.map((band) => band.cr);

/** "1/4" as 0.25, for sorting and averaging. */
export function crValue(cr) {
  const [top, bottom = 1] = cr.split('/');
  return top / bottom;
}

export const xpForCr = (cr) => CR_BANDS[RATINGS.indexOf(cr)]?.xp ?? 0;
