import type { ChurchEntry } from '../catalogue/catalogue';
import { findUnconfirmedFeast } from '../catalogue/findUnconfirmedFeast';
import { getName } from '../catalogue/names';
import { joinDetails } from '../i18n/localizedText';
import type { LocalNotification } from '../platform/notifications';
import { getBeirutDate, getBeirutTime } from '../schedule/beirutTime';
import {
  formatPreviousTime,
  getChangeReason,
} from '../schedule/occurrenceDetails';
import type { ScheduleText } from '../schedule/scheduleText';
import type { PlannedSlot } from './planSlots';
import type { ReminderSlot } from './reminder';

const STALE_AFTER_MS = 24 * 60 * 60_000;

interface NotificationContext {
  /** Null when the church has left the catalogue. */
  entry: ChurchEntry | null;
  /** When the user will see it, which "today" and staleness refer to. */
  shownAt: Date;
  syncedAt: number;
  text: ScheduleText;
}

function formatTitle(
  { slot, reminder, occurrence }: PlannedSlot,
  { shownAt, text }: NotificationContext,
): string {
  const startAt = new Date(slot.startMs);
  const service = text.formatOccurrence(
    occurrence ?? {
      ...reminder,
      date: slot.date,
      startAt,
      startTime: getBeirutTime(startAt),
    },
    shownAt,
  );
  const status = occurrence?.status ?? 'unlisted';
  return status === 'scheduled'
    ? service
    : text.t(`reminders.notification.${status}`, { service });
}

function formatFeastWarning(
  slot: ReminderSlot,
  { entry, text }: NotificationContext,
): string | null {
  const feast = entry && findUnconfirmedFeast(entry, slot);
  return (
    feast &&
    text.t('reminders.notification.feast', { feast: text.formatFeast(feast) })
  );
}

function formatStaleWarning({
  shownAt,
  syncedAt,
  text,
}: NotificationContext): string | null {
  const date = text.formatFullDate(getBeirutDate(new Date(syncedAt)));
  return shownAt.getTime() - syncedAt > STALE_AFTER_MS
    ? text.t('reminders.notification.stale', { date })
    : null;
}

export function buildNotification(
  planned: PlannedSlot,
  context: NotificationContext,
): LocalNotification {
  const { slot, reminder, occurrence } = planned;
  const { entry, text } = context;
  const lines = [
    joinDetails([
      getName(entry?.church ?? reminder, text.language),
      occurrence?.status === 'moved' && formatPreviousTime(occurrence, text),
    ]),
    occurrence
      ? getChangeReason(occurrence, text)
      : text.t('reminders.notification.checkTimes'),
    slot.state === 'scheduled' && formatFeastWarning(slot, context),
    formatStaleWarning(context),
  ];
  return {
    id: slot.id,
    churchId: reminder.churchId,
    title: formatTitle(planned, context),
    body: lines.filter(Boolean).join('\n'),
    channelName: text.t('reminders.title'),
  };
}
