import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CrashBoundary} from '../components/CrashBoundary';
import {Icon, type IconName} from '../components/Icon';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import type {TabRoutes} from '../lib/routes';
import {colors} from '../lib/theme';
import {FavouritesScreen} from '../screens/Favourites';
import {ListScreen} from '../screens/List';
import {MapScreen} from '../screens/Map';
import {SettingsScreen} from '../screens/Settings';

const m = defineMessages({
  list: {id: 'tabs.list', description: 'The List tab', defaultMessage: 'List'},
});

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const intl = useIntl();
  const {bottom} = useSafeAreaInsets();
  const tab = (title: MessageDescriptor, active: IconName, idle: IconName) => ({
    title: intl.formatMessage(title),
    tabBarIcon: ({focused, color}: {focused: boolean; color: string}) => (
      <Icon name={focused ? active : idle} size={26} color={color} />
    ),
  });

  return (
    <Tab.Navigator
      screenLayout={({children}) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: 58 + bottom},
      }}>
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={tab(common.map, 'map', 'map-outline')}
      />
      <Tab.Screen
        name="List"
        component={ListScreen}
        options={tab(m.list, 'view-list', 'view-list-outline')}
      />
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={tab(common.favourites, 'star', 'star-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(common.settings, 'cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: 'System',
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
  },
});
