import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Church } from '../../api/types';
import { getName } from '../../catalogue/names';
import { LastUpdatedBanner } from '../../components/church/LastUpdatedBanner';
import { NextServiceRow } from '../../components/church/NextServiceRow';
import { toMapPin } from '../../components/church/toMapPin';
import { Icon, Text, Touchable } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import type { NearbyChurch } from '../../nearby/nearbyChurches';
import type { ReferencePoint } from '../../nearby/useReferencePoint';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import {
  FLOATING_SHADOW,
  GUTTER,
  RADIUS,
  SIZE,
  SPACING,
} from '../../theme/tokens';
import { useReferenceLabel } from './useReferenceLabel';

const OVERLAY_MAX_TEXT_SCALE = 1.4;

interface NearbyMapProps {
  nearbyChurches: readonly NearbyChurch[];
  /** The same churches in an order that routes do not change, so the camera stays still. */
  churches: readonly Church[];
  origin: ReferencePoint;
  toggle: ReactNode;
}

export function NearbyMap({
  nearbyChurches,
  churches,
  origin,
  toggle,
}: NearbyMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const navigation = useNavigation();
  const language = useLanguage();
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const label = useReferenceLabel();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const pins = useMemo(
    () => churches.map(church => toMapPin(church, language, t)),
    [churches, language, t],
  );
  const selected =
    nearbyChurches.find(({ entry }) => entry.church.id === selectedId) ??
    nearbyChurches[0];

  return (
    <View style={styles.page}>
      <MapView
        pins={pins}
        focus={[origin, ...pins]}
        insets={{ top: topHeight, bottom: bottomHeight }}
        referencePoint={origin}
        selectedPinId={selected.entry.church.id}
        onPinPress={setSelectedId}
        style={StyleSheet.absoluteFill}
      />
      <View
        onLayout={event => setTopHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, { paddingTop: safeArea.top + SPACING.xs }]}
      >
        <View style={styles.controls}>
          <Touchable
            aria-label={`${label}. ${t('home.changeArea')}`}
            onPress={() => navigation.navigate('AreaPicker')}
            style={[styles.floating, styles.place]}
          >
            <Icon glyph={MapPin} size="small" color="accent" />
            <Text
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              maxScale={OVERLAY_MAX_TEXT_SCALE}
              style={styles.label}
            >
              {getName(origin, language) || label}
            </Text>
          </Touchable>
          <View style={styles.floating}>{toggle}</View>
        </View>
        <LastUpdatedBanner />
      </View>
      <View
        onLayout={event => setBottomHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, styles.bottom]}
      >
        <View aria-live="polite" style={[styles.floating, styles.card]}>
          <NextServiceRow entry={selected.entry} travel={selected.travel} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, isLargeText }) => ({
  page: { flex: 1, justifyContent: 'space-between' },
  overlay: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  bottom: { paddingBottom: SPACING.md },
  controls: {
    flexDirection: isLargeText ? 'column' : 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  floating: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    // A shadow does not show on the dark map.
    ...(isDark && { borderWidth: SIZE.border, borderColor: colors.outline }),
  },
  place: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
  card: { borderRadius: RADIUS.card },
}));
