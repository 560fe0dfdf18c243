import { useWindowDimensions } from 'react-native';
import { GUTTER } from '../../theme/metrics';

export const PAGE_WIDTH = 420;
/** A card's mat, rim and padding, on both sides. */
const CARD_EDGES = 56;

/** The width that text has on a card in the share preview. */
export const useCardRoom = () => Math.min(PAGE_WIDTH, useWindowDimensions().width - 2 * GUTTER) - CARD_EDGES;
