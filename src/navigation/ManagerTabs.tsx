import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAwaitingReviewCount} from '../features/dashboard/useDashboard';
import {AssignScreen} from '../screens/Manager/AssignScreen';
import {CloseReviewScreen} from '../screens/Manager/CloseReviewScreen';
import {CustomersScreen} from '../screens/Manager/CustomersScreen';
import {DashboardScreen} from '../screens/Manager/DashboardScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {SCREEN_OPTIONS} from './stack';
import {createTabOptions, renderTabBar} from './tabs';
import type {ManagerTabParamList} from './types';

const Tab = createBottomTabNavigator<ManagerTabParamList>();

export const ManagerTabs: FC = () => {
  const {t} = useTranslation();
  const awaitingReviewCount = useAwaitingReviewCount();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('tabs.dashboard'), LayoutDashboard)}
      />
      <Tab.Screen
        name="Assign"
        component={AssignScreen}
        options={createTabOptions(t('tabs.assign'), CalendarCheck)}
      />
      <Tab.Screen
        name="Customers"
        component={CustomersScreen}
        options={createTabOptions(t('tabs.customers'), Users)}
      />
      <Tab.Screen
        name="CloseReview"
        component={CloseReviewScreen}
        options={{
          ...createTabOptions(t('tabs.closeReview'), ClipboardCheck),
          tabBarBadge: awaitingReviewCount,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
};
