import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

type Props = {
  testID: string;
  stepCount: number;
  /** From 0 to `stepCount`. */
  stepIndex: number;
  onChange: (stepIndex: number) => void;
};

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 8;

/**
 * The system slider, driven by gestures of our own. On iOS its built-in drag
 * takes any direction, so scrolling across it would change the value.
 */
export function SliderTrack({
  testID,
  stepCount,
  stepIndex,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function getStepIndexAt(x: number): number {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    return Math.round(Math.min(Math.max(fraction, 0), 1) * stepCount);
  }

  const drag = usePanGesture({
    testID,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => {
      if (getStepIndexAt(x) !== stepIndex) {
        onChange(getStepIndexAt(x));
      }
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => onChange(getStepIndexAt(x)),
  });

  return (
    <GestureDetector
      gesture={useCompetingGestures(drag, tap)}
      touchAction="pan-y"
    >
      <View
        aria-hidden
        collapsable={false}
        testID={testID}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.inert}>
          {/* Positions count from 1, because the slider treats 0 as unset. */}
          <Slider
            minimumValue={1}
            maximumValue={stepCount + 1}
            step={1}
            value={stepIndex + 1}
            thumbSize={THUMB_SIZE}
            minimumTrackTintColor={colors.accentFill}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.accentFill}
            style={styles.slider}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  slider: { height: TOUCH_TARGET_SIZE },
});
