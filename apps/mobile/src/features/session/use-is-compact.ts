import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 780;

/** Whether the player needs its tighter layout to fit without scrolling. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
