import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectCurrentStaff} from '../features/records/cacheSelectors';
import {DayScreen} from '../screens/Agent/DayScreen';
import {RouteScreen} from '../screens/Agent/RouteScreen';
import {TodayScreen} from '../screens/Agent/TodayScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {useAppSelector} from '../store/hooks';
import {SCREEN_OPTIONS} from './stack';
import {createTabOptions, renderTabBar} from './tabs';
import type {AgentTabParamList, AppScreenProps} from './types';

const Tab = createBottomTabNavigator<AgentTabParamList>();

/** The tabs of whoever collects. A manager's last tab returns to the Dashboard. */
export const AgentTabs: FC<AppScreenProps<'AgentTabs'>> = ({navigation}) => {
  const {t} = useTranslation();
  const isAgent = useAppSelector(
    state => selectCurrentStaff(state).role === 'agent',
  );
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t('tabs.today'), House)}
      />
      <Tab.Screen
        name="Route"
        component={RouteScreen}
        options={createTabOptions(t('tabs.route'), Route)}
      />
      <Tab.Screen
        name="Day"
        component={DayScreen}
        options={createTabOptions(t('tabs.day'), Wallet)}
      />
      {isAgent ? (
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={createTabOptions(t('tabs.settings'), Settings)}
        />
      ) : (
        <Tab.Screen
          name="ManagerHome"
          component={View}
          options={createTabOptions(t('tabs.dashboard'), LayoutDashboard)}
          listeners={{
            tabPress(event) {
              event.preventDefault();
              navigation.popTo('ManagerTabs');
            },
          }}
        />
      )}
    </Tab.Navigator>
  );
};
