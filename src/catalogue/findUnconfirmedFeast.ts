import { getFeast, hasSpecialTimes, type FeastCode } from '@naqous/domain';
import { toSchedule } from '../schedule/occurrence';
import type { ChurchEntry } from './catalogue';

/**
 * Returns the feast on `date` if the church has published no
 * times for it, so that the regular time may be wrong.
 */
export function findUnconfirmedFeast(
  { church, denomination }: ChurchEntry,
  { date }: { date: string },
): FeastCode | null {
  const feast = getFeast(date, denomination);
  return feast && !hasSpecialTimes(toSchedule(church, denomination), date)
    ? feast
    : null;
}
