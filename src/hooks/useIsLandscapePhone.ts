import { useWindowDimensions } from 'react-native';

/** A wide window below this height, in points, cannot stack a picture and its controls. */
const MIN_STACKED_HEIGHT = 540;

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_STACKED_HEIGHT && width > MIN_STACKED_HEIGHT;
}
