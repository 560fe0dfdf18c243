import { idInEdition } from '../../rules/edition';
import { withRecent } from '../../rules/lists';
import { patch, setDeviceValue } from '../../rules/records/changes';
import { logAs } from '../errors';

const RECENT_SPELLS = 'recentSpells';
const RECENT_KEPT = 12;

/** A character is the same caster in every fight. One who was typed into a fight is known only there. */
const casterIdOf = ({ sourceId, id }) => sourceId ?? id;

const memoryOf = ({ records }, combatant) =>
  records.device(RECENT_SPELLS)?.[casterIdOf(combatant)] ?? { ids: [], dc: null };

/** The spell save DC that was last given for a combatant, or null. */
export const spellDcOf = (app, combatant) =>
  app.records.get('characters', combatant.sourceId)?.spellDc ?? memoryOf(app, combatant).dc;

/** Every spell in one edition, with the combatant's `recent` ones first. */
export async function spellsToCast(app, combatant, edition) {
  const { library } = app;
  await library.loadList('spell');
  const recentIds = memoryOf(app, combatant)
    .ids.map((id) => library.find('spell', id))
    .filter(Boolean)
    .map((row) => idInEdition(row, edition));
  const recent = [...new Set(recentIds)].map((id) => library.find('spell', id)).filter(Boolean);
  const others = library
    .list('spell')
    .filter((row) => idInEdition(row, edition) === row.id && !recent.includes(row));
  return [...recent.map((row) => ({ ...row, recent: true })), ...others];
}

/** Only a convenience: if the disk refuses this, the fight's own save says so. */
export function rememberCasting(app, combatant, { spellId, dc }) {
  const { records } = app;
  const changes = () => {
    const known = memoryOf(app, combatant);
    const memory = {
      ids: withRecent(known.ids, spellId ? [spellId] : [], RECENT_KEPT),
      dc: dc ?? known.dc,
    };
    const character = records.get('characters', combatant.sourceId);
    return [
      setDeviceValue(RECENT_SPELLS, { ...records.device(RECENT_SPELLS), [casterIdOf(combatant)]: memory }),
      ...(character && dc && character.spellDc !== dc
        ? [patch('characters', character.id, { spellDc: dc })]
        : []),
    ];
  };
  records.commit(changes).catch(logAs('remembering a spell'));
}
