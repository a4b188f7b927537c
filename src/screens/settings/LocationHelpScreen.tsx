import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { LocationNotice } from '../../components/church/LocationNotice';
import {
  Banner,
  Button,
  Group,
  Illustration,
  Screen,
  showToast,
  Stack,
  Text,
} from '../../components/ui';
import { switchToDeviceLocation } from '../../nearby/locationActions';
import { useLocationStore } from '../../nearby/locationStore';
import { useServices } from '../../platform/services';
import { GUTTER, SPACING } from '../../theme/tokens';

export function LocationHelpScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const status = useLocationStore(state => state.status);
  const steps = t(
    `settings.locationHelp.${Platform.OS === 'android' ? 'androidSteps' : 'iosSteps'}`,
    { returnObjects: true },
  );

  function openSettings(): void {
    services.links
      .openAppSettings()
      .catch(() => showToast(t('settings.locationHelp.openFailed')));
  }

  return (
    <Screen title={t('settings.locationHelp.title')}>
      <Stack gap="md" style={styles.intro}>
        <Illustration glyph={MapPin} />
        <Text color="textSecondary" isCentered>
          {t('settings.locationHelp.intro')}
        </Text>
      </Stack>
      {status === 'located' ? (
        <Banner
          tone="accent"
          icon={CircleCheck}
          message={t('settings.locationHelp.locatedNotice')}
        />
      ) : (
        <LocationNotice />
      )}
      <Group title={t('settings.locationHelp.heading')}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Text weight="semibold" color="accent">
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Group>
      <Stack gap="sm">
        {status === 'unprompted' ? (
          <Button
            icon={LocateFixed}
            label={t('settings.locationHelp.useLocation')}
            onPress={() => switchToDeviceLocation(services)}
          />
        ) : (
          <Button
            label={t('settings.locationHelp.openSettings')}
            onPress={openSettings}
          />
        )}
        <Button
          variant="plain"
          label={t('settings.locationHelp.pickArea')}
          onPress={() => navigation.navigate('AreaPicker')}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center' },
  step: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  stepText: { flex: 1 },
});
