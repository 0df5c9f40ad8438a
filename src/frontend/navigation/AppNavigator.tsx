import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactNode, useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {CrashBoundary} from '../components/CrashBoundary';
import {useServices} from '../contexts/ServicesContext';
import {useNotificationPermission} from '../hooks/useAlerts';
import {common} from '../lib/commonMessages';
import type {StackRoutes} from '../lib/routes';
import {colors} from '../lib/theme';
import {DetailScreen} from '../screens/Detail';
import {PhotosScreen} from '../screens/Photos';
import {AlertDistrictsScreen} from '../screens/Settings/AlertDistricts';
import {SourceScreen} from '../screens/Source';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.white,
    card: colors.white,
    text: colors.ink,
    border: colors.hairline,
  },
};

export function AppNavigator(): ReactNode {
  const appName = useIntl().formatMessage(common.appName);
  const {push, filter} = useServices();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  useNotificationPermission();

  useEffect(() => {
    if (!ready) return;
    return push.onReceive(district => {
      filter.showWorksIn(district);
      navigation.navigate('Tabs', {screen: 'List'}, {pop: true});
    });
  }, [ready, push, filter, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{formatter: () => appName}}
      onReady={() => setReady(true)}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={({children, route, navigation: own}) => (
          <CrashBoundary
            onBack={route.name === 'Tabs' ? undefined : () => own.goBack()}>
            {children}
          </CrashBoundary>
        )}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Photos" getComponent={() => PhotosScreen} />
        <Stack.Screen name="Source" getComponent={() => SourceScreen} />
        <Stack.Screen name="AlertDistricts" component={AlertDistrictsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
