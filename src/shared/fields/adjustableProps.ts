import type { ViewProps } from 'react-native';
import type { StepScale } from '../../domain/fields/stepScale';

type Adjustable = {
  label: string;
  scale: StepScale;
  value: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
};

/** Lets a screen reader's swipe up and down step the value of a view. */
export function getAdjustableProps({
  label,
  scale,
  value,
  valueText,
  onStep,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native properties are integers; `aria-valuetext` is what is spoken.
    'aria-valuemin': Math.floor(scale.min),
    'aria-valuemax': Math.ceil(scale.max),
    'aria-valuenow': Math.round(
      Math.min(Math.max(value, scale.min), scale.max),
    ),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
