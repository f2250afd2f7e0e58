import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ClaimsScreen } from '@/components/Claims/ClaimsScreen';
import { LogStopScreen } from '@/components/LogStop/LogStopScreen';
import { ReportsScreen } from '@/components/Reports/ReportsScreen';
import type { TabRoutes } from '@/components/routes';
import { ScoresScreen } from '@/components/Scores/ScoresScreen';
import { StopsScreen } from '@/components/Stops/StopsScreen';
import { Later } from '@/components/ui/Later';
import { TabBar, type TabLook } from '@/components/ui/TabBar';
import { useReadAhead } from './read-ahead';

const Tab = createBottomTabNavigator<TabRoutes>();

const LOOKS: Record<keyof TabRoutes, TabLook> = {
  LogStop: { label: 'Log Stop', icon: 'timer-outline' },
  Stops: { label: 'Stops', icon: 'list-outline' },
  Claims: { label: 'Claims', icon: 'receipt-outline' },
  Scores: { label: 'Scores', icon: 'star-outline' },
  Reports: { label: 'Reports', icon: 'bar-chart-outline' },
};

export function Tabs(): ReactElement {
  useReadAhead();
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <Later>
          <TabBar {...props} looks={LOOKS} />
        </Later>
      )}
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="LogStop" getComponent={() => LogStopScreen} />
      <Tab.Screen name="Stops" getComponent={() => StopsScreen} />
      <Tab.Screen name="Claims" getComponent={() => ClaimsScreen} />
      <Tab.Screen name="Scores" getComponent={() => ScoresScreen} />
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
    </Tab.Navigator>
  );
}
