import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const THUMB_SIZE = 28;
const TRAVEL_WIDTH = 300;

/** Returns a function that drags the slider to a fraction of its travel. */
export function getSliderDragger(label: string) {
  const testID = `${label} slider`;
  fireEvent(
    screen.getByTestId(testID, { includeHiddenElements: true }),
    'layout',
    {
      nativeEvent: { layout: { width: TRAVEL_WIDTH + THUMB_SIZE } },
    },
  );
  return (fraction: number) => {
    const event = { x: THUMB_SIZE / 2 + fraction * TRAVEL_WIDTH };
    // The three events begin, activate and update the gesture.
    act(() =>
      fireGestureHandler(getByGestureTestId(testID), [event, event, event]),
    );
  };
}
