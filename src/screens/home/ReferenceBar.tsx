import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, showToast, Text, Touchable } from '../../components/ui';
import { switchToDeviceLocation } from '../../nearby/locationActions';
import {
  getLocationProblem,
  useLocationStore,
} from '../../nearby/locationStore';
import { useReferencePoint } from '../../nearby/useReferencePoint';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useReferenceLabel } from './useReferenceLabel';
import { useSky } from './useSky';

function LocateButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const services = useServices();
  const referencePoint = useReferencePoint();
  const isLocating = useLocationStore(state => state.status === 'locating');

  async function locate(): Promise<void> {
    const problem = getLocationProblem(await switchToDeviceLocation(services));
    // Without a reference point, Home already shows the problem in a notice.
    if (problem && referencePoint) {
      showToast(t(`church.location.${problem}`));
    }
  }

  return (
    <Touchable
      aria-label={t('home.useMyLocation')}
      aria-busy={isLocating}
      onPress={isLocating ? undefined : locate}
      style={styles.target}
    >
      <View style={styles.pill}>
        {isLocating ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon glyph={LocateFixed} color="accent" />
        )}
      </View>
    </Touchable>
  );
}

/** Names the reference point and offers both ways to change it. */
export function ReferenceBar(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const sky = useSky();
  const label = useReferenceLabel();
  return (
    <View style={!isLargeText && styles.line}>
      <View style={[styles.line, styles.place]}>
        <Icon glyph={MapPin} tint={sky.text} />
        <Text weight="semibold" style={[styles.label, { color: sky.text }]}>
          {label}
        </Text>
      </View>
      <View style={styles.actions}>
        <Touchable
          onPress={() => navigation.navigate('AreaPicker')}
          style={styles.target}
        >
          <View style={[styles.pill, styles.textPill]}>
            <Text variant="caption" weight="semibold" color="accent">
              {t('home.changeArea')}
            </Text>
          </View>
        </Touchable>
        <LocateButton />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  place: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: SPACING.xs, marginEnd: -SPACING.xs },
  target: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    minWidth: SIZE.chip,
    minHeight: SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  textPill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
