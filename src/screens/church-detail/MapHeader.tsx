import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Church } from '../../api/types';
import { toMapPin } from '../../components/church/toMapPin';
import { Badge } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme/theme';
import { GUTTER, SPACING } from '../../theme/tokens';
import { VISITOR_SIZE } from '../../theme/visitorSizes';

export function MapHeader({ church }: { church: Church }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const language = useLanguage();
  const { isLargeText } = useTheme();
  const { top } = useSafeAreaInsets();
  const pins = useMemo(
    () => [toMapPin(church, language, t)],
    [church, language, t],
  );
  return (
    <View>
      <MapView
        pins={pins}
        focus={pins}
        selectedPinId={church.id}
        insets={{ top, bottom: 0 }}
        isInteractive={false}
        style={{ height: top + VISITOR_SIZE.detailMap }}
      />
      {church.positionAccuracy === 'approximate' && (
        <View style={isLargeText ? styles.badgeUnderMap : styles.badge}>
          <Badge label={t('church.approximate.label')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', start: GUTTER, bottom: SPACING.xl },
  badgeUnderMap: {
    alignItems: 'flex-start',
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
  },
});
