import { useWindowDimensions } from 'react-native';

/** The window's width as text has it: large text makes a screen narrower. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
