import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../hooks/useApp';
import { useFeedback } from '../../hooks/useFeedback';
import { useHub } from '../../hooks/useHub';
import { useNames } from '../../hooks/useNames';
import { rollDice } from '../../rules/dice';
import { describeRoll } from '../../rules/dice/diceKeys';
import { linksIn } from '../../rules/notes/links';
import { nameKey, tableOf } from '../../rules/notes/names/matching';
import { weakMemo } from '../../rules/weakMemo';
import { RECORD_TYPES } from '../../services/kinds';
import { createPage } from '../../services/notes/pages';
import { Menu } from '../Kit';

const NONE = [];
const LINKED = ['boss', 'group', 'item'];

const tableOfEntries = weakMemo((entries) =>
  tableOf(LINKED.flatMap((type) => entries[type]).filter(({ record }) => record)),
);

function roll(dice, die, toast) {
  const thrown = rollDice(dice, die);
  toast(`Rolled ${thrown.total} (${describeRoll(dice, thrown)})`, {
    label: 'Again',
    run: () => roll(dice, die, toast),
  });
}

/** Gives `linksOf(text)`, the links of a Markdown: names, [[links]] and dice. None leads to the page `ownId`. */
export function useNoteLinks(campaignId, ownId) {
  const { die } = useApp();
  const navigation = useNavigation();
  const { open, run, toast } = useFeedback();
  const directory = useNames(campaignId);
  const entries = useHub(campaignId).contents?.entries;

  function show({ type = 'page', id }) {
    navigation.navigate(RECORD_TYPES[type].viewer, { id, campaignId });
  }

  /** A [[link]] may also name a note or a party, or something that has no page yet. */
  function follow(name) {
    const named = [...entries.note, ...entries.party].find((entry) => nameKey(entry.name) === nameKey(name));
    if (named) return show(named);
    const make = async (field) => {
      const id = await run(createPage, campaignId, field, name);
      if (id) show({ id });
    };
    return open(Menu, {
      title: name,
      subtitle: 'Nothing in this campaign has that name yet.',
      options: [
        { title: 'Make an NPC', icon: 'account-voice', onPress: () => make('npcs') },
        { title: 'Make a place', icon: 'map-marker', onPress: () => make('locations') },
        {
          title: 'Search for it',
          icon: 'magnify',
          onPress: () => navigation.navigate('Search', { campaignId, query: name }),
        },
      ],
    });
  }

  const actionOf = ({ dice, target, name }) =>
    dice ? () => roll(dice, die, toast) : () => (target ? show(target) : follow(name));

  return (text) =>
    directory && entries
      ? linksIn(text, [directory.table, tableOfEntries(entries)])
          .filter((link) => link.text || !ownId || link.target?.id !== ownId)
          .map((link) => ({
            ...link,
            label: link.dice && `Roll ${text.slice(link.start, link.end)}`,
            onPress: actionOf(link),
          }))
      : NONE;
}
