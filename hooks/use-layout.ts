import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const LARGE_TEXT_SCALE = 1.3;
const SHORT_SCREEN_HEIGHT = 700;
const NARROW_SCREEN_WIDTH = 360;

/** True if the system text size leaves no room for controls side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}

/** True if a full pinned card would leave too little room for the inputs below it. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < SHORT_SCREEN_HEIGHT || fontScale > LARGE_TEXT_SCALE;
}

/** True if a line holds little text, because the screen is small or the text is large. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < NARROW_SCREEN_WIDTH || fontScale > LARGE_TEXT_SCALE;
}

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** True while a pinned card must take one line only. Its collapsing unmounts its details. */
export function useIsCardCollapsed(): boolean {
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isShortScreen || isKeyboardVisible;
}
