import { formatIsoDate } from '@naqous/domain';
import type { DateTimePickerProps } from '../platform/views';

type Mode = DateTimePickerProps['mode'];

/**
 * The native pickers work in the phone's zone. A date is placed at noon and a
 * time on a day without a clock change, so that every value exists there.
 */
export function parsePickerValue(mode: Mode, value: string): Date {
  if (mode === 'date') {
    const [year, month, day] = value.split('-').map(Number);
    return new Date(year, month - 1, day, 12);
  }
  const [hour, minute] = value.split(':').map(Number);
  return new Date(2020, 0, 15, hour, minute);
}

export function formatPickerValue(mode: Mode, date: Date): string {
  if (mode === 'date') {
    return formatIsoDate(
      date.getFullYear(),
      date.getMonth() + 1,
      date.getDate(),
    );
  }
  return [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
