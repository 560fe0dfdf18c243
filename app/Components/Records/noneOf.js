import { RECORD_TYPES } from '../../services/kinds';

/** The props of the Empty for a type that has no records. */
export function noneOf(type) {
  const { icon, ownPlural, about } = RECORD_TYPES[type];
  return { icon, title: `No ${ownPlural} yet`, text: about };
}
