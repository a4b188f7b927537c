import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DefaultTypesChip } from '../../components/church/DefaultTypesChip';
import { HorizontalScrollView, SectionTitle, Text } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import {
  listNearbyPrayers,
  type NearbyChurch,
} from '../../nearby/nearbyChurches';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useSetting } from '../../settings/settingsStore';
import { GUTTER, SPACING } from '../../theme/tokens';
import { useNow } from '../../time/nowStore';
import { PrayerCard } from './PrayerCard';
import { SectionHeader } from './SectionHeader';

export function SoonestStrip({
  nearbyChurches,
}: {
  nearbyChurches: readonly NearbyChurch[];
}): ReactNode {
  const { t, timeZoneLabel } = useScheduleText();
  const now = useNow();
  const eventTypes = useSetting('defaultTypes');
  const prayers = useMemo(
    () => listNearbyPrayers(nearbyChurches, now, eventTypes),
    [nearbyChurches, now, eventTypes],
  );
  if (prayers.length === 0 && eventTypes.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader control={<DefaultTypesChip />}>
        <SectionTitle>
          {joinDetails([t('home.soonest.title'), timeZoneLabel])}
        </SectionTitle>
      </SectionHeader>
      {prayers.length === 0 ? (
        <Text variant="caption" color="textSecondary" style={styles.noMatch}>
          {t('home.soonest.noMatch')}
        </Text>
      ) : (
        <HorizontalScrollView>
          {prayers.map(prayer => (
            <PrayerCard key={prayer.occurrence.key} prayer={prayer} />
          ))}
        </HorizontalScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  noMatch: { paddingHorizontal: GUTTER },
});
