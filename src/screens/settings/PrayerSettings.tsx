import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DefaultTypesSheet } from '../../components/church/DefaultTypesSheet';
import { useDefaultTypeNames } from '../../components/church/useDefaultTypeNames';
import { Group, Row } from '../../components/ui';
import { useScheduleText } from '../../schedule/useScheduleText';
import { REMINDER_LEAD_MINUTES } from '../../settings/settings';
import { updateSettings, useSetting } from '../../settings/settingsStore';
import { ChoiceSettingRow } from './ChoiceSettingRow';

export function PrayerSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useScheduleText();
  const leadMin = useSetting('reminderLeadMin');
  return (
    <Group title={t('settings.prayers')}>
      <DefaultTypesRow />
      <ChoiceSettingRow<number>
        icon={AlarmClock}
        title={t('settings.reminderLead')}
        options={REMINDER_LEAD_MINUTES.map(value => ({
          value,
          label: t('settings.reminderLeadValue', {
            duration: text.formatDuration(value),
          }),
        }))}
        value={leadMin}
        onChange={reminderLeadMin => updateSettings({ reminderLeadMin })}
      />
      <Row
        icon={Bell}
        title={t('settings.reminders')}
        onPress={() => navigation.navigate('Reminders')}
      />
    </Group>
  );
}

function DefaultTypesRow(): ReactNode {
  const { t } = useTranslation();
  const typeNames = useDefaultTypeNames();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={ListFilter}
        title={t('settings.defaultTypes')}
        value={typeNames || t('settings.allTypes')}
        onPress={() => setIsOpen(true)}
      />
      <DefaultTypesSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
