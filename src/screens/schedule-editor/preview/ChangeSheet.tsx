import { MAX_LENGTHS } from '@naqous/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import type { Exception, Rule } from '../../../api/types';
import { SessionSheet } from '../../../components/staff/SessionSheet';
import { WriteNotice } from '../../../components/staff/WriteNotice';
import {
  Banner,
  Button,
  showToast,
  Stack,
  TextField,
} from '../../../components/ui';
import { useIsOnline } from '../../../connectivity/connectivityStore';
import { useServices } from '../../../platform/services';
import { MIDNIGHT } from '../../../schedule/occurrence';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useNow } from '../../../time/nowStore';
import { toOptionalText } from '../forms/formValues';
import { useExceptionWrite, type ExceptionChange } from './useExceptionWrite';

interface ChangeSheetProps {
  rule: Rule;
  date: string;
  exception: Exception | undefined;
  onClose(): void;
}

/** Cancels, moves or restores one date of a rule. */
export function ChangeSheet({
  rule,
  date,
  exception,
  onClose,
}: ChangeSheetProps): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const now = useNow();
  const isOnline = useIsOnline();
  const { DateTimePicker } = useServices();
  const write = useExceptionWrite({ ruleId: rule.id, date }, exception);
  const [reason, setReason] = useState(exception?.note ?? '');
  const [pickedTime, setPickedTime] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const note = toOptionalText(reason);
  const movedTime = exception?.newStartTime ?? null;
  const isUsualTime = pickedTime === rule.startTime;

  /** The props of a button that saves `change`. */
  function bindChange(change: ExceptionChange) {
    const isSent = write.isPending && write.variables.action === change.action;
    return {
      isBusy: isSent,
      isDisabled: !isOnline || write.isPending,
      onPress: () =>
        write.mutate(change, {
          onSuccess() {
            showToast(t(`scheduleEditor.change.done.${change.action}`));
            onClose();
          },
        }),
    };
  }

  return (
    <SessionSheet
      title={[text.formatTitle(rule), text.formatTime(rule.startTime)].join(
        t('common.listSeparator'),
      )}
      subtitle={text.appendTimeZone(text.formatDistantDate(date, now))}
      isDirty={note !== (exception?.note ?? null) || pickedTime !== null}
      onClose={onClose}
    >
      {exception && (
        <Banner
          message={
            movedTime
              ? t('scheduleEditor.change.isMoved', {
                  time: text.formatTime(movedTime),
                })
              : t('scheduleEditor.change.isCancelled')
          }
        />
      )}
      <TextField
        label={t('scheduleEditor.fields.reason')}
        isOptional
        maxLength={MAX_LENGTHS.note}
        enterKeyHint="done"
        value={reason}
        onChangeText={setReason}
      />
      <Stack gap="sm">
        <WriteNotice error={write.error} />
        {isUsualTime && (
          <Banner message={t('scheduleEditor.change.sameTime')} />
        )}
        {pickedTime === MIDNIGHT && (
          <Banner
            tone="accent"
            message={t('scheduleEditor.midnightHint', {
              nights: t('schedule.night', text.formatNightDays(date)),
            })}
          />
        )}
        {pickedTime !== null && !isUsualTime && (
          <Button
            label={t('scheduleEditor.change.confirmMove', {
              time: text.formatTime(pickedTime),
            })}
            {...bindChange({ action: 'move', newStartTime: pickedTime, note })}
          />
        )}
        {exception && pickedTime === null && note !== exception.note && (
          <Button
            label={t('scheduleEditor.change.saveReason')}
            {...bindChange({
              action: exception.action,
              newStartTime: movedTime,
              note,
            })}
          />
        )}
        {exception && (
          <Button
            variant="secondary"
            icon={Undo}
            label={t('scheduleEditor.change.restore')}
            {...bindChange({ action: 'restore', exception })}
          />
        )}
        <Button
          variant="secondary"
          icon={Clock}
          label={t('scheduleEditor.change.move')}
          isDisabled={write.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
        {exception?.action !== 'cancel' && (
          <Button
            variant="danger"
            icon={CalendarX}
            label={t('scheduleEditor.change.cancel')}
            {...bindChange({ action: 'cancel', newStartTime: null, note })}
          />
        )}
        <DateTimePicker
          isVisible={isPickerOpen}
          mode="time"
          value={pickedTime ?? movedTime ?? rule.startTime}
          onConfirm={time => {
            setIsPickerOpen(false);
            setPickedTime(time);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      </Stack>
    </SessionSheet>
  );
}
