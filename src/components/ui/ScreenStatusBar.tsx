import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

/** Overrides the theme's status bar while a screen with its own backdrop is focused. */
export function ScreenStatusBar({
  isBackdropDark,
}: {
  isBackdropDark: boolean;
}): ReactNode {
  const isFocused = useIsFocused();
  return (
    isFocused && (
      <StatusBar barStyle={isBackdropDark ? 'light-content' : 'dark-content'} />
    )
  );
}
