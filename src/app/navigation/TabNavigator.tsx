import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CustomersScreen} from '@/features/customers/ui/CustomersScreen';
import {MapScreen} from '@/features/live-map/ui/MapScreen';
import {LogsScreen} from '@/features/logs/ui/LogsScreen';
import {TodayScreen} from '@/features/today/ui/TodayScreen';
import type {TabParamList} from '@/shared/navigation';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Logs" component={LogsScreen} />
    </Tab.Navigator>
  );
}
