import { useWindowDimensions } from 'react-native';
import { useKeyboardVisibility } from '../hooks/useKeyboardVisibility';

const MIN_FULL_HEADER_WINDOW_HEIGHT = 700;
const MAX_FULL_HEADER_FONT_SCALE = 1.3;

export type HeaderLayout = {
  /** The window is short or the system text is large. */
  isSpaceLimited: boolean;
  isKeyboardVisible: boolean;
  /** The header shows its answer on one line. */
  isCompact: boolean;
};

export function useHeaderLayout(): HeaderLayout {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const isSpaceLimited =
    height < MIN_FULL_HEADER_WINDOW_HEIGHT ||
    fontScale > MAX_FULL_HEADER_FONT_SCALE;
  return {
    isSpaceLimited,
    isKeyboardVisible,
    isCompact: isSpaceLimited || isKeyboardVisible,
  };
}
