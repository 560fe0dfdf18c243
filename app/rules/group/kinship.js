// Which creatures would be met together. A shared type or habitat is too little: an owlbear keeps no ropers.
import { fold } from '../text';
import { weakMemo } from '../weakMemo';

/** Words in the names of creatures that keep company, a band a line. The lines are model-labelled. */
const BANDS = [
  'goblin hobgoblin bugbear worg',
  'orc ogre worg',
  'gnoll hyena',
  'kobold',
  'bandit thug tough scout spy assassin berserker',
  'pirate',
  'guard knight veteran noble mastiff infantry',
  'cultist cult acolyte',
  'wolf werewolf worg',
  'rat rats wererat',
  'spider ettercap drider drow',
  'skeleton zombie wight mummy',
  'ghoul ghast',
  'ghost specter wraith shadow',
  'vampire',
  'devil imp lemure erinyes',
  'demon dretch quasit vrock hezrou glabrezu nalfeshnee marilith balor',
  'sahuagin shark',
  'ogre ettin troll',
  'hag',
  'dryad treant awakened sprite satyr',
  'salamander magmin azer efreeti',
  'mephit',
  'ooze jelly pudding',
  'snake',
  'derro',
  'lizardfolk crocodile',
  'animated rug',
].map((line) => line.split(' '));

/** A first word that says nothing of family. */
const QUALIFIERS = new Set(
  (
    'giant dire young adult ancient greater lesser elder swarm great flying black blue brown gray green red white ' +
    'air earth fire water ice frost stone storm cloud sand sea cave deep dark shadow blood bone death iron night'
  ).split(' '),
);

const wordsOf = weakMemo(({ name }) => fold(name).split(/[^a-z]+/));

/** A wolf spider is no wolf: of a beast's name, only the last word says what it is. */
const tellingWords = (row) => (row.type === 'beast' ? wordsOf(row).slice(-1) : wordsOf(row));

const bandsOf = weakMemo((row) =>
  BANDS.filter((band) => band.some((word) => tellingWords(row).includes(word))),
);

function isOneFamily(a, b) {
  const [word] = wordsOf(a);
  return a.type === b.type && word === wordsOf(b)[0] && !QUALIFIERS.has(word);
}

const isUndead = (row) => row.type === 'undead';

export const isGood = ({ alignment }) => /^(lawful|neutral|chaotic) good$/i.test(alignment);

/** Whether two of the bestiary's rows are of one band or family, on one side, and live in the same kind of place. */
export function belongTogether(a, b) {
  if (a.id === b.id) return true;
  if (!isOneFamily(a, b) && !bandsOf(a).some((band) => bandsOf(b).includes(band))) return false;
  const meet =
    !a.habitats.length || !b.habitats.length || a.habitats.some((place) => b.habitats.includes(place));
  return meet && isGood(a) === isGood(b) && isUndead(a) === isUndead(b);
}
