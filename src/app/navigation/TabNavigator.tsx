import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BonusHomeScreen } from '../../features/bonus/screens/BonusHomeScreen';
import { HubScreen } from '../../features/calculators/screens/HubScreen';
import { PumpScreen } from '../../features/pump/screens/PumpScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import type { TabRoutes } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Calculators" component={HubScreen} />
      <Tab.Screen name="Bonus" getComponent={() => BonusHomeScreen} />
      <Tab.Screen name="Pump" getComponent={() => PumpScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
