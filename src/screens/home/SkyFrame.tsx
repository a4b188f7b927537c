import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenStatusBar } from '../../components/ui';
import { createStyles } from '../../theme/createStyles';
import { useSky } from './useSky';

/** Continues the sky behind the status bar and above a list that is pulled down. */
export function SkyFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const sky = useSky();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScreenStatusBar isBackdropDark={sky.isDark} />
      <View style={[styles.backdrop, { backgroundColor: sky.top }]} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, height: '50%' },
}));
