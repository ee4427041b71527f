import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 160;

/** A style that fades a view in and slides it up by `distance` on mount. */
export function useEntranceAnimation(
  distance: number,
): Animated.WithAnimatedObject<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [distance, 0],
  });
  return { opacity: progress, transform: [{ translateY }] };
}
