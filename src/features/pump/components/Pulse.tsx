import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';

type Props = { isActive: boolean; children: ReactNode };

const HALF_CYCLE_MS = 450;
const MIN_OPACITY = 0.4;

export function Pulse({ isActive, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isPulsing = isActive && isFocused && !isMotionReduced;
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: HALF_CYCLE_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(MIN_OPACITY), fadeTo(1)]),
    );
    animation.start();
    return () => {
      animation.stop();
      opacity.setValue(1);
    };
  }, [isPulsing, opacity]);

  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
