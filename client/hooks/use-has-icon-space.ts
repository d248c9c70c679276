import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE_WITH_ICON = 1.5;

/** Returns false when the text is so large that a long word needs the width of a row's icon tile. */
export function useHasIconSpace(): boolean {
  return useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
}
