import { readClock } from '../cells/time.js';
import type { Sheet } from './sheet.js';

/**
 * "6:30" can be morning or evening. It is an error, unless the file uses the
 * 24-hour clock elsewhere or the cell is a time value, which "am" cannot change.
 */
export function checkMorningTimes(sheet: Sheet): void {
  const readings = sheet.rows.map(({ cells }) =>
    cells.startTime ? readClock(cells.startTime) : null,
  );
  const uses24HourClock = readings.some(reading => reading?.is24Hour);
  sheet.rows.forEach((row, index) => {
    const uncertainty = readings[index]?.uncertainty ?? 'none';
    if (uncertainty === 'typed' && !uses24HourClock) {
      sheet.addError('ambiguous_time', row, 'startTime');
    } else if (uncertainty !== 'none') {
      sheet.addWarning('assumed_morning', row, 'startTime');
    }
  });
}
