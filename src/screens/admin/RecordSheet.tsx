import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { getName } from '../../catalogue/names';
import { WriteNotice } from '../../components/staff/WriteNotice';
import { SessionSheet } from '../../components/staff/SessionSheet';
import { Group, Row, showToast } from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { pickLocalized } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { useChurchWrite } from '../../staff/useChurchWrite';
import { RemoveRecordButton } from './RemoveRecordButton';

interface RecordSheetProps {
  record: Schemas['FoundRecord'];
  description: string;
  onClose(): void;
}

export function RecordSheet({
  record,
  description,
  onClose,
}: RecordSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { id, recordType, churchId } = record;
  const isChurch = recordType === 'church';
  const isScheduleEntry = churchId !== null && !isChurch;
  const name = getName(record, language);
  const visibilityAction = record.hidden ? 'unhide' : 'hide';
  const write = useChurchWrite((hidden: boolean, signal) =>
    api.PUT('/admin/churches/{id}/hidden', {
      params: { path: { id } },
      body: { hidden },
      signal,
    }),
  );

  function toggleHidden(): void {
    write.mutate(!record.hidden, {
      onSuccess() {
        showToast(t(`admin.records.${visibilityAction}.done`));
        onClose();
      },
    });
  }

  function openChurch(
    screen: 'ChurchForm' | 'ScheduleEditor',
    openedId: string,
  ): void {
    onClose();
    navigation.navigate(screen, { churchId: openedId });
  }

  return (
    <SessionSheet title={name} subtitle={description} onClose={onClose}>
      {churchId && (
        <Group>
          {isChurch && (
            <Row
              icon={Pencil}
              title={t('staff.form.editTitle')}
              onPress={() => openChurch('ChurchForm', churchId)}
            />
          )}
          <Row
            icon={CalendarDays}
            title={t('staff.openSchedule')}
            onPress={() => openChurch('ScheduleEditor', churchId)}
          />
          {isChurch && (
            <Row
              icon={record.hidden ? Eye : EyeOff}
              tone="accent"
              title={t(`admin.records.${visibilityAction}.label`)}
              subtitle={t(`admin.records.${visibilityAction}.hint`)}
              isDisabled={!isOnline || write.isPending}
              onPress={toggleHidden}
            />
          )}
        </Group>
      )}
      <WriteNotice error={write.error} />
      <RemoveRecordButton
        recordType={recordType}
        id={id}
        name={
          isScheduleEntry
            ? pickLocalized(language, record.detailEn, record.detailAr) ||
              description
            : name
        }
        onRemoved={onClose}
      />
    </SessionSheet>
  );
}
