import { Alert } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { i18n } from '../i18n/i18n';
import type {
  LocalNotification,
  NotificationService,
} from '../platform/notifications';
import { LIGHT_PALETTE } from '../theme/palette';
import { subscribeToTaps } from './notificationTaps';

const CHANNEL_ID = 'reminders';

let hasOfferedExactAlarms = false;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android 14 denies exact alarms by default, and has a settings page for them but no dialog. */
function offerExactAlarms(): void {
  hasOfferedExactAlarms = true;
  Alert.alert(
    i18n.t('phone.exactAlarms.title'),
    i18n.t('phone.exactAlarms.message'),
    [
      { text: i18n.t('phone.exactAlarms.cancel'), style: 'cancel' },
      {
        text: i18n.t('phone.exactAlarms.confirm'),
        onPress: () => notifee.openAlarmPermissionSettings(),
      },
    ],
  );
}

/** Also creates the Android channel, or renames it after a change of language. */
async function prepareNotification({
  id,
  title,
  body,
  churchId,
  channelName,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title,
    body,
    data: { churchId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: LIGHT_PALETTE.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export const notifications: NotificationService = {
  async requestPermission() {
    const settings = await notifee.requestPermission();
    const isAllowed = isAuthorized(settings);
    if (
      isAllowed &&
      !hasOfferedExactAlarms &&
      settings.android.alarm === AndroidNotificationSetting.DISABLED
    ) {
      offerExactAlarms();
    }
    return isAllowed;
  },
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  async schedule(notification, fireAt) {
    await notifee.createTriggerNotification(
      await prepareNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        // Falls back to an inexact alarm without the permission.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  async display(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  getPendingIds: () => notifee.getTriggerNotificationIds(),
  subscribeToTaps,
};
