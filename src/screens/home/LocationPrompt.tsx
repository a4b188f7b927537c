import { useNavigation } from '@react-navigation/native';
import Church from 'lucide-react-native/icons/church';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Icon, Text } from '../../components/ui';
import {
  declineLocationPrompt,
  switchToDeviceLocation,
} from '../../nearby/locationActions';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Hero } from './Hero';
import { SkyFrame } from './SkyFrame';

const REASONS = [
  { key: 'nearest', glyph: Church },
  { key: 'leave', glyph: Clock },
  { key: 'privacy', glyph: ShieldCheck },
] as const;

/** The explanation that precedes the system's location dialog, shown once. */
export function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const styles = useStyles();

  async function allowLocation(): Promise<void> {
    const status = await switchToDeviceLocation(services);
    if (status === 'denied' || status === 'blocked') {
      navigation.navigate('AreaPicker');
    }
  }

  function pickArea(): void {
    declineLocationPrompt();
    navigation.navigate('AreaPicker');
  }

  return (
    <SkyFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <Hero
          label={t('home.prompt.label')}
          headline={t('home.prompt.title')}
        />
        <View style={styles.reasons}>
          {REASONS.map(({ key, glyph }) => (
            <View key={key} style={styles.reason}>
              <View style={styles.disc}>
                <Icon glyph={glyph} color="accent" />
              </View>
              <Text style={styles.reasonText}>{t(`home.prompt.${key}`)}</Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          icon={LocateFixed}
          label={t('home.useMyLocation')}
          onPress={allowLocation}
        />
        <Button
          variant="plain"
          label={t('home.prompt.pickArea')}
          onPress={pickArea}
        />
      </View>
    </SkyFrame>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  content: { flexGrow: 1, backgroundColor: colors.background },
  reasons: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  reason: {
    flexDirection: 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: SPACING.md,
  },
  disc: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentBackground,
  },
  reasonText: { flex: 1 },
  actions: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    borderTopWidth: isLargeText ? SIZE.border : 0,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
