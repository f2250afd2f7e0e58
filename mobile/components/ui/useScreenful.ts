import { useWindowDimensions } from 'react-native';

/** About the lowest that a `ListCard` gets. */
const CARD_HEIGHT = 96;

/** How many cards fill the screen below this much of header and filters. */
export function useScreenful(heightAbove: number): number {
  return Math.max(1, Math.ceil((useWindowDimensions().height - heightAbove) / CARD_HEIGHT));
}
