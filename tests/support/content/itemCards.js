import { cardParts, cardText } from '../../../app/rules/items/itemCard';

/** A description as its card first shows it. */
export const withoutCurse = (description) => cardText(cardParts(description), ({ cursed }) => !cursed);
