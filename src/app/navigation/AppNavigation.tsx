import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useIsDarkTheme, useThemeColors} from '@/shared/theme/theme';
import {SheetHost} from '@/shared/ui/SheetHost';
import {AppFrame} from '../AppFrame';
import {useKeepAwake} from '../useKeepAwake';
import {StackNavigator} from './StackNavigator';

function useNavigationTheme() {
  const dark = useIsDarkTheme();
  const {background} = useThemeColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background},
    }),
    [dark, background],
  );
}

export function AppNavigation() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const [routeName, setRouteName] = useState<string | undefined>('Map');
  useKeepAwake(routeName === 'Map' || routeName === 'Today');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute()?.name)}>
      <SheetHost>
        <AppFrame isMapVisible={routeName === 'Map'}>
          <StackNavigator />
        </AppFrame>
      </SheetHost>
    </NavigationContainer>
  );
}
