import { countDaysBetween } from '@naqous/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChurchEntry } from '../../catalogue/catalogue';
import { ChurchSchedule } from '../../components/schedule/ChurchSchedule';
import { Banner, EmptyState, Icon, Stack, Text } from '../../components/ui';
import { listContacts } from '../../contacts/contactUrls';
import { getBeirutDate } from '../../schedule/beirutTime';
import { toSchedule } from '../../schedule/occurrence';
import { hasUpcomingSchedule } from '../../schedule/upcomingSchedule';
import { useScheduleText } from '../../schedule/useScheduleText';
import { SPACING } from '../../theme/tokens';
import { useNow } from '../../time/nowStore';
import { ContactTiles, MAX_WIDE_TILE_COUNT } from './ContactTiles';

const CONFIRMATION_VALID_DAYS = 365;

/** The church's times, with when staff last confirmed them. */
export function Timetable({ entry }: { entry: ChurchEntry }): ReactNode {
  const { church, denomination } = entry;
  const { t, formatFullDate } = useScheduleText();
  const now = useNow();
  const contacts = listContacts(church).slice(0, MAX_WIDE_TILE_COUNT);
  const hasContacts = contacts.length > 0;

  if (!hasUpcomingSchedule(toSchedule(church, denomination), now)) {
    return (
      <EmptyState
        icon={CalendarClock}
        title={t('church.noTimes')}
        message={t(
          hasContacts ? 'church.noTimesHint' : 'church.noTimesOrContactsHint',
        )}
      />
    );
  }

  const confirmedDate =
    church.timesConfirmedAt && getBeirutDate(new Date(church.timesConfirmedAt));
  const confirmation = confirmedDate && {
    date: formatFullDate(confirmedDate),
    isOutdated:
      countDaysBetween(confirmedDate, getBeirutDate(now)) >
      CONFIRMATION_VALID_DAYS,
  };
  return (
    <Stack>
      {confirmation && confirmation.isOutdated ? (
        <Banner
          icon={CalendarClock}
          title={t('church.confirmation.outdatedTitle')}
          message={t('church.confirmation.outdated', {
            date: confirmation.date,
          })}
        />
      ) : null}
      <ChurchSchedule
        church={church}
        denomination={denomination}
        feastContacts={
          hasContacts ? <ContactTiles contacts={contacts} /> : undefined
        }
      />
      {confirmation && !confirmation.isOutdated ? (
        <View style={styles.confirmation}>
          <Icon glyph={BadgeCheck} size="small" color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.date}>
            {t('church.confirmation.date', { date: confirmation.date })}
          </Text>
        </View>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flexShrink: 1 },
});
