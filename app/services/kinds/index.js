import { HUB_KINDS } from '../../rules/kinds';
import { capitalised } from '../../rules/text';
import { bossType } from './boss';
import { customItemType } from './customItem';
import { groupType } from './group';
import { noteType } from './note';
import { pageType } from './page';
import { partyType } from './party';
import { spellType } from './spell';

const LISTED = [partyType, groupType, bossType, noteType, pageType, customItemType, spellType];

/**
 * Each kind that users open and edit, by its `type`: the fields of its kind, and those that screens need.
 * `ownNoun` tells the user's own from bundled ones, where both exist. `editor` and `viewer` are routes, and
 * `caption(record)` is what a search says that a match is.
 */
export const RECORD_TYPES = Object.fromEntries(
  LISTED.map(({ kind, ...rest }) => [
    kind.type,
    {
      ...kind,
      title: capitalised(kind.plural),
      ownNoun: kind.noun,
      ownPlural: kind.plural,
      viewer: rest.editor,
      caption: () => capitalised(kind.type),
      ...rest,
    },
  ]),
);

export const HUB_SECTIONS = HUB_KINDS.map(({ type }) => RECORD_TYPES[type]);

/** Those that belong to no campaign, which the Library lists. */
export const LIBRARY_TYPES = Object.values(RECORD_TYPES).filter((type) => !type.parent);
