/** How each kind of shared record is named, drawn and opened. */
export const SHARED_TYPES = {
  party: {
    noun: 'party',
    plural: 'parties',
    icon: 'account-group',
    tone: 'ally',
    editor: 'PartyEditor',
    about: 'A party holds your players’ characters, ready for any fight.',
  },
  group: {
    noun: 'group',
    plural: 'groups',
    icon: 'paw',
    tone: 'foe',
    editor: 'GroupEditor',
    about: 'A group is a fight that you prepare once and run with one tap.',
  },
  boss: {
    noun: 'boss',
    plural: 'bosses',
    icon: 'crown',
    tone: 'foe',
    editor: 'BossEditor',
    about: 'A boss card is a stat block of your own, with an estimated challenge rating.',
  },
  item: {
    noun: 'custom item',
    plural: 'custom items',
    icon: 'treasure-chest',
    tone: 'wood',
    editor: 'ItemEditor',
    viewer: 'ItemDetail',
    about: 'A magic item of your own can be linked and shared like any other.',
  },
};

/** The props of the Empty for a type that has no records. */
export function noneOf(type) {
  const { icon, plural, about } = SHARED_TYPES[type];
  return { icon, title: `No ${plural} yet`, text: about };
}
