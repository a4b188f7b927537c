import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { findUnconfirmedFeast } from '../../catalogue/findUnconfirmedFeast';
import { getName, getTownName } from '../../catalogue/names';
import { findNextMass, type NextMass } from '../../nearby/findNextMass';
import type { NearbyChurch } from '../../nearby/nearbyChurches';
import { getDriveMinutes } from '../../nearby/travel';
import { formatLabelledDistance } from '../../nearby/travelText';
import { MS_PER_MINUTE } from '../../schedule/beirutTime';
import {
  isMidnightTonight,
  MIDNIGHT,
  type Occurrence,
} from '../../schedule/occurrence';
import type { ScheduleText } from '../../schedule/scheduleText';
import { hasUpcomingSchedule } from '../../schedule/upcomingSchedule';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useNow } from '../../time/nowStore';
import { Countdown } from './Countdown';
import { Hero, type HeroLink } from './Hero';
import { ReferenceBar } from './ReferenceBar';

/** Further ahead, the day and time say more than a countdown. */
const MAX_COUNTDOWN_MIN = 12 * 60;

function buildMessage(
  occurrence: Occurrence,
  now: Date,
  text: ScheduleText,
): { label: string; headline: ReactNode; aside?: string } {
  const { t } = text;
  const { date, startAt, startTime } = occurrence;
  const minutes = Math.ceil(
    (startAt.getTime() - now.getTime()) / MS_PER_MINUTE,
  );
  if (minutes > MAX_COUNTDOWN_MIN) {
    const day =
      startTime === MIDNIGHT
        ? t('schedule.night', text.formatNightDays(date))
        : text.formatInlineDay(date, now);
    return {
      label: t('home.hero.nextMassOn', { day }),
      headline: text.formatTime(startAt),
      aside: text.timeZoneLabel ?? undefined,
    };
  }
  const start = isMidnightTonight(occurrence, now)
    ? text.formatStart(occurrence, now)
    : text.formatTime(startAt);
  return {
    label: t('home.hero.nextMassIn'),
    headline: <Countdown minutes={minutes} />,
    aside: text.appendTimeZone(start),
  };
}

function formatDetails(
  { entry, travel, occurrence, leaveBy }: NextMass,
  now: Date,
  text: ScheduleText,
): HeroLink['details'] {
  const { t, language } = text;
  const departure =
    leaveBy &&
    (leaveBy > now
      ? t('home.hero.leaveBy', { time: text.formatTime(leaveBy) })
      : t('home.hero.leaveNow'));
  const journey = travel.route
    ? t('home.hero.drive', {
        duration: text.formatDuration(getDriveMinutes(travel.route)),
      })
    : formatLabelledDistance(travel, t);
  const feast = findUnconfirmedFeast(entry, occurrence);
  return [
    [
      departure ?? getTownName(entry.church, language),
      journey,
      entry.church.positionAccuracy === 'approximate' &&
        t('church.approximate.label'),
    ],
    ...(feast
      ? [[t('church.feastWarning', { feast: text.formatFeast(feast) })]]
      : []),
  ];
}

export function NextMassHero({
  nearbyChurches,
}: {
  nearbyChurches: readonly NearbyChurch[];
}): ReactNode {
  const text = useScheduleText();
  const { t, language } = text;
  const navigation = useNavigation();
  const now = useNow();
  const nextMass = useMemo(
    () => findNextMass(nearbyChurches, now),
    [nearbyChurches, now],
  );

  if (!nextMass) {
    const hasTimes = nearbyChurches.some(({ schedule }) =>
      hasUpcomingSchedule(schedule, now),
    );
    return (
      <Hero
        topBar={<ReferenceBar />}
        label={t('home.hero.aroundHere')}
        headline={t(hasTimes ? 'home.hero.noMass' : 'church.noTimes')}
        link={{
          title: t('home.hero.searchAction'),
          details: [[t('home.hero.searchHint')]],
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
        }}
      />
    );
  }
  const { church } = nextMass.entry;
  return (
    <Hero
      topBar={<ReferenceBar />}
      isFigure
      {...buildMessage(nextMass.occurrence, now, text)}
      link={{
        title: getName(church, language),
        details: formatDetails(nextMass, now, text),
        onPress: () =>
          navigation.navigate('ChurchDetail', { churchId: church.id }),
      }}
    />
  );
}
