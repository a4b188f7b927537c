import type { StaffChurchSummary } from '../api/types';

export const CHURCH_FLAGS = [
  'hidden',
  'draft',
  'noTimes',
  'approximate',
] as const;
export type ChurchFlag = (typeof CHURCH_FLAGS)[number];

/** What still keeps a church from serving visitors fully. */
export function listChurchFlags(church: StaffChurchSummary): ChurchFlag[] {
  const isRaised: Record<ChurchFlag, boolean> = {
    hidden: church.hidden,
    draft: !church.published,
    noTimes: !church.hasTimes,
    approximate: church.positionAccuracy === 'approximate',
  };
  return CHURCH_FLAGS.filter(flag => isRaised[flag]);
}
