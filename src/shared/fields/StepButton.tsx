import { memo, useEffect, useState } from 'react';
import type { IconName } from '../components/Icon';
import { Icon } from '../components/Icon';
import { TouchTarget } from '../components/TouchTarget';
import { useStableHandler } from '../hooks/useStableHandler';
import { LARGE_TOUCH_TARGET_SIZE, RADIUS } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onStep: () => void;
  isDisabled?: boolean;
  isSolid?: boolean;
  isLarge?: boolean;
};

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 110;

/** Steps once on a tap, and repeatedly while held. */
export const StepButton = memo(function StepButton({
  icon,
  accessibilityLabel,
  onStep,
  isDisabled = false,
  isSolid = false,
  isLarge = false,
}: Props) {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  // Not `useEffectEvent`: React 19.2 never updates it inside `memo`.
  const repeatStep = useStableHandler(onStep);

  // A button that becomes disabled while held may get no release event.
  if (isHeld && isDisabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, repeatStep]);

  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onStep()}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, isSolid && styles.solid, isLarge && styles.large]}
    >
      <Icon
        name={icon}
        size={isLarge ? 28 : 24}
        color={isSolid ? 'onFill' : 'accentText'}
      />
    </TouchTarget>
  );
});

const useStyles = createStyleHook(colors => ({
  button: {
    width: LARGE_TOUCH_TARGET_SIZE,
    height: LARGE_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentTint,
  },
  solid: { backgroundColor: colors.accentFill },
  large: { width: 72, height: 64 },
}));
