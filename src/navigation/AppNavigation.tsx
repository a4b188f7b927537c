import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const { colors, direction, isDark } = useTheme();
  const navigationTheme = useMemo<NavigationTheme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.background,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
