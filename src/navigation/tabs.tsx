import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {TabBar} from '../components/ui';

export const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function createTabOptions(
  title: string,
  Icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({color, size}) => <Icon color={color} size={size} />,
  };
}
