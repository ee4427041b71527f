import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { DayEditorScreen } from '../../features/bonus/screens/DayEditorScreen';
import { HistoryScreen } from '../../features/bonus/screens/HistoryScreen';
import { HistoryMonthScreen } from '../../features/bonus/screens/HistoryMonthScreen';
import { HistoryYearScreen } from '../../features/bonus/screens/HistoryYearScreen';
import { PayPeriodScreen } from '../../features/bonus/screens/PayPeriodScreen';
import { RecalculateScreen } from '../../features/bonus/screens/RecalculateScreen';
import { TemplateEditorScreen } from '../../features/bonus/screens/TemplateEditorScreen';
import { TemplateImportScreen } from '../../features/bonus/screens/TemplateImportScreen';
import { TemplatesScreen } from '../../features/bonus/screens/TemplatesScreen';
import { AcidBrineScreen } from '../../features/calculators/screens/AcidBrineScreen';
import { AugerScreen } from '../../features/calculators/screens/AugerScreen';
import { BrineScreen } from '../../features/calculators/screens/BrineScreen';
import { BrineTableScreen } from '../../features/calculators/screens/BrineTableScreen';
import { CleanRateScreen } from '../../features/calculators/screens/CleanRateScreen';
import { ConverterScreen } from '../../features/calculators/screens/ConverterScreen';
import { ScreenoutScreen } from '../../features/calculators/screens/ScreenoutScreen';
import { SlurryScreen } from '../../features/calculators/screens/SlurryScreen';
import { PumpProfileEditorScreen } from '../../features/pump/screens/PumpProfileEditorScreen';
import { PumpProfilesScreen } from '../../features/pump/screens/PumpProfilesScreen';
import { RestoreScreen } from '../../features/settings/screens/RestoreScreen';
import { useReducedMotion } from '../../shared/hooks/useReducedMotion';
import type { StackRoutes } from '../../shared/navigation/routes';
import { useWithdrawUndo } from '../../shared/overlays/ToastHost';
import { useTheme } from '../../shared/theme/theme';
import { TabNavigator } from './TabNavigator';
import { useOpenedFiles } from './useOpenedFiles';

const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * Metro evaluates a module when one of its exports is first read, so
 * `getComponent` keeps each screen out of start-up until it opens.
 */
export function RootNavigator(): ReactElement {
  const { colorScheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const withdrawUndo = useWithdrawUndo();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useOpenedFiles(isReady ? navigationRef : null);

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      onStateChange={withdrawUndo}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // A swipe back from anywhere would compete with the sliders.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Brine" getComponent={() => BrineScreen} />
        <Stack.Screen name="BrineTable" getComponent={() => BrineTableScreen} />
        <Stack.Screen name="AcidBrine" getComponent={() => AcidBrineScreen} />
        <Stack.Screen name="CleanRate" getComponent={() => CleanRateScreen} />
        <Stack.Screen name="Screenout" getComponent={() => ScreenoutScreen} />
        <Stack.Screen name="Auger" getComponent={() => AugerScreen} />
        <Stack.Screen name="Slurry" getComponent={() => SlurryScreen} />
        <Stack.Screen name="Converter" getComponent={() => ConverterScreen} />
        <Stack.Screen name="DayEditor" getComponent={() => DayEditorScreen} />
        <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
        <Stack.Screen
          name="TemplateEditor"
          getComponent={() => TemplateEditorScreen}
        />
        <Stack.Screen
          name="TemplateImport"
          getComponent={() => TemplateImportScreen}
        />
        <Stack.Screen
          name="Recalculate"
          getComponent={() => RecalculateScreen}
        />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />
        <Stack.Screen
          name="HistoryYear"
          getComponent={() => HistoryYearScreen}
        />
        <Stack.Screen
          name="HistoryMonth"
          getComponent={() => HistoryMonthScreen}
        />
        <Stack.Screen name="PayPeriod" getComponent={() => PayPeriodScreen} />
        <Stack.Screen
          name="PumpProfiles"
          getComponent={() => PumpProfilesScreen}
        />
        <Stack.Screen
          name="PumpProfileEditor"
          getComponent={() => PumpProfileEditorScreen}
        />
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
