import { useFeedback } from '../../hooks/useFeedback';
import { useOnDemand } from '../../hooks/useRecords';
import { findSpellNames, spellIndexOf } from '../../rules/spells/spellNames';
import { SpellSheet } from './SpellSheet';

const loadSpells = ({ library }) => library.loadList('spell');

/** Gives `linksIn(text)`: the spells that a text names, as `{ start, end, label, onPress }`, each opening its card. */
export function useSpellLinks(edition) {
  const rows = useOnDemand((_, { library }) => library.list('spell'), loadSpells);
  const { open } = useFeedback();
  return (text) =>
    (rows ? findSpellNames(text, spellIndexOf(rows), edition) : []).map(({ start, end, spellId }) => ({
      start,
      end,
      label: `Spell: ${text.slice(start, end)}`,
      onPress: () => open(SpellSheet, { id: spellId, edition }),
    }));
}
