import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { getDirection } from '../i18n/language';
import { useLanguage } from '../i18n/useLanguage';
import { useSetting } from '../settings/settingsStore';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import { ThemeContext, type Theme } from './theme';

const LARGE_TEXT_SCALE = 1.3;

interface ThemeProviderProps {
  /** Replaces the system's text size. */
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider(props: ThemeProviderProps): ReactNode {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const systemFontScale = useWindowDimensions().fontScale;
  const language = useLanguage();
  const isMotionReduced = useIsMotionReduced();
  const fontScale = props.fontScale ?? systemFontScale;
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  const theme = useMemo<Theme>(
    () => ({
      colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      isDark,
      language,
      direction: getDirection(language),
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
      isMotionReduced,
    }),
    [isDark, language, fontScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{props.children}</ThemeContext>;
}

function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
