import { SIGN_IN_RESEND_INTERVAL_S } from '@naqous/domain';

export const CODE_VALIDITY_MIN = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

/** One earlier request or failure for the e-mail address in question. */
export interface SignInEvent {
  kind: 'request' | 'failure';
  ageS: number;
  isSameIp: boolean;
}

export interface SignInLimit {
  kind: SignInEvent['kind'];
  isPerIp: boolean;
  maxCount: number;
  windowS: number;
}

/** One IP address gets a quarter of the cap, so it cannot lock a user out. */
export const VERIFY_LIMITS: SignInLimit[] = [
  { kind: 'failure', isPerIp: true, maxCount: 15, windowS: DAY_S },
  { kind: 'failure', isPerIp: false, maxCount: 60, windowS: DAY_S },
];

export const REQUEST_LIMITS: SignInLimit[] = [
  {
    kind: 'request',
    isPerIp: true,
    maxCount: 1,
    windowS: SIGN_IN_RESEND_INTERVAL_S,
  },
  { kind: 'request', isPerIp: true, maxCount: 5, windowS: HOUR_S },
  ...VERIFY_LIMITS,
];

/** Returns the seconds until no limit applies, or 0. `events` is newest first. */
export function getRetryAfterS(
  events: SignInEvent[],
  limits: SignInLimit[],
): number {
  const delays = limits.map(({ kind, isPerIp, maxCount, windowS }) => {
    const counted = events.filter(
      event => event.kind === kind && (event.isSameIp || !isPerIp),
    );
    const limitingEvent = counted.at(maxCount - 1);
    return limitingEvent ? Math.ceil(windowS - limitingEvent.ageS) : 0;
  });
  return Math.max(0, ...delays);
}
