import {
  EVENT_TYPES,
  SERVICE_LANGUAGES,
  type EventType,
  type ServiceLanguage,
} from '@naqous/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getName } from '../../catalogue/names';
import type { Choice } from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { useScheduleText } from '../../schedule/useScheduleText';
import { listWindowDates } from '../../schedule/window';
import type { Facets } from '../../search/listFacets';
import {
  TIME_OF_DAY_STARTS,
  TIMES_OF_DAY,
  type TimeOfDay,
} from '../../search/searchFilters';

export interface FilterOptions {
  date: Choice<string>[];
  eventTypes: Choice<EventType>[];
  denominationId: Choice<string>[];
  groupingId: Choice<string>[];
  timeOfDay: Choice<TimeOfDay>[];
  serviceLanguage: Choice<ServiceLanguage>[];
}

/** `denominationId` narrows the groupings to its own. */
export function useFilterOptions(
  facets: Facets,
  denominationId: string | null,
  now: Date,
): FilterOptions {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = useScheduleText();

  return useMemo(
    () => ({
      date: listWindowDates(now).map((date, index) => ({
        value: date,
        label: text.formatDay(date, now),
        // After tomorrow, the label is already the weekday.
        description:
          index < 2 ? text.formatDate(date) : text.formatShortDate(date),
      })),
      eventTypes: EVENT_TYPES.map(type => ({
        value: type,
        label: text.formatEventType(type),
      })),
      denominationId: facets.denominations.map(({ denomination }) => ({
        value: denomination.id,
        label: getName(denomination, language),
      })),
      groupingId: facets.groupings
        .filter(
          ({ denomination }) =>
            !denominationId || denomination.id === denominationId,
        )
        .map(({ grouping, denomination }) => ({
          value: grouping.id,
          label: getName(grouping, language),
          description: getName(denomination, language),
        })),
      timeOfDay: TIMES_OF_DAY.map(timeOfDay => ({
        value: timeOfDay,
        label: t(`search.timesOfDay.${timeOfDay}.label`),
        description: t(`search.timesOfDay.${timeOfDay}.range`, {
          time: text.formatTime(TIME_OF_DAY_STARTS.evening),
        }),
      })),
      serviceLanguage: SERVICE_LANGUAGES.map(serviceLanguage => ({
        value: serviceLanguage,
        label: text.formatServiceLanguage(serviceLanguage),
      })),
    }),
    [denominationId, facets, language, now, t, text],
  );
}
