import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { NotificationsOffBanner } from '../../components/schedule/NotificationsOffBanner';
import {
  Banner,
  EmptyState,
  Group,
  Screen,
  Skeleton,
  Text,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services';
import { reminderStore } from '../../reminders/reminderStore';
import {
  syncReminders,
  useReminderSyncStore,
} from '../../reminders/syncReminders';
import { useNotificationPermission } from '../../reminders/useNotificationPermission';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useSetting } from '../../settings/settingsStore';
import { useNow } from '../../time/nowStore';
import { ReminderRow } from './ReminderRow';

const GROUPS = ['once', 'repeating'] as const;

export function RemindersScreen({
  navigation,
}: RootScreenProps<'Reminders'>): ReactNode {
  const { t, formatDuration } = useScheduleText();
  const services = useServices();
  const now = useNow();
  const leadMin = useSetting('reminderLeadMin');
  const isAllowed = useNotificationPermission();
  const hasSyncFailed = useReminderSyncStore(state => state.hasFailed);
  const { status, value } = reminderStore.useStore();

  const rows = value.reminders
    .map(reminder => ({
      reminder,
      nextSlot: value.slots.find(
        slot => slot.reminderId === reminder.id && slot.startMs > now.getTime(),
      ),
    }))
    .filter(({ reminder, nextSlot }) => nextSlot || reminder.repeat !== 'once')
    .sort(
      (a, b) =>
        (a.nextSlot?.startMs ?? Number.MAX_SAFE_INTEGER) -
        (b.nextSlot?.startMs ?? Number.MAX_SAFE_INTEGER),
    );
  const hasRows = rows.length > 0;

  return (
    <Screen title={t('reminders.title')}>
      {status === 'loading' && <Skeleton rowCount={3} />}
      {hasRows && isAllowed === false && <NotificationsOffBanner />}
      {(status === 'failed' || (hasRows && isAllowed && hasSyncFailed)) && (
        <Banner
          tone="danger"
          message={t('reminders.syncFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => syncReminders(services),
          }}
        />
      )}
      {GROUPS.map(group => {
        const groupRows = rows.filter(
          ({ reminder }) => (reminder.repeat === 'once') === (group === 'once'),
        );
        return (
          groupRows.length > 0 && (
            <Group key={group} title={t(`reminders.${group}`)}>
              {groupRows.map(row => (
                <ReminderRow key={row.reminder.id} now={now} {...row} />
              ))}
            </Group>
          )
        );
      })}
      {hasRows && (
        <Text variant="caption" color="textSecondary">
          {t('reminders.leadHint', { lead: formatDuration(leadMin) })}
        </Text>
      )}
      {status === 'loaded' && !hasRows && (
        <EmptyState
          icon={Bell}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={{
            label: t('reminders.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      )}
    </Screen>
  );
}
