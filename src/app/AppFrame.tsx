import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View, type ViewStyle } from 'react-native';
import { showToast, ToastHost } from '../components/ui';
import { AppNavigation } from '../navigation/AppNavigation';
import { useStorageHealthStore } from '../storage/storageHealthStore';
import { useTheme } from '../theme/theme';
import { ErrorBoundary } from './ErrorBoundary';

/** The root view, which sets the layout direction of every screen. */
export function AppFrame(): ReactNode {
  const { t } = useTranslation();
  const { colors, direction, isDark } = useTheme();
  const hasUnsavedData = useStorageHealthStore(
    state => state.unsavedKeys.length > 0,
  );

  useEffect(() => {
    if (hasUnsavedData) {
      showToast(t('common.storageFailed'));
    }
  }, [hasUnsavedData, t]);

  const frameStyle: ViewStyle = {
    flex: 1,
    direction,
    backgroundColor: colors.background,
  };
  return (
    <View style={frameStyle}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
}
