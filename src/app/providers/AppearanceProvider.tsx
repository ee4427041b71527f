import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Appearance, useColorScheme } from 'react-native';
import { ReducedMotionContext } from '../../shared/hooks/useReducedMotion';
import { useSelector } from '../../shared/state/hooks';
import { ThemeContext, THEMES } from '../../shared/theme/theme';

type Props = { children: ReactNode };

export function AppearanceProvider({ children }: Props): ReactElement {
  const themeSetting = useSelector(state => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  // System dialogs, such as the date picker, then follow the app's theme.
  useEffect(() => {
    Appearance.setColorScheme(
      themeSetting === 'system' ? 'unspecified' : themeSetting,
    );
  }, [themeSetting]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <ReducedMotionContext value={isMotionReduced}>
        {children}
      </ReducedMotionContext>
    </ThemeContext>
  );
}
