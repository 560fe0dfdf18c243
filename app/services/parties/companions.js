import { givenName } from '../../rules/group';
import { monsterChoice, resolveEntry } from '../editions';

/** What to store for one of the bestiary's rows as a character's companion or form. */
export const companionFrom = (app, row, kind, edition) => ({
  ...(row.custom ? { bossId: row.id } : monsterChoice(app, row, edition)),
  name: '',
  kind,
});

/** Stored companions as `edition` has them: each with the `name` to show, its `usualName`, and the `line` to recruit. */
export const companionsOf = (app, companions, edition) =>
  companions.map(({ kind, ...line }) => {
    const row = resolveEntry(app, 'monster', line.bossId ?? line.monsterId, edition, line.edition);
    const usualName = row?.name ?? 'Unknown monster';
    return { kind, name: givenName(line) || usualName, usualName, missing: !row, line: { ...line, qty: 1 } };
  });
