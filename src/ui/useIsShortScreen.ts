import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 780;

/** Whether the window is too short for decoration above a screen's controls. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
