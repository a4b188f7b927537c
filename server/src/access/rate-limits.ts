import type { ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { hours, minutes, type ThrottlerOptions } from '@nestjs/throttler';
import type { Settings } from '../settings/settings.js';

type HourlyLimitName = 'signIn' | 'report';

/** Adds an hourly per-IP limit to the per-minute one that every route has. */
export const HourlyRateLimit = Reflector.createDecorator<HourlyLimitName>();

const reflector = new Reflector();

function createHourlyThrottler(
  name: HourlyLimitName,
  limit: number,
): ThrottlerOptions {
  return {
    name,
    limit,
    ttl: hours(1),
    skipIf: (context: ExecutionContext) =>
      reflector.get(HourlyRateLimit, context.getHandler()) !== name,
  };
}

/** Counts are per route, IP address and instance, and are never stored. */
export function createThrottlers(settings: Settings): ThrottlerOptions[] {
  return [
    {
      limit: settings.rateLimitPerMinute,
      ttl: minutes(1),
      skipIf: () => settings.rateLimitPerMinute === 0,
    },
    createHourlyThrottler('signIn', settings.signInRateLimitPerHour),
    createHourlyThrottler('report', settings.reportRateLimitPerHour),
  ];
}
