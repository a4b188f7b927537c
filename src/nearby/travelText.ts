import type { TFunction } from 'i18next';
import type { ScheduleText } from '../schedule/scheduleText';
import { summarizeTraffic, type Travel } from './travel';
import type { RoutesState } from './useRoutes';

const MIN_DISTANCE_KM = 0.1;
const WHOLE_KILOMETRES_FROM = 9.95;

/** "2.1 km" or "54 km" */
function formatDistance(distanceM: number, t: TFunction): string {
  const km = Math.max(distanceM / 1_000, MIN_DISTANCE_KM);
  const distance = km.toFixed(km < WHOLE_KILOMETRES_FROM ? 1 : 0);
  return t('church.travel.kilometres', { distance });
}

/** The road distance, else the straight line marked with "≈". */
export function formatTravelDistance(travel: Travel, t: TFunction): string {
  return travel.route
    ? formatDistance(travel.route.distanceM, t)
    : t('church.travel.approximately', {
        distance: formatDistance(travel.straightLineM, t),
      });
}

/** The road distance, else "≈ 2.1 km (straight line)". */
export function formatLabelledDistance(travel: Travel, t: TFunction): string {
  const distance = formatTravelDistance(travel, t);
  return travel.route
    ? distance
    : `${distance} ${t('church.travel.straightLine')}`;
}

/** "1 h 15 min", with abbreviated units in Arabic too. */
export function formatShortDuration(
  totalMinutes: number,
  t: TFunction,
): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && t('church.travel.hours', { hours }),
    (minutes > 0 || hours === 0) && t('church.travel.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Typical traffic · updated 9:47 am", or why there are no road figures. */
export function formatTrafficStatus(
  { routes, isLoading }: RoutesState,
  { t, formatTime }: ScheduleText,
): string {
  const traffic = summarizeTraffic(routes);
  if (!traffic) {
    return t(isLoading ? 'church.travel.loading' : 'church.travel.unavailable');
  }
  const time = formatTime(traffic.updatedAt);
  return t(`church.travel.${traffic.source}`, { time });
}
