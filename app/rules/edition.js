export const EDITIONS = ['2014', '2024'];

/** The one order of precedence: the entry's override, then the campaign's, then the app's default. */
export const resolveEdition = ({ entry, campaign, fallback }) => entry ?? campaign ?? fallback;

/** The id under which both editions of a bundled entry share one override. */
export const pairId = (row) => (row.counterpartId && row.edition !== '2014' ? row.counterpartId : row.id);

/** The id of a bundled entry in an edition. One that exists in a single edition stays as it is. */
export const idInEdition = (row, edition) =>
  row.counterpartId && row.edition !== edition ? row.counterpartId : row.id;

export function concentrationDc(damage, edition) {
  const dc = Math.max(10, Math.floor(damage / 2));
  return edition === '2024' ? Math.min(dc, 30) : dc;
}

export const petrifiedIgnoresPoison = (edition) => edition === '2014';

export const exhaustionHalvesMaximum = (level, edition) => edition === '2014' && level >= 4;

/** In 2014 that is up to whatever lowered it. */
export const longRestRestoresMaximum = (edition) => edition !== '2014';

/** In 2024 a creature in another form keeps its own HP, and gains temporary ones. */
export const formHasOwnHp = (edition) => edition === '2014';

/** What levels of exhaustion do to a d20 of one `kind`: 'attack', 'save' or 'check'. */
export const exhaustionOnD20 = (level, kind, edition) =>
  edition === '2014' ? { disadvantage: level >= (kind === 'check' ? 1 : 3) } : { penalty: 2 * level };

/** Whether a grappled creature has disadvantage against all but its grappler. */
export const grappleHindersAttacks = (edition) => edition !== '2014';

/** In 2014 a lair acts on initiative 20. In 2024 it gives its owner more uses instead. */
export const takesLairTurn = (edition) => edition === '2014';
